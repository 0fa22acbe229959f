/** Stores device chains, accepting only what every client would accept. */
import {
  type ChainChange,
  type ChainState,
  decodeChainEntry,
  deviceIdOf,
  equalBytes,
  isCryptoError,
  verifyChain,
} from '@bulkhead/crypto';
import { nodePrimitives } from '@bulkhead/crypto/adapters/node';
import { Refusal } from '@bulkhead/protocol/errors';
import { MAX_DEVICES_PER_PERSON } from '@bulkhead/protocol/limits/messages';
import type { Write } from '../database/write.ts';
import { chainOf, devicesOf, revocationsIn } from './queries.ts';

const invalidEntry = (): Refusal =>
  new Refusal('invalid_chain_entry', 'The chain entry is not valid for this device');

export const tooManyDevices = (): Refusal =>
  new Refusal(
    'too_many_devices',
    `You can link ${MAX_DEVICES_PER_PERSON} devices. Revoke one first.`,
  );

export async function verified(...chain: Parameters<typeof verifyChain>): Promise<ChainState> {
  try {
    return await verifyChain(...chain);
  } catch (error) {
    if (isCryptoError(error, 'fork', 'gap')) {
      throw new Refusal('stale_chain', 'Your devices have changed. Try again.');
    }
    if (isCryptoError(error, 'too_many_devices')) throw tooManyDevices();
    throw isCryptoError(error) ? invalidEntry() : error;
  }
}

/** Returns whether the person had an identity. */
export async function deleteIdentity({ db, workspaceId }: Write, userId: string): Promise<boolean> {
  const owner = { workspaceId, userId };
  await db
    .deleteFrom('chainEntries')
    .where((row) => row.and(owner))
    .execute();
  const { numDeletedRows } = await db
    .deleteFrom('identities')
    .where((row) => row.and(owner))
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

export async function storeGenesis(
  { db, workspaceId, now }: Write,
  { userId, deviceId, entry }: { userId: string; deviceId: string; entry: Uint8Array },
): Promise<void> {
  const owner = { workspaceId, userId };
  const { identityKey, devices } = await verified(nodePrimitives, owner, [entry]);
  if (devices[0]?.id !== deviceId) throw invalidEntry();
  await db
    .insertInto('identities')
    .values({ ...owner, identityKey, createdAt: now })
    .execute();
  await db
    .insertInto('chainEntries')
    .values({ ...owner, position: 0, entry })
    .execute();
}

async function subjectOf(entry: Uint8Array): Promise<string> {
  const decoded = decodeChainEntry(entry);
  const id =
    decoded.kind === 'revoke' ? decoded.deviceId : await deviceIdOf(nodePrimitives, decoded.device);
  return `${decoded.kind} ${id}`;
}

/** Appends an entry that must do exactly `kind` to that device. Returns false for a retry. */
export async function appendEntry(
  write: Write,
  userId: string,
  { entry, kind, deviceId }: { entry: Uint8Array; kind: ChainChange['kind']; deviceId: string },
): Promise<boolean> {
  const owner = { workspaceId: write.workspaceId, userId };
  const chain = await chainOf(write, userId);
  const isNew = !chain.some((stored) => equalBytes(stored, entry));
  if (isNew) {
    const revoked = revocationsIn(await devicesOf(write, userId));
    await verified(nodePrimitives, owner, [...chain, entry], { revoked });
    await write.db
      .insertInto('chainEntries')
      .values({ ...owner, position: chain.length, entry })
      .execute();
  }
  if ((await subjectOf(entry)) !== `${kind} ${deviceId}`) throw invalidEntry();
  return isNew;
}

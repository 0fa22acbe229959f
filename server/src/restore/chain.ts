/** Replays the device links and revocations that an account made after the backup. */
import {
  type ChainDevice,
  type ChainState,
  equalBytes,
  liveDevices,
  type ReportedRevocation,
} from '@bulkhead/crypto';
import { nodePrimitives } from '@bulkhead/crypto/adapters/node';
import type { EndpointInput } from '@bulkhead/protocol/endpoint';
import { isRefusal } from '@bulkhead/protocol/errors';
import type { restoreChain } from '@bulkhead/protocol/restore';
import { fromBase64Url } from '@bulkhead/protocol/values';
import type { Write } from '../database/write.ts';
import { verified } from '../devices/chains.ts';
import { chainOf, devicesOf, revocationsIn } from '../devices/queries.ts';
import { type DeviceServices, removeDevice } from '../devices/removal.ts';
import type { DeviceRow } from '../devices/tables.ts';
import type { Caller } from '../http/access.ts';
import { forbidden } from '../walls/gate.ts';
import { type DevicesNote, noteRevokedDevices } from './notes.ts';

/**
 * A chain holds keys only. The device gives its own name and platform when it signs in. Until then
 * it must not count as a browser, or limiting browsers would revoke a phone.
 */
const UNDESCRIBED = { name: 'Restored device', platform: 'node' } as const;

export async function describeRestoredDevice(
  { db, workspaceId }: Write,
  { id, name, platform }: Pick<DeviceRow, 'id' | 'name' | 'platform'>,
): Promise<void> {
  await db
    .updateTable('devices')
    .set({ name, platform })
    .where((row) => row.and({ workspaceId, id, ...UNDESCRIBED }))
    .execute();
}

/** Returns false if its id is taken. */
async function link(
  { messaging }: DeviceServices,
  write: Write,
  { id, userId, signingKey, agreementKey }: ChainDevice,
): Promise<boolean> {
  const { db, workspaceId, now } = write;
  const active = { status: 'active', expiresAt: null } as const;
  const keys = { signingKey, agreementKey };
  const linked = await db
    .insertInto('devices')
    .values({ id, workspaceId, userId, createdAt: now, ...keys, ...UNDESCRIBED, ...active })
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet(active)
        .where('devices.userId', '=', userId)
        .where('devices.status', '=', 'pending'),
    )
    .returning('id')
    .executeTakeFirst();
  if (linked) await messaging.devices.added(write, { userId, deviceId: id });
  return linked !== undefined;
}

/** Whether neither chain contradicts the other, as far as both go. */
export const chainsAgree = (
  stored: readonly Uint8Array[],
  offered: readonly Uint8Array[],
): boolean => stored.every((entry, index) => equalBytes(entry, offered[index] ?? entry));

interface Extension {
  storedLength: number;
  missing: Uint8Array[];
  chain: ChainState;
  liveIds: string[];
}

/** Writes nothing. */
async function judgeChain(
  write: Write,
  userId: string,
  offered: readonly Uint8Array[],
  claimed: readonly ReportedRevocation[],
): Promise<Extension> {
  const stored = await chainOf(write, userId);
  if (!chainsAgree(stored, offered) || stored.length === 0) throw forbidden();
  const revoked = [...revocationsIn(await devicesOf(write, userId)), ...claimed];
  const missing = offered.slice(stored.length).map((entry) => Uint8Array.from(entry));
  const owner = { workspaceId: write.workspaceId, userId };
  const chain = await verified(nodePrimitives, owner, [...stored, ...missing], { revoked });
  const liveIds = liveDevices(chain, revoked).map(({ id }) => id);
  return { storedLength: stored.length, missing, chain, liveIds };
}

/** Returns whether it could link every new device. */
async function extend(
  services: DeviceServices,
  write: Write,
  { storedLength, missing, chain }: Extension,
): Promise<boolean> {
  const { workspaceId, userId } = chain;
  for (const [offset, entry] of missing.entries()) {
    const row = { workspaceId, userId, position: storedLength + offset, entry };
    await write.db.insertInto('chainEntries').values(row).execute();
  }
  let isWhole = true;
  for (const device of chain.devices.filter(({ addedAt }) => addedAt >= storedLength)) {
    if (!(await link(services, write, device))) isWhole = false;
  }
  return isWhole;
}

/** Returns those that it revoked. */
async function revokeAllBut(
  services: DeviceServices,
  write: Write,
  userId: string,
  liveIds: readonly string[],
): Promise<DeviceRow[]> {
  const others = (await devicesOf(write, userId)).filter(
    ({ id, status }) => status === 'active' && !liveIds.includes(id),
  );
  for (const device of others) await removeDevice(services, write, device);
  if (others.length > 0) await noteRevokedDevices(write, userId);
  return others;
}

export async function adoptChain(
  services: DeviceServices,
  write: Write,
  { userId, deviceId }: Caller,
  { chain, revoked }: EndpointInput<typeof restoreChain>['body'],
): Promise<void> {
  const extension = await judgeChain(write, userId, chain, revoked);
  if (!extension.liveIds.includes(deviceId)) throw forbidden();
  if (!(await extend(services, write, extension))) throw forbidden();
  await revokeAllBut(services, write, userId, extension.liveIds);
}

/** Returns the devices that it revoked. A note about another identity changes nothing. */
export async function revokeAgain(
  services: DeviceServices,
  write: Write,
  { userId, chain, revoked }: DevicesNote,
): Promise<DeviceRow[]> {
  const entries = chain.map(fromBase64Url);
  const genesis = (await chainOf(write, userId)).slice(0, 1);
  if (genesis.length === 0 || !chainsAgree(genesis, entries)) return [];
  const extension = await judgeChain(write, userId, entries, revoked).catch((error: unknown) => {
    if (isRefusal(error)) return null;
    throw error;
  });
  if (extension) {
    // Anyone can claim a lost device's public keys first, and that must not stop the revocation.
    await extend(services, write, extension);
    return revokeAllBut(services, write, userId, extension.liveIds);
  }
  // A revoked device came back first and signed entries of its own. What those added goes with it.
  const owner = { workspaceId: write.workspaceId, userId };
  const noted = await verified(nodePrimitives, owner, entries, { revoked });
  return revokeAllBut(
    services,
    write,
    userId,
    liveDevices(noted, revoked).map(({ id }) => id),
  );
}

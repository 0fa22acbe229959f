/** The pairwise sessions: one record per peer device, saved before any ciphertext leaves. */
import {
  decrypt,
  encrypt,
  forgetKey,
  hasSession,
  isCryptoError,
  pad,
  startSession,
  withoutAgedKeys,
  type ChainDevice,
} from '@bulkhead/crypto';
import type { Envelope } from '@bulkhead/protocol/frames';
import { MAX_CHAT_MEMBERS } from '@bulkhead/protocol/limits/messages';
import { claimPrekeys } from '@bulkhead/protocol/people';
import { chunksOf } from '../collections.ts';
import type { Core, Self } from '../context.ts';
import { table } from '../store/table.ts';
import type { Transaction } from '../store/transaction.ts';
import { people, STRANGER } from '../trust/personRow.ts';
import { prekeySecrets } from './prekeys.ts';

export const sessionRecords = table<Uint8Array>('sessions', { kept: true, cached: true });

/**
 * Stands in for the envelope of a device whose prekey does not check out. The server wants one for
 * every device, and one member's bad key must not silence a whole group.
 */
const UNREADABLE = Uint8Array.of(0);

type Holder = Core & { me: Self };

export interface Sealing {
  to: readonly ChainDevice[];
  plaintext: Uint8Array;
  associatedData: Uint8Array;
  /** Start new sessions even where there are some, to repair them. */
  fresh?: boolean;
  /** Runs first in the transaction that saves the sessions. If it throws, nothing is encrypted. */
  alongside?: (transaction: Transaction) => Promise<void>;
}

async function claimFor({ api }: Holder, deviceIds: string[]): Promise<Map<string, Uint8Array>> {
  const replies = await Promise.all(
    chunksOf(deviceIds, MAX_CHAT_MEMBERS).map((batch) =>
      api.call(claimPrekeys, { body: { deviceIds: batch } }),
    ),
  );
  const claimed = replies.flatMap(({ prekeys }) => prekeys);
  return new Map(claimed.map(({ deviceId, prekey }) => [deviceId, prekey.bytes]));
}

export async function sealFor(holder: Holder, sealing: Sealing): Promise<Envelope[]> {
  const { primitives, store, me } = holder;
  const deviceIds = sealing.to.map(({ id }) => id);
  const stored = await store.getMany(sessionRecords, deviceIds);
  const lacking = new Set(deviceIds.filter((_, i) => sealing.fresh || !hasSession(stored[i])));
  const prekeys = await claimFor(holder, [...lacking]);
  const padded = pad(sealing.plaintext);

  return store.transact(async (transaction) => {
    await sealing.alongside?.(transaction);
    const records = await transaction.getMany(sessionRecords, deviceIds);
    const sealOne = async (peer: ChainDevice, index: number): Promise<Envelope> => {
      let record = records[index];
      // A session may have been made, by either side, while the prekeys were being fetched.
      const needed = lacking.has(peer.id) && (sealing.fresh || !hasSession(record));
      const prekey = needed ? prekeys.get(peer.id) : undefined;
      try {
        if (prekey)
          record = await startSession(primitives, record, { local: me.device, peer, prekey });
        if (!record) return [peer.id, UNREADABLE];
        const sealed = await encrypt(primitives, record, padded, sealing.associatedData);
        transaction.put(sessionRecords, peer.id, sealed.record);
        return [peer.id, sealed.ciphertext];
      } catch (error) {
        if (!isCryptoError(error)) throw error;
        const person = (await transaction.get(people, peer.userId)) ?? STRANGER;
        transaction.put(people, peer.userId, { ...person, devicesRefused: true });
        return [peer.id, UNREADABLE];
      }
    };
    return Promise.all(sealing.to.map(sealOne));
  });
}

export interface Opened {
  plaintext: Uint8Array;
  /** The sender should hear something back, so that its handshake ends or its ratchet turns. */
  replyDue: boolean;
}

/** Null, with nothing written, for a ciphertext that is forged, replayed or damaged. */
export async function openFrom(
  { primitives, me, time }: Holder,
  transaction: Transaction,
  peer: ChainDevice,
  ciphertext: Uint8Array,
  associatedData: Uint8Array,
): Promise<Opened | null> {
  const record = await transaction.get(sessionRecords, peer.id);
  try {
    const opened = await decrypt(primitives, record, ciphertext, associatedData, {
      local: me.device,
      peer,
      findPrekey: (id) => transaction.get(prekeySecrets, id),
      now: time.now(),
    });
    transaction.put(sessionRecords, peer.id, opened.record);
    if (opened.usedPrekeyId !== null) transaction.delete(prekeySecrets, opened.usedPrekeyId);
    return opened;
  } catch (error) {
    if (isCryptoError(error)) return null;
    throw error;
  }
}

export async function forgetDroppedKey(
  { primitives, time }: Holder,
  transaction: Transaction,
  deviceId: string,
  reference: Uint8Array,
): Promise<void> {
  const record = await transaction.get(sessionRecords, deviceId);
  try {
    const without = await forgetKey(primitives, record, reference, time.now());
    transaction.put(sessionRecords, deviceId, without);
  } catch (error) {
    // The dropped envelope was not a ciphertext, so it had no key.
    if (!isCryptoError(error)) throw error;
  }
}

/** A peer that stays silent never causes its skipped keys to be aged, so this visits them all. */
export function ageSkippedKeys({ store, time }: Holder): Promise<void> {
  return store.transact(async (transaction) => {
    for (const [deviceId, record] of await transaction.range(sessionRecords)) {
      const aged = withoutAgedKeys(record, time.now());
      if (aged.length !== record.length) transaction.put(sessionRecords, deviceId, aged);
    }
  });
}

/** Keeps one sender from filling the disk through a mailbox that nobody empties. */
import { Refusal } from '@bulkhead/protocol/errors';
import type { Envelope } from '@bulkhead/protocol/frames';
import {
  MAILBOX_AUDIT_BYTES,
  MAX_WAITING_BYTES_PER_SENDER,
} from '@bulkhead/protocol/limits/traffic';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { isOneOf } from '../database/bulk.ts';
import type { Write } from '../database/write.ts';
import { openParcels } from './parcels.ts';

const ROW_OVERHEAD_BYTES = 400;
const TRACKED_MAILBOXES = 500_000;

/** What one stream has sent since its mailboxes were last measured. */
interface Tally {
  bytes: number;
  deviceIds: Set<string>;
  /** Those that were full then. */
  fullIds: ReadonlySet<string>;
}

const tallyAfter = (fullIds: string[]): Tally => ({
  bytes: 0,
  deviceIds: new Set(fullIds),
  fullIds: new Set(fullIds),
});

/** Measuring a mailbox means reading it, so that is done only after a sender has sent a lot. */
export class MailboxQuota {
  readonly #unmeasured = new LRUCache<string, Tally>({
    maxSize: TRACKED_MAILBOXES,
    sizeCalculation: ({ deviceIds }) => deviceIds.size + 1,
  });

  /** `stream` tells apart a sender's chats, so that a full one does not hold up the others. */
  require(
    write: Write,
    senderId: string,
    stream: string,
    envelopes: readonly Envelope[],
  ): Promise<void> {
    const largest = envelopes.reduce((most, [, { length }]) => Math.max(most, length), 0);
    return this.requireBytes(
      write,
      senderId,
      stream,
      envelopes.map(([deviceId]) => deviceId),
      largest,
    );
  }

  async requireBytes(
    write: Write,
    senderId: string,
    stream: string,
    deviceIds: readonly string[],
    bytesEach: number,
  ): Promise<void> {
    const key = senderId + stream;
    const tally = this.#unmeasured.get(key) ?? tallyAfter([]);
    const tracked = tally.deviceIds.size;
    for (const deviceId of deviceIds) tally.deviceIds.add(deviceId);
    tally.bytes += bytesEach + ROW_OVERHEAD_BYTES;
    // The cache weighs a value only when it is given a new object.
    if (tracked === 0 || tally.deviceIds.size > tracked) this.#unmeasured.set(key, { ...tally });
    const meetsFull = ({ fullIds }: Tally): boolean =>
      fullIds.size > 0 && deviceIds.some((deviceId) => fullIds.has(deviceId));
    if (tally.bytes < MAILBOX_AUDIT_BYTES && !meetsFull(tally)) return;
    await openParcels(write);
    const full = await write.db
      .selectFrom('mail')
      .select('deviceId')
      .where(isOneOf(write, 'deviceId', tally.deviceIds))
      .where('senderId', '=', senderId)
      .groupBy('deviceId')
      .having(sql`sum(length(frame))`, '>', MAX_WAITING_BYTES_PER_SENDER)
      .execute();
    const measured = tallyAfter(full.map(({ deviceId }) => deviceId));
    this.#unmeasured.set(key, measured);
    if (meetsFull(measured)) {
      throw new Refusal('mailbox_full', 'Too much from you is waiting to be fetched.');
    }
  }
}

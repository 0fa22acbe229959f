/** Keeps one sender from filling the disk through a mailbox that nobody empties. */
import { Refusal } from '@bulkhead/protocol/errors';
import type { Envelope } from '@bulkhead/protocol/frames';
import {
  FULL_MAILBOX_RECHECK_MS,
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

/** What one person has sent since those mailboxes were last measured. */
interface Tally {
  bytes: number;
  deviceIds: Set<string>;
  /** Those that were full then. */
  fullIds: ReadonlySet<string>;
  measuredAt: number;
}

const tallyAfter = (fullIds: string[], measuredAt: number): Tally => ({
  bytes: 0,
  deviceIds: new Set(fullIds),
  fullIds: new Set(fullIds),
  measuredAt,
});

const mailboxFull = (): Refusal =>
  new Refusal('mailbox_full', 'Too much from you is waiting to be fetched.');

/** Measuring a mailbox means reading it, so that is done only after a sender has sent a lot. */
export class MailboxQuota {
  readonly #unmeasured = new LRUCache<string, Tally>({
    maxSize: TRACKED_MAILBOXES,
    sizeCalculation: ({ deviceIds }) => deviceIds.size + 1,
  });

  require(write: Write, senderId: string, envelopes: readonly Envelope[]): Promise<void> {
    const largest = envelopes.reduce((most, [, { length }]) => Math.max(most, length), 0);
    return this.requireBytes(
      write,
      senderId,
      envelopes.map(([deviceId]) => deviceId),
      largest,
    );
  }

  async requireBytes(
    write: Write,
    senderId: string,
    deviceIds: readonly string[],
    bytesEach: number,
  ): Promise<void> {
    const tally = this.#unmeasured.get(senderId) ?? tallyAfter([], 0);
    const meetsFull = ({ fullIds }: Tally): boolean =>
      fullIds.size > 0 && deviceIds.some((deviceId) => fullIds.has(deviceId));
    const isRecent = Math.abs(write.now - tally.measuredAt) < FULL_MAILBOX_RECHECK_MS;
    if (isRecent && meetsFull(tally)) throw mailboxFull();
    const tracked = tally.deviceIds.size;
    for (const deviceId of deviceIds) tally.deviceIds.add(deviceId);
    tally.bytes += bytesEach + ROW_OVERHEAD_BYTES;
    // The cache weighs a value only when it is given a new object.
    if (tracked === 0 || tally.deviceIds.size > tracked)
      this.#unmeasured.set(senderId, { ...tally });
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
    const measured = tallyAfter(
      full.map(({ deviceId }) => deviceId),
      write.now,
    );
    this.#unmeasured.set(senderId, measured);
    if (meetsFull(measured)) throw mailboxFull();
  }
}

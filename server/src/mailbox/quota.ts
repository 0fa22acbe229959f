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

const ROW_OVERHEAD_BYTES = 400;
const TRACKED_STREAMS = 100_000;

/** Measuring a mailbox means reading it, so that is done only after a sender has sent a lot. */
export class MailboxQuota {
  readonly #unmeasured = new LRUCache<string, number>({
    maxSize: TRACKED_STREAMS,
    sizeCalculation: () => 1,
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
    const bytes = (this.#unmeasured.get(key) ?? 0) + bytesEach + ROW_OVERHEAD_BYTES;
    this.#unmeasured.set(key, bytes);
    if (bytes < MAILBOX_AUDIT_BYTES) return;
    const full = await write.db
      .selectFrom('mail')
      .select('deviceId')
      .where(isOneOf(write, 'deviceId', deviceIds))
      .where('senderId', '=', senderId)
      .groupBy('deviceId')
      .having(sql`sum(length(frame))`, '>', MAX_WAITING_BYTES_PER_SENDER)
      .limit(1)
      .executeTakeFirst();
    if (full) throw new Refusal('mailbox_full', 'Too much from you is waiting to be fetched.');
    this.#unmeasured.delete(key);
  }
}

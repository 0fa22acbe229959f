/** The record of accepted messages, which makes a send exactly-once and a deletion deliverable. */
import { hash } from 'node:crypto';
import { ENVELOPE_LIFETIME_MS } from '@bulkhead/protocol/limits/messages';
import type { MessageHeader } from '@bulkhead/protocol/mail';
import { expiryOf } from '@bulkhead/protocol/retention';
import type { Policy } from '@bulkhead/protocol/workspace';
import { sql } from 'kysely';
import { bulkInsert, isOneOf } from '../database/bulk.ts';
import type { Write } from '../database/write.ts';
import type { MessageRow } from './tables.ts';

/** Only those who had the message know its id, so its key cannot be traced back to them. */
export const messageKey = (senderId: string, messageId: string): string =>
  hash('sha256', senderId + messageId, 'base64url').slice(0, 22);

export type LiveMessage = MessageRow &
  Record<'senderId' | 'senderDeviceId' | 'chatId' | 'audienceId', string>;

/** Neither expired nor deleted. */
export const isLive = (message: MessageRow | undefined, now: number): message is LiveMessage =>
  message !== undefined &&
  message.senderId !== null &&
  (expiryOf(message.sentAt, message.retentionSeconds) ?? Infinity) > now;

/** When an envelope that is still waiting is dropped. */
export function dropTimeOf(message: MessageRow, kind: MessageHeader['kind']): number | null {
  const expiresAt = expiryOf(message.sentAt, message.retentionSeconds);
  return kind === 'title' ? expiresAt : (expiresAt ?? message.sentAt + ENVELOPE_LIFETIME_MS);
}

/** When the sweep first looks at a new message. */
export const sweepTimeOf = (
  sentAt: number,
  expiresAt: number | null,
  { metadataMode }: Policy,
): number | null => expiresAt ?? (metadataMode === 'none' ? sentAt + ENVELOPE_LIFETIME_MS : null);

export const insertMessages = bulkInsert('messages', {
  key: 'text',
  workspaceId: 'text',
  senderId: 'text',
  senderDeviceId: 'text',
  chatId: 'text',
  audienceId: 'text',
  sentAt: 'bigint',
  order: 'bigint',
  retentionSeconds: 'bigint',
  sweepAt: 'bigint',
});

/** A key covers its sender's id, so it cannot name a message of another workspace. */
export async function loadMessages(
  write: Write,
  keys: Iterable<string>,
): Promise<Map<string, MessageRow>> {
  const rows = await write.db
    .selectFrom('messages')
    .selectAll()
    .where(isOneOf(write, 'key', keys))
    .execute();
  const ours = rows.filter(({ workspaceId }) => workspaceId === write.workspaceId);
  return new Map(ours.map((row) => [row.key, row]));
}

export const loadMessage = async (write: Write, key: string): Promise<MessageRow | undefined> =>
  (await loadMessages(write, [key])).get(key);

/** Leaves what deleting a message would, so that one which comes late is taken for a retry. */
export const recordAsDeleted = (write: Write, key: string): Promise<void> =>
  insertMessages(write, [
    {
      key,
      workspaceId: write.workspaceId,
      senderId: null,
      senderDeviceId: null,
      chatId: null,
      audienceId: null,
      sentAt: write.now,
      order: 0,
      retentionSeconds: null,
      sweepAt: write.now + ENVELOPE_LIFETIME_MS,
    },
  ]);

/** When a message that has no timer is forgotten, in the metadata mode that forgets. */
export const FORGET_TIME = sql<number>`"sentAt" + ${ENVELOPE_LIFETIME_MS}`;

/** Erases who sent these to whom. Each key stays for as long as a retry could still come. */
export async function forgetMessages(write: Write, keys: readonly string[]): Promise<void> {
  const { db } = write;
  await db
    .deleteFrom('deliveryFaults')
    .where(isOneOf(write, 'messageKey', keys))
    .execute();
  await db
    .deleteFrom('audiences')
    .where(isOneOf(write, 'audienceId', keys))
    .execute();
  await db
    .deleteFrom('broadcasts')
    .where(isOneOf(write, 'key', keys))
    .execute();
  await db
    .deleteFrom('messages')
    .where(isOneOf(write, 'key', keys))
    .where(FORGET_TIME, '<=', write.now)
    .execute();
  await db
    .updateTable('messages')
    .set({
      senderId: null,
      senderDeviceId: null,
      chatId: null,
      audienceId: null,
      sweepAt: FORGET_TIME,
    })
    .where(isOneOf(write, 'key', keys))
    .execute();
}

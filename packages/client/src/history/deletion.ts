import type { MessageReference } from '@bulkhead/protocol/payloads';
import { effectiveRetention, expiryOf } from '@bulkhead/protocol/retention';
import { chats, peerOf } from '../chats/chatRow.ts';
import type { Context } from '../context.ts';
import { findMessageJob, jobs } from '../outbox/jobs.ts';
import type { Transaction } from '../store/transaction.ts';
import { addMessage, findMessage, removeMessage } from './history.ts';
import type { Position } from './notices.ts';
import { discardedFiles, localFileOf, messageKeyOf } from './rows.ts';

/** Takes a message out of the outbox, with its file. Resolves with whether it was there. */
export async function withdraw(transaction: Transaction, key: string): Promise<boolean> {
  const job = await findMessageJob(transaction, key);
  if (!job) return false;
  transaction.delete(jobs, key);
  const localFile = job.content.type === 'text' ? localFileOf(job.content) : null;
  if (localFile !== null) transaction.put(discardedFiles, localFile, true);
  return true;
}

/**
 * Replaces a message with "Message deleted". If it never got here the tombstone goes at `position`,
 * unless the server no longer knows where that was, which it says with order 0.
 */
export async function leaveTombstone(
  context: Context,
  transaction: Transaction,
  position: Position,
  deletion: MessageReference & { deletedBy: string },
): Promise<void> {
  const { chatId } = position;
  const key = messageKeyOf(deletion);
  const existing = await findMessage(transaction, key);
  if (existing && (existing.chatId !== chatId || existing.content.type === 'deleted')) return;
  await withdraw(transaction, key);
  const chat = await transaction.get(chats, chatId);
  const chatIsMine = chat !== undefined || peerOf(chatId, context.me.userId) !== null;
  if (!chatIsMine || (!existing && position.order === 0)) return;

  if (existing) await removeMessage(context, transaction, existing);
  const timer = effectiveRetention(chat?.retention ?? null, context.membership.get().policy);
  const { order, sentAt, expiresAt } = existing ?? {
    order: position.order,
    sentAt: position.at,
    expiresAt: expiryOf(position.at, timer),
  };
  const content = { type: 'deleted', deletedBy: deletion.deletedBy } as const;
  const row = { key, chatId, order, senderId: deletion.senderId, sentAt, expiresAt, content };
  await addMessage(context, transaction, row, { unread: false });
}

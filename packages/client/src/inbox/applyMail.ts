/** What each kind of mail does to the store. Nothing here waits for the network. */
import { addressOf, directPeerOf } from '@bulkhead/protocol/chatId';
import { MAX_REPAIR_ATTEMPTS } from '@bulkhead/protocol/limits/messages';
import type { Mail, MailItem } from '@bulkhead/protocol/mail';
import { chats, ensureChat } from '../chats/chatRow.ts';
import type { Context } from '../context.ts';
import { leaveTombstone } from '../history/deletion.ts';
import { findMessage, readAhead } from '../history/history.ts';
import { addNotice } from '../history/notices.ts';
import { receipts, recordProgress, type Progress } from '../history/receipts.ts';
import { messageKeyOf } from '../history/rows.ts';
import { enqueue, findMessageJob } from '../outbox/jobs.ts';
import { forgetDroppedKey } from '../sessions/sessions.ts';
import type { Transaction } from '../store/transaction.ts';
import { applyRoster } from './applyRoster.ts';
import { openControl, openMessage, type Batch } from './openEnvelope.ts';

async function applyProgress(
  { me }: Context,
  transaction: Transaction,
  userIds: readonly string[],
  messageIds: readonly string[],
  progress: Progress,
): Promise<void> {
  const others = userIds.filter((userId) => userId !== me.userId);
  for (const messageId of messageIds) {
    const key = messageKeyOf({ senderId: me.userId, messageId });
    const row = await findMessage(transaction, key);
    const awaited = row ? row.delivery : await findMessageJob(transaction, key);
    if (awaited) await recordProgress(transaction, key, row, others, progress);
  }
}

async function applySettings(
  context: Context,
  transaction: Transaction,
  item: Mail<'chat.retention' | 'chat.standing'>,
): Promise<void> {
  const { chatId, order } = item;
  const { userId } = context.me;
  const isMyDirectChat = addressOf(chatId).type === 'direct' && directPeerOf(chatId, userId);
  const chat = isMyDirectChat
    ? await ensureChat(transaction, chatId, userId)
    : await transaction.get(chats, chatId);
  if (!chat || order <= chat.settingsOrder) return;
  if (item.event === 'chat.standing') {
    return transaction.put(chats, chatId, { ...chat, frozen: item.frozen, settingsOrder: order });
  }
  const { retentionSeconds, changedBy } = item;
  transaction.put(chats, chatId, { ...chat, retention: retentionSeconds, settingsOrder: order });
  await addNotice(context, transaction, item, {
    type: 'retention',
    by: changedBy,
    retentionSeconds,
  });
}

/** On a phone and in a browser each trip to the store costs more than decrypting a message. */
export async function readAheadFor(
  { me }: Context,
  transaction: Transaction,
  items: readonly MailItem[],
): Promise<void> {
  const arriving: string[] = [];
  const mine: string[] = [];
  for (const item of items) {
    if (item.event === 'message.send') {
      const key = messageKeyOf({ senderId: item.senderId, messageId: item.header.messageId });
      (item.senderId === me.userId ? mine : arriving).push(key);
    } else if (item.event === 'message.ack') {
      mine.push(
        ...item.messageIds.map((messageId) => messageKeyOf({ senderId: me.userId, messageId })),
      );
    }
  }
  await readAhead(transaction, [...arriving, ...mine]);
  await transaction.getMany(receipts, mine);
}

export async function applyMail(
  context: Context,
  transaction: Transaction,
  item: MailItem,
  batch: Batch,
): Promise<void> {
  switch (item.event) {
    case 'message.send':
      return openMessage(context, transaction, item, batch);
    case 'control.send':
      return openControl(context, transaction, item, batch);
    case 'message.ack':
      return applyProgress(context, transaction, item.userIds, item.messageIds, item.state);
    case 'message.undelivered':
      return applyProgress(context, transaction, [item.userId], [item.messageId], item.reason);
    case 'message.delete':
      return leaveTombstone(context, transaction, item, item);
    case 'message.dropped':
      return forgetDroppedKey(context, transaction, item.senderDeviceId, item.keyReference);
    case 'message.undecryptable': {
      if (item.attempt >= MAX_REPAIR_ATTEMPTS) return;
      const { chatId, messageId, userId, deviceId } = item;
      const resend = { chatId, messageId, to: { userId, deviceId }, attempt: item.attempt + 1 };
      return enqueue(transaction, { type: 'resend', ...resend });
    }
    case 'chat.roster':
      return applyRoster(context, transaction, item, batch.checks);
    case 'chat.retention':
    case 'chat.standing':
      return applySettings(context, transaction, item);
    case 'person.keys':
      // The lookup before the batch has already pinned the change.
      return;
  }
}

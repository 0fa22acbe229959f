/** What a member does to messages. Each is one local transaction, and the outbox does the rest. */
import { addressOf, broadcastChatIdOf } from '@bulkhead/protocol/chatId';
import { Refusal } from '@bulkhead/protocol/errors';
import { MAX_IDS_PER_FRAME, MAX_MESSAGE_CHARACTERS } from '@bulkhead/protocol/limits/messages';
import { messageText } from '@bulkhead/protocol/payloads';
import { chunksOf, groupBy } from '../collections.ts';
import type { Context } from '../context.ts';
import type { Draft } from '../engineInterface.ts';
import { leaveTombstone, withdraw } from '../history/deletion.ts';
import { findMessage, markReadUpTo } from '../history/history.ts';
import { localPosition } from '../history/notices.ts';
import { referenceOf } from '../history/rows.ts';
import {
  enqueue,
  enqueueDeletion,
  enqueueMessage,
  findMessageJob,
  newMessageKey,
  type MessageJob,
} from '../outbox/jobs.ts';
import type { BroadcastContent } from '../outbox/sendBroadcast.ts';
import type { Unsaved } from '../queries/unsaved.ts';
import type { Transaction } from '../store/transaction.ts';
import { people } from '../trust/personRow.ts';
import { chats, drafts, updateChat } from './chatRow.ts';

async function queueText(
  context: Context,
  unsaved: Unsaved,
  chatId: string,
  draft: Draft & Pick<BroadcastContent, 'groupNames'>,
  broadcast?: MessageJob['broadcast'],
): Promise<string> {
  if (!messageText.safeParse(draft.text).success) {
    throw new Refusal('too_large', `A message has at most ${MAX_MESSAGE_CHARACTERS} characters.`);
  }
  if (!draft.text.trim() && !draft.attachment) {
    throw new Refusal('invalid_request', 'The message is empty.');
  }
  const { store, time } = context;
  const content = { ...draft, type: 'text' } as const;
  const id = newMessageKey(context);
  await unsaved.showDuring({ id, chatId, content, queuedAt: time.now() }, () =>
    store.transact(async (transaction) => {
      await enqueueMessage(context, transaction, { chatId, content, broadcast }, id);
      await updateChat(transaction, chatId, () => ({ activeAt: time.now() }));
      if (!draft.attachment) transaction.delete(drafts, chatId);
    }),
  );
  return id;
}

export function send(
  context: Context,
  unsaved: Unsaved,
  chatId: string,
  draft: Draft,
): Promise<string> {
  if (addressOf(chatId).type === 'broadcast') return Promise.reject(new Refusal('forbidden'));
  return queueText(context, unsaved, chatId, draft);
}

export const broadcast = (
  context: Context,
  unsaved: Unsaved,
  groupIds: readonly string[],
  text: string,
  groupNames?: string[],
): Promise<string> =>
  queueText(
    context,
    unsaved,
    broadcastChatIdOf(context.me.userId),
    { text, groupNames },
    { groupIds: [...groupIds], done: 0, total: 0, audienceIds: [] },
  );

export function retry({ store }: Context, key: string): Promise<void> {
  return store.transact(async (transaction) => {
    const job = await findMessageJob(transaction, key);
    if (job?.failure) await enqueue(transaction, { ...job, failure: null }, key);
  });
}

async function deleteEverywhere(
  context: Context,
  transaction: Transaction,
  key: string,
): Promise<void> {
  const entry = (await findMessage(transaction, key)) ?? (await findMessageJob(transaction, key));
  if (!entry) return;
  const { chatId } = entry;
  const reference = referenceOf(key);
  const position = await localPosition(context, transaction, chatId);
  await leaveTombstone(context, transaction, position, {
    ...reference,
    deletedBy: context.me.userId,
  });
  await enqueueDeletion(transaction, chatId, key);
}

/** A message whose bytes have left may have arrived, so taking it back is a deletion for everyone. */
export function discard(context: Context, key: string): Promise<void> {
  return context.store.transact(async (transaction) => {
    const job = await findMessageJob(transaction, key);
    if (!job) return;
    const mayHaveArrived = job.dispatched && (!job.failure || job.broadcast !== undefined);
    if (mayHaveArrived) await deleteEverywhere(context, transaction, key);
    else await withdraw(transaction, key);
  });
}

export async function deleteForEveryone(context: Context, key: string): Promise<void> {
  const { store, membership, me } = context;
  const { policy, me: profile } = membership.get();
  const mayDeleteOthers = profile.role === 'admin' && policy.allowOnDemandDelete;
  if (referenceOf(key).senderId !== me.userId && !mayDeleteOthers) throw new Refusal('forbidden');
  await store.transact((transaction) => deleteEverywhere(context, transaction, key));
}

export function markRead(context: Context, chatId: string): Promise<void> {
  const { store, membership, me } = context;
  return store.transact(async (transaction) => {
    const chat = await transaction.get(chats, chatId);
    if (!chat?.unread) return;
    const order = chat.lastOrder;
    const keys = await markReadUpTo(context, transaction, chatId, order);
    if (((await transaction.get(people, me.userId))?.deviceIds.length ?? 0) > 1) {
      const payload = { type: 'read', chatId, order } as const;
      await enqueue(transaction, { type: 'control', to: 'my_devices', payload });
    }

    const { metadataMode } = membership.get().policy;
    if (metadataMode !== 'standard' || addressOf(chatId).type === 'broadcast') return;
    const rows = await Promise.all(keys.map((key) => findMessage(transaction, key)));
    const read = rows.flatMap((row) =>
      row?.content.type === 'text' ? [referenceOf(row.key)] : [],
    );
    for (const [senderId, references] of groupBy(read, ({ senderId }) => senderId)) {
      for (const batch of chunksOf(references, MAX_IDS_PER_FRAME)) {
        const messageIds = batch.map(({ messageId }) => messageId);
        await enqueue(transaction, { type: 'read', chatId, senderId, messageIds });
      }
    }
  });
}

export function reportCapture(context: Context, chatId: string): Promise<void> {
  const address = addressOf(chatId);
  return context.store.transact(async (transaction) => {
    if (address.type !== 'broadcast') {
      await enqueueMessage(context, transaction, { chatId, content: { type: 'capture' } });
    } else if (address.broadcasterId !== context.me.userId) {
      // A channel takes no message from its readers.
      const userId = address.broadcasterId;
      const deviceIds = (await transaction.get(people, userId))?.deviceIds ?? [];
      const to = deviceIds.map((deviceId) => ({ userId, deviceId }));
      await enqueue(transaction, { type: 'control', to, payload: { type: 'capture' } });
    }
  });
}

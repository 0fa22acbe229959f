import { randomId } from '@bulkhead/crypto';
import { broadcastChatIdOf } from '@bulkhead/protocol/chatId';
import { DAY_MS } from '@bulkhead/protocol/limits/units';
import type { DatedTitle } from '@bulkhead/protocol/payloads';
import { chats, updateChat } from '../chats/chatRow.ts';
import type { Context } from '../context.ts';
import type { Transaction } from '../store/transaction.ts';
import type { NoticeOf } from '../views.ts';
import { addMessage } from './history.ts';
import { places } from './rows.ts';

export interface Position {
  chatId: string;
  order: number;
  at: number;
}

interface NoticeOptions {
  key?: string;
  unread?: boolean;
}

/**
 * Never above the chat's latest message, whatever place the server names, or it could bury a
 * notice in old history. A second notice with the same `key` is not added.
 */
export async function addNotice(
  context: Context,
  transaction: Transaction,
  { chatId, order: named, at }: Position,
  notice: NoticeOf<string>,
  { key = `n.${randomId(context.primitives)}`, unread = false }: NoticeOptions = {},
): Promise<void> {
  if (await transaction.get(places, key)) return;
  const order = Math.max(named, (await localPosition(context, transaction, chatId)).order);
  const content = { type: 'notice', notice } as const;
  const row = { key, chatId, order, senderId: null, sentAt: at, expiresAt: null, content };
  await addMessage(context, transaction, row, { unread });
}

/** Right after the chat's latest message, for what this device alone has seen happen. */
export async function localPosition(
  { time }: Context,
  transaction: Transaction,
  chatId: string,
): Promise<Position> {
  const chat = await transaction.get(chats, chatId);
  return { chatId, order: (chat?.lastOrder ?? 0) + 1, at: time.now() };
}

export async function addLocalNotice(
  context: Context,
  transaction: Transaction,
  chatId: string,
  notice: NoticeOf<string>,
  options?: NoticeOptions,
): Promise<void> {
  const position = await localPosition(context, transaction, chatId);
  await addNotice(context, transaction, position, notice, options);
}

/** Once a day for each reader, so that nobody can fill my channel or signal through it. */
export async function noteChannelCapture(
  context: Context,
  transaction: Transaction,
  by: string,
): Promise<void> {
  const chatId = broadcastChatIdOf(context.me.userId);
  if (!(await transaction.get(chats, chatId))) return;
  const key = `s.${by}.${Math.floor(context.time.now() / DAY_MS)}`;
  await addLocalNotice(
    context,
    transaction,
    chatId,
    { type: 'captured', by },
    { key, unread: true },
  );
}

/** Takes a manager's title unless a later one is known, and shows a rename as a notice. */
export async function adoptTitle(
  context: Context,
  transaction: Transaction,
  position: Position,
  by: string,
  title: DatedTitle,
): Promise<void> {
  const present = (await transaction.get(chats, position.chatId))?.title;
  const later =
    !present ||
    title.setAt > present.setAt ||
    (title.setAt === present.setAt && title.text > present.text);
  if (!later) return;
  await updateChat(transaction, position.chatId, () => ({ title }));
  if (!present || present.text === title.text) return;
  await addNotice(context, transaction, position, { type: 'renamed', by, title: title.text });
}

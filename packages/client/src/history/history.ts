/** Adding to and removing from a chat's history, with every index kept in step. */
import { ensureChat, chats, updateChat } from '../chats/chatRow.ts';
import type { Context } from '../context.ts';
import { sortable, type Reader } from '../store/table.ts';
import type { Transaction } from '../store/transaction.ts';
import { receipts } from './receipts.ts';
import {
  deadlineKeyOf,
  deadlines,
  discardedFiles,
  localFileOf,
  messages,
  parsePlace,
  placeOf,
  places,
  unreadMarks,
  type MessageRow,
} from './rows.ts';

export async function findMessage(reader: Reader, key: string): Promise<MessageRow | undefined> {
  const place = await reader.get(places, key);
  return place === undefined ? undefined : reader.get(messages, place);
}

/** Reads many messages in two trips to the store, so that `findMessage` then makes none for them. */
export async function readAhead(transaction: Transaction, keys: readonly string[]): Promise<void> {
  const found = await transaction.getMany(places, keys);
  await transaction.getMany(
    messages,
    found.filter((place) => place !== undefined),
  );
}

export async function addMessage(
  { me, events }: Context,
  transaction: Transaction,
  row: MessageRow,
  options: { unread: boolean },
): Promise<void> {
  const { chatId, key } = row;
  const place = placeOf(row);
  transaction.put(messages, place, row);
  transaction.put(places, key, place);
  if (row.expiresAt !== null) {
    transaction.put(deadlines, deadlineKeyOf(row.expiresAt, place), localFileOf(row.content));
  }

  const chat = await ensureChat(transaction, chatId, me.userId);
  const unread = options.unread && row.order > chat.readOrder;
  transaction.put(chats, chatId, {
    ...chat,
    activeAt: Math.max(chat.activeAt ?? 0, row.sentAt),
    lastOrder: Math.max(chat.lastOrder, row.order),
    unread: chat.unread + Number(unread),
  });
  if (!unread) return;
  transaction.put(unreadMarks, place, true);
  transaction.afterCommit(() => events.emit({ type: 'unread', chatId, key }));
}

async function clearUnread(
  { events }: Context,
  transaction: Transaction,
  chatId: string,
  marked: readonly string[],
): Promise<void> {
  for (const place of marked) {
    transaction.delete(unreadMarks, place);
    const { key } = parsePlace(place);
    transaction.afterCommit(() => events.emit({ type: 'settled', chatId, key }));
  }
  await updateChat(transaction, chatId, ({ unread }) => ({
    unread: Math.max(0, unread - marked.length),
  }));
}

/** Needs no sealed row, because a locked app may already have deleted that. */
export async function removeAt(
  context: Context,
  transaction: Transaction,
  place: string,
  { expiresAt, localFile }: { expiresAt: number | null; localFile: string | null },
): Promise<void> {
  const { chatId, key } = parsePlace(place);
  transaction.delete(messages, place);
  transaction.delete(places, key);
  transaction.delete(receipts, key);
  if (expiresAt !== null) transaction.delete(deadlines, deadlineKeyOf(expiresAt, place));
  if (localFile !== null) transaction.put(discardedFiles, localFile, true);
  if (await transaction.get(unreadMarks, place)) {
    await clearUnread(context, transaction, chatId, [place]);
  }
}

export const removeMessage = (
  context: Context,
  transaction: Transaction,
  row: MessageRow,
): Promise<void> =>
  removeAt(context, transaction, placeOf(row), {
    expiresAt: row.expiresAt,
    localFile: localFileOf(row.content),
  });

/** Returns the keys of the messages that were unread. */
export async function markReadUpTo(
  context: Context,
  transaction: Transaction,
  chatId: string,
  order: number,
): Promise<string[]> {
  const range = { prefix: `${chatId}/`, before: `${chatId}/${sortable(order + 1)}` };
  const marked = (await transaction.range(unreadMarks, range)).map(([place]) => place);
  await clearUnread(context, transaction, chatId, marked);
  await updateChat(transaction, chatId, ({ readOrder }) => ({
    readOrder: Math.max(readOrder, order),
  }));
  return marked.map((place) => parsePlace(place).key);
}

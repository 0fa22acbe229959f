/** A direct or group chat as the server knows it, and who may act in one. */
import { decodeRosterEntry } from '@bulkhead/crypto';
import { addressOf, directPeerOf } from '@bulkhead/protocol/chatId';
import { Refusal } from '@bulkhead/protocol/errors';
import type { Queries } from '../database/schema.ts';
import type { Write } from '../database/write.ts';
import type { MailboxQuota } from '../mailbox/quota.ts';
import type { Routing } from '../mailbox/routing.ts';
import { forbidden, requireSharedSeat } from '../walls/gate.ts';
import type { Organisation } from '../walls/organisation.ts';
import type { ChatRow } from './tables.ts';

export interface Chat extends Readonly<ChatRow> {
  readonly memberIds: ReadonlySet<string>;
  readonly managerIds: ReadonlySet<string>;
  /** False for a direct chat in which nothing has happened yet. */
  readonly isStored: boolean;
}

export interface ChatContext {
  write: Write;
  organisation: Organisation;
  routing: Routing;
}

/** For a change that a member asks for. What it posts waits for ever, so it counts as theirs. */
export interface ChangeContext extends ChatContext {
  quota: MailboxQuota;
  callerId: string;
}

const NOBODY: ReadonlySet<string> = new Set();

export function chatFrom(row: ChatRow, isStored = true): Chat {
  const address = addressOf(row.id);
  if (address.type === 'direct') {
    return { ...row, memberIds: new Set(address.userIds), managerIds: NOBODY, isStored };
  }
  const members = row.rosterEntry ? decodeRosterEntry(row.rosterEntry).members : [];
  const idsOf = (seats: typeof members): Set<string> => new Set(seats.map(({ userId }) => userId));
  const managerIds = idsOf(members.filter(({ manager }) => manager));
  return { ...row, memberIds: idsOf(members), managerIds, isStored };
}

export const blankChat = (workspaceId: string, id: string): Chat =>
  chatFrom(
    { workspaceId, id, retentionSeconds: null, frozen: null, rosterEntry: null, rosterHash: null },
    false,
  );

export async function loadChat(
  db: Queries,
  workspaceId: string,
  id: string,
): Promise<Chat | undefined> {
  const row = await db
    .selectFrom('chats')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .where('id', '=', id)
    .executeTakeFirst();
  return row && chatFrom(row);
}

/** A chat that the person is in, frozen or not. */
export async function requireSeat(
  { write, routing }: ChatContext,
  userId: string,
  chatId: string,
): Promise<Chat> {
  const chat = await routing.chat(write, chatId);
  if (!chat?.memberIds.has(userId)) throw forbidden();
  return chat;
}

/** A chat that the person may send in now. A direct one need not exist yet. */
export async function requireOpenChat(
  context: ChatContext,
  userId: string,
  chatId: string,
): Promise<Chat> {
  const { write, organisation, routing } = context;
  const peerId = directPeerOf(chatId, userId);
  if (peerId !== null) {
    requireSharedSeat(organisation, userId, peerId);
    return (await routing.chat(write, chatId)) ?? blankChat(write.workspaceId, chatId);
  }
  const chat = await requireSeat(context, userId, chatId);
  if (chat.frozen) throw frozenRefusal();
  return chat;
}

export const frozenRefusal = (): Refusal =>
  new Refusal('chat_frozen', 'Some members of this chat may no longer reach each other.');

export const staleRefusal = (
  code: 'stale_roster' | 'stale_retention',
  { retentionSeconds }: Pick<ChatRow, 'retentionSeconds'>,
): Refusal =>
  new Refusal(code, 'The chat has changed. Catch up and try again.', { retentionSeconds });

export async function addSeats(
  { db, workspaceId }: Write,
  chatId: string,
  userIds: readonly string[],
): Promise<void> {
  if (userIds.length === 0) return;
  await db
    .insertInto('chatSeats')
    .values(userIds.map((userId) => ({ workspaceId, chatId, userId })))
    .execute();
}

/** The people who are not told of changes to this chat. */
export async function unheardIn({ db, workspaceId }: Write, chatId: string): Promise<Set<string>> {
  if (addressOf(chatId).type !== 'group') return new Set();
  const seats = await db
    .selectFrom('chatSeats')
    .select('userId')
    .where((row) => row.and({ workspaceId, chatId, unheard: 1 }))
    .execute();
  return new Set(seats.map(({ userId }) => userId));
}

export async function createChat(write: Write, routing: Routing, chat: Chat): Promise<void> {
  await write.db
    .insertInto('chats')
    .values({ workspaceId: write.workspaceId, id: chat.id })
    .execute();
  await addSeats(write, chat.id, [...chat.memberIds]);
  routing.forgetOnRollback(write);
}

export async function updateChat(
  { write, routing }: ChatContext,
  chatId: string,
  changes: Partial<Omit<ChatRow, 'workspaceId' | 'id'>>,
): Promise<void> {
  await write.db
    .updateTable('chats')
    .set(changes)
    .where('workspaceId', '=', write.workspaceId)
    .where('id', '=', chatId)
    .execute();
  routing.chatChanged(write, chatId);
}

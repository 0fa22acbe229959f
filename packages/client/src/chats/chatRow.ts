import type { Roster } from '@bulkhead/crypto';
import { addressOf, directPeerOf } from '@bulkhead/protocol/chatId';
import type { FrozenReason } from '@bulkhead/protocol/mail';
import type { DatedTitle } from '@bulkhead/protocol/payloads';
import type { RetentionSeconds } from '@bulkhead/protocol/retention';
import { table } from '../store/table.ts';
import type { Transaction } from '../store/transaction.ts';
import { people } from '../trust/personRow.ts';

export interface ChatRow {
  id: string;
  title: DatedTitle | null;
  /** A copy of the other person's name, so that the list needs no other table. */
  peerName: string | null;
  memberIds: string[];
  /** Removed by the server because they started a new identity. */
  awaitingReturn: string[];
  /** As the members chose it, before policy. */
  retention: RetentionSeconds;
  frozen: FrozenReason | null;
  /** The place of the latest change of timer or standing, so that an older one is not replayed. */
  settingsOrder: number;
  left: boolean;
  rosterRefused: boolean;
  /** I was added back by someone who was no manager when I left. The server could stage that. */
  unvouched: boolean;
  /** Null keeps the chat out of the list. */
  activeAt: number | null;
  lastOrder: number;
  /** Everything up to here was read, on this device or another of mine. */
  readOrder: number;
  unread: number;
}

export const chats = table<ChatRow>('chats', { kept: true, cached: true });
/** The latest accepted entry of each group. */
export const rosters = table<Roster>('rosters', { kept: true, cached: true });
export const drafts = table<string>('drafts');

/** The other person in a direct chat, or a channel's broadcaster. */
export function peerOf(chatId: string, myId: string): string | null {
  const address = addressOf(chatId);
  return address.type === 'broadcast' ? address.broadcasterId : directPeerOf(chatId, myId);
}

export const isManager = (roster: Roster | undefined, userId: string): boolean =>
  roster?.members.some((member) => member.userId === userId && member.manager) ?? false;

export async function ensureChat(
  transaction: Transaction,
  chatId: string,
  myId: string,
): Promise<ChatRow> {
  const existing = await transaction.get(chats, chatId);
  if (existing) return existing;
  const peerId = peerOf(chatId, myId);
  const address = addressOf(chatId);
  const chat: ChatRow = {
    id: chatId,
    title: null,
    peerName: peerId === null ? null : ((await transaction.get(people, peerId))?.name ?? null),
    memberIds: address.type === 'direct' ? address.userIds : peerId === null ? [] : [peerId],
    awaitingReturn: [],
    retention: null,
    frozen: null,
    settingsOrder: 0,
    left: false,
    rosterRefused: false,
    unvouched: false,
    activeAt: null,
    lastOrder: 0,
    readOrder: 0,
    unread: 0,
  };
  transaction.put(chats, chatId, chat);
  return chat;
}

/** Does nothing for a chat that this device does not know. */
export async function updateChat(
  transaction: Transaction,
  chatId: string,
  change: (chat: ChatRow) => Partial<ChatRow>,
): Promise<void> {
  const chat = await transaction.get(chats, chatId);
  if (chat) transaction.put(chats, chatId, { ...chat, ...change(chat) });
}

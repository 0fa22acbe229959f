/**
 * A chat's id says what kind it is. Direct chats and broadcast channels name their people, so they
 * need no roster, and a ciphertext that authenticates the id authenticates who may send in it.
 */
import { z } from 'zod';

export const chatId = z.string().regex(/^(?:d\.[\w-]{22}|g|b)\.[\w-]{22}$/);
export const groupChatId = z.string().regex(/^g\.[\w-]{22}$/);

export type ChatAddress =
  | { type: 'direct'; userIds: [string, string] }
  | { type: 'group' }
  | { type: 'broadcast'; broadcasterId: string };

export type ChatType = ChatAddress['type'];

export const directChatIdOf = (a: string, b: string): string =>
  a < b ? `d.${a}.${b}` : `d.${b}.${a}`;
export const groupChatIdOf = (randomId: string): string => `g.${randomId}`;
export const broadcastChatIdOf = (broadcasterId: string): string => `b.${broadcasterId}`;

export function addressOf(id: string): ChatAddress {
  const [prefix, first = '', second = ''] = id.split('.');
  if (prefix === 'd') return { type: 'direct', userIds: [first, second] };
  return prefix === 'b' ? { type: 'broadcast', broadcasterId: first } : { type: 'group' };
}

/** The other person in a direct chat, or null unless `id` is the one valid id of a chat of mine. */
export function directPeerOf(id: string, myId: string): string | null {
  const address = addressOf(id);
  if (address.type !== 'direct') return null;
  const peerId = address.userIds.find((userId) => userId !== myId);
  return peerId !== undefined && directChatIdOf(myId, peerId) === id ? peerId : null;
}

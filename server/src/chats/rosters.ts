/** Stores and distributes a group's roster entries, and writes those that are the server's own. */
import { readRoster, type RemovalReason, removeFromRoster, type Roster } from '@bulkhead/crypto';
import { nodePrimitives } from '@bulkhead/crypto/adapters/node';
import { firstConflict } from '@bulkhead/protocol/reach';
import { isOneOf } from '../database/bulk.ts';
import { nextPlace, post } from '../mailbox/post.ts';
import { forbidden } from '../walls/gate.ts';
import {
  addSeats,
  type ChangeContext,
  type Chat,
  type ChatContext,
  chatFrom,
  unheardIn,
  updateChat,
} from './chat.ts';
import { setStanding } from './standing.ts';

export function latestRoster({ rosterEntry }: Chat): Promise<Roster> {
  if (!rosterEntry) throw forbidden();
  return readRoster(nodePrimitives, rosterEntry);
}

/** Only those who stay are measured, so that a full mailbox never keeps its owner in a group. */
export async function requireRoomFor(
  { write, routing, quota, callerId }: ChangeContext,
  { members, bytes }: Roster,
  authorChain: Uint8Array[],
): Promise<void> {
  const deviceIds = await routing.mailboxesOf(
    write,
    members.map(({ userId }) => userId),
  );
  const size = authorChain.reduce((sum, { length }) => sum + length, bytes.length);
  await quota.requireBytes(write, callerId, deviceIds, size);
}

/** Returns the chat as it then is. `unheardIds` are told neither of this entry nor of later ones. */
export async function appendRoster(
  context: ChatContext & { callerId?: string },
  chat: Chat,
  roster: Roster,
  authorChain: Uint8Array[],
  unheardIds: readonly string[] = [],
): Promise<Chat> {
  const { write, routing } = context;
  const { id: chatId, retentionSeconds } = chat;
  const latest = { rosterEntry: roster.bytes, rosterHash: roster.hash };
  const next = chatFrom({ ...chat, ...latest });
  const unheard = (await unheardIn(write, chatId)).union(new Set(unheardIds));
  await updateChat(context, chatId, latest);
  await write.db
    .deleteFrom('chatSeats')
    .where('workspaceId', '=', write.workspaceId)
    .where('chatId', '=', chatId)
    .where(
      isOneOf(
        write,
        'userId',
        [...chat.memberIds].filter((id) => !next.memberIds.has(id)),
      ),
    )
    .execute();
  await addSeats(
    write,
    chatId,
    [...next.memberIds].filter((id) => !chat.memberIds.has(id)),
  );
  if (unheardIds.length > 0) {
    await write.db
      .updateTable('chatSeats')
      .set({ unheard: 1 })
      .where((row) => row.and({ workspaceId: write.workspaceId, chatId }))
      .where(isOneOf(write, 'userId', unheardIds))
      .execute();
  }
  const deviceIds = await routing.mailboxesOf(
    write,
    new Set([...chat.memberIds, ...next.memberIds]).difference(unheard),
  );
  const order = nextPlace(write);
  post(
    write,
    deviceIds,
    {
      event: 'chat.roster',
      chatId,
      order,
      entry: roster.bytes,
      authorChain,
      retentionSeconds,
    },
    context.callerId,
  );
  return next;
}

/** Returns the chat as it then is. */
export async function unseat(
  context: ChatContext,
  chat: Chat,
  userIds: readonly string[],
  reason: RemovalReason,
): Promise<Chat> {
  if (userIds.length === 0) return chat;
  const isActive = (id: string): boolean =>
    context.organisation.people.get(id)?.status === 'active';
  const previous = await latestRoster(chat);
  const roster = await removeFromRoster(nodePrimitives, previous, userIds, reason, isActive);
  return appendRoster(context, chat, roster, []);
}

/** For after someone has gone from a group that may be frozen. */
export async function thawIfResolved(context: ChatContext, chat: Chat): Promise<void> {
  if (chat.frozen && !firstConflict(context.organisation, [...chat.memberIds])) {
    await setStanding(context, chat, null);
  }
}

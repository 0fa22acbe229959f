/** A manager's roster entry: judged as every member's device will judge it, then by the walls. */
import {
  equalBytes,
  isCryptoError,
  judgeFirstRoster,
  judgeNextRoster,
  readRoster,
  type Roster,
  type RosterChange,
  verifyChain,
} from '@bulkhead/crypto';
import { nodePrimitives } from '@bulkhead/crypto/adapters/node';
import { Refusal } from '@bulkhead/protocol/errors';
import { isOneOf } from '../database/bulk.ts';
import type { Write } from '../database/write.ts';
import type { Caller } from '../http/access.ts';
import { loadChains } from '../keys/people.ts';
import { staleDevicesRefusal } from '../messages/envelopes.ts';
import { forbidden, requireEveryPair } from '../walls/gate.ts';
import {
  blankChat,
  type ChangeContext,
  type Chat,
  createChat,
  frozenRefusal,
  staleRefusal,
} from './chat.ts';
import { appendRoster, latestRoster, requireRoomFor, thawIfResolved } from './rosters.ts';

const invalidRoster = (): Refusal =>
  new Refusal('invalid_roster', 'The roster entry is not valid.');

export async function orInvalid<Result>(judgement: Promise<Result>): Promise<Result> {
  try {
    return await judgement;
  } catch (error) {
    throw isCryptoError(error) ? invalidRoster() : error;
  }
}

async function judge(
  { workspaceId, userId }: Caller,
  chat: Chat,
  roster: Roster,
  authorChain: Uint8Array[],
): Promise<RosterChange> {
  const chain = await verifyChain(nodePrimitives, { workspaceId, userId }, authorChain);
  if (chat.isStored)
    return judgeNextRoster(nodePrimitives, await latestRoster(chat), roster, chain);
  const creator = { userId, identityKey: chain.identityKey };
  return judgeFirstRoster(nodePrimitives, { workspaceId, chatId: chat.id }, roster, creator, chain);
}

async function requirePresentIdentities(
  write: Write,
  roster: Roster,
  addedIds: string[],
): Promise<void> {
  const identities = await write.db
    .selectFrom('identities')
    .select(['userId', 'identityKey'])
    .where(isOneOf(write, 'userId', addedIds))
    .execute();
  const present = new Map(identities.map(({ userId, identityKey }) => [userId, identityKey]));
  const userIds = roster.members
    .filter(({ userId, identityKey }) => {
      const key = present.get(userId);
      return addedIds.includes(userId) && !(key && equalBytes(key, identityKey));
    })
    .map(({ userId }) => userId);
  if (userIds.length > 0) throw staleDevicesRefusal({ userIds, missing: [], extra: [] });
}

export async function acceptRoster(
  context: ChangeContext,
  caller: Caller,
  { chatId, entry }: { chatId: string; entry: Uint8Array },
): Promise<void> {
  const { write, organisation, routing } = context;
  const { workspaceId, userId, deviceId } = caller;
  const roster = await orInvalid(readRoster(nodePrimitives, entry));
  const { author } = roster;
  if (author.kind !== 'manager' || author.userId !== userId || author.deviceId !== deviceId) {
    throw invalidRoster();
  }
  const chat = (await routing.chat(write, chatId)) ?? blankChat(workspaceId, chatId);
  if (chat.rosterHash) {
    if (equalBytes(chat.rosterHash, roster.hash)) return;
    if (!chat.memberIds.has(userId)) throw forbidden();
    if (!equalBytes(chat.rosterHash, roster.previousHash)) throw staleRefusal('stale_roster', chat);
    if (!chat.managerIds.has(userId)) throw forbidden();
  } else if (roster.index !== 0) throw forbidden();

  const authorChain = (await loadChains(write, workspaceId, [userId])).get(userId) ?? [];
  const { added } = await orInvalid(judge(caller, chat, roster, authorChain));
  if (added.length > 0) {
    if (chat.frozen) throw frozenRefusal();
    requireEveryPair(
      organisation,
      userId,
      added,
      roster.members.map((member) => member.userId),
    );
    await requirePresentIdentities(write, roster, added);
  }
  await requireRoomFor(context, roster, authorChain);
  if (!chat.isStored) await createChat(write, routing, chat);
  await thawIfResolved(context, await appendRoster(context, chat, roster, authorChain));
}

/** Replays the roster entries that a group gained after the backup. */
import {
  equalBytes,
  judgeFirstRoster,
  judgeNextRoster,
  readRoster,
  type Roster,
  type RosterChange,
  verifyChain,
} from '@bulkhead/crypto';
import { nodePrimitives } from '@bulkhead/crypto/adapters/node';
import { firstConflict, maySitTogether } from '@bulkhead/protocol/reach';
import type { LoggedRoster } from '@bulkhead/protocol/restore';
import {
  blankChat,
  type ChangeContext,
  type Chat,
  type ChatContext,
  createChat,
  requireSeat,
} from '../chats/chat.ts';
import { orInvalid } from '../chats/rosterChange.ts';
import {
  appendRoster,
  latestRoster,
  requireRoomFor,
  thawIfResolved,
  unseat,
} from '../chats/rosters.ts';
import { setStanding } from '../chats/standing.ts';
import { chainOf, devicesOf, revocationsIn } from '../devices/queries.ts';
import { forbidden } from '../walls/gate.ts';
import type { Organisation } from '../walls/organisation.ts';
import { chainsAgree } from './chain.ts';
import type { RestoreRow } from './tables.ts';

interface Offer {
  roster: Roster;
  authorChain: Uint8Array[];
}

async function judge(
  { write }: ChatContext,
  { backedUpAt, restoredAt }: RestoreRow,
  chat: Chat,
  { roster, authorChain }: Offer,
): Promise<RosterChange> {
  const { author } = roster;
  const { workspaceId } = write;
  if (author.kind === 'server') {
    return judgeNextRoster(nodePrimitives, await latestRoster(chat), roster);
  }
  const devices = await devicesOf(write, author.userId);
  const signer = devices.find(({ id }) => id === author.deviceId);
  // Anyone can make up a chain under a colleague's id. Only a newcomer's cannot be checked.
  if (!signer && devices.some(({ createdAt }) => createdAt <= restoredAt)) {
    if (!chainsAgree(await chainOf(write, author.userId), authorChain)) throw forbidden();
  }
  if ((signer?.revokedAt ?? Infinity) < backedUpAt) throw forbidden();
  const owner = { workspaceId, userId: author.userId };
  const chain = await verifyChain(nodePrimitives, owner, authorChain, {
    revoked: revocationsIn(devices).filter(({ chainLength }) => chainLength > 0),
  });
  return chat.isStored
    ? judgeNextRoster(nodePrimitives, await latestRoster(chat), roster, chain)
    : judgeFirstRoster(nodePrimitives, { workspaceId, chatId: chat.id }, roster, chain, chain);
}

/** Anyone could write the server's unsigned removals, so a member's word counts only so far. */
const mayVouchFor = (
  organisation: Organisation,
  chat: Chat,
  callerId: string,
  removedIds: string[],
): boolean =>
  chat.managerIds.has(callerId) ||
  removedIds.every((id) => id === callerId || !maySitTogether(organisation, callerId, id));

/**
 * Whether a present manager's entry follows these unsigned ones. Its signature is checked in its
 * turn, and a bad one undoes the whole write.
 */
function isBuiltOn({ managerIds }: Chat, offers: Offer[]): boolean {
  let previous: Roster | undefined;
  for (const { roster } of offers) {
    if (previous && !equalBytes(previous.hash, roster.previousHash)) return false;
    if (roster.author.kind === 'manager') return managerIds.has(roster.author.userId);
    previous = roster;
  }
  return false;
}

/**
 * An entry that adds someone carries bytes of its author's choosing, so today's walls decide who
 * hears it. A member must reach its author or its bearer, and a newcomer must reach everyone.
 */
function walledFrom(
  organisation: Organisation,
  { memberIds }: Chat,
  { author, members }: Roster,
  { callerId, added }: { callerId: string; added: string[] },
): string[] {
  if (author.kind === 'server' || added.length === 0) return [];
  const sitsWith = (id: string) => (other: string) => maySitTogether(organisation, id, other);
  const isPresent = (id: string): boolean => sitsWith(id)(id);
  const seated = members.map(({ userId }) => userId).filter(isPresent);
  const walledMembers = [...memberIds]
    .filter(isPresent)
    .filter((id) => ![callerId, author.userId].some(sitsWith(id)));
  const walledNewcomers = added.filter((id) => id !== author.userId && !seated.every(sitsWith(id)));
  return [...walledMembers, ...walledNewcomers];
}

/** A group whose every manager was removed during the hold has nobody who could thaw it. */
export async function replaceLostManagers(
  context: ChatContext,
  callerId: string,
  chatId: string,
): Promise<void> {
  const chat = await requireSeat(context, callerId, chatId);
  const isGone = (id: string): boolean => !maySitTogether(context.organisation, id, id);
  if (![...chat.managerIds].every(isGone)) return;
  const goneIds = [...chat.memberIds].filter(isGone);
  await thawIfResolved(context, await unseat(context, chat, goneIds, 'removed'));
}

export async function adoptRosters(
  context: ChangeContext,
  restore: RestoreRow,
  { chatId, entries }: { chatId: string; entries: LoggedRoster[] },
): Promise<void> {
  const { write, organisation, routing, callerId } = context;
  const offers: Offer[] = [];
  for (const { entry, authorChain } of entries) {
    offers.push({ roster: await orInvalid(readRoster(nodePrimitives, entry)), authorChain });
  }
  const found = (await routing.chat(write, chatId)) ?? blankChat(write.workspaceId, chatId);
  const staysToTheEnd = offers.at(-1)?.roster.members.some(({ userId }) => userId === callerId);
  let chat = found;
  for (const [place, offer] of offers.entries()) {
    const { roster, authorChain } = offer;
    const { rosterHash } = chat;
    if (rosterHash ? !equalBytes(rosterHash, roster.previousHash) : roster.index !== 0) continue;
    const isSeated = roster.members.some(({ userId }) => userId === callerId);
    if (!isSeated && !chat.memberIds.has(callerId)) throw forbidden();
    const { added, removed } = await orInvalid(judge(context, restore, chat, offer));
    const isVouchedFor =
      roster.author.kind === 'manager' ||
      mayVouchFor(organisation, chat, callerId, removed) ||
      isBuiltOn(chat, offers.slice(place));
    if (!isVouchedFor) break;
    const unheard = walledFrom(organisation, chat, roster, { callerId, added });
    // A member who stays can bring it without cutting the others off.
    if (!staysToTheEnd && unheard.length > 0) break;
    await requireRoomFor(context, roster, authorChain);
    if (!chat.isStored) await createChat(write, routing, chat);
    chat = await appendRoster(context, chat, roster, authorChain, unheard);
  }
  if (chat === found) return;
  const conflict = firstConflict(organisation, [...chat.memberIds]);
  await setStanding(context, chat, conflict ? 'conflict' : null);
}

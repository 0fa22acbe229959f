/** The rules of a roster, applied alike by the server and by every member's devices. */
import { equalBytes } from '../bytes.ts';
import type { ChainState } from '../devices/chain.ts';
import { ensure } from '../errors.ts';
import type { Identity } from '../fingerprints.ts';
import type { Primitives } from '../primitives.ts';
import { checkSignature } from '../signatures.ts';
import { NO_PREVIOUS_HASH } from './entry.ts';
import type { Roster, RosterChat, RosterEntry, SeatedMember } from './entry.ts';

/** User ids, for notices. Someone re-added under a new identity is in `added` only. */
export interface RosterChange {
  added: string[];
  removed: string[];
  promoted: string[];
  demoted: string[];
}

const idsOf = (members: readonly SeatedMember[]): string[] => members.map(({ userId }) => userId);
const hasManager = (members: readonly SeatedMember[]): boolean =>
  members.some(({ manager }) => manager);
const newcomersOf = ({ members, index }: RosterEntry): SeatedMember[] =>
  members.filter(({ since }) => since === index);

function checkChat(entry: RosterEntry, { workspaceId, chatId }: RosterChat): void {
  ensure(entry.workspaceId === workspaceId && entry.chatId === chatId, 'wrong_context');
}

/**
 * The signing device may since have been revoked, since an entry is judged at its place in the
 * chat's order. The server takes entries only from the live device that signed them.
 */
async function checkSignedByManager(
  primitives: Primitives,
  entry: Roster,
  among: readonly SeatedMember[],
  chain: ChainState | null | undefined,
): Promise<void> {
  const { author } = entry;
  ensure(author.kind === 'manager', 'not_allowed');
  const seat = among.find(({ userId }) => userId === author.userId);
  ensure(seat?.manager, 'not_allowed');
  ensure(chain?.userId === seat.userId, 'unknown_signer');
  ensure(equalBytes(chain.identityKey, seat.identityKey), 'identity_changed');
  const device = chain.devices.find(({ id }) => id === author.deviceId);
  ensure(device, 'unknown_signer');
  await checkSignature(primitives, device.signingKey, 'roster', entry.bytes);
}

/** Refuses an entry that alters a staying member's key or standing. */
function changeBetween(previous: RosterEntry, next: RosterEntry): RosterChange {
  const added = idsOf(newcomersOf(next));
  const change: RosterChange = { added, removed: [], promoted: [], demoted: [] };
  const staying = next.members.slice(0, next.members.length - added.length);
  let matched = 0;
  for (const before of previous.members) {
    const after = staying[matched];
    if (after?.userId === before.userId) {
      matched++;
      const same =
        after.since === before.since && equalBytes(after.identityKey, before.identityKey);
      ensure(same, 'not_allowed');
      if (after.manager && !before.manager) change.promoted.push(after.userId);
      if (before.manager && !after.manager) change.demoted.push(after.userId);
    } else if (!added.includes(before.userId)) {
      change.removed.push(before.userId);
    }
  }
  ensure(matched === staying.length, 'not_allowed');
  return change;
}

function checkServerChange(next: RosterEntry, change: RosterChange): void {
  ensure(change.removed.length > 0, 'not_allowed');
  ensure(change.added.length === 0 && change.demoted.length === 0, 'not_allowed');
  const managers = next.members.filter(({ manager }) => manager);
  ensure(change.promoted.length === 0 || managers.length === 1, 'not_allowed');
}

/** Judges the entry after `previous`. A signed one needs the verified chain of its author. */
export async function judgeNextRoster(
  primitives: Primitives,
  previous: Roster,
  next: Roster,
  authorChain?: ChainState | null,
): Promise<RosterChange> {
  checkChat(next, previous);
  ensure(next.index >= previous.index && !equalBytes(next.hash, previous.hash), 'rollback');
  ensure(next.index <= previous.index + 1, 'gap');
  ensure(next.index > previous.index && equalBytes(next.previousHash, previous.hash), 'fork');
  ensure(next.members.length === 0 || hasManager(next.members), 'not_allowed');

  const change = changeBetween(previous, next);
  const { author } = next;
  if (author.kind === 'server') {
    checkServerChange(next, change);
    return change;
  }
  await checkSignedByManager(primitives, next, previous.members, authorChain);
  if (change.added.length > 0) {
    // A newcomer has only this entry to go by, so it must itself show its author as a manager.
    const seat = next.members.find(({ userId }) => userId === author.userId);
    ensure(seat?.manager && seat.since < next.index, 'not_allowed');
  }
  return change;
}

/**
 * Judges the entry at which `newcomer` starts, or starts again: one that a manager signed and that
 * adds them. For a new chat, the server passes its creator.
 */
export async function judgeFirstRoster(
  primitives: Primitives,
  chat: RosterChat,
  first: Roster,
  newcomer: Identity,
  authorChain: ChainState | null | undefined,
): Promise<RosterChange> {
  checkChat(first, chat);
  ensure((first.index === 0) === equalBytes(first.previousHash, NO_PREVIOUS_HASH), 'malformed');
  const newcomers = newcomersOf(first);
  const seat = newcomers.find(({ userId }) => userId === newcomer.userId);
  ensure(seat, 'not_allowed');
  ensure(equalBytes(seat.identityKey, newcomer.identityKey), 'identity_changed');
  const entitled = first.members.filter(({ since }) => first.index === 0 || since < first.index);
  await checkSignedByManager(primitives, first, entitled, authorChain);
  return { added: idsOf(newcomers), removed: [], promoted: [], demoted: [] };
}

/** Writing roster entries. Whoever receives one still judges it. */
import { equalBytes } from '../bytes.ts';
import type { DeviceKeys } from '../devices/keys.ts';
import type { Primitives } from '../primitives.ts';
import { appendSignature } from '../signatures.ts';
import { encodeRosterEntry, NO_PREVIOUS_HASH, readRoster } from './entry.ts';
import type { RemovalReason, Roster, RosterChat, RosterEntry, RosterMember } from './entry.ts';

const positionAfter = (previous: Roster | RosterChat): Omit<RosterEntry, 'author' | 'members'> => ({
  workspaceId: previous.workspaceId,
  chatId: previous.chatId,
  index: 'hash' in previous ? previous.index + 1 : 0,
  previousHash: 'hash' in previous ? previous.hash : NO_PREVIOUS_HASH,
});

/**
 * Signs the entry after `previous`, or a chat's first. `members` is the whole new membership in
 * any order. Someone whose identity key has changed is seated as a newcomer.
 */
export async function signRoster(
  primitives: Primitives,
  previous: Roster | RosterChat,
  members: readonly RosterMember[],
  signer: DeviceKeys & { userId: string },
): Promise<Roster> {
  const position = positionAfter(previous);
  const staying = ('hash' in previous ? previous.members : []).flatMap((seat) => {
    const member = members.find(({ userId }) => userId === seat.userId);
    const stays = member && equalBytes(member.identityKey, seat.identityKey);
    return stays ? [{ ...seat, manager: member.manager }] : [];
  });
  const joining = members
    .filter(({ userId }) => !staying.some((seat) => seat.userId === userId))
    .map((member) => ({ ...member, since: position.index }));
  const body = encodeRosterEntry({
    ...position,
    author: { kind: 'manager', userId: signer.userId, deviceId: signer.id },
    members: [...staying, ...joining],
  });
  const signed = await appendSignature(primitives, signer.signingSecret, 'roster', body);
  return readRoster(primitives, signed);
}

/**
 * The server's unsigned entry. If no manager remains, the longest-standing active member takes
 * over, or the longest-standing of all when nobody is active.
 */
export function removeFromRoster(
  primitives: Primitives,
  previous: Roster,
  userIds: readonly string[],
  reason: RemovalReason,
  isActive: (userId: string) => boolean,
): Promise<Roster> {
  const remaining = previous.members.filter(({ userId }) => !userIds.includes(userId));
  const heir = remaining.some(({ manager }) => manager)
    ? undefined
    : (remaining.find(({ userId }) => isActive(userId)) ?? remaining[0]);
  const bytes = encodeRosterEntry({
    ...positionAfter(previous),
    author: { kind: 'server', reason },
    members: remaining.map((seat) => (seat === heir ? { ...seat, manager: true } : seat)),
  });
  return readRoster(primitives, bytes);
}

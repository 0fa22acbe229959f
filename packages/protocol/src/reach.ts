/**
 * Who may reach whom. These pure functions are the whole rule; the server applies them in
 * `walls/gate.ts`, and everything a client lists has passed through them.
 */
import type { MemberStatus, Role } from './workspace.ts';

export const GROUP_KINDS = ['ordinary', 'announcement'] as const;
export type GroupKind = (typeof GROUP_KINDS)[number];

export interface ReachPerson {
  readonly status: MemberStatus;
  readonly role: Role;
  readonly groupIds: ReadonlySet<string>;
  /** The groups that they hold a broadcaster's grant for. */
  readonly grantIds: ReadonlySet<string>;
}

export interface ReachGroup {
  readonly kind: GroupKind;
  /** Symmetric: each of the two groups lists the other. */
  readonly separatedFrom: ReadonlySet<string>;
}

export interface ReachFacts {
  readonly people: { get(id: string): ReachPerson | undefined };
  readonly groups: { get(id: string): ReachGroup | undefined };
}

export type Pair = readonly [string, string];

/** In order of precedence: a separation is named even where no group is shared either. */
export const REACH_VERDICTS = ['not_active', 'separated', 'no_shared_group', 'reach'] as const;
export type ReachVerdict = (typeof REACH_VERDICTS)[number];

function intersects(a: ReadonlySet<string>, b: ReadonlySet<string>): boolean {
  if (a.size === 0) return false;
  if (a.size > b.size) return intersects(b, a);
  for (const item of a) if (b.has(item)) return true;
  return false;
}

function areSeparated(facts: ReachFacts, a: ReachPerson, b: ReachPerson): boolean {
  for (const groupId of a.groupIds) {
    const group = facts.groups.get(groupId);
    if (group && intersects(group.separatedFrom, b.groupIds)) return true;
  }
  return false;
}

export const isOrdinary = (facts: ReachFacts, groupId: string): boolean =>
  facts.groups.get(groupId)?.kind === 'ordinary';

function shareOrdinaryGroup(facts: ReachFacts, a: ReachPerson, b: ReachPerson): boolean {
  for (const groupId of a.groupIds) {
    if (b.groupIds.has(groupId) && isOrdinary(facts, groupId)) return true;
  }
  return false;
}

function judge(
  facts: ReachFacts,
  [aId, bId]: Pair,
  counts: (status: MemberStatus) => boolean,
): ReachVerdict {
  const a = facts.people.get(aId);
  const b = facts.people.get(bId);
  if (!a || !b || !counts(a.status) || !counts(b.status)) return 'not_active';
  if (aId === bId) return 'reach';
  if (areSeparated(facts, a, b)) return 'separated';
  return shareOrdinaryGroup(facts, a, b) ? 'reach' : 'no_shared_group';
}

const isActive = (status: MemberStatus): boolean => status === 'active';
const keepsSeat = (status: MemberStatus): boolean => status === 'active' || status === 'suspended';

/** Two active people who share an ordinary group with no separation between them, or oneself. */
export function reaches(facts: ReachFacts, a: string, b: string): boolean {
  return judge(facts, [a, b], isActive) === 'reach';
}

/** Reach as it counts inside a group chat, where a suspended member keeps their seat. */
export function maySitTogether(facts: ReachFacts, a: string, b: string): boolean {
  return judge(facts, [a, b], keepsSeat) === 'reach';
}

/** The first pair that may not share a group chat or conference, if there is one. */
export function firstConflict(facts: ReachFacts, ids: readonly string[]): Pair | undefined {
  for (const [index, a] of ids.entries()) {
    const b = ids.slice(index).find((other) => !maySitTogether(facts, a, other));
    if (b !== undefined) return [a, b];
  }
  return undefined;
}

/**
 * `maySitTogether` with every one of `ids`, prepared once so that a contact list or a picker can
 * try thousands of candidates.
 */
export function maySitWithAll(
  facts: ReachFacts,
  ids: readonly string[],
): (candidate: ReachPerson) => boolean {
  const seated = ids.flatMap((id) => facts.people.get(id) ?? []);
  if (seated.length < ids.length || !seated.every(({ status }) => keepsSeat(status))) {
    return () => false;
  }
  const theirGroupIds = [...new Set(seated.flatMap(({ groupIds }) => [...groupIds]))];
  const barred = new Set(
    theirGroupIds.flatMap((groupId) => [...(facts.groups.get(groupId)?.separatedFrom ?? [])]),
  );
  const common = new Set(
    theirGroupIds.filter(
      (groupId) => isOrdinary(facts, groupId) && seated.every((one) => one.groupIds.has(groupId)),
    ),
  );
  return (person) => {
    if (!keepsSeat(person.status) || intersects(barred, person.groupIds)) return false;
    return (
      intersects(common, person.groupIds) ||
      seated.every((one) => one === person || shareOrdinaryGroup(facts, person, one))
    );
  };
}

/** A broadcaster belongs to the group and holds a grant for it, which admins do not need. */
export function mayBroadcastTo(facts: ReachFacts, senderId: string, groupId: string): boolean {
  const sender = facts.people.get(senderId);
  if (sender?.status !== 'active' || !sender.groupIds.has(groupId)) return false;
  return sender.role === 'admin' || sender.grantIds.has(groupId);
}

/** The one-way right of a broadcast, through one of `targetIds` or else through any group. */
export function broadcastReaches(
  facts: ReachFacts,
  senderId: string,
  recipientId: string,
  targetIds?: Iterable<string>,
): boolean {
  const sender = facts.people.get(senderId);
  const recipient = facts.people.get(recipientId);
  if (!sender || recipient?.status !== 'active') return false;
  for (const groupId of targetIds ?? sender.groupIds) {
    if (recipient.groupIds.has(groupId) && mayBroadcastTo(facts, senderId, groupId)) {
      return !areSeparated(facts, sender, recipient);
    }
  }
  return false;
}

export interface ReachExplanation {
  verdict: ReachVerdict;
  /** Of both kinds. Only the ordinary ones give reach. */
  sharedGroupIds: string[];
  /** Each as a group of the first person and a group of the second. */
  separations: Pair[];
  firstMayBroadcast: boolean;
  secondMayBroadcast: boolean;
}

export function explainReach(facts: ReachFacts, a: string, b: string): ReachExplanation {
  const groupsOf = (id: string): string[] => [...(facts.people.get(id)?.groupIds ?? [])];
  const theirs = new Set(groupsOf(b));
  return {
    verdict: judge(facts, [a, b], isActive),
    sharedGroupIds: groupsOf(a).filter((groupId) => theirs.has(groupId)),
    separations: groupsOf(a).flatMap((groupId) =>
      [...(facts.groups.get(groupId)?.separatedFrom ?? [])]
        .filter((otherId) => theirs.has(otherId))
        .map((otherId): Pair => [groupId, otherId]),
    ),
    firstMayBroadcast: broadcastReaches(facts, a, b),
    secondMayBroadcast: broadcastReaches(facts, b, a),
  };
}

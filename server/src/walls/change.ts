/** The difference between two versions of an organisation, whichever node or process made it. */
import type { Pair } from '@bulkhead/protocol/reach';
import { NO_IDS, type Group, type Organisation, type Person } from './organisation.ts';

export interface PersonChange {
  id: string;
  before: Person | undefined;
  after: Person;
  joined: string[];
  left: string[];
}

export interface GroupChange {
  id: string;
  before: Group | undefined;
  after: Group | undefined;
}

export interface OrganisationChange {
  workspaceId: string;
  before: Organisation;
  after: Organisation;
  people: PersonChange[];
  /** Created, renamed or deleted. */
  groups: GroupChange[];
  /** Each pair once, in the order of its ids. */
  separationsAdded: Pair[];
  separationsRemoved: Pair[];
  /** Every pair that lost reach or a broadcast right has at least one of its people in here. */
  narrowedIds: ReadonlySet<string>;
  /** Likewise for every pair that gained one. */
  widenedIds: ReadonlySet<string>;
  /** Put into a group, taken out of one that still exists, or removed. They leave a conflict. */
  movedIds: ReadonlySet<string>;
  /** The policy, the branding or the document system. */
  settingsChanged: boolean;
}

export const idsMissingFrom = (ids = NO_IDS, others = NO_IDS): string[] =>
  ids === others ? [] : [...ids].filter((id) => !others.has(id));

const sameIds = (a: ReadonlySet<string>, b: ReadonlySet<string>): boolean =>
  a.size === b.size && a.isSubsetOf(b);

const samePerson = (a: Person, b: Person): boolean =>
  a.displayName === b.displayName &&
  a.email === b.email &&
  a.role === b.role &&
  a.status === b.status &&
  sameIds(a.groupIds, b.groupIds) &&
  sameIds(a.grantIds, b.grantIds);

function changedPeople(before: Organisation, after: Organisation): PersonChange[] {
  // In the order of the tables' indexes, a large change is stored much faster.
  const ids = after.people.keysDifferingFrom(before.people).sort();
  return after.people.getAll(ids).flatMap((person) => {
    const old = before.people.get(person.id);
    if (old && samePerson(old, person)) return [];
    const joined = idsMissingFrom(person.groupIds, old?.groupIds);
    const left = idsMissingFrom(old?.groupIds, person.groupIds);
    return { id: person.id, before: old, after: person, joined, left };
  });
}

const separationsOnlyIn = (side: 'before' | 'after', groups: GroupChange[]): Pair[] =>
  groups.flatMap((group) =>
    idsMissingFrom(
      group[side]?.separatedFrom,
      group[side === 'after' ? 'before' : 'after']?.separatedFrom,
    )
      .filter((otherId) => group.id < otherId)
      .map((otherId): Pair => [group.id, otherId]),
  );

/**
 * Who may have lost something on the way `from` one version `to` the other. With the two swapped,
 * it is who may have gained.
 */
function losers(
  from: Organisation,
  to: Organisation,
  people: PersonChange[],
  newSeparations: Pair[],
): Set<string> {
  const ids = new Set<string>();
  for (const { id } of people) {
    const was = from.people.get(id);
    const is = to.people.get(id);
    if (!was || was.status === 'invited' || was.status === 'removed') continue;
    const joinsSeparatedGroup = idsMissingFrom(is?.groupIds, was.groupIds).some(
      (groupId) => to.groups.get(groupId)?.separatedFrom.size,
    );
    if (
      !is ||
      joinsSeparatedGroup ||
      (is.status !== was.status && is.status !== 'active') ||
      (is.role !== was.role && was.role === 'admin') ||
      !was.groupIds.isSubsetOf(is.groupIds) ||
      !was.grantIds.isSubsetOf(is.grantIds)
    ) {
      ids.add(id);
    }
  }
  for (const pair of newSeparations) {
    const [smaller] = to.groups.getAll(pair).sort((a, b) => a.memberIds.size - b.memberIds.size);
    for (const id of smaller?.memberIds ?? []) ids.add(id);
  }
  return ids;
}

export function describeChange(before: Organisation, after: Organisation): OrganisationChange {
  const people = changedPeople(before, after);
  const touchedGroups = after.groups
    .keysDifferingFrom(before.groups)
    .map((id) => ({ id, before: before.groups.get(id), after: after.groups.get(id) }));
  const separationsAdded = separationsOnlyIn('after', touchedGroups);
  const separationsRemoved = separationsOnlyIn('before', touchedGroups);
  const moved = people.filter(
    (person) =>
      person.after.status === 'removed' ||
      person.joined.length > 0 ||
      person.left.some((groupId) => after.groups.get(groupId)),
  );
  return {
    workspaceId: after.workspaceId,
    before,
    after,
    people,
    groups: touchedGroups.filter((group) => group.before?.name !== group.after?.name),
    separationsAdded,
    separationsRemoved,
    narrowedIds: losers(before, after, people, separationsAdded),
    widenedIds: losers(after, before, people, separationsRemoved),
    movedIds: new Set(moved.map((person) => person.id)),
    settingsChanged: before.settingsVersion !== after.settingsVersion,
  };
}

export const changesNothing = (change: OrganisationChange): boolean =>
  !change.settingsChanged &&
  [change.people, change.groups, change.separationsAdded, change.separationsRemoved].every(
    (list) => list.length === 0,
  );

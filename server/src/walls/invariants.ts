/** What must be true of an organisation after every change. */
import { Refusal } from '@bulkhead/protocol/errors';
import {
  MAX_GROUPS_PER_PERSON,
  MAX_GROUPS_PER_WORKSPACE,
  MAX_MEMBERSHIPS_PER_WORKSPACE,
  MAX_PEOPLE_NAMED,
  MAX_PEOPLE_PER_WORKSPACE,
  MAX_SEPARATIONS_PER_WORKSPACE,
} from '@bulkhead/protocol/limits/admin';
import { shorterRetention } from '@bulkhead/protocol/retention';
import type { OrganisationChange } from './change.ts';
import { groupNameKey, isActiveAdmin, type Group, type Person } from './organisation.ts';

interface Straddler {
  person: Person;
  groups: [Group, Group];
}

/** The people whom the change would leave on both sides of a separation. */
export function straddlers({ after, people, separationsAdded }: OrganisationChange): Straddler[] {
  const suspectIds = new Set(people.filter(({ joined }) => joined.length > 0).map(({ id }) => id));
  for (const pair of separationsAdded) {
    const [a, b] = after.groups.getAll(pair);
    if (a && b) for (const id of a.memberIds.intersection(b.memberIds)) suspectIds.add(id);
  }
  return after.people.getAll(suspectIds).flatMap((person) => {
    for (const group of after.groups.getAll(person.groupIds)) {
      if (group.separatedFrom.size === 0) continue;
      const [other] = after.groups.getAll(group.separatedFrom.intersection(person.groupIds));
      if (other) return { person, groups: [group, other] };
    }
    return [];
  });
}

export const describeStraddler = ({ person, groups: [a, b] }: Straddler): string =>
  `${person.displayName} would be in both "${a.name}" and "${b.name}", which are separated`;

export function losesLastAdmin({ after, people }: OrganisationChange): boolean {
  return (
    people.some((person) => isActiveAdmin(person.before) && !isActiveAdmin(person.after)) &&
    !after.people.values().some(isActiveAdmin)
  );
}

export const inTooManyGroups = ({ people }: OrganisationChange): Person[] =>
  people.map(({ after }) => after).filter(({ groupIds }) => groupIds.size > MAX_GROUPS_PER_PERSON);

/** Says what the change would leave the workspace with too many of, if anything. */
export function describeExcess({ after }: OrganisationChange): string | undefined {
  const groups = after.groups.values();
  const total = (side: 'memberIds' | 'separatedFrom'): number =>
    groups.reduce((sum, group) => sum + group[side].size, 0);
  const sizes = [
    ['people, including those who were removed', after.people.size, MAX_PEOPLE_PER_WORKSPACE],
    ['groups', groups.length, MAX_GROUPS_PER_WORKSPACE],
    ['memberships of groups', total('memberIds'), MAX_MEMBERSHIPS_PER_WORKSPACE],
    ['separations', total('separatedFrom') / 2, MAX_SEPARATIONS_PER_WORKSPACE],
  ] as const;
  const excess = sizes.find(([, size, most]) => size > most);
  return excess && `A workspace can have ${excess[2]} ${excess[0]}`;
}

function repeatsGroupName({ after, groups }: OrganisationChange): boolean {
  if (!groups.some((group) => group.after)) return false;
  const names = after.groups.values().map((group) => groupNameKey(group.name));
  return new Set(names).size < names.length;
}

export function checkInvariants(change: OrganisationChange): void {
  if (losesLastAdmin(change)) {
    throw new Refusal('last_admin', 'A workspace needs at least one active admin');
  }
  const inBoth = straddlers(change);
  if (inBoth[0]) {
    throw new Refusal('in_separated_groups', describeStraddler(inBoth[0]), {
      total: inBoth.length,
      people: inBoth.slice(0, MAX_PEOPLE_NAMED).map(({ person, groups }) => ({
        id: person.id,
        displayName: person.displayName,
        groups: groups.map(({ id, name }) => ({ id, name })),
      })),
    });
  }
  if (inTooManyGroups(change).length > 0) {
    throw new Refusal('too_many_groups', `A person can be in ${MAX_GROUPS_PER_PERSON} groups`);
  }
  const excess = describeExcess(change);
  if (excess) throw new Refusal('workspace_full', excess);
  if (repeatsGroupName(change)) {
    throw new Refusal('group_name_taken', 'Another group has this name');
  }
  const { forcedRetentionSeconds: forced, maxRetentionSeconds: maximum } = change.after.policy;
  if (forced !== null && shorterRetention(forced, maximum) !== forced) {
    throw new Refusal('forced_exceeds_maximum', 'The forced timer is longer than the maximum');
  }
}

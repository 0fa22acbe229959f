/** People and groups as an admin reads them. */
import type { ClosedGroup } from '@bulkhead/protocol/adminGroups';
import type { Member } from '@bulkhead/protocol/adminMembers';
import type { GroupWithKind, PersonLabel } from '@bulkhead/protocol/adminValues';
import { groupLabel, groupsOf } from '../directory/contacts.ts';
import { byName, firstByName } from '../directory/listing.ts';
import type { Group, Organisation, Person } from '../walls/organisation.ts';

export const personLabel = ({ id, displayName, email }: Person): PersonLabel => {
  return { id, displayName, email };
};

export const firstPeople = (
  organisation: Organisation,
  ids: Iterable<string>,
  count: number,
): PersonLabel[] => firstByName(organisation.people.getAll(ids), count).map(personLabel);

export const groupWithKind = ({ id, name, kind }: GroupWithKind): GroupWithKind => {
  return { id, name, kind };
};

export const memberView = (organisation: Organisation, person: Person): Member => ({
  ...personLabel(person),
  role: person.role,
  status: person.status,
  groups: groupsOf(organisation, person).map((group) => ({
    ...groupWithKind(group),
    hasGrant: person.grantIds.has(group.id),
  })),
});

export const groupView = (organisation: Organisation, group: Group): ClosedGroup => ({
  ...groupWithKind(group),
  memberCount: group.memberIds.size,
  separatedFrom: organisation.groups.getAll(group.separatedFrom).sort(byName).map(groupLabel),
});

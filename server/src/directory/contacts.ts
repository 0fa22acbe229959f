/** What a member sees of the organisation. */
import type {
  BroadcastTarget,
  Contact,
  GroupLabel,
  searchContacts,
} from '@bulkhead/protocol/directory';
import type { EndpointInput } from '@bulkhead/protocol/endpoint';
import type { Page } from '@bulkhead/protocol/paging';
import {
  broadcastReaches,
  isOrdinary,
  mayBroadcastTo,
  maySitWithAll,
  reaches,
} from '@bulkhead/protocol/reach';
import { forbidden, requireSharedSeat } from '../walls/gate.ts';
import type { Group, Organisation, Person } from '../walls/organisation.ts';
import { byName, pageByName } from './listing.ts';

export const groupLabel = ({ id, name }: GroupLabel): GroupLabel => ({ id, name });

export const groupsOf = (organisation: Organisation, person: Person): Group[] =>
  organisation.groups.getAll(person.groupIds).sort(byName);

const ordinaryGroupsOf = (organisation: Organisation, person: Person): Group[] =>
  groupsOf(organisation, person).filter(({ id }) => isOrdinary(organisation, id));

/** Everyone who shares an ordinary group with the person, before separations are considered. */
export function groupmateIds(organisation: Organisation, person: Person): ReadonlySet<string> {
  const [largest, ...rest] = ordinaryGroupsOf(organisation, person).sort(
    (a, b) => b.memberIds.size - a.memberIds.size,
  );
  const ids = new Set(largest?.memberIds);
  for (const group of rest) for (const id of group.memberIds) ids.add(id);
  return ids;
}

export function contactView(organisation: Organisation, me: Person, other: Person): Contact {
  const shared = ordinaryGroupsOf(organisation, other).filter(({ id }) => me.groupIds.has(id));
  const { id, displayName, email } = other;
  return { id, displayName, email, groups: shared.map(groupLabel) };
}

export function contactPage(
  organisation: Organisation,
  me: Person,
  { groupId, chosenIds = [], ...query }: EndpointInput<typeof searchContacts>['body'],
): Page<Contact> {
  for (const id of chosenIds) requireSharedSeat(organisation, me.id, id);
  const group = ordinaryGroupsOf(organisation, me).find(({ id }) => id === groupId);
  if (groupId !== undefined && !group) throw forbidden();
  const leftOut = new Set([me.id, ...chosenIds]);
  const fitsChosen = chosenIds.length > 0 ? maySitWithAll(organisation, chosenIds) : () => true;
  return pageByName(
    organisation.people.getAll(group?.memberIds ?? groupmateIds(organisation, me)),
    query,
    ({ id }) => !leftOut.has(id) && reaches(organisation, me.id, id) && fitsChosen(id),
    (other) => contactView(organisation, me, other),
  );
}

const countOthers = (group: Group, me: Person, counts: (id: string) => boolean): number =>
  [...group.memberIds].filter((id) => id !== me.id && counts(id)).length;

export const contactGroups = (
  organisation: Organisation,
  me: Person,
): (GroupLabel & { contactCount: number })[] =>
  ordinaryGroupsOf(organisation, me).map((group) => ({
    ...groupLabel(group),
    contactCount: countOthers(group, me, (id) => reaches(organisation, me.id, id)),
  }));

export const broadcastTargets = (organisation: Organisation, me: Person): BroadcastTarget[] =>
  groupsOf(organisation, me)
    .filter(({ id }) => mayBroadcastTo(organisation, me.id, id))
    .map((group) => ({
      ...groupLabel(group),
      kind: group.kind,
      recipientCount: countOthers(group, me, (id) =>
        broadcastReaches(organisation, me.id, id, [group.id]),
      ),
    }));

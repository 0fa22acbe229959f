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
} from '@bulkhead/protocol/reach';
import { forbidden, requireSharedSeat } from '../walls/gate.ts';
import { membersOf, type Group, type Organisation, type Person } from '../walls/organisation.ts';
import { byName, pageByName } from './listing.ts';

export const groupLabel = ({ id, name }: GroupLabel): GroupLabel => ({ id, name });

export const groupsOf = (organisation: Organisation, person: Person): Group[] =>
  organisation.groups.getAll(person.groupIds).sort(byName);

const ordinaryGroupsOf = (organisation: Organisation, person: Person): Group[] =>
  groupsOf(organisation, person).filter(({ id }) => isOrdinary(organisation, id));

/** Everyone who shares an ordinary group with the person, before separations are considered. */
export function groupmates(organisation: Organisation, person: Person): readonly Person[] {
  const [largest, ...rest] = ordinaryGroupsOf(organisation, person).sort(
    (a, b) => b.memberIds.size - a.memberIds.size,
  );
  if (!largest) return [];
  const otherIds = rest.flatMap(({ memberIds }) => [...memberIds.difference(largest.memberIds)]);
  return membersOf(organisation, largest).concat(organisation.people.getAll(new Set(otherIds)));
}

/** The active people, other than those named, who may sit with all of those named. */
function isCompanyFor(organisation: Organisation, ids: string[]): (other: Person) => boolean {
  const named = new Set(organisation.people.getAll(ids));
  const fits = maySitWithAll(organisation, ids);
  return (other) => other.status === 'active' && !named.has(other) && fits(other);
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
  return pageByName(
    group ? membersOf(organisation, group) : groupmates(organisation, me),
    query,
    isCompanyFor(organisation, [me.id, ...chosenIds]),
    (other) => contactView(organisation, me, other),
  );
}

export const contactGroups = (
  organisation: Organisation,
  me: Person,
): (GroupLabel & { contactCount: number })[] =>
  ordinaryGroupsOf(organisation, me).map((group) => ({
    ...groupLabel(group),
    contactCount: membersOf(organisation, group).filter(isCompanyFor(organisation, [me.id])).length,
  }));

export const broadcastTargets = (organisation: Organisation, me: Person): BroadcastTarget[] =>
  groupsOf(organisation, me)
    .filter(({ id }) => mayBroadcastTo(organisation, me.id, id))
    .map((group) => ({
      ...groupLabel(group),
      kind: group.kind,
      recipientCount: [...group.memberIds].filter(
        (id) => id !== me.id && broadcastReaches(organisation, me.id, id, [group.id]),
      ).length,
    }));

/** The log is written from what really changed, so it can neither miss nor invent an action. */
import type { AuditAction, AuditDetail } from '@bulkhead/protocol/adminAudit';
import type { Policy } from '@bulkhead/protocol/workspace';
import type { Write } from '../database/write.ts';
import { idsMissingFrom, type OrganisationChange, type PersonChange } from '../walls/change.ts';
import { isErased } from '../walls/edits.ts';
import { appendAudit, type AuditEvent, type AuditNames } from './log.ts';

type Event = Omit<AuditEvent, 'actorId'>;

function standingEvents({ id, before, after }: PersonChange): Event[] {
  const event = (action: AuditAction, detail?: AuditDetail): Event => {
    return { action, userIds: [id], detail };
  };
  if (isErased(after)) return [event('member.erase')];
  if (after.status === 'removed') return [event('member.remove')];
  if (!before || before.status === 'removed') return [event('member.invite', { role: after.role })];
  const events: Event[] = [];
  if (before.displayName !== after.displayName) events.push(event('member.rename'));
  if (before.role !== after.role) events.push(event('member.role', { role: after.role }));
  if (before.status !== after.status) {
    events.push(event(after.status === 'suspended' ? 'member.suspend' : 'member.reinstate'));
  }
  return events;
}

/** One event for all the people to whom the same thing happened. */
const mergeAlike = (events: Event[]): Event[] =>
  [...Map.groupBy(events, ({ action, detail }) => `${action} ${detail?.role}`).values()].flatMap(
    ([first, ...rest]) =>
      first ? { ...first, userIds: [first, ...rest].flatMap(({ userIds = [] }) => userIds) } : [],
  );

/** One event for each group, naming all of its people. */
function linkEvents(
  action: AuditAction,
  people: PersonChange[],
  groupIdsOf: (person: PersonChange) => string[],
): Event[] {
  const links = people.flatMap((person) =>
    groupIdsOf(person).map((groupId) => ({ groupId, userId: person.id })),
  );
  return [...Map.groupBy(links, ({ groupId }) => groupId)].map(([groupId, members]) => ({
    action,
    groupIds: [groupId],
    userIds: members.map(({ userId }) => userId),
  }));
}

function groupEvents({ groups }: OrganisationChange): Event[] {
  return groups.map(({ id, before, after }): Event => {
    if (!after) return { action: 'group.delete', groupIds: [id] };
    if (!before) return { action: 'group.create', groupIds: [id], detail: { kind: after.kind } };
    return { action: 'group.rename', groupIds: [id], detail: { from: before.name } };
  });
}

function policyEvents({ before, after }: OrganisationChange): Event[] {
  return (Object.keys(after.policy) as (keyof Policy)[])
    .filter((field) => before.policy[field] !== after.policy[field])
    .map((field) => ({
      action: 'policy.update',
      detail: { field, from: before.policy[field], to: after.policy[field] },
    }));
}

/** In an order in which each step would have been lawful alone. */
function eventsOf(change: OrganisationChange): Event[] {
  const { people } = change;
  const groups = groupEvents(change);
  return [
    ...groups.filter(({ action }) => action !== 'group.delete'),
    ...linkEvents('grant.remove', people, (p) =>
      idsMissingFrom(p.before?.grantIds, p.after.grantIds),
    ),
    ...linkEvents('group.unassign', people, ({ left }) => left),
    ...change.separationsRemoved.map((groupIds): Event => ({
      action: 'separation.remove',
      groupIds,
    })),
    ...groups.filter(({ action }) => action === 'group.delete'),
    ...mergeAlike(people.flatMap(standingEvents)),
    ...change.separationsAdded.map((groupIds): Event => ({ action: 'separation.add', groupIds })),
    ...linkEvents('group.assign', people, ({ joined }) => joined),
    ...linkEvents('grant.add', people, (p) => idsMissingFrom(p.after.grantIds, p.before?.grantIds)),
    ...policyEvents(change),
  ];
}

export function auditChange(
  write: Write,
  actorId: string | null,
  change: OrganisationChange,
): Promise<void> {
  const { before, after } = change;
  const names: AuditNames = {
    people: after.people,
    groups: { get: (id) => after.groups.get(id) ?? before.groups.get(id) },
  };
  const events = eventsOf(change).map((event) => ({ ...event, actorId }));
  return appendAudit(write, names, events);
}

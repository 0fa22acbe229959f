import { applyChanges, previewChanges, type AdminChange } from '@bulkhead/protocol/adminChanges';
import { Refusal } from '@bulkhead/protocol/errors';
import { MAX_CHANGES_BODY_BYTES } from '@bulkhead/protocol/limits/admin';
import type { MemberStatus } from '@bulkhead/protocol/workspace';
import { route, type Route } from '../http/route.ts';
import { planChange, type Edit } from '../walls/edits.ts';
import { known } from '../walls/gate.ts';
import type { Organisation, Person } from '../walls/organisation.ts';
import { asAdmin, requireVersion } from './adminWrite.ts';
import { previewOf } from './preview.ts';

export function requireStatus(person: Person | undefined, ...allowed: MemberStatus[]): Person {
  const found = known(person);
  if (!allowed.includes(found.status)) {
    throw new Refusal('wrong_member_status', `Not possible for someone who is ${found.status}`);
  }
  return found;
}

/** Each also accepts its own outcome, so that a retry after a lost reply succeeds. */
function editsFor(organisation: Organisation, changes: AdminChange[]): Edit[] {
  const removedIds = new Set<string>();
  const personWith = (id: string, ...allowed: MemberStatus[]): string => {
    const person = known(organisation.people.get(id));
    return requireStatus(removedIds.has(id) ? { ...person, status: 'removed' } : person, ...allowed)
      .id;
  };
  return changes.map((change): Edit => {
    const type = 'person.update';
    switch (change.type) {
      case 'member.suspend':
        return { type, id: personWith(change.userId, 'active', 'suspended'), status: 'suspended' };
      case 'member.reinstate':
        return { type, id: personWith(change.userId, 'active', 'suspended'), status: 'active' };
      case 'member.remove':
        removedIds.add(change.userId);
        return { type, id: change.userId, status: 'removed' };
      case 'member.role': {
        const id = personWith(change.userId, 'invited', 'active', 'suspended');
        return { type, id, role: change.role };
      }
      default:
        return change;
    }
  });
}

const options = { bodyLimit: MAX_CHANGES_BODY_BYTES };

export const changeRoutes: Route[] = [
  route(
    previewChanges,
    'admin',
    async ({ services, caller, body }) => {
      const organisation = await services.walls.current(caller.workspaceId);
      return previewOf(services, planChange(organisation, editsFor(organisation, body.changes)));
    },
    { ...options, heavy: true },
  ),
  route(
    applyChanges,
    'admin',
    ({ services, caller, body }) =>
      asAdmin(services, caller, async ({ write, organisation, change }) => {
        requireVersion(organisation, body.expectedVersion);
        await change(editsFor(organisation, body.changes));
        return { version: write.counters.organisationVersion };
      }),
    options,
  ),
];

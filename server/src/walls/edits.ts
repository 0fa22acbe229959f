/** Every way in which an organisation can change, applied without touching the database. */
import { isDeepStrictEqual } from 'node:util';
import { Refusal } from '@bulkhead/protocol/errors';
import type { GroupKind, Pair } from '@bulkhead/protocol/reach';
import type { MemberStatus, Policy, Role } from '@bulkhead/protocol/workspace';
import { describeChange, type OrganisationChange } from './change.ts';
import { Draft } from './draft.ts';
import { known } from './gate.ts';
import { checkInvariants } from './invariants.ts';
import { NO_IDS, type Organisation, type Person } from './organisation.ts';

export type Edit =
  /** As `invited`. The email must already be normalised. */
  | { type: 'person.add'; id: string; email: string; displayName: string; role: Role }
  /** Someone who becomes `removed` leaves every group. */
  | { type: 'person.update'; id: string; displayName?: string; role?: Role; status?: MemberStatus }
  /** Removes them and leaves only their id. */
  | { type: 'person.erase'; id: string }
  | { type: 'group.create'; id: string; name: string; kind: GroupKind }
  | { type: 'group.rename'; groupId: string; name: string }
  | { type: 'group.delete'; groupId: string }
  | { type: 'group.assign' | 'group.unassign'; groupId: string; userIds: readonly string[] }
  | { type: 'grant.add' | 'grant.remove'; groupId: string; userId: string }
  | { type: 'separation.add' | 'separation.remove'; groupIds: Pair }
  | { type: 'policy.set'; policy: Policy }
  /** Announces a change to the branding or the document system, which have tables of their own. */
  | { type: 'settings.touch' };

/** `.invalid` is reserved, so no invitation can collide with it. */
const erasedEmail = (id: string): string => `${id}@erased.invalid`;
export const isErased = (person: Person): boolean => person.email === erasedEmail(person.id);

const REMOVED = { status: 'removed', role: 'member', groupIds: NO_IDS, grantIds: NO_IDS } as const;

const including = (ids: ReadonlySet<string>, id: string): Set<string> => new Set(ids).add(id);
const excluding = (ids: ReadonlySet<string>, id: string): ReadonlySet<string> =>
  ids.has(id) ? ids.difference(new Set([id])) : ids;

function assign(draft: Draft, groupId: string, userId: string): void {
  const person = known(draft.person(userId));
  if (person.status === 'removed') {
    throw new Refusal('wrong_member_status', 'Invite this person again first');
  }
  draft.setMember(person, groupId, true);
}

function unassign(draft: Draft, groupId: string, userId: string): void {
  const person = known(draft.person(userId));
  draft.setMember({ ...person, grantIds: excluding(person.grantIds, groupId) }, groupId, false);
}

export function applyEdit(draft: Draft, edit: Edit): void {
  if ('groupId' in edit) known(draft.group(edit.groupId));
  switch (edit.type) {
    case 'person.add':
      if (draft.hasEmail(edit.email)) {
        throw new Refusal('already_a_member', 'Someone with this email is already a member');
      }
      return draft.putPerson({ ...edit, status: 'invited', groupIds: NO_IDS, grantIds: NO_IDS });
    case 'person.update': {
      const person = known(draft.person(edit.id));
      if (isErased(person)) throw new Refusal('wrong_member_status', 'This person was erased');
      const { displayName = person.displayName, role = person.role, status = person.status } = edit;
      const standing = status === 'removed' ? REMOVED : { role, status };
      return draft.putPerson({ ...person, displayName, ...standing });
    }
    case 'person.erase': {
      const { id } = known(draft.person(edit.id));
      return draft.putPerson({ id, displayName: '', email: erasedEmail(id), ...REMOVED });
    }
    case 'group.create':
      return draft.putGroup(edit.id, edit.name, edit.kind);
    case 'group.rename':
      return draft.putGroup(edit.groupId, edit.name, known(draft.group(edit.groupId)).kind);
    case 'group.delete':
      for (const userId of [...known(draft.group(edit.groupId)).memberIds]) {
        unassign(draft, edit.groupId, userId);
      }
      return draft.dropGroup(edit.groupId);
    case 'group.assign':
      return edit.userIds.forEach((userId) => assign(draft, edit.groupId, userId));
    case 'group.unassign':
      return edit.userIds.forEach((userId) => unassign(draft, edit.groupId, userId));
    case 'grant.add': {
      const person = known(draft.person(edit.userId));
      if (!person.groupIds.has(edit.groupId)) {
        throw new Refusal('not_in_group', 'A broadcaster must belong to the group');
      }
      return draft.putPerson({ ...person, grantIds: including(person.grantIds, edit.groupId) });
    }
    case 'grant.remove': {
      const person = known(draft.person(edit.userId));
      return draft.putPerson({ ...person, grantIds: excluding(person.grantIds, edit.groupId) });
    }
    case 'separation.add':
    case 'separation.remove': {
      const [a, b] = edit.groupIds;
      if (known(draft.group(a)) === known(draft.group(b))) {
        throw new Refusal('invalid_request', 'A separation needs two different groups');
      }
      return draft.setSeparated(a, b, edit.type === 'separation.add');
    }
    case 'policy.set':
      if (isDeepStrictEqual(draft.policy, edit.policy)) return;
      draft.policy = edit.policy;
      draft.settingsVersion += 1;
      return;
    case 'settings.touch':
      draft.settingsVersion += 1;
  }
}

/** Only the end state must be lawful, so one list can move someone across a separation. */
export function planChange(before: Organisation, edits: readonly Edit[]): OrganisationChange {
  const draft = new Draft(before);
  for (const edit of edits) applyEdit(draft, edit);
  const change = describeChange(before, draft.finish(before.version + 1));
  checkInvariants(change);
  return change;
}

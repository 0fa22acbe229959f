/** Each change that an admin can propose, with its words. */
import type { AdminChange } from '@bulkhead/protocol/adminChanges';
import type { PersonLabel } from '@bulkhead/protocol/adminValues';
import type { Role } from '@bulkhead/protocol/workspace';
import { t } from '../../translations';
import type { admin } from '../../translations/en/admin';

export interface NamedGroup {
  id: string;
  name: string;
}

export interface Proposal {
  title: string;
  text: string;
  confirmLabel: string;
  done: string;
  danger?: boolean;
  /** It concerns rights alone, so that "nobody loses anyone" would say nothing. */
  keepsReach?: boolean;
  changes: AdminChange[];
  onApplied?: () => void;
}

type Kind = keyof typeof admin.changes;

const DESTRUCTIVE: Kind[] = ['suspend', 'remove', 'deleteGroup', 'lift'];
const RIGHTS_ONLY: Kind[] = ['promote', 'demote', 'grant', 'endGrant'];

function proposal(kind: Kind, change: AdminChange, who: string, group = ''): Proposal {
  const words = { who, group };
  return {
    title: t(`admin.changes.${kind}.title`, words),
    text: t(`admin.changes.${kind}.text`, words),
    confirmLabel: t(`admin.changes.${kind}.confirm`, words),
    done: t(`admin.changes.${kind}.done`, words),
    danger: DESTRUCTIVE.includes(kind),
    keepsReach: RIGHTS_ONLY.includes(kind),
    changes: [change],
  };
}

export const changeStanding = (
  kind: 'suspend' | 'reinstate' | 'remove',
  { id, displayName }: PersonLabel,
): Proposal => proposal(kind, { type: `member.${kind}`, userId: id }, displayName);

export const changeRole = ({ id, displayName }: PersonLabel, role: Role): Proposal =>
  proposal(
    role === 'admin' ? 'promote' : 'demote',
    { type: 'member.role', userId: id, role },
    displayName,
  );

export function changeMembers(
  kind: 'assign' | 'unassign',
  group: NamedGroup,
  people: PersonLabel[],
): Proposal {
  const [first, ...others] = people;
  const who =
    first && others.length === 0 ? first.displayName : t('common.people', { count: people.length });
  const userIds = people.map(({ id }) => id);
  return proposal(kind, { type: `group.${kind}`, groupId: group.id, userIds }, who, group.name);
}

export const changeGrant = (granted: boolean, group: NamedGroup, person: PersonLabel): Proposal =>
  proposal(
    granted ? 'grant' : 'endGrant',
    { type: granted ? 'grant.add' : 'grant.remove', groupId: group.id, userId: person.id },
    person.displayName,
    group.name,
  );

export const changeSeparation = (separated: boolean, a: NamedGroup, b: NamedGroup): Proposal =>
  proposal(
    separated ? 'separate' : 'lift',
    { type: separated ? 'separation.add' : 'separation.remove', groupIds: [a.id, b.id] },
    a.name,
    b.name,
  );

export const deleteGroup = ({ id, name }: NamedGroup): Proposal =>
  proposal('deleteGroup', { type: 'group.delete', groupId: id }, '', name);

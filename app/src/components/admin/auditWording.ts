import type {
  AuditAction,
  AuditDetail,
  AuditEntry,
  AuditPerson,
} from '@bulkhead/protocol/adminAudit';
import { policy, type Policy } from '@bulkhead/protocol/workspace';
import { t } from '../../translations';
import { dotted, someOf } from '../../utils/phrases';
import { retentionLabel } from '../../utils/time';
import { groupsText } from './wording';

type ActionKey<Action> = Action extends `${infer Area}.${infer Verb}` ? `${Area}_${Verb}` : never;

/** A dot would nest the translation key. */
export const actionText = (action: AuditAction): string =>
  t(`admin.audit.actions.${action.replace('.', '_') as ActionKey<AuditAction>}`);

export const personText = ({ displayName }: AuditPerson): string =>
  displayName ?? t('admin.erasedPerson');

export const actorText = ({ actor }: AuditEntry): string =>
  actor ? personText(actor) : t('admin.audit.operator');

function policyValueText(value: Policy[keyof Policy]): string {
  if (typeof value === 'boolean') return t(value ? 'common.on' : 'common.off');
  return typeof value === 'string' ? t(`settings.policies.modes.${value}`) : retentionLabel(value);
}

function policyChangeText({ field, from, to }: AuditDetail): string | undefined {
  const name = policy.keyof().safeParse(field).data;
  if (!name) return undefined;
  const [before, after] = [from, to].map((value) => policy.shape[name].safeParse(value).data);
  if (before === undefined || after === undefined) return undefined;
  return t('admin.audit.policyChange', {
    field: t(`admin.policies.fields.${name}`),
    from: policyValueText(before),
    to: policyValueText(after),
  });
}

/** As they were recorded, one to a line. */
export const detailText = (detail: AuditDetail): string =>
  Object.entries(detail)
    .map(([name, value]) => `${name}: ${String(value)}`)
    .join('\n');

const PEOPLE_NAMED_IN_A_ROW = 3;

/** Whom and what the entry is about. */
export function subjectText({ action, people, peopleTotal, groups, detail }: AuditEntry): string {
  const named = people.slice(0, PEOPLE_NAMED_IN_A_ROW).map(personText);
  return dotted(
    someOf(named, peopleTotal),
    groupsText(groups),
    action === 'policy.update' && policyChangeText(detail),
    action === 'member.role' &&
      t(`settings.profile.roles.${detail.role === 'admin' ? 'admin' : 'member'}`),
  );
}

import { AUDIT_ACTIONS, type AuditAction, type AuditFilter } from '@bulkhead/protocol/adminAudit';
import type { PersonLabel } from '@bulkhead/protocol/adminValues';
import moment from 'moment';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { firstOf } from '../../utils/phrases';
import { Button } from '../Button';
import { CheckRow } from '../Row';
import { Sheet } from '../Sheet';
import { actionText } from './auditWording';
import { ChipBar, FilterChip } from './ChipBar';
import { PeriodSheet, type Period } from './dateSheets';
import { GroupSheet, MemberSheet } from './pickers';
import type { NamedGroup } from './proposals';

export interface AuditChoices {
  actions?: AuditAction[];
  actor?: PersonLabel;
  person?: PersonLabel;
  group?: NamedGroup;
  period?: Period;
}

export const filterOf = ({ actions, actor, person, group, period }: AuditChoices): AuditFilter => ({
  actions,
  actorId: actor?.id,
  userId: person?.id,
  groupId: group?.id,
  ...period,
});

const dayText = (at: number | undefined): string =>
  at === undefined ? '…' : moment(at).format('l');

const periodText = ({ from, until }: Period): string =>
  `${dayText(from)} – ${dayText(until && until - 1)}`;

interface Props {
  choices: AuditChoices;
  onChange: (choices: AuditChoices) => void;
}

export function AuditFilters({ choices, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState<keyof AuditChoices | null>(null);
  const { actions = [], actor, person, group, period } = choices;
  const set = (change: AuditChoices): void => onChange({ ...choices, ...change });
  const close = (): void => setOpen(null);
  const toggle = (action: AuditAction, on: boolean): void => {
    const next = on ? [...actions, action] : actions.filter((other) => other !== action);
    set({ actions: next.length > 0 ? next : undefined });
  };
  const values: [keyof AuditChoices, string | undefined][] = [
    ['actions', firstOf(actions.map(actionText), 1) || undefined],
    ['actor', actor?.displayName],
    ['person', person?.displayName],
    ['group', group?.name],
    ['period', period && periodText(period)],
  ];
  const sheet = { title: open ? t(`admin.audit.filters.${open}`) : '', onClose: close };
  return (
    <ChipBar>
      {values.map(([name, value]) => (
        <FilterChip
          key={name}
          label={t(`admin.audit.filters.${name}`)}
          value={value}
          onOpen={() => setOpen(name)}
          onClear={() => set({ [name]: undefined })}
        />
      ))}
      {open === 'actions' && (
        <Sheet {...sheet} footer={<Button label={t('common.done')} onPress={close} />}>
          {AUDIT_ACTIONS.map((action) => (
            <CheckRow
              key={action}
              label={actionText(action)}
              checked={actions.includes(action)}
              onChange={(on) => toggle(action, on)}
            />
          ))}
        </Sheet>
      )}
      {(open === 'actor' || open === 'person') && (
        <MemberSheet
          {...sheet}
          filter={{ includeRemoved: true }}
          onPick={(picked) => set({ [open]: picked })}
        />
      )}
      {open === 'group' && <GroupSheet {...sheet} onPick={(picked) => set({ group: picked })} />}
      {open === 'period' && (
        <PeriodSheet
          onClose={close}
          onChoose={(chosen) => set({ period: chosen.from || chosen.until ? chosen : undefined })}
        />
      )}
    </ChipBar>
  );
}

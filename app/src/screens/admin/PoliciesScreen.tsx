import { updatePolicy } from '@bulkhead/protocol/adminSettings';
import {
  RETENTION_CHOICES,
  shorterRetention,
  type RetentionPolicy,
} from '@bulkhead/protocol/retention';
import { policy as policySchema, type Policy } from '@bulkhead/protocol/workspace';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RadioRow, Row, SwitchRow } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { useMembership } from '../../context/MembershipContext';
import { useConfirm } from '../../context/PromptContext';
import { useToast } from '../../context/ToastContext';
import { useAction } from '../../hooks/useAction';
import { useEndpointMutation } from '../../hooks/useEndpoint';
import { retentionLabel } from '../../utils/time';

/** From the most that is kept to the least. */
const METADATA_MODES = policySchema.shape.metadataMode.options;

type Switch = {
  [Field in keyof Policy]: Policy[Field] extends boolean ? Field : never;
}[keyof Policy];

/** The changes that erase something or sign someone out, and so are asked about first. */
function warningFor(
  change: Partial<Policy>,
  { metadataMode }: Policy,
): 'browsersOn' | 'browsersOff' | 'metadata' | null {
  if (change.browsersAdminOnly !== undefined) {
    return change.browsersAdminOnly ? 'browsersOn' : 'browsersOff';
  }
  const next = change.metadataMode ?? metadataMode;
  return METADATA_MODES.indexOf(next) > METADATA_MODES.indexOf(metadataMode) ? 'metadata' : null;
}

const forcedFits = ({
  forcedRetentionSeconds: forced,
  maxRetentionSeconds: max,
}: RetentionPolicy): boolean => forced === null || shorterRetention(forced, max) === forced;

interface TimerProps {
  field: keyof RetentionPolicy;
  onChange: (change: Partial<Policy>) => void;
}

function TimerRow({ field, onChange }: TimerProps): ReactElement {
  const { t } = useTranslation();
  const { policy } = useMembership();
  const [open, setOpen] = useState(false);
  const label = t(`admin.policies.fields.${field}`);
  const wordFor = (seconds: Policy[typeof field]): string =>
    seconds === null && field === 'maxRetentionSeconds'
      ? t('settings.policies.noLimit')
      : retentionLabel(seconds);
  return (
    <>
      <Row
        label={label}
        hint={t(`admin.policies.hints.${field}`)}
        value={wordFor(policy[field])}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          {[null, ...RETENTION_CHOICES].map((seconds) => {
            const allowed = forcedFits({ ...policy, [field]: seconds });
            return (
              <RadioRow
                key={String(seconds)}
                label={wordFor(seconds)}
                hint={allowed ? undefined : t('errors.forced_exceeds_maximum')}
                checked={seconds === policy[field]}
                disabled={!allowed}
                onSelect={() => {
                  setOpen(false);
                  onChange({ [field]: seconds });
                }}
              />
            );
          })}
        </Sheet>
      )}
    </>
  );
}

export function PoliciesScreen(): ReactElement {
  const { t } = useTranslation();
  const { policy } = useMembership();
  const confirm = useConfirm();
  const toast = useToast();
  const updating = useEndpointMutation(updatePolicy);
  const change = useAction(async (body: Partial<Policy>) => {
    const warning = warningFor(body, policy);
    const agreed =
      warning === null ||
      (await confirm({
        title: t(`admin.policies.warnings.${warning}.title`),
        text: t(`admin.policies.warnings.${warning}.text`),
        confirmLabel: t(`admin.policies.warnings.${warning}.confirm`),
        danger: true,
      }));
    if (!agreed) return;
    await updating.mutateAsync({ body });
    toast.done(t('admin.policies.saved'));
  });
  const toggle = (field: Switch): ReactElement => (
    <SwitchRow
      label={t(`admin.policies.fields.${field}`)}
      hint={t(`admin.policies.hints.${field}`)}
      checked={policy[field]}
      disabled={updating.isPending}
      onChange={(on) => change.run({ [field]: on })}
    />
  );
  return (
    <Screen title={t('admin.home.links.AdminPolicies.label')} layout="sections">
      <Section title={t('admin.policies.retention')} note={t('admin.policies.retentionNote')}>
        <TimerRow field="maxRetentionSeconds" onChange={change.run} />
        <TimerRow field="forcedRetentionSeconds" onChange={change.run} />
        {toggle('allowOnDemandDelete')}
      </Section>
      <Section title={t('admin.policies.capture')}>
        {toggle('screenshotBlock')}
        {toggle('browsersAdminOnly')}
      </Section>
      <Section title={t('admin.policies.fields.metadataMode')}>
        {METADATA_MODES.map((metadataMode) => (
          <RadioRow
            key={metadataMode}
            label={t(`settings.policies.modes.${metadataMode}`)}
            hint={t(`admin.policies.modeHints.${metadataMode}`)}
            checked={metadataMode === policy.metadataMode}
            disabled={updating.isPending}
            onSelect={() => change.run({ metadataMode })}
          />
        ))}
      </Section>
      <Section title={t('admin.policies.leaving')}>
        {toggle('notificationPreview')}
        {toggle('allowExport')}
      </Section>
    </Screen>
  );
}

import type { Policy } from '@bulkhead/protocol/workspace';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useMembership } from '../../context/MembershipContext';
import { useTheme } from '../../context/ThemeContext';
import { t as translate } from '../../translations';
import { retentionLabel } from '../../utils/time';

/** Members and admins know each policy by one name. */
const nameOf = (field: keyof Policy): string => translate(`admin.policies.fields.${field}`);

export function MyPoliciesScreen(): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation(undefined, { keyPrefix: 'settings.policies' });
  const { policy, workspace } = useMembership();
  const { maxRetentionSeconds: maximum, metadataMode } = policy;
  const onOrOff = (on: boolean): string => t(on ? 'on' : 'off');
  const allowedIf = (allowed: boolean): string => t(allowed ? 'allowed' : 'blocked');
  return (
    <Screen title={t('title')} layout="sections">
      <Banner text={t('explanation', { workspace: workspace.name })} style={tw`mx-3 mt-4`} />
      <Section title={t('messages')}>
        <Row
          label={nameOf('maxRetentionSeconds')}
          value={maximum ? retentionLabel(maximum) : t('noLimit')}
        />
        <Row
          label={nameOf('forcedRetentionSeconds')}
          value={retentionLabel(policy.forcedRetentionSeconds)}
        />
        <Row
          label={nameOf('allowOnDemandDelete')}
          hint={translate('admin.policies.hints.allowOnDemandDelete')}
          value={onOrOff(policy.allowOnDemandDelete)}
        />
        <Row
          label={nameOf('metadataMode')}
          hint={t(`modeHints.${metadataMode}`)}
          value={t(`modes.${metadataMode}`)}
        />
      </Section>
      <Section title={t('protection')}>
        <Row label={nameOf('screenshotBlock')} value={onOrOff(policy.screenshotBlock)} />
        <Row
          label={nameOf('notificationPreview')}
          hint={t('previewsHint')}
          value={allowedIf(policy.notificationPreview)}
        />
        <Row label={nameOf('allowExport')} value={allowedIf(policy.allowExport)} />
        <Row label={t('browsers')} value={allowedIf(!policy.browsersAdminOnly)} />
      </Section>
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useMembership } from '../../context/MembershipContext';
import { useTheme } from '../../context/ThemeContext';
import { retentionLabel } from '../../utils/time';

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
        <Row label={t('maximum')} value={maximum ? retentionLabel(maximum) : t('noLimit')} />
        <Row label={t('forced')} value={retentionLabel(policy.forcedRetentionSeconds)} />
        <Row
          label={t('adminDelete')}
          hint={t('adminDeleteHint')}
          value={onOrOff(policy.allowOnDemandDelete)}
        />
        <Row
          label={t('metadata')}
          hint={t(`modeHints.${metadataMode}`)}
          value={t(`modes.${metadataMode}`)}
        />
      </Section>
      <Section title={t('protection')}>
        <Row label={t('screenshotBlock')} value={onOrOff(policy.screenshotBlock)} />
        <Row
          label={t('previews')}
          hint={t('previewsHint')}
          value={allowedIf(policy.notificationPreview)}
        />
        <Row label={t('export')} value={allowedIf(policy.allowExport)} />
        <Row label={t('browsers')} value={allowedIf(!policy.browsersAdminOnly)} />
      </Section>
    </Screen>
  );
}

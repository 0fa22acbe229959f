import Eye from 'lucide-react-native/icons/eye';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PermissionBanner } from '../../components/device/PermissionBanner';
import { SwitchRow } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useMembership } from '../../context/MembershipContext';
import { useTheme } from '../../context/ThemeContext';
import { useObservable } from '../../hooks/useObservable';
import { backgroundConnection } from '../../services/push/backgroundConnection';
import { showPreviews, stayConnected } from '../../services/push/preferences';

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const allowed = useMembership().policy.notificationPreview;
  const previews = useObservable(showPreviews);
  const connected = useObservable(stayConnected);
  return (
    <Screen title={t('device.notifications.title')} layout="sections">
      <PermissionBanner style={tw`mx-3 mt-4`} />
      <Section
        title={t('device.notifications.privacy')}
        note={backgroundConnection ? undefined : t('device.notifications.whileOpen')}
      >
        <SwitchRow
          icon={Eye}
          label={t('device.notifications.previews')}
          hint={t(
            allowed
              ? 'device.notifications.previewsHint'
              : 'device.notifications.previewsForbidden',
          )}
          checked={allowed && previews}
          disabled={!allowed}
          onChange={showPreviews.set}
        />
      </Section>
      {backgroundConnection && (
        <Section title={t('device.notifications.delivery')}>
          <SwitchRow
            icon={RadioTower}
            label={t('device.notifications.stayConnected')}
            hint={t('device.notifications.stayConnectedHint')}
            checked={connected}
            onChange={stayConnected.set}
          />
        </Section>
      )}
    </Screen>
  );
}

import { useQuery } from '@tanstack/react-query';
import BellOff from 'lucide-react-native/icons/bell-off';
import Eye from 'lucide-react-native/icons/eye';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { SwitchRow } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useMembership } from '../../context/MembershipContext';
import { useTheme } from '../../context/ThemeContext';
import { useAction } from '../../hooks/useAction';
import { useObservable } from '../../hooks/useObservable';
import { useAppInView } from '../../services/lock/useLock';
import { backgroundConnection } from '../../services/push/backgroundConnection';
import { showPreviews, stayConnected } from '../../services/push/preferences';
import { notificationPermission } from '../../services/push/tray';
import { Problem } from '../../utils/errors';

function PermissionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const permission = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: notificationPermission.granted,
    networkMode: 'always',
    staleTime: 0,
    // Asked again on coming back from the system's settings.
    enabled: useAppInView(),
  });
  const turnOn = useAction(async () => {
    if (!(await notificationPermission.request()))
      throw new Problem(t('device.notifications.blocked'));
    await permission.refetch();
  });
  if (permission.data !== false) return null;
  return (
    <Banner
      tone="warning"
      icon={BellOff}
      text={t('device.notifications.off')}
      actions={[{ label: t('device.notifications.turnOn'), onPress: turnOn.run }]}
      style={tw`mx-3 mt-4`}
    />
  );
}

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation();
  const allowed = useMembership().policy.notificationPreview;
  const previews = useObservable(showPreviews);
  const connected = useObservable(stayConnected);
  return (
    <Screen title={t('device.notifications.title')} layout="sections">
      <PermissionBanner />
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

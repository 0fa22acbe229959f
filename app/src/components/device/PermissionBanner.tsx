import { useQuery } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useAppInView } from '../../services/lock/useLock';
import { notificationPermission } from '../../services/push/tray';
import { Problem } from '../../utils/errors';
import { Banner } from '../Banner';

interface Props {
  style: StyleProp<ViewStyle>;
  /** Makes it an offer that can be put aside, and not a warning. */
  onDismiss?: () => void;
}

/** Shows while the system does not let the app notify. */
export function PermissionBanner({ style, onDismiss }: Props): ReactElement | null {
  const { t } = useTranslation();
  const permission = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: notificationPermission.granted,
    // Asked again on coming back from the system's settings.
    enabled: useAppInView(),
  });
  const turnOn = useAction(async () => {
    if (!(await notificationPermission.request())) {
      // A browser that has been told no does not ask again, so the offer could only fail.
      onDismiss?.();
      throw new Problem(t('device.notifications.blocked'));
    }
    await permission.refetch();
  });
  if (permission.data !== false) return null;
  return (
    <Banner
      tone={onDismiss ? 'brand' : 'warning'}
      icon={onDismiss ? Bell : BellOff}
      text={t(onDismiss ? 'device.notifications.offer' : 'device.notifications.off')}
      actions={[
        ...(onDismiss ? [{ label: t('device.notifications.notNow'), onPress: onDismiss }] : []),
        { label: t('device.notifications.turnOn'), onPress: turnOn.run },
      ]}
      style={style}
    />
  );
}

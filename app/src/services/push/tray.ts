import type { Tray } from '@bulkhead/client/push/tray';
import { Linking, Platform } from 'react-native';
import notifee, {
  AndroidCategory,
  AndroidImportance,
  AndroidVisibility,
  AuthorizationStatus,
} from 'react-native-notify-kit';
import { t } from '../../translations';
import { reportFault } from '../platform/faults';
import { settings } from '../platform/settings';
import { wordAlert } from './alertWording';
import { literalText } from './literalText';
import type { NotificationPermission } from './permissionTypes';

const ID_PREFIX = 'message:';
const ASKED = 'notifications.asked';

const idOf = (chatId: string | null): string => ID_PREFIX + (chatId ?? '');

export const tray: Tray = {
  expiresAlerts: Platform.OS === 'android',

  async show({ chatId, preview, expiresInMs, quiet }) {
    const { title, body } = wordAlert(preview);
    const channelId = await notifee.createChannel({
      id: 'messages',
      name: t('device.notifications.channel'),
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
    await notifee.displayNotification({
      id: idOf(chatId),
      title: literalText(title),
      ...(body && { body: literalText(body) }),
      data: chatId ? { chatId } : {},
      android: {
        channelId,
        smallIcon: 'ic_notification',
        category: AndroidCategory.MESSAGE,
        visibility: AndroidVisibility.PRIVATE,
        onlyAlertOnce: quiet,
        pressAction: { id: 'default' },
        // The system withdraws it on time even if the app has been killed.
        ...(expiresInMs !== null && { timeoutAfter: Math.ceil(expiresInMs) }),
      },
      ios: quiet ? { interruptionLevel: 'passive' } : { sound: 'default' },
    });
  },

  withdraw: (chatId) => notifee.cancelDisplayedNotification(idOf(chatId)),

  async withdrawAll() {
    for (const { id } of await notifee.getDisplayedNotifications()) {
      if (id?.startsWith(ID_PREFIX)) await notifee.cancelDisplayedNotification(id);
    }
  },
};

export const notificationPermission: NotificationPermission = {
  awaitsTap: () => false,
  granted: async () =>
    (await notifee.getNotificationSettings()).authorizationStatus >= AuthorizationStatus.AUTHORIZED,
  async request() {
    const { authorizationStatus } = await notifee.requestPermission();
    if (authorizationStatus < AuthorizationStatus.AUTHORIZED) await Linking.openSettings();
    return true;
  },
  askOnce() {
    if (settings.getBoolean(ASKED)) return;
    settings.set(ASKED, true);
    notifee.requestPermission().catch(reportFault);
  },
};

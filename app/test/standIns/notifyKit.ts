/** A notification tray. What goes into it passes through the library's own validation. */
import { AuthorizationStatus } from '../../../node_modules/react-native-notify-kit/src/types/Notification';
import validateNotification from '../../../node_modules/react-native-notify-kit/src/validators/validateNotification';
import { phone } from './phone';

export * from '../../../node_modules/react-native-notify-kit/src/types/Notification';
export * from '../../../node_modules/react-native-notify-kit/src/types/NotificationAndroid';

const authorised = async () => ({ authorizationStatus: AuthorizationStatus.AUTHORIZED });
const cancel = async (id) => void phone.tray.delete(id);

export default {
  async displayNotification(notification) {
    validateNotification(notification);
    phone.tray.set(notification.id, notification);
  },
  getDisplayedNotifications: async () => [...phone.tray.keys()].map((id) => ({ id })),
  cancelDisplayedNotification: cancel,
  cancelNotification: cancel,
  createChannel: async ({ id }) => id,
  getNotificationSettings: authorised,
  requestPermission: authorised,
  getInitialNotification: async () => null,
  onForegroundEvent: jest.fn(),
  onBackgroundEvent: jest.fn(),
  setNotificationCategories: jest.fn(),
  registerForegroundService: jest.fn(),
  stopForegroundService: jest.fn(),
};

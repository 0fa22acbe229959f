import type { ScreenList } from '../../navigation/screenList';
import { AppLockScreen } from './AppLockScreen';
import { NotificationsScreen } from './NotificationsScreen';

export type DeviceRoutes = {
  AppLock: undefined;
  Notifications: undefined;
};

export const DEVICE_SCREENS: ScreenList<DeviceRoutes> = {
  AppLock: { component: AppLockScreen },
  Notifications: { component: NotificationsScreen },
};

import type { NavigatorScreenParams } from '@react-navigation/native';
import type { AdminRoutes } from '../screens/admin/routes';
import type { ChatRoutes } from '../screens/chats/routes';
import type { ContactRoutes } from '../screens/contacts/routes';
import type { DeviceRoutes } from '../screens/device/routes';
import type { FileRoutes } from '../screens/files/routes';
import type { SettingsRoutes } from '../screens/settings/routes';

export type TabRoutes = {
  /** `chatId` is the conversation in the second pane of a wide window. */
  Chats: { chatId?: string } | undefined;
  Calls: undefined;
  Contacts: undefined;
  Settings: undefined;
  Admin: undefined;
};

export type SignedInRoutes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & ChatRoutes &
  ContactRoutes &
  SettingsRoutes &
  DeviceRoutes &
  FileRoutes &
  AdminRoutes;

export type SignedOutRoutes = {
  Welcome: undefined;
  Trial: undefined;
};

import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabRoutes = {
  /** `chatId` is the conversation in the second pane of a wide window. */
  Chats: { chatId?: string } | undefined;
  Calls: undefined;
  Contacts: undefined;
  Settings: undefined;
  Admin: undefined;
};

export type MessagingRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Conversation: { chatId: string };
  ChatInfo: { chatId: string };
  Retention: { chatId: string };
  AddMembers: { chatId: string };
  NewChat: undefined;
  NewGroup: undefined;
  Broadcast: undefined;
  Contact: { userId: string };
  SafetyNumber: { userId: string };
};

export type SettingsRoutes = {
  Profile: undefined;
  Devices: undefined;
  MyPolicies: undefined;
  DeletionRequest: undefined;
};

export type SignedInRoutes = MessagingRoutes & SettingsRoutes;

export type SignedOutRoutes = {
  Welcome: undefined;
  Trial: undefined;
};

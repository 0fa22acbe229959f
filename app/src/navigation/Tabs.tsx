import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect, type ReactElement } from 'react';
import { useMembership } from '../context/MembershipContext';
import { useOpenChat } from '../hooks/useAppNavigation';
import { useIsWide } from '../hooks/useIsWide';
import { AdminScreen } from '../screens/admin/AdminScreen';
import { CallsScreen } from '../screens/calls/CallsScreen';
import { ChatsScreen } from '../screens/chats/ChatsScreen';
import { ContactsScreen } from '../screens/contacts/ContactsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { onNotificationOpened } from '../services/push/notificationEvents';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';
import { firstTabOf, tabsOf, type TabName } from './tabList';

const Tab = createBottomTabNavigator<TabRoutes>();

const SCREENS = {
  Chats: ChatsScreen,
  Calls: CallsScreen,
  Contacts: ContactsScreen,
  Settings: SettingsScreen,
  Admin: AdminScreen,
};

/** In a wide window `RailFrame` shows the tabs. */
function BottomBar({ state, navigation }: BottomTabBarProps): ReactElement | null {
  if (useIsWide()) return null;
  return (
    <TabBar
      current={state.routeNames[state.index] as TabName}
      onSelect={(tab) => navigation.navigate(tab, undefined, { merge: true })}
    />
  );
}

export function Tabs(): ReactElement {
  const membership = useMembership();
  const openChat = useOpenChat();
  useEffect(() => onNotificationOpened(openChat), [openChat]);
  return (
    <Tab.Navigator
      initialRouteName={firstTabOf(membership)}
      tabBar={(props) => <BottomBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      {tabsOf(membership).map((name) => (
        <Tab.Screen key={name} name={name} component={SCREENS[name]} />
      ))}
    </Tab.Navigator>
  );
}

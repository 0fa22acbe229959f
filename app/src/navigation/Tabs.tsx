import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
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

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactElement {
  const { adminOnly, me } = useMembership();
  const wide = useIsWide();
  const openChat = useOpenChat();
  useEffect(() => onNotificationOpened(openChat), [openChat]);
  return (
    <Tab.Navigator
      initialRouteName={adminOnly && me.role === 'admin' ? 'Admin' : undefined}
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition: wide ? 'left' : 'bottom' }}
    >
      {!adminOnly && (
        <>
          <Tab.Screen name="Chats" component={ChatsScreen} />
          <Tab.Screen name="Calls" component={CallsScreen} />
          <Tab.Screen name="Contacts" component={ContactsScreen} />
        </>
      )}
      <Tab.Screen name="Settings" component={SettingsScreen} />
      {me.role === 'admin' && <Tab.Screen name="Admin" component={AdminScreen} />}
    </Tab.Navigator>
  );
}

import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { useMembership } from '../context/MembershipContext';
import { ADMIN_SCREENS, type AdminRoutes } from '../screens/admin/routes';
import { CHAT_SCREENS } from '../screens/chats/routes';
import { CONTACT_SCREENS } from '../screens/contacts/routes';
import { DEVICE_SCREENS } from '../screens/device/routes';
import { FILE_SCREENS } from '../screens/files/routes';
import { SETTINGS_SCREENS } from '../screens/settings/routes';
import { RailFrame } from './RailFrame';
import type { SignedInRoutes } from './routes';
import type { ScreenList } from './screenList';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<SignedInRoutes>();

const MEMBER_SCREENS: ScreenList<Omit<SignedInRoutes, keyof AdminRoutes>> = {
  Tabs: { component: Tabs },
  ...CHAT_SCREENS,
  ...CONTACT_SCREENS,
  ...SETTINGS_SCREENS,
  ...DEVICE_SCREENS,
  ...FILE_SCREENS,
};

export function SignedInStack(): ReactElement {
  const isAdmin = useMembership().me.role === 'admin';
  const screens = isAdmin ? { ...MEMBER_SCREENS, ...ADMIN_SCREENS } : MEMBER_SCREENS;
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      layout={({ state, children }) => <RailFrame state={state}>{children}</RailFrame>}
      screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
    >
      {Object.entries(screens).map(([name, { component, options }]) => (
        <Stack.Screen
          key={name}
          name={name as keyof SignedInRoutes}
          component={component as ComponentType}
          options={options}
        />
      ))}
    </Stack.Navigator>
  );
}

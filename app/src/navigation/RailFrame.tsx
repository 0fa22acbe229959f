import { getFocusedRouteNameFromRoute, type NavigationState } from '@react-navigation/native';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMembership } from '../context/MembershipContext';
import { useTheme } from '../context/ThemeContext';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useIsWide } from '../hooks/useIsWide';
import { TabBar } from './TabBar';
import { firstTabOf, type TabName } from './tabList';

interface Props {
  /** Of the stack, which has the tabs at its bottom. */
  state: NavigationState;
  children: ReactNode;
}

function Rail({ state: { routes } }: Pick<Props, 'state'>): ReactElement {
  const navigation = useAppNavigation();
  const first = firstTabOf(useMembership());
  const current = routes[0] && (getFocusedRouteNameFromRoute(routes[0]) as TabName | undefined);
  return (
    <TabBar
      current={current ?? first}
      // Merging keeps the conversation that is open beside Chats.
      onSelect={(screen) => navigation.navigate('Tabs', { screen, merge: true }, { pop: true })}
    />
  );
}

/** In a wide window, keeps the tabs beside whichever screen of the stack is on top. */
export function RailFrame({ state, children }: Props): ReactElement {
  const { tw } = useTheme();
  const wide = useIsWide();
  const insets = useSafeAreaInsets();
  const remaining = useMemo(() => (wide ? { ...insets, left: 0 } : insets), [wide, insets]);
  return (
    <View style={tw`flex-1 flex-row`}>
      {wide && <Rail state={state} />}
      <View style={tw`flex-1`}>
        <SafeAreaInsetsContext value={remaining}>{children}</SafeAreaInsetsContext>
      </View>
    </View>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useCallback } from 'react';
import type { SignedInRoutes } from '../navigation/routes';
import { useIsWide } from './useIsWide';

export type AppNavigation = NativeStackNavigationProp<SignedInRoutes>;

export const useAppNavigation = (): AppNavigation => useNavigation<AppNavigation>();

/** Shows a conversation over the Chats list, or beside it in a wide window. */
export function useOpenChat({ fromChats = false } = {}): (chatId: string) => void {
  const navigation = useAppNavigation();
  const wide = useIsWide();
  return useCallback(
    (chatId) => {
      const params = { chatId: wide ? chatId : undefined };
      // Going to where one already is would draw the tabs and the list again.
      if (wide || !fromChats)
        navigation.navigate('Tabs', { screen: 'Chats', params }, { pop: true });
      if (!wide) navigation.navigate('Conversation', { chatId });
    },
    [navigation, wide, fromChats],
  );
}

import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { Conversation } from '../../components/conversation/Conversation';
import { useTheme } from '../../context/ThemeContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { ChatScreenProps } from './routes';

export function ConversationScreen({ route: { params } }: ChatScreenProps): ReactElement {
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  return (
    <>
      {useIsFocused() && (
        <StatusBar
          barStyle={colors['on-brand'] === colors.white ? 'light-content' : 'dark-content'}
        />
      )}
      <Conversation key={params.chatId} chatId={params.chatId} onBack={() => navigation.goBack()} />
    </>
  );
}

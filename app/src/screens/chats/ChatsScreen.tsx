import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChatList } from '../../components/chatList/ChatList';
import { Conversation } from '../../components/conversation/Conversation';
import { ErrorBoundary } from '../../components/ErrorBoundary';
import { EmptyState } from '../../components/States';
import { useTheme } from '../../context/ThemeContext';
import { useIsWide } from '../../hooks/useIsWide';
import type { TabRoutes } from '../../navigation/routes';

export function ChatsScreen({ route }: { route: { params?: TabRoutes['Chats'] } }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const wide = useIsWide();
  const chatId = wide ? route.params?.chatId : undefined;
  return (
    <View style={tw`flex-1 flex-row`}>
      <View style={tw`${wide ? 'w-95 border-r border-divider' : 'flex-1'}`}>
        <ChatList selectedId={chatId} />
      </View>
      {wide && (
        <View style={tw`flex-1 justify-center bg-ground`}>
          {chatId ? (
            <ErrorBoundary key={chatId}>
              <Conversation chatId={chatId} />
            </ErrorBoundary>
          ) : (
            <EmptyState icon={Lock} title={t('chats.choose')} text={t('chats.chooseHint')} />
          )}
        </View>
      )}
    </View>
  );
}

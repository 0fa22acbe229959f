import type { ChatDetail } from '@bulkhead/client';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useChat } from '../../hooks/useViews';
import { t } from '../../translations';
import { FullPage } from '../FullPage';
import { EmptyState } from '../States';

interface Props {
  chatId: string;
  children: (chat: ChatDetail) => ReactElement;
}

export function WithChat({ chatId, children }: Props): ReactElement {
  const navigation = useAppNavigation();
  const chat = useChat(chatId);
  if (chat) return children(chat);
  const back = {
    label: t('common.back'),
    onPress: () => navigation.popTo('Tabs', { screen: 'Chats', params: {} }),
  };
  return (
    <FullPage>
      {chat === null && <EmptyState title={t('chats.info.gone')} action={back} />}
    </FullPage>
  );
}

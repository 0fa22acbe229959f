import type { ChatSummary } from '@bulkhead/client';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Smartphone from 'lucide-react-native/icons/smartphone';
import SquarePen from 'lucide-react-native/icons/square-pen';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useEngine } from '../../context/EngineContext';
import { useMembership } from '../../context/MembershipContext';
import { useTheme } from '../../context/ThemeContext';
import { useAppNavigation, useOpenChat } from '../../hooks/useAppNavigation';
import { useObservable } from '../../hooks/useObservable';
import { useDevices } from '../../hooks/useViews';
import { offerNotifications } from '../../services/push/preferences';
import { notificationPermission } from '../../services/push/tray';
import { t } from '../../translations';
import { titleOf } from '../../utils/chatText';
import { folded } from '../../utils/names';
import { mayBroadcast } from '../../utils/rights';
import { Avatar } from '../Avatar';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { PermissionBanner } from '../device/PermissionBanner';
import { IconButton } from '../IconButton';
import { List } from '../PagedList';
import { Screen } from '../Screen';
import { SearchField } from '../SearchField';
import { EmptyState, NoMatches } from '../States';
import { ChatRow } from './ChatRow';
import { usePreviewsAhead } from './previews';

function WaitingDeviceBanner(): ReactElement | null {
  const { tw } = useTheme();
  const navigation = useAppNavigation();
  if (!useDevices().data?.some(({ status }) => status === 'pending')) return null;
  return (
    <Banner
      tone="warning"
      icon={Smartphone}
      text={t('chats.deviceWaiting')}
      actions={[{ label: t('chats.review'), onPress: () => navigation.navigate('Devices') }]}
      style={tw`mx-5 mb-2`}
    />
  );
}

function NotificationOffer(): ReactElement | null {
  const { tw } = useTheme();
  const [askable] = useState(notificationPermission.awaitsTap);
  if (!useObservable(offerNotifications) || !askable) return null;
  return <PermissionBanner style={tw`mx-5 mb-2`} onDismiss={() => offerNotifications.set(false)} />;
}

function NoChats({ action }: { action: { label: string; onPress: () => void } }): ReactElement {
  const { tw } = useTheme();
  const navigation = useAppNavigation();
  const isAdmin = useMembership().me.role === 'admin';
  return (
    <>
      <EmptyState
        icon={MessageCircle}
        title={t('chats.empty')}
        text={t('chats.emptyHint')}
        action={action}
      />
      {isAdmin && (
        <Button
          kind="plain"
          label={t('chats.setUp')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Admin' })}
          style={tw`-mt-8 self-center`}
        />
      )}
    </>
  );
}

export function ChatList({ selectedId }: { selectedId?: string }): ReactElement {
  const navigation = useAppNavigation();
  const openChat = useOpenChat({ fromChats: true });
  const { workspace, me } = useMembership();
  const chats = useObservable(useEngine().chats.list);
  const [search, setSearch] = useState('');
  const wanted = folded(search.trim());
  const shown = useMemo(
    () => (wanted ? chats.filter((chat) => folded(titleOf(chat, me.id)).includes(wanted)) : chats),
    [chats, wanted, me.id],
  );
  const renderChat = useCallback(
    (chat: ChatSummary) => (
      <ChatRow chat={chat} selected={chat.id === selectedId} onOpen={openChat} />
    ),
    [selectedId, openChat],
  );
  const readPreviewsAhead = usePreviewsAhead(shown);
  const newChat = { label: t('chats.newChat'), onPress: () => navigation.navigate('NewChat') };

  return (
    <Screen
      root
      title={workspace.name}
      leading={<Avatar size={36} name={workspace.name} imageUrl={workspace.logoUrl} />}
      actions={
        <>
          {mayBroadcast(me) && (
            <IconButton
              kind="disc"
              icon={Megaphone}
              label={t('chats.broadcast.title')}
              onPress={() => navigation.navigate('Broadcast')}
            />
          )}
          <IconButton kind="disc" icon={SquarePen} {...newChat} />
        </>
      }
    >
      <SearchField label={t('chats.search')} value={search} onChange={setSearch} />
      <WaitingDeviceBanner />
      {chats.length > 0 && <NotificationOffer />}
      <List
        items={shown}
        keyOf={({ id }) => id}
        renderItem={renderChat}
        onScroll={readPreviewsAhead}
        empty={wanted ? <NoMatches /> : <NoChats action={newChat} />}
      />
    </Screen>
  );
}

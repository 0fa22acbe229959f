import type { ChatDetail } from '@bulkhead/client';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEngine } from '../../context/EngineContext';
import { useMembership } from '../../context/MembershipContext';
import { useTheme } from '../../context/ThemeContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePresence } from '../../hooks/useViews';
import { t } from '../../translations';
import { titleOf } from '../../utils/chatText';
import { whenPhrase, retentionLabel } from '../../utils/time';
import { CallButton } from '../calls/CallButton';
import { ChatAvatar } from '../chatList/ChatAvatar';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

function PeerStatus({ userId }: { userId: string }): string {
  const engine = useEngine();
  const presence = usePresence(userId);
  if (presence?.online) return t('conversation.online');
  if (!presence?.lastSeenAt) return t('conversation.encrypted');
  return t('conversation.lastSeen', { when: whenPhrase(presence.lastSeenAt, engine.now()) });
}

function Status({ chat }: { chat: ChatDetail }): ReactElement | string {
  const { policy } = useMembership();
  if (chat.type === 'broadcast') return t('conversation.channel');
  if (chat.type === 'group') return t('chats.info.members', { count: chat.members.length });
  const watched = policy.metadataMode === 'standard' && chat.readOnly === null && chat.peerId;
  return watched ? <PeerStatus userId={watched} /> : t('conversation.encrypted');
}

interface Props {
  chat: ChatDetail;
  onBack?: () => void;
}

export function ConversationHeader({ chat, onBack }: Props): ReactElement {
  const { tw } = useTheme();
  const { top } = useSafeAreaInsets();
  const { me } = useMembership();
  const navigation = useAppNavigation();
  const verified = chat.members.some(({ id, verified }) => id === chat.peerId && verified);
  const openInfo = (): void => navigation.navigate('ChatInfo', { chatId: chat.id });
  return (
    <View style={[tw`bg-brand`, { paddingTop: top }]}>
      <View style={tw`min-h-16 flex-row items-center pr-2.5 ${onBack ? 'pl-1' : 'pl-5'}`}>
        {onBack && (
          <IconButton
            kind="bareOnBrand"
            icon={ChevronLeft}
            label={t('common.back')}
            onPress={onBack}
          />
        )}
        <Touchable onPress={openInfo} style={tw`min-h-11 flex-1 flex-row items-center gap-2.5`}>
          <ChatAvatar chat={chat} size={38} ringed />
          <View style={tw`flex-1`}>
            <View style={tw`flex-row items-center gap-1.5`}>
              <Text variant="name" color="on-brand" numberOfLines={1} style={tw`shrink font-bold`}>
                {titleOf(chat, me.id)}
              </Text>
              <Icon
                glyph={verified ? ShieldCheck : Lock}
                size={verified ? 14 : 11}
                color="on-brand"
                label={t(verified ? 'contacts.safety.verified' : 'conversation.encrypted')}
              />
              {chat.retentionSeconds !== null && (
                <Icon
                  glyph={Timer}
                  size={13}
                  color="on-brand"
                  label={t('chats.timerOn', { duration: retentionLabel(chat.retentionSeconds) })}
                />
              )}
            </View>
            <Text variant="hint" color="on-brand" numberOfLines={1}>
              <Status chat={chat} />
            </Text>
          </View>
        </Touchable>
        <CallButton chat={chat} />
        <IconButton kind="onBrand" icon={Info} label={t('chats.info.title')} onPress={openInfo} />
      </View>
    </View>
  );
}

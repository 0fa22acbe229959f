import type { ChatSummary } from '@bulkhead/client';
import Timer from 'lucide-react-native/icons/timer';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useEngine } from '../../context/EngineContext';
import { useMembership } from '../../context/MembershipContext';
import { useTheme } from '../../context/ThemeContext';
import { useLatestMessage } from '../../hooks/useViews';
import { t } from '../../translations';
import { authorOf, excerptOf, titleOf } from '../../utils/chatText';
import { retentionLabel, shortTime } from '../../utils/time';
import { CountBadge } from '../Badge';
import { useCallSummary } from '../calls/CallNotice';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { ChatAvatar } from './ChatAvatar';

/** More than a line can show, and little enough to lay out quickly. */
const PREVIEW_LENGTH = 140;

const CallPreview = ({ callId }: { callId: string }): string => useCallSummary(callId);

function Preview({ chat }: { chat: ChatSummary }): ReactElement | string {
  const { me } = useMembership();
  const latest = useLatestMessage(chat.id);
  if (!latest) return ' ';
  const { content } = latest;
  if (content.type === 'notice' && content.notice.type === 'call') {
    return <CallPreview callId={content.notice.callId} />;
  }
  const text = excerptOf(latest, me.id).slice(0, PREVIEW_LENGTH);
  const attributed = content.type === 'text' && (latest.mine || chat.type === 'group');
  return attributed
    ? t('chats.preview.from', { name: authorOf(latest.sender, me.id), text })
    : text;
}

interface Props {
  chat: ChatSummary;
  /** Open in the pane beside the list. */
  selected: boolean;
  onOpen: (chatId: string) => void;
}

export const ChatRow = memo(function ChatRow({ chat, selected, onOpen }: Props): ReactElement {
  const { tw } = useTheme();
  const engine = useEngine();
  const { me, policy } = useMembership();
  const unread = chat.unread > 0;
  return (
    <Touchable
      testID="chat-row"
      accessibilityHint={unread ? t('common.unread', { count: chat.unread }) : undefined}
      onPress={() => onOpen(chat.id)}
      style={tw`mx-2 min-h-17 flex-row items-center gap-3 rounded-2xl px-3 py-2 ${selected ? 'bg-brand-tint' : ''}`}
    >
      <ChatAvatar chat={chat} size={52} />
      <View style={tw`flex-1 gap-0.5`}>
        <View style={tw`flex-row items-center gap-1.5`}>
          <Text variant="name" numberOfLines={1} style={tw`shrink ${unread ? 'font-bold' : ''}`}>
            {titleOf(chat, me.id)}
          </Text>
          {chat.retentionSeconds !== null && (
            <Icon
              glyph={Timer}
              size={14}
              color="muted"
              label={t('chats.timerOn', { duration: retentionLabel(chat.retentionSeconds) })}
            />
          )}
          <Text variant="stamp" color={unread ? 'brand-ink' : 'muted'} style={tw`ml-auto pl-2`}>
            {shortTime(chat.activeAt, engine.now())}
          </Text>
        </View>
        <View style={tw`min-h-5 flex-row items-center gap-2`}>
          <Text
            variant={unread ? 'caption' : 'detail'}
            color={unread ? 'ink' : 'muted'}
            numberOfLines={1}
            style={tw`flex-1`}
          >
            {policy.notificationPreview ? (
              <Preview chat={chat} />
            ) : (
              t(unread ? 'chats.preview.unread' : 'chats.preview.hidden')
            )}
          </Text>
          <CountBadge count={chat.unread} />
        </View>
      </View>
    </Touchable>
  );
});

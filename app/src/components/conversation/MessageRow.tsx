import type { MessageView, Notice } from '@bulkhead/client';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useEngine } from '../../context/EngineContext';
import { useMembership } from '../../context/MembershipContext';
import { useTheme } from '../../context/ThemeContext';
import { t } from '../../translations';
import { listOf, noticeText } from '../../utils/chatText';
import { nameOf } from '../../utils/names';
import { dotted } from '../../utils/phrases';
import { clockTime, dayLabel, isSameDay } from '../../utils/time';
import { Avatar } from '../Avatar';
import { CallNotice } from '../calls/CallNotice';
import { Text } from '../Text';
import { Bubble } from './Bubble';
import { MessageProblems } from './MessageProblems';
import { MessageStamp } from './MessageStamp';
import { SwipeRow } from './SwipeToReply';

export interface RowActions {
  /** Missing where nothing can be written. */
  onReply: ((key: string) => void) | undefined;
  onOptions: (key: string) => void;
}

function DaySeparator({ at }: { at: number }): ReactElement {
  const { tw } = useTheme();
  return (
    <Text variant="hint" color="muted" style={tw`pb-1 pt-4 text-center font-semibold`}>
      {dayLabel(at, useEngine().now())}
    </Text>
  );
}

function NoticeLine({ notice, at }: { notice: Notice; at: number }): ReactElement {
  const { tw } = useTheme();
  const { me } = useMembership();
  if (notice.type === 'call') return <CallNotice callId={notice.callId} />;
  const alarming =
    notice.type === 'refused' || notice.type === 'key_changed' || notice.type === 'captured';
  return (
    <Text variant="hint" color={alarming ? 'warning' : 'muted'} style={tw`px-8 py-1.5 text-center`}>
      {dotted(noticeText(notice, me.id), notice.type === 'captured' && clockTime(at))}
    </Text>
  );
}

interface Props extends Pick<RowActions, 'onOptions'> {
  message: MessageView;
  /** The one above it. */
  earlier: MessageView | undefined;
  showsSenders: boolean;
}

export const MessageRow = memo(function MessageRow(props: Props): ReactElement {
  const { message, earlier, showsSenders, onOptions } = props;
  const { tw } = useTheme();
  const { key, content, mine, sender, sentTo } = message;
  const newDay = !earlier || !isSameDay(earlier.sentAt, message.sentAt);
  const named = showsSenders && !mine && (newDay || earlier.sender?.id !== sender?.id);
  const openOptions = content.type === 'text' ? () => onOptions(key) : undefined;
  return (
    <>
      {newDay && <DaySeparator at={message.sentAt} />}
      {content.type === 'notice' ? (
        <NoticeLine notice={content.notice} at={message.sentAt} />
      ) : (
        <SwipeRow
          messageKey={content.type === 'text' ? key : null}
          leftwards={mine}
          style={tw`gap-0.5 px-5 py-1 ${mine ? 'items-end' : 'items-start'}`}
        >
          {named && (
            <View style={tw`mb-0.5 max-w-[78%] flex-row items-center gap-1.5`}>
              <Avatar name={nameOf(sender)} size={20} />
              <Text variant="hint" color="muted" numberOfLines={1} style={tw`shrink font-semibold`}>
                {nameOf(sender)}
              </Text>
            </View>
          )}
          {sentTo && (
            <Text
              variant="hint"
              color="muted"
              style={tw`max-w-[78%] px-1 text-right font-semibold`}
            >
              {t('conversation.message.sentTo', { groups: listOf(sentTo) })}
            </Text>
          )}
          <Bubble message={message} onLongPress={openOptions} />
          <MessageStamp message={message} onPress={openOptions} />
          {(message.state === 'failed' || message.undelivered.length > 0) && (
            <MessageProblems message={message} />
          )}
        </SwipeRow>
      )}
    </>
  );
});

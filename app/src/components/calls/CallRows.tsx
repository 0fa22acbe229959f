import type { HistoryEntry, OngoingCall } from '@bulkhead/client/calls/index';
import { MAX_CALL_PEOPLE } from '@bulkhead/protocol/limits/calls';
import Phone from 'lucide-react-native/icons/phone';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useEngine } from '../../context/EngineContext';
import { useTheme } from '../../context/ThemeContext';
import { shortTime } from '../../utils/time';
import { Avatar } from '../Avatar';
import { Icon, type Glyph } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { JoinButton } from './JoinButton';
import { useCallTitle, useStartCall } from './useCalls';
import { glyphOf, summarise } from './wording';

interface RowProps {
  title: string;
  userIds: readonly string[];
  conference: boolean;
  icon: Glyph;
  detail: string;
  color: 'muted' | 'danger' | 'success';
  time?: string;
  children: ReactNode;
}

function CallRow({
  title,
  userIds,
  conference,
  icon,
  detail,
  color,
  time,
  children,
}: RowProps): ReactElement {
  const { tw } = useTheme();
  const names = useCallTitle(null, userIds);
  return (
    <View testID="call-row" style={tw`min-h-17 flex-row items-center gap-3 py-2 pl-5 pr-3`}>
      <Avatar name={title} icon={conference ? Users : undefined} size={52} />
      <View style={tw`flex-1 gap-0.5`}>
        <View style={tw`flex-row items-center gap-2`}>
          <Text variant="name" numberOfLines={1} style={tw`flex-1`}>
            {title}
          </Text>
          {time && (
            <Text variant="stamp" color="muted">
              {time}
            </Text>
          )}
        </View>
        {names !== title && (
          <Text variant="detail" color="muted" numberOfLines={1}>
            {names}
          </Text>
        )}
        <View style={tw`flex-row items-center gap-1.5`}>
          <Icon glyph={icon} size={13} color={color} />
          <Text variant="detail" color={color} style={tw`flex-1`}>
            {detail}
          </Text>
        </View>
      </View>
      {children}
    </View>
  );
}

export function HistoryRow({ entry }: { entry: HistoryEntry }): ReactElement {
  const { t } = useTranslation();
  const engine = useEngine();
  const startCall = useStartCall();
  const title = useCallTitle(entry.chatId, entry.peerIds);
  return (
    <CallRow
      title={title}
      userIds={entry.peerIds}
      conference={entry.mode === 'conference'}
      icon={glyphOf(entry)}
      detail={summarise(entry)}
      color={entry.outcome === 'missed' ? 'danger' : 'muted'}
      time={shortTime(entry.startedAt, engine.now())}
    >
      <IconButton
        kind="brand"
        icon={Phone}
        label={t('calls.callBack', { name: title })}
        onPress={() => startCall(entry.peerIds.slice(0, MAX_CALL_PEOPLE - 1), entry.chatId)}
      />
    </CallRow>
  );
}

export function OngoingRow({ call }: { call: OngoingCall }): ReactElement {
  const { t } = useTranslation();
  const title = useCallTitle(call.chatId, call.joinedIds);
  return (
    <CallRow
      title={title}
      userIds={call.joinedIds}
      conference
      icon={Phone}
      detail={t('calls.history.ongoing')}
      color="success"
    >
      <JoinButton callId={call.callId} />
    </CallRow>
  );
}

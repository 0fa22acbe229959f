import type { HistoryEntry, OngoingCall } from '@bulkhead/client/calls/index';
import { MAX_CALL_PEOPLE } from '@bulkhead/protocol/limits/calls';
import { useIsFocused } from '@react-navigation/native';
import Phone from 'lucide-react-native/icons/phone';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { CallAvatar } from '../../components/calls/CallSurface';
import { JoinButton } from '../../components/calls/JoinButton';
import { RingContactsSheet } from '../../components/calls/RingSheets';
import { useCallTitle, useStartCall, useUnseenCalls } from '../../components/calls/useCalls';
import { glyphOf, summarise } from '../../components/calls/wording';
import { Icon, type Glyph } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { List } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { EmptyState, LoadingState } from '../../components/States';
import { Text } from '../../components/Text';
import { useEngine } from '../../context/EngineContext';
import { useMembership } from '../../context/MembershipContext';
import { useTheme } from '../../context/ThemeContext';
import { useObservable } from '../../hooks/useObservable';
import { useAppInView } from '../../services/lock/useLock';
import { reportFault } from '../../services/platform/faults';
import { shortTime } from '../../utils/time';

interface RowProps {
  title: string;
  conference: boolean;
  icon: Glyph;
  detail: string;
  color: 'muted' | 'danger' | 'success';
  time?: string;
  children: ReactNode;
}

function CallRow({
  title,
  conference,
  icon,
  detail,
  color,
  time,
  children,
}: RowProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View testID="call-row" style={tw`min-h-17 flex-row items-center gap-3 py-2 pl-5 pr-3`}>
      <CallAvatar title={title} conference={conference} size={52} />
      <View style={tw`flex-1 gap-0.5`}>
        <View style={tw`flex-row items-center gap-2`}>
          <Text variant="name" numberOfLines={1} style={tw`flex-1`}>
            {title}
          </Text>
          <Text variant="stamp" color="muted">
            {time}
          </Text>
        </View>
        <View style={tw`flex-row items-center gap-1.5`}>
          <Icon glyph={icon} size={13} color={color} />
          <Text variant="detail" color={color} numberOfLines={1} style={tw`flex-1`}>
            {detail}
          </Text>
        </View>
      </View>
      {children}
    </View>
  );
}

function HistoryRow({ entry }: { entry: HistoryEntry }): ReactElement {
  const { t } = useTranslation();
  const engine = useEngine();
  const startCall = useStartCall();
  const title = useCallTitle(entry.chatId, entry.peerIds);
  return (
    <CallRow
      title={title}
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

function OngoingRow({ call }: { call: OngoingCall }): ReactElement {
  const { t } = useTranslation();
  const title = useCallTitle(call.chatId, call.joinedIds);
  return (
    <CallRow
      title={title}
      conference
      icon={Phone}
      detail={t('calls.history.ongoing')}
      color="success"
    >
      <JoinButton callId={call.callId} />
    </CallRow>
  );
}

export function CallsScreen(): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { calls } = useEngine();
  const { policy } = useMembership();
  const history = useObservable(calls.history);
  const ongoing = useObservable(calls.ongoing);
  const [picking, setPicking] = useState(false);
  const unseen = useUnseenCalls();
  const isFocused = useIsFocused();
  const isInView = useAppInView();
  useEffect(() => {
    if (unseen > 0 && isFocused && isInView) calls.markHistorySeen().catch(reportFault);
  }, [calls, unseen, isFocused, isInView]);

  const newCall = { label: t('calls.newCall'), onPress: () => setPicking(true) };
  const past = history?.filter(({ callId }) => !ongoing.some((call) => call.callId === callId));
  return (
    <Screen
      root
      title={t('common.tabs.Calls')}
      actions={<IconButton kind="disc" icon={Plus} {...newCall} />}
    >
      <List<HistoryEntry | OngoingCall>
        items={[...ongoing, ...(past ?? [])]}
        keyOf={({ callId }) => callId}
        kindOf={(item) => ('joinedIds' in item ? 'ongoing' : 'past')}
        renderItem={(item) =>
          'joinedIds' in item ? <OngoingRow call={item} /> : <HistoryRow entry={item} />
        }
        header={
          policy.metadataMode === 'none' ? (
            <Banner text={t('calls.history.deviceOnly')} style={tw`mx-5 mb-2`} />
          ) : undefined
        }
        empty={
          history ? (
            <EmptyState
              icon={Phone}
              title={t('calls.history.empty')}
              text={t('calls.history.emptyHint')}
              action={newCall}
            />
          ) : (
            <LoadingState />
          )
        }
      />
      {picking && (
        <RingContactsSheet
          title={newCall.label}
          presentIds={[]}
          onRing={(userIds) => calls.start(userIds)}
          onClose={() => setPicking(false)}
        />
      )}
    </Screen>
  );
}

import type { HistoryEntry, OngoingCall } from '@bulkhead/client/calls/index';
import Phone from 'lucide-react-native/icons/phone';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { HistoryRow, OngoingRow } from '../../components/calls/CallRows';
import { RingContactsSheet } from '../../components/calls/RingSheets';
import { useUnseenCalls } from '../../components/calls/useCalls';
import { IconButton } from '../../components/IconButton';
import { List } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { EmptyState, LoadingState } from '../../components/States';
import { useEngine } from '../../context/EngineContext';
import { useMembership } from '../../context/MembershipContext';
import { useConfirm } from '../../context/PromptContext';
import { useTheme } from '../../context/ThemeContext';
import { useAction } from '../../hooks/useAction';
import { useObservable } from '../../hooks/useObservable';
import { useOnScreen } from '../../hooks/useOnScreen';
import { reportFault } from '../../services/platform/faults';

export function CallsScreen(): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { calls } = useEngine();
  const { policy } = useMembership();
  const history = useObservable(calls.history);
  const ongoing = useObservable(calls.ongoing);
  const [picking, setPicking] = useState(false);
  const unseen = useUnseenCalls();
  const onScreen = useOnScreen();
  useEffect(() => {
    if (unseen > 0 && onScreen) calls.markHistorySeen().catch(reportFault);
  }, [calls, unseen, onScreen]);

  const confirm = useConfirm();
  const clear = useAction(async () => {
    const confirmed = await confirm({
      danger: true,
      icon: Trash,
      title: t('calls.history.clearTitle'),
      text: t('calls.history.clearText'),
      confirmLabel: t('calls.history.clearConfirm'),
    });
    if (confirmed) await calls.eraseHistory();
  });
  const newCall = { label: t('calls.newCall'), onPress: () => setPicking(true) };
  const past = history?.filter(({ callId }) => !ongoing.some((call) => call.callId === callId));
  return (
    <Screen
      root
      title={t('common.tabs.Calls')}
      actions={
        <>
          {past && past.length > 0 && (
            <IconButton
              kind="disc"
              icon={Trash}
              label={t('calls.history.clear')}
              onPress={clear.run}
            />
          )}
          <IconButton kind="disc" icon={Plus} {...newCall} />
        </>
      }
    >
      <List<HistoryEntry | OngoingCall>
        items={[...ongoing, ...(past ?? [])]}
        keyOf={({ callId }) => callId}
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

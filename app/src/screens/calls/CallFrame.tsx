import type { CallView, EndedCall } from '@bulkhead/client/calls/index';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { CallBar } from '../../components/calls/CallBar';
import { CallControl } from '../../components/calls/CallControl';
import { EncryptionSheet } from '../../components/calls/Encryption';
import { RingContactsSheet } from '../../components/calls/RingSheets';
import { useCallAlerts } from '../../components/calls/useCallAlerts';
import { participantIds } from '../../components/calls/wording';
import { ErrorBoundary } from '../../components/ErrorBoundary';
import { Overlay } from '../../components/Overlay';
import { Text } from '../../components/Text';
import { useEngine } from '../../context/EngineContext';
import { useTheme } from '../../context/ThemeContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useObservable } from '../../hooks/useObservable';
import { useLockState } from '../../services/lock/useLock';
import { ActiveCallScreen, type CallSheet } from './ActiveCallScreen';
import { EndedCallScreen } from './EndedCallScreen';
import { IncomingCallScreen } from './IncomingCallScreen';

/** A fault in drawing must never leave someone in a call that they cannot end. */
function BrokenCallScreen(): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { calls } = useEngine();
  const leave = (): void => {
    calls.hangUp();
    calls.dismiss();
  };
  return (
    <View style={tw`absolute inset-0 items-center justify-center gap-8 bg-brand-deep px-8`}>
      <Text role="alert" variant="label" color="white" style={tw`text-center`}>
        {t('calls.crashed')}
      </Text>
      <CallControl
        icon={PhoneOff}
        label={t('calls.end')}
        fill="destroy"
        size={64}
        onPress={leave}
      />
    </View>
  );
}

interface FullScreenProps {
  call: CallView | null;
  ended: EndedCall | null;
  onMinimise: () => void;
}

function FullScreenCall({ call, ended, onMinimise }: FullScreenProps): ReactElement {
  const { t } = useTranslation();
  const { calls } = useEngine();
  const navigation = useAppNavigation();
  const [sheet, setSheet] = useState<CallSheet | null>(null);
  if (sheet && !call) setSheet(null);
  const close = (): void => setSheet(null);
  return (
    <>
      <Overlay>
        <ErrorBoundary fallback={<BrokenCallScreen />}>
          {call?.status === 'incoming' && <IncomingCallScreen call={call} />}
          {call && call.status !== 'incoming' && (
            <ActiveCallScreen call={call} onOpenSheet={setSheet} onMinimise={onMinimise} />
          )}
          {!call && ended && <EndedCallScreen ended={ended} />}
        </ErrorBoundary>
      </Overlay>
      {call && sheet === 'add' && (
        <RingContactsSheet
          title={t('calls.addParticipant')}
          presentIds={participantIds(call)}
          onRing={(userIds) => calls.add(userIds)}
          onClose={close}
        />
      )}
      {call && sheet === 'encryption' && (
        <EncryptionSheet
          call={call}
          onClose={close}
          onOpenSafetyNumber={(userId) => {
            onMinimise();
            navigation.navigate('SafetyNumber', { userId });
          }}
        />
      )}
    </>
  );
}

/** Wraps the signed-in navigator. A call covers it, or takes its top edge when minimised. */
export function CallFrame({ children }: { children: ReactNode }): ReactElement {
  const { tw } = useTheme();
  const { calls } = useEngine();
  const insets = useSafeAreaInsets();
  const call = useObservable(calls.current);
  const ended = useObservable(calls.ended);
  const isLocked = useLockState().status === 'locked';
  const [minimised, setMinimised] = useState(false);
  if (minimised && (call ? call.status === 'incoming' : !ended)) setMinimised(false);
  useCallAlerts({ callInView: !minimised && !isLocked });
  return (
    <View style={tw`flex-1`}>
      {call && minimised && <CallBar call={call} onOpen={() => setMinimised(false)} />}
      <SafeAreaInsetsContext value={minimised ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
      {(call ?? ended) && !minimised && !isLocked && (
        <FullScreenCall call={call} ended={ended} onMinimise={() => setMinimised(true)} />
      )}
    </View>
  );
}

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import AppWindow from 'lucide-react-native/icons/app-window';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { mirrorEngine } from '../../bootstrap/mirrorEngine';
import { EngineContext } from '../../context/EngineContext';
import { useTheme } from '../../context/ThemeContext';
import { useObservable } from '../../hooks/useObservable';
import { LockScreen } from '../../screens/device/LockScreen';
import { useAppInView, useLockState } from '../../services/lock/useLock';
import { runningEngine, startEngine } from '../../services/platform/engine';
import { reportFault } from '../../services/platform/faults';
import { profileOpenElsewhere, takeOverProfile } from '../../services/platform/profileOwner';
import { hideSplash } from '../../services/platform/splash';
import { useFirstPreviews } from '../chatList/previews';
import { EmptyState, LoadingState } from '../States';

function Starting({ failed, onRetry }: { failed: boolean; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const elsewhere = useObservable(profileOpenElsewhere);
  if (elsewhere) {
    const action = { label: t('device.elsewhere.action'), onPress: takeOverProfile };
    return (
      <EmptyState
        icon={AppWindow}
        title={t('device.elsewhere.title')}
        text={t('device.elsewhere.text')}
        action={action}
      />
    );
  }
  if (!failed) return <LoadingState />;
  const action = { label: t('common.retry'), onPress: onRetry };
  return (
    <EmptyState
      icon={CircleAlert}
      title={t('device.startFailed.title')}
      text={t('device.startFailed.text')}
      action={action}
    />
  );
}

/**
 * Starts the engine, and shows `children` only while it runs and the app is unlocked. Behind the
 * lock they stay mounted, so that a half-written message or an open picker survives it.
 */
export function DeviceGate({ children }: { children: ReactNode }): ReactElement {
  const { tw } = useTheme();
  const running = useObservable(runningEngine);
  const engine = useFirstPreviews(running) ? running : null;
  const lock = useLockState();
  const inView = useAppInView();
  const [failed, setFailed] = useState(false);
  const locked = lock.status === 'locked';
  // The first unlock also starts the engine. Its button spins until then, with no screen between.
  const opening = lock.status === 'unlocked' && !engine && !failed;

  useEffect(() => (running ? mirrorEngine(running) : undefined), [running]);

  useEffect(() => {
    if (engine || failed) return;
    startEngine().catch((error: unknown) => {
      reportFault(error);
      setFailed(true);
    });
  }, [engine, failed]);

  useEffect(() => {
    if (engine || locked || failed) hideSplash();
  }, [engine, locked, failed]);

  useEffect(() => {
    // A field behind the lock would otherwise take the passcode.
    if (lock.status !== 'off' && !inView) Keyboard.dismiss();
  }, [lock.status, inView]);

  // Blank from the moment of leaving: on return, the first frame is drawn before the lock decides.
  const veiled = lock.status !== 'off' && !inView;
  return (
    <View style={tw`flex-1 justify-center bg-page`}>
      {engine && (
        <View
          aria-hidden={veiled}
          style={tw`flex-1 ${locked ? 'hidden' : ''} ${veiled ? 'opacity-0' : ''}`}
        >
          <EngineContext value={engine}>{children}</EngineContext>
        </View>
      )}
      {(locked || opening) && <LockScreen engine={engine} biometrics={lock.biometrics} />}
      {!engine && !locked && !opening && (
        <Starting failed={failed} onRetry={() => setFailed(false)} />
      )}
    </View>
  );
}

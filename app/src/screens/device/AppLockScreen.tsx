import {
  LOCK_TIMEOUTS_SECONDS,
  MAX_UNLOCK_ATTEMPTS,
  type LockTimeout,
} from '@bulkhead/protocol/limits/lock';
import { useQuery } from '@tanstack/react-query';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PasscodeSheet, type PasscodeTask } from '../../components/device/PasscodeSheet';
import { RadioRow, Row, SwitchRow } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useAction } from '../../hooks/useAction';
import { appLock } from '../../services/lock/appLock';
import { biometricsAvailable } from '../../services/lock/biometrics';
import { useLockState } from '../../services/lock/useLock';

export function AppLockScreen(): ReactElement {
  const { t } = useTranslation();
  const lock = useLockState();
  const [task, setTask] = useState<PasscodeTask | null>(null);
  const sensor = useQuery({
    queryKey: ['biometrics'],
    queryFn: biometricsAvailable,
    networkMode: 'always',
  });
  const chooseTimeout = useAction((seconds: LockTimeout) => appLock.setTimeoutSeconds(seconds));
  const dropBiometrics = useAction(() => appLock.disableBiometrics());
  const on = lock.status !== 'off';

  return (
    <Screen title={t('device.lock.title')} layout="sections">
      <Section note={t('device.lock.about', { count: MAX_UNLOCK_ATTEMPTS })}>
        <SwitchRow
          icon={LockKeyhole}
          label={t('device.lock.require')}
          checked={on}
          onChange={() => setTask(on ? 'disable' : 'enable')}
        />
        {on && (sensor.data || lock.biometrics) && (
          <SwitchRow
            icon={ScanFace}
            label={t('device.lock.biometrics')}
            checked={lock.biometrics}
            onChange={(wanted) => (wanted ? setTask('biometrics') : dropBiometrics.run())}
          />
        )}
        {on && (
          <Row icon={KeyRound} label={t('device.lock.change')} onPress={() => setTask('change')} />
        )}
        {on && (
          <Row
            icon={Lock}
            label={t('device.lock.lockNow')}
            trailing={null}
            onPress={() => appLock.lockNow()}
          />
        )}
      </Section>
      {on && (
        <Section title={t('device.lock.timeout')}>
          {LOCK_TIMEOUTS_SECONDS.map((seconds) => (
            <RadioRow
              key={seconds}
              label={t(`device.lock.timeouts.${seconds}s`)}
              checked={lock.timeoutSeconds === seconds}
              onSelect={() => chooseTimeout.run(seconds)}
            />
          ))}
        </Section>
      )}
      {task && <PasscodeSheet task={task} onClose={() => setTask(null)} />}
    </Screen>
  );
}

import type { Engine } from '@bulkhead/client';
import type { Calls } from '@bulkhead/client/calls/index';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useObservable } from '../../hooks/useObservable';
import { ringingWhileLocked } from '../../services/lock/appLock';
import { reportFault } from '../../services/platform/faults';
import { Banner } from '../Banner';

function BeforeFirstUnlock(): ReactElement | null {
  const { t } = useTranslation();
  if (!useObservable(ringingWhileLocked)) return null;
  const silence = {
    label: t('device.lock.call.silence'),
    onPress: () => ringingWhileLocked.set(false),
  };
  return (
    <Banner
      tone="success"
      icon={Phone}
      text={t('device.lock.call.unlockToAnswer')}
      actions={[silence]}
    />
  );
}

function CurrentCall({ calls }: { calls: Calls }): ReactElement | null {
  const { t } = useTranslation();
  const call = useObservable(calls.current);
  if (!call) return null;
  const incoming = call.status === 'incoming';
  const actions = incoming
    ? [
        { label: t('device.lock.call.decline'), onPress: () => calls.hangUp() },
        {
          label: t('device.lock.call.answer'),
          onPress: () => void calls.accept(call.callId).catch(reportFault),
        },
      ]
    : [{ label: t('device.lock.call.end'), onPress: () => calls.hangUp() }];
  return (
    <Banner
      tone="success"
      icon={Phone}
      text={t(incoming ? 'device.lock.call.incoming' : 'device.lock.call.ongoing')}
      actions={actions}
    />
  );
}

function AfterFirstUnlock({ engine }: { engine: Engine }): ReactElement | null {
  const account = useObservable(engine.account.state);
  return account.status === 'active' && !account.adminOnly ? (
    <CurrentCall calls={engine.calls} />
  ) : null;
}

/** Lets a call be taken or ended from the lock screen, without saying who is on it. */
export const LockedCallBanner = ({ engine }: { engine: Engine | null }): ReactElement =>
  engine ? <AfterFirstUnlock engine={engine} /> : <BeforeFirstUnlock />;

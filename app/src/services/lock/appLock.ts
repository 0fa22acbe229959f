import { AppLock } from '@bulkhead/client/lock/appLock';
import { Signal } from '@bulkhead/client/observable';
import { clock } from '../platform/clock';
import { inForeground } from '../platform/foreground';
import { derive } from '../platform/observables';
import { primitives } from '../platform/primitives';
import { secrets } from '../platform/secrets';
import { biometricSecrets } from './biometrics';

export const appLock = new AppLock({ primitives, secrets, biometricSecrets, clock, inForeground });

export const locked = derive([appLock.state], () => appLock.state.get().status === 'locked');

/** On screen, and not behind the lock. */
export const appInView = derive([locked, inForeground], () => inForeground.get() && !locked.get());

/** A call that came before the first unlock, when not even the caller can be decrypted. */
export const ringingWhileLocked = new Signal(false);

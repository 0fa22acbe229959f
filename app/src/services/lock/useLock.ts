import type { LockState } from '@bulkhead/client/lock/appLock';
import { useObservable } from '../../hooks/useObservable';
import { appInView, appLock } from './appLock';

export const useLockState = (): LockState => useObservable(appLock.state);

/** False in the background and behind the lock, where screens stay mounted but nobody reads them. */
export const useAppInView = (): boolean => useObservable(appInView);

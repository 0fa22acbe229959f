import type { AccountState, Observable } from '@bulkhead/client';
import { appLock } from '../lock/appLock';
import { follow } from '../platform/observables';
import { captureShield } from './captureShield';

/** Keeps the whole app, not only conversations, in line with the policy and the app lock. */
export const guardCapture = (account: Observable<AccountState>): (() => void) =>
  follow([account, appLock.state], () => {
    const state = account.get();
    const active = state.status === 'active';
    const block = active && state.policy.screenshotBlock;
    captureShield.apply({
      block,
      hideInSwitcher: block || appLock.state.get().status !== 'off',
      watermark: active ? state.me.email : '',
    });
  });

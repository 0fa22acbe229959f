/** What the app still does before its first unlock, with the token but without the store's key. */
import { RING_GRACE_MS, RING_TIMEOUT_MS } from '@bulkhead/protocol/limits/calls';
import { LOCKED_SWEEP_INTERVAL_MS } from '@bulkhead/protocol/limits/lock';
import { readSession } from '../account/records.ts';
import { sweepFilesLocked } from '../attachments/index.ts';
import { sweepLocked } from '../history/expiry.ts';
import type { Signal } from '../observable.ts';
import type { Platform } from '../platform.ts';
import { createLocalPushChannel, type WakeReason } from '../push/pushChannel.ts';
import type { Tray } from '../push/tray.ts';

/** The real call's id is not known until the engine runs. */
const UNKNOWN_CALL = 'locked';

export interface LockedWatchOptions {
  tray: Tray;
  /** Set while a call rings. Clearing it silences the ring. */
  ringing: Signal<boolean>;
  onWake(): void;
  /** The device or its account is gone, and a lost phone must not wait for its passcode to wipe. */
  onRevoked(): Promise<void>;
}

/** Resolves with a function that stops it, after which the engine may open the store. */
export async function watchWhileLocked(
  platform: Platform,
  { tray, ringing, onWake, onRevoked }: LockedWatchOptions,
): Promise<() => Promise<void>> {
  const { clock, media, reportFault } = platform;
  const session = await readSession(platform.secrets);

  let sweeping = Promise.resolve();
  let cancelSweep = (): void => undefined;
  const sweep = (): void => {
    cancelSweep = clock.after(LOCKED_SWEEP_INTERVAL_MS, sweep);
    sweeping = sweeping
      .then(() => sweepLocked(platform))
      .then(() => sweepFilesLocked(platform))
      .catch(reportFault);
  };
  sweep();

  let cancelRingTimeout = (): void => undefined;
  const unwatchRinging = ringing.subscribe(() => {
    cancelRingTimeout();
    if (!ringing.get()) return media.device.present({ kind: 'idle' });
    media.device.present({ kind: 'incoming', callId: UNKNOWN_CALL, callerName: null });
    cancelRingTimeout = media.device.startTimer(RING_TIMEOUT_MS + RING_GRACE_MS, () =>
      ringing.set(false),
    );
  });
  const unwatchDevice = media.device.subscribe((event) => {
    if (event.kind === 'action' && event.action === 'decline') ringing.set(false);
  });

  const wake = (reason: WakeReason): void => {
    onWake();
    if (reason === 'device_revoked' || reason === 'account_removed') onRevoked().catch(reportFault);
    if (reason !== 'message') return ringing.set(reason === 'call');
    tray.show({ chatId: null, preview: null, expiresInMs: null, quiet: false }).catch(reportFault);
  };
  const push = session && createLocalPushChannel(platform, session.serverBaseUrl);
  push?.onWake(wake);
  if (session) push?.register(session.token);
  // An earlier process may have left text that this one cannot match to its messages.
  tray.withdrawAll().catch(reportFault);

  return async () => {
    push?.unregister();
    cancelSweep();
    ringing.set(false);
    unwatchRinging();
    unwatchDevice();
    await Promise.all([sweeping, tray.withdraw(null).catch(reportFault)]);
  };
}

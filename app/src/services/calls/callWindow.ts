import { startTimer } from '@bulkhead/client/calls/media/startTimer';
import NativeCallWindow from '../../native/NativeCallWindow';

let callScreens = 0;

/**
 * Lets the app show over the phone's lock screen until the returned function is called. Only a
 * screen that covers everything else may hold this, and for no longer than it is drawn.
 */
export function showOverLockScreen(): () => void {
  NativeCallWindow?.setShownOverLockScreen(++callScreens > 0);
  return () => NativeCallWindow?.setShownOverLockScreen(--callScreens > 0);
}

/** Await this before a call screen reveals anything beyond the call. False if it stays locked. */
export const unlockPhone = async (): Promise<boolean> => (await NativeCallWindow?.unlock()) ?? true;

export function startBackgroundTimer(delayMs: number, onElapsed: () => void): () => void {
  if (!NativeCallWindow) return startTimer(delayMs, onElapsed);
  let cancelled = false;
  void NativeCallWindow.delay(delayMs).then(() => {
    if (!cancelled) onElapsed();
  });
  return () => {
    cancelled = true;
  };
}

/** Two tabs advancing one ratchet would reuse its keys, so one tab owns the profile at a time. */
import { Signal, type Observable } from '@bulkhead/client/observable';

const PROFILE = 'bulkhead-profile';

const waiting = new Signal(false);
const takeOvers = new BroadcastChannel(PROFILE);

// The lock goes only with the page, so no write of this tab can follow the next owner's first read.
takeOvers.onmessage = () => location.reload();

export const profileOpenElsewhere: Observable<boolean> = waiting;

/** Resolves when this tab owns the profile, which it then does until it closes. */
export function ownProfile(): Promise<void> {
  return new Promise((resolve, reject) => {
    const hold = (lock: Lock | null): Promise<unknown> => {
      waiting.set(lock === null);
      if (lock === null) return navigator.locks.request(PROFILE, hold);
      resolve();
      return new Promise(() => undefined);
    };
    navigator.locks.request(PROFILE, { ifAvailable: true }, hold).catch(reject);
  });
}

/** Every other tab reloads and queues behind this one. */
export const takeOverProfile = (): void => takeOvers.postMessage(null);

import type { Clock } from '@bulkhead/client/platform';
import { steadyTime } from './steadyTime';

/** A longer delay, such as 30 days of retention, overflows and fires at once. */
const LONGEST_TIMER_MS = 2 ** 31 - 1;

export const clock: Clock = {
  wall: () => Date.now(),
  monotonic: steadyTime,
  after(ms, callback) {
    let timer: ReturnType<typeof setTimeout>;
    const wait = (leftMs: number): void => {
      const stepMs = Math.min(leftMs, LONGEST_TIMER_MS);
      timer = setTimeout(() => (leftMs > stepMs ? wait(leftMs - stepMs) : callback()), stepMs);
    };
    wait(ms);
    return () => clearTimeout(timer);
  },
};

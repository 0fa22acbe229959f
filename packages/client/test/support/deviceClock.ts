import { TestClock } from '@bulkhead/server/testing/clock';
import type { Clock } from '../../src/platform.ts';

/** Real time that a test can move on, under a wall clock that it can set wrong. */
export class DeviceClock implements Clock {
  skewMs = 0;
  readonly #time = new TestClock();

  wall = () => this.#time.now() + this.skewMs;
  monotonic = () => this.#time.now();
  after = this.#time.after;

  advance(ms: number): void {
    this.#time.advance(ms);
  }
}

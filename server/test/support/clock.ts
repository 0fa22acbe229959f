import type { Clock } from '../../src/clock.ts';

interface Timer {
  dueAt: number;
  callback(): void;
  handle?: NodeJS.Timeout;
}

/** Runs with real time, and jumps when told to. */
export class TestClock implements Clock {
  offsetMs = 0;
  /** While it is set, real time stands still at this instant. */
  stoppedAt: number | null = null;
  readonly #timers = new Set<Timer>();

  now = (): number => (this.stoppedAt ?? Date.now()) + this.offsetMs;

  after = (ms: number, callback: () => void): (() => void) => {
    const timer = { dueAt: this.now() + ms, callback };
    this.#timers.add(timer);
    this.#arm(timer);
    return () => this.#cancel(timer);
  };

  /** Fires the timers that become due, in order, before it returns. */
  advance(ms: number): void {
    this.offsetMs += ms;
    for (const timer of [...this.#timers].sort((a, b) => a.dueAt - b.dueAt)) {
      if (!this.#timers.has(timer)) continue;
      if (timer.dueAt <= this.now()) this.#fire(timer);
      else this.#arm(timer);
    }
  }

  #arm(timer: Timer): void {
    clearTimeout(timer.handle);
    timer.handle = setTimeout(() => this.#fire(timer), timer.dueAt - this.now()).unref();
  }

  #cancel(timer: Timer): void {
    clearTimeout(timer.handle);
    this.#timers.delete(timer);
  }

  #fire(timer: Timer): void {
    this.#cancel(timer);
    timer.callback();
  }
}

import { isPassing } from './connection/refusals.ts';
import type { Platform } from './platform.ts';

/** Owns the timers, subscriptions and background work of one sign-in, so that they end together. */
export class Lifetime {
  ended = false;
  readonly #platform: Platform;
  readonly #disposers = new Set<() => void>();

  constructor(platform: Platform) {
    this.#platform = platform;
  }

  own(dispose: () => void): void {
    if (this.ended) dispose();
    else this.#disposers.add(dispose);
  }

  /** Returns a function that cancels the timer. */
  after(ms: number, callback: () => void): () => void {
    const cancel = (): void => {
      this.#disposers.delete(cancel);
      cancelTimer();
    };
    const cancelTimer = this.#platform.clock.after(ms, () => {
      this.#disposers.delete(cancel);
      callback();
    });
    this.own(cancel);
    return cancel;
  }

  /** For work that nobody awaits. Losing the connection is no fault: such work is tried again. */
  background(work: Promise<unknown>): void {
    work.catch((error: unknown) => this.report(error));
  }

  report(error: unknown): void {
    if (!this.ended && !isPassing(error)) this.#platform.reportFault(error);
  }

  end(): void {
    this.ended = true;
    for (const dispose of [...this.#disposers]) dispose();
    this.#disposers.clear();
  }
}

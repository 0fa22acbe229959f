/** One workspace's waiting writes, and when the next batch of them should start. */
import { setImmediate as nextTurn } from 'node:timers/promises';

/** How long writes that nobody waits for are held, in the hope of sharing another's commit. */
const LINGER_MS = 50;

export class WriteQueue<Job> {
  readonly jobs: Job[] = [];
  #isUrgent = false;
  #stopLingering: (() => void) | undefined;

  hurry(): void {
    this.#isUrgent = true;
    this.#stopLingering?.();
  }

  async nextBatch(most: number): Promise<Job[]> {
    if (!this.#isUrgent) await this.#linger();
    // Lets the sockets be read first, so that what arrived together is committed together.
    await nextTurn();
    this.#isUrgent = this.jobs.length > most;
    return this.jobs.splice(0, most);
  }

  async #linger(): Promise<void> {
    const { promise, resolve } = Promise.withResolvers<undefined>();
    this.#stopLingering = () => resolve(undefined);
    const timer = setTimeout(this.#stopLingering, LINGER_MS);
    await promise;
    clearTimeout(timer);
    this.#stopLingering = undefined;
  }
}

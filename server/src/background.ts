import type { Logger } from 'pino';

/** Work that no request waits for, but that the process finishes before it stops. */
export class Background {
  readonly #log: Logger;
  readonly #running = new Set<Promise<unknown>>();

  constructor(log: Logger) {
    this.#log = log;
  }

  add(work: Promise<unknown>): void {
    const watched: Promise<unknown> = work
      .catch((err: unknown) => this.#log.warn({ err }, 'Background work failed'))
      .finally(() => this.#running.delete(watched));
    this.#running.add(watched);
  }

  async drained(): Promise<void> {
    while (this.#running.size > 0) await Promise.all(this.#running);
  }
}

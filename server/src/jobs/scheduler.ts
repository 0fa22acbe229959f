/** Timed jobs. Each period, whichever node claims a job first runs it. */
import type { Logger } from 'pino';
import { type Database, WHOLE_SERVER } from '../database/database.ts';
import type { Clock } from '../clock.ts';

const TICK_MS = 1000;

export interface TimedJob {
  name: string;
  /** By the injected clock. */
  everyMs: number;
  run(now: number): Promise<void>;
}

export class Scheduler {
  readonly #database: Database;
  readonly #clock: Clock;
  readonly #log: Logger;
  readonly #jobs: TimedJob[] = [];
  #timer: NodeJS.Timeout | undefined;
  #round: Promise<void> = Promise.resolve();

  constructor({ database, clock, log }: { database: Database; clock: Clock; log: Logger }) {
    this.#database = database;
    this.#clock = clock;
    this.#log = log;
  }

  add(...jobs: TimedJob[]): void {
    this.#jobs.push(...jobs);
  }

  start(): void {
    this.#timer = setTimeout(() => {
      void this.runDue().then(() => this.#timer?.refresh());
    }, TICK_MS).unref();
  }

  /** Resolves when every job that is due by the clock has run. */
  runDue(): Promise<void> {
    this.#round = this.#round
      .then(() => this.#runRound())
      .catch((err: unknown) => this.#log.error({ err }, 'Timed jobs could not be claimed'));
    return this.#round;
  }

  async stop(): Promise<void> {
    clearTimeout(this.#timer);
    this.#timer = undefined;
    await this.#round;
  }

  async #runRound(): Promise<void> {
    const runs = await this.#database.read.selectFrom('jobRuns').selectAll().execute();
    const lastStarts = new Map(runs.map(({ name, startedAt }) => [name, startedAt]));
    for (const job of this.#jobs) {
      const now = this.#clock.now();
      const lastStart = lastStarts.get(job.name) ?? 0;
      // A start in the future means that the clock was put back, which must not stop the job.
      if (Math.abs(now - lastStart) < job.everyMs) continue;
      if (!(await this.#claim(job.name, lastStart, now))) continue;
      await job
        .run(now)
        .catch((err: unknown) => this.#log.error({ err, job: job.name }, 'A timed job failed'));
    }
  }

  async #claim(name: string, lastStart: number, startedAt: number): Promise<boolean> {
    const claimed = await this.#database.write(WHOLE_SERVER, ({ db }) =>
      db
        .insertInto('jobRuns')
        .values({ name, startedAt })
        .onConflict((conflict) =>
          conflict
            .column('name')
            .doUpdateSet({ startedAt })
            .where('jobRuns.startedAt', '=', lastStart),
        )
        .returning('name')
        .executeTakeFirst(),
    );
    return claimed !== undefined;
  }
}

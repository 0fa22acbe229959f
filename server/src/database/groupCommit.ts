/**
 * Runs one workspace's writes one after another, and commits those that arrived together with one
 * fsync. Each batch first locks the workspace's counters, which orders it against other processes.
 */
import { isDeepStrictEqual } from 'node:util';
import { Refusal } from '@bulkhead/protocol/errors';
import { MAX_QUEUED_WRITES } from '@bulkhead/protocol/limits/traffic';
import { CompiledQuery } from 'kysely';
import type { Logger } from 'pino';
import type { Bus } from '../cluster/bus.ts';
import type { Clock } from '../clock.ts';
import { explainFailure } from './failures.ts';
import type { Queries } from './schema.ts';
import type { Storage } from './storage.ts';
import type { WorkspaceCounters } from './tables.ts';
import { type Batch, JobWrite, type Write } from './write.ts';
import { WriteQueue } from './writeQueue.ts';

/** PostgreSQL slows down for everybody once a transaction has more than 64 savepoints. */
const MAX_JOBS_PER_BATCH = 60;

const SAVEPOINT = CompiledQuery.raw('savepoint job');
const RELEASE = CompiledQuery.raw('release savepoint job');
const ROLL_BACK = CompiledQuery.raw('rollback to savepoint job');

interface Job {
  run(write: Write): Promise<unknown>;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

interface Outcome {
  write: JobWrite;
  settle(): void;
}

export interface CommitContext {
  storage: Storage;
  bus: Bus;
  clock: Clock;
  log: Logger;
}

export class GroupCommit {
  readonly #context: CommitContext;
  readonly #queues = new Map<string, WriteQueue<Job>>();
  readonly #running = new Set<Promise<void>>();

  constructor(context: CommitContext) {
    this.#context = context;
  }

  /** The job lingers until `hurry` is called. */
  enqueue<Result>(workspaceId: string, run: (write: Write) => Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      const job: Job = { run, resolve, reject };
      const queue = this.#queues.get(workspaceId);
      if (!queue) this.#start(workspaceId, job);
      else if (queue.jobs.length < MAX_QUEUED_WRITES) queue.jobs.push(job);
      else reject(new Refusal('unavailable', 'The server is busy. Try again.'));
    });
  }

  hurry(workspaceId: string): void {
    this.#queues.get(workspaceId)?.hurry();
  }

  async drained(): Promise<void> {
    while (this.#running.size > 0) await Promise.all(this.#running);
  }

  #start(workspaceId: string, first: Job): void {
    const queue = new WriteQueue<Job>();
    queue.jobs.push(first);
    this.#queues.set(workspaceId, queue);
    const running = this.#drain(workspaceId, queue).finally(() => this.#running.delete(running));
    this.#running.add(running);
  }

  async #drain(workspaceId: string, queue: WriteQueue<Job>): Promise<void> {
    while (queue.jobs.length > 0) {
      await this.#commit(workspaceId, await queue.nextBatch(MAX_JOBS_PER_BATCH));
    }
    this.#queues.delete(workspaceId);
  }

  async #commit(workspaceId: string, jobs: Job[]): Promise<void> {
    const { storage, bus, clock, log } = this.#context;
    const outcomes: Outcome[] = [];
    try {
      await storage.writer.transaction().execute(async (db) => {
        const found = await lockCounters(db, workspaceId);
        const counters = { ...found };
        const batch = { workspaceId, db, engine: storage.engine, now: clock.now(), counters };
        for (const job of jobs) outcomes.push(await runJob(job, batch, jobs.length > 1));
        await saveCounters(batch, found);
        const events = outcomes.flatMap(({ write }) => write.remoteEvents);
        if (events.length > 0) await storage.announce(db, events);
      });
    } catch (error) {
      for (const { write } of outcomes.reverse()) write.undo();
      const failure = explainFailure(error);
      if (failure !== error) log.error({ err: error }, 'The database could not commit');
      for (const job of jobs) job.reject(failure);
      return;
    }
    for (const hook of outcomes.flatMap(({ write }) => write.commitHooks)) {
      try {
        hook();
      } catch (err) {
        log.error({ err }, 'An after-commit hook failed');
      }
    }
    for (const { write, settle } of outcomes) {
      bus.deliver(write.localEvents);
      settle();
    }
  }
}

/** A job that is alone needs no savepoint: its failure rolls back the whole transaction. */
async function runJob(job: Job, batch: Batch, hasCompany: boolean): Promise<Outcome> {
  const write = new JobWrite(batch);
  if (hasCompany) await batch.db.executeQuery(SAVEPOINT);
  try {
    const result = await job.run(write);
    for (const step of write.deferredSteps) await step();
    if (hasCompany) await batch.db.executeQuery(RELEASE);
    return { write, settle: () => job.resolve(result) };
  } catch (error) {
    write.undo();
    if (!hasCompany || explainFailure(error) !== error) throw error;
    await batch.db.executeQuery(ROLL_BACK);
    await batch.db.executeQuery(RELEASE);
    return { write: new JobWrite(batch), settle: () => job.reject(error) };
  }
}

/** A write, so that it takes SQLite's lock as well as PostgreSQL's. */
function lockCounters(db: Queries, workspaceId: string): Promise<WorkspaceCounters> {
  return db
    .insertInto('workspaceCounters')
    .values({ workspaceId, organisationVersion: 0, routingVersion: 0, sequence: 0 })
    .onConflict((conflict) =>
      conflict
        .column('workspaceId')
        .doUpdateSet((row) => ({ sequence: row.ref('workspaceCounters.sequence') })),
    )
    .returning(['organisationVersion', 'routingVersion', 'sequence'])
    .executeTakeFirstOrThrow();
}

async function saveCounters(batch: Batch, found: WorkspaceCounters): Promise<void> {
  if (isDeepStrictEqual(batch.counters, { ...found })) return;
  await batch.db
    .updateTable('workspaceCounters')
    .set(batch.counters)
    .where('workspaceId', '=', batch.workspaceId)
    .execute();
}

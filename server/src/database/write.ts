/** One job's view of the transaction that it shares with the other jobs of its batch. */
import type { Publisher, Topic } from '../cluster/bus.ts';
import type { ClusterEvent } from '../cluster/events.ts';
import type { Engine } from './columns.ts';
import type { Queries } from './schema.ts';
import type { WorkspaceCounters } from './tables.ts';

/** A handle with its engine, for the few queries that each engine spells its own way. */
export interface Source {
  readonly db: Queries;
  readonly engine: Engine;
}

export interface Write extends Source, Publisher {
  readonly workspaceId: string;
  /** Sees the jobs before this one, which `database.read` does not until they commit. */
  readonly db: Queries;
  /** The clock when the batch took its lock. */
  readonly now: number;
  /**
   * Current as of this job, at no cost. Raise a number in place; the batch saves it, or puts it
   * back if the job fails.
   */
  readonly counters: WorkspaceCounters;
  /** Runs as the job's last step, so that many small changes can be saved with one statement. */
  defer(step: () => Promise<void>): void;
  /** Runs once the batch is on disk, before its events are delivered and `write` resolves. */
  afterCommit(hook: () => void): void;
  /** Runs if this job or its batch fails, latest first. For undoing changes made in memory. */
  onRollback(hook: () => void): void;
}

export type Batch = Pick<Write, 'workspaceId' | 'db' | 'engine' | 'now' | 'counters'>;

export class JobWrite implements Write {
  readonly workspaceId: string;
  readonly db: Queries;
  readonly engine: Engine;
  readonly now: number;
  readonly counters: WorkspaceCounters;
  readonly localEvents: ClusterEvent[] = [];
  readonly remoteEvents: ClusterEvent[] = [];
  readonly deferredSteps: (() => Promise<void>)[] = [];
  readonly commitHooks: (() => void)[] = [];
  readonly #rollbackHooks: (() => void)[] = [];

  constructor(batch: Batch) {
    this.workspaceId = batch.workspaceId;
    this.db = batch.db;
    this.engine = batch.engine;
    this.now = batch.now;
    this.counters = batch.counters;
    const before = { ...batch.counters };
    this.onRollback(() => Object.assign(batch.counters, before));
  }

  publish<Payload>({ name, scope }: Topic<Payload>, payload: Payload): void {
    if (scope !== 'other processes') this.localEvents.push([name, payload]);
    if (scope !== 'this process') this.remoteEvents.push([name, payload]);
  }

  defer(step: () => Promise<void>): void {
    this.deferredSteps.push(step);
  }

  afterCommit(hook: () => void): void {
    this.commitHooks.push(hook);
  }

  onRollback(hook: () => void): void {
    this.#rollbackHooks.push(hook);
  }

  undo(): void {
    for (const hook of this.#rollbackHooks.splice(0).reverse()) hook();
  }
}

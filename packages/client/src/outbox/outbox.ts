/** Runs queued jobs while the device is online and caught up: in order, and until each is answered. */
import { isRefusal } from '@bulkhead/protocol/errors';
import { rosters } from '../chats/chatRow.ts';
import { backoffMs } from '../connection/backoff.ts';
import { isPassing } from '../connection/refusals.ts';
import type { Context } from '../context.ts';
import { StoreFailure, UntrustedKeys, UploadFailed } from '../errors.ts';
import type { Observable } from '../observable.ts';
import type { Mirror } from '../store/mirror.ts';
import { people } from '../trust/personRow.ts';
import type { SendFailure } from '../views.ts';
import { findMessageJob, jobs, laneOf, Premature, Withdrawn, type Queued } from './jobs.ts';

const MIRROR_DELAY_MS = 250;

interface Lane {
  /** By position, oldest first. A job that is queued again gets a new position. */
  jobIds: Map<number, string>;
  running: boolean;
  failures: number;
  cancelWait?: () => void;
  /** Waiting for a roster or for my word on a key, which a change to either may end. */
  awaitsTrust?: boolean;
}

const awaitsTrust = (error: unknown): boolean =>
  isRefusal(error, 'stale_roster') || (error instanceof UntrustedKeys && error.reason === 'held');

const isWorthRepeating = (error: unknown): boolean =>
  isPassing(error) ||
  awaitsTrust(error) ||
  error instanceof Premature ||
  error instanceof StoreFailure ||
  isRefusal(error, 'stale_devices', 'stale_retention');

function failureOf(error: unknown): SendFailure | null {
  if (isRefusal(error)) return error.code;
  if (error instanceof UploadFailed) return 'upload_failed';
  return error instanceof UntrustedKeys ? 'untrusted_keys' : null;
}

export class Outbox {
  readonly #context: Context;
  readonly #queue: Mirror<Queued>;
  readonly #ready: Observable<boolean>;
  readonly #perform: (job: Queued) => Promise<void>;
  readonly #lanes = new Map<string, Lane>();
  /** Counts changes to rosters and pins, so that one during an attempt is not missed. */
  #trustChanges = 0;
  #mirroring = false;

  /** `perform` takes the job out of the queue when it succeeds. */
  constructor(
    context: Context,
    queue: Mirror<Queued>,
    ready: Observable<boolean>,
    perform: (job: Queued) => Promise<void>,
  ) {
    this.#context = context;
    this.#queue = queue;
    this.#ready = ready;
    this.#perform = perform;
  }

  start(): void {
    const { lifetime, store } = this.#context;
    const onTrustChange = (): void => {
      this.#trustChanges++;
      this.#wake((lane) => lane.awaitsTrust === true);
    };
    lifetime.own(this.#queue.changes.subscribe((changes) => this.#admit(changes.values())));
    lifetime.own(this.#ready.subscribe(() => this.#wake(() => true)));
    lifetime.own(store.onChange(rosters, onTrustChange));
    lifetime.own(store.onChange(people, onTrustChange));
    this.#admit(this.#queue.rows.values());
  }

  #admit(changed: Iterable<Queued | undefined>): void {
    const waiting = [...changed].filter(isWaiting).sort((a, b) => a.position - b.position);
    for (const job of waiting) {
      const name = laneOf(job);
      const lane: Lane = this.#lanes.get(name) ?? {
        jobIds: new Map(),
        running: false,
        failures: 0,
      };
      this.#lanes.set(name, lane);
      lane.jobIds.set(job.position, job.id);
      if (!lane.cancelWait) this.#run(name, lane);
    }
    this.#mirrorSoon();
  }

  /** Once for a burst of changes, because each copy costs the whole queue. */
  #mirrorSoon(): void {
    if (this.#mirroring) return;
    this.#mirroring = true;
    this.#context.lifetime.after(MIRROR_DELAY_MS, () => {
      this.#mirroring = false;
      const sending = [...this.#queue.rows.values()]
        .filter((job) => job.type === 'message' && isWaiting(job))
        .sort((a, b) => a.position - b.position);
      this.#context.platform.queue.save(sending.map(({ id }) => id));
    });
  }

  #wake(concerned: (lane: Lane) => boolean): void {
    for (const [name, lane] of this.#lanes) if (concerned(lane)) this.#run(name, lane);
  }

  #run(name: string, lane: Lane): void {
    if (lane.running) return;
    lane.cancelWait?.();
    lane.cancelWait = undefined;
    lane.awaitsTrust = false;
    lane.running = true;
    this.#context.lifetime.background(this.#drain(name, lane));
  }

  async #drain(name: string, lane: Lane): Promise<void> {
    const { lifetime } = this.#context;
    let trustChanges = this.#trustChanges;
    try {
      for (const [position, id] of lane.jobIds) {
        if (lifetime.ended || !this.#ready.get()) return;
        const job = this.#queue.rows.get(id);
        trustChanges = this.#trustChanges;
        if (isWaiting(job) && job.position === position) await this.#attempt(job);
        lane.jobIds.delete(position);
        lane.failures = 0;
      }
      this.#lanes.delete(name);
    } catch (error) {
      if (error instanceof StoreFailure) lifetime.report(error);
      lane.awaitsTrust = awaitsTrust(error);
      const asked = isRefusal(error) ? Number(error.details?.retryAfterMs ?? 0) : 0;
      const overtaken = lane.awaitsTrust && trustChanges !== this.#trustChanges && !lane.failures;
      const wait = Math.max(asked || 0, backoffMs(lane.failures++));
      lane.cancelWait = lifetime.after(overtaken ? 0 : wait, () => this.#run(name, lane));
    } finally {
      lane.running = false;
    }
  }

  /** Rejects when the job should be tried again later, which holds up its lane. */
  async #attempt(job: Queued): Promise<void> {
    const { store, lifetime } = this.#context;
    try {
      await this.#perform(job);
    } catch (error) {
      if (lifetime.ended || isWorthRepeating(error)) throw error;
      const failure = failureOf(error);
      if (!failure && !(error instanceof Withdrawn)) lifetime.report(error);
      await store.transact(async (transaction) => {
        const message = await findMessageJob(transaction, job.id);
        if (message?.content.type !== 'text') transaction.delete(jobs, job.id);
        else transaction.put(jobs, job.id, { ...message, failure: failure ?? 'internal' });
      });
    }
  }
}

const isWaiting = (job: Queued | undefined): job is Queued =>
  job !== undefined && (job.type !== 'message' || job.failure === null);

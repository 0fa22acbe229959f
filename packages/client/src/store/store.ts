/**
 * Typed tables over the platform's ordered store. Each value is sealed together with its key, so a
 * row cannot be moved. Transactions run one at a time and must not wait for the network. Those that
 * queue up together share one write to the disk, so each must read what it depends on through its
 * `Transaction`, never from memory that a commit keeps in step.
 */
import { seal, unseal, utf8, type Primitives } from '@bulkhead/crypto';
import { pack, unpackTrusted } from '@bulkhead/protocol/framing';
import { StoreFailure } from '../errors.ts';
import { Emitter } from '../observable.ts';
import type { OrderedStore, StoreWrite } from '../platform.ts';
import {
  boundsOf,
  KEY_END,
  type Changes,
  type Reader,
  type RowRange,
  type Table,
} from './table.ts';
import { Transaction, type RowsByTable } from './transaction.ts';
import { Turns } from '../turns.ts';

export { table, type Table } from './table.ts';

/** Enough for the sessions of the largest group several times over. */
const CACHED_ROWS_PER_TABLE = 4096;
const ERASE_PAGE_ROWS = 2000;

interface QueuedWork {
  /** Resolves with the function that tells the caller the outcome, once that is on disk. */
  run(shared: Transaction): Promise<() => void>;
  reject(error: unknown): void;
}

export class Store implements Reader {
  readonly #backing: OrderedStore;
  readonly #primitives: Primitives;
  readonly #key: Uint8Array | null;
  readonly #caches = new Map<Table<unknown>, Map<string, unknown>>();
  readonly #commits = new Emitter<ReadonlyMap<Table<unknown>, Changes<unknown>>>();
  readonly #turns = new Turns();
  /** The work that waits for the last turn in the queue, while more may still join it. */
  #gathering: QueuedWork[] | null = null;
  /** Counts finished writes, so that a read which one overtook is not cached. */
  #generation = 0;

  /** Without a key, as in a locked app, only plain tables can be read. */
  constructor(backing: OrderedStore, primitives: Primitives, key: Uint8Array | null) {
    this.#backing = backing;
    this.#primitives = primitives;
    this.#key = key;
  }

  async get<Row>(table: Table<Row>, key: string): Promise<Row | undefined> {
    const cache = this.#caches.get(table);
    if (cache?.has(key)) return cache.get(key) as Row | undefined;
    return (await this.#read(table, [key]))[0];
  }

  /** The row if it happens to be in memory, for a first paint that `get` then confirms. */
  peek<Row>(table: Table<Row>, key: string): Row | undefined {
    return this.#caches.get(table)?.get(key) as Row | undefined;
  }

  async getMany<Row>(table: Table<Row>, keys: readonly string[]): Promise<(Row | undefined)[]> {
    const cache = this.#caches.get(table);
    const rows = keys.map((key) => cache?.get(key) as Row | undefined);
    const misses = keys.filter((key) => !cache?.has(key));
    if (misses.length === 0) return rows;
    const read = await this.#read(table, misses);
    const found = new Map(misses.map((key, index) => [key, read[index]]));
    return keys.map((key, index) => rows[index] ?? found.get(key));
  }

  async range<Row>(table: Table<Row>, range: RowRange = {}): Promise<[string, Row][]> {
    const { from, to } = boundsOf(range);
    const { prefix } = table;
    const { limit, reverse } = range;
    const entries = await guarded(
      this.#backing.range({ from: prefix + from, to: prefix + to, limit, reverse }),
    );
    return Promise.all(
      entries.map(async ([key, value]) => [
        key.slice(prefix.length),
        await this.#decode(table, key, value),
      ]),
    );
  }

  transact<Result>(work: (transaction: Transaction) => Result | Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      const run: QueuedWork['run'] = (shared) =>
        shared.nested(work).then(
          (result) => () => resolve(result),
          (error: Error) => () => reject(error),
        );
      if (!this.#gathering) {
        const group = (this.#gathering = []);
        void this.#turns.take(() => this.#runTogether(group));
      }
      this.#gathering.push({ run, reject });
    });
  }

  onChange<Row>(table: Table<Row>, listener: (changes: Changes<Row>) => void): () => void {
    return this.#commits.subscribe((commit) => {
      const changes = commit.get(table);
      if (changes) listener(changes as Changes<Row>);
    });
  }

  /** Deletes the rows under a key prefix, but for those under `spared`, without telling `onChange`. */
  erase(prefix: string, spared?: string): Promise<void> {
    return this.#alone(async () => {
      if (spared) await this.#eraseBetween(prefix, spared);
      await this.#eraseBetween(spared ? spared + KEY_END : prefix, prefix + KEY_END);
      this.#caches.clear();
      this.#generation++;
      await guarded(this.#backing.scrub());
    });
  }

  scrub(): Promise<void> {
    return this.#alone(() => guarded(this.#backing.scrub()));
  }

  close(): Promise<void> {
    return this.#alone(() => this.#backing.close());
  }

  #alone(job: () => Promise<void>): Promise<void> {
    this.#gathering = null;
    return this.#turns.take(job);
  }

  async #runTogether(group: QueuedWork[]): Promise<void> {
    if (this.#gathering === group) this.#gathering = null;
    try {
      const shared = new Transaction(this);
      const outcomes: (() => void)[] = [];
      for (const { run } of group) outcomes.push(await run(shared));
      if (shared.changes.size > 0) await this.#commit(shared.changes);
      for (const followUp of [...shared.followUps, ...outcomes]) followUp();
    } catch (error) {
      // Even work that refused may have done so on the word of rows that were never written.
      for (const { reject } of group) reject(error);
    }
  }

  async #read<Row>(table: Table<Row>, keys: readonly string[]): Promise<(Row | undefined)[]> {
    const generation = this.#generation;
    const values = await guarded(this.#backing.get(keys.map((key) => table.prefix + key)));
    const rows = await Promise.all(
      values.map((value, index) => value && this.#decode(table, table.prefix + keys[index], value)),
    );
    if (generation === this.#generation) {
      keys.forEach((key, index) => this.#remember(table, key, rows[index]));
    }
    return rows;
  }

  async #eraseBetween(from: string, to: string): Promise<void> {
    for (;;) {
      const page = await guarded(this.#backing.range({ from, to, limit: ERASE_PAGE_ROWS }));
      if (page.length === 0) return;
      await guarded(this.#backing.write(page.map(([key]) => [key, null])));
    }
  }

  async #commit(changes: RowsByTable): Promise<void> {
    const writes: Promise<StoreWrite>[] = [];
    for (const [table, rows] of changes) {
      for (const [key, row] of rows) writes.push(this.#encode(table, table.prefix + key, row));
    }
    await guarded(this.#backing.write(await Promise.all(writes)));
    this.#generation++;
    for (const [table, rows] of changes) {
      for (const [key, row] of rows) this.#remember(table, key, row);
    }
    this.#commits.emit(changes);
  }

  #remember(table: Table<unknown>, key: string, row: unknown): void {
    if (!table.cached) return;
    let cache = this.#caches.get(table);
    if (!cache) this.#caches.set(table, (cache = new Map()));
    if (cache.size >= CACHED_ROWS_PER_TABLE && !cache.has(key)) cache.clear();
    cache.set(key, row);
  }

  async #encode(table: Table<unknown>, key: string, row: unknown): Promise<StoreWrite> {
    if (row === undefined) return [key, null];
    if (table.plain) return [key, pack(row)];
    return [key, await seal(this.#primitives, this.#unlockedKey(), pack(row), utf8(key))];
  }

  async #decode<Row>(table: Table<Row>, key: string, value: Uint8Array): Promise<Row> {
    if (table.plain) return unpackTrusted(value) as Row;
    const opened = await guarded(unseal(this.#primitives, this.#unlockedKey(), value, utf8(key)));
    return unpackTrusted(opened) as Row;
  }

  #unlockedKey(): Uint8Array {
    if (!this.#key) throw new StoreFailure('The store is locked.');
    return this.#key;
  }
}

const guarded = <Result>(operation: Promise<Result>): Promise<Result> =>
  operation.catch((cause: unknown) => {
    throw new StoreFailure('The device store could not be read or written.', cause);
  });

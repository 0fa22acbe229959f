import { boundsOf, type Reader, type RowRange, type Table } from './table.ts';

type Rows = Map<string, unknown>;
export type RowsByTable = Map<Table<unknown>, Rows>;

function rowsOf(tables: RowsByTable, table: Table<unknown>): Rows {
  let rows = tables.get(table);
  if (!rows) tables.set(table, (rows = new Map()));
  return rows;
}

/** Gathers writes in memory and reads through them. The store commits them all or none. */
export class Transaction implements Reader {
  readonly changes: RowsByTable = new Map();
  readonly followUps: (() => void)[] = [];
  readonly #store: Reader;
  readonly #outer: Transaction | undefined;
  /** Nothing else writes while a transaction runs, so no row need be read twice. */
  readonly #alreadyRead: RowsByTable;

  constructor(store: Reader, outer?: Transaction) {
    this.#store = store;
    this.#outer = outer;
    this.#alreadyRead = outer ? outer.#alreadyRead : new Map();
  }

  put<Row>(table: Table<Row>, key: string, row: NoInfer<Row>): void {
    rowsOf(this.changes, table).set(key, row);
  }

  delete(table: Table<unknown>, key: string): void {
    rowsOf(this.changes, table).set(key, undefined);
  }

  afterCommit(followUp: () => void): void {
    this.followUps.push(followUp);
  }

  async get<Row>(table: Table<Row>, key: string): Promise<Row | undefined> {
    const rows = this.#holderOf(table, key);
    if (rows) return rows.get(key) as Row | undefined;
    const row = await this.#store.get(table, key);
    rowsOf(this.#alreadyRead, table).set(key, row);
    return row;
  }

  /** One trip to the platform's store, after which `get` makes none for these keys. */
  async getMany<Row>(table: Table<Row>, keys: readonly string[]): Promise<(Row | undefined)[]> {
    const unknown = keys.filter((key) => !this.#holderOf(table, key));
    const stored = await this.#store.getMany(table, unknown);
    const alreadyRead = rowsOf(this.#alreadyRead, table);
    unknown.forEach((key, index) => alreadyRead.set(key, stored[index]));
    return keys.map((key) => this.#holderOf(table, key)?.get(key) as Row | undefined);
  }

  async range<Row>(table: Table<Row>, range: RowRange = {}): Promise<[string, Row][]> {
    const { from, to } = boundsOf(range);
    const written = [...(this.changes.get(table) ?? [])].filter(([key]) => key >= from && key < to);
    // Each write may hide one stored row, so that many more are read.
    const limit = range.limit && range.limit + written.length;
    const below = await (this.#outer ?? this.#store).range(table, { ...range, limit });
    if (written.length === 0) return below;
    const direction = range.reverse ? -1 : 1;
    return [...new Map([...below, ...written])]
      .filter((entry): entry is [string, Row] => entry[1] !== undefined)
      .sort(([a], [b]) => (a < b ? -direction : direction))
      .slice(0, range.limit);
  }

  /** Runs `work` so that, if it throws, it leaves nothing behind in this transaction. */
  async nested<Result>(work: (inner: Transaction) => Result | Promise<Result>): Promise<Result> {
    const inner = new Transaction(this.#store, this);
    const result = await work(inner);
    for (const [table, changed] of inner.changes) {
      const rows = rowsOf(this.changes, table);
      for (const [key, row] of changed) rows.set(key, row);
    }
    for (const followUp of inner.followUps) this.followUps.push(followUp);
    return result;
  }

  /** The innermost rows that know this key, even if only as deleted or absent. */
  #holderOf(table: Table<unknown>, key: string): Rows | undefined {
    const changed = this.changes.get(table);
    if (changed?.has(key)) return changed;
    if (this.#outer) return this.#outer.#holderOf(table, key);
    const read = this.#alreadyRead.get(table);
    return read?.has(key) ? read : undefined;
  }
}

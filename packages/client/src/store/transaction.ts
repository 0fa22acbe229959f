import { boundsOf, type Reader, type RowRange, type Table } from './table.ts';

type Rows = Map<string, unknown>;

/** Gathers writes in memory and reads through them. The store commits them all or none. */
export class Transaction implements Reader {
  readonly changes = new Map<Table<unknown>, Rows>();
  readonly followUps: (() => void)[] = [];
  readonly #below: Reader;

  constructor(below: Reader) {
    this.#below = below;
  }

  put<Row>(table: Table<Row>, key: string, row: NoInfer<Row>): void {
    this.#rowsOf(table).set(key, row);
  }

  delete(table: Table<unknown>, key: string): void {
    this.#rowsOf(table).set(key, undefined);
  }

  afterCommit(followUp: () => void): void {
    this.followUps.push(followUp);
  }

  async get<Row>(table: Table<Row>, key: string): Promise<Row | undefined> {
    const rows = this.changes.get(table);
    return rows?.has(key) ? (rows.get(key) as Row | undefined) : this.#below.get(table, key);
  }

  async getMany<Row>(table: Table<Row>, keys: readonly string[]): Promise<(Row | undefined)[]> {
    const rows = this.changes.get(table);
    if (!rows) return this.#below.getMany(table, keys);
    const stored = await this.#below.getMany(
      table,
      keys.filter((key) => !rows.has(key)),
    );
    let next = 0;
    return keys.map((key) => (rows.has(key) ? (rows.get(key) as Row | undefined) : stored[next++]));
  }

  async range<Row>(table: Table<Row>, range: RowRange = {}): Promise<[string, Row][]> {
    const { from, to } = boundsOf(range);
    const written = [...(this.changes.get(table) ?? [])].filter(([key]) => key >= from && key < to);
    // Each write may hide one stored row, so that many more are read.
    const limit = range.limit && range.limit + written.length;
    const merged: Rows = new Map(await this.#below.range(table, { ...range, limit }));
    for (const [key, row] of written) merged.set(key, row);
    const direction = range.reverse ? -1 : 1;
    return [...merged]
      .filter((entry): entry is [string, Row] => entry[1] !== undefined)
      .sort(([a], [b]) => (a < b ? -direction : direction))
      .slice(0, range.limit);
  }

  /** Runs `work` so that, if it throws, it leaves nothing behind in this transaction. */
  async nested<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    const inner = new Transaction(this);
    const result = await work(inner);
    for (const [table, rows] of inner.changes) {
      for (const [key, row] of rows) this.#rowsOf(table).set(key, row);
    }
    this.followUps.push(...inner.followUps);
    return result;
  }

  #rowsOf(table: Table<unknown>): Rows {
    let rows = this.changes.get(table);
    if (!rows) this.changes.set(table, (rows = new Map()));
    return rows;
  }
}

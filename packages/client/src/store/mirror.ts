import { Emitter } from '../observable.ts';
import type { Store } from './store.ts';
import type { Changes, Table } from './table.ts';

/** Few enough that opening one page holds up neither a frame nor a transaction for long. */
const PAGE_ROWS = 64;

/** A whole table in memory, kept in step with commits. */
export class Mirror<Row> {
  readonly rows: Map<string, Row>;
  readonly changes = new Emitter<Changes<Row>>();
  readonly close: () => void;
  readonly #store: Store;
  readonly #table: Table<Row>;

  private constructor(store: Store, table: Table<Row>, rows: [string, Row][]) {
    this.#store = store;
    this.#table = table;
    this.rows = new Map(rows);
    this.close = store.onChange(table, (changes) => {
      for (const [key, row] of changes) {
        if (row === undefined) this.rows.delete(key);
        else this.rows.set(key, row);
      }
      this.changes.emit(changes);
    });
  }

  /** Read inside a transaction, so that no commit falls between the read and the subscription. */
  static load<Row>(store: Store, table: Table<Row>): Promise<Mirror<Row>> {
    return store.transact(async () => new Mirror(store, table, await store.range(table)));
  }

  /** Holds only these rows, and any that change, until `loadRest` has finished. */
  static loadSome<Row>(store: Store, table: Table<Row>, keys: string[]): Promise<Mirror<Row>> {
    return store.transact(async () => {
      const rows = await store.getMany(table, keys);
      const found = keys.flatMap((key, index): [string, Row][] =>
        rows[index] === undefined ? [] : [[key, rows[index]]],
      );
      return new Mirror(store, table, found);
    });
  }

  /** Announces the rows as one change at the end. */
  async loadRest(isWanted: () => boolean): Promise<void> {
    const added = new Map<string, Row>();
    const loadPage = async (before: string | undefined): Promise<string | undefined> => {
      const range = { before, limit: PAGE_ROWS, reverse: true };
      const page = await this.#store.range(this.#table, range);
      for (const [key, row] of page) {
        if (this.rows.has(key)) continue;
        this.rows.set(key, row);
        added.set(key, row);
      }
      return page[PAGE_ROWS - 1]?.[0];
    };
    let before: string | undefined;
    do before = await this.#store.transact(() => loadPage(before));
    while (before !== undefined && isWanted());
    this.changes.emit(added);
  }
}

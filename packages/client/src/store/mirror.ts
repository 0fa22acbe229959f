import { Emitter } from '../observable.ts';
import type { Store } from './store.ts';
import type { Changes, Table } from './table.ts';

/** A whole table in memory, kept in step with commits. */
export class Mirror<Row> {
  readonly rows: Map<string, Row>;
  readonly changes = new Emitter<Changes<Row>>();
  readonly close: () => void;

  private constructor(store: Store, table: Table<Row>, rows: [string, Row][]) {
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
}

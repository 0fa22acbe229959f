export interface TableOptions {
  /** Survives sign-out. For keys, sessions and rosters, never for what was said. */
  kept?: boolean;
  /** Recently used rows stay in memory. Not for message text. */
  cached?: boolean;
  /** Stored unsealed, so that a locked app can read it. For ids and times only. */
  plain?: boolean;
}

/** Rows are immutable: change one by putting a new object. */
export interface Table<Row> extends TableOptions {
  readonly prefix: string;
  /** Only carries the type. */
  readonly row?: Row;
}

export const HISTORY_PREFIX = 'h/';
export const KEPT_PREFIX = 'k/';
export const ACCOUNT_PREFIX = 'account/';
/** Sorts after every character that a key may hold. */
export const KEY_END = '\x7f';

export const table = <Row>(name: string, options: TableOptions = {}): Table<Row> => ({
  ...options,
  prefix: `${options.kept ? KEPT_PREFIX : HISTORY_PREFIX}${name}/`,
});

/** A whole number as a key that sorts like the number. */
export const sortable = (value: number): string => String(value).padStart(16, '0');

export interface RowRange {
  prefix?: string;
  /** Exclusive. It includes the prefix. */
  before?: string;
  limit?: number;
  reverse?: boolean;
}

export interface Reader {
  get<Row>(table: Table<Row>, key: string): Promise<Row | undefined>;
  getMany<Row>(table: Table<Row>, keys: readonly string[]): Promise<(Row | undefined)[]>;
  range<Row>(table: Table<Row>, range?: RowRange): Promise<[key: string, row: Row][]>;
}

export const boundsOf = ({ prefix = '', before }: RowRange): { from: string; to: string } => ({
  from: prefix,
  to: before ?? prefix + KEY_END,
});

/** The rows that one commit put in a table. `undefined` marks a deleted row. */
export type Changes<Row> = ReadonlyMap<string, Row | undefined>;

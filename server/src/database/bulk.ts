/**
 * Statements over many rows. Their text varies little with how many, so they stay prepared and
 * never meet a limit on parameters.
 */
import { CompiledQuery, type RawBuilder, sql, type SqlBool } from 'kysely';
import type { Tables } from './schema.ts';
import type { Source } from './write.ts';

/** Large enough to spread a statement's cost, and few enough sizes to stay prepared. */
const SQLITE_ROWS_PER_INSERT = 64;
const POSTGRES_ROWS_PER_INSERT = 4096;

const NEEDS_ESCAPE = /["\\]/;

/** The driver's own spelling of an array makes several times its size in garbage. */
function postgresArray(values: readonly unknown[]): string {
  const elements = values.map((value) => {
    if (typeof value !== 'string') return value ?? 'NULL';
    return `"${NEEDS_ESCAPE.test(value) ? value.replaceAll(/["\\]/g, '\\$&') : value}"`;
  });
  return `{${elements.join()}}`;
}

export function isOneOf(
  { engine }: Pick<Source, 'engine'>,
  column: string | RawBuilder<unknown>,
  values: Iterable<string | number>,
): RawBuilder<SqlBool> {
  const subject = typeof column === 'string' ? sql.ref(column) : column;
  return engine === 'postgres'
    ? sql`${subject} = any(${postgresArray([...values])})`
    : sql`${subject} in (select value from json_each(${JSON.stringify([...values])}))`;
}

/** A `bytea` column must not be null. */
type PostgresType = 'text' | 'bigint' | 'bytea';

export type BulkInsert<Row> = (source: Source, rows: readonly Row[]) => Promise<void>;

export interface BulkOptions<Row> {
  onConflict?: string;
  /** Columns that are the same in every row of a call, and so are bound once. */
  shared?: readonly (keyof Row & string)[];
}

interface Statement<Row> {
  text(count: number): string;
  parameters(rows: readonly Row[]): unknown[];
}

/** Rows as a list of VALUES. */
function sqliteSelect<Row>(columns: readonly (keyof Row)[], sharedCount: number): Statement<Row> {
  const selected = [...Array<string>(sharedCount).fill('?'), '*'].join();
  const tuple = `(${columns.map(() => '?').join()})`;
  return {
    // Without a WHERE, SQLite would read a following ON CONFLICT as a join.
    text: (count) =>
      `select ${selected} from (values ${Array(count).fill(tuple).join()}) where true`,
    parameters(rows) {
      const parameters: unknown[] = [];
      for (const row of rows) for (const column of columns) parameters.push(row[column]);
      return parameters;
    },
  };
}

/**
 * Rows as one array per column. The driver would spell an array of bytes in hexadecimal, so those
 * travel as one value, with arrays that say where each row's part lies.
 */
function postgresSelect<Row>(
  columns: readonly (keyof Row)[],
  sharedColumns: readonly (keyof Row)[],
  types: Record<keyof Row, PostgresType>,
): Statement<Row> {
  let count = 0;
  const arrays: string[] = [];
  const nextArray = (type: string): string => `c${arrays.push(`$${++count}::${type}[]`)}`;
  const selected = [
    ...sharedColumns.map((column) => `$${++count}::${types[column]}`),
    ...columns.map((column) =>
      types[column] === 'bytea'
        ? `substr($${++count}::bytea, ${nextArray('int')}, ${nextArray('int')})`
        : nextArray(types[column]),
    ),
  ];
  const names = arrays.map((_, index) => `c${index + 1}`);
  return {
    text: () => `select ${selected.join()} from unnest(${arrays.join()}) as given(${names.join()})`,
    parameters: (rows) =>
      columns.flatMap((column): unknown[] => {
        const values = rows.map((row) => row[column]);
        if (types[column] !== 'bytea') return [postgresArray(values)];
        const lengths = (values as Uint8Array[]).map(({ length }) => length);
        let end = 1;
        const starts = lengths.map((length) => (end += length) - length);
        return [
          Buffer.concat(values as Uint8Array[]),
          postgresArray(starts),
          postgresArray(lengths),
        ];
      }),
  };
}

/** Kysely builds and walks a tree for every value, which costs more than storing the row. */
export function bulkInsert<Table extends keyof Tables, Row extends Tables[Table] = Tables[Table]>(
  table: Table,
  types: NoInfer<Record<keyof Row, PostgresType>>,
  { onConflict = '', shared = [] }: NoInfer<BulkOptions<Row>> = {},
): BulkInsert<Row> {
  const own = (Object.keys(types) as (keyof Row & string)[]).filter((key) => !shared.includes(key));
  const target = `into "${table}" (${[...shared, ...own].map((key) => `"${key}"`).join()})`;
  const engines = {
    sqlite: {
      // The failed job is rolled back whole, so the statement needs no journal of its own.
      verb: 'insert or fail',
      select: sqliteSelect<Row>(own, shared.length),
      step: SQLITE_ROWS_PER_INSERT,
      texts: [] as string[],
    },
    postgres: {
      verb: 'insert',
      select: postgresSelect<Row>(own, shared, types),
      step: POSTGRES_ROWS_PER_INSERT,
      texts: [] as string[],
    },
  };

  return async ({ db, engine }, rows) => {
    const { verb, select, step, texts } = engines[engine];
    for (let start = 0; start < rows.length; start += step) {
      const chunk = rows.slice(start, start + step);
      const size = engine === 'sqlite' ? chunk.length : 0;
      const text = (texts[size] ??= `${verb} ${target} ${select.text(size)} ${onConflict}`);
      const parameters = shared
        .map((key): unknown => chunk[0]?.[key])
        .concat(select.parameters(chunk));
      await db.executeQuery(CompiledQuery.raw(text, parameters));
    }
  };
}

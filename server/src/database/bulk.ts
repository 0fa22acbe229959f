/**
 * Statements over many rows. Their text does not depend on how many, so they are prepared once and
 * never meet a limit on parameters.
 */
import { CompiledQuery, type RawBuilder, sql, type SqlBool } from 'kysely';
import type { Tables } from './schema.ts';
import type { Source } from './write.ts';

/** Large enough to spread a statement's cost, and few enough sizes to stay prepared. */
const SQLITE_ROWS_PER_INSERT = 64;

export function isOneOf(
  { engine }: Pick<Source, 'engine'>,
  column: string | RawBuilder<unknown>,
  values: Iterable<string | number>,
): RawBuilder<SqlBool> {
  const subject = typeof column === 'string' ? sql.ref(column) : column;
  return engine === 'postgres'
    ? sql`${subject} = any(${[...values]})`
    : sql`${subject} in (select value from json_each(${JSON.stringify([...values])}))`;
}

type PostgresType = 'text' | 'bigint' | 'bytea';

export type BulkInsert<Row> = (source: Source, rows: readonly Row[]) => Promise<void>;

/** Kysely builds and walks a tree for every value, which costs more than storing the row. */
export function bulkInsert<Table extends keyof Tables>(
  table: Table,
  types: Record<keyof Tables[Table], PostgresType>,
  onConflict = '',
): BulkInsert<Tables[Table]> {
  const columns = Object.keys(types) as (keyof Tables[Table] & string)[];
  const head = `insert into "${table}" (${columns.map((column) => `"${column}"`).join(', ')})`;
  const arrays = columns.map((column, index) => `$${index + 1}::${types[column]}[]`);
  const postgresText = `${head} select * from unnest(${arrays.join(', ')}) ${onConflict}`;
  const tuple = `(${columns.map(() => '?').join(', ')})`;
  const sqliteTexts: string[] = [];

  return async ({ db, engine }, rows) => {
    if (rows.length === 0) return;
    if (engine === 'postgres') {
      const parameters = columns.map((column) => rows.map((row) => row[column]));
      await db.executeQuery(CompiledQuery.raw(postgresText, parameters));
      return;
    }
    for (let start = 0; start < rows.length; start += SQLITE_ROWS_PER_INSERT) {
      const chunk = rows.slice(start, start + SQLITE_ROWS_PER_INSERT);
      const parameters: unknown[] = [];
      for (const row of chunk) for (const column of columns) parameters.push(row[column]);
      const text = (sqliteTexts[chunk.length] ??=
        `${head} values ${chunk.map(() => tuple).join()} ${onConflict}`);
      await db.executeQuery(CompiledQuery.raw(text, parameters));
    }
  };
}

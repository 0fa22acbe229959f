/**
 * Column types that behave alike on SQLite and PostgreSQL. Ids and JSON are `text`, and instants
 * are `bigint`, read as numbers. Names are camelCase in the database too, so raw SQL quotes them.
 */
import type { ColumnDefinitionBuilder, Kysely } from 'kysely';

export type Engine = 'sqlite' | 'postgres';

/** SQLite cannot bind a boolean, so a yes or no is a `smallint`. */
export type Flag = 0 | 1;

export const required = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder =>
  column.notNull();
export const primaryKey = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder =>
  column.notNull().primaryKey();

/** What a feature's `tables.ts` builds its tables with. */
export interface SchemaTools {
  schema: Kysely<unknown>['schema'];
  /** The column type for a `Uint8Array`. */
  bytes: 'blob' | 'bytea';
}

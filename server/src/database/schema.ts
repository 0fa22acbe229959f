/** Every table in the database. Each feature declares and creates its own in its `tables.ts`. */
import type { Kysely } from 'kysely';
import type { SchemaTools } from './columns.ts';
import { type CoreTables, createCoreTables } from './tables.ts';

export type Tables = CoreTables;

/** A handle to query with: `database.read`, or `write.db` inside a write. */
export type Queries = Kysely<Tables>;

/** Schema version 1. A table comes after those that it references. */
export const FIRST_SCHEMA: readonly ((tools: SchemaTools) => Promise<void>)[] = [createCoreTables];

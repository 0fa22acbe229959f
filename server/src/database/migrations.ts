/** Brings a database to this release's schema, all or nothing, however many nodes start at once. */
import { sql } from 'kysely';
import type { Engine, SchemaTools } from './columns.ts';
import { FIRST_SCHEMA, type Queries } from './schema.ts';

/** Entry n takes the schema from version n to version n + 1. Released entries never change. */
const MIGRATIONS = [FIRST_SCHEMA];

export const SCHEMA_VERSION = MIGRATIONS.length;

const MIGRATION_LOCK = 0x62_75_6c_6b;

export class NewerSchemaError extends Error {
  constructor(found: number) {
    super(
      `The database has schema version ${found}, and this release knows only up to ` +
        `${SCHEMA_VERSION}. Run the newer release, or restore a backup made by this one.`,
    );
    this.name = 'NewerSchemaError';
  }
}

export async function migrate(db: Queries, engine: Engine): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    if (engine === 'postgres') {
      await sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`.execute(transaction);
    }
    await sql`create table if not exists "schemaVersions" (version integer primary key)`.execute(
      transaction,
    );
    const { rows } = await sql<{ version: number | null }>`
      select max(version) as version from "schemaVersions"`.execute(transaction);
    const found = rows[0]?.version ?? 0;
    if (found > SCHEMA_VERSION) throw new NewerSchemaError(found);

    const tools: SchemaTools = {
      schema: transaction.schema,
      bytes: engine === 'postgres' ? 'bytea' : 'blob',
    };
    for (const [index, steps] of MIGRATIONS.entries()) {
      if (index < found) continue;
      for (const step of steps) await step(tools);
      await sql`insert into "schemaVersions" values (${index + 1})`.execute(transaction);
    }
  });
}

/** Copies a server's contents between engines, a few rows at a time. */
import { Refusal } from '@bulkhead/protocol/errors';
import { sql } from 'kysely';
import type { BlobStore } from '../blobs/blobStore.ts';
import type { Queries, Tables } from '../database/schema.ts';
import type { Source } from '../database/write.ts';

/** With the widest table, still under either engine's limit on parameters. */
const ROWS_PER_STEP = 500;

export type TableName = keyof Tables;
type Row = Record<string, unknown>;

/** These describe running processes, or the database itself. */
const NEVER_COPIED = new Set(['schemaVersions', 'pendingEvents', 'jobRuns', 'onlinePeople']);

const tablesIn = async (db: Queries): Promise<Set<string>> =>
  new Set((await db.introspection.getTables()).map(({ name }) => name));

/** `source.db` must be a transaction, for a cursor and so that all tables are of one moment. */
async function* rowsOf({ db, engine }: Source, table: string): AsyncGenerator<Row[]> {
  const everything = db.selectFrom(table as TableName).selectAll();
  if (engine === 'postgres') {
    await sql`declare copied no scroll cursor for ${everything}`.execute(db);
    for (;;) {
      const { rows } = await sql<Row>`fetch ${sql.lit(ROWS_PER_STEP)} from copied`.execute(db);
      if (rows.length === 0) return void (await sql`close copied`.execute(db));
      yield rows;
    }
  }
  let rows: Row[] = [];
  for await (const row of everything.stream()) {
    if (rows.push(row) < ROWS_PER_STEP) continue;
    yield rows;
    rows = [];
  }
  yield rows;
}

/** Returns how many rows it copied. */
export async function copyTables(
  source: Source,
  target: Queries,
  keeps: (table: TableName, row: Row) => boolean = () => true,
): Promise<number> {
  // A PostgreSQL database may hold other programs' tables too.
  const ours = (await tablesIn(source.db)).intersection(await tablesIn(target));
  let copied = 0;
  for (const name of ours.difference(NEVER_COPIED)) {
    const table = name as TableName;
    await target.deleteFrom(table).execute();
    for await (const rows of rowsOf(source, table)) {
      const kept = rows.filter((row) => keeps(table, row));
      if (kept.length > 0) await target.insertInto(table).values(kept).execute();
      copied += kept.length;
    }
  }
  return copied;
}

/** Those that `db` says can still be fetched. One that was deleted meanwhile is passed over. */
export async function copyBlobs(
  db: Queries,
  stores: { from: BlobStore; to: BlobStore },
  now: number,
): Promise<{ copied: number; missing: number }> {
  const attachments = await db
    .selectFrom('attachments')
    .select(['id', 'sizeBytes'])
    .where('state', 'in', ['uploaded', 'attached'])
    .where((row) => row('dropAt', 'is', null).or('dropAt', '>', now))
    .execute();
  let copied = 0;
  for (const { id, sizeBytes } of attachments) {
    const bytes = await stores.from.get(id);
    if (!bytes) continue;
    await stores.to.put(id, sizeBytes, bytes);
    copied++;
  }
  return { copied, missing: attachments.length - copied };
}

export async function requireEmpty(db: Queries): Promise<void> {
  const occupant = await db
    .selectFrom('workspaces')
    .select('code')
    .union(db.selectFrom('workspacePointers').select('code'))
    .executeTakeFirst();
  if (!occupant) return;
  throw new Refusal(
    'invalid_request',
    `The database already holds "${occupant.code}". Point BULKHEAD_DATA or DATABASE_URL at an empty one.`,
  );
}

export const describeCopy = (rows: number, files: { copied: number; missing: number }): string =>
  `${rows} rows and ${files.copied} files` +
  (files.missing > 0 ? ` (${files.missing} more files were no longer there)` : '');

/** Copies a running server as of one moment. */
import { existsSync } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Refusal } from '@bulkhead/protocol/errors';
import { sql } from 'kysely';
import { blobFolderOf } from '../blobs/blobStore.ts';
import { openDiskStore } from '../blobs/disk.ts';
import { prepareDataDirectory, SERVER_SECRET_FILE } from '../config/dataDirectory.ts';
import type { Database } from '../database/database.ts';
import { migrate } from '../database/migrations.ts';
import type { Queries } from '../database/schema.ts';
import { openSqlite } from '../database/sqlite.ts';
import type { CoreServices } from '../services.ts';
import { copyBlobs, copyTables, describeCopy, type TableName } from './copy.ts';
import { backupFileIn, sealBackup } from './folder.ts';

/** Each of these may be used up, withdrawn or over before the backup is restored. */
const VOIDED: TableName[] = [
  'tokens',
  'invites',
  'passcodes',
  'oneTimePrekeys',
  'allowances',
  'parcels',
  'liveCalls',
  'liveCallSeats',
];
const CIPHERTEXT_KINDS: unknown[] = ['message', 'title', 'control'];

/** With no message in a backup, none can come back after its deletion. Senders repeat the rest. */
const belongsInBackup = (table: TableName, { kind }: Record<string, unknown>): boolean =>
  table === 'mail' ? !CIPHERTEXT_KINDS.includes(kind) : !VOIDED.includes(table);

/** A read that takes no write lock, and sees nothing committed after it began. */
const inSnapshot = <Result>(
  { read, engine }: Database,
  work: (db: Queries) => Promise<Result>,
): Promise<Result> =>
  read.transaction().execute(async (db) => {
    if (engine === 'postgres') {
      await sql`set transaction isolation level repeatable read, read only`.execute(db);
    }
    return work(db);
  });

async function fill(services: CoreServices, folder: string): Promise<string> {
  const { config, database, blobs, clock, log } = services;
  const backedUpAt = clock.now();
  const copy = openSqlite(backupFileIn(folder), log);
  let summary: string;
  try {
    await migrate(copy.writer, copy.engine);
    const rows = await copy.writer
      .transaction()
      .execute((target) =>
        inSnapshot(database, (db) =>
          copyTables({ db, engine: database.engine }, target, belongsInBackup),
        ),
      );
    const to = openDiskStore(blobFolderOf({ dataDirectory: folder }));
    summary = describeCopy(rows, await copyBlobs(copy.reader, { from: blobs, to }, backedUpAt));
  } finally {
    await copy.close();
  }
  const secret = prepareDataDirectory(config);
  await writeFile(join(folder, SERVER_SECRET_FILE), secret, { mode: 0o600, flush: true });
  await sealBackup(folder, backedUpAt);
  return summary;
}

/** Returns a description of what it copied. A failure leaves no folder behind. */
export async function backUp(services: CoreServices, folder: string): Promise<string> {
  if (existsSync(folder)) {
    throw new Refusal('invalid_request', `${folder} already exists. Name a new folder.`);
  }
  if (
    !(await services.database.read.selectFrom('workspaceCounters').selectAll().executeTakeFirst())
  ) {
    throw new Refusal('not_found', 'The database is empty. Check BULKHEAD_DATA and DATABASE_URL.');
  }
  await mkdir(folder, { recursive: true, mode: 0o700 });
  try {
    return await fill(services, folder);
  } catch (error) {
    await rm(folder, { recursive: true, force: true });
    throw error;
  }
}

/** Fills an empty server from a backup, or from the data folder of a stopped one. */
import { existsSync } from 'node:fs';
import { chmod, copyFile, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Refusal } from '@bulkhead/protocol/errors';
import Sqlite from 'better-sqlite3';
import { asAdmin } from '../admin/adminWrite.ts';
import { blobFolderOf } from '../blobs/blobStore.ts';
import { openDiskStore } from '../blobs/disk.ts';
import { ConfigError, databaseFileIn } from '../config/config.ts';
import { SERVER_SECRET_FILE } from '../config/dataDirectory.ts';
import { WHOLE_SERVER } from '../database/database.ts';
import { migrate } from '../database/migrations.ts';
import { openSqlite } from '../database/sqlite.ts';
import type { Write } from '../database/write.ts';
import type { CoreServices } from '../services.ts';
import { copyBlobs, copyTables, describeCopy, requireEmpty } from './copy.ts';
import { backupFileIn, checkBackup } from './folder.ts';

/** Stored credentials are sealed under the secret, so it has to come along. */
async function adoptSecret({ config }: CoreServices, folder: string): Promise<void> {
  const file = join(folder, SERVER_SECRET_FILE);
  if (!existsSync(file)) return;
  const secret = (await readFile(file, 'utf8')).trim();
  if (config.serverSecret === null) {
    const own = join(config.dataDirectory, SERVER_SECRET_FILE);
    await writeFile(own, secret, { mode: 0o600, flush: true });
  } else if (config.serverSecret !== secret) {
    throw new ConfigError([`SERVER_SECRET must be the one in ${file}`]);
  }
}

/** The rows go last and in one write, so after a failure the server is still empty. */
async function load(
  services: CoreServices,
  { folder, file }: { folder: string; file: string },
  finish?: (write: Write) => Promise<void>,
): Promise<string> {
  const { database, blobs, clock, log } = services;
  await requireEmpty(database.read);
  await adoptSecret(services, folder);
  const source = openSqlite(file, log);
  try {
    await migrate(source.writer, source.engine);
    const from = openDiskStore(blobFolderOf({ dataDirectory: folder }));
    const isInPlace = !services.config.s3 && folder === services.config.dataDirectory;
    const files = isInPlace
      ? { copied: 0, missing: 0 }
      : await copyBlobs(source.reader, { from, to: blobs }, clock.now());
    const rows = await database.write(WHOLE_SERVER, async (write) => {
      await requireEmpty(write.db);
      const copied = await copyTables({ db: source.reader, engine: source.engine }, write.db);
      await finish?.(write);
      return copied;
    });
    return describeCopy(rows, files);
  } finally {
    await source.close();
  }
}

async function startEpochs({ db, now }: Write, backedUpAt: number): Promise<void> {
  await db.updateTable('devices').set({ pushToken: null }).execute();
  await db.deleteFrom('restores').execute();
  for (const { id, epoch } of await db.selectFrom('workspaces').selectAll().execute()) {
    // From the clock, since restoring one backup twice must give two epochs.
    const next = { epoch: Math.max(epoch + 1, now) };
    await db.updateTable('workspaces').set(next).where('id', '=', id).execute();
    const restore = { workspaceId: id, backedUpAt, restoredAt: now, held: 1 } as const;
    await db.insertInto('restores').values(restore).execute();
  }
}

/** Returns a description of what it copied. Every workspace is then held. */
export async function restore(services: CoreServices, folder: string): Promise<string> {
  const { config, database } = services;
  const backedUpAt = await checkBackup(folder);
  // An older release's backup is migrated first, and the backup itself must stay as it is.
  const scratch = await mkdtemp(join(config.dataDirectory, 'restore-'));
  const file = backupFileIn(scratch);
  try {
    await copyFile(backupFileIn(folder), file);
    await chmod(file, 0o600);
    const summary = await load(services, { folder, file }, (write) =>
      startEpochs(write, backedUpAt),
    );
    const detail = { backedUp: new Date(backedUpAt).toISOString(), step: 'restored' };
    for (const { id } of await database.read.selectFrom('workspaces').select('id').execute()) {
      await asAdmin(services, { workspaceId: id, userId: null }, ({ audit }) =>
        audit({ action: 'workspace.restore', detail }),
      );
    }
    return summary;
  } finally {
    await rm(scratch, { recursive: true });
  }
}

/** SQLite grants this lock only while no other process has the file open. */
function requireStopped(file: string): void {
  const connection = new Sqlite(file, { timeout: 0 });
  try {
    connection.exec('pragma locking_mode = exclusive; begin exclusive; commit');
  } catch (error) {
    if (!(error instanceof Sqlite.SqliteError) || error.code !== 'SQLITE_BUSY') throw error;
    throw new Refusal('invalid_request', `${file} is in use. Stop the server first.`);
  } finally {
    connection.close();
  }
}

/** Nothing is lost, so sessions, waiting messages and the epoch all carry on. */
export async function moveIn(services: CoreServices, folder: string): Promise<string> {
  if (services.database.engine !== 'postgres') {
    throw new ConfigError(['DATABASE_URL must name the PostgreSQL database to move to']);
  }
  const file = databaseFileIn(folder);
  if (!existsSync(file)) throw new Refusal('not_found', `${folder} is not a data folder.`);
  requireStopped(file);
  return load(services, { folder, file });
}

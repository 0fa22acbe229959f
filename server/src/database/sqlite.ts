import { once } from 'node:events';
import { extname } from 'node:path';
import { Worker } from 'node:worker_threads';
import { sql, Kysely, SqliteDialect, type SqliteDatabase } from 'kysely';
import Sqlite from 'better-sqlite3';
import { LRUCache } from 'lru-cache';
import type { Logger } from 'pino';
import { decodeEvents, encodeEvents } from '../cluster/events.ts';
import type { Queries } from './schema.ts';
import type { EventListener, Storage } from './storage.ts';

/** How soon a change made by the operator's CLI reaches connected devices. */
const EVENT_POLL_MS = 100;
const CACHED_STATEMENTS = 500;
const BUSY_TIMEOUT_MS = 30_000;
/** Beside this file, both as source and in the built package. */
const VACUUM_PROGRAM = new URL(`sqliteVacuum${extname(import.meta.url)}`, import.meta.url);

/** Kysely prepares a statement for every query, which costs more than running most of them. */
function reusingStatements(connection: Sqlite.Database): SqliteDatabase {
  const statements = new LRUCache<string, Sqlite.Statement>({
    max: CACHED_STATEMENTS,
    memoMethod: (text) => connection.prepare(text),
  });
  return {
    // A pragma takes effect when it is prepared.
    prepare: (text) =>
      text.startsWith('pragma') ? connection.prepare(text) : statements.memo(text),
    close: () => connection.close(),
    get inTransaction() {
      return connection.inTransaction;
    },
  };
}

function connect(file: string, pragmas: string[]): Queries {
  const connection = new Sqlite(file, { timeout: BUSY_TIMEOUT_MS });
  for (const pragma of pragmas) connection.pragma(pragma);
  return new Kysely({ dialect: new SqliteDialect({ database: reusingStatements(connection) }) });
}

/** Reads have a connection of their own, so they never wait for a write or see an open one. */
export function openSqlite(file: string, log: Logger): Storage {
  const writer = connect(file, [
    'journal_mode = WAL',
    // Each message dirties a random page of an index, and rarer checkpoints copy it less often.
    'wal_autocheckpoint = 8000',
    // In WAL mode the default does not fsync a commit.
    'synchronous = FULL',
    'secure_delete = ON',
    'foreign_keys = ON',
    'temp_store = MEMORY',
  ]);
  const reader = connect(file, ['query_only = ON', 'temp_store = MEMORY']);
  let poll: NodeJS.Timeout | undefined;

  async function collectEvents(listener: EventListener): Promise<void> {
    if (!(await reader.selectFrom('pendingEvents').select('events').executeTakeFirst())) return;
    const batches = await writer.deleteFrom('pendingEvents').returning('events').execute();
    for (const { events } of batches) listener.onEvents(decodeEvents(events));
  }

  return {
    engine: 'sqlite',
    reader,
    writer,
    async announce(db, events) {
      // One server owns the file, so the listening process has nobody to tell.
      if (poll) return;
      await db
        .insertInto('pendingEvents')
        .values({ events: encodeEvents(events) })
        .execute();
    },
    async listen(listener) {
      poll = setInterval(() => {
        collectEvents(listener).catch((err: unknown) => log.error({ err }, 'Event poll failed'));
      }, EVENT_POLL_MS).unref();
      await writer.deleteFrom('pendingEvents').execute();
    },
    async checkpoint() {
      // Waiting for another process's read, such as a backup, would stop this whole process.
      await writer.connection().execute(async (db) => {
        await sql`pragma busy_timeout = 0`.execute(db);
        try {
          await sql`pragma wal_checkpoint(TRUNCATE)`.execute(db);
        } finally {
          await sql`pragma busy_timeout = ${sql.lit(BUSY_TIMEOUT_MS)}`.execute(db);
        }
      });
    },
    async vacuum() {
      // Holding the writer makes writes wait in their queue, where they block nothing else.
      await writer.connection().execute(async () => {
        const workerData = { file, timeout: BUSY_TIMEOUT_MS };
        await once(new Worker(VACUUM_PROGRAM, { workerData }), 'exit');
      });
    },
    async close() {
      clearInterval(poll);
      // Kysely closes only a connection that it has used.
      for (const db of [reader, writer]) {
        await sql`select 1`.execute(db);
        await db.destroy();
      }
    },
  };
}

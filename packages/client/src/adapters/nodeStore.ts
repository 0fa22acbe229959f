import { DatabaseSync } from 'node:sqlite';
import type { OrderedStore } from '../platform.ts';

type Entry = { key: string; value: Uint8Array };

export function openNodeStore(file: string): OrderedStore {
  const database = new DatabaseSync(file);
  // Exclusive, because two engines on one store would use the same message keys twice.
  // A rowid table, because `secure_delete` leaves copies in the inner pages of one without.
  database.exec(`
    PRAGMA locking_mode = EXCLUSIVE;
    PRAGMA journal_mode = WAL;
    PRAGMA synchronous = FULL;
    PRAGMA secure_delete = ON;
    CREATE TABLE IF NOT EXISTS entries (key TEXT PRIMARY KEY, value BLOB NOT NULL);
  `);
  const select = database.prepare('SELECT value FROM entries WHERE key = ?');
  const between = 'SELECT key, value FROM entries WHERE key >= ? AND key < ? ORDER BY key';
  const ascending = database.prepare(`${between} LIMIT ?`);
  const descending = database.prepare(`${between} DESC LIMIT ?`);
  const upsert = database.prepare(
    'INSERT INTO entries VALUES (?, ?) ON CONFLICT (key) DO UPDATE SET value = excluded.value',
  );
  const remove = database.prepare('DELETE FROM entries WHERE key = ?');

  return {
    get: async (keys) => keys.map((key) => (select.get(key) as Entry | undefined)?.value),
    range: async ({ from, to, limit = -1, reverse }) =>
      ((reverse ? descending : ascending).all(from, to, limit) as Entry[]).map((entry) => [
        entry.key,
        entry.value,
      ]),
    async write(writes) {
      database.exec('BEGIN');
      try {
        for (const [key, value] of writes) {
          if (value) upsert.run(key, value);
          else remove.run(key);
        }
        database.exec('COMMIT');
      } finally {
        if (database.isTransaction) database.exec('ROLLBACK');
      }
    },
    scrub: async () => database.exec('PRAGMA wal_checkpoint(TRUNCATE)'),
    close: async () => database.close(),
  };
}

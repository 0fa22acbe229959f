import type { OrderedStore } from '@bulkhead/client/platform';
import { open, type Scalar, type SQLBatchTuple } from '@op-engineering/op-sqlite';
import { deleteAllSecrets } from './secrets';

const STORE_VERSION = 1;

/** Under Library on iOS, where AppDelegate keeps this folder out of backups. */
const FOLDER = 'Application Support';

// A rowid table: secure_delete can miss copies of rows that lie inside an index's pages.
const CREATE = 'CREATE TABLE entries (key TEXT PRIMARY KEY, value BLOB NOT NULL)';
const GET = 'SELECT key, value FROM entries WHERE key IN (SELECT value FROM json_each(?))';
const RANGE = 'SELECT key, value FROM entries WHERE key >= ? AND key < ? ORDER BY key';
const PUT = 'INSERT OR REPLACE INTO entries VALUES (?, ?)';
const DELETE = 'DELETE FROM entries WHERE key = ?';

const toBytes = (blob: Scalar | undefined): Uint8Array => new Uint8Array(blob as ArrayBuffer);

export async function openStore(): Promise<OrderedStore> {
  const database = open({ name: 'bulkhead.sqlite', location: FOLDER });
  const select = async (query: string, values?: Scalar[]): Promise<Scalar[][]> =>
    (await database.executeRaw(query, values)).rawRows;

  for (const setting of ['journal_mode = WAL', 'synchronous = FULL', 'secure_delete = ON']) {
    await select(`PRAGMA ${setting}`);
  }

  const version = Number((await select('PRAGMA user_version'))[0]?.[0]);
  if (version > STORE_VERSION) throw new Error('A newer version of the app wrote this store');
  if (version === 0) {
    // iOS keeps the keychain of an app that was deleted. A new store must not inherit its token.
    await deleteAllSecrets();
    await database.executeBatch([[CREATE], [`PRAGMA user_version = ${STORE_VERSION}`]]);
  }

  return {
    async get(keys) {
      const rows = await select(GET, [JSON.stringify(keys)]);
      const found = new Map(rows.map(([key, value]) => [key, toBytes(value)]));
      return keys.map((key) => found.get(key));
    },
    async range({ from, to, limit = -1, reverse }) {
      const rows = await select(`${RANGE} ${reverse ? 'DESC' : 'ASC'} LIMIT ?`, [from, to, limit]);
      return rows.map(([key, value]) => [key as string, toBytes(value)]);
    },
    async write(writes) {
      if (writes.length === 0) return;
      await database.executeBatch(
        writes.map(([key, value]): SQLBatchTuple =>
          value ? [PUT, [key, value]] : [DELETE, [key]],
        ),
      );
    },
    async scrub() {
      await select('PRAGMA wal_checkpoint(TRUNCATE)');
    },
    close: () => database.closeAsync(),
  };
}

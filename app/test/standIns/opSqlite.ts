/** op-sqlite's interface over a real SQLite, with its way of returning blobs as ArrayBuffers. */
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { phone } from './phone';

const asReturned = (value) => (ArrayBuffer.isView(value) ? Uint8Array.from(value).buffer : value);

export function open({ name, location }) {
  const folder = join(phone.folder(), location);
  mkdirSync(folder, { recursive: true });
  const database = new DatabaseSync(join(folder, name));
  return {
    async executeRaw(query, values = []) {
      const rows = database.prepare(query).all(...values);
      return { rawRows: rows.map((row) => Object.values(row).map(asReturned)) };
    },
    async executeBatch(commands) {
      database.exec('BEGIN');
      try {
        for (const [query, values = []] of commands) database.prepare(query).run(...values);
        database.exec('COMMIT');
      } finally {
        if (database.isTransaction) database.exec('ROLLBACK');
      }
    },
    closeAsync: async () => database.close(),
  };
}

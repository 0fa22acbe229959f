/** A worker thread's whole program. On the main thread it would stop every socket until it ended. */
import { workerData } from 'node:worker_threads';
import Sqlite from 'better-sqlite3';

const { file, timeout } = workerData as { file: string; timeout: number };
const connection = new Sqlite(file, { timeout });
try {
  connection.pragma('synchronous = FULL');
  connection.pragma('secure_delete = ON');
  connection.exec('vacuum');
  // The log is now as large as the database, and this thread has the time to empty it.
  connection.pragma('wal_checkpoint(TRUNCATE)');
} finally {
  connection.close();
}

import { Refusal } from '@bulkhead/protocol/errors';

const DISK_FULL = /^(SQLITE_FULL|53100)$/;
/** A busy or failing file, a lost connection, and PostgreSQL short of resources or restarting. */
const PASSING = /^(SQLITE_(BUSY|IOERR).*|E(CONN.+|PIPE|TIMEDOUT|NOENT)|(08|53|57).{3}|25P03)$/;
/** The pg driver gives these no code. */
const CONNECTION_LOST = /^(Connection terminated|Client has encountered|timeout exceeded when)/;

/** The refusal for a failure of the database itself. Any other error is returned unchanged. */
export function explainFailure(error: unknown): unknown {
  if (!(error instanceof Error) || error instanceof Refusal) return error;
  const code = 'code' in error ? String(error.code) : '';
  if (DISK_FULL.test(code)) {
    return new Refusal('storage_full', 'The server has run out of disk space.');
  }
  if (PASSING.test(code) || CONNECTION_LOST.test(error.message)) {
    return new Refusal('unavailable', 'The database is not available. Try again.');
  }
  return error;
}

import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { PostgresChannel } from '../cluster/postgresChannel.ts';
import type { Queries } from './schema.ts';
import type { Storage } from './storage.ts';

const CONNECT_TIMEOUT_MS = 10_000;
/** A node that hangs inside a write would otherwise hold its workspace's lock for ever. */
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

export function openPostgres(url: string, log: Logger): Storage {
  const types = new pg.TypeOverrides();
  // Every bigint here is an instant, a count or a sequence number, all far below 2^53.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const config: pg.ClientConfig = {
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
    types,
  };

  function connect(): Queries {
    const pool = new pg.Pool(config);
    pool.on('error', (err) => log.warn({ err }, 'An idle database connection was lost'));
    // The query in progress reports the loss. Without a listener it would also end the process.
    pool.on('connect', (client) => client.on('error', () => undefined));
    return new Kysely({ dialect: new PostgresDialect({ pool }) });
  }

  // Separate pools, so that writes waiting for a lock cannot use up the connections for reads.
  const reader = connect();
  const writer = connect();
  const channel = new PostgresChannel(config, log);

  return {
    engine: 'postgres',
    reader,
    writer,
    announce: (db, events) => channel.announce(db, events),
    listen: (listener) => channel.listen(listener),
    checkpoint: () => Promise.resolve(),
    vacuum: () => Promise.resolve(),
    async close() {
      await Promise.all([channel.close(), reader.destroy(), writer.destroy()]);
    },
  };
}

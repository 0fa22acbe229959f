/** Carries batches of events between nodes over LISTEN and NOTIFY, which store nothing on disk. */
import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Queries } from '../database/schema.ts';
import type { EventListener } from '../database/storage.ts';
import { type ClusterEvent, decodeEvents, encodeEvents } from './events.ts';

const CHANNEL = 'bulkhead';
/** In base64 and behind its header, this stays under NOTIFY's limit of 8,000 bytes. */
const PIECE_BYTES = 5880;
const RECONNECT_MS = 250;

export class PostgresChannel {
  readonly #origin = randomUUID();
  readonly #config: pg.ClientConfig;
  readonly #log: Logger;
  #client: pg.Client | undefined;
  #retry: NodeJS.Timeout | undefined;
  #closed = false;

  constructor(config: pg.ClientConfig, log: Logger) {
    this.#config = config;
    this.#log = log;
  }

  /** One statement, whose notifications PostgreSQL delivers together and in order. */
  async announce(db: Queries, events: ClusterEvent[]): Promise<void> {
    const bytes = Buffer.from(encodeEvents(events));
    const count = Math.ceil(bytes.length / PIECE_BYTES);
    const pieces = Array.from({ length: count }, (_, index) => {
      const text = bytes.toString('base64', index * PIECE_BYTES, (index + 1) * PIECE_BYTES);
      return `${this.#origin} ${count - index - 1} ${text}`;
    });
    await sql`select pg_notify(${CHANNEL}, piece) from unnest(${pieces}::text[]) piece`.execute(db);
  }

  async listen(listener: EventListener): Promise<void> {
    const client = new pg.Client(this.#config);
    this.#client = client;
    let pieces: Buffer[] = [];
    client.on('error', (err) => this.#log.warn({ err }, 'The cluster channel was lost'));
    client.on('notification', ({ payload = '' }) => {
      const [origin, remaining, text = ''] = payload.split(' ');
      if (origin === this.#origin) return;
      pieces.push(Buffer.from(text, 'base64'));
      if (remaining !== '0') return;
      const events = Buffer.concat(pieces);
      pieces = [];
      listener.onEvents(decodeEvents(events));
    });
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    client.once('end', () => this.#reconnect(listener));
  }

  #reconnect(listener: EventListener): void {
    if (this.#closed) return;
    this.#retry = setTimeout(() => {
      this.listen(listener).then(
        () => listener.onGap(),
        () => this.#reconnect(listener),
      );
    }, RECONNECT_MS);
  }

  async close(): Promise<void> {
    this.#closed = true;
    clearTimeout(this.#retry);
    await this.#client?.end();
  }
}

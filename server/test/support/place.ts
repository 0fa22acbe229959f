/** An empty data folder and database: SQLite, or a new one on the PostgreSQL at TEST_DATABASE_URL. */
import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { type Environment, readConfig } from '../../src/config/config.ts';
import type { DatabaseLocation } from '../../src/database/database.ts';

const IN_MEMORY = '/dev/shm';

export interface Place {
  dataDirectory: string;
  location: DatabaseLocation;
  /** Settings that put a server or a command here, on free ports, with no flood limit. */
  env: Environment;
  remove(): Promise<void>;
}

export async function runOn(url: string, statement: string): Promise<pg.QueryResult> {
  const client = new pg.Client(url);
  await client.connect();
  return client.query(statement).finally(() => client.end());
}

/**
 * Pass null for SQLite whatever the environment says. In a place that is not durable, commits do
 * not wait for the disk: for long tests in which nothing crashes.
 */
export async function createPlace(
  postgresUrl: string | null = process.env.TEST_DATABASE_URL || null,
  { isDurable = true } = {},
): Promise<Place> {
  const dataDirectory = await mkdtemp(join(isDurable ? tmpdir() : IN_MEMORY, 'bulkhead-'));
  const name = `bulkhead_${randomBytes(8).toString('hex')}`;
  const env: Environment = {
    BULKHEAD_DATA: dataDirectory,
    // Not the checkout's own build, which may or may not be there.
    APP_DIRECTORY: join(dataDirectory, 'no-app'),
    PORT: '0',
    RELAY_PORT: '0',
    PUBLIC_REQUESTS_PER_MINUTE: '1000000000',
    DEVICE_REQUESTS_PER_MINUTE: '1000000000',
  };
  if (postgresUrl) {
    await runOn(postgresUrl, `create database ${name}`);
    if (!isDurable) await runOn(postgresUrl, `alter database ${name} set synchronous_commit = off`);
    env.DATABASE_URL = Object.assign(new URL(postgresUrl), { pathname: name }).href;
    env.SERVER_SECRET = randomBytes(32).toString('hex');
  }
  return {
    dataDirectory,
    env,
    location: readConfig(env).database,
    async remove() {
      await rm(dataDirectory, { recursive: true, force: true });
      if (postgresUrl) await runOn(postgresUrl, `drop database if exists ${name} with (force)`);
    },
  };
}

import { readFile } from 'node:fs/promises';
import { setImmediate } from 'node:timers/promises';
import { Refusal } from '@bulkhead/protocol/errors';
import { sql } from 'kysely';
import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { topic } from '../../src/cluster/bus.ts';
import { bulkInsert, isOneOf } from '../../src/database/bulk.ts';
import { type Database, openDatabase, readCounters } from '../../src/database/database.ts';
import { NewerSchemaError, SCHEMA_VERSION } from '../../src/database/migrations.ts';
import type { Write } from '../../src/database/write.ts';
import { outcomeOf } from '../support/api.ts';
import { TestClock } from '../support/clock.ts';
import { createPlace } from '../support/place.ts';

const NEWS = topic<string>('news');

async function setUp(postgresUrl?: null) {
  const place = await createPlace(postgresUrl);
  onTestFinished(() => place.remove());
  async function open(): Promise<Database> {
    const database = await openDatabase(place.location, {
      clock: new TestClock(),
      log: pino({ level: 'silent' }),
    });
    onTestFinished(() => database.close());
    return database;
  }
  return { place, open, database: await open() };
}

const store = ({ db }: Write, name: string) =>
  db.insertInto('jobRuns').values({ name, startedAt: 0 }).execute();
const stored = async ({ read }: Database) =>
  (await read.selectFrom('jobRuns').select('name').orderBy('name').execute()).map(
    ({ name }) => name,
  );

test('a write that lingers keeps its place, and commits with the next one or alone', async () => {
  const { database } = await setUp();
  const order: string[] = [];
  const job = (name: string) => async (write: Write) => (order.push(name), write.db);
  const [first, second] = await Promise.all([
    database.writeSoon('firm', job('lingering')),
    database.write('firm', job('urgent')),
  ]);
  expect(order).toEqual(['lingering', 'urgent']);
  expect(first).toBe(second);
  await database.writeSoon('firm', (write) => store(write, 'alone'));
  expect(await stored(database)).toEqual(['alone']);
});

test('reads go on during a vacuum, and a write waits for it', async () => {
  const { database } = await setUp(null);
  await database.write('firm', (write) => store(write, 'before'));
  const happened: string[] = [];
  const vacuum = database.vacuum().then(() => happened.push('vacuumed'));
  const write = database
    .write('firm', (it) => store(it, 'during'))
    .then(() => happened.push('written'));
  await setImmediate();
  expect(await stored(database)).toEqual(['before']);
  expect(happened).toEqual([]);
  await Promise.all([vacuum, write]);
  expect(await stored(database)).toEqual(['before', 'during']);
});

test('bulk statements keep text as it is', async () => {
  const { database } = await setUp();
  const names = ['NULL', 'a "quote"', 'back\\slash\\', '{brace,comma}', 'line\nbreak', '', 'ünï'];
  const insertRuns = bulkInsert('jobRuns', { name: 'text', startedAt: 'bigint' });
  const found = await database.write('firm', async (write) => {
    await insertRuns(
      write,
      [...names, 'other'].map((name) => ({ name, startedAt: 0 })),
    );
    return write.db
      .selectFrom('jobRuns')
      .select('name')
      .where(isOneOf(write, 'name', names))
      .execute();
  });
  expect(found.map(({ name }) => name).toSorted()).toEqual(names.toSorted());
});

test('a job that fails leaves no trace and harms no other job of its batch', async () => {
  const { database } = await setUp();
  const happened: string[] = [];
  database.bus.subscribe(NEWS, (name) => void happened.push(`published ${name}`));
  const job = (name: string, finish?: (write: Write) => unknown) =>
    database.write('firm', async (write) => {
      await store(write, name);
      write.counters.organisationVersion++;
      write.publish(NEWS, name);
      write.afterCommit(() => happened.push(`committed ${name}`));
      write.onRollback(() => happened.push(`undid ${name}`));
      await finish?.(write);
    });

  const results = await Promise.allSettled([
    job('a'),
    job('b', () => Promise.reject(new Refusal('forbidden'))),
    job('c', (write) => store(write, 'a')),
    job('d'),
  ]);
  expect(results.map(({ status }) => status)).toEqual([
    'fulfilled',
    'rejected',
    'rejected',
    'fulfilled',
  ]);
  expect(await stored(database)).toEqual(['a', 'd']);
  expect(await readCounters(database.read, 'firm')).toMatchObject({ organisationVersion: 2 });
  expect(happened).toEqual([
    'undid b',
    'undid c',
    'committed a',
    'committed d',
    'published a',
    'published d',
  ]);
});

test('a read sees nothing of an open write and does not wait for it', async () => {
  const { database } = await setUp();
  const during = await database.write('firm', async (write) => {
    await store(write, 'a');
    return stored(database);
  });
  expect([during, await stored(database)]).toEqual([[], ['a']]);
});

test('the server hears what another process commits, and works from its counters', async () => {
  const { database: server, open } = await setUp();
  const heard: string[] = [];
  server.bus.subscribe(NEWS, (text) => void heard.push(text));
  await server.bus.listen();
  await (
    await open()
  ).write('firm', async (write) => {
    write.counters.organisationVersion = 7;
    write.publish(NEWS, 'from the command line');
  });
  expect(await server.write('firm', async ({ counters }) => counters.organisationVersion)).toBe(7);
  await expect.poll(() => heard).toEqual(['from the command line']);
});

test('a database from a newer release is refused', async () => {
  const { database, open } = await setUp();
  await database.write('firm', ({ db }) =>
    sql`insert into "schemaVersions" values (${SCHEMA_VERSION + 1})`.execute(db),
  );
  await expect(open()).rejects.toThrow(NewerSchemaError);
});

test('a full disk refuses the whole batch, loses nothing acknowledged, and passes', async () => {
  const { database } = await setUp(null);
  const limitPages = (pages: number) =>
    database.write('firm', ({ db }) => sql`pragma max_page_count = ${sql.lit(pages)}`.execute(db));
  const save = (name: string) => outcomeOf(database.write('firm', (write) => store(write, name)));
  await save('before');
  await limitPages(1);
  expect(await Promise.all(['small', 'x'.repeat(100_000)].map(save))).toEqual([
    'storage_full',
    'storage_full',
  ]);
  await limitPages(1_000_000);
  await save('later');
  expect(await stored(database)).toEqual(['before', 'later']);
});

test('SQLite syncs each commit, and after a checkpoint no file holds a deleted row', async () => {
  const { database, place } = await setUp(null);
  const { file } = place.location as { file: string };
  const onDisk = async () =>
    Buffer.concat(await Promise.all([file, `${file}-wal`].map((path) => readFile(path))));
  const { rows } = await database.write('firm', ({ db }) => sql`pragma synchronous`.execute(db));
  expect(rows).toEqual([{ synchronous: 2 }]);

  await database.write('firm', (write) => store(write, 'a short-lived marker'));
  await database.checkpoint();
  expect((await onDisk()).includes('a short-lived marker')).toBe(true);
  await database.write('firm', ({ db }) => db.deleteFrom('jobRuns').execute());
  await database.checkpoint();
  expect((await onDisk()).includes('a short-lived marker')).toBe(false);
});

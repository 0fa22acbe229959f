import { appendFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { setTimeout as pause } from 'node:timers/promises';
import { generateDeviceKeys, removeFromRoster } from '@bulkhead/crypto';
import { nodePrimitives } from '@bulkhead/crypto/adapters/node';
import { RECOVERY_WINDOW_MS } from '@bulkhead/protocol/limits/restore';
import { restoreChain, restoreMessage, restoreRosters } from '@bulkhead/protocol/restore';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { admitDevice } from '../../src/devices/enrolment.ts';
import { issueToken } from '../../src/devices/tokens.ts';
import {
  between,
  connect,
  envelopesFor,
  headerFor,
  HOUR_MS,
  messageIdsOf,
  openOffice,
  sendDirect,
  setMembers,
} from '../messaging/office.ts';
import { RawSocket } from '../socket/rawSocket.ts';
import { apiAt, outcomeOf } from '../support/api.ts';
import { runCli } from '../support/cli.ts';
import { createPlace, type Place } from '../support/place.ts';
import { type Postgres, startPostgres } from '../support/postgres.ts';
import { type SeededDevice, seedWorkspace } from '../support/seed.ts';
import { startTestServer, type TestServer } from '../support/server.ts';
import { uploadFile } from '../walls/upload.ts';

const SECRET = { SERVER_SECRET: 'the same on the old server and the new' };
const PLAN = { groups: { legal: ['alice', 'bob', 'carol'], tax: ['dave'] } } as const;
/** Often enough to land within each step of a backup, without taking its core away. */
const SEND_EVERY_MS = 5;

let postgres: Postgres;
beforeAll(async () => void (postgres = await startPostgres()));
afterAll(() => postgres.close());

async function newPlace(engine: string): Promise<Place> {
  const place = await createPlace(engine === 'postgres' ? postgres.url : null, {
    isDurable: false,
  });
  onTestFinished(() => place.remove());
  return { ...place, env: { ...place.env, ...SECRET } };
}

async function serve(place: Place): Promise<TestServer> {
  const server = await startTestServer({ place });
  onTestFinished(() => server.close());
  return server;
}

function newFolder(): string {
  const parent = mkdtempSync(join(tmpdir(), 'bulkhead-backups-'));
  onTestFinished(() => rmSync(parent, { recursive: true }));
  return join(parent, 'latest');
}

async function succeeds({ env }: Place, ...args: string[]): Promise<void> {
  expect(await runCli(env, ...args)).toMatchObject({ code: 0, stderr: '' });
}

async function fails({ env }: Place, reason: string, ...args: string[]): Promise<void> {
  expect(await runCli(env, ...args)).toMatchObject({
    code: 1,
    stderr: expect.stringContaining(reason),
  });
}

async function signedInAgain({ services, url }: TestServer, device: SeededDevice) {
  const token = await services.database.write(device.workspaceId, (write) =>
    issueToken(write, device),
  );
  return connect({ url }, { ...device, ...apiAt(url, token), token });
}

test.each([
  ['sqlite', 'postgres'],
  ['postgres', 'sqlite'],
])('a backup of a busy %s server restores into %s, with no old way in', async (from, to) => {
  const old = await serve(await newPlace(from));
  const { alice, bob, workspace } = await openOffice(old, PLAN);
  const invited = await seedWorkspace(old, { people: ['erin'] });
  const fileId = await uploadFile(old.url, alice.token);
  const folder = newFolder();
  let isBackingUp = true;
  const backup = succeeds(old.place, 'backup', folder).finally(() => (isBackingUp = false));
  while (isBackingUp) await Promise.all([sendDirect(alice, bob), pause(SEND_EVERY_MS)]);
  await backup;
  const { ciphertext } = bob.socket.mailOf('message.send')[0]!;
  expect(readFileSync(join(folder, 'backup.sqlite')).includes(Buffer.from(ciphertext))).toBe(false);

  const place = await newPlace(to);
  await succeeds(place, 'restore', folder);
  const server = await serve(place);
  expect(await outcomeOf(RawSocket.connect(server.url, alice.token))).toBe('unauthenticated');
  expect(await outcomeOf(signedInAgain(server, alice))).toBe('unavailable');
  for (const table of ['invites', 'oneTimePrekeys'] as const) {
    expect(await server.services.database.read.selectFrom(table).selectAll().execute()).toEqual([]);
  }
  await succeeds(place, 'release', '--workspace', workspace.code, '--confirm');
  await succeeds(place, 'audit', 'verify', '--workspace', invited.code);
  const again = await signedInAgain(server, alice);
  expect(again.socket.greeting.epoch).toBeGreaterThan(alice.socket.greeting.epoch);
  await sendDirect(again, bob);
  expect(await buffer((await server.services.blobs.get(fileId))!)).toHaveLength(200);
});

test('a restore refuses a damaged backup, another secret and a database in use', async () => {
  const old = await serve(await newPlace('sqlite'));
  await openOffice(old, PLAN);
  const folder = newFolder();
  const empty = await newPlace('sqlite');
  await fails(empty, 'not a finished backup', 'restore', folder);
  await succeeds(old.place, 'backup', folder);
  await fails(old.place, 'already exists', 'backup', folder);
  await fails(old.place, 'already holds', 'restore', folder);
  const env = { ...empty.env, SERVER_SECRET: 'x'.repeat(32) };
  await fails({ ...empty, env }, 'SERVER_SECRET must be', 'restore', folder);
  appendFileSync(join(folder, 'backup.sqlite'), 'x');
  await fails(empty, 'damaged', 'restore', folder);
});

test('a move to PostgreSQL keeps sessions, waiting messages and files', async () => {
  const old = await serve(await newPlace('sqlite'));
  const { alice, bob } = await openOffice(old, PLAN);
  const fileId = await uploadFile(old.url, alice.token);
  await sendDirect(alice, bob);
  await bob.socket.waitForMail('message.send');
  const place = await newPlace('postgres');
  await fails(place, 'Stop the server first', 'move', old.place.dataDirectory);
  await old.stop();
  await succeeds(place, 'move', old.place.dataDirectory);

  const server = await serve(place);
  const moved = await connect(server, bob);
  await sendDirect(await connect(server, alice), bob);
  await moved.socket.waitForMail('message.send', 2);
  expect(messageIdsOf(moved)[0]).toBe(messageIdsOf(bob)[0]);
  expect(moved.socket.greeting.epoch).toBe(bob.socket.greeting.epoch);
  expect(await buffer((await server.services.blobs.get(fileId))!)).toHaveLength(200);
});

test('recovery lets nobody cross a wall, revive a message, unseat a manager or take an account', async () => {
  const old = await serve(await newPlace('sqlite'));
  const { workspace, ...people } = await openOffice(old, PLAN);
  const { alice, carol, dave } = people;
  const roster = await setMembers(alice, [alice, people.bob, carol]);
  const [folder, place] = [newFolder(), await newPlace('sqlite')];
  await succeeds(old.place, 'backup', folder);
  const sentAt = Date.now() - HOUR_MS;
  await succeeds(place, 'restore', folder);
  await succeeds(place, 'release', '--workspace', workspace.code, '--confirm');
  const server = await serve(place);
  const bob = await signedInAgain(server, people.bob);
  const repeat = (to: SeededDevice, header = {}, stamp = {}) =>
    outcomeOf(
      bob.socket.request(restoreMessage, {
        header: headerFor(between(bob, to), header),
        envelopes: envelopesFor([to]),
        ...{ sentAt, order: sentAt * 1000, ...stamp },
      }),
    );

  expect(await repeat(carol)).toBe('accepted');
  expect(await repeat(dave)).toBe('forbidden');
  expect(await repeat(carol, { retentionSeconds: 300 })).toBe('forbidden');
  expect(await repeat(carol, {}, { sentAt: Date.now() + HOUR_MS })).toBe('forbidden');

  const coup = await removeFromRoster(nodePrimitives, roster, [alice.userId], 'left', () => true);
  const entries = [{ entry: coup.bytes, authorChain: [] }];
  await bob.socket.request(restoreRosters, { chatId: roster.chatId, entries });
  const seats = server.services.database.read.selectFrom('chatSeats').select('userId');
  expect(await seats.where('chatId', '=', roster.chatId).execute()).toHaveLength(3);

  const theirs = server.services.database.read.selectFrom('chainEntries').select('entry');
  const chain = (await theirs.where('userId', '=', carol.userId).execute()).map(({ entry }) =>
    Uint8Array.from(entry),
  );
  expect(await outcomeOf(bob.call(restoreChain, { body: { chain, revoked: [] } }))).toBe(
    'forbidden',
  );

  const keys = await generateDeviceKeys(nodePrimitives);
  const token = await server.services.database.write(workspace.id, async (write) => {
    const person = (await server.services.walls.inWrite(write)).people.get(carol.userId)!;
    await admitDevice(server.services, write, person, {
      id: keys.id,
      keys,
      name: 'Unapproved',
      platform: 'node',
    });
    return issueToken(write, { userId: carol.userId, deviceId: keys.id });
  });
  const revoked = [{ deviceId: carol.deviceId, chainLength: 1 }];
  const takeover = apiAt(server.url, token).call(restoreChain, { body: { chain, revoked } });
  expect(await outcomeOf(takeover)).toBe('forbidden');
  await signedInAgain(server, carol);

  await server.advance(RECOVERY_WINDOW_MS);
  const late = bob.socket.request(restoreRosters, { chatId: roster.chatId, entries });
  expect(await outcomeOf(late)).toBe('forbidden');
});

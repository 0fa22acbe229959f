/**
 * Starts today's server and engine on what each release stored. If this fails, add a migration and
 * leave the archive as it is.
 */
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { verifyAudit } from '@bulkhead/protocol/adminAudit';
import { searchGroups } from '@bulkhead/protocol/adminGroups';
import { restore } from '@bulkhead/server/backup/load';
import { databaseFileIn } from '@bulkhead/server/config/config';
import { TestClock } from '@bulkhead/server/testing/clock';
import { createPlace, type Place } from '@bulkhead/server/testing/place';
import { startTestServer } from '@bulkhead/server/testing/server';
import { describe, expect, onTestFinished, test } from 'vitest';
import { readSession, saveSession } from '../../src/account/records.ts';
import { historyOf } from '../calls/phones.ts';
import { TestDevice, textOf, when } from '../support/device.ts';
import { World } from '../support/world.ts';
import { appLockOf } from './appLock.ts';
import { APP_PASSCODE, type Archive, loadArchive, writeFolder } from './archive.ts';

const HOUR_MS = 3_600_000;

async function serverOn(files: Archive['server'], clock?: TestClock) {
  const place = await createPlace(null);
  onTestFinished(() => place.remove());
  writeFolder(place.dataDirectory, files);
  return startTestServer({ place, clock });
}

async function reopen(archive: Archive) {
  const clock = new TestClock();
  clock.offsetMs = archive.writtenAt - Date.now();
  const world = new World(await serverOn(archive.server, clock));
  onTestFinished(() => world.close());

  async function device(name: keyof Archive['devices']) {
    const { files, secrets } = archive.devices[name];
    const opened = new TestDevice(join(world.server.place.dataDirectory, name));
    world.devices.push(opened);
    writeFolder(opened.folder, files);
    for (const [key, value] of Object.entries(secrets)) opened.secrets.set(key, value);
    opened.clock.advance(clock.offsetMs);

    const lock = await appLockOf(opened);
    if (lock.state.get().status === 'locked') {
      await lock.unlock(APP_PASSCODE);
      await lock.disable(APP_PASSCODE);
    }
    const session = await readSession(lock.secrets);
    await saveSession(lock.secrets, { ...session!, serverBaseUrl: world.server.url });
    return opened.start();
  }
  return { world, alice: await device('alice'), bob: await device('bob') };
}

function schemaIn({ dataDirectory }: Place) {
  using database = new DatabaseSync(databaseFileIn(dataDirectory));
  return database.prepare('select name, sql from sqlite_schema order by name').all();
}

const archives = readdirSync(import.meta.dirname).filter((name) => name.endsWith('.msgpack.gz'));

describe.each(archives)('%s', (name) => {
  const archive = loadArchive(join(import.meta.dirname, name));
  const { direct, group, fileMessage, carol } = archive.ids;

  test('migrates to the schema that a new server gets', async () => {
    const servers = [await serverOn(archive.server), await serverOn({})];
    await Promise.all(servers.map((server) => server.stop()));
    const [upgraded, fresh] = servers.map(({ place }) => schemaIn(place));
    expect(upgraded).toEqual(fresh);
  });

  test('restores its backup into a new server', async () => {
    const server = await serverOn({});
    onTestFinished(() => server.stop());
    const folder = join(server.place.dataDirectory, 'backup');
    writeFolder(folder, archive.backup);
    expect(await restore(server.services, folder)).toContain('1 file');
    const { read } = server.services.database;
    expect(await read.selectFrom('devices').select('id').execute()).toHaveLength(3);
  });

  test('keeps its history, delivers what was waiting, and carries on', async () => {
    const { world, alice, bob } = await reopen(archive);
    for (const device of [alice, bob]) {
      await expect
        .poll(() => device.texts(direct))
        .toEqual(['Is it signed?', 'It is', 'See this', 'Waiting for Bob', 'Written offline']);
      await expect.poll(() => device.texts(group)).toEqual(['For an hour', 'Just us']);
      expect(String(Buffer.from(await device.engine.attachments.read(fileMessage)))).toBe(
        'The exhibit',
      );
    }
    const [question, answer] = (await alice.messages(direct)).filter(textOf);
    expect(question!.state).toBe('read');
    expect(answer!.quote).toMatchObject({ original: { text: 'Is it signed?' } });
    expect(await bob.chats.loadDraft(group)).toBe('Half a thought');
    expect(
      bob.chats.list
        .get()
        .map(({ title }) => title)
        .sort(),
    ).toEqual(['Alice', 'Matter 7']);
    await when(alice.engine.people.view(bob.userId), ({ verified }) => verified);

    expect(await historyOf(bob)).toMatchObject([{ direction: 'incoming', outcome: 'completed' }]);

    const { api } = alice.engine;
    expect(await api.call(verifyAudit)).toMatchObject({ head: expect.any(String), fault: null });
    expect((await api.call(searchGroups, { body: { separatedOnly: true } })).total).toBe(2);

    await alice.chats.addMembers(group, [carol]);
    await bob.say(group, 'After the upgrade');
    await alice.sees(group, 'After the upgrade');
    const tablet = await world.link(bob);
    await alice.say(direct, 'To a new device');
    await tablet.sees(direct, 'To a new device');

    await world.advance(2 * HOUR_MS);
    await expect.poll(() => bob.texts(group)).toEqual([]);
  });
});

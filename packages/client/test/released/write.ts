/**
 * Records what this release stores: `node packages/client/test/released/write.ts`. Run it once for
 * each release, and never again for one that is out.
 */
import { dirname, join } from 'node:path';
import { Readable } from 'node:stream';
import { backUp } from '@bulkhead/server/backup/backUp';
import { createPlace } from '@bulkhead/server/testing/place';
import { seedWorkspace } from '@bulkhead/server/testing/seed';
import { startTestServer } from '@bulkhead/server/testing/server';
import { createGroup } from '@bulkhead/protocol/adminGroups';
import { MAX_ONE_TIME_PREKEYS } from '@bulkhead/protocol/limits/messages';
import product from '../../../../package.json' with { type: 'json' };
import { connect, historyOf } from '../calls/phones.ts';
import { type TestDevice, when } from '../support/device.ts';
import { World } from '../support/world.ts';
import { appLockOf } from './appLock.ts';
import { APP_PASSCODE, readFolder, saveArchive } from './archive.ts';

const place = await createPlace(null);
const server = await startTestServer({ place });
const world = new World(server);
const workspace = await seedWorkspace(server, {
  groups: { Team: ['alice', 'bob', 'carol'], Buyer: ['bob'], Seller: ['dan'] },
  separations: [['Buyer', 'Seller']],
  admins: ['alice'],
});
const alice = await world.join(workspace, workspace.people.alice);
const bob = await world.join(workspace, workspace.people.bob);
const carol = await world.join(workspace, workspace.people.carol);

await alice.engine.api.call(createGroup, { body: { name: 'Tax', kind: 'ordinary' } });
const { identityKey } = await alice.engine.people.safetyNumber(bob.userId);
await alice.engine.people.setVerified(bob.userId, identityKey, true);

const direct = await alice.directWith(bob);
const question = await alice.say(direct, 'Is it signed?');
await bob.sees(direct, 'Is it signed?');
await bob.chats.markRead(direct);
await bob.say(direct, 'It is', question.key);
await alice.sees(direct, ({ key, state }) => key === question.key && state === 'read');
await alice.sees(direct, 'It is');
const exhibit = Buffer.from('The exhibit');
const attachment = await alice.engine.attachments.import({
  name: 'Exhibit.txt',
  mimeType: 'text/plain',
  sizeBytes: exhibit.length,
  read: () => Readable.from([exhibit]),
});
const fileMessage = await alice.chats.send(direct, { text: 'See this', attachment });
const mistake = await alice.say(direct, 'A mistake');
await bob.sees(direct, 'A mistake');

await connect(alice, [bob], direct);
alice.engine.calls.hangUp();
await Promise.all([historyOf(alice), historyOf(bob)]);

const group = await alice.chats.createGroup('Matter 7', [bob.userId, carol.userId]);
await alice.chats.setRetention(group, 3600);
await when(alice.chats.detail(group), (chat) => chat?.retentionSeconds === 3600);
await alice.say(group, 'For an hour');
await bob.sees(group, 'For an hour');
await bob.chats.saveDraft(group, 'Half a thought');

// Bob leaves a message in his outbox, and mail of several kinds gathers for him.
bob.wire.setOnline(false);
bob.wire.cut();
await when(bob.engine.connection, (state) => state !== 'online');
await bob.chats.send(direct, { text: 'Written offline' });
await bob.stop();
await alice.chats.deleteForEveryone(mistake.key);
await alice.say(direct, 'Waiting for Bob');
await alice.chats.removeMember(group, carol.userId);
await alice.say(group, 'Just us');

const ids = { direct, group, fileMessage, carol: carol.userId };
await Promise.all([alice.stop(), carol.stop()]);
await (await appLockOf(bob)).enable(APP_PASSCODE);

// Unclaimed prekeys would be most of the file.
await server.services.database.write(workspace.id, ({ db }) => {
  const spare = db.selectFrom('oneTimePrekeys').select('id').orderBy('id');
  return db
    .deleteFrom('oneTimePrekeys')
    .where('id', 'in', spare.limit(3 * MAX_ONE_TIME_PREKEYS - 8))
    .execute();
});
const backupFolder = join(dirname(alice.folder), 'backup');
await backUp(server.services, backupFolder);
await server.stop();

const keep = ({ folder, secrets }: TestDevice) => ({
  files: readFolder(folder),
  secrets: Object.fromEntries(secrets),
});
saveArchive(join(import.meta.dirname, `${product.version}.msgpack.gz`), {
  writtenAt: server.clock.now(),
  server: readFolder(place.dataDirectory),
  backup: readFolder(backupFolder),
  devices: { alice: keep(alice), bob: keep(bob) },
  ids,
});
await world.close();
await place.remove();

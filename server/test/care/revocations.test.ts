/** What was taken away after the backup, as a restored server learns of it from the sealed notes. */
import { join } from 'node:path';
import { appendToChain } from '@bulkhead/crypto';
import { nodePrimitives } from '@bulkhead/crypto/adapters/node';
import * as accounts from '@bulkhead/protocol/accounts';
import { restoreChain } from '@bulkhead/protocol/restore';
import { DEFAULT_POLICY, type Policy } from '@bulkhead/protocol/workspace';
import { expect, onTestFinished, test } from 'vitest';
import { backUp } from '../../src/backup/backUp.ts';
import { restore } from '../../src/backup/load.ts';
import { chainOf, devicesOf } from '../../src/devices/queries.ts';
import { revokeOrForgetDevice } from '../../src/devices/removal.ts';
import { replayNotes, sealedNotes } from '../../src/restore/replay.ts';
import { reviewNotes } from '../../src/restore/reviewNotes.ts';
import { newId } from '../../src/secrets.ts';
import type { Edit } from '../../src/walls/edits.ts';
import { type Api, outcomeOf } from '../support/api.ts';
import { Authenticator } from '../support/authenticator.ts';
import { createPlace } from '../support/place.ts';
import {
  type SeededDevice,
  seedDevices,
  seedFurtherDevice,
  seedWorkspace,
} from '../support/seed.ts';
import { startTestServer } from '../support/server.ts';
import { type Attempt, signInByEmail } from '../support/signIn.ts';

const LIMITED = { browsersAdminOnly: true };

async function serve() {
  const place = await createPlace(undefined, { isDurable: false });
  const env = { SERVER_SECRET: 'the same on the old server and the new' };
  const server = await startTestServer({ place, env });
  onTestFinished(() => server.close().then(place.remove));
  return server;
}

async function firm(policy?: Partial<Policy>) {
  const server = await serve();
  const { services } = server;
  const workspace = await seedWorkspace(server, {
    admins: ['alice'],
    groups: { Tax: ['alice', 'bob', 'carol'], Buyer: [], Seller: ['carol'] },
    separations: [['Buyer', 'Seller']],
    policy,
  });
  const { id, code } = workspace;
  const folder = join(server.place.dataDirectory, 'backup');
  const notes = () => sealedNotes(services, id, 0);

  async function restored() {
    const next = await serve();
    const { database, walls } = next.services;
    await restore(next.services, folder);
    const sealed = (await notes()).map((note) => note.sealed);
    return {
      url: next.url,
      bringNotes: () => replayNotes(next.services, id, sealed),
      change: (...edits: Edit[]) => database.write(id, (write) => walls.change(write, edits)),
      signIn: (name: string, attempt: Attempt) =>
        signInByEmail(next, code, `${name}@example.com`, attempt),
      review: () =>
        database.write(id, async (write) => reviewNotes(write, await walls.inWrite(write), 0)),
      async statusOf({ userId, deviceId }: SeededDevice) {
        const devices = await devicesOf({ db: database.read, workspaceId: id }, userId);
        return devices.find((device) => device.id === deviceId)?.status;
      },
    };
  }
  return {
    ...(await seedDevices(server, workspace.people)),
    server,
    workspace,
    notes,
    restored,
    backUp: () => backUp(services, folder),
    async replace(lost: SeededDevice, platform: 'ios' | 'web') {
      const device = await seedFurtherDevice(server, lost, platform);
      await services.database.write(id, (write) => revokeOrForgetDevice(services, write, lost));
      return device;
    },
  };
}

async function addPasskey(device: Api, url: string) {
  const authenticator = new Authenticator(url);
  const { challenge, passkeyOptions } = await device.call(accounts.startPasskeyCreation);
  const registration = authenticator.create(passkeyOptions);
  await device.call(accounts.addPasskey, { body: { challenge, registration } });
  return authenticator;
}

async function removeNewestPasskey(device: Api) {
  const { passkeys } = await device.call(accounts.listPasskeys);
  await device.call(accounts.removePasskey, { params: { passkeyId: passkeys.at(-1)!.id } });
}

test('a passkey that is deleted again takes with it the admin browser that it opened', async () => {
  const { alice, server, ...operator } = await firm(LIMITED);
  const stolen = await addPasskey(alice, server.url);
  await operator.backUp();
  await removeNewestPasskey(alice);

  const { url, signIn, bringNotes } = await operator.restored();
  stolen.origin = url;
  const browser = await signIn('alice', { platform: 'web', authenticator: stolen });
  await bringNotes();
  expect(await outcomeOf(browser.call(accounts.getMembership))).toBe('unauthenticated');
});

test("one note covers all of a person's deleted passkeys, and spares the others", async () => {
  const { bob, server, ...operator } = await firm();
  const kept = await addPasskey(bob, server.url);
  const removed = [await addPasskey(bob, server.url), await addPasskey(bob, server.url)];
  await operator.backUp();
  const before = (await operator.notes()).length;
  await removeNewestPasskey(bob);
  await removeNewestPasskey(bob);
  expect(await operator.notes()).toHaveLength(before + 1);

  const { url, signIn, bringNotes } = await operator.restored();
  const added = await addPasskey(await signIn('bob', { keys: bob.keys }), url);
  await bringNotes();
  const outcomes = [kept, added, ...removed].map((authenticator) => {
    authenticator.origin = url;
    return outcomeOf(signIn('bob', { keys: bob.keys, authenticator }));
  });
  expect(await Promise.all(outcomes)).toEqual([
    'accepted',
    'accepted',
    'passkey_not_valid',
    'passkey_not_valid',
  ]);
});

test('a colleague who claims the keys of a replacement does not save the stolen device', async () => {
  const { bob: stolen, carol, server, ...operator } = await firm();
  await operator.backUp();
  const phone = await operator.replace(stolen, 'ios');

  const { signIn, bringNotes, statusOf } = await operator.restored();
  const addition = { kind: 'add', device: phone.keys } as const;
  const { entry } = await appendToChain(nodePrimitives, carol.chain, carol.keys, addition);
  const scope = { db: server.services.database.read, workspaceId: carol.workspaceId };
  const chain = [...(await chainOf(scope, carol.userId)), entry];
  const accomplice = await signIn('carol', { keys: carol.keys });
  await accomplice.call(restoreChain, { body: { chain, revoked: [] } });
  await bringNotes();
  expect(await statusOf(stolen)).toBe('revoked');
});

test('limiting browsers again spares a phone that a note linked, and shuts out a browser', async () => {
  const { bob, carol, ...operator } = await firm();
  await operator.backUp();
  const phone = await operator.replace(bob, 'ios');
  const laptop = await operator.replace(carol, 'web');

  const { signIn, bringNotes, change } = await operator.restored();
  await bringNotes();
  await change({ type: 'policy.set', policy: { ...DEFAULT_POLICY, ...LIMITED } });
  expect([
    await outcomeOf(signIn('bob', { keys: phone.keys, platform: 'ios' })),
    await outcomeOf(signIn('carol', { keys: laptop.keys, platform: 'web' })),
  ]).toEqual(['accepted', 'browser_not_allowed']);
});

test('the operator is told who had been put behind a wall, until they are put back', async () => {
  const { alice, bob, workspace, ...operator } = await firm();
  const { Buyer } = workspace.groupIds;
  await operator.backUp();
  const both = [alice.userId, bob.userId];
  await workspace.change({ type: 'group.assign', groupId: Buyer, userIds: both });
  await workspace.change({ type: 'group.unassign', groupId: Buyer, userIds: [alice.userId] });

  const { bringNotes, review, change } = await operator.restored();
  await bringNotes();
  expect((await review()).slice(1)).toEqual([
    'Behind a wall since the backup, and left to you: put bob@example.com into Buyer',
  ]);
  await change({ type: 'group.assign', groupId: Buyer, userIds: [bob.userId] });
  expect((await review()).slice(1)).toEqual([]);
});

test('the operator is told of a wall around a group that the backup lacks', async () => {
  const { bob, workspace, ...operator } = await firm();
  await operator.backUp();
  const lender = (id: string): Edit[] => [
    { type: 'group.create', id, name: 'Lender', kind: 'ordinary' },
    { type: 'group.assign', groupId: id, userIds: [bob.userId] },
  ];
  const wallAround = (id: string): Edit => ({
    type: 'separation.add',
    groupIds: [id, workspace.groupIds.Seller],
  });
  const [lostId, newGroupId] = [newId(), newId()];
  await workspace.change(...lender(lostId));
  await workspace.change(wallAround(lostId));

  const { bringNotes, review, change } = await operator.restored();
  await bringNotes();
  expect((await review()).slice(1)).toEqual([
    'Behind a wall since the backup, and left to you: put bob@example.com into Lender, and separate it',
  ]);
  await change(...lender(newGroupId), wallAround(newGroupId));
  expect((await review()).slice(1)).toEqual([]);
});

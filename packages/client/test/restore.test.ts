import { ROSTER_LOG_ENTRIES } from '@bulkhead/protocol/limits/restore';
import { expect, test } from 'vitest';
import { logRoster, offerRosters } from '../src/restore/rosterLog.ts';
import { when } from './support/device.ts';
import { storeHolds } from './support/inspect.ts';
import { firm } from './support/restorableFirm.ts';
import { setUp } from './support/setUp.ts';

const MINUTE = 60_000;

test('undelivered messages arrive once and in order, and none that was deleted or expired', async () => {
  const { alice, bob, carol, world, ...operator } = await firm();
  const chatId = await alice.directWith(bob);
  const timedId = await carol.directWith(bob);
  await alice.say(chatId, 'delivered');
  await bob.sees(chatId, 'delivered');
  await bob.stop();
  await alice.say(chatId, 'before the backup');
  const regretted = await alice.say(chatId, 'regretted');
  await carol.chats.setRetention(timedId, 300);
  await when(carol.chats.detail(timedId), (chat) => chat?.retentionSeconds === 300);
  await carol.say(timedId, 'short-lived');
  await operator.backUp();
  await alice.chats.deleteForEveryone(regretted.key);
  const later = await alice.say(chatId, 'after the backup');

  await operator.loseAndRestore();
  await operator.release('--confirm');
  await world.advance(6 * MINUTE);
  await operator.comeBack(bob, alice, carol);
  await alice.say(chatId, 'after the restore');
  await carol.say(timedId, 'new');
  await Promise.all([bob.sees(chatId, 'after the restore'), bob.sees(timedId, 'new')]);

  const expected = ['delivered', 'before the backup', 'after the backup', 'after the restore'];
  expect(await bob.texts(chatId)).toEqual(expected);
  expect((await bob.sees(chatId, 'after the backup')).sentAt).toBe(later.sentAt);
  expect(await storeHolds(bob, 'regretted')).toBe(false);
  expect(await storeHolds(bob, 'short-lived')).toBe(false);
  await bob.say(chatId, 'reply');
  await alice.sees(chatId, 'reply');
});

test('groups that changed or began after the backup carry on, also for a member who was away', async () => {
  const { alice, bob, carol, dave, ...operator } = await firm();
  const changed = await alice.chats.createGroup('Deal', [bob.userId, carol.userId]);
  await alice.say(changed, 'first');
  await bob.sees(changed, 'first');
  await operator.backUp();
  const bobId = bob.userId;
  await bob.stop();
  await carol.chats.leave(changed);
  await alice.chats.addMembers(changed, [dave.userId]);
  const begun = await alice.chats.createGroup('Later', [bobId, dave.userId]);
  await alice.say(changed, 'while Bob was away');
  await alice.say(begun, 'welcome');

  await operator.loseAndRestore();
  await operator.release('--confirm');
  await operator.comeBack(dave, bob, carol, alice);
  await bob.sees(changed, 'while Bob was away');
  await bob.sees(begun, 'welcome');
  for (const chatId of [changed, begun]) {
    await bob.say(chatId, 'back');
    await Promise.all([alice.sees(chatId, 'back'), dave.sees(chatId, 'back')]);
  }
  await when(bob.chats.detail(begun), (chat) => chat?.title === 'Later');
  expect(await carol.texts(changed)).toEqual(['first']);
  expect(await dave.texts(changed)).toEqual(['while Bob was away', 'back']);
});

test('a device linked after the backup returns by itself, and takes the revoked one away again', async () => {
  const { alice, bob: lost, carol, world, ...operator } = await firm();
  const chatId = await alice.directWith(lost);
  await alice.say(chatId, 'hello');
  await lost.sees(chatId, 'hello');
  await operator.backUp();
  const phone = await world.link(lost);
  carol.wire.setOnline(false);
  const signedByLost = await lost.chats.createGroup('Deal', [carol.userId]);
  await when(phone.chats.detail(signedByLost), (chat) => chat?.members.length);
  const lostId = lost.deviceId;
  await lost.stop();
  await phone.engine.devices.remove(
    (await phone.engine.devices.list()).find(({ id }) => id === lostId)!,
  );

  await operator.loseAndRestore();
  await operator.release('--confirm');
  await operator.comeBack(phone, alice);
  await alice.say(chatId, 'for the new phone');
  await phone.sees(chatId, 'for the new phone');
  await phone.say(signedByLost, 'for Carol');
  await operator.comeBack(carol);
  await carol.sees(signedByLost, 'for Carol');
  expect(await phone.engine.devices.list()).toMatchObject([
    { thisDevice: true, name: 'Test device' },
  ]);
  await lost.start();
  await operator.signInAgain(lost);
  expect(lost.engine.account.state.get().status).toBe('awaiting_approval');
  expect(await storeHolds(lost, 'hello')).toBe(false);
});

test('nothing moves until the operator confirms, and someone removed meanwhile stays out', async () => {
  const { alice, bob, carol, workspace, ...operator } = await firm();
  const chatId = await alice.chats.createGroup('Deal', [bob.userId, carol.userId]);
  await operator.backUp();
  await alice.chats.makeManager(chatId, bob.userId);
  await carol.stop();
  await workspace.change({
    type: 'person.update',
    id: workspace.people.carol.id,
    status: 'removed',
  });
  await when(alice.chats.detail(chatId), (chat) => chat?.members.length === 2);

  await operator.loseAndRestore();
  await operator.signInAgain(alice);
  await alice.chats.send(chatId, { text: 'held' });
  await expect(alice.chats.createGroup('Other', [])).rejects.toMatchObject({ code: 'unavailable' });
  expect(await operator.release()).toContain('carol@example.com\tmember\tactive\tTeam');
  expect(await operator.release('--remove', 'carol@example.com')).not.toContain('carol');
  expect(alice.engine.connection.get()).not.toBe('online');

  await operator.release('--confirm');
  alice.wire.setOnline(true);
  await operator.comeBack(bob);
  await bob.sees(chatId, 'held');
  const { members } = (await when(bob.chats.detail(chatId), (chat) => chat?.members.length))!;
  expect(members.map(({ id }) => id)).toEqual([alice.userId, bob.userId]);
});

test('a group whose only manager is removed during the hold gets another', async () => {
  const { alice, bob, carol, ...operator } = await firm();
  const chatId = await carol.chats.createGroup('Deal', [alice.userId, bob.userId]);
  await operator.backUp();
  await operator.loseAndRestore();
  await operator.release('--remove', 'carol@example.com', '--confirm');
  await operator.comeBack(alice, bob);
  await when(bob.chats.detail(chatId), (chat) => chat?.members.length === 2 && !chat.readOnly);
  await bob.say(chatId, 'carrying on');
  await alice.sees(chatId, 'carrying on');
});

test('restoring the same backup a second time starts another recovery', async () => {
  const { alice, bob, ...operator } = await firm();
  await operator.backUp();
  const chatId = await alice.chats.createGroup('Deal', [bob.userId]);
  for (const text of ['once', 'twice']) {
    await operator.loseAndRestore();
    await operator.release('--confirm');
    await operator.comeBack(alice, bob);
    await alice.say(chatId, text);
    await bob.sees(chatId, text);
  }
});

test('a device keeps only the latest entries of a group to hand back', async () => {
  const { alice, bob } = await setUp({ groups: { Team: ['alice', 'bob'] } });
  const chatId = await alice.chats.createGroup('Deal', [bob.userId]);
  const offered: Uint8Array[] = [];
  const store = alice.store();
  await store.transact((transaction) => {
    for (let index = 0; index < ROSTER_LOG_ENTRIES + 5; index++) {
      logRoster(
        transaction,
        { chatId, entry: Uint8Array.of(index), authorChain: [], at: 1 },
        index,
      );
    }
  });
  const request = async (_: unknown, { entries }) =>
    offered.push(...entries.map(({ entry }) => entry[0]));
  await offerRosters({ store, connection: { request } }, { id: chatId }, 0);
  expect([offered[0], offered.length]).toEqual([5, ROSTER_LOG_ENTRIES]);
});

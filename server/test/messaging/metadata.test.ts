import { deleteMessage, markRead, watchPresence } from '@bulkhead/protocol/frames';
import { ENVELOPE_LIFETIME_MS } from '@bulkhead/protocol/limits/messages';
import type { Policy } from '@bulkhead/protocol/workspace';
import { expect, test } from 'vitest';
import { newId } from '../../src/secrets.ts';
import {
  connect,
  DAY_MS,
  openOffice,
  refusalOf,
  send,
  sendDirect,
  setMembers,
  useServer,
  between,
} from './office.ts';

const server = useServer();

/** Alice writes while watching Bob, who reads it and goes offline. */
async function converse(metadataMode: Policy['metadataMode']) {
  const office = await openOffice(server(), {
    groups: { legal: ['alice', 'bob'] },
    policy: { metadataMode },
  });
  const { alice, bob, rows } = office;
  const sent = await sendDirect(alice, bob);
  const presence = await alice.socket.request(watchPresence, { userId: bob.userId });
  await bob.socket.waitForMail('message.send');
  await bob.socket.acknowledgeAll();
  await bob.socket.request(markRead, { ...sent.name, messageIds: [sent.messageId] });
  await bob.socket.close();
  await expect.poll(() => server().services.messaging.sessions.of(bob.deviceId)).toBeUndefined();
  await server().services.database.write(office.workspace.id, async () => undefined);
  await alice.socket.settle();
  const held = async () => ({
    mail: (await rows('mail')).map(({ kind }) => kind).toSorted(),
    online: (await rows('onlinePeople')).length,
    lastSeen: (await rows('devices')).filter(({ lastSeenAt }) => lastSeenAt !== null).length,
  });
  const receipts = alice.socket.mailOf('message.ack').map(({ state }) => state);
  return { ...office, sent, presence, held, receipts };
}

test('standard stores and sends read receipts, presence and last-seen', async () => {
  const { alice, presence, held, receipts } = await converse('standard');
  expect(receipts).toEqual(['delivered', 'read']);
  expect(presence).toMatchObject({ online: true });
  expect(await alice.socket.waitForLive('presence')).toMatchObject([
    { presence: { online: false, lastSeenAt: expect.any(Number) } },
  ]);
  expect(await held()).toEqual({ mail: ['delivered', 'read'], online: 1, lastSeen: 2 });
});

test('minimal stores and sends none of them, and keeps the record of who wrote to whom', async () => {
  const { alice, presence, held, receipts, rows } = await converse('minimal');
  expect([receipts, presence, alice.socket.liveOf('presence')]).toEqual([['delivered'], null, []]);
  expect(await held()).toEqual({ mail: ['delivered'], online: 0, lastSeen: 0 });
  await server().advance(ENVELOPE_LIFETIME_MS + DAY_MS);
  expect(await rows('messages')).toMatchObject([{ senderId: alice.userId }]);
});

test('none also forgets who wrote to whom after 30 days, and can still deliver a deletion', async () => {
  const { alice, bob, sent, presence, held, receipts, rows } = await converse('none');
  expect([receipts, presence, alice.socket.liveOf('presence')]).toEqual([['delivered'], null, []]);
  expect(await held()).toEqual({ mail: ['delivered'], online: 0, lastSeen: 0 });
  await server().advance(ENVELOPE_LIFETIME_MS + DAY_MS);
  expect([await rows('messages'), await rows('audiences'), await rows('mail')]).toEqual([
    [],
    [],
    [],
  ]);

  await alice.socket.request(deleteMessage, sent.name);
  await connect(server(), bob);
  expect(bob.socket.mail).toMatchObject([{ event: 'message.delete', ...sent.name, order: 0 }]);
});

test('a forgotten message can be deleted across a wall, in a chat that its sender is in', async () => {
  const { alice, bob, carol, workspace, rows } = await openOffice(server(), {
    groups: { legal: ['alice', 'bob', 'carol'], tax: ['bob', 'carol'] },
    policy: { metadataMode: 'none' },
  });
  const roster = await setMembers(alice, [alice, bob]);
  const names = [(await sendDirect(alice, bob)).name, (await send(alice, roster, [bob])).name];
  await server().advance(ENVELOPE_LIFETIME_MS + DAY_MS);
  expect(await rows('messages')).toEqual([]);
  await workspace.change({ type: 'group.delete', groupId: workspace.groupIds.legal });

  for (const name of names) await alice.socket.request(deleteMessage, name);
  expect(await bob.socket.waitForMail('message.delete', 2)).toMatchObject(names);
  const unused = { ...names[0]!, messageId: newId(), chatId: between(alice, carol) };
  expect(await refusalOf(alice.socket.request(deleteMessage, unused))).toMatchObject({
    code: 'forbidden',
  });
});

test('tightening the mode erases what it no longer allows, and loosening it starts afresh', async () => {
  const { alice, held, setPolicy, rows } = await converse('standard');
  await setPolicy({ metadataMode: 'none' });
  expect(await held()).toEqual({ mail: ['delivered'], online: 0, lastSeen: 0 });
  expect(await alice.socket.waitForLive('membership.changed')).toMatchObject([
    { membership: { policy: { metadataMode: 'none' } } },
  ]);
  await alice.socket.until(() => alice.socket.liveOf('presence').at(-1)?.presence === null);
  await server().advance(ENVELOPE_LIFETIME_MS + DAY_MS);
  expect(await rows('messages')).toEqual([]);

  await setPolicy({ metadataMode: 'standard' });
  await expect.poll(held).toMatchObject({ online: 1, lastSeen: 1 });
});

test('a watcher is told nothing more once a wall goes up', async () => {
  const { alice, bob, workspace } = await converse('standard');
  await workspace.change({
    type: 'group.unassign',
    groupId: workspace.groupIds.legal,
    userIds: [bob.userId],
  });
  await alice.socket.until(() => alice.socket.liveOf('presence').at(-1)?.presence === null);
  await connect(server(), bob);
  await server().services.database.write(workspace.id, async () => undefined);
  await alice.socket.settle();
  expect(alice.socket.liveOf('presence').at(-1)).toMatchObject({ presence: null });
});

test('the people of a node that died go offline', async () => {
  const { alice, bob, workspace } = await converse('standard');
  const row = {
    workspaceId: workspace.id,
    userId: bob.userId,
    nodeId: 'dead',
    renewedAt: server().clock.now(),
  };
  await server().services.database.write(workspace.id, ({ db }) =>
    db.insertInto('onlinePeople').values(row).execute(),
  );
  const watch = (userId: string) => alice.socket.request(watchPresence, { userId });
  expect(await watch(bob.userId)).toMatchObject({ online: true });
  await server().advance(DAY_MS);
  expect([await watch(bob.userId), await watch(alice.userId)]).toMatchObject([
    { online: false },
    { online: true },
  ]);
});

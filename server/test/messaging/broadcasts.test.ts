import { broadcastChatIdOf } from '@bulkhead/protocol/chatId';
import {
  deleteMessage,
  nextBroadcastPage,
  sendBroadcastPage,
  sendControl,
} from '@bulkhead/protocol/frames';
import { BROADCAST_PAGE_PEOPLE } from '@bulkhead/protocol/limits/messages';
import { claimPrekeys, getPersonKeys } from '@bulkhead/protocol/people';
import { expect, test } from 'vitest';
import { outcomeOf } from '../support/api.ts';
import { type SeededDevice, seedDevices, seedWorkspace } from '../support/seed.ts';
import {
  addDevice,
  type Client,
  connect,
  envelopesFor,
  headerFor,
  messageIdsOf,
  openOffice,
  send,
  sendDirect,
  useServer,
} from './office.ts';

const server = useServer();
const office = () =>
  openOffice(server(), {
    admins: ['alice'],
    announcementGroups: {
      staff: ['alice', 'bob', 'carol', 'dave'],
      partners: ['alice', 'bob'],
      board: ['bob'],
    },
    groups: { buy: ['alice'], sell: ['dave'] },
    separations: [['buy', 'sell']],
  });

function broadcast(sender: Client, groupIds: string[], devices: SeededDevice[]) {
  const header = headerFor(broadcastChatIdOf(sender.userId));
  const next = () =>
    sender.socket.request(nextBroadcastPage, { messageId: header.messageId, groupIds });
  const serve = (
    userIds: string[],
    to = devices.filter(({ userId }) => userIds.includes(userId)),
  ) => sender.socket.request(sendBroadcastPage, { header, userIds, envelopes: envelopesFor(to) });
  return { name: { ...header, senderId: sender.userId }, next, serve };
}

test('each person gets one copy, separations hold, and nobody can reply', async () => {
  const { alice, bob, carol, dave, workspace } = await office();
  const laptop = await addDevice(server(), alice);
  const { name, next, serve } = broadcast(
    alice,
    [workspace.groupIds.staff, workspace.groupIds.partners],
    [bob, carol, dave, laptop],
  );
  const page = await next();
  expect(page.userIds.toSorted()).toEqual([alice.userId, bob.userId, carol.userId].toSorted());
  expect(await outcomeOf(serve(page.userIds, [bob, laptop]))).toBe('stale_devices');
  await serve([...page.userIds, dave.userId]);
  await serve(page.userIds);
  expect(await next()).toMatchObject({ total: 2, done: 2, userIds: [], order: page.order });

  await Promise.all([bob, carol, dave, laptop].map(({ socket }) => socket.settle()));
  expect([bob, carol, dave, laptop].map(messageIdsOf)).toEqual([
    [name.messageId],
    [name.messageId],
    [],
    [name.messageId],
  ]);
  await bob.socket.acknowledgeAll();
  expect(await outcomeOf(send(bob, name.chatId, [alice]))).toBe('forbidden');
  expect(await outcomeOf(sendDirect(bob, alice))).toBe('forbidden');
  expect(alice.socket.mailOf('message.ack')).toEqual([]);

  await alice.socket.request(deleteMessage, name);
  await Promise.all([bob, carol, laptop].map(({ socket }) => socket.waitForMail('message.delete')));
});

test('the right is one-way: recipients may see the sender’s chain and answer a handshake, and no more', async () => {
  const { alice, bob, carol } = await office();
  await alice.call(claimPrekeys, { body: { deviceIds: [bob.deviceId] } });
  await bob.call(getPersonKeys, { params: { userId: alice.userId } });
  await bob.socket.request(sendControl, { envelopes: envelopesFor([alice]) });
  await alice.socket.waitForMail('control.send');
  expect(await outcomeOf(bob.call(claimPrekeys, { body: { deviceIds: [alice.deviceId] } }))).toBe(
    'forbidden',
  );
  expect(await outcomeOf(bob.call(getPersonKeys, { params: { userId: carol.userId } }))).toBe(
    'forbidden',
  );
});

test('a broadcaster must belong to each group and, unless an admin, hold a grant for it', async () => {
  const { alice, bob, workspace } = await office();
  const { staff, board } = workspace.groupIds;
  expect(await outcomeOf(broadcast(alice, [staff, board], []).next())).toBe('forbidden');
  const { next, serve } = broadcast(bob, [staff], [alice]);
  expect(await outcomeOf(next())).toBe('forbidden');
  await workspace.change({ type: 'grant.add', groupId: staff, userId: bob.userId });
  await next();
  await workspace.change({ type: 'grant.remove', groupId: staff, userId: bob.userId });
  expect(await outcomeOf(serve([alice.userId]))).toBe('forbidden');
});

test('a broadcast resumes after a restart, passing over those who have left and dropping what waited for them', async () => {
  const names = Array.from(
    { length: BROADCAST_PAGE_PEOPLE * 1.5 },
    (_, index) => `member${index}` as const,
  );
  const workspace = await seedWorkspace(server(), {
    admins: ['alice'],
    announcementGroups: { staff: ['alice', ...names] },
  });
  const { alice: device, ...members } = await seedDevices(server(), workspace.people);
  const alice = await connect(server(), device);
  const devices: SeededDevice[] = Object.values(members);
  const { next, serve } = broadcast(alice, [workspace.groupIds.staff], devices);
  const first = await next();
  await serve(first.userIds);

  const leavers = [true, false].map((served) =>
    devices.find(({ userId }) => first.userIds.includes(userId) === served)!,
  );
  await workspace.change({
    type: 'group.unassign',
    groupId: workspace.groupIds.staff,
    userIds: leavers.map(({ userId }) => userId),
  });
  await server().restart();
  await connect(server(), alice);
  const second = await next();
  expect(second).toMatchObject({
    total: names.length,
    done: BROADCAST_PAGE_PEOPLE,
    sentAt: first.sentAt,
  });
  await serve(second.userIds);
  expect(await next()).toMatchObject({ done: names.length, userIds: [] });

  const waiting = await server()
    .services.database.read.selectFrom('mail')
    .select('deviceId')
    .where('workspaceId', '=', workspace.id)
    .where('kind', '=', 'message')
    .execute();
  const owed = devices.filter((each) => !leavers.includes(each));
  expect(waiting.map(({ deviceId }) => deviceId).toSorted()).toEqual(
    owed.map(({ deviceId }) => deviceId).toSorted(),
  );
});

import { decodeRosterEntry, keyReferenceOf } from '@bulkhead/crypto';
import { directChatIdOf, groupChatIdOf } from '@bulkhead/protocol/chatId';
import {
  deleteMessage,
  leaveChat,
  markRead,
  nextBroadcastPage,
  setRetention,
  watchPresence,
} from '@bulkhead/protocol/frames';
import {
  claimPrekeys,
  getPersonKeys,
  lookUpPeople,
  uploadPrekeys,
} from '@bulkhead/protocol/people';
import { expect, test } from 'vitest';
import { countAffected } from '../../src/chats/walls.ts';
import { authenticate } from '../../src/devices/tokens.ts';
import { newId } from '../../src/secrets.ts';
import { type Edit, planChange } from '../../src/walls/edits.ts';
import { RawSocket } from '../socket/rawSocket.ts';
import { outcomeOf } from '../support/api.ts';
import {
  between,
  type Client,
  connect,
  messageIdsOf,
  openOffice,
  refusalOf,
  send,
  sendDirect,
  setMembers,
  useServer,
} from './office.ts';

const server = useServer();
const office = () =>
  openOffice(server(), {
    groups: { staff: ['alice', 'bob', 'carol'], buy: ['bob'], sell: ['carol'], outside: ['dave'] },
  });

test('a wall freezes the direct chat, drops what waited, tells both ends, and reveals nothing when lifted', async () => {
  const { alice, bob, workspace } = await office();
  await bob.socket.close();
  const { messageId, envelopes } = await sendDirect(alice, bob);
  const seat = { groupId: workspace.groupIds.staff, userIds: [bob.userId] };
  await workspace.change({ type: 'group.unassign', ...seat });

  expect(await alice.socket.waitForMail('message.undelivered')).toMatchObject([
    { messageId, reason: 'no_reach' },
  ]);
  expect(await alice.socket.waitForMail('chat.standing')).toMatchObject([{ frozen: 'no_reach' }]);
  await alice.socket.waitForLive('directory.changed');
  expect(await outcomeOf(sendDirect(alice, bob))).toBe('forbidden');

  await workspace.change({ type: 'group.assign', ...seat });
  await connect(server(), bob);
  expect(bob.socket.mail).toMatchObject([
    { event: 'message.dropped', senderDeviceId: alice.deviceId },
    { event: 'chat.standing', frozen: 'no_reach' },
    { event: 'chat.standing', frozen: null },
  ]);
  expect([...bob.socket.mailOf('message.dropped')[0]!.keyReference]).toEqual([
    ...keyReferenceOf(envelopes[0]![1])!,
  ]);
  await sendDirect(alice, bob);
});

test('whoever is moved leaves the groups that they would conflict in, as the preview said', async () => {
  const { alice, bob, carol, workspace } = await office();
  const roster = await setMembers(alice, [alice, bob, carol]);
  await send(alice, roster, [bob, carol]);
  await sendDirect(bob, carol);
  const edit: Edit = {
    type: 'group.unassign',
    groupId: workspace.groupIds.staff,
    userIds: [carol.userId],
  };
  const { database, walls } = server().services;
  const preview = await countAffected(
    database,
    planChange(await walls.current(workspace.id), [edit]),
  );
  expect(preview).toEqual({ directChats: 1, groupChats: 1, envelopes: 2 });

  await workspace.change(edit);
  const [, removal] = await bob.socket.waitForMail('chat.roster', 2);
  expect(decodeRosterEntry(removal!.entry)).toMatchObject({
    author: { reason: 'wall' },
    members: [{ userId: alice.userId }, { userId: bob.userId }],
  });
  await Promise.all([connect(server(), bob), connect(server(), carol)]);
  expect([messageIdsOf(bob).length, messageIdsOf(carol).length]).toEqual([1, 0]);
});

test('a wall takes the people behind it out of the receipts that still wait', async () => {
  const { alice, bob, carol, workspace } = await office();
  const { messageId } = await send(alice, await setMembers(alice, [alice, bob, carol]), [
    bob,
    carol,
  ]);
  await alice.socket.close();
  const { services } = server();
  const acknowledgements = await Promise.all(
    [bob, carol].map(async ({ token, socket }) => {
      const [item] = await socket.waitForMail('message.send');
      return {
        caller: await authenticate(services, token),
        after: 0,
        cursor: item!.seq,
        failed: [],
      };
    }),
  );
  await Promise.all(acknowledgements.map((each) => services.messaging.traffic.acknowledge(each)));
  await connect(server(), alice);
  expect(alice.socket.mailOf('message.ack')).toMatchObject([{ userIds: { length: 2 } }]);

  const moveOut = ({ userId }: Client) =>
    workspace.change({
      type: 'group.unassign',
      groupId: workspace.groupIds.staff,
      userIds: [userId],
    });
  await moveOut(carol);
  await connect(server(), alice);
  expect(alice.socket.mailOf('message.ack')).toMatchObject([
    { userIds: [bob.userId], messageIds: [messageId] },
  ]);
  await moveOut(bob);
  await connect(server(), alice);
  expect(alice.socket.mailOf('message.ack')).toEqual([]);
});

test('a separation that moves nobody freezes the group until its manager removes someone', async () => {
  const { alice, bob, carol, workspace } = await office();
  const roster = await setMembers(alice, [alice, bob, carol]);
  await workspace.change({
    type: 'separation.add',
    groupIds: [workspace.groupIds.buy, workspace.groupIds.sell],
  });
  expect(await alice.socket.waitForMail('chat.standing')).toMatchObject([{ frozen: 'conflict' }]);
  expect(await outcomeOf(send(alice, roster, [bob, carol]))).toBe('chat_frozen');
  expect(
    await outcomeOf(
      bob.socket.request(setRetention, { chatId: roster.chatId, retentionSeconds: 300 }),
    ),
  ).toBe('chat_frozen');

  const resolved = await setMembers(alice, [alice, bob], roster);
  expect((await bob.socket.waitForMail('chat.standing', 2))[1]).toMatchObject({ frozen: null });
  await send(bob, resolved, [alice]);
});

test('suspension ends sockets, wake-ups and presence, but keeps the seat and the waiting mail', async () => {
  const { alice, bob, carol, workspace, rows } = await office();
  const roster = await setMembers(alice, [alice, bob, carol]);
  await sendDirect(alice, bob);
  const waker = await RawSocket.connect(server().url, bob.token, { mode: 'wake' });
  await expect
    .poll(() => alice.socket.request(watchPresence, { userId: bob.userId }))
    .toMatchObject({ online: true });

  await workspace.change({ type: 'person.update', id: bob.userId, status: 'suspended' });
  for (const socket of [bob.socket, waker]) {
    await socket.closed;
    expect(socket.frames.at(-1)).toEqual({ event: 'session.ended', code: 'account_suspended' });
  }
  await alice.socket.until(
    () => alice.socket.liveOf('presence').at(-1)?.presence?.online === false,
  );
  expect(await outcomeOf(RawSocket.connect(server().url, bob.token, { mode: 'wake' }))).toBe(
    'account_suspended',
  );
  expect(await outcomeOf(sendDirect(alice, bob))).toBe('recipient_has_no_device');
  expect(await outcomeOf(send(alice, roster, [bob, carol]))).toBe('stale_devices');
  await send(alice, roster, [carol]);
  const forBob = (await rows('mail')).filter(({ deviceId }) => deviceId === bob.deviceId);
  expect(forBob.map(({ kind }) => kind).toSorted()).toEqual(['message', 'state']);
});

test('a removed person leaves every group, and once erased no chat or message names them', async () => {
  const { alice, bob, carol, workspace, rows } = await office();
  const roster = await setMembers(alice, [alice, bob, carol]);
  await Promise.all([
    send(bob, roster, [alice, carol]),
    sendDirect(alice, bob),
    sendDirect(bob, alice),
  ]);
  await workspace.change({ type: 'person.update', id: bob.userId, status: 'removed' });
  await bob.socket.closed;
  expect(bob.socket.liveOf('session.ended')).toMatchObject([{ code: 'account_removed' }]);
  expect(await alice.socket.waitForMail('chat.standing')).toMatchObject([
    { frozen: 'person_removed' },
  ]);
  expect(
    decodeRosterEntry((await carol.socket.waitForMail('chat.roster', 2))[1]!.entry).author,
  ).toMatchObject({ reason: 'removed' });

  await workspace.change({ type: 'person.erase', id: bob.userId });
  const tables = [
    'mail',
    'messages',
    'audiences',
    'chats',
    'chatSeats',
    'fallbackPrekeys',
  ] as const;
  const held = JSON.stringify(await Promise.all(tables.map(rows)));
  expect(held).toContain(alice.userId);
  expect(held).not.toMatch(new RegExp(`${bob.userId}|${bob.deviceId}`));
});

test('knowing a hidden person’s ids gives nothing, and uses up none of their prekeys', async () => {
  const { alice, bob, dave, rows } = await office();
  const oneTime = [{ id: newId(), bytes: Uint8Array.of(1) }];
  await Promise.all([bob, dave].map((device) => device.call(uploadPrekeys, { body: { oneTime } })));

  const { people } = await alice.call(lookUpPeople, {
    body: { userIds: [bob.userId, dave.userId] },
  });
  expect(people).toMatchObject([{ userId: bob.userId, deviceIds: [bob.deviceId] }]);
  expect(
    await outcomeOf(
      alice.call(claimPrekeys, { body: { deviceIds: [bob.deviceId, dave.deviceId] } }),
    ),
  ).toBe('forbidden');
  expect((await rows('oneTimePrekeys')).filter(({ bytes }) => bytes)).toHaveLength(2);
});

test('a forbidden person, device, chat or group gets the same refusal as an invented one', async () => {
  const { alice, bob, dave, workspace } = await office();
  const roster = await setMembers(alice, [alice, bob]);
  const { messageId } = await send(alice, roster, [bob]);
  const stranger = (await openOffice(server(), { groups: { staff: ['zoe'] } })).zoe;

  function probe(ids: { userId: string; deviceId: string; chatId: string; groupId: string }) {
    const { userId, deviceId, chatId, groupId } = ids;
    const { socket } = dave;
    const probes = [
      dave.call(getPersonKeys, { params: { userId } }),
      dave.call(claimPrekeys, { body: { deviceIds: [deviceId] } }),
      socket.request(watchPresence, { userId }),
      send(dave, directChatIdOf(dave.userId, userId), [{ deviceId }]),
      send(dave, directChatIdOf(bob.userId, userId), [{ deviceId }]),
      send(dave, { ...roster, chatId }, [{ deviceId }]),
      socket.request(setRetention, { chatId, retentionSeconds: 300 }),
      socket.request(leaveChat, { chatId }),
      socket.request(markRead, { chatId, senderId: userId, messageIds: [messageId] }),
      socket.request(deleteMessage, { chatId, senderId: userId, messageId }),
      socket.request(deleteMessage, { chatId, senderId: dave.userId, messageId }),
      setMembers(dave, [dave], { ...roster, chatId }),
      socket.request(nextBroadcastPage, { messageId: newId(), groupIds: [groupId] }),
    ];
    return Promise.all(probes.map(refusalOf));
  }
  const invented = {
    userId: newId(),
    deviceId: newId(),
    chatId: groupChatIdOf(newId()),
    groupId: newId(),
  };
  const answers = await probe(invented);
  expect(answers).toMatchObject(answers.map(() => ({ code: 'forbidden' })));
  expect(
    await probe({ ...alice, chatId: roster.chatId, groupId: workspace.groupIds.staff }),
  ).toEqual(answers);
  expect(await probe({ ...invented, ...stranger, chatId: roster.chatId })).toEqual(answers);
  expect(await outcomeOf(send(dave, between(alice, bob), [alice, bob]))).toBe('forbidden');
});

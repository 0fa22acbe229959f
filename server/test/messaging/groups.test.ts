import { decodeRosterEntry, readRoster } from '@bulkhead/crypto';
import { nodePrimitives } from '@bulkhead/crypto/adapters/node';
import { changeRoster, leaveChat, setRetention } from '@bulkhead/protocol/frames';
import { MAX_CHAT_MEMBERS } from '@bulkhead/protocol/limits/messages';
import { expect, test } from 'vitest';
import { outcomeOf } from '../support/api.ts';
import { seedDevice, seedFurtherDevice } from '../support/seed.ts';
import {
  type Client,
  connect,
  messageIdsOf,
  openOffice,
  refusalOf,
  rosterOf,
  send,
  setMembers,
  useServer,
} from './office.ts';

const server = useServer();
const office = () =>
  openOffice(server(), {
    groups: { legal: ['alice', 'bob', 'carol'], deals: ['alice', 'dave'], sales: ['erin'] },
  });

test('every device of a full group gets the roster and then its envelope', async () => {
  const names = Array.from({ length: MAX_CHAT_MEMBERS }, (_, index) => `member${index}` as const);
  const people = await openOffice(server(), { groups: { everyone: names } });
  const [manager, ...others] = names.map((name) => people[name]) as [Client, ...Client[]];
  const roster = await setMembers(manager, [manager, ...others]);
  await send(manager, roster, others);
  for (const { socket } of others) {
    await socket.waitForMail('message.send');
    expect(socket.mail.map(({ event }) => event)).toEqual(['chat.roster', 'message.send']);
  }
  await Promise.all(others.map(({ socket }) => socket.acknowledgeAll()));
  await manager.socket.settle();
  const receipts = manager.socket.mailOf('message.ack');
  expect(receipts.flatMap(({ userIds }) => userIds).toSorted()).toEqual(
    others.map(({ userId }) => userId).toSorted(),
  );
  await Promise.all([manager, ...others].map(({ socket }) => socket.close()));
});

test('a message queued before a member was removed never reaches them, and the rest get it once', async () => {
  const { alice, bob, carol, rows } = await office();
  const first = await setMembers(alice, [alice, bob, carol]);
  const second = await setMembers(alice, [alice, bob], first);

  const { messageId } = await send(bob, second, [alice]);
  expect(await outcomeOf(send(bob, first, [alice, carol]))).toBe('stale_roster');
  expect(await outcomeOf(send(bob, second, [alice, carol]))).toBe('stale_devices');
  expect(await outcomeOf(send(carol, second, [alice, bob]))).toBe('forbidden');
  await alice.socket.settle();
  expect(messageIdsOf(alice)).toEqual([messageId]);
  const forCarol = (await rows('mail')).filter(({ deviceId }) => deviceId === carol.deviceId);
  expect(forCarol.map(({ kind }) => kind)).toEqual(['state', 'state']);
});

test('a newcomer starts at the entry that adds them, with its author’s chain and the timer', async () => {
  const { alice, bob, carol } = await office();
  const first = await setMembers(alice, [alice, bob]);
  await bob.socket.request(setRetention, { chatId: first.chatId, retentionSeconds: 3600 });
  await send(alice, first, [bob], { retentionSeconds: 3600 });
  await setMembers(alice, [alice, bob, carol], first);
  await carol.socket.waitForMail('chat.roster');
  expect(carol.socket.mail).toMatchObject([
    { retentionSeconds: 3600, authorChain: [expect.any(Uint8Array)] },
  ]);
});

test('a group needs reach between every pair, not just with its creator', async () => {
  const { alice, bob, dave, erin } = await office();
  expect(await outcomeOf(setMembers(alice, [alice, bob, dave]))).toBe('members_in_conflict');
  expect(await outcomeOf(setMembers(alice, [alice, erin]))).toBe('forbidden');
  const first = await setMembers(alice, [alice, bob]);
  expect(await outcomeOf(setMembers(alice, [alice, bob, dave], first))).toBe('members_in_conflict');
});

test('only a manager’s own intact entry, following the latest one, is accepted', async () => {
  const { alice, bob, carol } = await office();
  const first = await setMembers(alice, [alice, bob]);
  const submit = ({ socket }: Client, entry: Uint8Array) =>
    outcomeOf(socket.request(changeRoster, { chatId: first.chatId, entry }));
  const next = await rosterOf(alice, [alice, bob, carol], first);
  const damaged = next.bytes.with(-1, next.bytes.at(-1)! ^ 1);

  expect(await submit(bob, (await rosterOf(bob, [alice, bob, carol], first)).bytes)).toBe(
    'forbidden',
  );
  expect(await submit(bob, next.bytes)).toBe('invalid_roster');
  expect(await submit(alice, damaged)).toBe('invalid_roster');
  expect(await submit(alice, Uint8Array.of(1, 2, 3))).toBe('invalid_roster');
  expect([await submit(alice, next.bytes), await submit(alice, next.bytes)]).toEqual([
    'accepted',
    'accepted',
  ]);
  expect(await submit(alice, (await rosterOf(alice, [alice], first)).bytes)).toBe('stale_roster');
  await bob.socket.settle();
  expect(bob.socket.mailOf('chat.roster')).toHaveLength(2);
});

test('only a manager sets the title', async () => {
  const { alice, bob } = await office();
  const roster = await setMembers(alice, [alice, bob]);
  expect(await outcomeOf(send(bob, roster, [alice], { kind: 'title' }))).toBe('forbidden');
  await send(alice, roster, [bob], { kind: 'title' });
  await bob.socket.waitForMail('message.send');
  await bob.socket.acknowledgeAll();
  await alice.socket.settle();
  expect(alice.socket.mailOf('message.ack')).toEqual([]);
});

test('when the last manager leaves, the longest-standing active member takes over', async () => {
  const { alice, bob, carol, workspace } = await office();
  const { chatId } = await setMembers(alice, [alice, bob, carol]);
  await workspace.change({ type: 'person.update', id: bob.userId, status: 'suspended' });
  await alice.socket.request(leaveChat, { chatId });
  const [, left] = await carol.socket.waitForMail('chat.roster', 2);
  expect(decodeRosterEntry(left!.entry)).toMatchObject({
    author: { kind: 'server', reason: 'left' },
    members: [
      { userId: bob.userId, manager: false },
      { userId: carol.userId, manager: true },
    ],
  });
});

test('a new identity leaves its groups, and can be added again only under its new key', async () => {
  const { alice, bob, workspace } = await office();
  await setMembers(alice, [alice, bob]);
  const newBob = await connect(server(), await seedDevice(server(), workspace.people.bob));
  const [, removal] = await alice.socket.waitForMail('chat.roster', 2);
  const latest = await readRoster(nodePrimitives, removal!.entry);
  expect(latest).toMatchObject({
    author: { reason: 'identity_reset' },
    members: [{ userId: alice.userId }],
  });
  expect(alice.socket.mailOf('person.keys').at(-1)).toMatchObject({ userId: bob.userId });
  expect(newBob.socket.mail).toEqual([]);

  expect(await refusalOf(setMembers(alice, [alice, bob], latest))).toMatchObject({
    code: 'stale_devices',
    details: { userIds: [bob.userId] },
  });
  await send(alice, await setMembers(alice, [alice, newBob], latest), [newBob]);
});

test('a device cannot approve another while a change to a chat waits for it', async () => {
  const { alice, bob, workspace } = await office();
  await setMembers(alice, [alice, bob]);
  const [{ seq }] = (await bob.socket.waitForMail('chat.roster')) as [{ seq: number }];
  const { database, messaging } = server().services;
  const check = (cursor: number) =>
    outcomeOf(
      database.write(workspace.id, (write) =>
        messaging.devices.requireCaughtUp(write, { ...bob, cursor }),
      ),
    );
  expect([await check(seq - 1), await check(seq)]).toEqual(['stale_mailbox', 'accepted']);
  await seedFurtherDevice(server(), bob);
  expect(await bob.socket.waitForMail('person.keys')).toMatchObject([{ userId: bob.userId }]);
});

import { createPlace } from '@bulkhead/server/testing/place';
import { startPostgres } from '@bulkhead/server/testing/postgres';
import { seedWorkspace } from '@bulkhead/server/testing/seed';
import { startSecondNode, startTestServer } from '@bulkhead/server/testing/server';
import { expect, onTestFinished, test, vi } from 'vitest';
import { when } from '../support/device.ts';
import { setUp } from '../support/setUp.ts';
import { World } from '../support/world.ts';
import {
  answer,
  audience,
  connect,
  dial,
  endReason,
  historyOf,
  isOut,
  reaches,
  together,
} from './phones.ts';

const TRIO = { groups: { team: ['ann', 'bob', 'cat'] } } as const;

async function groupOf(creator, others) {
  const chatId = await creator.chats.createGroup(
    'Tender',
    others.map(({ userId }) => userId),
  );
  for (const { chats } of [creator, ...others]) await when(chats.detail(chatId), (chat) => chat);
  return chatId;
}

const join = async ({ engine }) =>
  engine.calls.accept((await when(engine.calls.ongoing, (calls) => calls.length))[0].callId);

test('twelve all hear each other, and still do after one leaves, another joins and the starter goes', async () => {
  const { world } = await setUp({ groups: { team: [...'abcdefghijklm'] } });
  const [starter, newcomer, leaver, ...rest] = world.devices;
  await connect(starter, [leaver, ...rest]);
  expect(audience([starter, leaver, ...rest])).toEqual(Array(12).fill(11));
  await expect(rest[0].engine.calls.add([newcomer.userId])).rejects.toMatchObject({
    code: 'call_full',
  });

  leaver.engine.calls.hangUp();
  await together(starter, ...rest);
  await rest[0].engine.calls.add([newcomer.userId]);
  await answer(newcomer);
  await together(starter, newcomer, ...rest);
  expect(audience([leaver, starter, newcomer, ...rest])).toEqual([0, ...Array(12).fill(11)]);

  starter.engine.calls.hangUp();
  await together(newcomer, ...rest);
  expect(audience([starter, newcomer, ...rest])).toEqual([0, ...Array(11).fill(10)]);
  expect(await historyOf(starter)).toMatchObject([{ mode: 'conference', outcome: 'completed' }]);
}, 120_000);

test('one decline does not end a group’s conference, which takes late joins and rejoins', async () => {
  const { ann, bob, cat } = await setUp(TRIO);
  const chatId = await groupOf(ann, [bob, cat]);
  await dial(ann, [bob, cat], chatId);
  expect(await reaches(cat, 'incoming')).toMatchObject({
    chatId,
    conference: true,
    callerId: ann.userId,
  });
  cat.engine.calls.hangUp();
  await answer(bob);
  await together(ann, bob);
  await join(cat);
  await together(ann, bob, cat);

  await ann.restart();
  await join(ann);
  await together(ann, bob, cat);
  expect(audience([ann, bob, cat])).toEqual([2, 2, 2]);
  for (const { engine } of [ann, bob]) engine.calls.hangUp();
  await isOut(cat);
  await when(cat.engine.calls.history, ([entry]) => entry.outcome === 'completed');
  expect(cat.engine.calls.history.get()).toMatchObject([{ chatId, mode: 'conference' }]);
});

test('people added at the same moment by different participants hear each other', async () => {
  const { ann, bob, cat, dan } = await setUp({ groups: { team: ['ann', 'bob', 'cat', 'dan'] } });
  await connect(ann, [bob]);
  await Promise.all([ann.engine.calls.add([cat.userId]), bob.engine.calls.add([dan.userId])]);
  await Promise.all([answer(cat), answer(dan)]);
  await together(ann, bob, cat, dan);
  expect(audience([ann, bob, cat, dan])).toEqual([3, 3, 3, 3]);
});

test('a carrier call cuts the microphone, and the others see "on hold"', async () => {
  const { ann, bob, cat } = await setUp(TRIO);
  await connect(ann, [bob, cat]);
  bob.media.emit({ kind: 'interruption', interrupted: true });
  await when(ann.engine.calls.current, (call) => call.participants[0].held);
  expect(audience([ann, bob, cat])).toEqual([1, 0, 1]);
  bob.media.emit({ kind: 'interruption', interrupted: false });
  expect(audience([ann, bob, cat])).toEqual([2, 2, 2]);
});

test.each(['wall', 'suspension'])(
  'a %s drops that person even if their device hears nothing of it',
  async (cause) => {
    const { workspace, ann, bob, cat } = await setUp(TRIO);
    await connect(bob, [ann, cat]);
    bob.wire.setOnline(false);
    await workspace.change(
      cause === 'wall'
        ? { type: 'group.unassign', groupId: workspace.groupIds.team, userIds: [bob.userId] }
        : { type: 'person.update', id: bob.userId, status: 'suspended' },
    );
    await together(ann, cat);
    expect(audience([ann, bob, cat])).toEqual([1, 0, 1]);
    bob.wire.setOnline(true);
    await vi.waitFor(() => expect(bob.media.microphoneOpen).toBe(false), 30_000);
  },
);

test('suspending someone in a call ends their socket and audio, and the group can call without them', async () => {
  const { workspace, ann, bob, cat } = await setUp(TRIO);
  const chatId = await groupOf(ann, [bob, cat]);
  const bobsId = bob.userId;
  await connect(ann, [bob]);
  await workspace.change({ type: 'person.update', id: bobsId, status: 'suspended' });
  await when(bob.engine.account.state, ({ status }) => status === 'signed_out');
  await isOut(ann);
  expect(bob.media.microphoneOpen).toBe(false);
  expect(bob.media.phase).toEqual({ kind: 'idle' });
  await ann.engine.calls.start([bobsId, cat.userId], chatId);
  await answer(cat);
  await together(ann, cat);
});

test('revoking a device takes it out of the call', async () => {
  const { world, ann, bob, cat } = await setUp(TRIO);
  const tablet = await world.link(bob);
  await connect(ann, [tablet, cat]);
  tablet.wire.setOnline(false);
  const { devices } = bob.engine;
  await devices.remove((await devices.list()).find(({ id }) => id === tablet.deviceId));
  await together(ann, cat);
  expect(audience([ann, tablet, cat])).toEqual([1, 0, 1]);
});

test('a colleague whom only the server seats gets no link', async () => {
  const { ann, bob, cat: intruder } = await setUp(TRIO);
  // The server is told that Ann invited both. Her device invited Bob alone.
  ann.wire.outbound = (frame) => [
    frame.event === 'call.invite' ? { ...frame, userIds: [bob.userId, intruder.userId] } : frame,
  ];
  const signals = [];
  intruder.wire.inbound = (frame) => (
    frame.event === 'call.signal' && signals.push(frame),
    [frame]
  );
  await connect(ann, [bob]);
  let knocks = 0;
  intruder.wire.outbound = (frame) => ((knocks += Number(frame.event === 'call.signal')), [frame]);
  await intruder.engine.calls.accept(ann.engine.calls.current.get().callId);
  await vi.waitFor(() => expect(knocks).toBeGreaterThan(1), 30_000);
  expect(signals).toEqual([]);
  expect(audience([ann, bob, intruder])).toEqual([1, 1, 0]);
  expect(bob.engine.calls.current.get().participants).toMatchObject([{ userId: ann.userId }]);
});

test('across two nodes on PostgreSQL, one device wins the answer and a wall holds', async () => {
  const postgres = await startPostgres();
  onTestFinished(() => postgres.close());
  const place = await createPlace(postgres.url);
  onTestFinished(() => place.remove());
  const world = new World(await startTestServer({ place }));
  const second = await startSecondNode(world.server);
  onTestFinished(() => second.close());
  onTestFinished(() => world.close());
  const workspace = await seedWorkspace(world.server, TRIO);
  const ann = await world.join(workspace, workspace.people.ann);
  const bob = await world.join(workspace, workspace.people.bob, second.url);
  const cat = await world.join(workspace, workspace.people.cat, second.url);
  const tablet = await world.link(bob);
  expect(second.services.messaging.sessions.of(bob.deviceId)).toBeDefined();
  expect(second.services.messaging.sessions.of(tablet.deviceId)).toBeUndefined();

  await dial(ann, [bob, cat]);
  await Promise.all([bob, tablet].map((device) => reaches(device, 'incoming')));
  await Promise.all([bob, tablet, cat].map(answer));
  const loser = await Promise.race([bob, tablet].map((device) => isOut(device).then(() => device)));
  const winner = loser === bob ? tablet : bob;
  await together(ann, winner, cat);
  expect(audience([ann, winner, loser, cat])).toEqual([2, 2, 0, 2]);

  await workspace.change({
    type: 'group.unassign',
    groupId: workspace.groupIds.team,
    userIds: [cat.userId],
  });
  expect(await endReason(cat)).toBe('removed');
  await together(ann, winner);
  ann.engine.calls.hangUp();
  expect(await historyOf(loser)).toMatchObject([{ outcome: 'completed' }]);
}, 120_000);

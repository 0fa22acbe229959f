import { deleteMessage, watchPresence } from '@bulkhead/protocol/frames';
import { HELLO_ALLOWANCE } from '@bulkhead/protocol/limits/traffic';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { newId } from '../../src/secrets.ts';
import { sendLive } from '../../src/socket/live.ts';
import {
  addDevice,
  between,
  type Client,
  connect,
  DAY_MS,
  messageIdsOf,
  openOffice,
  send,
  sendDirect,
  setMembers,
} from '../messaging/office.ts';
import { outcomeOf } from '../support/api.ts';
import { createPlace, type Place } from '../support/place.ts';
import { type Postgres, startPostgres } from '../support/postgres.ts';
import { startSecondNode, startTestServer, type TestServer } from '../support/server.ts';
import { RawSocket } from './rawSocket.ts';

let postgres: Postgres;
let place: Place;
let first: TestServer;
let second: TestServer;

beforeAll(async () => {
  postgres = await startPostgres();
  place = await createPlace(postgres.url);
  first = await startTestServer({ place });
  second = await startSecondNode(first);
});

afterAll(async () => {
  await Promise.all([first.close(), second.close()]);
  await place.remove();
  await postgres.close();
});

/** Alice is on the first node, and Bob and Carol on the second. */
async function office() {
  const people = await openOffice(first, { groups: { legal: ['alice', 'bob', 'carol'] } });
  const displaced = [people.bob.socket, people.carol.socket];
  await Promise.all([connect(second, people.bob), connect(second, people.carol)]);
  await Promise.all(displaced.map(({ closed }) => closed));
  return people;
}

test('mail committed by both nodes at once arrives once each, in commit order', async () => {
  const { alice, bob, carol } = await office();
  async function stream(from: Client) {
    const sent = [];
    for (let round = 0; round < 60; round++)
      sent.push(...(await Promise.all([sendDirect(from, bob), sendDirect(from, bob)])));
    return sent;
  }
  const sent = (await Promise.all([stream(alice), stream(carol)]))
    .flat()
    .toSorted((a, b) => a.order - b.order);
  await bob.socket.until(() => messageIdsOf(bob).includes(sent.at(-1)!.messageId));
  expect(messageIdsOf(bob)).toEqual(sent.map(({ messageId }) => messageId));
});

test('a retry on another node is recognised', async () => {
  const { alice, bob } = await office();
  const { header, order } = await sendDirect(alice, bob);
  await connect(second, alice);
  expect(await sendDirect(alice, bob, header)).toMatchObject({ order });
});

test('a device, roster, wall or suspension from one node binds the other from its acknowledgement', async () => {
  const { alice, bob, carol, workspace } = await office();
  const roster = await setMembers(alice, [alice, bob, carol]);
  await Promise.all([send(bob, roster, [alice, carol]), sendDirect(bob, alice)]);

  await setMembers(alice, [alice, bob], roster);
  expect(await outcomeOf(send(bob, roster, [alice, carol]))).toBe('stale_roster');
  const laptop = await addDevice(first, alice);
  expect(await outcomeOf(sendDirect(bob, alice))).toBe('stale_devices');
  await workspace.change({
    type: 'group.unassign',
    groupId: workspace.groupIds.legal,
    userIds: [alice.userId],
  });
  expect(await outcomeOf(send(bob, between(alice, bob), [alice, laptop]))).toBe('forbidden');
  await bob.socket.waitForLive('directory.changed');
  await workspace.change({ type: 'person.update', id: carol.userId, status: 'suspended' });
  expect(await carol.socket.waitForLive('session.ended')).toMatchObject([
    { code: 'account_suspended' },
  ]);
});

describe('a parcel that the first node has stored', () => {
  const names = Array.from({ length: 10 }, (_, index) => `member${index}` as const);

  /** Alice has written to ten people who listen on her node, and to Bob on the other. */
  async function inFlight() {
    const people = await openOffice(first, { groups: { legal: ['alice', 'bob', ...names] } });
    const { alice, bob, workspace, rows } = people;
    await Promise.all([bob.socket.closed, connect(second, bob)]);
    const near = names.map((name) => people[name]) as [Client, Client, ...Client[]];
    const roster = await setMembers(alice, [alice, bob, ...near]);
    const { database, messaging } = first.services;
    const allListen = () =>
      database.write(workspace.id, async (write) =>
        near.map(({ deviceId }) => deviceId).every(messaging.delivery.listenersFor(write)),
      );
    await vi.waitUntil(allListen, 10_000);
    const sent = await send(alice, roster, [bob, ...near]);
    expect(await rows('parcels')).toHaveLength(1);
    await Promise.all([bob, ...near].map(({ socket }) => socket.waitForMail('message.send')));
    const envelopes = async () => [
      ...(await rows('parcels')),
      ...(await rows('mail')).filter(({ kind }) => kind === 'message'),
    ];
    return { ...people, near, roster, sent, envelopes };
  }

  test('follows devices to the second, in order, and earns one receipt from each', async () => {
    const { alice, bob, near, roster, sent, envelopes } = await inFlight();
    const [acknowledging, forgetful, ...rest] = near;
    const { seq: cursor } = acknowledging.socket.mail.at(-1)!;
    await connect(second, acknowledging, { epoch: alice.socket.greeting.epoch, cursor });
    const later = await send(bob, roster, [alice, ...near]);
    await connect(second, forgetful);

    const everyone = [alice, bob, ...near];
    for (const { socket } of [alice, acknowledging]) await socket.waitForMail('message.send');
    for (const { socket } of rest) await socket.waitForMail('message.send', 2);
    expect(messageIdsOf(acknowledging)).toEqual([later.messageId]);
    for (const client of [forgetful, ...rest]) {
      expect(messageIdsOf(client)).toEqual([sent.messageId, later.messageId]);
    }
    expect(forgetful.socket.mailOf('message.send')[0]!.ciphertext).toEqual(sent.envelopes[2]![1]);

    await Promise.all(everyone.map(({ socket }) => socket.acknowledgeAll()));
    expect(await envelopes()).toEqual([]);
    await expect
      .poll(() =>
        alice.socket
          .mailOf('message.ack')
          .flatMap(({ userIds }) => userIds)
          .sort(),
      )
      .toEqual([bob, ...near].map(({ userId }) => userId).sort());
  });

  test('is emptied by a deletion on the second', async () => {
    const { alice, sent, envelopes } = await inFlight();
    await connect(second, alice);
    await alice.socket.request(deleteMessage, sent.name);
    expect(await envelopes()).toEqual([]);
  });

  test('loses the copy that a wall on the second cuts off', async () => {
    const { near, workspace } = await inFlight();
    const { database, walls } = second.services;
    const groupId = workspace.groupIds.legal;
    await database.write(workspace.id, (write) =>
      walls.change(write, [{ type: 'group.unassign', groupId, userIds: [near[0].userId] }]),
    );
    const [walled, spared] = await Promise.all([connect(first, near[0]), connect(first, near[1])]);
    expect([walled, spared].map((client) => messageIdsOf(client).length)).toEqual([0, 1]);
  });
});

test('presence, wake-ups and live frames of any size cross nodes', async () => {
  const { alice, bob, carol } = await office();
  await expect
    .poll(() => alice.socket.request(watchPresence, { userId: bob.userId }))
    .toMatchObject({ online: true });
  await bob.socket.close();
  await alice.socket.until(
    () => alice.socket.liveOf('presence').at(-1)?.presence?.online === false,
  );

  const waker = await RawSocket.connect(second.url, bob.token, { mode: 'wake' });
  await sendDirect(alice, bob);
  await waker.waitForLive('wake');

  const frame = { event: 'directory.changed', padding: 'x'.repeat(40_000) };
  sendLive(first.services.database.bus, { userIds: [carol.userId] }, frame);
  expect(await carol.socket.waitForLive('directory.changed')).toEqual([frame]);
});

test('an allowance is shared between the nodes', async () => {
  const { alice } = await office();
  const attempts = Array.from({ length: HELLO_ALLOWANCE.limit }, (_, index) =>
    outcomeOf(RawSocket.connect((index % 2 ? first : second).url, alice.token, { mode: 'wake' })),
  );
  expect((await Promise.all(attempts)).filter((outcome) => outcome !== 'accepted')).toEqual([
    'rate_limited',
  ]);
});

test('a timed job runs once per period in the whole cluster', async () => {
  let runs = 0;
  for (const { running } of [first, second])
    running.scheduler.add({ name: 'count', everyMs: DAY_MS, run: async () => void runs++ });
  for (const expected of [1, 2]) {
    await Promise.all([first.advance(DAY_MS), second.running.scheduler.runDue()]);
    expect(runs).toBe(expected);
  }
});

test('after the database restarts, both nodes carry on and nothing acknowledged is lost', async () => {
  const { alice, bob } = await office();
  const before = await sendDirect(alice, bob);
  await postgres.restart();
  const messageId = newId();
  await expect.poll(() => outcomeOf(sendDirect(alice, bob, { messageId }))).toBe('accepted');
  await bob.socket.waitForMail('message.send', 2);
  expect(messageIdsOf(bob)).toEqual([before.messageId, messageId]);
});

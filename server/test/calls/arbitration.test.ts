import { confirmRinging, inviteToCall } from '@bulkhead/protocol/calls';
import { directChatIdOf } from '@bulkhead/protocol/chatId';
import * as limits from '@bulkhead/protocol/limits/calls';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { newId } from '../../src/secrets.ts';
import { RawSocket } from '../socket/rawSocket.ts';
import { seedFurtherDevice } from '../support/seed.ts';
import { startTestServer, type TestServer } from '../support/server.ts';
import { conference, connectCaller, eventually, seatStates, seedCallers } from './callers.ts';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const team = (names = ['ann', 'bob', 'cat']) => seedCallers(server, { groups: { team: names } });
const refused = (code: string) => expect.objectContaining({ code });

test('the first device to answer wins, and a late accept, decline or end changes nothing', async () => {
  const { ann, bob } = await team();
  const tablet = await connectCaller(server, await seedFurtherDevice(server, bob.device));
  const callId = await ann.invite([bob]);
  const answers = await Promise.allSettled([bob.accept(callId), tablet.accept(callId)]);
  expect(answers.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  const loser = answers[0].status === 'rejected' ? bob : tablet;
  await expect(loser.accept(callId)).rejects.toEqual(refused('answered_elsewhere'));
  await loser.decline(callId);
  await loser.end(callId);
  expect(await seatStates(ann, callId)).toEqual(['joined', 'joined']);
});

test('crossed invitations give one call', async () => {
  const { ann, bob } = await team();
  const chatId = directChatIdOf(ann.userId, bob.userId);
  const [annsId, bobsId] = await Promise.all([
    ann.invite([bob], chatId),
    bob.invite([ann], chatId),
  ]);
  expect(annsId).toBe(bobsId);
  expect(await seatStates(ann, annsId)).toEqual(['joined', 'joined']);
});

test('a seat rings only once a device confirms', async () => {
  const { ann, bob } = await team();
  const callId = await ann.invite([bob]);
  expect(await seatStates(ann, callId)).toEqual(['joined', 'invited']);
  await bob.socket.request(confirmRinging, { callId });
  expect(await seatStates(ann, callId)).toEqual(['joined', 'ringing']);
});

test('someone in a call cannot start another from a second device', async () => {
  const { ann, bob, cat } = await team();
  const tablet = await connectCaller(server, await seedFurtherDevice(server, bob.device));
  await conference(ann, [bob]);
  await expect(tablet.invite([cat])).rejects.toEqual(refused('already_in_call'));
});

test('a locked app is woken when a call rings, and again when it stops', async () => {
  const { ann, bob } = await team();
  const listener = await RawSocket.connect(server.url, bob.device.token, { mode: 'wake' });
  await ann.end(await ann.invite([bob]));
  expect(await listener.waitForLive('wake', 2)).toEqual([
    { event: 'wake', reason: 'call' },
    { event: 'wake', reason: 'call_ended' },
  ]);
  expect(listener.frames.filter(({ event }) => event.startsWith('call.'))).toEqual([]);
  await listener.close();
});

test('an unanswered call is missed after 60 seconds', async () => {
  const { ann, bob } = await team();
  const callId = await ann.invite([bob]);
  await server.advance(limits.RING_TIMEOUT_MS / 2);
  await ann.sync(callId);
  await server.advance(limits.RING_TIMEOUT_MS / 2);
  await eventually(() => expect(ann.stateOf(callId).open).toBe(false));
  expect(await ann.history()).toMatchObject([{ outcome: 'unanswered', direction: 'outgoing' }]);
  expect(await bob.history()).toMatchObject([{ outcome: 'missed', direction: 'incoming' }]);
});

test('a device that stops syncing loses its seat, and the rest keep theirs', async () => {
  const { ann, bob, cat } = await team();
  const callId = await conference(ann, [bob, cat]);
  await server.advance(limits.SEAT_LEASE_MS / 2);
  await Promise.all([ann.sync(callId), bob.sync(callId)]);
  await server.advance(limits.SEAT_LEASE_MS / 2);
  await eventually(() => expect(ann.seatIn(callId, cat).state).toBe('left'));
  expect(await seatStates(ann, callId)).toEqual(['joined', 'joined', 'left']);
});

test('a thirteenth is refused at invite, add and join', async () => {
  const { workspace, ...callers } = await team([...'abcdefghijklm']);
  const [starter, thirteenth, leaver, ...others] = Object.values(callers);
  await expect(starter.invite([thirteenth, leaver, ...others])).rejects.toEqual(
    refused('call_full'),
  );
  const callId = await conference(starter, [leaver, ...others]);
  await expect(starter.add(callId, [thirteenth])).rejects.toEqual(refused('call_full'));
  await leaver.end(callId);
  await starter.add(callId, [thirteenth]);
  await expect(leaver.accept(callId)).rejects.toEqual(refused('call_full'));
  await thirteenth.decline(callId);
  await leaver.accept(callId);
});

test('a decline from an earlier ring does not stop the next one', async () => {
  const { ann, bob, cat } = await team();
  const callId = await conference(ann, [bob]);
  await ann.add(callId, [cat]);
  await cat.decline(callId);
  const { stay } = cat.seatIn(callId);
  await ann.add(callId, [cat]);
  await cat.socket.sendFrame({ event: 'call.decline', callId, stay });
  expect(await seatStates(ann, callId)).toEqual(['joined', 'joined', 'invited']);
});

test('only someone who is present gets relay credentials or may signal', async () => {
  const { ann, bob, cat } = await team();
  const callId = await conference(ann, [bob, cat]);
  await cat.signal(callId, ann);
  await cat.end(callId);
  expect(await cat.sync()).toMatchObject([{ relay: null }]);
  expect((await bob.sync())[0].relay.urls).not.toEqual([]);
  await expect(cat.signal(callId, ann)).rejects.toEqual(refused('forbidden'));
  await expect(ann.signal(callId, cat)).rejects.toEqual(refused('forbidden'));
  await expect(cat.add(callId, [cat])).rejects.toEqual(refused('forbidden'));
});

test('a signal names its true sender, and cannot be steered to an outsider’s device', async () => {
  const { ann, bob, cat } = await team();
  const callId = await ann.invite([bob]);
  await bob.signal(callId, ann);
  await eventually(() =>
    expect(ann.socket.liveOf('call.signal')).toMatchObject([
      { userId: bob.userId, deviceId: bob.deviceId },
    ]),
  );
  const disguised = { userId: bob.userId, deviceId: cat.deviceId };
  await expect(ann.signal(callId, disguised)).rejects.toEqual(refused('forbidden'));
});

test('malformed requests are refused and disturb nothing', async () => {
  const { ann, bob } = await team();
  const callId = await conference(ann, [bob]);
  const oversized = new Uint8Array(limits.MAX_SEALED_SIGNAL_BYTES + 1);
  for (const request of [
    () => ann.invite([]),
    () => ann.invite([ann]),
    () => ann.invite([bob], 'not a chat'),
    () => ann.accept(7),
    () => ann.signal(callId, bob, oversized),
    () => ann.socket.sendFrame({ event: 'call.decline', callId }),
  ]) {
    await expect(request()).rejects.toEqual(refused('invalid_request'));
  }
  const takeOver = { callId, chatId: null, userIds: [ann.userId] };
  await expect(bob.socket.request(inviteToCall, takeOver)).rejects.toEqual(refused('forbidden'));
  await expect(ann.invite([bob], `g.${newId()}`)).rejects.toEqual(refused('forbidden'));
  expect(await seatStates(ann, callId)).toEqual(['joined', 'joined']);
});

test('after an outage devices get time to renew, and a call that nobody returns to is not counted as talk', async () => {
  const { ann, bob, cat, dan } = await team(['ann', 'bob', 'cat', 'dan']);
  const [resumedId] = await Promise.all([conference(ann, [bob]), conference(cat, [dan])]);
  await server.stop();
  server.clock.advance(3_600_000);
  await server.restart();
  const [annAgain, bobAgain, catAgain] = await Promise.all(
    [ann, bob, cat].map(({ device }) => connectCaller(server, device)),
  );
  await server.advance(limits.SEAT_LEASE_MS / 2);
  await Promise.all([annAgain.sync(resumedId), bobAgain.sync(resumedId)]);
  await server.advance(limits.SEAT_LEASE_MS / 2);
  await eventually(async () => expect(await catAgain.history()).toHaveLength(1));
  expect((await catAgain.history())[0].durationMs).toBeLessThanOrEqual(limits.SEAT_LEASE_MS);
  expect(await seatStates(annAgain, resumedId)).toEqual(['joined', 'joined']);
});

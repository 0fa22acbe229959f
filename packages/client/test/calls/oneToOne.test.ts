import { directChatIdOf } from '@bulkhead/protocol/chatId';
import { RING_TIMEOUT_MS } from '@bulkhead/protocol/limits/calls';
import { expect, test, vi } from 'vitest';
import { when } from '../support/device.ts';
import { reinvited } from '../support/invites.ts';
import { setUp } from '../support/setUp.ts';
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

const PAIR = { groups: { team: ['ann', 'bob'] } } as const;
const TRIO = { groups: { team: ['ann', 'bob', 'cat'] } } as const;

test('two people talk, and both histories and the chat record it', async () => {
  const { ann, bob } = await setUp(PAIR);
  await dial(ann, [bob]);
  await Promise.all([reaches(ann, 'ringing'), reaches(bob, 'incoming')]);
  expect([ann, bob].map(({ media }) => media.microphoneOpen)).toEqual([false, false]);
  expect(audience([ann, bob])).toEqual([0, 0]);
  await answer(bob);
  await together(ann, bob);
  expect(audience([ann, bob])).toEqual([1, 1]);

  bob.engine.calls.setMuted(true);
  await when(ann.engine.calls.current, (call) => call.participants[0].muted);
  expect(audience([ann, bob])).toEqual([0, 1]);

  bob.engine.calls.hangUp();
  expect(await endReason(ann)).toBe('ended');
  expect([ann, bob].map(({ media }) => media.microphoneOpen)).toEqual([false, false]);
  const [outgoing] = await historyOf(ann);
  expect(outgoing).toMatchObject({
    direction: 'outgoing',
    outcome: 'completed',
    peerIds: [bob.userId],
  });
  await when(bob.engine.calls.history, ([entry]) => entry?.version === outgoing.version);
  await bob.restart();
  expect(await historyOf(bob)).toEqual([
    { ...outgoing, direction: 'incoming', peerIds: [ann.userId] },
  ]);
  await bob.sees(outgoing.chatId, ({ content }) => content.notice?.callId === outgoing.callId);
  await ann.say(outgoing.chatId, 'after the call');
  await bob.sees(outgoing.chatId, 'after the call');
});

test('other devices stop ringing at the answer and log no missed call', async () => {
  const { world, ann, bob } = await setUp(PAIR);
  const tablet = await world.link(bob);
  await dial(ann, [bob]);
  await reaches(tablet, 'incoming');
  await answer(bob);
  await Promise.all([isOut(tablet), together(ann, bob)]);
  expect(tablet.media.phase).toEqual({ kind: 'idle' });
  expect(audience([ann, bob, tablet])).toEqual([1, 1, 0]);
  ann.engine.calls.hangUp();
  expect(await historyOf(tablet)).toMatchObject([{ outcome: 'completed', seen: true }]);
});

test.each(['decline', 'accept'])('a late %s from another device changes nothing', async (late) => {
  const { world, ann, bob } = await setUp(PAIR);
  const tablet = await world.link(bob);
  await dial(ann, [bob]);
  await reaches(tablet, 'incoming');
  const answered = Promise.withResolvers();
  let ref;
  tablet.wire.outbound = (frame) => (
    (ref ??= frame.event === `call.${late}` ? frame.ref : undefined),
    [frame]
  );
  tablet.wire.inbound = (frame) => {
    if (ref !== undefined && frame.ref === ref) answered.resolve();
    return frame.event === 'call.state' ? [] : [frame];
  };
  await answer(bob);
  await together(ann, bob);
  if (late === 'accept') await answer(tablet);
  else tablet.engine.calls.hangUp();
  await Promise.all([answered.promise, isOut(tablet)]);
  expect(audience([ann, bob, tablet])).toEqual([1, 1, 0]);
  expect(tablet.media.microphoneOpen).toBe(false);
});

test('two people who call each other at once get one call and one history row each', async () => {
  const { ann, bob } = await setUp(PAIR);
  await Promise.all([dial(ann, [bob]), dial(bob, [ann])]);
  await together(ann, bob);
  expect(audience([ann, bob])).toEqual([1, 1]);
  ann.engine.calls.hangUp();
  await isOut(bob);
  const histories = await Promise.all([historyOf(ann), historyOf(bob)]);
  const row = { callId: histories[0][0].callId, outcome: 'completed' };
  expect(histories).toMatchObject([[row], [row]]);
});

test('"ringing" waits for a device, and one that connects late still rings', async () => {
  const { ann, bob } = await setUp(PAIR);
  await bob.stop();
  await ann.engine.calls.start([bob.userId]);
  await vi.waitFor(() => expect(ann.media.meshes.size).toBe(1), 30_000);
  expect(ann.engine.calls.current.get().status).toBe('calling');
  expect(ann.media.phase).toMatchObject({ kind: 'outgoing', ringback: false });
  await bob.start();
  await reaches(ann, 'ringing');
  expect(ann.media.phase).toMatchObject({ kind: 'outgoing', ringback: true });
  await answer(bob);
  await together(ann, bob);
});

test('calling someone in a call gives busy, and they get a missed call', async () => {
  const { ann, bob, cat } = await setUp(TRIO);
  await connect(ann, [bob]);
  await dial(cat, [bob]);
  expect(await endReason(cat)).toBe('busy');
  expect(await historyOf(bob)).toMatchObject([{ outcome: 'missed', peerIds: [cat.userId] }]);
  expect(audience([ann, bob, cat])).toEqual([1, 1, 0]);
});

test('declined, cancelled and unanswered calls each say so', async () => {
  const { world, ann, bob } = await setUp(PAIR);
  const endings = [
    () => bob.engine.calls.hangUp(),
    () => ann.engine.calls.hangUp(),
    async () => {
      // Half a minute at a time, so that the caller's device renews its seat.
      const synced = Promise.withResolvers();
      ann.wire.inbound = (frame) => (Array.isArray(frame.result) && synced.resolve(), [frame]);
      await world.advance(RING_TIMEOUT_MS / 2);
      await synced.promise;
      await world.advance(RING_TIMEOUT_MS / 2);
    },
  ];
  for (const end of endings) {
    await dial(ann, [bob]);
    await reaches(ann, 'ringing');
    await end();
    await Promise.all([isOut(ann), isOut(bob)]);
  }
  const outcomes = async (device) => (await historyOf(device, 3)).map(({ outcome }) => outcome);
  expect(await outcomes(ann)).toEqual(['unanswered', 'cancelled', 'declined']);
  expect(await outcomes(bob)).toEqual(['missed', 'missed', 'declined']);
});

test('a device that was offline for a whole call does not ring, and shows it as missed', async () => {
  const { ann, bob } = await setUp(PAIR);
  await connect(ann, [bob]);
  bob.engine.calls.hangUp();
  await Promise.all([isOut(ann), historyOf(bob)]);
  await bob.stop();
  await dial(ann, [bob]);
  await vi.waitFor(() => expect(ann.media.meshes.size).toBe(1), 30_000);
  ann.engine.calls.hangUp();
  await ann.say(directChatIdOf(ann.userId, bob.userId), 'call me');
  await bob.start();
  expect((await historyOf(bob, 2))[0]).toMatchObject({ outcome: 'missed', seen: false });
  expect(bob.media.phase).toEqual({ kind: 'idle' });
  await bob.engine.calls.markHistorySeen();
  expect(bob.engine.calls.history.get()[0].seen).toBe(true);
});

test('under metadata mode none a missed call is kept on the device alone, and names nobody to the system', async () => {
  const { server, ann, bob } = await setUp({ ...PAIR, policy: { metadataMode: 'none' } });
  await dial(ann, [bob]);
  await reaches(bob, 'incoming');
  expect(bob.media.phase).toMatchObject({ kind: 'incoming', callerName: null });
  ann.engine.calls.hangUp();
  await historyOf(bob);
  await bob.restart();
  expect(await historyOf(bob)).toMatchObject([{ outcome: 'missed', peerIds: [ann.userId] }]);
  for (const table of ['liveCalls', 'liveCallSeats', 'callHistory']) {
    expect(await server.services.database.read.selectFrom(table).selectAll().execute()).toEqual([]);
  }
});

test('calling across a wall is refused and rings nothing', async () => {
  const { ann, eve } = await setUp({ groups: { buyers: ['ann'], sellers: ['eve'] } });
  await dial(ann, [eve]);
  expect(await endReason(ann)).toBe('unreachable');
  expect(eve.engine.calls.current.get()).toBeNull();
});

test('a call, and one that is still ringing, survive a server restart', async () => {
  const { server, ann, bob, cat } = await setUp(TRIO);
  await connect(ann, [bob]);
  await ann.engine.calls.add([cat.userId]);
  await reaches(cat, 'incoming');
  await server.stop();
  await when(cat.engine.connection, (state) => state !== 'online');
  expect(audience([ann, bob])).toEqual([1, 1]);
  await server.restart();
  await cat.online();
  await answer(cat);
  await together(ann, bob, cat);
});

test('altered and replayed signals get no link, and the call connects once they stop', async () => {
  const { ann, bob } = await setUp(PAIR);
  const earlier = [];
  bob.wire.inbound = (frame) => (frame.event === 'call.signal' && earlier.push(frame), [frame]);
  await connect(ann, [bob]);
  ann.engine.calls.hangUp();
  await isOut(bob);

  let tampered = 0;
  bob.wire.inbound = (frame) => {
    if (frame.event !== 'call.signal') return [frame];
    tampered += 1;
    const ciphertext = Uint8Array.from(frame.ciphertext);
    ciphertext[ciphertext.length - 1] ^= 1;
    return [{ ...frame, ciphertext }, ...earlier.map((old) => ({ ...old, callId: frame.callId }))];
  };
  await dial(ann, [bob]);
  await vi.waitFor(() => expect(tampered).toBeGreaterThan(2), 30_000);
  expect(bob.engine.calls.current.get()).toBeNull();
  expect([...bob.media.meshes].flatMap(({ links }) => [...links])).toEqual([]);
  bob.wire.inbound = null;
  await answer(bob);
  await together(ann, bob);
});

test('a call to someone whose key has changed gets no badge until I accept the change', async () => {
  const { world, server, workspace, ann, bob } = await setUp(PAIR);
  await ann.say(await ann.directWith(bob), 'before');
  const newBob = await world.join(workspace, await reinvited(server, workspace.people.bob));
  await dial(ann, [newBob]);
  await answer(newBob);
  await reaches(ann, 'connected');
  const warned = await when(ann.engine.calls.current, (call) => call?.keyChangedIds.length);
  expect(warned).toMatchObject({ verified: false, keyChangedIds: [newBob.userId] });
  await ann.engine.people.acknowledgeKeyChange(newBob.userId);
  await together(ann, newBob);
});

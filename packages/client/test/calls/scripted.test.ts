/** One device against a script, which plays a server and other devices that may be dishonest. */
import { callSignal } from '@bulkhead/protocol/callSignals';
import { directChatIdOf } from '@bulkhead/protocol/chatId';
import { pack, unpack } from '@bulkhead/protocol/framing';
import * as limits from '@bulkhead/protocol/limits/calls';
import { DEFAULT_POLICY } from '@bulkhead/protocol/workspace';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { idOf, ScriptedDevice, UNOPENABLE, VirtualTime } from './scriptedDevice.ts';
import { GROUP_CHAT, RELAY } from './simulation.ts';

const [ann, bob, cat, eve] = ['ann', 'bob', 'cat', 'eve'].map((name) => ({
  userId: idOf(name),
  deviceId: idOf(`${name}Phone`),
}));
const CALL = idOf('call');
const SECRET = idOf('secret');
const CHAT = directChatIdOf(ann.userId, bob.userId);

const seat = ({ userId, deviceId }, state, stay = 1) => ({
  userId,
  state,
  stay,
  deviceId: state === 'joined' ? deviceId : null,
  joinedAt: state === 'joined' ? 1 : null,
  invitedBy: userId === ann.userId ? null : ann.userId,
});

/** Bob's phone, with the script's controls. */
async function bobsPhone() {
  const time = new VirtualTime();
  let call = null;
  let version = 0;
  const stateOf = (seats, open = true) => {
    version += 1;
    const record = {
      callId: CALL,
      version,
      chatId: CHAT,
      mode: 'one_to_one',
      direction: 'incoming',
      outcome: 'missed',
      peerIds: [ann.userId],
      startedAt: 1,
      durationMs: 0,
    };
    return { callId: CALL, version, open, answeredAt: null, seats, record };
  };
  const phone = new ScriptedDevice(bob, time, ({ event }) => {
    if (event === 'call.history') return { records: [], until: 0 };
    if (event === 'call.sync') return call?.open ? [{ call, relay: RELAY }] : [];
    if (event !== 'call.accept' && event !== 'call.invite') return null;
    const others = call.seats.filter(({ userId }) => userId !== bob.userId);
    call = stateOf([...others, seat(bob, 'joined')]);
    return { call, relay: RELAY };
  });
  const signalsTo = ({ deviceId }) =>
    phone.requests
      .filter((request) => request.event === 'call.signal' && request.deviceId === deviceId)
      .map(({ ciphertext }) => unpack(callSignal, ciphertext));
  const play = {
    time,
    phone,
    signalsTo,
    stateOf,
    status: () => phone.calls.current.get()?.status,
    linkedIds: () => [...phone.media.meshes].flatMap((mesh) => [...mesh.links.keys()]),
    setCall: (seats) => (call = stateOf(seats)),
    async announce(seats, open = true) {
      call = stateOf(seats, open);
      phone.hear({ event: 'call.state', call });
      await time.advance();
    },
    async say(from, signal, callId = CALL) {
      phone.hearSignal(callId, from, signal);
      await time.advance();
    },
    welcome: (from, changes = {}) =>
      play.say(from, {
        type: 'welcome',
        challenge: signalsTo(from).findLast(({ type }) => type === 'knock').challenge,
        secret: SECRET,
        chatId: CHAT,
        guestIds: [ann.userId, bob.userId],
        identities: [],
        linked: true,
        ...changes,
      }),
    link: (from, certificate, changes = {}) =>
      play.say(from, {
        type: 'link',
        secret: SECRET,
        fromStay: 1,
        toStay: 1,
        body: JSON.stringify({ certificate, heard: true }),
        ...changes,
      }),
    summon: () => play.announce([seat(ann, 'joined'), seat(bob, 'invited')]),
    async ring() {
      await play.summon();
      await play.welcome(ann);
    },
    async answer() {
      await play.ring();
      await phone.calls.accept(CALL);
      await time.advance();
    },
  };
  await time.advance();
  return play;
}

describe('ringing', () => {
  test('a device links silently while it rings, and opens the microphone only on accept', async () => {
    const { phone, ring, status, linkedIds } = await bobsPhone();
    await ring();
    expect(status()).toBe('incoming');
    expect(linkedIds()).toEqual([ann.deviceId]);
    expect(phone.media.microphoneOpen).toBe(false);
    await phone.calls.accept(CALL);
    expect(phone.media.microphoneOpen).toBe(true);
  });

  test('an invitation that only the server vouches for rings nothing', async () => {
    const { phone, summon, status, time } = await bobsPhone();
    await summon();
    await time.advance(10_000);
    expect(status()).toBeUndefined();
    expect(phone.media.phase).toEqual({ kind: 'idle' });
    expect(phone.requests.map(({ event }) => event)).not.toContain('call.ringing');
  });

  test('a stale invitation rings nothing', async () => {
    const { summon, welcome, status } = await bobsPhone();
    await summon();
    await welcome(ann, { challenge: idOf('earlier') });
    expect(status()).toBeUndefined();
  });

  test('a cancellation that overtakes its invitation leaves one missed call and no ring', async () => {
    const { phone, stateOf, announce, time, signalsTo } = await bobsPhone();
    const invitation = stateOf([seat(ann, 'joined'), seat(bob, 'invited')]);
    await announce([seat(bob, 'cancelled')], false);
    phone.hear({ event: 'call.state', call: invitation });
    await time.advance(5000);
    expect(signalsTo(ann)).toEqual([]);
    expect(phone.calls.history.get()).toMatchObject([{ outcome: 'missed', seen: false }]);
    expect(phone.notices).toEqual([{ chatId: CHAT, callId: CALL, unread: true }]);
  });

  test('a device that loses the server stops ringing by itself', async () => {
    const { phone, ring, time } = await bobsPhone();
    await ring();
    phone.connection.set('offline');
    await time.advance(limits.RING_TIMEOUT_MS - 1000);
    expect(phone.media.phase.kind).toBe('incoming');
    await time.advance(limits.RING_GRACE_MS + 2000);
    expect(phone.media.phase.kind).toBe('idle');
    expect(phone.calls.history.get()).toMatchObject([{ outcome: 'missed' }]);
  });

  test.each([
    [false, null],
    [true, 'ann'],
  ])('with previews %s the system is told the name %s', async (notificationPreview, callerName) => {
    const { phone, ring } = await bobsPhone();
    phone.membership.set({
      policy: { ...DEFAULT_POLICY, metadataMode: 'none', notificationPreview },
    });
    await ring();
    expect(phone.media.phase).toEqual({ kind: 'incoming', callId: CALL, callerName });
  });

  test('Accept on the notification waits for the invitation to be checked', async () => {
    const { phone, ring, status } = await bobsPhone();
    phone.media.emit({ kind: 'action', callId: CALL, action: 'accept' });
    expect(phone.media.microphoneOpen).toBe(false);
    await ring();
    expect(status()).toBe('connecting');
  });

  test('a denied microphone blocks answering, and the call rings on', async () => {
    const { phone, answer, status } = await bobsPhone();
    phone.media.microphoneAllowed = false;
    await answer();
    expect(phone.calls.obstacle.get()).toBe('microphone_denied');
    expect(status()).toBe('incoming');
  });

  test.each(['offline', 'microphone_denied'])('%s blocks dialling', async (obstacle) => {
    const { phone, status } = await bobsPhone();
    if (obstacle === 'offline') phone.connection.set('offline');
    else phone.media.microphoneAllowed = false;
    await phone.calls.start([ann.userId]);
    expect(phone.calls.obstacle.get()).toBe(obstacle);
    expect(status()).toBeUndefined();
    expect(phone.requests.map(({ event }) => event)).not.toContain('call.invite');
  });
});

describe('a dishonest server', () => {
  test('cannot answer a call for me', async () => {
    const { phone, ring, announce, status } = await bobsPhone();
    await ring();
    await announce([seat(ann, 'joined'), seat(bob, 'joined')]);
    expect(status()).toBeUndefined();
    expect(phone.media.microphoneOpen).toBe(false);
    expect(phone.requests.at(-1)).toEqual({ event: 'call.end', callId: CALL });
  });

  test('gets no link, secret or tile for a participant of its own', async () => {
    const { phone, answer, announce, say, link, linkedIds, signalsTo, time } = await bobsPhone();
    await answer();
    await announce([seat(ann, 'joined'), seat(bob, 'joined'), seat(eve, 'joined')]);
    await say(eve, { type: 'knock', challenge: idOf('eve'), stay: 1 });
    await link(eve, 'eve', { secret: idOf('guess') });
    await time.advance(5000);
    expect(linkedIds()).toEqual([ann.deviceId]);
    expect(signalsTo(eve)).toEqual([]);
    expect(phone.calls.current.get().participants).toMatchObject([{ userId: ann.userId }]);
  });

  test('cannot add guests through someone whom it drew into a call of its own', async () => {
    const { answer, announce, welcome, linkedIds } = await bobsPhone();
    await answer();
    await announce([seat(ann, 'joined'), seat(bob, 'joined'), seat(cat, 'joined')]);
    await welcome(ann, { secret: idOf('other'), guestIds: [cat.userId] });
    expect(linkedIds()).toEqual([ann.deviceId]);
    await welcome(ann, { guestIds: [cat.userId] });
    expect(linkedIds()).toEqual([ann.deviceId, cat.deviceId]);
  });

  test('cannot pass off a call with someone else as a crossed call', async () => {
    const { phone, setCall, time, signalsTo } = await bobsPhone();
    setCall([seat(eve, 'joined')]);
    await phone.calls.start([ann.userId]);
    await time.advance(limits.RECONNECT_TIMEOUT_MS - 1000);
    expect(signalsTo(eve)).toEqual([]);
    expect(phone.media.microphoneOpen).toBe(false);
    await time.advance(2000);
    expect(phone.calls.ended.get()).toMatchObject({ reason: 'connection_lost' });
  });

  test('cannot make an outsider ring under a group’s name', async () => {
    const { phone, summon, welcome } = await bobsPhone();
    phone.chats.set(GROUP_CHAT, [bob.userId, cat.userId]);
    await summon();
    await welcome(ann, { chatId: GROUP_CHAT });
    expect(phone.calls.current.get()).toMatchObject({ chatId: null, callerId: ann.userId });
  });

  test('can remove someone', async () => {
    const { answer, announce, linkedIds } = await bobsPhone();
    await answer();
    await announce([seat(ann, 'removed'), seat(bob, 'joined'), seat(cat, 'ringing')]);
    expect(linkedIds()).toEqual([]);
  });

  test('cannot disturb a link with a signal kept back from an earlier stay', async () => {
    const { answer, link, status } = await bobsPhone();
    await answer();
    await link(ann, 'present');
    await link(ann, 'earlier', { fromStay: 0 });
    await link(ann, 'earlier', { toStay: 0 });
    expect(status()).toBe('connecting');
  });

  test('changes nothing with garbage', async () => {
    const { phone, answer, time } = await bobsPhone();
    await answer();
    const before = phone.calls.current.get();
    for (const value of await fc.sample(fc.jsonValue(), { numRuns: 200, seed: 1 })) {
      phone.hear({ event: 'call.state', call: value });
      phone.hear({ event: 'call.signal', callId: CALL, ...ann, ciphertext: value });
      phone.hear({ event: 'call.signal', callId: CALL, ...ann, ciphertext: pack(value) });
    }
    await time.advance();
    expect(phone.calls.current.get()).toBe(before);
    expect(phone.faults).toEqual([]);
  });
});

describe('limits', () => {
  const knock = (challenge) => ({ type: 'knock', challenge: idOf(challenge), stay: 1 });

  test('silent links are kept for only so many ringing devices', async () => {
    const { answer, announce, say, welcome, linkedIds } = await bobsPhone();
    await answer();
    await announce([seat(ann, 'joined'), seat(bob, 'joined'), seat(cat, 'invited')]);
    await welcome(ann, { guestIds: [cat.userId] });
    for (let count = 0; count <= limits.MAX_WAITING_LINKS; count++) {
      await say({ ...cat, deviceId: idOf(`cat${count}`) }, knock('first'));
    }
    expect(linkedIds().filter((id) => id !== ann.deviceId)).toHaveLength(limits.MAX_WAITING_LINKS);
  });

  test('a device that keeps restarting is in the end ignored', async () => {
    const { answer, say, signalsTo } = await bobsPhone();
    await answer();
    for (let count = 0; count < 50; count++) await say(ann, knock(`try${count}`));
    const welcomes = signalsTo(ann).filter(({ type }) => type === 'welcome');
    expect(welcomes).toHaveLength(1 + limits.MAX_LINK_RESTARTS_PER_STAY);
  });

  test('signals that do not open start only so many new sessions', async () => {
    const { answer, phone, time, signalsTo } = await bobsPhone();
    await answer();
    for (let count = 0; count < 50; count++) {
      phone.hear({ event: 'call.signal', callId: CALL, ...ann, ciphertext: UNOPENABLE });
    }
    await time.advance();
    const repairs = signalsTo(ann).filter(({ type }) => type === 'repair');
    expect(repairs).toHaveLength(limits.MAX_SESSION_REPAIRS_PER_CALL);
  });
});

describe('links', () => {
  test('a certificate mismatch ends a one-to-one call', async () => {
    const { phone, answer, link } = await bobsPhone();
    await answer();
    await link(ann, 'signalled');
    await link(ann, 'other');
    expect(phone.calls.ended.get()).toMatchObject({ reason: 'unverified' });
    expect(phone.media.microphoneOpen).toBe(false);
  });

  test('a call whose link never comes up is given up', async () => {
    const { phone, answer, time } = await bobsPhone();
    await answer();
    await time.advance(limits.RECONNECT_TIMEOUT_MS - 1000);
    expect(phone.calls.current.get()).toMatchObject({ status: 'connecting', verified: false });
    await time.advance(2000);
    expect(phone.calls.ended.get()).toMatchObject({ reason: 'connection_lost' });
    expect(phone.requests.at(-1)).toEqual({ event: 'call.end', callId: CALL });
  });
});

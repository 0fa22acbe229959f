import { pack } from '@bulkhead/protocol/framing';
import * as limits from '@bulkhead/protocol/limits/calls';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { ann, bob, bobsPhone, CALL, cat, eve, seat } from './bobsPhone.ts';
import { idOf } from './scriptedDevice.ts';
import { GROUP_CHAT } from './simulation.ts';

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

import * as limits from '@bulkhead/protocol/limits/calls';
import { DEFAULT_POLICY } from '@bulkhead/protocol/workspace';
import { describe, expect, test } from 'vitest';
import { ann, bob, bobsPhone, CALL, CHAT, seat } from './bobsPhone.ts';
import { idOf } from './scriptedDevice.ts';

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

  test('a later call under the same id leaves the first one’s record alone', async () => {
    const { phone, stateOf, time } = await bobsPhone();
    const first = stateOf([seat(bob, 'left')], false);
    const second = stateOf([seat(bob, 'cancelled')], false);
    Object.assign(first.record, { outcome: 'completed', durationMs: 5000 });
    Object.assign(second.record, { startedAt: 9000 });
    for (const call of [first, second]) {
      phone.hear({ event: 'call.state', call });
      await time.advance();
    }
    expect(phone.calls.history.get()).toMatchObject([first.record]);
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

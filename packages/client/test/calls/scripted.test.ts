/** What one device's links put up with, whatever the other end does. */
import * as limits from '@bulkhead/protocol/limits/calls';
import { describe, expect, test } from 'vitest';
import { ann, bob, bobsPhone, CALL, cat, seat } from './bobsPhone.ts';
import { idOf, UNOPENABLE } from './scriptedDevice.ts';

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

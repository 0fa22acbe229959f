/** Whom a tap on Accept or Join opens the microphone to. */
import { expect, test } from 'vitest';
import { when } from '../support/device.ts';
import { setUp } from '../support/setUp.ts';
import { answer, dial, reaches, together } from './phones.ts';

const plan = { groups: { Team: ['ann', 'cat', 'eve', 'fay'] } } as const;

/** Two outsiders talk, and the server tells Cat that theirs is the call of her group with Ann. */
async function passedOffCall({ withAnn }: { withAnn: boolean }) {
  const office = await setUp(plan);
  const { ann, cat, eve, fay } = office;
  const chatId = await cat.chats.createGroup('Deal', [ann.userId]);
  const { userId, deviceId } = ann;
  cat.wire.inbound = (frame) => {
    const call = frame.call ?? frame.result?.call;
    if (call) call.record.chatId = chatId;
    if (call && withAnn) call.seats.push({ ...call.seats[0], userId, deviceId });
    return [frame];
  };
  await dial(eve, [cat, fay]);
  await answer(fay);
  await reaches(cat, 'incoming');
  cat.engine.calls.hangUp();
  const [ongoing] = await when(cat.engine.calls.ongoing, (calls) => calls.length);
  return { ...office, ongoing };
}

test('a call with no member of the group in it is not offered under the group’s name', async () => {
  const { cat, eve, fay, ongoing } = await passedOffCall({ withAnn: false });
  expect(ongoing.chatId).toBeNull();
  await cat.engine.calls.accept(ongoing.callId);
  await together(cat, eve, fay);
});

test('only a member of the group can let me into its call', async () => {
  const { ann, cat, ongoing } = await passedOffCall({ withAnn: true });
  const door = new Promise((resolve) => {
    cat.wire.outbound = (frame) => (
      frame.event === 'call.signal' && resolve(frame.userId),
      [frame]
    );
  });
  await cat.engine.calls.accept(ongoing.callId);
  expect(await door).toBe(ann.userId);
  expect(cat.media.microphoneOpen).toBe(false);
});

test('declining takes back an answer that still waits for the microphone permission', async () => {
  const { cat, eve, fay } = await setUp(plan);
  await dial(eve, [cat, fay]);
  await answer(fay);
  const { callId } = await reaches(cat, 'incoming');
  const permission = Promise.withResolvers<boolean>();
  cat.media.requestMicrophone = () => permission.promise;
  const accepting = cat.engine.calls.accept(callId);
  cat.engine.calls.hangUp();
  await when(cat.engine.calls.ongoing, (calls) => calls.length);

  permission.resolve(true);
  await accepting;
  expect(cat.engine.calls.current.get()).toBeNull();
});

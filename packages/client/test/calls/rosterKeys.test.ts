/** A member's identity is replaced, and the server keeps the group's roster from saying so. */
import { expect, test } from 'vitest';
import { type TestDevice, when } from '../support/device.ts';
import { reinvited } from '../support/invites.ts';
import { setUp } from '../support/setUp.ts';
import { answer, dial, reaches } from './phones.ts';

async function withImpostor() {
  const office = await setUp({ groups: { Team: ['ann', 'bob', 'cat', 'outsider'] } });
  const { world, server, workspace, ann, bob, cat } = office;
  const chatId = await ann.chats.createGroup('Deal', [bob.userId, cat.userId]);
  await when(cat.chats.detail(chatId), (chat) => chat?.members.length === 3);
  for (const { wire } of [ann, cat]) {
    wire.inbound = (frame) => (frame.event === 'chat.roster' ? [] : [frame]);
  }
  const impostor = await world.join(workspace, await reinvited(server, workspace.people.bob));
  return { ...office, chatId, impostor };
}

/** Resolves once the device has knocked that often, with how many signals it was sent. */
async function answersTo(device: TestDevice, knocks: number) {
  let [sent, received] = [0, 0];
  device.wire.outbound = (frame) => ((sent += Number(frame.event === 'call.signal')), [frame]);
  device.wire.inbound = (frame) => ((received += Number(frame.event === 'call.signal')), [frame]);
  await expect.poll(() => sent >= knocks || received > 0, { timeout: 30_000 }).toBe(true);
  return received;
}

test('a group call rings no identity but the one that the roster seats', async () => {
  const { ann, cat, impostor, chatId } = await withImpostor();
  const answers = answersTo(impostor, 2);
  await dial(ann, [impostor, cat], chatId);
  await answer(cat);
  expect(await answers).toBe(0);
  expect(impostor.engine.calls.current.get()).toBeNull();
  const call = await when(ann.engine.calls.current, (call) => call?.keyChangedIds.length);
  expect(call).toMatchObject({ keyChangedIds: [impostor.userId], verified: false });
});

test('a guest from outside the group, who has no roster, is as strict', async () => {
  const { ann, cat, outsider, impostor, chatId } = await withImpostor();
  impostor.wire.setOnline(false);
  await dial(ann, [impostor, cat], chatId);
  await answer(cat);
  await reaches(ann, 'connected');
  await ann.engine.calls.add([outsider.userId]);
  await answer(outsider);
  await reaches(outsider, 'connected');
  ann.engine.calls.hangUp();
  await when(cat.engine.calls.current, (call) => call?.participants.length === 2);
  cat.engine.calls.hangUp();
  await when(outsider.engine.calls.current, (call) => call?.participants.length === 1);

  const answers = answersTo(impostor, 2);
  impostor.wire.setOnline(true);
  expect(await answers).toBe(0);
});

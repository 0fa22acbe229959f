/** A member who was away reads roster entries whose signer is gone by then. */
import { expect, test } from 'vitest';
import { type TestDevice, when } from './support/device.ts';
import { reinvited } from './support/invites.ts';
import { setUp } from './support/setUp.ts';

const plan = { groups: { Team: ['alice', 'bob', 'carol'] } } as const;

async function expectToTalk(chatId: string, away: TestDevice, other: TestDevice) {
  expect(await away.say(chatId, 'back')).toMatchObject({ failure: null });
  await other.sees(chatId, 'back');
}

test('joins a group that a stranger made before starting a new identity', async () => {
  const { world, server, workspace, alice, bob, carol } = await setUp(plan);
  const tablet = await world.link(bob);
  alice.wire.setOnline(false);
  const chatId = await tablet.chats.createGroup('Deal', [alice.userId, carol.userId]);
  await world.join(workspace, await reinvited(server, workspace.people.bob));

  alice.wire.setOnline(true);
  await expectToTalk(chatId, alice, carol);
});

test('follows a change from a device that was linked and lost with its identity meanwhile', async () => {
  const { world, server, workspace, alice, bob, carol } = await setUp(plan);
  const chatId = await bob.chats.createGroup('Deal', [alice.userId]);
  await when(alice.chats.detail(chatId), (chat) => chat?.title);
  alice.wire.setOnline(false);
  await (await world.link(bob)).chats.addMembers(chatId, [carol.userId]);
  await world.join(workspace, await reinvited(server, workspace.people.bob));

  alice.wire.setOnline(true);
  await expectToTalk(chatId, alice, carol);
});

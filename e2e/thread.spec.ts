import { World } from '@bulkhead/client/testing/world';
import { seedDevice, seedWorkspace } from '../server/test/support/seed.ts';
import { expect, test } from './support/fixtures.ts';
import {
  actOnMessage,
  button,
  chatRow,
  confirm,
  message,
  openChat,
  send,
  shown,
  startChat,
  stateMark,
} from './support/screens.ts';
import { photograph } from './support/screenshots.ts';
import { PAIR } from './support/workspaces.ts';

test('acceptance 6: a message deleted for everyone says so on both sides, and leaves its quote', async ({
  server,
  join,
}) => {
  const { people } = await seedWorkspace(server, PAIR);
  const [alice, bob] = await Promise.all([
    join(people.alice),
    join(people.bob, { permissions: ['clipboard-read', 'clipboard-write'] }),
  ]);
  await startChat(alice, 'Bob');
  await send(alice, 'The offer is 4.2m');
  await openChat(bob, 'Alice');

  await actOnMessage(bob, 'The offer is 4.2m', 'Copy');
  await expect(shown(bob, 'Copied')).toBeVisible();
  expect(await bob.evaluate(() => navigator.clipboard.readText())).toBe('The offer is 4.2m');
  await actOnMessage(bob, 'The offer is 4.2m', 'Reply');
  await photograph(bob, 'reply', ['phone']);
  await send(bob, 'Too low');
  await expect(message(alice, 'Too low').getByTestId('excerpt')).toContainText('The offer is 4.2m');

  await message(alice, 'Too low').getByRole('button').click();
  await expect(button(alice, 'Reply')).toBeVisible();
  await expect(button(alice, 'Delete for everyone')).toHaveCount(0);
  await photograph(alice, 'message-options');
  await alice.keyboard.press('Escape');

  await actOnMessage(alice, 'The offer is 4.2m', 'Delete for everyone');
  await confirm(alice, 'Delete');
  for (const page of [alice, bob]) {
    await expect(message(page, 'Message deleted')).toBeVisible();
    await expect(message(page, 'Too low')).toContainText('Original message not available');
    await expect(page.getByText('4.2m')).toHaveCount(0);
  }
  await photograph(alice, 'deleted', ['phone']);
});

test('swiping a message inwards with a finger replies to it', async ({ server, join }) => {
  const { people } = await seedWorkspace(server, PAIR);
  await seedDevice(server, people.bob);
  const alice = await join(people.alice, { hasTouch: true });
  await startChat(alice, 'Bob');
  await send(alice, 'Clause four needs another look');
  await expect(stateMark(alice, 'Clause four', 'Sent')).toBeVisible();

  const box = (await message(alice, 'Clause four').getByText('Clause four').boundingBox())!;
  const devtools = await alice.context().newCDPSession(alice);
  const at = (moved: number) => [{ x: box.x + box.width / 2 - moved, y: box.y + box.height / 2 }];
  await devtools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: at(0) });
  for (const moved of [20, 40, 60, 80, 100]) {
    await devtools.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: at(moved) });
  }
  const moving = message(alice, 'Clause four').getByText('Clause four').last();
  await expect.poll(async () => (await moving.boundingBox())!.x).toBeLessThan(box.x - 40);
  await devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect(shown(alice, 'Replying to You')).toBeVisible();
  await expect(message(alice, 'Clause four').getByText('Clause four')).toHaveCount(1);
});

test('a long thread scrolls back to its start, and stays put when a message arrives', async ({
  server,
  join,
}) => {
  const workspace = await seedWorkspace(server, PAIR);
  const alice = await join(workspace.people.alice);
  await using cleanUp = new AsyncDisposableStack();
  const world = cleanUp.adopt(new World(server), (each) => each.close());
  const bob = await world.join(workspace, workspace.people.bob);
  const chatId = await bob.chats.createGroup('Minutes', [workspace.people.alice.id]);
  for (let item = 1; item <= 120; item++) {
    await bob.chats.send(chatId, {
      text: `Item ${item}. ${'Agreed as drafted. '.repeat(item % 5)}`,
    });
  }
  await expect(chatRow(alice, 'Minutes')).toContainText('Item 120.');
  await openChat(alice, 'Minutes');
  await expect(message(alice, 'Item 120.')).toBeInViewport();

  const wheelTo = (text: string, step: number) =>
    expect(async () => {
      await alice.mouse.wheel(0, step);
      await expect(message(alice, text)).toBeInViewport({ timeout: 100 });
    }).toPass({ intervals: [0] });
  await alice.getByTestId('thread').hover();
  await wheelTo('Item 1.', -600);
  await expect(message(alice, 'Item 120.')).toHaveCount(0);
  await wheelTo('Item 60.', 300);
  await photograph(alice, 'scrolled-back', ['phone']);

  const heightOf = async (text: string) => (await message(alice, text).boundingBox())!.y;
  const before = await heightOf('Item 60.');
  const { key } = await bob.say(chatId, 'Any other business');
  await bob.sees(chatId, (each) => each.key === key && each.state === 'read');
  expect(await heightOf('Item 60.')).toBeCloseTo(before, -1);

  await button(alice, 'Go to the latest message').click();
  await expect(message(alice, 'Any other business')).toBeInViewport();
});

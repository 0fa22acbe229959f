import type { Page } from '@playwright/test';
import { DEFAULT_POLICY } from '@bulkhead/protocol/workspace';
import { seedDevice, seedWorkspace } from '../server/test/support/seed.ts';
import { expect, test } from './support/fixtures.ts';
import {
  actOnMessage,
  button,
  chatRow,
  composer,
  confirm,
  message,
  openChat,
  openTab,
  row,
  send,
  shown,
  startChat,
  stateMark,
  tab,
} from './support/screens.ts';
import { photograph } from './support/screenshots.ts';
import { OPEN_POLICY, PAIR } from './support/workspaces.ts';
import { leaveTab, notificationsOf, returnToTab, watchNotifications } from './device/system.ts';

const PASSCODE = 'correct horse';

async function turnOnLock(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await row(page, 'App lock').click();
  await page.getByRole('switch', { name: 'Require a passcode' }).click();
  await page.getByLabel('New passcode', { exact: true }).fill(PASSCODE);
  await page.getByLabel('Repeat new passcode').fill(PASSCODE);
  await photograph(page, 'app-lock-passcode');
  await button(page, 'Save').click();
  await page.getByRole('radio', { name: 'Immediately' }).click();
  await expect(page.getByRole('radio', { name: 'Immediately' })).toBeChecked();
}

async function unlock(page: Page, passcode = PASSCODE): Promise<void> {
  await page.getByLabel('Passcode', { exact: true }).fill(passcode);
  await button(page, 'Unlock').click();
}

function inkOn(picture: HTMLImageElement): boolean {
  const { width, height } = picture;
  const pen = new OffscreenCanvas(width, height).getContext('2d')!;
  pen.drawImage(picture, 0, 0, width, height);
  return pen.getImageData(0, 0, width, height).data.some(Boolean);
}

test('acceptance 7: with the block on a browser marks the screen, prints blank and reports a capture', async ({
  server,
  join,
}) => {
  const { people, change } = await seedWorkspace(server, {
    ...PAIR,
    policy: { screenshotBlock: true },
  });
  const [alice, bob] = await Promise.all([join(people.alice), join(people.bob)]);
  await startChat(alice, 'Bob');
  await send(alice, 'offer 4.2m');
  await openChat(bob, 'Alice');
  await expect(message(bob, 'offer 4.2m')).toBeVisible();
  await photograph(bob, 'watermark');
  await expect.poll(() => bob.locator('#watermark').evaluate(inkOn)).toBe(true);
  await expect(bob.locator('#watermark')).toBeInViewport({ ratio: 1 });

  await bob.emulateMedia({ media: 'print' });
  await expect(shown(bob, 'offer 4.2m')).toHaveCount(0);
  await bob.emulateMedia({ media: 'screen' });

  await bob.keyboard.press('PrintScreen');
  await expect(shown(alice, 'Bob captured the screen')).toBeVisible();

  await change({ type: 'policy.set', policy: { ...DEFAULT_POLICY, screenshotBlock: false } });
  await expect(bob.locator('#watermark')).toHaveCount(0);
  await bob.keyboard.press('PrintScreen');
  await send(bob, 'received');
  await expect(message(alice, 'received')).toBeVisible();
  await expect(shown(alice, 'Bob captured the screen')).toHaveCount(1);
  await bob.emulateMedia({ media: 'print' });
  await expect(message(bob, 'offer 4.2m')).toBeVisible();
});

test('a notification shows text only while policy and the member allow it, and goes with its message', async ({
  server,
  join,
}) => {
  const { people, change } = await seedWorkspace(server, PAIR);
  const prepare = (page: Page) => watchNotifications(page, 'default');
  const [alice, bob] = await Promise.all([
    join(people.alice, { prepare }),
    join(people.bob, { prepare }),
  ]);
  const offer = (page: Page) => shown(page, 'Get notified of messages and calls.');
  await expect(offer(bob)).toHaveCount(0);
  await startChat(alice, 'Bob');
  await send(alice, 'hello');
  await expect(offer(bob)).toBeVisible();
  await photograph(bob, 'notification-offer');
  await button(bob, 'Turn on').click();
  await expect(offer(bob)).toHaveCount(0);

  await leaveTab(bob);
  await send(alice, 'first');
  await send(alice, 'offer 4.2m');
  await expect.poll(() => notificationsOf(bob)).toEqual(['Alice: offer 4.2m']);

  await actOnMessage(alice, 'offer 4.2m', 'Delete for everyone');
  await confirm(alice, 'Delete');
  await expect.poll(() => notificationsOf(bob)).toEqual(['Alice: first']);

  await change({ type: 'policy.set', policy: DEFAULT_POLICY });
  await expect.poll(() => notificationsOf(bob)).toEqual(['New message']);
  await change({ type: 'policy.set', policy: { ...DEFAULT_POLICY, ...OPEN_POLICY } });

  await returnToTab(bob);
  await openChat(bob, 'Alice');
  await expect.poll(() => notificationsOf(bob)).toEqual([]);

  await openTab(bob, 'Settings');
  await row(bob, 'Notifications').click();
  await photograph(bob, 'notifications');
  await bob.getByRole('switch', { name: 'Show sender and text' }).click();
  await leaveTab(bob);
  await send(alice, 'second');
  await expect.poll(() => notificationsOf(bob)).toEqual(['New message']);

  await openTab(alice, 'Chats');
  await button(alice, 'Not now').click();
  await expect(offer(alice)).toHaveCount(0);
  await openTab(alice, 'Settings');
  await row(alice, 'Notifications').click();
  await expect(shown(alice, 'Notifications are off for this app.')).toBeVisible();
  await photograph(alice, 'notifications-off');
});

test('nothing shows or is marked read behind the app lock, and a draft survives it', async ({
  server,
  join,
}) => {
  const { people } = await seedWorkspace(server, PAIR);
  const [alice, bob] = await Promise.all([
    join(people.alice),
    join(people.bob, { prepare: watchNotifications }),
  ]);
  await startChat(alice, 'Bob');
  await send(alice, 'before');
  await turnOnLock(bob);
  await photograph(bob, 'app-lock');
  await openChat(bob, 'Alice');
  await composer(bob).fill('half written');

  await leaveTab(bob);
  await returnToTab(bob);
  await send(alice, 'offer 4.2m');
  await expect.poll(() => notificationsOf(bob)).toEqual(['New message']);
  await expect(shown(bob, /before|offer|Alice/)).toHaveCount(0);

  await unlock(bob, 'not the passcode');
  await expect(shown(bob, 'Wrong passcode. 9 attempts left.')).toBeVisible();
  await photograph(bob, 'locked');
  await expect(message(alice, 'offer 4.2m').getByRole('img', { name: 'Delivered' })).toBeVisible();

  await unlock(bob);
  await expect(message(bob, 'offer 4.2m')).toBeVisible();
  await expect(composer(bob)).toHaveValue('half written');
  await expect(message(alice, 'offer 4.2m').getByRole('img', { name: 'Read' })).toBeVisible();
});

test('before its first unlock the app announces a message and a call without a name', async ({
  server,
  join,
}) => {
  const { people } = await seedWorkspace(server, PAIR);
  const [alice, bob] = await Promise.all([
    join(people.alice, { permissions: ['microphone'] }),
    join(people.bob, { prepare: watchNotifications }),
  ]);
  await turnOnLock(bob);
  await bob.reload();
  await startChat(alice, 'Bob');
  await send(alice, 'offer 4.2m');
  await expect.poll(() => notificationsOf(bob)).toEqual(['New message']);

  await button(alice, 'Call').click();
  await expect(shown(bob, 'Incoming call. Unlock to answer.')).toBeVisible();
  expect(await bob.content()).not.toMatch(/Alice|offer/);
  await photograph(bob, 'locked-call');

  await unlock(bob);
  await button(bob, 'Decline').click();
  await expect(chatRow(bob, 'Alice')).toBeVisible();
  await expect.poll(() => notificationsOf(bob)).not.toContain('New message');
});

test('before its first unlock the app says that messages are still to be sent', async ({
  server,
  join,
}) => {
  const { people } = await seedWorkspace(server, PAIR);
  await seedDevice(server, people.alice);
  const bob = await join(people.bob);
  await turnOnLock(bob);
  await startChat(bob, 'Alice');
  await bob.context().setOffline(true);
  await send(bob, 'written in a tunnel');
  await bob.waitForFunction(() =>
    Object.values(localStorage).some((value) => value.startsWith('["')),
  );
  await bob.goto('about:blank');
  await bob.context().setOffline(false);
  await bob.goto(server.url);
  await expect(shown(bob, '1 message has not been sent yet.')).toBeVisible();
  await photograph(bob, 'locked-unsent');

  await unlock(bob);
  await openChat(bob, 'Alice');
  await expect(stateMark(bob, 'written in a tunnel', 'Sent')).toBeVisible();
});

for (const [when, lock] of [
  ['after a cold start', (page: Page) => page.reload()],
  ['while the app runs', (page: Page) => row(page, 'Lock now').click()],
] as const) {
  test(`a forgotten passcode erases the device ${when}`, async ({ server, join }) => {
    const { people, code } = await seedWorkspace(server, PAIR);
    const bob = await join(people.bob);
    await turnOnLock(bob);
    await lock(bob);
    await button(bob, 'Forgot your passcode?').click();
    await confirm(bob, 'Erase');
    await bob.getByRole('textbox', { name: 'Workspace code' }).fill(code);
    await button(bob, 'Continue').click();
    await expect(bob.getByRole('textbox', { name: 'Invite code' })).toBeVisible();
  });
}

test('a removed member’s device wipes itself without waiting to be unlocked', async ({
  server,
  join,
}) => {
  const { people, change } = await seedWorkspace(server, PAIR);
  const bob = await join(people.bob);
  await turnOnLock(bob);
  await bob.reload();
  await button(bob, 'Unlock').waitFor();
  await change({ type: 'person.update', id: people.bob.id, status: 'removed' });
  await expect(bob.getByRole('textbox', { name: 'Workspace code' })).toBeVisible();
});

test('one tab owns a profile at a time, and the invite leaves the address bar', async ({
  server,
  join,
}) => {
  const { people } = await seedWorkspace(server, PAIR);
  const first = await join(people.alice);
  expect(first.url()).toBe(`${server.url}/`);

  const second = await first.context().newPage();
  await second.goto(server.url);
  await expect(shown(second, 'Open in another tab')).toBeVisible();
  await photograph(second, 'another-tab');
  await button(second, 'Use this tab').click();
  await expect(tab(second, 'Chats')).toBeVisible();
  await expect(shown(first, 'Open in another tab')).toBeVisible();

  await second.close();
  await expect(tab(first, 'Chats')).toBeVisible();
});

import type { Page } from '@playwright/test';
import { seedDevice, seedWorkspace } from '../server/test/support/seed.ts';
import { expect, test } from './support/fixtures.ts';
import {
  chatRow,
  message,
  openChat,
  openRetention,
  openTab,
  send,
  shown,
  startChat,
} from './support/screens.ts';
import { photograph } from './support/screenshots.ts';
import { OPEN_POLICY } from './support/workspaces.ts';

const MINUTE_MS = 60_000;
const groups = { Litigation: ['alice', 'bob'] } as const;
const choice = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });

test('acceptance 4: a message on a five-minute timer disappears on both devices', async ({
  server,
  join,
}) => {
  const { people } = await seedWorkspace(server, {
    groups,
    policy: OPEN_POLICY,
  });
  const prepare = (page: Page) => page.clock.install();
  const pages = await Promise.all([join(people.alice, { prepare }), join(people.bob, { prepare })]);
  const [alice, bob] = pages;
  const pass = (ms: number) =>
    Promise.all([server.advance(ms), ...pages.map((page) => page.clock.fastForward(ms))]);

  await startChat(alice, 'Bob');
  await send(alice, 'This one stays');
  await openRetention(alice);
  await choice(alice, '5 minutes').click();
  await expect(choice(alice, '5 minutes')).toBeChecked();
  await openChat(alice, 'Bob');
  await send(alice, 'The vault code is 4711');

  await expect(
    chatRow(bob, 'Alice').getByRole('img', { name: 'Messages disappear after 5 minutes' }),
  ).toBeVisible();
  await openChat(bob, 'Alice');
  await expect(shown(bob, 'Alice set messages to disappear after 5 minutes')).toBeVisible();
  await expect(message(bob, '4711').getByRole('timer')).toHaveText(/^[45]:\d\d$/);
  await photograph(bob, 'countdown', ['phone']);

  await pass(3 * MINUTE_MS);
  for (const page of pages)
    await expect(message(page, '4711').getByRole('timer')).toHaveText(/^[0-2]:\d\d$/);
  await pass(2 * MINUTE_MS);
  for (const page of pages) {
    await expect(page.getByText('4711')).toHaveCount(0);
    await expect(message(page, 'This one stays')).toBeVisible();
  }

  await bob.reload();
  await openChat(bob, 'Alice');
  await expect(bob.getByTestId('message')).toHaveText([/This one stays/]);
});

test('acceptance 5: timers above the policy’s maximum are disabled, and a forced one wins', async ({
  server,
  join,
}) => {
  const policy = { maxRetentionSeconds: 86_400, screenshotBlock: false } as const;
  const { people, change } = await seedWorkspace(server, { groups, policy });
  await seedDevice(server, people.bob);
  const alice = await join(people.alice);
  await startChat(alice, 'Bob');
  await send(alice, 'Not for the list');
  await openRetention(alice);

  for (const name of ['7 days', '30 days', 'Off']) await expect(choice(alice, name)).toBeDisabled();
  for (const name of ['5 minutes', '1 hour', '1 day'])
    await expect(choice(alice, name)).toBeEnabled();
  await expect(choice(alice, '1 day')).toBeChecked();
  await photograph(alice, 'retention');

  const current = (await server.services.walls.current(people.alice.workspaceId)).policy;
  await change({ type: 'policy.set', policy: { ...current, forcedRetentionSeconds: 3600 } });
  await expect(choice(alice, '1 hour')).toBeChecked();
  await expect(choice(alice, '5 minutes')).toBeDisabled();

  await openTab(alice, 'Chats');
  await expect(chatRow(alice, 'Bob')).toContainText('Preview hidden');
  await expect(alice.getByText('Not for the list')).toHaveCount(0);
});

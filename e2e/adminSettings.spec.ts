import type { Page } from '@playwright/test';
import { seedWorkspace } from '../server/test/support/seed.ts';
import { agree, chooseFile, dialog, field, openAdmin } from './support/admin.ts';
import { addAuthenticator } from './support/device.ts';
import { expect, test } from './support/fixtures.ts';
import { button, confirm, openTab, row, shown } from './support/screens.ts';
import { photograph } from './support/screenshots.ts';
import { enterWorkspace } from './support/signIn.ts';

const FIRM = {
  admins: ['dana'],
  groups: { Tax: ['dana', 'ben'] },
  policy: { screenshotBlock: false },
} as const;

const toggle = (page: Page, name: string) => page.getByRole('switch', { name, exact: true });
const choice = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });

test('every policy reaches a member’s open screen', async ({ server, join }) => {
  const { people } = await seedWorkspace(server, FIRM);
  const [dana, ben] = await Promise.all([join(people.dana), join(people.ben)]);
  await openTab(ben, 'Settings');
  await row(ben, 'Active policies').click();
  const seenByBen = (label: string) => ben.getByText(label, { exact: true }).locator('../..');
  await openAdmin(dana, 'Policies');
  await expect(toggle(dana, 'Block screenshots')).toContainText('Browsers cannot block capture');
  await photograph(dana, 'admin-policies');

  await row(dana, 'Longest timer').click();
  await choice(dana, '1 day').click();
  await expect(seenByBen('Longest timer')).toContainText('1 day');
  await row(dana, 'Forced timer').click();
  await expect(choice(dana, '7 days')).toBeDisabled();
  await choice(dana, '1 hour').click();
  await expect(seenByBen('Forced timer')).toContainText('1 hour');
  await choice(dana, 'Minimal').click();
  await agree(dana, 'Change and erase');
  await expect(seenByBen('Metadata')).toContainText('Minimal');
  for (const [label, value] of [
    ['Admins can delete messages', /On$/],
    ['Message previews', /Allowed$/],
    ['Sharing and saving files', /Allowed$/],
    ['Block screenshots', /On$/],
  ] as const) {
    await expect(seenByBen(label)).not.toHaveText(value);
    await toggle(dana, label).click();
    await expect(toggle(dana, label)).toBeChecked();
    await expect(seenByBen(label)).toHaveText(value);
  }
});

test('branding is previewed, then reaches members, the browser title and the entry screen', async ({
  server,
  join,
  newDevice,
}) => {
  const { code, people } = await seedWorkspace(server, FIRM);
  const [dana, ben, visitor] = await Promise.all([
    join(people.dana),
    join(people.ben),
    newDevice(),
  ]);
  const teal = 'rgb(15, 118, 110)';
  const logo = await dana.screenshot({ clip: { x: 0, y: 0, width: 64, height: 64 } });
  await openAdmin(dana, 'Branding');
  await field(dana, 'Workspace name').fill('Stone & Reed');
  await field(dana, 'Colour').fill('0f766e');
  await expect(choice(dana, 'Teal')).toBeChecked();
  await chooseFile(dana, 'Choose a logo', 'logo.png', Buffer.from('<svg/>'));
  await expect(shown(dana, 'Use a PNG or JPEG')).toBeVisible();
  await chooseFile(dana, 'Choose a logo', 'logo.png', logo);
  await expect(button(dana, 'Remove the logo')).toBeVisible();
  await expect(dana.getByTestId('preview-bubble').first()).toHaveCSS('background-color', teal);
  await photograph(dana, 'admin-branding');
  await expect(ben).toHaveTitle('Example LLP');

  await button(dana, 'Save for everyone').click();
  await expect(ben).toHaveTitle('Stone & Reed');
  await expect(button(ben, 'New chat').last()).toHaveCSS('background-color', teal);
  await enterWorkspace(visitor, server.url, code);
  await expect(visitor.getByRole('heading', { name: 'Stone & Reed' })).toBeVisible();
  await expect(visitor).toHaveTitle('Stone & Reed');
  await expect(button(visitor, 'Continue')).toHaveCSS('background-color', teal);
  await expect(visitor.getByTestId('logo').locator('img')).toHaveJSProperty('naturalWidth', 64);

  await expect(ben.getByTestId('logo')).toBeVisible();
  await button(dana, 'Remove the logo').click();
  await button(dana, 'Save for everyone').click();
  await expect(ben.getByTestId('logo')).toBeHidden();
});

test('limiting browsers revokes them all, and the admin comes back to the Admin tab alone', async ({
  server,
  join,
}) => {
  const { people } = await seedWorkspace(server, FIRM);
  const [dana, ben] = await Promise.all([join(people.dana), join(people.ben)]);
  await addAuthenticator(dana);
  await openTab(dana, 'Settings');
  await row(dana, 'Dana').click();
  await row(dana, 'Add a passkey').click();
  await expect(shown(dana, 'Passkey added')).toBeVisible();
  await openAdmin(dana, 'Policies');
  await toggle(dana, 'Limit browsers to the Admin tab').click();
  await expect(dialog(dana)).toContainText('yours included');
  await photograph(dana, 'admin-browsers');
  await confirm(dana, 'Revoke browsers');
  for (const page of [dana, ben])
    await expect(shown(page, 'This device was unlinked')).toBeVisible();

  const sockets: string[] = [];
  dana.on('websocket', (socket) => sockets.push(socket.url()));
  await button(dana, 'I already have an account').click();
  await field(dana, 'Email').fill(people.dana.email);
  await button(dana, 'Continue').click();
  await button(dana, 'Use a passkey').click();
  await expect(dana.getByRole('tab')).toHaveText(['Settings', 'Admin']);
  await row(dana, 'Policies').click();
  await toggle(dana, 'Message previews').click();
  await expect(toggle(dana, 'Message previews')).toBeChecked();
  await openAdmin(dana, 'Branding');
  await field(dana, 'Workspace name').fill('Stone & Reed');
  await button(dana, 'Save for everyone').click();
  await expect(dana).toHaveTitle('Stone & Reed');
  expect(sockets).toEqual([]);

  await openTab(dana, 'Settings');
  await row(dana, 'Dana').click();
  const removeOld = dana.getByRole('button', {
    name: 'Remove the passkey from An unlinked device',
  });
  await removeOld.click();
  await confirm(dana, 'Remove');
  await expect(
    shown(dana, 'This is your only way to sign in. Add another passkey first.'),
  ).toBeVisible();
  await row(dana, 'Add a passkey').click();
  await expect(dana.getByRole('button', { name: 'Remove the passkey' })).toHaveCount(2);
  await photograph(dana, 'settings-passkeys');
  await removeOld.click();
  await confirm(dana, 'Remove');
  await expect(dana.getByRole('button', { name: 'Remove the passkey' })).toHaveCount(1);
});

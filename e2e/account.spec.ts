import { inviteLink } from '@bulkhead/protocol/accountValues';
import type { Page } from '@playwright/test';
import { issueInvites } from '../server/src/accounts/invites.ts';
import { seedWorkspace } from '../server/test/support/seed.ts';
import { agree, dialog, openAdmin } from './support/admin.ts';
import { expect, test } from './support/fixtures.ts';
import {
  button,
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
import { proveByPasscode, signInFurtherDevice } from './support/signIn.ts';

const PAIR = {
  groups: { Litigation: ['alice', 'bob'] },
  policy: { screenshotBlock: false },
} as const;

const keyCode = (page: Page) => page.getByTestId('key-code');

async function openSafetyNumber(page: Page, name: string): Promise<string> {
  await openTab(page, 'Contacts');
  await row(page, name).click();
  await row(page, 'Safety number').waitFor();
  await photograph(page, 'contact');
  await row(page, 'Safety number').click();
  await expect(keyCode(page)).toHaveText(/^\d{60}$/);
  return (await keyCode(page).textContent())!;
}

test('a further device waits for approval, gets new messages only, and is wiped when unlinked', async ({
  server,
  join,
  newDevice,
}) => {
  const { code, people } = await seedWorkspace(server, PAIR);
  const [alice, bob, tablet] = await Promise.all([
    join(people.alice),
    join(people.bob),
    newDevice(),
  ]);
  await startChat(bob, 'Alice');
  await send(bob, 'Before the tablet');
  await expect(stateMark(bob, 'Before the tablet', 'Delivered')).toBeVisible();

  await signInFurtherDevice(tablet, server, code, people.alice.email);
  await expect(keyCode(tablet)).toHaveText(/^\d{30}$/);
  await photograph(tablet, 'approval');
  await button(alice, 'Review').click();
  await expect(keyCode(alice)).toHaveText((await keyCode(tablet).textContent())!);
  await photograph(alice, 'devices');
  await button(alice, 'The digits match: approve').click();
  await expect(shown(alice, 'Device approved')).toBeVisible();
  await button(tablet, 'My other device shows these digits').click();
  await expect(tab(tablet, 'Chats')).toBeVisible();

  await send(bob, 'After the tablet');
  await openChat(tablet, 'Bob');
  await expect(tablet.getByTestId('message')).toHaveText([/After the tablet/]);
  await send(tablet, 'From the tablet');
  await expect(message(bob, 'From the tablet')).toBeVisible();
  await openChat(alice, 'Bob');
  await expect(message(alice, 'From the tablet')).toBeVisible();

  await openTab(alice, 'Settings');
  await row(alice, 'Linked devices').click();
  await expect(button(alice, /^Unlink /)).toHaveCount(2);
  await button(alice, /^Unlink /)
    .last()
    .click();
  await confirm(alice, 'Unlink');
  await expect(shown(tablet, 'This device was unlinked')).toBeVisible();
  await expect(button(alice, /^Unlink /)).toHaveCount(1);
});

test('a verified contact who starts afresh raises the warning, and my sends wait for it', async ({
  server,
  join,
}) => {
  const { id, code, people } = await seedWorkspace(server, PAIR);
  const [alice, bob] = await Promise.all([join(people.alice), join(people.bob)]);
  const first = await openSafetyNumber(alice, 'Bob');
  expect(await openSafetyNumber(bob, 'Alice')).toBe(first);
  const [mine, theirs] = await Promise.all(
    [alice, bob].map(async (page) => {
      await button(page, 'Show as QR code').click();
      return page
        .getByRole('img', { name: 'The same digits as a QR code' })
        .locator('path')
        .getAttribute('d');
    }),
  );
  expect(mine).toMatch(/^M/);
  expect(theirs).toBe(mine);
  await button(alice, 'Mark as verified').click();
  await expect(button(alice, 'Clear verification')).toBeVisible();
  await photograph(alice, 'safety-number');
  await startChat(alice, 'Bob');
  await send(alice, 'To the old phone');
  await expect(stateMark(alice, 'To the old phone', 'Delivered')).toBeVisible();

  const [invite] = await server.services.database.write(id, (write) =>
    issueInvites(write, [people.bob.id]),
  );
  const newPhone = await join({ ...people.bob, link: inviteLink(server.url, code, invite!.code) });
  await expect(shown(alice, 'has changed since you verified it')).toBeVisible();
  await send(alice, 'To the new phone');
  await expect(stateMark(alice, 'To the new phone', 'Sending')).toBeVisible();
  await photograph(alice, 'key-change', ['phone']);

  await button(alice, 'Verify').click();
  await expect(keyCode(alice)).toHaveText(await openSafetyNumber(newPhone, 'Alice'));
  await expect(keyCode(alice)).not.toHaveText(first);
  await button(alice, 'Back').click();
  await expect(stateMark(alice, 'To the new phone', 'Sending')).toBeVisible();
  await button(alice, 'Accept').click();
  await openChat(newPhone, 'Alice');
  await expect(newPhone.getByTestId('message')).toHaveText([/To the new phone/]);
});

test('Settings renames me, keeps my appearance, shows the policies and takes a deletion request', async ({
  server,
  join,
}) => {
  const { people } = await seedWorkspace(server, PAIR);
  const alice = await join(people.alice);
  await openTab(alice, 'Settings');
  await photograph(alice, 'settings');

  await row(alice, 'Alice').click();
  await photograph(alice, 'profile');
  await row(alice, 'Change your name').click();
  await alice.getByRole('textbox', { name: 'Name' }).fill('Alice Example');
  await button(alice, 'Save').click();
  await expect(alice.getByRole('heading', { name: 'Alice Example' })).toBeVisible();
  await alice.goBack();

  await row(alice, 'Active policies').click();
  await expect(shown(alice, 'Read receipts and last seen are shown.')).toBeVisible();
  await photograph(alice, 'policies');
  await button(alice, 'Back').click();

  await row(alice, 'Delete my data').click();
  await button(alice, 'Request deletion').click();
  await confirm(alice, 'Request deletion');
  await expect(shown(alice, 'It is waiting for an admin.')).toBeVisible();
  await photograph(alice, 'deletion');
  await button(alice, 'Withdraw request').click();
  await expect(button(alice, 'Request deletion')).toBeVisible();
  await button(alice, 'Back').click();

  await row(alice, 'Appearance').click();
  await alice.getByRole('radio', { name: 'Dark' }).click();
  await alice.reload();
  await expect(alice.getByRole('tablist')).toHaveCSS('background-color', 'rgb(10, 10, 10)');
});

test('acceptance 11: a suspended member is signed out, whether the app is open or is opened later', async ({
  server,
  join,
}) => {
  const plan = { admins: ['dana'], groups: { Tax: ['dana', 'ben'] }, policy: PAIR.policy } as const;
  const { people } = await seedWorkspace(server, plan);
  const [dana, ben] = await Promise.all([join(people.dana), join(people.ben)]);
  const suspend = async () => {
    await row(dana, 'Suspend').click();
    await expect(dialog(dana)).toContainText('Loses Ben');
    await agree(dana, 'Suspend');
  };
  const expectSignedOut = async () => {
    await expect(shown(ben, 'Your account is suspended')).toBeVisible({ timeout: 60_000 });
    await expect(tab(ben, 'Chats')).toBeHidden();
  };
  await expect(tab(ben, 'Admin')).toBeHidden();
  await openAdmin(dana, 'Members', 'Ben');
  await suspend();
  await expectSignedOut();

  await row(dana, 'Reinstate').click();
  await agree(dana, 'Reinstate');
  await button(ben, 'Continue').click();
  await proveByPasscode(ben, server.mail, people.ben.email);
  await expect(tab(ben, 'Chats')).toBeVisible();

  await ben.goto('about:blank');
  await suspend();
  await ben.goto(server.url);
  await expectSignedOut();
});

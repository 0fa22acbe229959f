import { seedWorkspace } from '../server/test/support/seed.ts';
import { startTestServer } from '../server/test/support/server.ts';
import { startSmtpServer } from '../server/test/support/smtp.ts';
import { addAuthenticator } from './support/device.ts';
import { expect, test } from './support/fixtures.ts';
import { button, confirm, openTab, row, shown, tab } from './support/screens.ts';
import { photograph } from './support/screenshots.ts';
import { enterWorkspace, proveByPasscode } from './support/signIn.ts';

test('acceptance 1: a fresh install signs in to a branded, empty Chats list', async ({
  server,
  newDevice,
}) => {
  const { code, id, people } = await seedWorkspace(server, {
    name: 'Harbour & Vale',
    people: ['alice'],
  });
  await server.services.database.write(id, (write) =>
    write.db
      .updateTable('workspaces')
      .set({ primaryColor: '#0B5FA5' })
      .where('id', '=', id)
      .execute(),
  );
  const page = await newDevice();

  await enterWorkspace(page, server.url, 'no-such-firm');
  await expect(shown(page, 'No workspace has that code')).toBeVisible();
  await photograph(page, 'workspace');
  await page.getByRole('textbox', { name: 'Workspace code' }).fill(code.toUpperCase());
  await button(page, 'Continue').click();
  await expect(page.getByRole('heading', { name: 'Harbour & Vale' })).toBeVisible();
  await expect(button(page, 'Continue')).toHaveCSS('background-color', 'rgb(11, 95, 165)');

  const invite = page.getByRole('textbox', { name: 'Invite code' });
  await invite.fill('not-an-invite');
  await invite.press('Enter');
  await expect(shown(page, 'Invite not valid')).toBeVisible();
  await photograph(page, 'sign-in');
  await invite.fill(people.alice.invite);
  await invite.press('Enter');
  await expect(shown(page, 'Welcome, Alice')).toBeVisible();
  await photograph(page, 'proof');
  await proveByPasscode(page, server.mail, people.alice.email);

  await expect(shown(page, 'No conversations yet')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Harbour & Vale' })).toBeVisible();
  await expect(button(page, 'New chat').last()).toHaveCSS('background-color', 'rgb(11, 95, 165)');
  await expect(page).toHaveTitle('Harbour & Vale');
  await expect(page.getByRole('tab')).toHaveText(['Chats', 'Calls', 'Contacts', 'Settings']);
  await photograph(page, 'chats-empty');

  await page.reload();
  await expect(shown(page, 'No conversations yet')).toBeVisible();
});

test('a passkey signs in from a link, and again after signing out; the link works once', async ({
  server,
  newDevice,
}) => {
  const { people } = await seedWorkspace(server, { people: ['alice'] });
  const page = await newDevice();
  const authenticator = await addAuthenticator(page);
  await page.goto(people.alice.link);
  await button(page, 'Create a passkey').click();
  await expect(shown(page, 'No conversations yet')).toBeVisible();
  expect(await authenticator.passkeyCount()).toBe(1);
  expect(page.url()).not.toContain(people.alice.invite);

  await openTab(page, 'Settings');
  await row(page, 'Sign out').click();
  await photograph(page, 'prompt');
  await confirm(page, 'Sign out');
  await expect(page.getByRole('textbox', { name: 'Email' })).toHaveValue(people.alice.email);
  await expect(shown(page, 'A new device needs approval')).toBeHidden();
  await button(page, 'Continue').click();
  await button(page, 'Use a passkey').click();
  await expect(tab(page, 'Chats')).toBeVisible();
  expect(server.mail.all.filter(({ subject }) => /passcode/i.test(subject))).toEqual([]);

  const latecomer = await newDevice();
  await latecomer.goto(people.alice.link);
  await expect(shown(latecomer, 'Invite not valid')).toBeVisible();
  await photograph(latecomer, 'invite-spent');
  await button(latecomer, 'I already have an account').click();
  await expect(latecomer.getByRole('textbox', { name: 'Email' })).toBeVisible();
});

test('a passcode arrives over SMTP, and a wrong one can be corrected', async ({ newDevice }) => {
  const smtp = await startSmtpServer();
  const env = { APP_DIRECTORY: process.env.APP_DIRECTORY, ...smtp.env };
  const server = await startTestServer({ env, mail: 'configured' });
  try {
    const { people } = await seedWorkspace(server, { people: ['alice'] });
    const page = await newDevice();
    await page.goto(people.alice.link);
    await button(page, 'Email me a passcode').click();
    const passcode = await smtp.mail.passcode(people.alice.email);
    const field = page.getByRole('textbox', { name: 'Passcode' });

    await field.fill(passcode.replace(/\d/g, (digit) => String((Number(digit) + 1) % 10)));
    await field.press('Enter');
    await expect(shown(page, 'That passcode is wrong or has expired.')).toBeVisible();
    await photograph(page, 'passcode');
    await field.fill(passcode);
    await field.press('Enter');
    await expect(shown(page, 'No conversations yet')).toBeVisible();
  } finally {
    await server.close();
    await smtp.close();
  }
});

test('the entry screen offers a retry when the lookup hangs, and says when there is no connection', async ({
  server,
  newDevice,
}) => {
  const { code } = await seedWorkspace(server, { people: ['alice'] });
  const page = await newDevice({ prepare: (fresh) => fresh.clock.install() });
  await page.route('**/workspace/*', () => {}, { times: 1 });
  const hanging = page.waitForRequest('**/workspace/*');
  await enterWorkspace(page, server.url, code);
  await hanging;
  await page.clock.fastForward(10_000);
  await expect(shown(page, 'This is taking longer than usual.')).toBeVisible();

  await page.context().setOffline(true);
  await button(page, 'Retry').click();
  await expect(shown(page, 'No connection')).toBeVisible();
  await page.context().setOffline(false);
  await button(page, 'Continue').click();
  await expect(page.getByRole('textbox', { name: 'Invite code' })).toBeVisible();
});

test.describe('on a hosted server', () => {
  test.use({ serverEnv: { DEPLOYMENT_MODE: 'hosted' } });

  test('a trial is requested from the entry screen', async ({ server, newDevice }) => {
    const page = await newDevice();
    await page.goto(server.url);
    await button(page, 'Request a free trial').click();
    await page.getByRole('textbox', { name: 'Organisation' }).fill('Example Shipping');
    await page.getByRole('textbox', { name: 'Your name' }).fill('Robin Example');
    await page.getByRole('textbox', { name: 'Work email' }).fill('robin');
    await button(page, 'Send request').click();
    await expect(shown(page, 'Enter an email address')).toBeVisible();
    await photograph(page, 'trial');

    await button(page, 'Back').click();
    await confirm(page, 'Cancel');
    await page.getByRole('textbox', { name: 'Work email' }).fill('robin@example.com');
    await button(page, 'Send request').click();
    await expect(shown(page, 'Request sent')).toBeVisible();
  });
});

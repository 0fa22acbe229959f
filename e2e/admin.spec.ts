import { inviteLink } from '@bulkhead/protocol/accountValues';
import type { Page } from '@playwright/test';
import { seedDevice, seedWorkspace } from '../server/test/support/seed.ts';
import {
  agree,
  chooseFile,
  dialog,
  downloadedText,
  field,
  openAdmin,
  pick,
} from './support/admin.ts';
import { expect, test } from './support/fixtures.ts';
import { button, confirm, openTab, row, shown, tab } from './support/screens.ts';
import { photograph } from './support/screenshots.ts';
import { enterWorkspace, proveByPasscode } from './support/signIn.ts';

const FIRM = {
  admins: ['dana'],
  groups: { Tax: ['dana', 'ben'] },
  policy: { screenshotBlock: false },
} as const;

const toggle = (page: Page, name: string) => page.getByRole('switch', { name, exact: true });
const choice = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });

async function invite(admin: Page, email: string, name: string): Promise<void> {
  await openAdmin(admin, 'Members');
  await button(admin, 'Invite').click();
  await field(admin, 'Email').fill(email);
  await field(admin, 'Name (optional)').fill(name);
  await pick(admin, 'Add to a group', 'Tax');
  await photograph(admin, 'admin-invite');
  await button(admin, 'Send invite').click();
}

test('a member is invited, promoted, loses her only device, comes back and is removed', async ({
  server,
  join,
}) => {
  const { code, people } = await seedWorkspace(server, FIRM);
  const email = 'cleo@example.com';
  const nextLink = async () => inviteLink(server.url, code, await server.mail.invite(email));
  const dana = await join(people.dana);
  await invite(dana, people.ben.email, 'Cleo');
  await expect(shown(dana, 'That person is already a member')).toBeVisible();
  await field(dana, 'Email').fill(email);
  await button(dana, 'Send invite').click();
  await expect(row(dana, 'Cleo')).toContainText('Invited');
  await photograph(dana, 'admin-members');
  const first = await nextLink();
  await row(dana, 'Cleo').click();
  await row(dana, 'Resend the invite').click();
  const link = await nextLink();
  expect(link).not.toBe(first);
  const cleo = await join({ email, link });

  await openAdmin(dana, 'Members', 'Dana');
  await toggle(dana, 'Admin').click();
  await expect(dialog(dana)).toContainText('A workspace needs at least one active admin');
  await confirm(dana, 'Cancel');
  await openAdmin(dana, 'Members', 'Cleo');
  await toggle(dana, 'Admin').click();
  await agree(dana, 'Make admin');
  await openAdmin(cleo, 'Members');
  await photograph(dana, 'admin-member');
  await toggle(dana, 'Admin').click();
  await agree(dana, 'Make member');
  await expect(tab(cleo, 'Settings')).toBeVisible();
  await expect(tab(cleo, 'Admin')).toBeHidden();

  await button(dana, /^Revoke /).click();
  await expect(dialog(dana)).toContainText('It is their last device');
  await agree(dana, 'Revoke');
  await expect(shown(cleo, 'This device was unlinked')).toBeVisible();
  await row(dana, 'Send a fresh invite').click();
  await agree(dana, 'Send invite');
  const afresh = await join({ email, link: await nextLink() });

  await row(dana, 'Remove from the workspace').click();
  await agree(dana, 'Remove');
  await expect(shown(afresh, 'Your account was removed')).toBeVisible();
  await openAdmin(dana, 'Members', 'Ben', 'Withdraw the invite');
  await agree(dana, 'Withdraw');
  await expect(row(dana, 'Invite again')).toBeVisible();
  await row(dana, 'Erase their data').click();
  await agree(dana, 'Erase for good');
  await dana.getByRole('checkbox', { name: 'Removed' }).click();
  await expect(row(dana, 'Cleo')).toBeVisible();
  await expect(row(dana, 'Ben')).toBeHidden();
});

test('invites that could not be emailed are shown to the admin, and work', async ({
  server,
  join,
}) => {
  const { people } = await seedWorkspace(server, FIRM);
  const dana = await join(people.dana);
  const deliver = server.mail.send;
  server.mail.send = () => Promise.reject(new Error('The mail server is down'));
  await invite(dana, 'cleo@example.com', 'Cleo');
  const link = await shown(dana, /\/join#/).innerText();
  await photograph(dana, 'admin-invite-shown');
  await button(dana, 'Done').click();

  await openAdmin(dana, 'Import a roster');
  await chooseFile(dana, 'Choose a file', 'one.csv', Buffer.from('email\neli@example.com'));
  await button(dana, 'Import').click();
  const [email, imported] = (await downloadedText(dana, 'Save the invites')).trim().split(' ');
  server.mail.send = deliver;
  await Promise.all([
    join({ email: 'cleo@example.com', link }),
    join({ email: email!, link: imported! }),
  ]);
});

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
  for (const [label, shownAs, value] of [
    ['Admins can delete messages', 'Admins can delete messages', /On$/],
    ['Message previews', 'Message previews', /Allowed$/],
    ['Sharing and saving files', 'Sharing and saving files', /Allowed$/],
    ['Block screenshots', 'Screenshot block', /On$/],
  ] as const) {
    await expect(seenByBen(shownAs)).not.toHaveText(value);
    await toggle(dana, label).click();
    await expect(toggle(dana, label)).toBeChecked();
    await expect(seenByBen(shownAs)).toHaveText(value);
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
  await choice(dana, 'Teal').click();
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
  await proveByPasscode(dana, server.mail, people.dana.email);
  await expect(dana.getByRole('tab')).toHaveText(['Settings', 'Admin']);
  await row(dana, 'Policies').click();
  await toggle(dana, 'Message previews').click();
  await expect(toggle(dana, 'Message previews')).toBeChecked();
  await openAdmin(dana, 'Branding');
  await field(dana, 'Workspace name').fill('Stone & Reed');
  await button(dana, 'Save for everyone').click();
  await expect(dana).toHaveTitle('Stone & Reed');
  expect(sockets).toEqual([]);
});

test('a deletion request is completed: the device is wiped and the log still verifies', async ({
  server,
  join,
}) => {
  const { people } = await seedWorkspace(server, FIRM);
  const [dana, ben] = await Promise.all([join(people.dana), join(people.ben)]);
  await openTab(ben, 'Settings');
  await row(ben, 'Delete my data').click();
  await button(ben, 'Request deletion').click();
  await confirm(ben, 'Request deletion');
  await expect(button(ben, 'Withdraw request')).toBeVisible();

  await openAdmin(dana);
  await expect(row(dana, 'Deletion requests')).toContainText('1 waiting');
  await row(dana, 'Deletion requests').click();
  await expect(shown(dana, 'ben@example.com')).toBeVisible();
  await photograph(dana, 'admin-deletions');
  await button(dana, 'Erase').click();
  await agree(dana, 'Erase for good');
  await expect(shown(ben, 'its data was erased from this device')).toBeVisible();
  await expect(shown(dana, 'No requests are waiting')).toBeVisible();
  await dana.getByRole('checkbox', { name: 'Completed' }).click();
  await expect(shown(dana, 'Erased person')).toBeVisible();

  await openAdmin(dana, 'Audit log');
  await expect(row(dana, 'Member erased')).toContainText('Erased person');
  await button(dana, 'Verify').click();
  await expect(dialog(dana)).toContainText('The log is intact');
});

test('a roster names its faulty rows, is previewed, imported, and changes nothing when repeated', async ({
  server,
  join,
}) => {
  const workspace = await seedWorkspace(server, { ...FIRM, people: ['gus'] });
  const { people, groupIds } = workspace;
  const [dana] = await Promise.all([join(people.dana), seedDevice(server, people.gus)]);
  const roster = (...rows: string[]) =>
    Buffer.from(['E-mail Address;Full Name;Groups;Role;Office', ...rows].join('\r\n'), 'latin1');
  const good = roster('zoe@example.com;Zoë Example;Tax|Property;;Leeds', 'gus@example.com;;Tax;;');
  await openAdmin(dana, 'Import a roster');
  await photograph(dana, 'admin-import');
  await chooseFile(dana, 'Choose a file', 'huge.csv', Buffer.alloc(5 * 1024 * 1024));
  await expect(shown(dana, 'A roster can be at most 4 MB')).toBeVisible();
  const bad = roster('zoe@example.com;Zoë;;;', 'nobody;;;;', 'eli@example.com;;;owner;');
  await chooseFile(dana, 'Choose a file', 'staff.csv', bad);
  await expect(shown(dana, /^Row \d/)).toHaveText(['Row 3', 'Row 4']);
  await expect(button(dana, 'Import')).toBeHidden();
  await photograph(dana, 'admin-import-errors');

  await chooseFile(dana, 'Choose another file', 'staff.csv', good);
  await expect(dana.getByLabel('New people: 1')).toBeVisible();
  for (const text of ['New groups: Property', 'Columns not read: Office', 'Gains Gus']) {
    await expect(shown(dana, text)).toBeVisible();
  }
  await photograph(dana, 'admin-import-preview');
  await workspace.change({
    type: 'group.unassign',
    groupId: groupIds.Tax,
    userIds: [people.ben.id],
  });
  await button(dana, 'Import').click();
  await expect(shown(dana, 'Something changed while you were reading')).toBeVisible();
  await button(dana, 'Import').click();
  await server.mail.invite('zoe@example.com');
  await button(dana, 'Done').click();

  await row(dana, 'Import a roster').click();
  await chooseFile(dana, 'Choose a file', 'staff.csv', good);
  await expect(shown(dana, 'The workspace already matches this file')).toBeVisible();
  await openAdmin(dana, 'Members');
  await expect(row(dana, 'Zoë Example')).toContainText('Property, Tax');
});

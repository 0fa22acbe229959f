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

const FIRM = {
  admins: ['dana'],
  groups: { Tax: ['dana', 'ben'] },
  policy: { screenshotBlock: false },
} as const;

const toggle = (page: Page, name: string) => page.getByRole('switch', { name, exact: true });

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

test('a new workspace leads its admin to a first group and a first colleague', async ({
  server,
  join,
}) => {
  const { code, people } = await seedWorkspace(server, { admins: ['dana'], policy: FIRM.policy });
  const dana = await join(people.dana);
  await openTab(dana, 'Contacts');
  await button(dana, 'Set up the workspace').click();
  await row(dana, 'Make a group').waitFor();
  await photograph(dana, 'admin-start');

  await row(dana, 'Invite a colleague').click();
  await field(dana, 'Email').fill('cleo@example.com');
  await row(dana, 'Add to a group').click();
  await button(dialog(dana), 'New group').click();
  await field(dana, 'Group name').fill('Tax');
  await agree(dana, 'Create group');
  await button(dana, 'Send invite').click();
  await expect(shown(dana, 'Invite sent to cleo@example.com')).toBeVisible();
  await openAdmin(dana, 'Members');
  await expect(row(dana, 'cleo')).toContainText('Tax');
  await expect(row(dana, 'Dana')).toContainText('In no group');

  await openAdmin(dana, 'Join a group yourself');
  await pick(dana, 'Add to a group', 'Tax');
  await agree(dana, 'Add');
  await openAdmin(dana);
  await expect(shown(dana, /^Done$/)).toHaveCount(3);
  await photograph(dana, 'admin-start-later');
  await button(dana, 'Hide these steps').click();
  await expect(shown(dana, 'Get started')).toBeHidden();

  const email = 'cleo@example.com';
  await join({ email, link: inviteLink(server.url, code, await server.mail.invite(email)) });
  await openTab(dana, 'Contacts');
  await expect(row(dana, email)).toBeVisible();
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
  for (const text of [
    'New groups: Property',
    'Columns not read: Office',
    'Gains Gus',
    'Importing invites the new person',
  ]) {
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

import { searchContacts, getContact } from '@bulkhead/protocol/directory';
import type { Page } from '@playwright/test';
import { seedDevice, seedDevices, seedWorkspace } from '../server/test/support/seed.ts';
import { agree, dialog, downloadedText, field, openAdmin, pick } from './support/admin.ts';
import { expect, test } from './support/fixtures.ts';
import {
  button,
  choosePeople,
  composer,
  confirm,
  message,
  openChat,
  openTab,
  row,
  send,
  shown,
  startChat,
} from './support/screens.ts';
import { photograph } from './support/screenshots.ts';

const DAY_MS = 86_400_000;
const policy = { screenshotBlock: false };

const FIRM = {
  admins: ['dana'],
  groups: {
    'Buyer team': ['ana', 'eli', 'farah'],
    'Seller team': ['ben', 'gus'],
    Tax: ['ana', 'ben', 'cleo', 'farah'],
    Compliance: ['dana', 'cleo'],
    Property: ['eli', 'hana'],
  },
  announcementGroups: { 'All staff': ['dana', 'ana', 'ben', 'cleo'] },
  policy,
} as const;
const WALL = [['Buyer team', 'Seller team']] as const;

async function createGroupWith(admin: Page, name: string, people: string[]): Promise<void> {
  await openAdmin(admin, 'Groups');
  await button(admin, 'New group').first().click();
  await field(admin, 'Group name').fill(name);
  await photograph(admin, 'admin-new-group');
  await button(admin, 'Create group').click();
  await row(admin, 'Add people').click();
  await choosePeople(admin, people);
  await button(admin, `Review (${people.length})`).click();
  await agree(admin, 'Add');
  for (const person of people) await expect(row(admin, person)).toBeVisible();
}

test('walls: an admin puts up a wall, two members see it at once, and she proves it later', async ({
  server,
  join,
}) => {
  const plan = { admins: ['dana'], groups: { Tax: ['ana', 'ben', 'cleo'] }, policy } as const;
  const workspace = await seedWorkspace(server, plan);
  const { people, groupIds } = workspace;
  const [dana, ana, ben] = await Promise.all([
    join(people.dana, { timezoneId: 'UTC' }),
    join(people.ana),
    join(people.ben),
    seedDevice(server, people.cleo),
  ]);
  await startChat(ana, 'Ben');
  await send(ana, 'Before the wall');
  await openChat(ben, 'Ana');
  await openTab(ben, 'Contacts');
  await expect(row(ben, 'Ana')).toBeVisible();
  await createGroupWith(dana, 'Buyer team', ['Ana']);
  await createGroupWith(dana, 'Seller team', ['Ben']);
  const dayBefore = new Date(server.clock.now()).toISOString().slice(0, 10);
  await server.advance(2 * DAY_MS);
  await dana.reload();
  await openAdmin(dana, 'Groups', 'Seller team');

  await test.step('the preview says who loses whom, and cuts nothing', async () => {
    await pick(dana, 'Separate from a group', 'Buyer team');
    await expect(dialog(dana)).toContainText('1 pair of people will no longer reach each other');
    await expect(dialog(dana)).toContainText(/AnaLoses Ben.*BenLoses Ana/);
    await expect(dialog(dana).getByLabel('Direct chats: 1')).toBeVisible();
    await expect(composer(ana)).toBeVisible();
  });

  await test.step('a preview that has gone stale is replaced, not applied', async () => {
    await workspace.change({
      type: 'group.assign',
      groupId: groupIds.Tax,
      userIds: [people.dana.id],
    });
    await confirm(dana, 'Put up the wall');
    await expect(dialog(dana)).toContainText('Something changed while you were reading');
    await expect(composer(ana)).toBeVisible();
    await agree(dana, 'Put up the wall');
  });

  await test.step('both members see the wall without doing anything', async () => {
    await expect(shown(ana, 'You no longer share a closed group')).toBeVisible();
    await expect(composer(ana)).toBeHidden();
    await expect(message(ana, 'Before the wall')).toBeVisible();
    await expect(row(ben, 'Ana')).toBeHidden();
    await expect(row(ben, 'Cleo')).toBeVisible();
  });

  await test.step('the reach check answers for now and for a past date', async () => {
    await openAdmin(dana, 'Check reach');
    await pick(dana, 'First person', 'Ana');
    await pick(dana, 'Second person', 'Ben');
    const verdict = dana.getByTestId('verdict');
    await expect(verdict).toContainText('No, they cannot reach each other');
    await expect(verdict).toContainText('A wall between Buyer team and Seller team');
    await photograph(dana, 'admin-reach');
    await row(dana, 'When').click();
    await field(dana, 'Date').fill('2020-02-30');
    await button(dana, 'Check that date').click();
    await expect(shown(dana, 'Enter the year, month and day')).toBeVisible();
    await photograph(dana, 'admin-reach-date');
    await field(dana, 'Date').fill(dayBefore);
    await button(dana, 'Check that date').click();
    await expect(verdict).toContainText('Yes, they could reach each other');
    await expect(verdict).toContainText('Both in Tax');
    await row(dana, 'Not both active').click();
    await expect(verdict).toContainText('invited, but not yet signed in');
  });

  await test.step('the audit log names her, verifies and exports', async () => {
    await openAdmin(dana, 'Audit log');
    await expect(row(dana, 'Group created').first()).toBeVisible();
    await photograph(dana, 'admin-audit');
    await button(dana, 'Action').click();
    await choosePeople(dialog(dana), ['Groups separated']);
    await confirm(dana, 'Done');
    await expect(shown(dana, '1 entry')).toBeVisible();
    await row(dana, 'Groups separated').click();
    await expect(dialog(dana)).toContainText('Dana (dana@example.com)');
    await photograph(dana, 'admin-audit-entry');
    const hash = (await dialog(dana).getByLabel('Hash').innerText()).split('\n')[1]!;
    await confirm(dana, 'Close');
    await button(dana, 'Verify').click();
    await expect(dialog(dana)).toContainText('The log is intact');
    await expect(dialog(dana).getByLabel('Last hash')).toContainText(hash);
    await photograph(dana, 'admin-audit-verify');
    await confirm(dana, 'Close');
    const lines = (await downloadedText(dana, 'Export CSV')).trim().split('\n');
    expect(lines.slice(1)).toEqual([expect.stringMatching(/separation\.add.*Buyer team/)]);
    await button(dana, 'Period').click();
    await field(dana, 'Last day').fill(dayBefore);
    await confirm(dana, 'Apply');
    await expect(shown(dana, 'No entries')).toBeVisible();
  });

  await test.step('lifting the wall unfreezes the chat', async () => {
    await openAdmin(dana, 'Groups', 'Buyer team');
    await button(dana, 'Lift the separation from Seller team').click();
    await expect(dialog(dana)).toContainText('Gains Ben');
    await agree(dana, 'Lift the wall');
    await expect(row(ben, 'Ana')).toBeVisible();
    await send(ana, 'After the wall');
    await openChat(ben, 'Ana');
    await expect(message(ben, 'After the wall')).toBeVisible();
  });
});

test('walls: the picture shows who spans a wall, and someone is moved across it in one change', async ({
  server,
  join,
}) => {
  const { people } = await seedWorkspace(server, FIRM);
  const { dana: invited, ...others } = people;
  const [dana, devices] = await Promise.all([join(invited), seedDevices(server, others)]);
  await openAdmin(dana, 'Groups', 'Buyer team');
  await pick(dana, 'Separate from a group', 'Tax');
  await expect(dialog(dana)).toContainText(/Would be on both sides.*Ana.*Farah/);
  await expect(button(dana, 'Put up the wall')).toBeHidden();
  await confirm(dana, 'Cancel');
  await pick(dana, 'Separate from a group', 'Seller team');
  await expect(dialog(dana)).toContainText('Loses Ana, Farah');
  await photograph(dana, 'admin-preview');
  await agree(dana, 'Put up the wall');

  await openAdmin(dana);
  await photograph(dana, 'admin-home');
  await row(dana, 'Overlaps').click();
  await expect(row(dana, 'Buyer team and Seller team')).toContainText(
    'Both sides have people in Tax',
  );
  await expect(row(dana, 'Buyer team and Tax')).toContainText('Through Ana, Farah');
  await expect(
    dana.getByRole('img', { name: /^Lines join/ }).locator('path[stroke-dasharray]'),
  ).toHaveCount(1);
  await photograph(dana, 'admin-overlaps');
  await dana.getByRole('radio', { name: 'Property' }).click();
  await expect(row(dana, 'Buyer team and Property')).toContainText('Through Eli');
  await expect(row(dana, 'Buyer team and Tax')).toBeHidden();

  await openAdmin(dana, 'Members', 'Farah');
  await pick(dana, 'Add to a group', 'Seller team');
  await expect(dialog(dana)).toContainText('Nobody may be in two groups that are kept apart');
  await photograph(dana, 'admin-conflict');
  await confirm(dana, 'Preview moving them across');
  await expect(dialog(dana)).toContainText(/FarahLoses Ana, Eli.*FarahGains Ben, Gus/);
  await agree(dana, 'Add');
  await expect(row(dana, 'Seller team')).toBeVisible();
  await expect(row(dana, 'Buyer team')).toBeHidden();
  const { items } = await devices.farah.call(searchContacts, { body: {} });
  expect(items.map(({ displayName }) => displayName)).toEqual(['Ben', 'Cleo', 'Gus']);
});

test('walls: an announcement group is filled in bulk, gets a broadcaster, and is renamed and deleted', async ({
  server,
  join,
}) => {
  const crowd = Array.from({ length: 230 }, (_, index) => `clerk${String(index).padStart(3, '0')}`);
  const groups = { ...FIRM.groups, Clerks: crowd };
  const { people } = await seedWorkspace(server, { ...FIRM, groups, separations: WALL });
  const [dana, cleo, hana] = await Promise.all([
    join(people.dana!),
    join(people.cleo!),
    seedDevice(server, people.hana!),
  ]);
  await openAdmin(dana, 'Groups');
  await expect(row(dana, 'Buyer team')).toContainText('Separated from Seller team');
  await photograph(dana, 'admin-groups');
  await button(dana, 'New group').click();
  await field(dana, 'Group name').fill('Tax');
  await dana.getByRole('radio', { name: 'Announcement' }).click();
  await button(dana, 'Create group').click();
  await expect(shown(dana, 'Another group has that name')).toBeVisible();
  await field(dana, 'Group name').fill('Notices');
  await button(dana, 'Create group').click();

  await row(dana, 'Add people').click();
  await choosePeople(dana, ['Cleo']);
  await dana.getByRole('searchbox').fill('hana');
  await choosePeople(dana, ['Hana']);
  await button(dana, 'Clear search').click();
  await photograph(dana, 'admin-assign');
  await pick(dana, 'From group', 'Clerks');
  await button(dana, 'Select all 230').click();
  await button(dana, 'Review (232)').click();
  await agree(dana, 'Add');
  await expect(shown(dana, 'Announcement · 232 people')).toBeVisible();
  await expect(
    hana.call(getContact, { params: { userId: people.cleo!.id } }),
  ).rejects.toMatchObject({
    code: 'forbidden',
  });

  await row(dana, 'See all 232').click();
  await row(dialog(dana), 'Clerk000').hover();
  const pastFirstPage = dialog(dana).getByText(/^Clerk[12]\d\d$/);
  await expect
    .poll(() => dana.mouse.wheel(0, 3000).then(() => pastFirstPage.count()))
    .toBeGreaterThan(0);
  await confirm(dana, 'Close');

  await expect(button(cleo, 'New broadcast')).toBeHidden();
  await pick(dana, 'Add a broadcaster', 'Cleo');
  await agree(dana, 'Allow');
  await expect(button(cleo, 'New broadcast')).toBeVisible();

  await button(dana, 'Rename').click();
  await field(dana, 'Group name').fill('Firm news');
  await confirm(dana, 'Save');
  await expect(dana.getByRole('heading', { name: 'Firm news' })).toBeVisible();
  await row(dana, 'Take people out').click();
  await choosePeople(dana, ['Clerk000', 'Clerk001']);
  await button(dana, 'Review (2)').click();
  await agree(dana, 'Take out');
  await expect(shown(dana, 'Announcement · 230 people')).toBeVisible();
  await photograph(dana, 'admin-group');
  await row(dana, 'Delete group').click();
  await expect(dialog(dana)).toContainText('Can no longer broadcast to Firm news');
  await agree(dana, 'Delete');
  await expect(row(dana, 'Tax')).toBeVisible();
  await expect(row(dana, 'Firm news')).toBeHidden();
  await expect(button(cleo, 'New broadcast')).toBeHidden();
});

/** How an admin finds out who did what, who may broadcast, and what a change would interrupt. */
import { applyChanges } from '@bulkhead/protocol/adminChanges';
import { seedDevice, seedWorkspace } from '../server/test/support/seed.ts';
import { onStage } from './calls/support/stage.ts';
import { connect, expectConversation, expectNothingOpen } from './calls/support/steps.ts';
import { agree, dialog, downloadedText, field, openAdmin, pick } from './support/admin.ts';
import { expect, test } from './support/fixtures.ts';
import { button, confirm, row, shown } from './support/screens.ts';
import { photograph } from './support/screenshots.ts';

const DAY_MS = 86_400_000;
const policy = { screenshotBlock: false };

test('walls: the audit log narrows by who acted, about whom, the group and the period', async ({
  server,
  join,
}) => {
  const groups = { Tax: ['ana', 'ben'], Property: ['ana', 'ben'] } as const;
  const plan = { admins: ['dana', 'eli'], groups, policy } as const;
  const { people, groupIds } = await seedWorkspace(server, plan);
  const eli = await seedDevice(server, people.eli);
  const dana = await join(people.dana, { timezoneId: 'UTC' });
  const takeOut = async (person: string, group: string) => {
    await openAdmin(dana, 'Members', person);
    await button(dana, `Take out of ${group}`).click();
    await agree(dana, 'Take out');
  };
  await takeOut('Ana', 'Tax');
  await takeOut('Ben', 'Property');
  await eli.call(applyChanges, {
    body: {
      changes: [{ type: 'group.unassign', groupId: groupIds.Tax, userIds: [people.ben.id] }],
    },
  });
  await server.advance(2 * DAY_MS);
  await dana.reload();
  await takeOut('Ana', 'Property');

  const entries = row(dana, 'Taken out of a group');
  const narrow = async (filter: string, choice: string) => {
    await button(dana, filter).click();
    await row(dialog(dana), choice).click();
  };
  await openAdmin(dana, 'Audit log');
  await expect(entries).toHaveCount(4);
  await narrow('By', 'Dana');
  await expect(entries).toHaveCount(3);
  await narrow('About', 'Ana');
  await expect(entries).toHaveText([/Property/, /Tax/]);
  await narrow('Group', 'Tax');
  await expect(entries).toHaveText([/Tax/]);
  await photograph(dana, 'admin-audit-filters');
  const lines = (await downloadedText(dana, 'Export CSV')).trim().split('\n');
  expect(lines.slice(1)).toEqual([expect.stringMatching(/group\.unassign.*Ana.*Tax/)]);

  await dana.getByLabel('Remove Group: Tax').click();
  await expect(entries).toHaveCount(2);
  await button(dana, 'Period').click();
  await field(dana, 'First day').fill(
    new Date(server.clock.now() - DAY_MS).toISOString().slice(0, 10),
  );
  await confirm(dana, 'Apply');
  await expect(entries).toHaveText([/Property/]);
});

test('walls: broadcaster rights are listed in one place, and given and taken there', async ({
  server,
  join,
}) => {
  const groups = { Tax: ['ana', 'ben'], Property: ['ana'], Probate: ['ben'] } as const;
  const { people } = await seedWorkspace(server, { admins: ['dana'], groups, policy });
  const [dana, ana] = await Promise.all([join(people.dana), join(people.ana)]);
  await openAdmin(dana, 'Broadcaster rights');
  await expect(shown(dana, 'No broadcasters yet')).toBeVisible();
  await photograph(dana, 'admin-broadcasters-empty');
  await pick(dana, 'Add a broadcaster', 'Ana');
  await expect(dialog(dana).getByRole('switch')).toHaveCount(2);
  await photograph(dana, 'admin-broadcaster-rights');
  await dialog(dana).getByRole('switch', { name: 'Tax' }).click();
  await agree(dana, 'Allow');
  await expect(row(dana, 'Ana')).toContainText('Broadcasts to Tax');
  await expect(row(dana, 'Ben')).toBeHidden();
  await expect(button(ana, 'New broadcast')).toBeVisible();
  await photograph(dana, 'admin-broadcasters');

  await row(dana, 'Ana').click();
  await dialog(dana).getByRole('switch', { name: 'Tax', checked: true }).click();
  await agree(dana, 'Stop');
  await expect(shown(dana, 'No broadcasters yet')).toBeVisible();
  await expect(button(ana, 'New broadcast')).toBeHidden();
});

test('walls: a preview counts a live call and leaves it alone, and confirming ends it', () =>
  onStage({}, async ({ signIn, workspace }) => {
    const [alice, bob, carol] = await Promise.all([
      signIn('alice'),
      signIn('bob'),
      signIn('carol'),
    ]);
    await workspace.change({ type: 'person.update', id: carol.id, role: 'admin' });
    await connect(alice, bob);

    await openAdmin(carol.page, 'Members', 'Bob');
    await button(carol.page, 'Take out of Litigation').click();
    await expect(dialog(carol.page).getByLabel('Live calls: 1')).toBeVisible();
    await expectConversation(alice, bob);

    await agree(carol.page, 'Take out');
    await expect(shown(bob.page, 'You were removed from the call')).toBeVisible();
    await Promise.all([alice, bob].map(expectNothingOpen));
  }));

import { seedDevice, seedWorkspace } from '../server/test/support/seed.ts';
import { expect, test } from './support/fixtures.ts';
import {
  button,
  chatRow,
  choosePeople,
  composer,
  confirm,
  createGroup,
  message,
  openChat,
  openTab,
  row,
  send,
  shown,
  stateMark,
} from './support/screens.ts';
import { photograph } from './support/screenshots.ts';
import { OPEN_POLICY } from './support/workspaces.ts';

test('a group is created, joined, renamed and left, and a newcomer sees nothing earlier', async ({
  server,
  join,
}) => {
  const { people } = await seedWorkspace(server, {
    groups: { Litigation: ['alice', 'bob', 'carol'], Tax: ['alice', 'dana'] },
    policy: OPEN_POLICY,
  });
  await seedDevice(server, people.dana);
  const [alice, bob, carol] = await Promise.all([
    join(people.alice),
    join(people.bob),
    join(people.carol),
  ]);

  await createGroup(alice, 'Northgate appeal', ['Bob']);
  await send(alice, 'Before Carol');
  await openChat(bob, 'Northgate appeal');
  await expect(message(bob, 'Before Carol')).toContainText('Alice');

  await button(alice, 'Chat info').click();
  await row(alice, 'Add people').click();
  // Dana reaches Alice but not Bob.
  await expect(alice.getByRole('checkbox')).toHaveText([/Carol/]);
  await choosePeople(alice, ['Carol']);
  await photograph(alice, 'add-people');
  await button(alice, 'Add (1)').click();
  await expect(shown(bob, 'Alice added Carol')).toBeVisible();

  await row(alice, 'Rename group').click();
  const name = alice.getByRole('textbox', { name: 'Group name' });
  await name.fill('x'.repeat(65));
  await name.press('Enter');
  await expect(shown(alice, 'Use at most 64 characters')).toBeVisible();
  await photograph(alice, 'rename');
  await name.fill('Northgate team');
  await name.press('Enter');
  await expect(alice.getByRole('heading', { name: 'Northgate team' })).toBeVisible();
  await photograph(alice, 'group-info');

  await send(bob, 'After Carol');
  await openChat(carol, 'Northgate team');
  await expect(carol.getByTestId('message')).toHaveText([/After Carol/]);

  await row(alice, 'Bob').click();
  await row(alice, 'Remove from group').click();
  await confirm(alice, 'Remove');
  await expect(shown(bob, 'You are no longer a member of this group.')).toBeVisible();
  await expect(composer(bob)).toHaveCount(0);

  await row(alice, 'Leave group').click();
  await confirm(alice, 'Leave');
  await expect(shown(carol, 'Alice left')).toBeVisible();
  await expect(shown(carol, 'You can now manage the group')).toBeVisible();
});

test('acceptance 9: a broadcast reaches its group, whose members have no reply box', async ({
  server,
  join,
}) => {
  const { people, groupIds, change } = await seedWorkspace(server, {
    announcementGroups: {
      'All staff': ['alice', 'bob', 'carol'],
      'Second floor': ['alice', 'bob'],
    },
    policy: { ...OPEN_POLICY, screenshotBlock: true },
  });
  for (const groupId of Object.values(groupIds)) {
    await change({ type: 'grant.add', groupId, userId: people.alice.id });
  }
  const [alice, ...staff] = await Promise.all([
    join(people.alice),
    join(people.bob),
    join(people.carol),
  ]);
  const text = 'The office closes at noon on Friday';

  await button(alice, 'New broadcast').click();
  await composer(alice).fill(text);
  await button(alice, 'Send broadcast').click();
  await expect(shown(alice, 'Choose at least one group')).toBeVisible();
  await choosePeople(alice, ['All staff', 'Second floor']);
  await photograph(alice, 'broadcast');
  await button(alice, 'Send broadcast').click();
  await expect(stateMark(alice, text, /Sent|Delivered|Read/)).toBeVisible();
  await expect(message(alice, text)).toContainText('To All staff, Second floor');

  for (const member of staff) {
    await expect(chatRow(member, 'Alice')).toBeVisible();
    await expect(button(member, 'New broadcast')).toHaveCount(0);
    await openChat(member, 'Alice');
    await expect(message(member, text)).toBeVisible();
    await expect(shown(member, 'Replies are off')).toBeVisible();
    await expect(member.getByRole('textbox')).toHaveCount(0);
    await expect(member.getByText('Second floor')).toHaveCount(0);
  }
  await photograph(staff[0], 'channel', ['phone']);

  await openTab(alice, 'Chats');
  await staff[0].keyboard.press('PrintScreen');
  await expect(chatRow(alice, 'My broadcasts')).toContainText('Bob captured the screen');
  await photograph(alice, 'captured-preview');
  await openChat(alice, 'My broadcasts');
  await expect(shown(alice.getByTestId('thread'), 'Bob captured the screen')).toBeVisible();
  await photograph(alice, 'my-channel');
  await message(alice, text).getByRole('button').click();
  await expect(alice.getByRole('dialog')).toContainText('To All staff, Second floor');
  await photograph(alice, 'broadcast-options');

  await openTab(staff[0], 'Contacts');
  await expect(shown(staff[0], 'No colleagues yet')).toBeVisible();
});

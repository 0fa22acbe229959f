/** What the call screens show. The specs in calls/ measure the audio. */
import { expect, test } from '@playwright/test';
import { seedDevice } from '../server/test/support/seed.ts';
import { NAMES, onStage } from './calls/support/stage.ts';
import { accept, callScreen, hangUp, ringScreen, toggleMute } from './calls/support/steps.ts';
import {
  button,
  choosePeople,
  confirm,
  createGroup,
  openChat,
  openTab,
  shown,
  startChat,
} from './support/screens.ts';
import { photograph } from './support/screenshots.ts';

test('calls: a call is missed, called back, checked, minimised and listed', () =>
  onStage({}, async ({ signIn, server }) => {
    const [alice, bob] = await Promise.all([signIn('alice'), signIn('bob')]);
    await expect(shown(bob.page, 'No calls yet')).toBeVisible();
    await photograph(bob.page, 'calls-empty');
    await openTab(bob.page, 'Chats');

    await startChat(alice.page, 'Bob');
    await button(alice.page, 'Call').click();
    await expect(ringScreen(bob).getByRole('heading')).toHaveText('Alice');
    await expect(callScreen(alice).getByTestId('call-status')).toHaveText('Ringing…');
    await expect(button(alice.page, 'Encryption verified')).toBeHidden();
    await photograph(bob.page, 'call-incoming');
    await hangUp(alice);
    await expect(shown(alice.page, /^Outgoing call · Cancelled/).first()).toBeVisible();
    await openChat(bob.page, 'Alice');
    await expect(bob.page.getByTestId('thread').getByText(/^Missed call/)).toBeVisible();
    await photograph(bob.page, 'call-notice');

    await openTab(bob.page, 'Calls');
    await button(bob.page, 'Call Alice').click();
    await accept(alice);
    await toggleMute(alice);
    await expect(shown(bob.page, 'Alice is muted')).toBeVisible();
    await expect(callScreen(bob).getByTestId('call-status')).toHaveText(/^\d:\d\d$/);
    await expect(callScreen(bob).getByRole('img', { name: /connection$/ })).toBeVisible();
    await photograph(bob.page, 'call-active');
    await button(bob.page, 'Encryption verified').click();
    await expect(shown(bob.page, 'Safety number not verified')).toBeVisible();
    await photograph(bob.page, 'call-encryption');
    await button(bob.page, 'Close').click();

    await button(bob.page, 'Minimise').click();
    await expect(button(bob.page, 'Return to call')).toContainText('Alice');
    await photograph(bob.page, 'call-minimised');
    await button(bob.page, 'Return to call').click();
    await button(alice.page, 'Minimise').click();
    await hangUp(bob);
    await expect(alice.page.getByRole('status').getByText('Call ended')).toBeVisible();
    const rows = bob.page.getByTestId('call-row');
    await expect(rows.getByText(/^Outgoing call · \d:\d\d$/)).toBeVisible();
    await expect(rows.getByText('Missed call')).toBeVisible();
    await photograph(bob.page, 'calls-history');

    await openTab(alice.page, 'Calls');
    await button(alice.page, 'Clear call history').click();
    await confirm(alice.page, 'Clear');
    await expect(shown(alice.page, 'No calls yet')).toBeVisible();
    const kept = server.services.database.read
      .selectFrom('callHistory')
      .select('userId')
      .distinct();
    expect(await kept.execute()).toEqual([{ userId: bob.id }]);

    await bob.page.context().setOffline(true);
    await expect(bob.page.getByRole('alert').getByText('No connection')).toBeVisible();
    await button(bob.page, 'Call Alice').first().click();
    await expect(bob.page.getByRole('status').getByText('No connection')).toBeVisible();
    await expect(callScreen(bob)).toBeHidden();
  }));

test('calls: a group of thirteen opens a picker, and someone who declined joins later', () =>
  onStage({}, async ({ signIn, server, workspace }) => {
    const [alice, bob, carol] = await Promise.all(
      ['alice', 'bob', 'carol'].map((name) => signIn(name)),
    );
    await Promise.all(NAMES.slice(3).map((name) => seedDevice(server, workspace.people[name])));
    const names = NAMES.slice(1).map((name) => workspace.people[name].displayName);
    await alice.page.setViewportSize({ width: 390, height: 1600 });
    await createGroup(alice.page, 'Harbour arbitration', names);

    await button(alice.page, 'Start a conference').click();
    await choosePeople(alice.page, names.slice(0, 11));
    await expect(alice.page.getByRole('checkbox', { name: names[11] })).toBeDisabled();
    await alice.page.setViewportSize({ width: 390, height: 844 });
    await photograph(alice.page, 'call-picker');
    await button(alice.page, 'Call 11 people').click();
    await expect(ringScreen(carol).getByRole('heading')).toHaveText('Harbour arbitration');
    await expect(shown(carol.page, 'Alice is inviting you')).toBeVisible();
    await photograph(carol.page, 'call-incoming-conference');
    await button(ringScreen(carol), 'Decline').click();
    await accept(bob);
    await toggleMute(bob);

    await expect(shown(carol.page, 'Conference in progress')).toBeVisible();
    await photograph(carol.page, 'calls-ongoing');
    await openChat(carol.page, 'Harbour arbitration');
    await photograph(carol.page, 'call-join');
    await button(carol.page, 'Join call').click();
    const tile = (name: string) =>
      callScreen(alice).getByRole('listitem').filter({ hasText: name });
    await expect(tile('Bob')).toContainText('Muted');
    await expect(tile('Carol')).toContainText('Speaking');
    await expect(tile('Dan')).toContainText('Calling…');
    await expect(button(alice.page, 'Add participant')).toBeDisabled();
    await photograph(alice.page, 'call-conference');

    const groupId = workspace.groupIds.Litigation;
    await workspace.change({ type: 'group.unassign', groupId, userIds: [carol.id] });
    await expect(shown(carol.page, /^You were removed from the call/)).toBeVisible();
    await expect(tile('Carol')).toBeHidden();
    await photograph(carol.page, 'call-removed');
  }));

import { seedDevice, seedWorkspace } from '../server/test/support/seed.ts';
import { DESKTOP } from './support/device.ts';
import { expect, test } from './support/fixtures.ts';
import {
  button,
  chatRow,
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
  stateMark,
  tab,
} from './support/screens.ts';
import { photograph } from './support/screenshots.ts';
import { OPEN_POLICY, PAIR } from './support/workspaces.ts';

test('acceptance 10: messages written offline show as sending, then go in order', async ({
  server,
  join,
}) => {
  const { people } = await seedWorkspace(server, PAIR);
  const [alice, bob] = await Promise.all([join(people.alice), join(people.bob)]);
  await bob.goto('about:blank');
  await startChat(alice, 'Bob');

  await alice.context().setOffline(true);
  await expect(shown(alice, 'No connection')).toBeVisible();
  const texts = ['First of three', 'Second of three', 'Third of three'];
  for (const text of texts) await send(alice, text);
  for (const text of texts) await expect(stateMark(alice, text, 'Sending')).toBeVisible();
  await photograph(alice, 'offline', ['phone']);

  await alice.context().setOffline(false);
  for (const text of texts) await expect(stateMark(alice, text, 'Sent')).toBeVisible();
  await expect(shown(alice, 'No connection')).toHaveCount(0);
  await bob.goto(server.url);
  await openChat(bob, 'Alice');
  await expect(bob.getByTestId('message')).toContainText(texts);
});

test('in a wide window: drafts survive, long text is held back, and a moved wall freezes the chat', async ({
  server,
  join,
}) => {
  const { people, groupIds, change } = await seedWorkspace(server, {
    groups: { Litigation: ['alice', 'bob', 'carol'] },
    policy: OPEN_POLICY,
  });
  await Promise.all([people.bob, people.carol].map((person) => seedDevice(server, person)));
  const alice = await join(people.alice, { viewport: DESKTOP });
  for (const name of ['Carol', 'Bob']) {
    await startChat(alice, name);
    await composer(alice).fill(`<b>Morning</b> ${name}`);
    await composer(alice).press('Enter');
    await expect(stateMark(alice, `<b>Morning</b> ${name}`, 'Sent')).toBeVisible();
  }

  await composer(alice).fill('🙂'.repeat(4001));
  await expect(shown(alice, '4,001 / 4,000')).toBeVisible();
  await expect(button(alice, 'Send')).toBeDisabled();
  await composer(alice).fill('🙂'.repeat(4000));
  await expect(button(alice, 'Send')).toBeEnabled();

  await composer(alice).fill('Half a thought');
  await chatRow(alice, 'Carol').click();
  await expect(composer(alice)).toHaveValue('');
  await chatRow(alice, 'Bob').click();
  await expect(composer(alice)).toHaveValue('Half a thought');

  await openTab(alice, 'Settings');
  await row(alice, 'Active policies').click();
  await expect(tab(alice, 'Settings')).toHaveAttribute('aria-selected', 'true');
  await photograph(alice, 'rail', ['desktop']);
  await tab(alice, 'Chats').click();
  await expect(composer(alice)).toHaveValue('Half a thought');

  await button(alice, 'New chat').click();
  await row(alice, 'New group').click();
  await choosePeople(alice, ['Bob']);
  await button(alice, /^Next/).click();
  await alice.getByRole('textbox', { name: 'Group name' }).fill('Unsaved');
  await tab(alice, 'Calls').click();
  await confirm(alice, 'Discard');
  await expect(shown(alice, 'No calls yet')).toBeVisible();
  await tab(alice, 'Chats').click();

  await alice.getByRole('searchbox').fill('car');
  await expect(alice.getByTestId('chat-row').filter({ visible: true })).toHaveText([/Carol/]);

  await change({ type: 'group.unassign', groupId: groupIds.Litigation, userIds: [people.bob.id] });
  await expect(shown(alice, 'so this chat is read-only')).toBeVisible();
  await expect(composer(alice)).toHaveCount(0);
  await expect(message(alice, 'Morning')).toBeVisible();
  await photograph(alice, 'frozen', ['desktop']);
});

test('a message that cannot be saved goes back to the composer', async ({ server, join }) => {
  const { people } = await seedWorkspace(server, PAIR);
  await seedDevice(server, people.bob);
  const alice = await join(people.alice);
  await startChat(alice, 'Bob');
  await alice.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (value, key) {
      if (!String(key).includes('/outbox/')) return put.call(this, value, key);
      IDBObjectStore.prototype.put = put;
      throw new DOMException('The disk is full', 'QuotaExceededError');
    };
  });
  await send(alice, 'Clause four needs another look');
  await expect(alice.getByRole('status')).not.toBeEmpty();
  await expect(composer(alice)).toHaveValue('Clause four needs another look');
  await expect(message(alice, 'Clause four')).toHaveCount(0);

  await button(alice, 'Send').click();
  await expect(stateMark(alice, 'Clause four', 'Sent')).toBeVisible();
});

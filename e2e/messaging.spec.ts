import { readdir, readFile } from 'node:fs/promises';
import { join as joinPath } from 'node:path';
import { World } from '@bulkhead/client/testing/world';
import { getContact } from '@bulkhead/protocol/directory';
import { getPersonKeys } from '@bulkhead/protocol/people';
import { apiAt } from '../server/test/support/api.ts';
import { seedDevice, seedWorkspace } from '../server/test/support/seed.ts';
import { captureTraffic, DESKTOP } from './support/device.ts';
import { expect, test } from './support/fixtures.ts';
import {
  actOnMessage,
  button,
  chatRow,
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
} from './support/screens.ts';
import { photograph } from './support/screenshots.ts';

const OPEN_POLICY = { notificationPreview: true, screenshotBlock: false };
const PAIR = { groups: { Litigation: ['alice', 'bob'] }, policy: OPEN_POLICY } as const;

/** The text as it would look in UTF-8, UTF-16, hex, and base64 at each of its three alignments. */
function encodingsOf(text: string): Buffer[] {
  const bytes = Buffer.from(text);
  const base64 = [0, 1, 2].flatMap((skipped) =>
    (['base64', 'base64url'] as const).map((form) =>
      bytes.subarray(skipped).toString(form).slice(0, -4),
    ),
  );
  return [
    bytes,
    Buffer.from(text, 'utf16le'),
    ...[bytes.toString('hex'), ...base64].map((form) => Buffer.from(form)),
  ];
}

async function filesIn(folder: string): Promise<Map<string, Buffer>> {
  const entries = (await readdir(folder, { recursive: true, withFileTypes: true })).filter(
    (entry) => entry.isFile(),
  );
  return new Map(
    await Promise.all(
      entries.map(
        async ({ name, parentPath }) => [name, await readFile(joinPath(parentPath, name))] as const,
      ),
    ),
  );
}

test('acceptance 2: a message arrives, and the server only ever has ciphertext', async ({
  server,
  join,
}) => {
  const { people } = await seedWorkspace(server, PAIR);
  const traffic: ReturnType<typeof captureTraffic>[] = [];
  const prepare = async (page: Parameters<typeof captureTraffic>[0]) =>
    traffic.push(captureTraffic(page));
  const [alice, bob] = await Promise.all([
    join(people.alice, { prepare }),
    join(people.bob, { prepare }),
  ]);
  // The protocol's first frame is also called "hello", so the search needs more than that word.
  const text = 'hello, the tender closes on Friday';

  // Bob is away, so the message has to wait in the database.
  await bob.goto('about:blank');
  await startChat(alice, 'Bob');
  await send(alice, text);
  await expect(stateMark(alice, text, 'Sent')).toBeVisible();
  const whileWaiting = await filesIn(server.place.dataDirectory);

  await bob.goto(server.url);
  await expect(chatRow(bob, 'Alice')).toContainText(text);
  await expect(chatRow(bob, 'Alice').getByTestId('count-badge')).toHaveText('1');
  await expect(stateMark(alice, text, 'Delivered')).toBeVisible();
  await openChat(bob, 'Alice');
  await expect(message(bob, text)).toBeVisible();
  await expect(stateMark(alice, text, 'Read')).toBeVisible();

  const frames = traffic.flatMap((each) => each.frames);
  const chatId = `d.${[people.alice.id, people.bob.id].sort().join('.')}`;
  const stored = Buffer.concat([...whileWaiting.values()]);
  expect([...whileWaiting.keys()]).toEqual(
    expect.arrayContaining(['bulkhead.sqlite', 'bulkhead.sqlite-wal']),
  );
  expect(stored.includes(chatId), 'the search reads the stored message').toBe(true);
  expect(Buffer.concat(frames).includes('message.send'), 'the search reads the send').toBe(true);
  expect(server.logs.length).toBeGreaterThan(0);
  const places = {
    stored,
    storedAfterDelivery: Buffer.concat([...(await filesIn(server.place.dataDirectory)).values()]),
    logs: Buffer.from(server.logs.join('')),
    frames: Buffer.concat(frames),
    requests: Buffer.concat(traffic.flatMap((each) => each.requests)),
  };
  for (const [place, bytes] of Object.entries(places)) {
    expect(
      encodingsOf(text).filter((form) => bytes.includes(form)),
      place,
    ).toEqual([]);
  }
});

test('acceptance 3: someone outside my groups is not listed, and the API refuses them', async ({
  server,
  join,
}) => {
  const { people } = await seedWorkspace(server, {
    groups: { Litigation: ['alice', 'bob'], Tax: ['alice', 'dana'], Mergers: ['carol'] },
    policy: OPEN_POLICY,
  });
  await Promise.all(
    [people.bob, people.carol, people.dana].map((person) => seedDevice(server, person)),
  );
  const alice = await join(people.alice);

  const listing = alice.waitForRequest('**/directory/search');
  await openTab(alice, 'Contacts');
  await expect(row(alice, 'Bob')).toBeVisible();
  await expect(row(alice, 'Dana')).toBeVisible();
  await expect(alice.getByRole('heading')).toHaveText(['Contacts', 'Litigation', 'Tax']);
  await expect(alice.getByText('Carol')).toHaveCount(0);
  await photograph(alice, 'contacts');
  await alice.getByRole('searchbox').fill('carol');
  await expect(shown(alice, 'No matches')).toBeVisible();

  const authorization = (await (await listing).headerValue('authorization'))!;
  const api = apiAt(server.url, undefined, { authorization });
  for (const endpoint of [getContact, getPersonKeys]) {
    expect((await api.fetch(endpoint, { params: { userId: people.bob.id } })).status).toBe(200);
    expect((await api.fetch(endpoint, { params: { userId: people.carol.id } })).status).toBe(403);
  }
});

test('acceptance 6: a message deleted for everyone says so on both sides, and leaves its quote', async ({
  server,
  join,
}) => {
  const { people } = await seedWorkspace(server, PAIR);
  const [alice, bob] = await Promise.all([
    join(people.alice),
    join(people.bob, { permissions: ['clipboard-read', 'clipboard-write'] }),
  ]);
  await startChat(alice, 'Bob');
  await send(alice, 'The offer is 4.2m');
  await openChat(bob, 'Alice');

  await actOnMessage(bob, 'The offer is 4.2m', 'Copy');
  await expect(shown(bob, 'Copied')).toBeVisible();
  expect(await bob.evaluate(() => navigator.clipboard.readText())).toBe('The offer is 4.2m');
  await actOnMessage(bob, 'The offer is 4.2m', 'Reply');
  await photograph(bob, 'reply', ['phone']);
  await send(bob, 'Too low');
  await expect(message(alice, 'Too low').getByTestId('excerpt')).toContainText('The offer is 4.2m');

  await message(alice, 'Too low').getByRole('button').click();
  await expect(button(alice, 'Reply')).toBeVisible();
  await expect(button(alice, 'Delete for everyone')).toHaveCount(0);
  await photograph(alice, 'message-options');
  await alice.keyboard.press('Escape');

  await actOnMessage(alice, 'The offer is 4.2m', 'Delete for everyone');
  await confirm(alice, 'Delete');
  for (const page of [alice, bob]) {
    await expect(message(page, 'Message deleted')).toBeVisible();
    await expect(message(page, 'Too low')).toContainText('Original message not available');
    await expect(page.getByText('4.2m')).toHaveCount(0);
  }
  await photograph(alice, 'deleted', ['phone']);
});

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

  await alice.getByRole('searchbox').fill('car');
  await expect(alice.getByTestId('chat-row').filter({ visible: true })).toHaveText([/Carol/]);

  await change({ type: 'group.unassign', groupId: groupIds.Litigation, userIds: [people.bob.id] });
  await expect(shown(alice, 'so this chat is read-only')).toBeVisible();
  await expect(composer(alice)).toHaveCount(0);
  await expect(message(alice, 'Morning')).toBeVisible();
  await photograph(alice, 'frozen', ['desktop']);
});

test('swiping a message inwards with a finger replies to it', async ({ server, join }) => {
  const { people } = await seedWorkspace(server, PAIR);
  await seedDevice(server, people.bob);
  const alice = await join(people.alice, { hasTouch: true });
  await startChat(alice, 'Bob');
  await send(alice, 'Clause four needs another look');
  await expect(stateMark(alice, 'Clause four', 'Sent')).toBeVisible();

  const box = (await message(alice, 'Clause four').getByText('Clause four').boundingBox())!;
  const devtools = await alice.context().newCDPSession(alice);
  const at = (moved: number) => [{ x: box.x + box.width / 2 - moved, y: box.y + box.height / 2 }];
  await devtools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: at(0) });
  for (const moved of [20, 40, 60, 80, 100]) {
    await devtools.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: at(moved) });
  }
  const moving = message(alice, 'Clause four').getByText('Clause four').last();
  await expect.poll(async () => (await moving.boundingBox())!.x).toBeLessThan(box.x - 40);
  await devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect(shown(alice, 'Replying to You')).toBeVisible();
  await expect(message(alice, 'Clause four').getByText('Clause four')).toHaveCount(1);
});

test('a long thread scrolls back to its start, and stays put when a message arrives', async ({
  server,
  join,
}) => {
  const workspace = await seedWorkspace(server, PAIR);
  const alice = await join(workspace.people.alice);
  await using cleanUp = new AsyncDisposableStack();
  const world = cleanUp.adopt(new World(server), (each) => each.close());
  const bob = await world.join(workspace, workspace.people.bob);
  const chatId = await bob.chats.createGroup('Minutes', [workspace.people.alice.id]);
  for (let item = 1; item <= 120; item++) {
    await bob.chats.send(chatId, {
      text: `Item ${item}. ${'Agreed as drafted. '.repeat(item % 5)}`,
    });
  }
  await expect(chatRow(alice, 'Minutes')).toContainText('Item 120.');
  await openChat(alice, 'Minutes');
  await expect(message(alice, 'Item 120.')).toBeInViewport();

  const wheelTo = (text: string, step: number) =>
    expect(async () => {
      await alice.mouse.wheel(0, step);
      await expect(message(alice, text)).toBeInViewport({ timeout: 100 });
    }).toPass({ intervals: [0] });
  await alice.getByTestId('thread').hover();
  await wheelTo('Item 1.', -600);
  await expect(message(alice, 'Item 120.')).toHaveCount(0);
  await wheelTo('Item 60.', 300);
  await photograph(alice, 'scrolled-back', ['phone']);

  const heightOf = async (text: string) => (await message(alice, text).boundingBox())!.y;
  const before = await heightOf('Item 60.');
  const { key } = await bob.say(chatId, 'Any other business');
  await bob.sees(chatId, (each) => each.key === key && each.state === 'read');
  expect(await heightOf('Item 60.')).toBeCloseTo(before, -1);

  await button(alice, 'Go to the latest message').click();
  await expect(message(alice, 'Any other business')).toBeInViewport();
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

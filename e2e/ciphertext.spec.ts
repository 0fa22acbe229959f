import { readdir, readFile } from 'node:fs/promises';
import { join as joinPath } from 'node:path';
import { seedWorkspace } from '../server/test/support/seed.ts';
import { captureTraffic } from './support/device.ts';
import { expect, test } from './support/fixtures.ts';
import { chatRow, message, openChat, send, startChat, stateMark } from './support/screens.ts';
import { PAIR } from './support/workspaces.ts';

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

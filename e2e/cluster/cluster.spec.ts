import { randomBytes } from 'node:crypto';
import { Readable } from 'node:stream';
import { type AdminChange, applyChanges } from '@bulkhead/protocol/adminChanges';
import { expect, test } from '@playwright/test';
import { audience, connect, isOut } from '../../packages/client/test/calls/phones.ts';
import { type TestDevice, textOf, when } from '../../packages/client/test/support/device.ts';
import { World } from '../../packages/client/test/support/world.ts';
import { apiAt } from '../../server/test/support/api.ts';
import { seedDevice, seedWorkspace } from '../../server/test/support/seed.ts';
import { type Cluster, startCluster } from './nodes.ts';

const NAMES = ['alice', 'bob', 'carol', 'dave', 'erin', 'frank'] as const;
const MESSAGES_PER_PHASE = 15;

/** Alice and Dave are on the first node, Bob and Erin on the second, Carol and Frank on the third. */
async function joinAcrossNodes({ nodes, urls }: Cluster, world: World) {
  const workspace = await seedWorkspace(nodes[0]!, {
    admins: ['officer'],
    groups: { Firm: NAMES, Buy: ['alice'], Sell: ['bob', 'carol'] },
  });
  const devices = await Promise.all(
    NAMES.map((name, index) => world.join(workspace, workspace.people[name], urls[index % 3])),
  );
  const named = Object.fromEntries(NAMES.map((name, index) => [name, devices[index]]));
  const { token } = await seedDevice(nodes[0]!, workspace.people.officer);
  const asAdminOn = (url: string, change: AdminChange) =>
    apiAt(url, token).call(applyChanges, { body: { changes: [change] } });
  return {
    ...(named as Record<(typeof NAMES)[number], TestDevice>),
    devices,
    workspace,
    asAdminOn,
  };
}

let cluster: Cluster;
let world: World;
let firm: Awaited<ReturnType<typeof joinAcrossNodes>>;

test.beforeAll(async () => void (cluster = await startCluster()));
test.afterAll(() => cluster.close());

test.beforeEach(async () => {
  world = new World({ ...cluster.nodes[0]!, close: async () => {} });
  firm = await joinAcrossNodes(cluster, world);
});
test.afterEach(() => world.close());

/** Oldest first. */
async function wholeThread(device: TestDevice, chatId: string, count: number) {
  const thread = device.chats.thread(chatId);
  const texts = () => thread.get().messages.flatMap((message) => textOf(message) ?? []);
  await when(thread, ({ status, hasEarlier, messages }) => {
    if (hasEarlier && texts().length < count) thread.loadEarlier();
    const isSettled = messages.every(({ state }) => state !== 'sending');
    return status === 'ready' && isSettled && texts().length >= count;
  });
  return texts().toReversed();
}

test('cluster: through a killed node and a database restart, each message arrives once and in order', async () => {
  const { nodes, postgres } = cluster;
  const { alice, devices } = firm;
  const chatId = await alice.chats.createGroup(
    'Everyone',
    devices.slice(1).map(({ userId }) => userId),
  );
  await Promise.all(devices.map((device) => when(device.chats.detail(chatId), Boolean)));
  const written = devices.map((): string[] => []);

  /** The fault strikes once the first of these messages is through, with the rest on their way. */
  async function underLoad(fault: () => Promise<void>): Promise<void> {
    const first = `0:${written[0]!.length}`;
    const sending = devices.map(async (device, sender) => {
      for (let count = 0; count < MESSAGES_PER_PHASE; count++) {
        const text = `${sender}:${written[sender]!.length}`;
        written[sender]!.push(text);
        await device.chats.send(chatId, { text });
      }
    });
    await alice.sees(chatId, (each) => textOf(each) === first && each.state !== 'sending');
    await fault();
    await Promise.all(sending);
    await Promise.all(devices.map((device) => wholeThread(device, chatId, written.flat().length)));
  }
  await underLoad(() => nodes[1]!.kill());
  await underLoad(() => postgres.restart());
  await underLoad(() => nodes[1]!.restart());

  const total = written.flat().length;
  const threads = await Promise.all(devices.map((device) => wholeThread(device, chatId, total)));
  for (const thread of threads) {
    expect(thread).toEqual(threads[0]);
    const bySender = written.map((_, sender) => thread.filter((t) => t.startsWith(`${sender}:`)));
    expect(bySender).toEqual(written);
  }
});

test('cluster: a wall raised on one node holds on the others from its acknowledgement', async () => {
  const { urls } = cluster;
  const { alice, bob, carol, workspace, asAdminOn } = firm;
  const sellers = await Promise.all(
    [bob, carol].map(async (seller) => ({ seller, chatId: await seller.directWith(alice) })),
  );
  for (const { seller, chatId } of sellers) {
    await seller.say(chatId, 'before');
    await alice.sees(chatId, 'before');
    // Deaf to the news, so that only their node can stop them.
    seller.wire.inbound = (frame) => (frame.event === 'chat.standing' ? [] : [frame]);
  }
  const { Buy, Sell } = workspace.groupIds;
  await asAdminOn(urls[0]!, { type: 'separation.add', groupIds: [Buy, Sell] });

  for (const { seller, chatId } of sellers) {
    expect(await seller.say(chatId, 'after')).toMatchObject({ failure: 'forbidden' });
    await when(alice.chats.detail(chatId), (chat) => chat?.readOnly);
    expect(await alice.texts(chatId)).toEqual(['before']);
  }
});

test('cluster: a file and a call cross nodes, and a suspension on a third ends the call', async () => {
  const { s3, urls } = cluster;
  const { alice, bob, asAdminOn } = firm;
  const chatId = await alice.directWith(bob);
  const bytes = randomBytes(1_000_000);
  const attachment = await alice.engine.attachments.import({
    name: 'Exhibit.pdf',
    mimeType: 'application/pdf',
    sizeBytes: bytes.length,
    read: () => Readable.from([bytes]),
  });
  await alice.chats.send(chatId, { text: 'attached', attachment });
  const { key } = await bob.sees(chatId, 'attached');
  expect(bytes.equals(await bob.engine.attachments.read(key))).toBe(true);
  expect(await s3.keys()).toHaveLength(1);

  await connect(alice, [bob]);
  expect(audience([alice, bob])).toEqual([1, 1]);
  await asAdminOn(urls[2]!, { type: 'member.suspend', userId: bob.userId });
  await Promise.all([
    isOut(alice),
    when(bob.engine.account.state, (s) => s.status === 'signed_out'),
  ]);
});

/** Runs where the folder that it is given is a small disk of its own, and prints what it saw. */
import { rmSync, statfsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { World } from '../../packages/client/test/support/world.ts';
import { seedWorkspace } from '../../server/test/support/seed.ts';
import { startTestServer } from '../../server/test/support/server.ts';

const ROOM_BYTES = 300_000;
const PADDING = ' '.padEnd(3000, 'x');

const disk = process.argv[2]!;
const server = await startTestServer({
  env: { BULKHEAD_DATA: join(disk, 'data'), LOG_LEVEL: 'silent' },
});
const world = new World(server);
const { alice, bob } = await world.joinAll(
  await seedWorkspace(server, { groups: { Team: ['alice', 'bob'] } }),
);
const chatId = await alice.directWith(bob);
await bob.stop();

await server.services.database.checkpoint();
const { bavail, bsize } = statfsSync(disk);
writeFileSync(join(disk, 'ballast'), Buffer.alloc(bavail * bsize - ROOM_BYTES));
const acknowledged: string[] = [];
let last = await alice.say(chatId, `0${PADDING}`);
while (last.state !== 'failed') {
  acknowledged.push(`${acknowledged.length}`);
  last = await alice.say(chatId, `${acknowledged.length}${PADDING}`);
}
const health = (await fetch(`${server.url}/healthz`)).status;

rmSync(join(disk, 'ballast'));
await alice.chats.retry(last.key);
await alice.sees(chatId, ({ key, state }) => key === last.key && state === 'sent');
await server.restart();
await bob.start();
await bob.sees(chatId, ({ key }) => key === last.key);
const received = (await bob.texts(chatId)).map((text) => text.replace(PADDING, ''));
await world.close();
console.log(JSON.stringify({ acknowledged, refusal: last.failure, health, received }));

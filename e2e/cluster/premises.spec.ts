import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { setPointer } from '../../server/src/workspaces/pointers.ts';
import { seedWorkspace } from '../../server/test/support/seed.ts';
import { startTestServer } from '../../server/test/support/server.ts';
import { World } from '../../packages/client/test/support/world.ts';
import { expect, test } from '../support/fixtures.ts';

test('cluster: a full disk gives a clear refusal and loses nothing acknowledged', async () => {
  const disk = await mkdtemp(join(tmpdir(), 'bulkhead-disk-'));
  const script = 'mount -t tmpfs -o size=16m tmpfs "$2" && exec "$0" "$1" "$2"';
  const trial = [process.execPath, join(import.meta.dirname, 'fullDiskTrial.ts'), disk];
  const { stdout } = await promisify(execFile)(
    'unshare',
    ['--map-root-user', '--mount', 'sh', '-c', script, ...trial],
    { timeout: 150_000 },
  ).finally(() => rm(disk, { recursive: true }));

  const { acknowledged, refusal, health, received } = JSON.parse(stdout);
  expect(acknowledged.length).toBeGreaterThan(0);
  expect({ refusal, health }).toEqual({ refusal: 'storage_full', health: 200 });
  expect(received).toEqual([...acknowledged, `${acknowledged.length}`]);
});

test('cluster: once its pointer is followed, the provider hears nothing more', async ({
  server,
}) => {
  const provider = await startTestServer({ env: { DEPLOYMENT_MODE: 'hosted' } });
  const heard: string[] = [];
  for (const event of ['request', 'upgrade']) {
    provider.running.app.server.on(event, ({ url }) => heard.push(url));
  }
  const world = new World({ ...server, close: provider.close });
  const workspace = await seedWorkspace(server, { groups: { Team: ['alice', 'bob'] } });
  const { code, people } = workspace;
  await setPointer(provider.services.database, { code, serverBaseUrl: server.url });

  const alice = await world.join(workspace, people.alice, provider.url);
  const bob = await world.join(workspace, people.bob, server.url);
  await alice.restart();
  const chatId = await alice.directWith(bob);
  await alice.say(chatId, 'On our own premises');
  await bob.sees(chatId, 'On our own premises');
  await world.close();
  expect(heard).toEqual([`/workspace/${code}`]);
});

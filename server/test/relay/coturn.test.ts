import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { setDefaultCACertificates } from 'node:tls';
import { promisify } from 'node:util';
import { RELAY_ACCESS_LIFETIME_MS } from '@bulkhead/protocol/limits/media';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { systemClock } from '../../src/clock.ts';
import { startRelay } from '../../src/relay/index.ts';
import { probeRelay } from '../../src/relay/probe.ts';
import { connectTurnClient } from '../../src/relay/turnClient.ts';
import { startBystander } from './bystander.ts';
import { startCoturn, type Coturn } from './coturn.ts';

let coturn: Coturn;
beforeAll(async () => {
  coturn = await startCoturn();
  setDefaultCACertificates([coturn.certificate]);
});
afterAll(() => coturn.close());

async function access({ secret = coturn.secret, ageMs = 0 } = {}) {
  const clock = { ...systemClock, now: () => Date.now() - ageMs };
  const settings = { kind: 'external' as const, urls: Object.values(coturn.urls), secret };
  const relay = await startRelay(settings, { clock, log: console });
  return relay.issue({ workspaceId: 'workspace', callId: 'call', userId: 'ada' });
}

const problems = async (options?: Parameters<typeof access>[0]) =>
  (await probeRelay(await access(options), 30_000)).map(({ problem }) => problem);

test('coturn relays over UDP, TCP and TLS with the credentials that we issue', async () => {
  expect(await problems()).toEqual([null, null, null]);
});

test('coturn refuses expired credentials and those of another secret', async () => {
  const refused = Array(3).fill('refused with code 401');
  expect(await problems({ ageMs: RELAY_ACCESS_LIFETIME_MS + 5000 })).toEqual(refused);
  expect(await problems({ secret: 'another secret' })).toEqual(refused);
});

test('coturn forwards to no address but its own', async () => {
  const bystander = await startBystander('127.0.0.2');
  onTestFinished(bystander.close);
  const client = await connectTurnClient(
    coturn.urls.udp,
    await access(),
    AbortSignal.timeout(30_000),
  );
  onTestFinished(client.close);
  await client.allocate();
  await expect(client.permit(bystander.address)).rejects.toThrow('refused with code 403');
});

test('the firewall keeps coturn from other ports of its host, and lets calls through', async () => {
  const trial = [process.execPath, join(import.meta.dirname, 'firewallTrial.ts')];
  const { stdout } = await promisify(execFile)('unshare', ['--net', ...trial]);
  expect(JSON.parse(stdout)).toEqual({ received: ['without the firewall'], relays: true });
});

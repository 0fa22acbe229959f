import { ping } from '@bulkhead/protocol/frames';
import { HEARTBEAT_INTERVAL_MS } from '@bulkhead/protocol/limits/messages';
import { HELLO_TIMEOUT_MS, MAX_UNREAD_BYTES } from '@bulkhead/protocol/limits/traffic';
import { once } from 'node:events';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { connect, messageIdsOf, openOffice, sendDirect } from '../messaging/office.ts';
import { startTestServer, type TestServer } from '../support/server.ts';
import { RawSocket } from './rawSocket.ts';

const ABNORMAL_CLOSURE = 1006;
let server: TestServer;

beforeEach(async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval', 'performance'] });
  server = await startTestServer();
});

afterEach(async () => {
  await server.close();
  vi.useRealTimers();
});

const office = () => openOffice(server, { groups: { legal: ['alice', 'bob'] } });
const sessionOf = ({ deviceId }: { deviceId: string }) =>
  server.services.messaging.sessions.of(deviceId);

test('a socket that never says hello is closed, and one that did is not', async () => {
  const { alice } = await office();
  const silent = await RawSocket.open(server.url);
  vi.advanceTimersByTime(2 * HELLO_TIMEOUT_MS);
  expect(await silent.closed).toBe(ABNORMAL_CLOSURE);
  await alice.socket.request(ping, {});
});

test('a quiet device stays while it answers probes, and one that is gone is dropped', async () => {
  const { alice, bob } = await office();
  bob.socket.socket.pause();
  const probed = once(alice.socket.socket, 'ping');
  vi.advanceTimersByTime(2 * HEARTBEAT_INTERVAL_MS);
  await probed;
  // The server reads in order, so its answer to this shows that it has read the pong.
  alice.socket.socket.ping();
  await once(alice.socket.socket, 'pong');

  vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
  bob.socket.socket.resume();
  expect(await bob.socket.closed).toBe(ABNORMAL_CLOSURE);
  await alice.socket.request(ping, {});
});

test('a device that stops reading is cut off, and its mail waits for it', async () => {
  const { alice, bob } = await office();
  bob.socket.socket.pause();
  await sendDirect(alice, bob);
  const { link } = sessionOf(bob)!;
  const filler = { event: 'filler', bytes: new Uint8Array(MAX_UNREAD_BYTES / 16) };
  for (let sent = 0; sent < 160 && link.isOpen; sent++) link.send(filler);
  expect(link.isOpen).toBe(false);

  const back = await connect(server, bob);
  await back.socket.settle();
  expect(messageIdsOf(back)).toHaveLength(1);
  await bob.socket.close();
});

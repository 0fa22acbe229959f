import { expect, onTestFinished, test, vi } from 'vitest';
import { openOffice } from '../messaging/office.ts';
import { startTestServer } from '../support/server.ts';
import { RawSocket } from './rawSocket.ts';

vi.mock('@bulkhead/protocol/limits/traffic', async (original) => ({
  ...(await original()),
  MAX_UNGREETED_SOCKETS: 5,
  MAX_UNGREETED_SOCKETS_PER_ADDRESS: 2,
}));

async function serverWith(env = {}) {
  const server = await startTestServer({ env });
  onTestFinished(() => server.close());
  const open = (forwardedFor: string) =>
    RawSocket.open(server.url, { 'x-forwarded-for': forwardedFor, 'x-forwarded-proto': 'https' });
  return { server, open };
}

test('an address has its share of places, which a hello or a close gives back', async () => {
  const { server, open } = await serverWith();
  await openOffice(server, { groups: { legal: ['alice', 'bob'] } });
  const silent = await open('192.0.2.1');
  await open('192.0.2.2');
  await expect(open('192.0.2.3')).rejects.toThrow();
  await silent.close();
  await vi.waitFor(() => open('192.0.2.3'), { timeout: 15_000 });
});

test('behind a trusted proxy each client’s network has its own share, up to the node’s total', async () => {
  const { open } = await serverWith({
    PUBLIC_URL: 'https://chat.example.com',
    TRUSTED_PROXIES: '127.0.0.1',
  });
  await Promise.all(['192.0.2.1', '192.0.2.1', '2001:db8::1', '2001:db8::2'].map(open));
  for (const full of ['192.0.2.1', '192.0.2.9, 192.0.2.1', '2001:db8::3']) {
    await expect(open(full)).rejects.toThrow();
  }
  await open('192.0.2.2');
  await expect(open('192.0.2.3')).rejects.toThrow();
});

import { afterAll, beforeAll } from 'vitest';
import type { Policy } from '@bulkhead/protocol/workspace';
import { seedWorkspace } from '../support/seed.ts';
import { startTestServer, type TestServer, type TestServerOptions } from '../support/server.ts';

export const MINUTE_MS = 60_000;

/** One server for a file's tests, each of which seeds a workspace of its own. */
export function useServer(options?: TestServerOptions): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await startTestServer(options)));
  afterAll(() => server.close());
  return server;
}

export const seedFirm = (server: TestServer, policy?: Partial<Policy>) =>
  seedWorkspace(server, { groups: { Litigation: ['alice', 'bob'] }, admins: ['alice'], policy });

/** The whole of a reply that a caller can see, apart from the time. */
export async function visible(reply: Promise<Response>) {
  const response = await reply;
  const headers = [...response.headers].filter(([name]) => name !== 'date');
  return { status: response.status, headers, body: await response.text() };
}

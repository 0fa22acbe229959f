/** The real server behind a front that can lie in any HTTP reply. `Wire` lies on the socket. */
import { once } from 'node:events';
import { createServer } from 'node:http';
import { type AddressInfo, connect } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { lookUpPeople, type PersonKeys } from '@bulkhead/protocol/people';
import { seedWorkspace } from '@bulkhead/server/testing/seed';
import { startTestServer } from '@bulkhead/server/testing/server';
import { onTestFinished } from 'vitest';
import { z } from 'zod';
import { World } from './world.ts';

type Lie = (reply: never) => unknown;

export async function setUpDishonestly() {
  const lies = new Map<string, Lie>();
  const front = createServer(async (request, response) => {
    const body = await buffer(request);
    const { authorization = '', 'content-type': type } = request.headers;
    const honest = await fetch(server.url + request.url, {
      method: request.method,
      headers: { authorization, ...(type && { 'content-type': type }) },
      body: body.length > 0 ? body : undefined,
    }).catch(() => null);
    if (!honest) return response.destroy();
    const reply = await honest.json();
    const lie = honest.ok ? lies.get(request.url!) : undefined;
    response.writeHead(honest.status, { 'content-type': 'application/json' });
    response.end(JSON.stringify(lie ? await lie(reply as never) : reply));
  });
  front.on('upgrade', (request, socket) => {
    const behind = connect(server.running.port, '127.0.0.1');
    const headers = Object.entries(request.headers).map(([name, value]) => `${name}: ${value}\r\n`);
    behind.write(`GET ${request.url} HTTP/1.1\r\n${headers.join('')}\r\n`);
    for (const end of [socket, behind]) end.on('error', () => {});
    socket.pipe(behind).pipe(socket);
  });
  await once(front.listen(0, '127.0.0.1'), 'listening');

  const PUBLIC_URL = `http://localhost:${(front.address() as AddressInfo).port}`;
  const server = await startTestServer({ env: { PUBLIC_URL } });
  const world = new World(server);
  onTestFinished(() => world.close().finally(() => front.close()));
  const workspace = await seedWorkspace(server, {
    groups: { Team: ['alice', 'bob', 'carol', 'mallory'] },
  });

  /** From now on every lookup of this person gets the changed answer. */
  function lieAbout(userId: string, change: (honest: PersonKeys) => Partial<PersonKeys>): void {
    lies.set(lookUpPeople.path, (reply) => {
      const { people } = lookUpPeople.response.parse(reply);
      const told = people.map((each) =>
        each.userId === userId ? { ...each, ...change(each) } : each,
      );
      return z.encode(lookUpPeople.response, { people: told });
    });
  }

  return { world, workspace, lies, lieAbout, ...(await world.joinAll(workspace)) };
}

import { isRefusal } from '@bulkhead/protocol/errors';
import type { RequestFields, SocketRequest } from '@bulkhead/protocol/frames';
import { seedDevice, seedWorkspace } from '@bulkhead/server/testing/seed';
import { startTestServer } from '@bulkhead/server/testing/server';
import { expect, onTestFinished } from 'vitest';
import { RawSocket } from '../../../../server/test/socket/rawSocket.ts';
import { World } from '../support/world.ts';

/** Two real engines, and a colleague who has real keys and speaks the wire directly. */
export async function withAlteredApp() {
  const server = await startTestServer();
  const world = new World(server);
  onTestFinished(() => world.close());
  const workspace = await seedWorkspace(server, { groups: { Team: ['mallory', 'bob', 'carol'] } });
  const bob = await world.join(workspace, workspace.people.bob);
  const carol = await world.join(workspace, workspace.people.carol);
  const mallory = await seedDevice(server, workspace.people.mallory);
  const socket = await RawSocket.connect(server.url, mallory.token);

  /** Resolves with whether the server took it. It may refuse anything, but must never fail. */
  async function request<R extends SocketRequest>(
    { event }: R,
    fields: RequestFields<R>,
  ): Promise<boolean> {
    const failure = await socket.sendFrame({ ...fields, event }).then(
      () => null,
      (error: unknown) => error,
    );
    if (failure === null) return true;
    expect(failure).toSatisfy((error) => isRefusal(error) && error.code !== 'internal');
    if (isRefusal(failure, 'rate_limited'))
      await world.advance(Number(failure.details?.retryAfterMs));
    return false;
  }
  return { world, server, workspace, mallory, bob, carol, request };
}

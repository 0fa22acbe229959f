import { Refusal } from '@bulkhead/protocol/errors';
import { SHUTDOWN_GRACE_MS } from '@bulkhead/protocol/limits/accounts';
import type { FastifyInstance } from 'fastify';

/**
 * Makes `app.close()` refuse new requests, wait a while for those in progress, and then drop every
 * connection. Node alone would also wait for connections that a browser opened and never used.
 */
export function drainOnClose(app: FastifyInstance): void {
  let inProgress = 0;
  let deadline: NodeJS.Timeout | undefined;

  function dropConnectionsIfDrained(): void {
    if (deadline && inProgress === 0) app.server.closeAllConnections();
  }

  app.server.on('request', (_request, response) => {
    inProgress += 1;
    response.once('close', () => {
      inProgress -= 1;
      dropConnectionsIfDrained();
    });
  });
  app.addHook('onRequest', async () => {
    if (deadline) throw new Refusal('unavailable', 'The server is stopping. Try again.');
  });
  app.addHook('preClose', async () => {
    deadline = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS).unref();
    dropConnectionsIfDrained();
  });
}

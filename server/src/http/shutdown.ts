import type { Server, Socket } from 'node:net';
import { Server as TlsServer } from 'node:tls';
import { Refusal } from '@bulkhead/protocol/errors';
import { SHUTDOWN_GRACE_MS } from '@bulkhead/protocol/limits/accounts';
import type { FastifyInstance } from 'fastify';

/** A TLS socket does not lead back to the plain one beneath it, but has the same two ends. */
const endsOf = ({ localAddress, remoteAddress, remotePort }: Socket): string =>
  `${localAddress} ${remoteAddress} ${remotePort}`;

/** `closeAllConnections` misses those still in their TLS handshake, yet `close` waits for them. */
function trackHandshakes(server: Server): ReadonlyMap<string, Socket> {
  const unfinished = new Map<string, Socket>();
  if (!(server instanceof TlsServer)) return unfinished;
  server.on('connection', (socket: Socket) => {
    const ends = endsOf(socket);
    unfinished.set(ends, socket);
    socket.once('close', () => unfinished.delete(ends));
  });
  server.on('secureConnection', (socket) => unfinished.delete(endsOf(socket)));
  return unfinished;
}

/**
 * Makes `app.close()` refuse new requests, wait a while for those in progress, and then drop every
 * connection. Node alone would also wait for connections that a browser opened and never used.
 */
export function drainOnClose(app: FastifyInstance): void {
  const handshakes = trackHandshakes(app.server);
  let inProgress = 0;
  let deadline: NodeJS.Timeout | undefined;

  function dropConnections(): void {
    app.server.closeAllConnections();
    for (const socket of handshakes.values()) socket.destroy();
  }

  function dropConnectionsIfDrained(): void {
    if (deadline && inProgress === 0) dropConnections();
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
    deadline = setTimeout(dropConnections, SHUTDOWN_GRACE_MS).unref();
    dropConnectionsIfDrained();
  });
}

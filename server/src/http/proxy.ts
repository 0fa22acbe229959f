/** Behind a proxy the port speaks plain HTTP, so each request must show that it began as TLS. */
import type { IncomingMessage } from 'node:http';
import { TLSSocket } from 'node:tls';
import { Refusal } from '@bulkhead/protocol/errors';
import proxyAddress from '@fastify/proxy-addr';
import type { FastifyInstance } from 'fastify';
import { PROBE_PATHS } from './serviceRoutes.ts';

export function requireTlsAtProxy(app: FastifyInstance, trustedProxies: string[]): void {
  const isTrusted = proxyAddress.compile(trustedProxies);
  const beganAsTls = ({ socket, headers }: IncomingMessage): boolean =>
    socket instanceof TLSSocket ||
    (isTrusted(socket.remoteAddress ?? '', 0) &&
      // Some proxies name the WebSocket's scheme, and a chain of them appends to the header.
      /(^|,) *(https|wss)$/.test(String(headers['x-forwarded-proto'])));

  app.addHook('onRequest', async ({ raw, routeOptions }) => {
    if (beganAsTls(raw) || PROBE_PATHS.includes(routeOptions.url ?? '')) return;
    throw new Refusal(
      'tls_required',
      'Only TLS is served. A proxy must be in TRUSTED_PROXIES and send X-Forwarded-Proto: https',
    );
  });
  app.server.prependListener('upgrade', (request, stream) => {
    if (!beganAsTls(request)) stream.destroy();
  });
}

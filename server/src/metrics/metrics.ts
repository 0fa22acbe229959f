/** Prometheus metrics, on a port of their own. No label names a workspace, person or device. */
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client';
import { MAIL_POSTED } from '../mailbox/post.ts';
import type { Services } from '../services.ts';

const DURATION_BUCKETS = [0.005, 0.025, 0.1, 0.5, 2.5, 10];

export interface MetricsListener {
  port: number;
  close(): Promise<void>;
}

function measure({ database, messaging, relay }: Services, app: FastifyInstance): Registry {
  const registry = new Registry();
  const named = (
    name: string,
    help: string,
  ): { name: string; help: string; registers: Registry[] } => ({
    name: `bulkhead_${name}`,
    help,
    registers: [registry],
  });
  function gauge(name: string, help: string, read: () => number | Promise<number>): void {
    new Gauge({
      ...named(name, help),
      async collect() {
        this.set(await read());
      },
    });
  }
  collectDefaultMetrics({ register: registry });

  gauge('connections', 'Signed-in sockets on this node', () => messaging.sessions.count);
  gauge('relay_allocations', 'Open on the embedded relay', () => relay.allocations() ?? 0);
  gauge('database_up', '1 if the database answers', () =>
    database.read
      .selectFrom('workspaces')
      .select('id')
      .limit(1)
      .execute()
      .then(
        () => 1,
        () => 0,
      ),
  );

  const mail = new Counter({
    ...named('mail_total', 'Items that this node put into mailboxes'),
    labelNames: ['kind'],
  });
  database.bus.subscribe(MAIL_POSTED, ({ rows }) => {
    for (const [kind, { length }] of Map.groupBy(rows, (row) => row.kind))
      mail.inc({ kind }, length);
  });

  const requests = new Histogram({
    ...named('http_request_seconds', 'Time to answer, by declared route'),
    labelNames: ['method', 'route', 'status'],
    buckets: DURATION_BUCKETS,
  });
  app.addHook('onResponse', async ({ method, routeOptions }, { statusCode, elapsedTime }) => {
    const route = routeOptions.url ?? 'unknown';
    requests.observe({ method, route, status: statusCode }, elapsedTime / 1000);
  });
  return registry;
}

/** Call it before `app` listens. */
export async function serveMetrics(
  address: { host: string; port: number },
  services: Services,
  app: FastifyInstance,
): Promise<MetricsListener> {
  const registry = measure(services, app);
  const server = createServer((request, response) => {
    if (request.url !== '/metrics') return void response.writeHead(404).end();
    registry.metrics().then(
      (text) => response.writeHead(200, { 'content-type': registry.contentType }).end(text),
      () => response.writeHead(500).end(),
    );
  });
  await once(server.listen(address), 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

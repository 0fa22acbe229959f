/** Starts and stops one serving process. */
import type { AddressInfo } from 'node:net';
import { MAX_UNGREETED_SOCKETS } from '@bulkhead/protocol/limits/traffic';
import type { FastifyInstance } from 'fastify';
import { accountSweep } from './accounts/sweep.ts';
import { createApp } from './app.ts';
import { attachmentSweep } from './attachments/dropping.ts';
import { historyExpiryJob } from './calls/history.ts';
import { type Config, ConfigError, localUrl } from './config/config.ts';
import { Scheduler } from './jobs/scheduler.ts';
import { messagingJobs } from './messaging.ts';
import { serveMetrics } from './metrics/metrics.ts';
import { startRelay } from './relay/index.ts';
import { closeServices, openServices, type Services, type Surroundings } from './services.ts';

export interface RunningServer {
  services: Services;
  app: FastifyInstance;
  scheduler: Scheduler;
  port: number;
  metricsPort: number | undefined;
  /** Stops accepting, lets what is in progress finish, then closes the database. */
  close(): Promise<void>;
}

const PORT_TAKEN =
  'Stop the program that has that port, perhaps another Bulkhead, or choose another.';

/** Turns a failure to listen into a message that names the settings to change. */
const blaming =
  (settings: string) =>
  (error: NodeJS.ErrnoException): never => {
    if (!error.syscall) throw error;
    const advice = error.code === 'EADDRINUSE' ? `. ${PORT_TAKEN}` : '';
    throw new ConfigError([`${settings} cannot be used: ${error.message}${advice}`]);
  };

export async function startServer(
  config: Config,
  surroundings?: Surroundings,
): Promise<RunningServer> {
  const closers: (() => Promise<void>)[] = [];
  async function closeAll(): Promise<void> {
    for (const close of closers.splice(0).reverse()) await close();
  }

  try {
    const core = await openServices(config, surroundings);
    closers.push(() => closeServices(core));
    await core.database.bus.listen();

    const relay = await startRelay(config.relay, core).catch(
      blaming('RELAY_HOST and RELAY_PORT (which defaults to PORT)'),
    );
    closers.push(() => relay.close());
    const services: Services = { ...core, relay };
    services.calls.start();
    closers.push(() => services.calls.stop());

    const app = await createApp(services);
    closers.push(() => app.close());
    const metrics =
      config.metrics &&
      (await serveMetrics(config.metrics, services, app).catch(
        blaming('METRICS_HOST and METRICS_PORT'),
      ));
    if (metrics) closers.push(metrics.close);
    // Past the backlog, the kernel drops connections and their retries back off for seconds.
    await app
      .listen({ host: config.host, port: config.port, backlog: MAX_UNGREETED_SOCKETS })
      .catch(blaming('HOST and PORT'));
    const { port } = app.server.address() as AddressInfo;
    // With PORT=0 the system chooses, so the default address is known only now.
    if (config.publicUrl === localUrl(0)) config.publicUrl = localUrl(port);

    const scheduler = new Scheduler(services);
    scheduler.add(
      accountSweep(services),
      attachmentSweep(services),
      historyExpiryJob(services.database),
      ...messagingJobs(services),
    );
    scheduler.start();
    closers.push(() => scheduler.stop());
    return { services, app, scheduler, port, metricsPort: metrics?.port, close: closeAll };
  } catch (error) {
    await closeAll();
    throw error;
  }
}

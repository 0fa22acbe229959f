/** The real server in the test's own process, on a free port, with its clock, mail and log in hand. */
import { type Environment, readConfig } from '../../src/config/config.ts';
import { createLog } from '../../src/log.ts';
import { type RunningServer, startServer } from '../../src/server.ts';
import type { CoreServices, Services } from '../../src/services.ts';
import { TestClock } from './clock.ts';
import { Inbox } from './mail.ts';
import { createPlace, type Place } from './place.ts';

/** pino's level for an error. */
const ERROR_LINE = '{"level":50';

export interface TestServerOptions {
  /** Settings, as in docs/configuration.md. */
  env?: Environment;
  /** Use an existing place, such as another node's. It is not removed on `close`. */
  place?: Place;
  clock?: TestClock;
  /** By default mail is captured. `configured` leaves it to the settings. */
  mail?: Inbox | 'configured';
}

/** What a server in this process and one in a child process have in common. */
export interface TestTarget {
  url: string;
  services: CoreServices;
  place: Place;
  clock: TestClock;
  mail: Inbox;
  /** Every line logged so far. */
  logs: string[];
  /** Moves the clock, then runs the timed jobs that have become due. */
  advance(ms: number): Promise<void>;
  /** Stops serving and keeps the data. */
  stop(): Promise<void>;
  /** Stops if it is running, then starts on the same port and data. */
  restart(): Promise<void>;
  /** Stops and deletes the data. */
  close(): Promise<void>;
}

export interface TestServer extends TestTarget {
  services: Services;
  running: RunningServer;
}

/** The server's errors are also shown, since they usually explain why a test failed. */
export const keepLog = (logs: string[]): { write(line: string): void } => ({
  write(line) {
    logs.push(line);
    if (line.startsWith(ERROR_LINE)) process.stderr.write(line);
  },
});

export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const place = options.place ?? (await createPlace());
  const clock = options.clock ?? new TestClock();
  const mail = options.mail instanceof Inbox ? options.mail : new Inbox();
  const logs: string[] = [];

  function start(overrides: Environment): Promise<RunningServer> {
    const config = readConfig({ LOG_LEVEL: 'debug', ...place.env, ...options.env, ...overrides });
    const log = createLog(config.logLevel, keepLog(logs));
    const mailer = options.mail === 'configured' ? undefined : mail;
    return startServer(config, { clock, log, mailer });
  }

  const running = await start({});
  const server: TestServer = {
    url: `${running.services.config.tls ? 'https' : 'http'}://localhost:${running.port}`,
    running,
    services: running.services,
    place,
    clock,
    mail,
    logs,
    async advance(ms) {
      clock.advance(ms);
      await server.running.scheduler.runDue();
    },
    stop: () => server.running.close(),
    async restart() {
      await server.stop();
      server.running = await start({ PORT: String(running.port) });
      server.services = server.running.services;
    },
    async close() {
      await server.stop();
      if (!options.place) await place.remove();
    },
  };
  return server;
}

/** Another node on the same database, clock and mail. Nodes wake each other only on PostgreSQL. */
export const startSecondNode = (
  { place, clock, mail }: TestTarget,
  env?: Environment,
): Promise<TestServer> => startTestServer({ place, clock, mail, env });

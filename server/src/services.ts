/** Everything that routes, jobs and commands work with, built once per process. */
import { destination, type Logger } from 'pino';
import { followStanding } from './accounts/standing.ts';
import { followAttachments } from './attachments/lifecycle.ts';
import { Background } from './background.ts';
import { type BlobStore, openBlobStore } from './blobs/blobStore.ts';
import { CallWatch } from './calls/watch.ts';
import { type Clock, systemClock } from './clock.ts';
import type { Config } from './config/config.ts';
import { prepareDataDirectory } from './config/dataDirectory.ts';
import { type Database, openDatabase } from './database/database.ts';
import { createLimiter, type Limiter } from './http/limiter.ts';
import { createLog } from './log.ts';
import { createMailer, type Mailer } from './mail/mailer.ts';
import { createMessaging, type Messaging } from './messaging.ts';
import type { Relay } from './relay/index.ts';
import { createVault, type Vault } from './secrets.ts';
import { Walls } from './walls/walls.ts';

/** What the operator's commands have too. None of it listens on a port. */
export interface CoreServices {
  config: Config;
  clock: Clock;
  log: Logger;
  vault: Vault;
  /** Null when the server cannot send mail. */
  mailer: Mailer | null;
  background: Background;
  database: Database;
  blobs: BlobStore;
  limiter: Limiter;
  walls: Walls;
  messaging: Messaging;
  calls: CallWatch;
}

/** What a serving process has. */
export interface Services extends CoreServices {
  relay: Relay;
}

export type Surroundings = Partial<Pick<CoreServices, 'clock' | 'log' | 'mailer'>>;

export async function openServices(
  config: Config,
  {
    clock = systemClock,
    log = createLog(config.logLevel, destination(process.stderr.fd)),
    mailer = createMailer(config),
  }: Surroundings = {},
): Promise<CoreServices> {
  const vault = createVault(prepareDataDirectory(config));
  const database = await openDatabase(config.database, { clock, log });
  const walls = new Walls({ database, log });
  const base = { config, clock, log, vault, mailer, database, walls };
  const services: CoreServices = {
    ...base,
    background: new Background(log),
    blobs: openBlobStore(config),
    limiter: createLimiter(base),
    messaging: createMessaging(base),
    calls: new CallWatch(base),
  };
  walls.onChange((write, change) => followStanding(services, write, change));
  followAttachments(services);
  return services;
}

export async function closeServices({ background, mailer, database }: CoreServices): Promise<void> {
  await background.drained();
  mailer?.close();
  await database.close();
}

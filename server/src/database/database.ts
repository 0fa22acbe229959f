import type { Logger } from 'pino';
import { Bus } from '../cluster/bus.ts';
import type { Clock } from '../clock.ts';
import type { Engine } from './columns.ts';
import { GroupCommit } from './groupCommit.ts';
import { migrate } from './migrations.ts';
import { openPostgres } from './postgres.ts';
import type { Queries } from './schema.ts';
import { openSqlite } from './sqlite.ts';
import type { Write } from './write.ts';

/** Stands in for a workspace id in writes that belong to the server as a whole. */
export const WHOLE_SERVER = 'server';

export type DatabaseLocation = { file: string } | { url: string };

export interface Database {
  readonly engine: Engine;
  /** Sees what has been committed. It never waits for a write. */
  readonly read: Queries;
  readonly bus: Bus;
  /**
   * Runs `job` alone among the workspace's writes on every node, and resolves once it is on disk.
   * If it throws, none of it happened. A job must not wait for the network or for another write.
   */
  write<Result>(workspaceId: string, job: (write: Write) => Promise<Result>): Promise<Result>;
  /** A write that nobody waits for. It keeps its place, but lingers to share the next commit. */
  writeSoon<Result>(workspaceId: string, job: (write: Write) => Promise<Result>): Promise<Result>;
  /** Ends the lingering of the workspace's writes. */
  hurry(workspaceId: string): void;
  checkpoint(): Promise<void>;
  vacuum(): Promise<void>;
  /** Finishes the writes that are waiting first. */
  close(): Promise<void>;
}

export async function openDatabase(
  location: DatabaseLocation,
  { clock, log }: { clock: Clock; log: Logger },
): Promise<Database> {
  const storage =
    'url' in location ? openPostgres(location.url, log) : openSqlite(location.file, log);
  try {
    await migrate(storage.writer, storage.engine);
  } catch (error) {
    await storage.close();
    throw error;
  }
  const bus = new Bus(storage, log);
  const commits = new GroupCommit({ storage, bus, clock, log });
  return {
    engine: storage.engine,
    read: storage.reader,
    bus,
    write(workspaceId, job) {
      const result = commits.enqueue(workspaceId, job);
      commits.hurry(workspaceId);
      return result;
    },
    writeSoon: (workspaceId, job) => commits.enqueue(workspaceId, job),
    hurry: (workspaceId) => commits.hurry(workspaceId),
    checkpoint: storage.checkpoint,
    vacuum: storage.vacuum,
    async close() {
      await commits.drained();
      await bus.drained();
      await storage.close();
    },
  };
}

/** A workspace's versions as last committed, for checking a cache outside a write. */
export async function readCounters(
  db: Queries,
  workspaceId: string,
): Promise<{ organisationVersion: number; routingVersion: number }> {
  const counters = await db
    .selectFrom('workspaceCounters')
    .select(['organisationVersion', 'routingVersion'])
    .where('workspaceId', '=', workspaceId)
    .executeTakeFirst();
  return counters ?? { organisationVersion: 0, routingVersion: 0 };
}

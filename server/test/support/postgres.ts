/** A throw-away PostgreSQL on loopback, from the system's own package. */
import { execFile, execFileSync } from 'node:child_process';
import { globSync } from 'node:fs';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { freePort } from './ports.ts';

export interface Postgres {
  /** For `TEST_DATABASE_URL` or `createPlace`. */
  url: string;
  restart(): Promise<void>;
  close(): Promise<void>;
}

/** Debian keeps PostgreSQL's programs off the usual one. */
export const PATH = [...globSync('/usr/lib/postgresql/*/bin'), process.env.PATH].join(':');

const postgresId = (flag: string): number => Number(execFileSync('id', [flag, 'postgres']));

export async function startPostgres(): Promise<Postgres> {
  const directory = await mkdtemp(join(tmpdir(), 'bulkhead-postgres-'));
  // PostgreSQL refuses to run as root.
  const owner = process.getuid?.() === 0 ? { uid: postgresId('-u'), gid: postgresId('-g') } : null;
  if (owner) await chown(directory, owner.uid, owner.gid);
  async function run(program: string, ...args: string[]): Promise<void> {
    const options = { ...owner, cwd: directory, env: { PATH, LC_ALL: 'C' } };
    await promisify(execFile)(program, ['-D', join(directory, 'data'), ...args], options);
  }

  const port = await freePort();
  const settings = `-h 127.0.0.1 -p ${port} -k ${directory} -N 400`;
  const control = (action: string) =>
    run('pg_ctl', '-l', 'log', '-m', 'fast', '-o', settings, action);
  await run('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-sync');
  await control('start');
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    restart: () => control('restart'),
    async close() {
      await control('stop');
      await rm(directory, { recursive: true });
    },
  };
}

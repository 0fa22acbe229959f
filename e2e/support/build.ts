import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { build } from 'vite';

export interface BuiltApp {
  /** For a server's APP_DIRECTORY. */
  directory: string;
  remove(): Promise<void>;
}

/** Builds the app into a folder of this run's own, unless APP_DIRECTORY names a finished build. */
export async function buildApp(): Promise<BuiltApp> {
  if (process.env.APP_DIRECTORY)
    return { directory: process.env.APP_DIRECTORY, remove: async () => {} };
  const directory = await mkdtemp(join(tmpdir(), 'bulkhead-app-'));
  const configFile = join(import.meta.dirname, '../../app/web/vite.config.mts');
  await build({ configFile, logLevel: 'error', build: { outDir: directory } });
  return { directory, remove: () => rm(directory, { recursive: true }) };
}

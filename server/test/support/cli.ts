import { execFile } from 'node:child_process';
import { join } from 'node:path';
import type { Environment } from '../../src/config/config.ts';
import { COMPILE_CACHE } from './compileCache.ts';

export const CLI_FILE = join(import.meta.dirname, '../../src/cli/main.ts');

/** Runs `bulkhead …` with only these settings, such as a test server's `place.env`. */
export const runCli = (
  env: Environment,
  ...args: string[]
): Promise<{ code: number; stdout: string; stderr: string }> =>
  new Promise((resolve) => {
    execFile(
      process.execPath,
      [CLI_FILE, ...args],
      { env: { ...COMPILE_CACHE, ...env }, maxBuffer: Infinity },
      (error, stdout, stderr) =>
        resolve({ code: error ? Number(error.code ?? 1) : 0, stdout, stderr }),
    );
  });

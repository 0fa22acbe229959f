import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { type Config, ConfigError } from './config.ts';

export const SERVER_SECRET_FILE = 'server-secret';

/** Creates the data folder, closed to other users, and returns the server's secret. */
export function prepareDataDirectory({ dataDirectory, serverSecret }: Config): string {
  const secretFile = join(dataDirectory, SERVER_SECRET_FILE);
  try {
    mkdirSync(dataDirectory, { recursive: true, mode: 0o700 });
    if (serverSecret !== null) return serverSecret;
    if (!existsSync(secretFile)) {
      const secret = randomBytes(32).toString('base64url');
      writeFileSync(secretFile, secret, { mode: 0o600, flag: 'wx', flush: true });
    }
    return readFileSync(secretFile, 'utf8').trim();
  } catch (error) {
    throw new ConfigError([`BULKHEAD_DATA cannot be used: ${(error as Error).message}`]);
  }
}

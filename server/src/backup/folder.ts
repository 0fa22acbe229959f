/** A backup is laid out like a data folder, with a manifest that is written last. */
import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { Refusal } from '@bulkhead/protocol/errors';
import { z } from 'zod';

const MANIFEST_FILE = 'manifest.json';
/** Not the live database's name, so that no server can be started on a backup. */
export const backupFileIn = (folder: string): string => join(folder, 'backup.sqlite');

const manifest = z.object({ backedUpAt: z.int(), sha256: z.string() });

async function checksumOf(folder: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(backupFileIn(folder)), hash);
  return hash.digest('hex');
}

export async function sealBackup(folder: string, backedUpAt: number): Promise<void> {
  const text = JSON.stringify({ backedUpAt, sha256: await checksumOf(folder) });
  await writeFile(join(folder, MANIFEST_FILE), text, { mode: 0o600, flush: true });
}

/** Returns when it was made. */
export async function checkBackup(folder: string): Promise<number> {
  const file = join(folder, MANIFEST_FILE);
  if (!existsSync(file)) {
    throw new Refusal('invalid_request', `${folder} is not a finished backup.`);
  }
  try {
    const { backedUpAt, sha256 } = manifest.parse(JSON.parse(await readFile(file, 'utf8')));
    if (sha256 !== (await checksumOf(folder))) throw new Error('its checksum is wrong');
    return backedUpAt;
  } catch (error) {
    throw new Refusal('invalid_request', `${folder} is damaged: ${(error as Error).message}`);
  }
}

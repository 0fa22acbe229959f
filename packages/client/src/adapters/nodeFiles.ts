import { createReadStream, mkdirSync, openAsBlob } from 'node:fs';
import { readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Files } from '../attachments/index.ts';
import { fetchDownload } from './fetchDownload.ts';

/** The folder must hold nothing else, because files that no message names are removed from it. */
export function openNodeFiles(folder: string): Files {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const write: Files['write'] = (name, pieces) =>
    writeFile(join(folder, name), pieces, { mode: 0o600, flush: true });
  return {
    write,
    read: (name) => createReadStream(join(folder, name)),
    list: () => readdir(folder),
    remove: (name) => rm(join(folder, name), { force: true }),
    asRequestBody: (name) => openAsBlob(join(folder, name)),
    download: (name, request) => fetchDownload(write, name, request),
    // Node has no picker or viewer, so it makes no unencrypted copies.
    clearTemporary: () => Promise.resolve(),
  };
}

import { createReadStream, createWriteStream, mkdirSync } from 'node:fs';
import { readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { collectingGarbage } from '@bulkhead/crypto/adapters/nodeGarbage';
import { FILE_PIECE_BYTES } from '@bulkhead/protocol/limits/files';
import type { Files } from '../attachments/index.ts';
import { fetchDownload } from './fetchDownload.ts';

const WRITING = { mode: 0o600, flush: true, highWaterMark: FILE_PIECE_BYTES };

/** The folder must hold nothing else, because files that no message names are removed from it. */
export function openNodeFiles(folder: string): Files {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const write: Files['write'] = (name, pieces) =>
    pipeline(collectingGarbage(pieces), createWriteStream(join(folder, name), WRITING));
  const read: Files['read'] = (name) => collectingGarbage(createReadStream(join(folder, name)));
  return {
    write,
    read,
    list: () => readdir(folder),
    remove: (name) => rm(join(folder, name), { force: true }),
    asRequestBody: async (name) => ({
      headers: { 'Content-Length': String((await stat(join(folder, name))).size) },
      data: Readable.from(read(name), { objectMode: false }),
    }),
    download: (name, request) => fetchDownload(write, name, request),
    // Node has no picker or viewer, so it makes no unencrypted copies.
    clearTemporary: () => Promise.resolve(),
  };
}

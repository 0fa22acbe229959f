import { mkdirSync } from 'node:fs';
import { open, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { BlobStore } from './blobStore.ts';

export function openDiskStore(folder: string): BlobStore {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  return {
    async put(id, _sizeBytes, bytes) {
      await writeFile(join(folder, id), bytes, { mode: 0o600, flush: true });
      // A new file's name is not on the disk until its folder is.
      const directory = await open(folder);
      await directory.sync().finally(() => directory.close());
    },
    get: (id) =>
      open(join(folder, id)).then(
        (file) => file.createReadStream(),
        (error: NodeJS.ErrnoException) => {
          if (error.code === 'ENOENT') return null;
          throw error;
        },
      ),
    remove: (id) => rm(join(folder, id), { force: true }),
  };
}

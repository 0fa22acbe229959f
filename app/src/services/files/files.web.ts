/** Encrypted copies live in the origin's private file system. */
import { fetchDownload } from '@bulkhead/client/adapters/fetchDownload';
import type { Files } from '@bulkhead/client/attachments/index';
import { inBatches } from './batches';
import { piecesOf } from './blobPieces.web';

const folder = async (): Promise<FileSystemDirectoryHandle> =>
  (await navigator.storage.getDirectory()).getDirectoryHandle('attachments', { create: true });

const fileNamed = async (name: string): Promise<File> =>
  (await (await folder()).getFileHandle(name)).getFile();

const write: Files['write'] = async (name, pieces) => {
  const handle = await (await folder()).getFileHandle(name, { create: true });
  const sink = await handle.createWritable();
  try {
    for await (const piece of inBatches(pieces)) await sink.write(piece as Uint8Array<ArrayBuffer>);
  } catch (error) {
    await sink.abort();
    throw error;
  }
  await sink.close();
};

export const files: Files = {
  write,
  async *read(name) {
    yield* piecesOf(await fileNamed(name));
  },
  async list() {
    const names: string[] = [];
    for await (const name of (await folder()).keys()) names.push(name);
    return names;
  },
  async remove(name) {
    await (await folder()).removeEntry(name).catch((error: DOMException) => {
      // A file that is still being written is locked, and its writer removes it on giving up.
      if (error.name !== 'NotFoundError' && error.name !== 'NoModificationAllowedError')
        throw error;
    });
  },
  asRequestBody: async (name) => ({ data: await fileNamed(name) }),
  download: (name, request) => fetchDownload(write, name, request),
  // A browser reads picked files in place and previews from memory.
  clearTemporary: () => Promise.resolve(),
};

import type { Files } from '@bulkhead/client/attachments/index';
import { STALLED_TRANSFER_MS } from '@bulkhead/protocol/limits/files';
import {
  DocumentDirectoryPath,
  downloadFile,
  mkdir,
  readdir,
  stopDownload,
} from '@dr.pogodin/react-native-fs';
import { inBatches } from './batches';
import { readPieces, removePath, removeReadableCopies, uriOf, writePieces } from './phoneDisk';

const FOLDER = `${DocumentDirectoryPath}/attachments`;
const PROGRESS_EVERY_MS = 200;

const at = (name: string): string => `${FOLDER}/${name}`;
const makeFolder = (): Promise<void> => mkdir(FOLDER, { NSURLIsExcludedFromBackupKey: true });

export const files: Files = {
  write: (name, pieces) => makeFolder().then(() => writePieces(at(name), inBatches(pieces))),
  read: (name) => readPieces(at(name)),
  list: () => makeFolder().then(() => readdir(FOLDER)),
  remove: (name) => removePath(at(name)),
  // React Native's own networking sends this from the disk. react-native-fs cannot stop an upload on Android.
  asRequestBody: (name) => Promise.resolve({ data: { uri: uriOf(at(name)) } }),
  clearTemporary: removeReadableCopies,

  async download(name, { url, headers, signal, onProgress }) {
    await makeFolder();
    return new Promise((resolve, reject) => {
      if (signal.aborted) return reject(new Error('The download was stopped.'));
      const { jobId, promise } = downloadFile({
        fromUrl: url,
        toFile: at(name),
        headers,
        cacheable: false,
        connectionTimeout: STALLED_TRANSFER_MS,
        readTimeout: STALLED_TRANSFER_MS,
        progressInterval: PROGRESS_EVERY_MS,
        // iOS reports progress only to a download that has a `begin` too.
        begin: () => onProgress(0),
        progress: ({ bytesWritten }) => onProgress(bytesWritten),
      });
      // On iOS a stopped download that could be resumed never settles.
      const stop = (): void => {
        stopDownload(jobId);
        reject(new Error('The download was stopped.'));
      };
      signal.addEventListener('abort', stop);
      promise
        .finally(() => signal.removeEventListener('abort', stop))
        .then(({ statusCode, body }) => resolve({ status: statusCode, body: body ?? '' }), reject);
    });
  },
};

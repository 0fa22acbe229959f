/** The phone's file system, which react-native-fs reads and writes in base64. */
import { randomId } from '@bulkhead/crypto';
import { safeFileName } from '@bulkhead/protocol/attachments';
import { FILE_PIECE_BYTES } from '@bulkhead/protocol/limits/files';
import {
  appendFile,
  CachesDirectoryPath,
  exists,
  mkdir,
  read,
  readDir,
  stat,
  TemporaryDirectoryPath,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';
import { reportFault } from '../platform/faults';
import { primitives } from '../platform/primitives';
import type { Lease } from './types';

const LEASES = 'leased-files';
/** Ours, the photo picker's on Android, either picker's named by UUID, and the iOS file picker's inbox. */
const READABLE_COPY = new RegExp(`^(${LEASES}$|rn_image_picker|[\\da-f-]{36}(\\.|$))|-Inbox$`, 'i');

export const pathOf = (uri: string): string => decodeURIComponent(uri.replace(/^file:\/\//, ''));
export const uriOf = (path: string): string =>
  `file://${path.split('/').map(encodeURIComponent).join('/')}`;

export async function* readPieces(path: string): AsyncIterable<Uint8Array> {
  const { size } = await stat(path);
  for (let position = 0; position < size;) {
    const piece = toByteArray(await read(path, FILE_PIECE_BYTES, position, 'base64'));
    if (piece.length === 0) throw new Error('The file shrank while it was being read.');
    position += piece.length;
    yield piece;
  }
}

export async function writePieces(
  path: string,
  pieces: AsyncIterable<Uint8Array> | Iterable<Uint8Array>,
): Promise<void> {
  await writeFile(path, '', 'base64');
  for await (const piece of pieces) {
    for (let start = 0; start < piece.length; start += FILE_PIECE_BYTES) {
      const part = piece.subarray(start, start + FILE_PIECE_BYTES);
      await appendFile(path, fromByteArray(part), 'base64');
    }
  }
}

/** A folder goes with all that is in it. */
export const removePath = (path: string): Promise<void> =>
  unlink(path).catch(async (error: unknown) => {
    if (await exists(path)) throw error;
  });

/** For the PDF renderer and the share sheet, which take nothing but a file. */
export async function leaseFile(bytes: Uint8Array, name: string): Promise<Lease> {
  const folder = `${CachesDirectoryPath}/${LEASES}/${randomId(primitives)}`;
  const path = `${folder}/${safeFileName(name)}`;
  const release = (): void => void removePath(folder).catch(reportFault);
  try {
    await mkdir(folder);
    await writePieces(path, [bytes]);
  } catch (error) {
    release();
    throw error;
  }
  return { uri: uriOf(path), release };
}

export async function removeReadableCopies(): Promise<void> {
  for (const folder of new Set([CachesDirectoryPath, TemporaryDirectoryPath])) {
    for (const { name, path } of await readDir(folder)) {
      if (READABLE_COPY.test(name)) await removePath(path);
    }
  }
}

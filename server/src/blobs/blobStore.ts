import { join } from 'node:path';
import type { Readable } from 'node:stream';
import type { Config } from '../config/config.ts';
import { openDiskStore } from './disk.ts';
import { openS3Store } from './s3.ts';

/** Encrypted files by attachment id. The database says which exist and who may read them. */
export interface BlobStore {
  /** Durable when it resolves. A failure may leave part of it, which `remove` takes away. */
  put(id: string, sizeBytes: number, bytes: AsyncIterable<Uint8Array>): Promise<void>;
  /** Null if there is no such blob. */
  get(id: string): Promise<Readable | null>;
  /** Does nothing if there is no such blob. */
  remove(id: string): Promise<void>;
}

export const blobFolderOf = ({ dataDirectory }: Pick<Config, 'dataDirectory'>): string =>
  join(dataDirectory, 'blobs');

export const openBlobStore = (config: Pick<Config, 's3' | 'dataDirectory'>): BlobStore =>
  config.s3 ? openS3Store(config.s3) : openDiskStore(blobFolderOf(config));

/** A server's data folder, a backup of it, and its devices' folders and keystores, as one compressed file. */
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join, relative } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { pack, unpackTrusted } from '@bulkhead/protocol/framing';

type Files = Record<string, Uint8Array>;

export interface Archive {
  writtenAt: number;
  server: Files;
  backup: Files;
  devices: Record<'alice' | 'bob', { files: Files; secrets: Files }>;
  ids: Record<'direct' | 'group' | 'fileMessage' | 'carol', string>;
}

export const APP_PASSCODE = 'correct horse';

export function readFolder(folder: string): Files {
  const paths = readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));
  return Object.fromEntries(paths.map((path) => [relative(folder, path), readFileSync(path)]));
}

export function writeFolder(folder: string, files: Files): void {
  for (const [name, bytes] of Object.entries(files)) {
    mkdirSync(dirname(join(folder, name)), { recursive: true });
    writeFileSync(join(folder, name), bytes);
  }
}

export const saveArchive = (file: string, archive: Archive) =>
  writeFileSync(file, gzipSync(pack(archive), { level: 9 }));

export const loadArchive = (file: string) =>
  unpackTrusted(Uint8Array.from(gunzipSync(readFileSync(file)))) as Archive;

/** Encrypted files on the server, and the one rule for the names that people give them. */
import { z } from 'zod';
import { endpoint } from './endpoint.ts';
import { MAX_FILE_NAME_BYTES } from './limits/files.ts';
import { id } from './values.ts';

export const uploadAttachment = endpoint({
  method: 'PUT',
  path: '/attachments',
  summary: 'Store an encrypted file, sent as application/octet-stream with a Content-Length',
  response: z.object({ storageKey: id }),
});

export const downloadAttachment = endpoint({
  method: 'GET',
  path: '/attachments/:id',
  summary: "An encrypted file as application/octet-stream, for its message's recipients",
  params: z.object({ id }),
  response: z.unknown(),
});

/** Controls, lone surrogates, and the direction marks that make "fdp.exe" read as "exe.pdf". */
const UNSEEN = /[\p{Cc}\p{Cs}\u061c\u200e\u200f\u2028-\u202e\u2066-\u2069\ufeff]/gu;
const RESERVED_CHARACTERS = /[\\/:*?"<>|]/g;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;

const encoder = new TextEncoder();

export function splitExtension(name: string): [stem: string, extension: string] {
  const extension = /.(\.\w{1,16})$/.exec(name)?.[1] ?? '';
  return [name.slice(0, name.length - extension.length), extension];
}

const withoutEdgeDots = (text: string): string => text.replace(/^[\s.]+|[\s.]+$/g, '');

function firstBytes(text: string, bytes: number): string {
  let used = 0;
  return Array.from(text)
    .filter((character) => (used += encoder.encode(character).length) <= bytes)
    .join('');
}

/** One visible path segment that is valid on any file system and cannot leave its folder. */
export function safeFileName(name: string): string {
  const plain = withoutEdgeDots(name.replace(UNSEEN, '').replace(RESERVED_CHARACTERS, '_'));
  const [stem, extension] = splitExtension(plain.replace(WINDOWS_DEVICE, '_$&'));
  const shortened = firstBytes(stem, MAX_FILE_NAME_BYTES - extension.length);
  return withoutEdgeDots(shortened + extension) || 'file';
}

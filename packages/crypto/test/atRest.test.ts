import { createCipheriv } from 'node:crypto';
import { expand } from '@noble/hashes/hkdf.js';
import { sha512 } from '@noble/hashes/sha2.js';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import * as bulkhead from '../src/index.ts';
import { concatBytes, equalBytes, seal, unseal, utf8, type FileCipher } from '../src/index.ts';
import { ADAPTERS, flipped, primitives, refuses } from './support/fixtures.ts';

const CHUNK = 16_384;
const SEALED_CHUNK = CHUNK + 16;
const HEADER = 56;
const key = primitives.randomBytes(32);
const context = utf8('exhibit');

async function pour(cipher: Promise<FileCipher>, input: Uint8Array, pieceBytes = 50_000) {
  const stream = await cipher;
  const output = [];
  for (let at = 0; at < input.length; at += pieceBytes) {
    output.push(...(await stream.update(input.subarray(at, at + pieceBytes))));
  }
  return concatBytes([...output, await stream.finish()]);
}

/** The specification read literally, on a whole file, with another library's HKDF. */
function cobblestone(salt: Uint8Array, file: Uint8Array) {
  const info = concatBytes([
    utf8('c2sp.org/chunked-encryption@v1+AEAD_AES_256_GCM\0'),
    salt,
    context,
  ]);
  // The library wants a 64-byte key, and HMAC pads a shorter one with zeros.
  const derived = expand(sha512, concatBytes([key, new Uint8Array(32)]), info, 76);
  const parts = [salt, derived.subarray(44)];
  for (let number = 0; number * CHUNK <= file.length; number++) {
    const nonce = Buffer.from(derived.subarray(32, 44));
    nonce.writeInt32BE(nonce.readInt32BE(8) ^ number, 8);
    const gcm = createCipheriv('aes-256-gcm', derived.subarray(0, 32), nonce);
    parts.push(gcm.update(file.subarray(number * CHUNK, (number + 1) * CHUNK)));
    parts.push(gcm.final(), gcm.getAuthTag());
  }
  return concatBytes(parts);
}

describe.each(ADAPTERS)('files on %s', (_name, adapter) => {
  test('follow the specification however they are cut into pieces', async () => {
    const size = fc.oneof(fc.constantFrom(0, 1, CHUNK - 1, CHUNK, 3 * CHUNK), fc.nat(5 * CHUNK));
    const piece = fc.oneof(
      fc.constantFrom(55, CHUNK, SEALED_CHUNK),
      fc.integer({ min: 56, max: 1e5 }),
    );
    await fc.assert(
      fc.asyncProperty(size, piece, async (fileBytes, pieceBytes) => {
        const file = adapter.randomBytes(fileBytes);
        const blob = await pour(
          bulkhead.createFileEncryptor(adapter, key, context),
          file,
          pieceBytes,
        );
        expect(blob).toHaveLength(bulkhead.encryptedFileSize(fileBytes));
        expect(equalBytes(blob, cobblestone(blob.subarray(0, 24), file))).toBe(true);
        const read = await pour(
          bulkhead.createFileDecryptor(adapter, key, context),
          blob,
          pieceBytes,
        );
        expect(equalBytes(read, file)).toBe(true);
      }),
      { numRuns: 40, examples: [[257 * CHUNK, 1e6]] },
    );
  });
});

describe('a damaged file', async () => {
  const file = primitives.randomBytes(2 * CHUNK + 100);
  const blob = await pour(bulkhead.createFileEncryptor(primitives, key), file);
  const chunk = (number: number) =>
    blob.subarray(HEADER + number * SEALED_CHUNK).subarray(0, SEALED_CHUNK);

  test.each([
    ['is empty', blob.subarray(0, 0)],
    ['ends in its header', blob.subarray(0, HEADER - 1)],
    ['ends after its header', blob.subarray(0, HEADER)],
    ['ends between chunks', blob.subarray(0, HEADER + SEALED_CHUNK)],
    ['lacks a byte', blob.subarray(0, -1)],
    ['has a byte more', concatBytes([blob, Uint8Array.of(0)])],
    ['has another commitment', flipped(blob, 30)],
    ['has a changed chunk', flipped(blob, 20_000)],
    [
      'has its chunks swapped',
      concatBytes([blob.subarray(0, HEADER), chunk(1), chunk(0), chunk(2)]),
    ],
  ])('is refused when it %s', async (_how, damaged) => {
    await refuses(pour(bulkhead.createFileDecryptor(primitives, key), damaged));
  });

  test('is refused under another key or context', async () => {
    await refuses(pour(bulkhead.createFileDecryptor(primitives, flipped(key, 0)), blob));
    await refuses(pour(bulkhead.createFileDecryptor(primitives, key, context), blob));
  });

  test('cannot be finished by ignoring the failure', async () => {
    const decryptor = await bulkhead.createFileDecryptor(primitives, key);
    await refuses(decryptor.update(flipped(blob, 100)));
    await expect(decryptor.finish()).rejects.toThrow('has failed');
  });
});

test('a sealed value opens only under its key and in its place', async () => {
  const value = utf8('offer 4.2m');
  const sealed = await seal(primitives, key, value, context);
  expect(await unseal(primitives, key, sealed, context)).toEqual(value);
  expect(await seal(primitives, key, value, context)).not.toEqual(sealed);
  await refuses(unseal(primitives, key, sealed, utf8('elsewhere')), 'authentication_failed');
  await refuses(unseal(primitives, flipped(key, 0), sealed, context), 'authentication_failed');
  await refuses(unseal(primitives, key, flipped(sealed, 0), context), 'unknown_version');
});

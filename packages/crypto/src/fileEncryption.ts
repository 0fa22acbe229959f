/**
 * Cobblestone-256, from https://c2sp.org/chunked-encryption. Input may come in pieces of any size,
 * and less than one chunk is held between calls. Await each call before making the next.
 */
import { concatBytes, equalBytes, NO_BYTES, utf8 } from './bytes.ts';
import { Reader } from './encoding.ts';
import { ensure } from './errors.ts';
import { KEY_BYTES, NONCE_BYTES, TAG_BYTES, type Primitives } from './primitives.ts';

const CHUNK_BYTES = 16 * 1024;
const SALT_BYTES = 24;
const COMMITMENT_BYTES = 32;
const HEADER_BYTES = SALT_BYTES + COMMITMENT_BYTES;
const INFO_PREFIX = utf8('c2sp.org/chunked-encryption@v1+AEAD_AES_256_GCM\0');

/** Write out what each call returns, in order. A file is whole only once `finish` has returned. */
export interface FileCipher {
  /** Not joined, which would copy the whole file once more. */
  update(input: Uint8Array): Promise<Uint8Array[]>;
  finish(): Promise<Uint8Array>;
}

interface FileKeys {
  key: Uint8Array;
  baseNonce: Uint8Array;
  commitment: Uint8Array;
}

export const encryptedFileSize = (plaintextBytes: number): number =>
  HEADER_BYTES + plaintextBytes + (Math.floor(plaintextBytes / CHUNK_BYTES) + 1) * TAG_BYTES;

/** Two blocks of HKDF-Expand with SHA-512. WebCrypto offers no Expand without Extract. */
async function deriveKeys(
  primitives: Primitives,
  fileKey: Uint8Array,
  salt: Uint8Array,
  context: Uint8Array,
): Promise<FileKeys> {
  ensure(fileKey.length === KEY_BYTES, 'bad_key');
  const block = (previous: Uint8Array, number: number): Promise<Uint8Array> =>
    primitives.hmac(
      'sha512',
      fileKey,
      concatBytes([previous, INFO_PREFIX, salt, context, Uint8Array.of(number)]),
    );
  const first = await block(NO_BYTES, 1);
  const output = new Reader(concatBytes([first, await block(first, 2)]));
  return {
    key: output.bytes(KEY_BYTES),
    baseNonce: output.bytes(NONCE_BYTES),
    commitment: output.bytes(COMMITMENT_BYTES),
  };
}

/** Cuts a stream into full chunks and a last short one, and gives each its nonce. */
function chunked(
  chunkBytes: number,
  baseNonce: Uint8Array,
  transform: (chunk: Uint8Array, nonce: Uint8Array) => Promise<Uint8Array[]>,
): FileCipher {
  let pending: Uint8Array = NO_BYTES;
  let count = 0;
  /** Stays false after a failure or `finish`, so that neither can be ignored. */
  let ready = true;

  function next(chunk: Uint8Array): Promise<Uint8Array[]> {
    const nonce = baseNonce.slice();
    // Four bytes number the chunks of 64 TiB.
    for (let at = NONCE_BYTES - 1, rest = count++; rest > 0; at--, rest >>>= 8) {
      nonce[at] = (baseNonce[at] ?? 0) ^ (rest & 0xff);
    }
    return transform(chunk, nonce);
  }

  function begin(): void {
    if (!ready) throw new Error('This file cipher has finished, has failed or is still busy');
    ready = false;
  }

  return {
    async update(input) {
      begin();
      const outputs: Promise<Uint8Array[]>[] = [];
      let offset = 0;
      while (pending.length + input.length - offset >= chunkBytes) {
        const part = input.subarray(offset, (offset += chunkBytes - pending.length));
        outputs.push(next(pending.length === 0 ? part : concatBytes([pending, part])));
        pending = NO_BYTES;
      }
      pending = concatBytes([pending, input.subarray(offset)]);
      const output = await Promise.all(outputs);
      ready = true;
      return output.flat();
    },
    async finish() {
      begin();
      return concatBytes(await next(pending));
    },
  };
}

/** `fileKey` is 32 random bytes. */
export async function createFileEncryptor(
  primitives: Primitives,
  fileKey: Uint8Array,
  context: Uint8Array = NO_BYTES,
): Promise<FileCipher> {
  const salt = primitives.randomBytes(SALT_BYTES);
  const { key, baseNonce, commitment } = await deriveKeys(primitives, fileKey, salt, context);
  const body = chunked(CHUNK_BYTES, baseNonce, (chunk, nonce) =>
    primitives.aeadEncryptUnjoined(key, nonce, chunk),
  );
  const unsentHeader = [salt, commitment];
  return {
    update: async (input) => [...unsentHeader.splice(0), ...(await body.update(input))],
    finish: async () => concatBytes([...unsentHeader.splice(0), await body.finish()]),
  };
}

export async function createFileDecryptor(
  primitives: Primitives,
  fileKey: Uint8Array,
  context: Uint8Array = NO_BYTES,
): Promise<FileCipher> {
  let header: Uint8Array = NO_BYTES;
  let body: FileCipher | undefined;

  async function openBody(): Promise<FileCipher> {
    const salt = header.subarray(0, SALT_BYTES);
    const { key, baseNonce, commitment } = await deriveKeys(primitives, fileKey, salt, context);
    ensure(equalBytes(commitment, header.subarray(SALT_BYTES)), 'authentication_failed');
    return chunked(CHUNK_BYTES + TAG_BYTES, baseNonce, async (chunk, nonce) => {
      const plaintext = await primitives.aeadDecrypt(key, nonce, chunk, NO_BYTES);
      ensure(plaintext, 'authentication_failed');
      return [plaintext];
    });
  }

  return {
    async update(input) {
      if (body) return body.update(input);
      const missing = HEADER_BYTES - header.length;
      header = concatBytes([header, input.subarray(0, missing)]);
      if (header.length < HEADER_BYTES) return [];
      body = await openBody();
      return body.update(input.subarray(missing));
    },
    async finish() {
      ensure(body, 'authentication_failed');
      return body.finish();
    },
  };
}

/** The whole output of a cipher for a stream of input. It ends only if the file was whole. */
export async function* throughCipher(
  cipher: FileCipher,
  input: AsyncIterable<Uint8Array>,
): AsyncIterable<Uint8Array> {
  for await (const piece of input) {
    // Not `yield*`, which would wrap each item of the array in further promises.
    for (const output of await cipher.update(piece)) yield output;
  }
  yield await cipher.finish();
}

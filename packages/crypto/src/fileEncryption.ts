/**
 * Cobblestone-256, from https://c2sp.org/chunked-encryption. Input may come in pieces of any size,
 * and less than one chunk is held between calls. Await each call before making the next.
 */
import { concatBytes, equalBytes, NO_BYTES, utf8 } from './bytes.ts';
import { Reader, Writer } from './encoding.ts';
import { ensure } from './errors.ts';
import { KEY_BYTES, NONCE_BYTES, TAG_BYTES, type Primitives } from './primitives.ts';

const CHUNK_BYTES = 16 * 1024;
const SALT_BYTES = 24;
const COMMITMENT_BYTES = 32;
const HEADER_BYTES = SALT_BYTES + COMMITMENT_BYTES;
const INFO_PREFIX = utf8('c2sp.org/chunked-encryption@v1+AEAD_AES_256_GCM\0');

/** Write out what each call returns, in order. A file is whole only once `finish` has returned. */
export interface FileCipher {
  update(input: Uint8Array): Promise<Uint8Array>;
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
  transform: (chunk: Uint8Array, nonce: Uint8Array) => Promise<Uint8Array>,
): FileCipher {
  let pending: Uint8Array = NO_BYTES;
  let count = 0;
  /** Stays false after a failure or `finish`, so that neither can be ignored. */
  let ready = true;

  function next(chunk: Uint8Array): Promise<Uint8Array> {
    const counter = new Writer()
      .bytes(new Uint8Array(NONCE_BYTES - 4))
      .uint(4, count++)
      .finish();
    return transform(
      chunk,
      counter.map((byte, i) => byte ^ (baseNonce[i] ?? 0)),
    );
  }

  function begin(): void {
    if (!ready) throw new Error('This file cipher has finished, has failed or is still busy');
    ready = false;
  }

  return {
    async update(input) {
      begin();
      const data = pending.length === 0 ? input : concatBytes([pending, input]);
      const outputs: Promise<Uint8Array>[] = [];
      let offset = 0;
      for (; offset + chunkBytes <= data.length; offset += chunkBytes) {
        outputs.push(next(data.subarray(offset, offset + chunkBytes)));
      }
      pending = new Uint8Array(data.subarray(offset));
      const output = concatBytes(await Promise.all(outputs));
      ready = true;
      return output;
    },
    async finish() {
      begin();
      return next(pending);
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
    primitives.aeadEncrypt(key, nonce, chunk, NO_BYTES),
  );
  const unsentHeader = [salt, commitment];
  const afterHeader = (output: Uint8Array): Uint8Array =>
    unsentHeader.length === 0 ? output : concatBytes([...unsentHeader.splice(0), output]);
  return {
    update: async (input) => afterHeader(await body.update(input)),
    finish: async () => afterHeader(await body.finish()),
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
      return plaintext;
    });
  }

  return {
    async update(input) {
      if (body) return body.update(input);
      const missing = HEADER_BYTES - header.length;
      header = concatBytes([header, input.subarray(0, missing)]);
      if (header.length < HEADER_BYTES) return NO_BYTES;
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
  for await (const piece of input) yield await cipher.update(piece);
  yield await cipher.finish();
}

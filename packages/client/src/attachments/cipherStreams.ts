/** Between a file and its encrypted copy, a piece at a time. */
import {
  createFileDecryptor,
  createFileEncryptor,
  equalBytes,
  isCryptoError,
  throughCipher,
  type Primitives,
} from '@bulkhead/crypto';
import { Refusal } from '@bulkhead/protocol/errors';
import { MAX_FILE_BYTES } from '@bulkhead/protocol/limits/files';
import type { AttachmentPointer } from '@bulkhead/protocol/payloads';

export type Digest = Pick<AttachmentPointer, 'sizeBytes' | 'sha256'>;

export function requireAllowedSize(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_BYTES) throw new Refusal('file_too_large', 'File exceeds 100 MB');
}

/** Passes plaintext through `pieces`. `digest` describes it once all of it has passed. */
function measured(
  primitives: Primitives,
  plaintext: AsyncIterable<Uint8Array>,
): { pieces: AsyncIterable<Uint8Array>; digest(): Digest } {
  const hash = primitives.createSha256();
  let sizeBytes = 0;
  async function* pass(): AsyncIterable<Uint8Array> {
    for await (const piece of plaintext) {
      // A picker may understate a size, or not know it.
      requireAllowedSize((sizeBytes += piece.length));
      hash.update(piece);
      yield piece;
    }
  }
  return { pieces: pass(), digest: () => ({ sizeBytes, sha256: hash.digest() }) };
}

export async function encryptInto(
  primitives: Primitives,
  fileKey: Uint8Array,
  plaintext: AsyncIterable<Uint8Array>,
  write: (ciphertext: AsyncIterable<Uint8Array>) => Promise<void>,
): Promise<Digest> {
  const { pieces, digest } = measured(primitives, plaintext);
  await write(throughCipher(await createFileEncryptor(primitives, fileKey), pieces));
  return digest();
}

/**
 * Trust the pieces only once this has resolved. Every recipient holds the file's key, so the hash
 * in the sender's message is what shows that none of them has swapped the file.
 */
export async function decryptInto(
  primitives: Primitives,
  expected: Digest & { fileKey: Uint8Array },
  ciphertext: AsyncIterable<Uint8Array>,
  take: (piece: Uint8Array, offset: number) => void,
): Promise<void> {
  const cipher = await createFileDecryptor(primitives, expected.fileKey);
  const { pieces, digest } = measured(primitives, throughCipher(cipher, ciphertext));
  let offset = 0;
  try {
    for await (const piece of pieces) {
      if (offset + piece.length > expected.sizeBytes) throw new Refusal('file_damaged');
      take(piece, offset);
      offset += piece.length;
    }
  } catch (error) {
    throw isCryptoError(error) ? new Refusal('file_damaged') : error;
  }
  const { sizeBytes, sha256 } = digest();
  if (sizeBytes !== expected.sizeBytes || !equalBytes(sha256, expected.sha256)) {
    throw new Refusal('file_damaged');
  }
}

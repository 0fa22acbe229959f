/** Hides a message's length: 0x80 and then zeros, up to 256, 512 or a multiple of 1,024 bytes. */
import { MAX_PLAINTEXT_BYTES } from '@bulkhead/protocol/limits/crypto';
import { ensure } from '../errors.ts';

const MARKER = 0x80;
const SMALL_BUCKETS = [256, 512];
const BUCKET_STEP = 1024;

/** Only `pad` makes one, so an unpadded message cannot be encrypted. */
export type Padded = Uint8Array & { readonly padded: unique symbol };

/** Call it once, and encrypt the result to every device. */
export function pad(plaintext: Uint8Array): Padded {
  ensure(plaintext.length <= MAX_PLAINTEXT_BYTES, 'too_large');
  const needed = plaintext.length + 1;
  const padded = new Uint8Array(
    SMALL_BUCKETS.find((size) => size >= needed) ?? Math.ceil(needed / BUCKET_STEP) * BUCKET_STEP,
  );
  padded.set(plaintext);
  padded[plaintext.length] = MARKER;
  return padded as Padded;
}

export function unpad(padded: Uint8Array): Uint8Array {
  let end = padded.length - 1;
  while (padded[end] === 0) end--;
  ensure(padded[end] === MARKER, 'malformed');
  return padded.subarray(0, end);
}

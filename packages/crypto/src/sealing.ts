/** Encryption of stored values. Nonces are random, so one key may seal up to 2^32 values. */
import { concatBytes } from './bytes.ts';
import { FORMAT_VERSION, Reader } from './encoding.ts';
import { ensure } from './errors.ts';
import { randomNonce } from './nonces.ts';
import { NONCE_BYTES, type Primitives } from './primitives.ts';

const VERSION = Uint8Array.of(FORMAT_VERSION);

/** Pass the value's place in the store as `associatedData`, so that it opens nowhere else. */
export async function seal(
  primitives: Primitives,
  key: Uint8Array,
  value: Uint8Array,
  associatedData: Uint8Array,
): Promise<Uint8Array> {
  const nonce = randomNonce(primitives);
  const bound = concatBytes([VERSION, associatedData]);
  return concatBytes([VERSION, nonce, await primitives.aeadEncrypt(key, nonce, value, bound)]);
}

export async function unseal(
  primitives: Primitives,
  key: Uint8Array,
  sealed: Uint8Array,
  associatedData: Uint8Array,
): Promise<Uint8Array> {
  const reader = new Reader(sealed).version();
  const nonce = reader.bytes(NONCE_BYTES);
  const bound = concatBytes([VERSION, associatedData]);
  const value = await primitives.aeadDecrypt(key, nonce, reader.rest(), bound);
  ensure(value, 'authentication_failed');
  return value;
}

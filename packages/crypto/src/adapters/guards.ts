/** Input checks on which the platforms' libraries differ, made once so that all adapters agree. */
import { hexToBytes } from '@noble/hashes/utils.js';
import { KEY_BYTES, SIGNATURE_BYTES } from '../primitives.ts';

/** The y coordinates of Ed25519's eight points of small order, then 0 and 1 unreduced. */
const SMALL_ORDER_Y = [
  '0000000000000000000000000000000000000000000000000000000000000000',
  '0100000000000000000000000000000000000000000000000000000000000000',
  '26e8958fc2b227b045c3f489f2ef98f0d5dfac05d3c63339b13802886d53fc05',
  'c7176a703d4dd84fba3c0b760d10670f2a2053fa2c39ccc64ec7fd7792ac037a',
  'ecffffffffffffffffffffffffffffffffffffffffffffffffffffffffffff7f',
  'edffffffffffffffffffffffffffffffffffffffffffffffffffffffffffff7f',
  'eeffffffffffffffffffffffffffffffffffffffffffffffffffffffffffff7f',
].map(hexToBytes);

/** Reads the first 32 bytes, ignoring the top bit, which is the sign of x. */
const hasSmallOrder = (point: Uint8Array): boolean =>
  SMALL_ORDER_Y.some((y) =>
    y.every((byte, i) => byte === ((point[i] ?? 0) & (i === KEY_BYTES - 1 ? 0x7f : 0xff))),
  );

/** Under a key of small order, one signature verifies for every message. */
export const isWorthVerifying = (publicKey: Uint8Array, signature: Uint8Array): boolean =>
  publicKey.length === KEY_BYTES &&
  signature.length === SIGNATURE_BYTES &&
  !hasSmallOrder(publicKey) &&
  !hasSmallOrder(signature);

/** X25519 with a point of small order gives zero whatever the secret (RFC 7748, section 6.1). */
export const unlessZero = (shared: Uint8Array): Uint8Array | null =>
  shared.reduce((bits, byte) => bits | byte, 0) === 0 ? null : shared;

/** Importing a secret key costs as much as using it, so each is imported once while it is held. */
export function importOnce<Key>(load: (secret: Uint8Array) => Key): (secret: Uint8Array) => Key {
  const imported = new WeakMap<Uint8Array, Key>();
  return (secret) => {
    const key = imported.get(secret) ?? load(secret);
    imported.set(secret, key);
    return key;
  };
}

import { NONCE_BYTES, type Primitives } from './primitives.ts';

/** A call to the platform's generator costs the same for one nonce as for this many. */
const NONCES_PER_DRAW = 256;

const unused = new WeakMap<Primitives, { bytes: Uint8Array; offset: number }>();

/** Nonces are public, so they can be drawn ahead. Keys are not: a stolen state must hold none. */
export function randomNonce(primitives: Primitives): Uint8Array {
  let stock = unused.get(primitives);
  if (!stock || stock.offset === stock.bytes.length) {
    stock = { bytes: primitives.randomBytes(NONCE_BYTES * NONCES_PER_DRAW), offset: 0 };
    unused.set(primitives, stock);
  }
  return stock.bytes.subarray(stock.offset, (stock.offset += NONCE_BYTES));
}

/** A signed value is its body followed by an Ed25519 signature over a purpose and that body. */
import { concatBytes } from './bytes.ts';
import { labelled } from './encoding.ts';
import { ensure } from './errors.ts';
import { SIGNATURE_BYTES, type Primitives } from './primitives.ts';

type Purpose = 'device chain' | 'prekey' | 'roster';

const messageFor = (purpose: Purpose, body: Uint8Array): Uint8Array =>
  labelled(purpose).bytes(body).finish();

export const appendSignature = async (
  primitives: Primitives,
  secret: Uint8Array,
  purpose: Purpose,
  body: Uint8Array,
): Promise<Uint8Array> =>
  concatBytes([body, await primitives.sign(secret, messageFor(purpose, body))]);

export async function checkSignature(
  primitives: Primitives,
  publicKey: Uint8Array,
  purpose: Purpose,
  signed: Uint8Array,
): Promise<void> {
  const message = messageFor(purpose, signed.subarray(0, -SIGNATURE_BYTES));
  const signature = signed.subarray(-SIGNATURE_BYTES);
  ensure(await primitives.verify(publicKey, message, signature), 'bad_signature');
}

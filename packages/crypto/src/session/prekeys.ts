/**
 * A prekey is an X25519 key and an ML-KEM key under one signature, and one is enough to start a
 * session. The two kinds differ only in how long their owner keeps the secrets.
 */
import { randomId, type DeviceKeys, type DevicePublicKeys } from '../devices/keys.ts';
import { Reader, Writer } from '../encoding.ts';
import { KEM_PUBLIC_KEY_BYTES, KEM_SEED_BYTES, KEY_BYTES, SIGNATURE_BYTES } from '../primitives.ts';
import type { Primitives } from '../primitives.ts';
import { appendSignature, checkSignature } from '../signatures.ts';

const KINDS = ['one_time', 'fallback'] as const;
export type PrekeyKind = (typeof KINDS)[number];

/** Plain data, to be stored sealed under its id. */
export interface PrekeySecret {
  id: string;
  kind: PrekeyKind;
  agreementSecret: Uint8Array;
  kemSeed: Uint8Array;
}

export interface PublicPrekey {
  id: string;
  kind: PrekeyKind;
  agreementKey: Uint8Array;
  kemKey: Uint8Array;
}

export interface NewPrekey {
  id: string;
  /** The signed public half, for the server. */
  bytes: Uint8Array;
  secret: PrekeySecret;
}

export async function generatePrekey(
  primitives: Primitives,
  device: DeviceKeys,
  kind: PrekeyKind,
): Promise<NewPrekey> {
  const id = randomId(primitives);
  const agreementSecret = primitives.randomBytes(KEY_BYTES);
  const kemSeed = primitives.randomBytes(KEM_SEED_BYTES);
  const body = new Writer()
    .version()
    .uint(1, KINDS.indexOf(kind))
    .text(id)
    .bytes(await primitives.agreementPublicKey(agreementSecret))
    .bytes(await primitives.kemPublicKey(kemSeed))
    .finish();
  const bytes = await appendSignature(primitives, device.signingSecret, 'prekey', body);
  return { id, bytes, secret: { id, kind, agreementSecret, kemSeed } };
}

/** `owner` must come from a verified chain. */
export async function verifyPrekey(
  primitives: Primitives,
  owner: DevicePublicKeys,
  bytes: Uint8Array,
): Promise<PublicPrekey> {
  const reader = new Reader(bytes).version();
  const prekey = {
    kind: reader.oneOf(KINDS),
    id: reader.text(),
    agreementKey: reader.bytes(KEY_BYTES),
    kemKey: reader.bytes(KEM_PUBLIC_KEY_BYTES),
  };
  reader.bytes(SIGNATURE_BYTES);
  reader.end();
  await checkSignature(primitives, owner.signingKey, 'prekey', bytes);
  return prekey;
}

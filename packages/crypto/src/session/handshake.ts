/**
 * PQXDH, from Signal's specification. The fetched prekey serves as both the signed prekey and the
 * KEM prekey. Every public value and both people's ids go into the derivation, so the two sides
 * share a key only if they agree on all of them.
 */
import { concatBytes } from '../bytes.ts';
import { writeDeviceKeys, type DeviceKeys, type DevicePublicKeys } from '../devices/keys.ts';
import { labelled } from '../encoding.ts';
import { ensure } from '../errors.ts';
import { KEY_BYTES, type Primitives } from '../primitives.ts';
import { writeHandshake, type Handshake } from './message.ts';
import type { PrekeySecret, PublicPrekey } from './prekeys.ts';

export interface LocalDevice extends DeviceKeys {
  userId: string;
}

/** A `ChainDevice` is one. It must come from a verified chain. */
export interface PeerDevice extends DevicePublicKeys {
  userId: string;
}

interface Transcript {
  initiator: PeerDevice;
  responder: PeerDevice;
  prekey: Pick<PublicPrekey, 'agreementKey' | 'kemKey'>;
  handshake: Handshake;
}

const CURVE_PREFIX = new Uint8Array(KEY_BYTES).fill(0xff);
const ZERO_SALT = new Uint8Array(KEY_BYTES);
const INFO = labelled('PQXDH X25519 SHA-256 ML-KEM-1024').finish();

export async function agreeOrRefuse(
  primitives: Primitives,
  secret: Uint8Array,
  publicKey: Uint8Array,
): Promise<Uint8Array> {
  const shared = await primitives.agree(secret, publicKey);
  ensure(shared, 'bad_key');
  return shared;
}

async function deriveRootKey(
  primitives: Primitives,
  secrets: Uint8Array[],
  { initiator, responder, prekey, handshake }: Transcript,
): Promise<Uint8Array> {
  const transcript = labelled('handshake');
  for (const party of [initiator, responder]) writeDeviceKeys(transcript.text(party.userId), party);
  writeHandshake(transcript.bytes(prekey.agreementKey).bytes(prekey.kemKey), handshake);
  const info = concatBytes([INFO, await primitives.sha256(transcript.finish())]);
  const material = concatBytes([CURVE_PREFIX, ...secrets]);
  const rootKey = await primitives.hkdf(material, ZERO_SALT, info, KEY_BYTES);
  for (const spent of [material, ...secrets]) spent.fill(0);
  return rootKey;
}

export async function initiateHandshake(
  primitives: Primitives,
  local: LocalDevice,
  peer: PeerDevice,
  prekey: PublicPrekey,
): Promise<{ rootKey: Uint8Array; handshake: Handshake }> {
  const baseSecret = primitives.randomBytes(KEY_BYTES);
  const kem = await primitives.encapsulate(prekey.kemKey);
  ensure(kem, 'bad_key');
  const handshake = {
    prekeyId: prekey.id,
    baseKey: await primitives.agreementPublicKey(baseSecret),
    kemCiphertext: kem.ciphertext,
  };
  const secrets = [
    await agreeOrRefuse(primitives, local.agreementSecret, prekey.agreementKey),
    await agreeOrRefuse(primitives, baseSecret, peer.agreementKey),
    await agreeOrRefuse(primitives, baseSecret, prekey.agreementKey),
    kem.sharedSecret,
  ];
  baseSecret.fill(0);
  const transcript = { initiator: local, responder: peer, prekey, handshake };
  return { rootKey: await deriveRootKey(primitives, secrets, transcript), handshake };
}

/** Returns the root key. Nothing is authenticated until a message decrypts under it. */
export async function answerHandshake(
  primitives: Primitives,
  local: LocalDevice,
  peer: PeerDevice,
  secret: PrekeySecret,
  handshake: Handshake,
): Promise<Uint8Array> {
  const secrets = [
    await agreeOrRefuse(primitives, secret.agreementSecret, peer.agreementKey),
    await agreeOrRefuse(primitives, local.agreementSecret, handshake.baseKey),
    await agreeOrRefuse(primitives, secret.agreementSecret, handshake.baseKey),
    await primitives.decapsulate(secret.kemSeed, handshake.kemCiphertext),
  ];
  const prekey = {
    agreementKey: await primitives.agreementPublicKey(secret.agreementSecret),
    kemKey: await primitives.kemPublicKey(secret.kemSeed),
  };
  const transcript = { initiator: peer, responder: local, prekey, handshake };
  return deriveRootKey(primitives, secrets, transcript);
}

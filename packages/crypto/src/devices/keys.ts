/** A device's two long-term key pairs: Ed25519 to sign, X25519 for handshakes. */
import { ID_BYTES, toBase64Url } from '@bulkhead/protocol/values';
import { labelled, type Reader, type Writer } from '../encoding.ts';
import { ensure } from '../errors.ts';
import { KEY_BYTES, type Primitives } from '../primitives.ts';

export interface DevicePublicKeys {
  signingKey: Uint8Array;
  agreementKey: Uint8Array;
}

/** This device's own keys. Plain data, to be stored sealed. */
export interface DeviceKeys extends DevicePublicKeys {
  id: string;
  signingSecret: Uint8Array;
  agreementSecret: Uint8Array;
}

export const randomId = (primitives: Primitives): string =>
  toBase64Url(primitives.randomBytes(ID_BYTES));

/** Drops the secrets, for sending. */
export const publicKeysOf = ({ signingKey, agreementKey }: DevicePublicKeys): DevicePublicKeys => ({
  signingKey,
  agreementKey,
});

export function writeDeviceKeys(writer: Writer, keys: DevicePublicKeys): Writer {
  ensure(keys.signingKey.length === KEY_BYTES && keys.agreementKey.length === KEY_BYTES, 'bad_key');
  return writer.bytes(keys.signingKey).bytes(keys.agreementKey);
}

export const readDeviceKeys = (reader: Reader): DevicePublicKeys => ({
  signingKey: reader.bytes(KEY_BYTES),
  agreementKey: reader.bytes(KEY_BYTES),
});

/** Derived from the keys, so that the server cannot put other keys behind an id. */
export async function deviceIdOf(primitives: Primitives, keys: DevicePublicKeys): Promise<string> {
  const hash = await primitives.sha256(writeDeviceKeys(labelled('device id'), keys).finish());
  return toBase64Url(hash.subarray(0, ID_BYTES));
}

export async function generateDeviceKeys(primitives: Primitives): Promise<DeviceKeys> {
  const signingSecret = primitives.randomBytes(KEY_BYTES);
  const agreementSecret = primitives.randomBytes(KEY_BYTES);
  const keys = {
    signingKey: await primitives.signingPublicKey(signingSecret),
    agreementKey: await primitives.agreementPublicKey(agreementSecret),
  };
  return { id: await deviceIdOf(primitives, keys), ...keys, signingSecret, agreementSecret };
}

const signInMessage = (keys: DevicePublicKeys, challenge: Uint8Array): Uint8Array =>
  writeDeviceKeys(labelled('sign-in'), keys).bytes(challenge).finish();

/** Shows the server that whoever is signing in holds this device's keys. */
export const signChallenge = (
  primitives: Primitives,
  device: DeviceKeys,
  challenge: Uint8Array,
): Promise<Uint8Array> => primitives.sign(device.signingSecret, signInMessage(device, challenge));

export const verifyChallenge = (
  primitives: Primitives,
  device: DevicePublicKeys,
  challenge: Uint8Array,
  signature: Uint8Array,
): Promise<boolean> =>
  primitives.verify(device.signingKey, signInMessage(device, challenge), signature);

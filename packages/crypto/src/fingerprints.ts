/** Numbers that people compare: Signal's numeric fingerprint, and the code that links a device. */
import { concatBytes, utf8 } from './bytes.ts';
import { writeDeviceKeys, type DevicePublicKeys } from './devices/keys.ts';
import { labelled, Reader, Writer } from './encoding.ts';
import type { Primitives } from './primitives.ts';

/** Makes a search for matching digits about 2^12 times dearer. */
const ITERATIONS = 5200;
const HASH_VERSION = 0;
const KEY_TYPE = 0x05;
const DIGIT_GROUPS = 6;

export interface Identity {
  userId: string;
  identityKey: Uint8Array;
}

/** 30 digits. */
async function fingerprint(
  primitives: Primitives,
  key: Uint8Array,
  identifier: Uint8Array,
): Promise<string> {
  let hash = new Writer().uint(2, HASH_VERSION).bytes(key).bytes(identifier).finish();
  for (let round = 0; round < ITERATIONS; round++) {
    hash = await primitives.sha512(concatBytes([hash, key]));
  }
  const reader = new Reader(hash);
  const group = (): string => String(reader.uint(5) % 100_000).padStart(5, '0');
  return Array.from({ length: DIGIT_GROUPS }, group).join('');
}

/** 60 digits, the same on both sides. */
export async function safetyNumber(
  primitives: Primitives,
  local: Identity,
  peer: Identity,
): Promise<string> {
  const of = ({ userId, identityKey }: Identity): Promise<string> =>
    fingerprint(primitives, Uint8Array.of(KEY_TYPE, ...identityKey), utf8(userId));
  const halves = await Promise.all([of(local), of(peer)]);
  return halves.sort().join('');
}

/** Shown on both the waiting device and the approving one, each from the keys that it was given. */
export async function linkCode(
  primitives: Primitives,
  identityKey: Uint8Array,
  newDevice: DevicePublicKeys,
): Promise<string> {
  const keys = writeDeviceKeys(new Writer().bytes(identityKey), newDevice).finish();
  return fingerprint(primitives, keys, labelled('link code').finish());
}

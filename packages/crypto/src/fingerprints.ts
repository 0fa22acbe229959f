/** Numbers that people compare: Signal's numeric fingerprint, and the code that links a device. */
import { toBase64Url } from '@bulkhead/protocol/values';
import { concatBytes, utf8 } from './bytes.ts';
import { writeDeviceKeys, type DevicePublicKeys } from './devices/keys.ts';
import { labelled, Reader, Writer } from './encoding.ts';
import type { Primitives } from './primitives.ts';

/** Makes a search for matching digits about 2^12 times dearer. */
const ITERATIONS = 5200;
const HASH_VERSION = 0;
const SCAN_VERSION = 2;
const KEY_TYPE = 0x05;
const FINGERPRINT_BYTES = 32;
const DIGIT_GROUPS = 6;

export interface Identity {
  userId: string;
  identityKey: Uint8Array;
}

export interface SafetyNumber {
  /** 60 digits, the same on both sides. */
  digits: string;
  /** What this side shows. */
  qrText: string;
  /** What a scan of the other side's code must equal. */
  peerQrText: string;
}

export interface LinkCode {
  /** 30 digits. */
  digits: string;
  qrText: string;
}

async function fingerprint(
  primitives: Primitives,
  key: Uint8Array,
  identifier: Uint8Array,
): Promise<Uint8Array> {
  let hash = new Writer().uint(2, HASH_VERSION).bytes(key).bytes(identifier).finish();
  for (let round = 0; round < ITERATIONS; round++) {
    hash = await primitives.sha512(concatBytes([hash, key]));
  }
  return hash.subarray(0, FINGERPRINT_BYTES);
}

function digitsOf(hash: Uint8Array): string {
  const reader = new Reader(hash);
  const group = (): string => String(reader.uint(5) % 100_000).padStart(5, '0');
  return Array.from({ length: DIGIT_GROUPS }, group).join('');
}

/** A Protocol Buffers message: the version, then each fingerprint nested in a field of its own. */
function scannable(shower: Uint8Array, scanner: Uint8Array): string {
  const field = (tag: number, hash: Uint8Array): Uint8Array =>
    Uint8Array.of(tag, FINGERPRINT_BYTES + 2, 0x0a, FINGERPRINT_BYTES, ...hash);
  const version = Uint8Array.of(0x08, SCAN_VERSION);
  return toBase64Url(concatBytes([version, field(0x12, shower), field(0x1a, scanner)]));
}

export async function safetyNumber(
  primitives: Primitives,
  local: Identity,
  peer: Identity,
): Promise<SafetyNumber> {
  const of = ({ userId, identityKey }: Identity): Promise<Uint8Array> =>
    fingerprint(primitives, Uint8Array.of(KEY_TYPE, ...identityKey), utf8(userId));
  const [ours, theirs] = await Promise.all([of(local), of(peer)]);
  return {
    digits: [digitsOf(ours), digitsOf(theirs)].sort().join(''),
    qrText: scannable(ours, theirs),
    peerQrText: scannable(theirs, ours),
  };
}

/** Shown on both the waiting device and the approving one, each from the keys that it was given. */
export async function linkCode(
  primitives: Primitives,
  identityKey: Uint8Array,
  newDevice: DevicePublicKeys,
): Promise<LinkCode> {
  const keys = writeDeviceKeys(new Writer().bytes(identityKey), newDevice).finish();
  const hash = await fingerprint(primitives, keys, labelled('link code').finish());
  return { digits: digitsOf(hash), qrText: `link:${toBase64Url(hash)}` };
}

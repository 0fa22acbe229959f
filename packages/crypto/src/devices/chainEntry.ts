/** The encoding of a device chain's entries. `chain.ts` decides whether one is acceptable. */
import { HASH_BYTES } from '@bulkhead/protocol/values';
import { Reader, Writer } from '../encoding.ts';
import { KEY_BYTES, SIGNATURE_BYTES } from '../primitives.ts';
import { readDeviceKeys, writeDeviceKeys, type DevicePublicKeys } from './keys.ts';

export interface ChainOwner {
  workspaceId: string;
  userId: string;
}

interface Link {
  index: number;
  previousHash: Uint8Array;
  signerId: string;
}

export type ChainChange =
  { kind: 'add'; device: DevicePublicKeys } | { kind: 'revoke'; deviceId: string };

export type ChainEntry =
  | (ChainOwner & { kind: 'genesis'; identityKey: Uint8Array; device: DevicePublicKeys })
  | (Link & ChainChange);

const KINDS = ['genesis', 'add', 'revoke'] as const;

/** The entry without its signature. */
export function encodeChainEntry(entry: ChainEntry): Uint8Array {
  const writer = new Writer().version().uint(1, KINDS.indexOf(entry.kind));
  if (entry.kind === 'genesis') {
    writer.text(entry.workspaceId).text(entry.userId).bytes(entry.identityKey);
  } else {
    writer.uint(4, entry.index).bytes(entry.previousHash).text(entry.signerId);
  }
  if (entry.kind === 'revoke') writer.text(entry.deviceId);
  else writeDeviceKeys(writer, entry.device);
  return writer.finish();
}

function readEntry(reader: Reader): ChainEntry {
  const kind = reader.oneOf(KINDS);
  if (kind === 'genesis') {
    return {
      kind,
      workspaceId: reader.text(),
      userId: reader.text(),
      identityKey: reader.bytes(KEY_BYTES),
      device: readDeviceKeys(reader),
    };
  }
  const link = {
    index: reader.uint(4),
    previousHash: reader.bytes(HASH_BYTES),
    signerId: reader.text(),
  };
  return kind === 'add'
    ? { ...link, kind, device: readDeviceKeys(reader) }
    : { ...link, kind, deviceId: reader.text() };
}

/** Checks the form only, not the signature. */
export function decodeChainEntry(bytes: Uint8Array): ChainEntry {
  const reader = new Reader(bytes).version();
  const entry = readEntry(reader);
  reader.bytes(SIGNATURE_BYTES);
  reader.end();
  return entry;
}

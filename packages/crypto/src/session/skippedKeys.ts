/** Keys for messages that have not arrived, and their erasure when the message never will. */
import { MAX_SKIP, SKIPPED_KEY_LIFETIME_MS } from '@bulkhead/protocol/limits/crypto';
import { equalBytes } from '../bytes.ts';
import { Reader } from '../encoding.ts';
import { ensure } from '../errors.ts';
import type { Primitives } from '../primitives.ts';
import { keyReference, SHORT_ID_BYTES, shortId, type Header } from './message.ts';
import { skipTo, type PassedKey } from './ratchet.ts';
import { decodeRecord, encodeRecord, type DecodedRecord } from './record.ts';

export function dropAgedKeys(record: DecodedRecord, now: number): void {
  record.skipped = record.skipped.filter((key) => now - key.skippedAt < SKIPPED_KEY_LIFETIME_MS);
}

export function keepSkippedKeys(record: DecodedRecord, passed: PassedKey[], now: number): void {
  for (const { reference, key } of passed) {
    const mark = record.forgotten.findIndex((each) => equalBytes(each, reference));
    if (mark < 0) record.skipped.push({ reference, key, skippedAt: now });
    else record.forgotten.splice(mark, 1);
  }
}

function removeSkippedKey(record: DecodedRecord, reference: Uint8Array): Uint8Array | undefined {
  const index = record.skipped.findIndex((each) => equalBytes(each.reference, reference));
  return index < 0 ? undefined : record.skipped.splice(index, 1)[0]?.key;
}

export function takeSkippedKey(record: DecodedRecord, header: Header): Uint8Array | undefined {
  if (record.skipped.length + record.forgotten.length === 0) return undefined;
  const reference = keyReference(header.ratchetKey, header.counter);
  ensure(!record.forgotten.some((each) => equalBytes(each, reference)), 'duplicate_message');
  return removeSkippedKey(record, reference);
}

/**
 * Erases the key of an envelope that the server dropped, named by `keyReferenceOf`, so that a kept
 * copy of it can never be read. A key in a chain that has not started is erased when it does.
 */
export async function forgetKey(
  primitives: Primitives,
  existing: Uint8Array | null | undefined,
  reference: Uint8Array,
  now: number,
): Promise<Uint8Array> {
  const reader = new Reader(reference);
  const chainId = reader.bytes(SHORT_ID_BYTES);
  const counter = reader.uint(4);
  reader.end();

  const record = decodeRecord(existing);
  dropAgedKeys(record, now);
  const session = record.sessions.find((each) => equalBytes(shortId(each.peerRatchetKey), chainId));
  if (session?.receiving && counter - session.receiving.count <= MAX_SKIP) {
    keepSkippedKeys(record, await skipTo(primitives, session, counter + 1), now);
    removeSkippedKey(record, reference);
  } else if (!removeSkippedKey(record, reference)) {
    const others = record.forgotten.filter((each) => !equalBytes(each, reference));
    record.forgotten = [...others, reference];
  }
  return encodeRecord(record);
}

/** For a periodic sweep, since a peer that stays silent never causes its keys to be aged. */
export function withoutAgedKeys(recordBytes: Uint8Array, now: number): Uint8Array {
  const record = decodeRecord(recordBytes);
  dropAgedKeys(record, now);
  return encodeRecord(record);
}

/** The layout of a ciphertext: a clear header, all of it authenticated, and the AES-GCM body. */
import { MAX_CIPHERTEXT_BYTES } from '@bulkhead/protocol/limits/messages';
import { Reader, Writer } from '../encoding.ts';
import { ensure } from '../errors.ts';
import { KEM_CIPHERTEXT_BYTES, KEY_BYTES, NONCE_BYTES } from '../primitives.ts';

/** A session is named by the start of its base key, and a chain by that of its ratchet key. */
export const SHORT_ID_BYTES = 8;
export const KEY_REFERENCE_BYTES = SHORT_ID_BYTES + 4;

/** Repeated in each of the initiator's messages until the first answer. */
export interface Handshake {
  prekeyId: string;
  baseKey: Uint8Array;
  kemCiphertext: Uint8Array;
}

export interface Header {
  sessionId: Uint8Array;
  ratchetKey: Uint8Array;
  counter: number;
  /** The length of the sender's previous chain. */
  previousCount: number;
  /** Random, although each key is meant for one message: a restored backup would use it again. */
  nonce: Uint8Array;
  handshake: Handshake | null;
}

export interface Message {
  header: Header;
  headerBytes: Uint8Array;
  body: Uint8Array;
}

export const shortId = (key: Uint8Array): Uint8Array => key.subarray(0, SHORT_ID_BYTES);

export const writeHandshake = (writer: Writer, handshake: Handshake): Writer =>
  writer.text(handshake.prekeyId).bytes(handshake.baseKey).bytes(handshake.kemCiphertext);

export const readHandshake = (reader: Reader): Handshake => ({
  prekeyId: reader.text(),
  baseKey: reader.bytes(KEY_BYTES),
  kemCiphertext: reader.bytes(KEM_CIPHERTEXT_BYTES),
});

export function encodeHeader(header: Header): Uint8Array {
  const writer = new Writer().version();
  return writer
    .bytes(header.sessionId)
    .bytes(header.ratchetKey)
    .uint(4, header.counter)
    .uint(4, header.previousCount)
    .bytes(header.nonce)
    .optional(header.handshake, (handshake) => writeHandshake(writer, handshake))
    .finish();
}

export function decodeMessage(ciphertext: Uint8Array): Message {
  ensure(ciphertext.length <= MAX_CIPHERTEXT_BYTES, 'too_large');
  const reader = new Reader(ciphertext).version();
  const header = {
    sessionId: reader.bytes(SHORT_ID_BYTES),
    ratchetKey: reader.bytes(KEY_BYTES),
    counter: reader.uint(4),
    previousCount: reader.uint(4),
    nonce: reader.bytes(NONCE_BYTES),
    handshake: reader.optional(() => readHandshake(reader)),
  };
  const body = reader.rest();
  return { header, headerBytes: ciphertext.subarray(0, ciphertext.length - body.length), body };
}

export const keyReference = (ratchetKey: Uint8Array, counter: number): Uint8Array =>
  new Writer().bytes(shortId(ratchetKey)).uint(4, counter).finish();

/** Names the key of a ciphertext without revealing it, or gives `null` for something else. */
export function keyReferenceOf(ciphertext: Uint8Array): Uint8Array | null {
  const keyStart = 1 + SHORT_ID_BYTES;
  if (ciphertext.length < keyStart + KEY_BYTES + 4) return null;
  const reader = new Reader(ciphertext.subarray(keyStart));
  return keyReference(reader.bytes(KEY_BYTES), reader.uint(4));
}

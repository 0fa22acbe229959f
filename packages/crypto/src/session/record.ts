/**
 * Everything held about one peer device. Callers see it only as bytes, so each operation works on
 * a freshly decoded copy, and one that fails has changed nothing.
 */
import {
  MAX_FORGOTTEN_KEYS,
  MAX_PAST_CHAINS,
  MAX_REMEMBERED_HANDSHAKES,
  MAX_SESSIONS_PER_DEVICE,
  MAX_SKIPPED_KEYS,
} from '@bulkhead/protocol/limits/crypto';
import { Reader, Writer } from '../encoding.ts';
import { KEY_BYTES } from '../primitives.ts';
import { KEY_REFERENCE_BYTES, readHandshake, SHORT_ID_BYTES, writeHandshake } from './message.ts';
import type { Handshake } from './message.ts';

export interface Chain {
  key: Uint8Array;
  /** The counter of the next message. */
  count: number;
}

export interface SendingChain extends Chain {
  ratchetSecret: Uint8Array;
  ratchetKey: Uint8Array;
}

export interface Session {
  id: Uint8Array;
  rootKey: Uint8Array;
  peerRatchetKey: Uint8Array;
  /** Absent from the peer's latest ratchet step until our next send. */
  sending: SendingChain | null;
  previousCount: number;
  /** Absent until the peer has answered. */
  receiving: Chain | null;
  pastChainIds: Uint8Array[];
  handshake: Handshake | null;
}

export interface SkippedKey {
  reference: Uint8Array;
  key: Uint8Array;
  skippedAt: number;
}

export interface AcceptedHandshake {
  sessionId: Uint8Array;
  prekeyId: string;
}

export interface DecodedRecord {
  /** The first is the current one, which sends. */
  sessions: Session[];
  /** Oldest first. */
  skipped: SkippedKey[];
  /** References to keys that must be discarded when the ratchet reaches them. */
  forgotten: Uint8Array[];
  accepted: AcceptedHandshake[];
}

const INSTANT_BYTES = 6;

const writeChain = (writer: Writer, chain: Chain): Writer =>
  writer.bytes(chain.key).uint(4, chain.count);

function writeSession(writer: Writer, session: Session): void {
  writer
    .bytes(session.id)
    .bytes(session.rootKey)
    .bytes(session.peerRatchetKey)
    .optional(session.sending, (chain) =>
      writeChain(writer, chain).bytes(chain.ratchetSecret).bytes(chain.ratchetKey),
    )
    .uint(4, session.previousCount)
    .optional(session.receiving, (chain) => writeChain(writer, chain))
    .list(session.pastChainIds, (id) => writer.bytes(id))
    .optional(session.handshake, (handshake) => writeHandshake(writer, handshake));
}

const readSession = (reader: Reader): Session => ({
  id: reader.bytes(SHORT_ID_BYTES),
  rootKey: reader.bytes(KEY_BYTES),
  peerRatchetKey: reader.bytes(KEY_BYTES),
  sending: reader.optional(() => ({
    key: reader.bytes(KEY_BYTES),
    count: reader.uint(4),
    ratchetSecret: reader.bytes(KEY_BYTES),
    ratchetKey: reader.bytes(KEY_BYTES),
  })),
  previousCount: reader.uint(4),
  receiving: reader.optional(() => ({ key: reader.bytes(KEY_BYTES), count: reader.uint(4) })),
  pastChainIds: reader.list(MAX_PAST_CHAINS, () => reader.bytes(SHORT_ID_BYTES)),
  handshake: reader.optional(() => readHandshake(reader)),
});

/** Drops whatever exceeds the bounds, least recent first. */
export function encodeRecord(record: DecodedRecord): Uint8Array {
  const writer = new Writer().version();
  return writer
    .list(record.sessions.slice(0, MAX_SESSIONS_PER_DEVICE), (each) => writeSession(writer, each))
    .list(record.skipped.slice(-MAX_SKIPPED_KEYS), ({ reference, key, skippedAt }) =>
      writer.bytes(reference).bytes(key).uint(INSTANT_BYTES, Math.floor(skippedAt)),
    )
    .list(record.forgotten.slice(-MAX_FORGOTTEN_KEYS), (reference) => writer.bytes(reference))
    .list(record.accepted, ({ sessionId, prekeyId }) => writer.bytes(sessionId).text(prekeyId))
    .finish();
}

/** A record may exist without a session, when all it holds is a forgotten key. */
export const hasSession = (record: Uint8Array | null | undefined): record is Uint8Array =>
  !!record && new Reader(record).version().uint(2) > 0;

export function decodeRecord(bytes: Uint8Array | null | undefined): DecodedRecord {
  if (!bytes) return { sessions: [], skipped: [], forgotten: [], accepted: [] };
  const reader = new Reader(bytes).version();
  const record = {
    sessions: reader.list(MAX_SESSIONS_PER_DEVICE, () => readSession(reader)),
    skipped: reader.list(MAX_SKIPPED_KEYS, () => ({
      reference: reader.bytes(KEY_REFERENCE_BYTES),
      key: reader.bytes(KEY_BYTES),
      skippedAt: reader.uint(INSTANT_BYTES),
    })),
    forgotten: reader.list(MAX_FORGOTTEN_KEYS, () => reader.bytes(KEY_REFERENCE_BYTES)),
    accepted: reader.list(MAX_REMEMBERED_HANDSHAKES, () => ({
      sessionId: reader.bytes(SHORT_ID_BYTES),
      prekeyId: reader.text(),
    })),
  };
  reader.end();
  return record;
}

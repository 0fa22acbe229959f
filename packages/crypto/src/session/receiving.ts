/** The receiving side of a session record: finding a message's session and its key. */
import { MAX_REMEMBERED_HANDSHAKES, ONE_WAY_RUN_MESSAGES } from '@bulkhead/protocol/limits/crypto';
import { compareBytes, concatBytes, equalBytes } from '../bytes.ts';
import { ensure } from '../errors.ts';
import type { Primitives } from '../primitives.ts';
import { answerHandshake, type LocalDevice, type PeerDevice } from './handshake.ts';
import { decodeMessage, shortId, type Header, type Message } from './message.ts';
import { unpad } from './padding.ts';
import type { PrekeySecret } from './prekeys.ts';
import { newSession, receivingKey, stepRoot } from './ratchet.ts';
import { decodeRecord, encodeRecord } from './record.ts';
import type { AcceptedHandshake, DecodedRecord, Session } from './record.ts';
import { dropAgedKeys, keepSkippedKeys, takeSkippedKey } from './skippedKeys.ts';

export interface DecryptContext {
  local: LocalDevice;
  peer: PeerDevice;
  /** Finds one of our prekeys, unless it has been deleted. */
  findPrekey(
    id: string,
  ): Promise<PrekeySecret | null | undefined> | PrekeySecret | null | undefined;
  /** Milliseconds, for ageing skipped keys. */
  now: number;
}

export interface Decrypted {
  record: Uint8Array;
  plaintext: Uint8Array;
  /** A one-time prekey, to be deleted in the transaction that saves the record. */
  usedPrekeyId: string | null;
  /** The peer should be sent something, if only an empty message. */
  replyDue: boolean;
}

async function open(
  primitives: Primitives,
  key: Uint8Array,
  { header, headerBytes, body }: Message,
  associatedData: Uint8Array,
): Promise<Uint8Array> {
  const bound = concatBytes([headerBytes, associatedData]);
  const padded = await primitives.aeadDecrypt(key, header.nonce, body, bound);
  ensure(padded, 'authentication_failed');
  return unpad(padded);
}

/** A handshake can be replayed for as long as its prekey is held, and no longer. */
async function stillReplayable(
  accepted: AcceptedHandshake[],
  context: DecryptContext,
): Promise<AcceptedHandshake[]> {
  const held = new Set<string>();
  for (const id of new Set(accepted.map(({ prekeyId }) => prekeyId))) {
    if (await context.findPrekey(id)) held.add(id);
  }
  return accepted.filter(({ prekeyId }) => held.has(prekeyId));
}

async function acceptSession(
  primitives: Primitives,
  record: DecodedRecord,
  { sessionId, ratchetKey, handshake }: Header,
  context: DecryptContext,
): Promise<{ session: Session; usedPrekeyId: string | null }> {
  ensure(handshake, 'no_session');
  ensure(equalBytes(sessionId, shortId(handshake.baseKey)), 'malformed');
  const replayed = record.accepted.some((each) => equalBytes(each.sessionId, sessionId));
  ensure(!replayed, 'replayed_handshake');
  const prekey = await context.findPrekey(handshake.prekeyId);
  ensure(prekey, 'unknown_prekey');
  if (prekey.kind === 'fallback') {
    record.accepted = await stillReplayable(record.accepted, context);
    ensure(record.accepted.length < MAX_REMEMBERED_HANDSHAKES, 'too_many_handshakes');
    record.accepted.push({ sessionId, prekeyId: prekey.id });
  }

  const rootKey = await answerHandshake(primitives, context.local, context.peer, prekey, handshake);
  const session = newSession({
    id: sessionId,
    rootKey,
    peerRatchetKey: ratchetKey,
    handshake: null,
  });
  session.receiving = await stepRoot(primitives, session, prekey.agreementSecret);
  return { session, usedPrekeyId: prekey.kind === 'one_time' ? prekey.id : null };
}

/**
 * A session that still awaits our answer takes over, which is how a repair takes hold. Between two
 * answered sessions the lower id wins, so that two sides who keep crossing still settle on one.
 */
function markUsed(record: DecodedRecord, session: Session, header: Header): void {
  const [current] = record.sessions;
  const takesOver =
    !current ||
    current === session ||
    header.handshake !== null ||
    (current.receiving !== null && compareBytes(session.id, current.id) < 0);
  record.sessions = record.sessions.filter((each) => each !== session);
  record.sessions.splice(takesOver ? 0 : 1, 0, session);
}

/** Whether the keys just derived, up to `counter`, include the last of a long run. */
const completesRun = (counter: number, passedKeys: number): boolean =>
  (counter + 1) % ONE_WAY_RUN_MESSAGES <= Math.min(passedKeys, counter) &&
  counter + 1 >= ONE_WAY_RUN_MESSAGES;

/** Throws a `CryptoError` for anything but an authentic message that has not been read before. */
export async function decrypt(
  primitives: Primitives,
  existing: Uint8Array | null | undefined,
  ciphertext: Uint8Array,
  associatedData: Uint8Array,
  context: DecryptContext,
): Promise<Decrypted> {
  const message = decodeMessage(ciphertext);
  const { header } = message;
  const record = decodeRecord(existing);
  dropAgedKeys(record, context.now);

  const lateKey = takeSkippedKey(record, header);
  if (lateKey) {
    const plaintext = await open(primitives, lateKey, message, associatedData);
    return { record: encodeRecord(record), plaintext, usedPrekeyId: null, replyDue: false };
  }

  const known = record.sessions.find(({ id }) => equalBytes(id, header.sessionId));
  const { session, usedPrekeyId } = known
    ? { session: known, usedPrekeyId: null }
    : await acceptSession(primitives, record, header, context);
  const { key, passed } = await receivingKey(primitives, session, header);
  const plaintext = await open(primitives, key, message, associatedData);
  key.fill(0);

  keepSkippedKeys(record, passed, context.now);
  markUsed(record, session, header);
  const replyDue = !known || completesRun(header.counter, passed.length);
  return { record: encodeRecord(record), plaintext, usedPrekeyId, replyDue };
}

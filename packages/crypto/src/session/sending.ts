/** The sending side of a session record. Save each returned record before its ciphertext leaves. */
import { concatBytes } from '../bytes.ts';
import { ensure } from '../errors.ts';
import { randomNonce } from '../nonces.ts';
import type { Primitives } from '../primitives.ts';
import { initiateHandshake, type LocalDevice, type PeerDevice } from './handshake.ts';
import { encodeHeader, shortId } from './message.ts';
import type { Padded } from './padding.ts';
import { verifyPrekey } from './prekeys.ts';
import { newSession, startSendingChain, stepChain } from './ratchet.ts';
import { decodeRecord, encodeRecord } from './record.ts';

export interface Encrypted {
  record: Uint8Array;
  ciphertext: Uint8Array;
}

/**
 * Verifies the peer's prekey and returns a record whose current session is new. To repair, pass
 * the existing record: its sessions go on reading what is in flight, and it remembers handshakes.
 */
export async function startSession(
  primitives: Primitives,
  existing: Uint8Array | null | undefined,
  parties: { local: LocalDevice; peer: PeerDevice; prekey: Uint8Array },
): Promise<Uint8Array> {
  const { local, peer } = parties;
  const record = decodeRecord(existing);
  const prekey = await verifyPrekey(primitives, peer, parties.prekey);
  const { rootKey, handshake } = await initiateHandshake(primitives, local, peer, prekey);
  const id = shortId(handshake.baseKey);
  record.sessions.unshift(
    newSession({ id, rootKey, peerRatchetKey: prekey.agreementKey, handshake }),
  );
  return encodeRecord(record);
}

export async function encrypt(
  primitives: Primitives,
  recordBytes: Uint8Array,
  plaintext: Padded,
  associatedData: Uint8Array,
): Promise<Encrypted> {
  const record = decodeRecord(recordBytes);
  const [session] = record.sessions;
  ensure(session, 'no_session');
  session.sending ??= await startSendingChain(primitives, session);
  const nonce = randomNonce(primitives);
  const header = encodeHeader({
    sessionId: session.id,
    ratchetKey: session.sending.ratchetKey,
    counter: session.sending.count,
    previousCount: session.previousCount,
    nonce,
    handshake: session.handshake,
  });
  const key = await stepChain(primitives, session.sending);
  const bound = concatBytes([header, associatedData]);
  const body = await primitives.aeadEncrypt(key, nonce, plaintext, bound);
  key.fill(0);
  return { record: encodeRecord(record), ciphertext: concatBytes([header, body]) };
}

/**
 * The Double Ratchet's key schedule for one session, from Signal's specification. Our half of a
 * ratchet step waits until we next send, so a stolen state holds no future ratchet secret.
 * These functions change the decoded session that they are given.
 */
import { MAX_PAST_CHAINS, MAX_SKIP } from '@bulkhead/protocol/limits/crypto';
import { equalBytes } from '../bytes.ts';
import { labelled } from '../encoding.ts';
import { ensure } from '../errors.ts';
import { KEY_BYTES, type Primitives } from '../primitives.ts';
import { agreeOrRefuse } from './handshake.ts';
import { keyReference, shortId, type Header } from './message.ts';
import type { Chain, SendingChain, Session, SkippedKey } from './record.ts';

export type PassedKey = Omit<SkippedKey, 'skippedAt'>;

const ROOT_INFO = labelled('ratchet').finish();
const CHAIN_INPUT = Uint8Array.of(0x01);

export const newSession = (
  start: Pick<Session, 'id' | 'rootKey' | 'peerRatchetKey' | 'handshake'>,
): Session => ({ ...start, sending: null, previousCount: 0, receiving: null, pastChainIds: [] });

/** Mixes our ratchet secret and the peer's current key into the root, which yields a chain. */
export async function stepRoot(
  primitives: Primitives,
  session: Session,
  ratchetSecret: Uint8Array,
): Promise<Chain> {
  const shared = await agreeOrRefuse(primitives, ratchetSecret, session.peerRatchetKey);
  const output = await primitives.hkdf(shared, session.rootKey, ROOT_INFO, 2 * KEY_BYTES);
  shared.fill(0);
  session.rootKey = output.subarray(0, KEY_BYTES);
  return { key: output.subarray(KEY_BYTES), count: 0 };
}

/** Returns the next message key. One HMAC-SHA-512 gives both it and the next chain key. */
export async function stepChain(primitives: Primitives, chain: Chain): Promise<Uint8Array> {
  const output = await primitives.hmac('sha512', chain.key, CHAIN_INPUT);
  chain.key = output.subarray(0, KEY_BYTES);
  chain.count++;
  return output.subarray(KEY_BYTES);
}

export async function startSendingChain(
  primitives: Primitives,
  session: Session,
): Promise<SendingChain> {
  const ratchetSecret = primitives.randomBytes(KEY_BYTES);
  const ratchetKey = await primitives.agreementPublicKey(ratchetSecret);
  return { ...(await stepRoot(primitives, session, ratchetSecret)), ratchetSecret, ratchetKey };
}

/** Moves the receiving chain on to `counter`, and returns the keys that it passed. */
export async function skipTo(
  primitives: Primitives,
  { receiving, peerRatchetKey }: Session,
  counter: number,
): Promise<PassedKey[]> {
  const passed: PassedKey[] = [];
  while (receiving && receiving.count < counter) {
    const reference = keyReference(peerRatchetKey, receiving.count);
    passed.push({ reference, key: await stepChain(primitives, receiving) });
  }
  return passed;
}

/** Closes the receiving chain and opens the one that the header announces. */
async function followPeerStep(
  primitives: Primitives,
  session: Session,
  header: Header,
): Promise<PassedKey[]> {
  const chainId = shortId(header.ratchetKey);
  ensure(!session.pastChainIds.some((id) => equalBytes(id, chainId)), 'duplicate_message');
  // The peer steps only in answer to a step of ours.
  const { sending, receiving } = session;
  ensure(sending, 'authentication_failed');

  // The new chain does not depend on the old one, so a long lost tail need not block it.
  const reachable = Math.min(header.previousCount, (receiving?.count ?? 0) + MAX_SKIP);
  const passed = await skipTo(primitives, session, reachable);
  if (receiving) {
    const closed = shortId(session.peerRatchetKey);
    session.pastChainIds = [...session.pastChainIds, closed].slice(-MAX_PAST_CHAINS);
  }
  session.peerRatchetKey = header.ratchetKey;
  session.receiving = await stepRoot(primitives, session, sending.ratchetSecret);
  session.previousCount = sending.count;
  session.sending = null;
  session.handshake = null;
  return passed;
}

/** Derives the key that a header names. */
export async function receivingKey(
  primitives: Primitives,
  session: Session,
  header: Header,
): Promise<{ key: Uint8Array; passed: PassedKey[] }> {
  const closed = equalBytes(header.ratchetKey, session.peerRatchetKey)
    ? []
    : await followPeerStep(primitives, session, header);
  const { receiving } = session;
  ensure(receiving, 'authentication_failed');
  ensure(header.counter >= receiving.count, 'duplicate_message');
  ensure(header.counter - receiving.count <= MAX_SKIP, 'too_far_ahead');
  const passed = closed.concat(await skipTo(primitives, session, header.counter));
  return { key: await stepChain(primitives, receiving), passed };
}

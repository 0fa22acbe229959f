/**
 * A person's devices, as a hash chain rooted in the account's identity key. The server and every
 * client run these same checks. Pinning the resulting state is the caller's job.
 */
import { MAX_CHAIN_ENTRIES } from '@bulkhead/protocol/limits/accounts';
import { MAX_DEVICES_PER_PERSON } from '@bulkhead/protocol/limits/messages';
import { equalBytes } from '../bytes.ts';
import { ensure } from '../errors.ts';
import { KEY_BYTES, type Primitives } from '../primitives.ts';
import { appendSignature, checkSignature } from '../signatures.ts';
import { decodeChainEntry, encodeChainEntry } from './chainEntry.ts';
import type { ChainChange, ChainOwner } from './chainEntry.ts';
import { deviceIdOf, type DeviceKeys, type DevicePublicKeys } from './keys.ts';

export interface ChainDevice extends DevicePublicKeys {
  id: string;
  userId: string;
  /** Indexes of the entries that added and revoked it. */
  addedAt: number;
  revokedAt: number | null;
}

/** A verified chain. Plain data, never changed in place. */
export interface ChainState extends ChainOwner {
  identityKey: Uint8Array;
  /** One for each entry. */
  hashes: Uint8Array[];
  /** Every device that the chain has ever held. */
  devices: ChainDevice[];
}

export interface ChainHead {
  length: number;
  hash: Uint8Array;
}

/** A revocation that is not in the chain, because an admin made it and holds none of its keys. */
export interface ReportedRevocation {
  deviceId: string;
  /** The chain's length at the time. What the device had signed before then still stands. */
  chainLength: number;
}

export function chainHead({ hashes }: ChainState): ChainHead {
  const hash = hashes[hashes.length - 1];
  ensure(hash, 'malformed');
  return { length: hashes.length, hash };
}

const devicesAtLength = (state: ChainState, length: number): ChainDevice[] =>
  state.devices.filter(
    ({ addedAt, revokedAt }) => addedAt < length && (revokedAt === null || revokedAt >= length),
  );

export const liveDevices = (
  state: ChainState,
  revoked: readonly Pick<ReportedRevocation, 'deviceId'>[] = [],
): ChainDevice[] =>
  devicesAtLength(state, state.hashes.length).filter(
    ({ id }) => !revoked.some(({ deviceId }) => deviceId === id),
  );

/** The devices at the head with this hash, or `null` if the chain has had no such head. */
export function devicesAtHead(state: ChainState, headHash: Uint8Array): ChainDevice[] | null {
  const index = state.hashes.findIndex((hash) => equalBytes(hash, headHash));
  return index < 0 ? null : devicesAtLength(state, index + 1);
}

async function chainDevice(
  primitives: Primitives,
  userId: string,
  keys: DevicePublicKeys,
  addedAt: number,
): Promise<ChainDevice> {
  return {
    id: await deviceIdOf(primitives, keys),
    userId,
    signingKey: keys.signingKey.slice(),
    agreementKey: keys.agreementKey.slice(),
    addedAt,
    revokedAt: null,
  };
}

async function openChain(
  primitives: Primitives,
  { workspaceId, userId }: ChainOwner,
  bytes: Uint8Array,
): Promise<ChainState> {
  const genesis = decodeChainEntry(bytes);
  ensure(genesis.kind === 'genesis', 'malformed');
  ensure(genesis.workspaceId === workspaceId && genesis.userId === userId, 'wrong_context');
  await checkSignature(primitives, genesis.identityKey, 'device chain', bytes);
  return {
    workspaceId,
    userId,
    identityKey: genesis.identityKey.slice(),
    hashes: [await primitives.sha256(bytes)],
    devices: [await chainDevice(primitives, userId, genesis.device, 0)],
  };
}

async function devicesAfter(
  primitives: Primitives,
  state: ChainState,
  change: ChainChange,
  revoked: readonly ReportedRevocation[],
): Promise<ChainDevice[]> {
  const index = state.hashes.length;
  if (change.kind === 'revoke') {
    const target = liveDevices(state).find(({ id }) => id === change.deviceId);
    ensure(target, 'not_allowed');
    return state.devices.map((each) => (each === target ? { ...each, revokedAt: index } : each));
  }
  const added = await chainDevice(primitives, state.userId, change.device, index);
  ensure(!state.devices.some(({ id }) => id === added.id), 'not_allowed');
  ensure(liveDevices(state, revoked).length < MAX_DEVICES_PER_PERSON, 'too_many_devices');
  // Two entries are set aside for each device, so that a full chain never blocks a revocation.
  ensure(2 * (state.devices.length + 1) <= MAX_CHAIN_ENTRIES, 'too_many_devices');
  return [...state.devices, added];
}

async function applyEntry(
  primitives: Primitives,
  state: ChainState,
  bytes: Uint8Array,
  revoked: readonly ReportedRevocation[],
): Promise<ChainState> {
  const entry = decodeChainEntry(bytes);
  const hash = await primitives.sha256(bytes);
  const head = chainHead(state);
  ensure(!state.hashes.some((known) => equalBytes(known, hash)), 'rollback');
  if (entry.kind === 'genesis') {
    ensure(equalBytes(entry.identityKey, state.identityKey), 'identity_changed');
  }
  ensure(entry.kind !== 'genesis' && entry.index >= head.length, 'fork');
  ensure(entry.index === head.length, 'gap');
  ensure(equalBytes(entry.previousHash, head.hash), 'fork');

  const signer = state.devices.find(({ id }) => id === entry.signerId);
  ensure(signer, 'unknown_signer');
  await checkSignature(primitives, signer.signingKey, 'device chain', bytes);
  const reported = revoked.some(
    ({ deviceId, chainLength }) => deviceId === signer.id && chainLength <= entry.index,
  );
  ensure(signer.revokedAt === null && !reported, 'revoked_signer');

  const devices = await devicesAfter(primitives, state, entry, revoked);
  return { ...state, hashes: [...state.hashes, hash], devices };
}

/** Applies the entries that follow a pinned state. */
export async function extendChain(
  primitives: Primitives,
  pinned: ChainState,
  entries: readonly Uint8Array[],
  revoked: readonly ReportedRevocation[] = [],
): Promise<ChainState> {
  let state = pinned;
  for (const entry of entries) state = await applyEntry(primitives, state, entry, revoked);
  return state;
}

/**
 * Verifies a whole chain, which must extend `pinned` if there is one. To accept a new identity
 * after `identity_changed`, call it again without the pin.
 */
export async function verifyChain(
  primitives: Primitives,
  owner: ChainOwner,
  entries: readonly Uint8Array[],
  { pinned, revoked }: { pinned?: ChainState | null; revoked?: readonly ReportedRevocation[] } = {},
): Promise<ChainState> {
  const [genesis] = entries;
  ensure(genesis, pinned ? 'rollback' : 'malformed');
  const opened = await openChain(primitives, owner, genesis);
  if (pinned) {
    ensure(equalBytes(opened.identityKey, pinned.identityKey), 'identity_changed');
    for (const [index, hash] of pinned.hashes.entries()) {
      const entry = entries[index];
      ensure(entry, 'rollback');
      ensure(equalBytes(await primitives.sha256(entry), hash), 'fork');
    }
  }
  const known = pinned ?? opened;
  return extendChain(primitives, known, entries.slice(known.hashes.length), revoked);
}

/** An entry to upload, and the state once the server has accepted it. */
export interface ChainStep {
  entry: Uint8Array;
  state: ChainState;
}

/** Starts a new identity. Its secret key signs this one entry and is then destroyed. */
export async function createChain(
  primitives: Primitives,
  owner: ChainOwner,
  device: DevicePublicKeys,
): Promise<ChainStep> {
  const identitySecret = primitives.randomBytes(KEY_BYTES);
  const identityKey = await primitives.signingPublicKey(identitySecret);
  const body = encodeChainEntry({ ...owner, kind: 'genesis', identityKey, device });
  const entry = await appendSignature(primitives, identitySecret, 'device chain', body);
  identitySecret.fill(0);
  return { entry, state: await openChain(primitives, owner, entry) };
}

/** Signs the addition or revocation of a device. A device may revoke itself. */
export async function appendToChain(
  primitives: Primitives,
  state: ChainState,
  signer: DeviceKeys,
  change: ChainChange,
  revoked: readonly ReportedRevocation[] = [],
): Promise<ChainStep> {
  const { length: index, hash: previousHash } = chainHead(state);
  const body = encodeChainEntry({ ...change, index, previousHash, signerId: signer.id });
  const entry = await appendSignature(primitives, signer.signingSecret, 'device chain', body);
  return { entry, state: await applyEntry(primitives, state, entry, revoked) };
}

/**
 * Bulkhead's cryptography, as described in docs/cryptography.md. Nothing here does I/O or changes
 * its arguments. Bad input throws a `CryptoError`.
 */
export { concatBytes, equalBytes, utf8 } from './bytes.ts';
export * from './devices/chain.ts';
export { decodeChainEntry } from './devices/chainEntry.ts';
export type { ChainChange, ChainEntry, ChainOwner } from './devices/chainEntry.ts';
export {
  deviceIdOf,
  generateDeviceKeys,
  publicKeysOf,
  randomId,
  signChallenge,
  verifyChallenge,
} from './devices/keys.ts';
export type { DeviceKeys, DevicePublicKeys } from './devices/keys.ts';
export { CryptoError, isCryptoError, type CryptoErrorCode } from './errors.ts';
export * from './fileEncryption.ts';
export * from './fingerprints.ts';
export { KEY_BYTES, type Primitives, type StreamingHash } from './primitives.ts';
export * from './roster/build.ts';
export { decodeRosterEntry, readRoster } from './roster/entry.ts';
export type {
  RemovalReason,
  Roster,
  RosterAuthor,
  RosterChat,
  RosterEntry,
  RosterMember,
  SeatedMember,
} from './roster/entry.ts';
export * from './roster/judge.ts';
export * from './sealing.ts';
export type { LocalDevice, PeerDevice } from './session/handshake.ts';
export { keyReferenceOf } from './session/message.ts';
export { pad, type Padded } from './session/padding.ts';
export * from './session/prekeys.ts';
export * from './session/receiving.ts';
export { hasSession } from './session/record.ts';
export * from './session/sending.ts';
export { forgetKey, withoutAgedKeys } from './session/skippedKeys.ts';

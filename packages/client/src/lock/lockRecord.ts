/** What the keystore holds in place of the store's key while the app lock is on. */
import { CryptoError, seal, unseal, utf8, type Primitives } from '@bulkhead/crypto';
import { Refusal } from '@bulkhead/protocol/errors';
import { pack, unpackTrusted } from '@bulkhead/protocol/framing';
import {
  MAX_APP_PASSCODE_CHARACTERS,
  MIN_APP_PASSCODE_CHARACTERS,
  type LockTimeout,
} from '@bulkhead/protocol/limits/lock';
import type { Secrets } from '../platform.ts';

const LOCK_SECRET = 'appLock';
const SALT_BYTES = 16;

export interface WrappedKey {
  salt: Uint8Array;
  sealedKey: Uint8Array;
}

export interface LockRecord extends WrappedKey {
  timeoutSeconds: LockTimeout;
  biometrics: boolean;
  /** Wrong passcodes since the last unlock. */
  failures: number;
}

export async function loadLockRecord(secrets: Secrets): Promise<LockRecord | null> {
  const saved = await secrets.get(LOCK_SECRET);
  return saved && (unpackTrusted(saved) as LockRecord);
}

export const saveLockRecord = (secrets: Secrets, record: LockRecord | null): Promise<void> =>
  record ? secrets.set(LOCK_SECRET, pack(record)) : secrets.delete(LOCK_SECRET);

export async function wrapKey(
  primitives: Primitives,
  storeKey: Uint8Array,
  passcode: string,
): Promise<WrappedKey> {
  const [least, most] = [MIN_APP_PASSCODE_CHARACTERS, MAX_APP_PASSCODE_CHARACTERS];
  if (passcode.length < least || passcode.length > most) {
    throw new Refusal('invalid_request', `A passcode has ${least} to ${most} characters.`);
  }
  const salt = primitives.randomBytes(SALT_BYTES);
  const passcodeKey = await primitives.derivePasscodeKey(passcode, salt);
  return { salt, sealedKey: await seal(primitives, passcodeKey, storeKey, utf8(LOCK_SECRET)) };
}

/** Null for a wrong passcode. */
export async function unwrapKey(
  primitives: Primitives,
  { salt, sealedKey }: WrappedKey,
  passcode: string,
): Promise<Uint8Array | null> {
  const passcodeKey = await primitives.derivePasscodeKey(passcode, salt);
  try {
    return await unseal(primitives, passcodeKey, sealedKey, utf8(LOCK_SECRET));
  } catch (error) {
    if (error instanceof CryptoError) return null;
    throw error;
  }
}

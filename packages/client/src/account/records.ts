/** What the device remembers of its account. */
import type { DeviceKeys } from '@bulkhead/crypto';
import type { DeviceStatus } from '@bulkhead/protocol/devices';
import type { SignInMethod } from '@bulkhead/protocol/accountValues';
import { pack, unpackTrusted } from '@bulkhead/protocol/framing';
import type { Membership, Workspace } from '@bulkhead/protocol/workspace';
import type { Self } from '../context.ts';
import type { Secrets } from '../platform.ts';
import { ACCOUNT_PREFIX, type Table } from '../store/table.ts';
import type { SignOutReason } from '../views.ts';

export interface Keyring {
  device: DeviceKeys;
  workspaceId: string;
  userId: string;
  email: string;
  /** The identity key that this device made, if it is the account's first. */
  createdIdentity: Uint8Array | null;
}

export interface AccountRecord {
  workspace: Workspace | null;
  methods: SignInMethod[];
  keyring: Keyring | null;
  /** Keys sent with an invite whose reply never came. The server may have taken them. */
  unconfirmed: Keyring | null;
  signedIn: { status: DeviceStatus; membership: Membership } | null;
  /** The identity key that this device's link code covered. */
  linkedTo: Uint8Array | null;
  /** The member has seen that code on their other device, so the identity is not the server's. */
  linkConfirmed: boolean;
  /** The session that the server ended, kept to learn of a later removal. */
  voided: SavedSession | null;
  reason: SignOutReason | null;
  /** Saved before erasing starts, so that a crash does not leave the job half done. */
  erasing: 'history' | 'everything' | null;
}

export const NO_ACCOUNT: AccountRecord = {
  workspace: null,
  methods: [],
  keyring: null,
  unconfirmed: null,
  signedIn: null,
  linkedTo: null,
  linkConfirmed: false,
  voided: null,
  reason: null,
  erasing: null,
};

/** Outside both erasable prefixes, because it records that they are being erased. */
export const accountRecord: Table<AccountRecord> = { prefix: ACCOUNT_PREFIX };

export const selfOf = ({ device, workspaceId, userId }: Keyring): Self => ({
  workspaceId,
  userId,
  deviceId: device.id,
  device: { ...device, userId },
});

/** Kept in the keystore and not under the store key, so that a locked app can still be woken. */
export interface SavedSession {
  token: string;
  serverBaseUrl: string;
}

const SESSION_SECRET = 'session';

export async function readSession(secrets: Secrets): Promise<SavedSession | null> {
  const bytes = await secrets.get(SESSION_SECRET);
  return bytes && (unpackTrusted(bytes) as SavedSession);
}

export const saveSession = (secrets: Secrets, session: SavedSession | null): Promise<void> =>
  session ? secrets.set(SESSION_SECRET, pack(session)) : secrets.delete(SESSION_SECRET);

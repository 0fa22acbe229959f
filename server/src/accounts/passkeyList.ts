/** A member's own view of their passkeys, and the removal of one. */
import type { Passkey } from '@bulkhead/protocol/accounts';
import { Refusal } from '@bulkhead/protocol/errors';
import type { Write } from '../database/write.ts';
import { devicesOf, type Scope } from '../devices/queries.ts';
import { forgetDevice } from '../devices/removal.ts';
import type { Caller } from '../http/access.ts';
import type { CoreServices } from '../services.ts';
import { deletePasskeys } from './passkeys.ts';

/** Oldest first. */
export async function passkeysOf(
  { db, workspaceId }: Scope,
  userId: string,
): Promise<(Passkey & { credentialId: string })[]> {
  const rows = await db
    .selectFrom('passkeys')
    .leftJoin('devices', 'devices.id', 'passkeys.deviceId')
    .select(['passkeys.id', 'credentialId', 'passkeys.createdAt', 'devices.name'])
    .where('passkeys.workspaceId', '=', workspaceId)
    .where('passkeys.userId', '=', userId)
    .orderBy('passkeys.createdAt')
    .execute();
  // Revocation blanks a device's name.
  return rows.map(({ name, ...passkey }) => ({ ...passkey, deviceName: name || null }));
}

/** Does nothing for a passkey that is gone or is not the caller's. */
export async function removePasskey(
  services: CoreServices,
  write: Write,
  { userId, deviceId }: Caller,
  passkeyId: string,
): Promise<void> {
  const held = await passkeysOf(write, userId);
  const passkey = held.find(({ id }) => id === passkeyId);
  if (!passkey) return;
  const devices = await devicesOf(write, userId);
  // A passcode needs mail, and opens only a chat device.
  const passcodeServes = services.mailer && devices.some(({ status }) => status === 'active');
  if (held.length === 1 && !passcodeServes) {
    throw new Refusal('last_passkey', 'It is your only way to sign in. Add another first.');
  }
  await deletePasskeys(write, userId, [passkey.credentialId]);
  // It may have opened an admin-only browser, which no device approved.
  for (const device of devices) {
    if (device.status === 'console' && device.id !== deviceId) {
      await forgetDevice(services, write, device);
    }
  }
}

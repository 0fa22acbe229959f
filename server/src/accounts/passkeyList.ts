/** A member's own view of their passkeys, and the removal of some. */
import type { Passkey } from '@bulkhead/protocol/accounts';
import { Refusal } from '@bulkhead/protocol/errors';
import type { Write } from '../database/write.ts';
import { devicesOf, type Scope } from '../devices/queries.ts';
import { type DeviceServices, forgetDevice } from '../devices/removal.ts';
import type { Caller } from '../http/access.ts';
import type { PasskeysNote } from '../restore/notes.ts';
import type { CoreServices } from '../services.ts';
import { deletePasskeys } from './passkeys.ts';

/** Oldest first. */
export async function passkeysOf({ db, workspaceId }: Scope, userId: string): Promise<Passkey[]> {
  const rows = await db
    .selectFrom('passkeys')
    .leftJoin('devices', 'devices.id', 'passkeys.deviceId')
    .select(['passkeys.id', 'passkeys.createdAt', 'devices.name'])
    .where('passkeys.workspaceId', '=', workspaceId)
    .where('passkeys.userId', '=', userId)
    .orderBy('passkeys.createdAt')
    .execute();
  // Revocation blanks a device's name.
  return rows.map(({ name, ...passkey }) => ({ ...passkey, deviceName: name || null }));
}

/** They may have opened an admin-only browser, which no device approved, so those go too. */
async function withdrawPasskeys(
  services: DeviceServices,
  write: Write,
  { userId, deviceId: sparedId }: { userId: string; deviceId?: string },
  passkeyIds: readonly string[],
): Promise<void> {
  await deletePasskeys(write, userId, passkeyIds);
  for (const device of await devicesOf(write, userId)) {
    if (device.status === 'console' && device.id !== sparedId) {
      await forgetDevice(services, write, device);
    }
  }
}

/** Does nothing for a passkey that is gone or is not the caller's. */
export async function removePasskey(
  services: CoreServices,
  write: Write,
  caller: Caller,
  passkeyId: string,
): Promise<void> {
  const held = await passkeysOf(write, caller.userId);
  if (!held.some(({ id }) => id === passkeyId)) return;
  const devices = await devicesOf(write, caller.userId);
  // A passcode needs mail, and opens only a chat device.
  const passcodeServes = services.mailer && devices.some(({ status }) => status === 'active');
  if (held.length === 1 && !passcodeServes) {
    throw new Refusal('last_passkey', 'It is your only way to sign in. Add another first.');
  }
  await withdrawPasskeys(services, write, caller, [passkeyId]);
}

/** After a restore, removes those that the backup brought back. */
export async function removePasskeysAgain(
  services: DeviceServices,
  write: Write,
  { userId, before, keptIds }: PasskeysNote,
): Promise<void> {
  const ids = (await passkeysOf(write, userId))
    .filter(({ id, createdAt }) => createdAt < before && !keptIds.includes(id))
    .map(({ id }) => id);
  if (ids.length > 0) await withdrawPasskeys(services, write, { userId }, ids);
}

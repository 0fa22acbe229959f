/** How a device leaves an account. */
import type { Write } from '../database/write.ts';
import { noteRevokedDevices } from '../restore/notes.ts';
import type { CoreServices } from '../services.ts';
import { forbidden } from '../walls/gate.ts';
import { appendEntry } from './chains.ts';
import { chainOf, devicesOf, isUnchained } from './queries.ts';
import type { DeviceRow } from './tables.ts';
import { voidTokens } from './tokens.ts';

export type DeviceServices = Pick<CoreServices, 'messaging'>;

type Device = Pick<DeviceRow, 'id' | 'userId' | 'status'>;

export async function deleteHandoverFor(
  { db, workspaceId }: Write,
  deviceId: string,
): Promise<void> {
  await db
    .deleteFrom('handovers')
    .where((row) => row.and({ workspaceId, deviceId }))
    .execute();
}

/** For a device that is in no chain. Nothing of it is kept. */
export async function forgetDevice(
  { messaging }: DeviceServices,
  write: Write,
  { id: deviceId, userId }: Device,
): Promise<void> {
  const { db, workspaceId } = write;
  await db
    .deleteFrom('tokens')
    .where((row) => row.and({ workspaceId, deviceId }))
    .execute();
  await db
    .deleteFrom('devices')
    .where((row) => row.and({ workspaceId, id: deviceId }))
    .execute();
  await messaging.devices.forgotten(write, { userId, deviceId });
}

/** Revokes an active device, and forgets one that is in no chain. */
export async function removeDevice(
  services: DeviceServices,
  write: Write,
  device: Device,
): Promise<void> {
  if (isUnchained(device)) return forgetDevice(services, write, device);
  if (device.status === 'revoked') return;
  const { id: deviceId, userId } = device;
  const revokedAtChainLength = (await chainOf(write, userId)).length;
  await write.db
    .updateTable('devices')
    .set({
      status: 'revoked',
      name: '',
      lastSeenAt: null,
      revokedAt: write.now,
      revokedAtChainLength,
    })
    .where((row) => row.and({ workspaceId: write.workspaceId, id: deviceId }))
    .execute();
  await voidTokens(write, { userId, deviceId });
  await deleteHandoverFor(write, deviceId);
  await services.messaging.devices.revoked(write, { userId, deviceId });
}

export async function requireDevice(
  write: Write,
  { userId, deviceId }: { userId: string; deviceId: string },
): Promise<DeviceRow> {
  const device = (await devicesOf(write, userId)).find(({ id }) => id === deviceId);
  if (!device) throw forbidden();
  return device;
}

/** An admin's revocation, which the server reports because no key of the chain signed it. */
export async function revokeOrForgetDevice(
  services: DeviceServices,
  write: Write,
  target: { userId: string; deviceId: string },
): Promise<void> {
  const device = await requireDevice(write, target);
  await removeDevice(services, write, device);
  if (device.status === 'active') await noteRevokedDevices(write, target.userId);
}

/** A member's own revocation. It may also write into the chain one that an admin made earlier. */
export async function revokeWithEntry(
  services: DeviceServices,
  write: Write,
  { userId, deviceId, entry }: { userId: string; deviceId: string; entry: Uint8Array },
): Promise<void> {
  const device = await requireDevice(write, { userId, deviceId });
  if (!(await appendEntry(write, userId, { entry, kind: 'revoke', deviceId }))) return;
  if (device.status === 'active') await removeDevice(services, write, device);
  else await services.messaging.devices.revoked(write, { userId, deviceId });
  await noteRevokedDevices(write, userId);
}

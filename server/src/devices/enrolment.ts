/** How a device joins an account: as the first of an identity, or by another's approval. */
import type { DevicePublicKeys } from '@bulkhead/crypto';
import type { approveDevice, DeviceStatus } from '@bulkhead/protocol/devices';
import type { DevicePlatform } from '@bulkhead/protocol/accountValues';
import type { EndpointInput } from '@bulkhead/protocol/endpoint';
import { Refusal } from '@bulkhead/protocol/errors';
import {
  CONSOLE_LIFETIME_MS,
  MAX_UNCHAINED_DEVICES,
  PENDING_DEVICE_LIFETIME_MS,
} from '@bulkhead/protocol/limits/accounts';
import { MAX_DEVICES_PER_PERSON } from '@bulkhead/protocol/limits/messages';
import type { Write } from '../database/write.ts';
import type { Caller } from '../http/access.ts';
import { describeRestoredDevice } from '../restore/chain.ts';
import { noteRevokedDevices } from '../restore/notes.ts';
import type { CoreServices } from '../services.ts';
import { sendLive } from '../socket/live.ts';
import { forbidden } from '../walls/gate.ts';
import type { Person } from '../walls/organisation.ts';
import { appendEntry, deleteIdentity, storeGenesis, tooManyDevices } from './chains.ts';
import { devicesOf, hasExpired, isUnchained } from './queries.ts';
import { type DeviceServices, forgetDevice, removeDevice, requireDevice } from './removal.ts';

type EnrolmentServices = DeviceServices & Pick<CoreServices, 'walls'>;

export interface NewDevice {
  id: string;
  name: string;
  platform: DevicePlatform;
  keys: DevicePublicKeys;
}

const LIFETIME_MS = {
  active: null,
  pending: PENDING_DEVICE_LIFETIME_MS,
  console: CONSOLE_LIFETIME_MS,
};

const browserNotAllowed = (): Refusal =>
  new Refusal('browser_not_allowed', 'This workspace allows chat only in the phone app');

async function isAdminOnly(
  { walls }: EnrolmentServices,
  write: Write,
  { platform }: NewDevice,
): Promise<boolean> {
  return platform === 'web' && (await walls.inWrite(write)).policy.browsersAdminOnly;
}

async function insertDevice(
  { db, workspaceId, now }: Write,
  userId: string,
  { keys, ...device }: NewDevice,
  status: DeviceStatus,
): Promise<void> {
  const lifetime = LIFETIME_MS[status];
  const inserted = await db
    .insertInto('devices')
    .values({
      ...device,
      signingKey: keys.signingKey,
      agreementKey: keys.agreementKey,
      workspaceId,
      userId,
      status,
      createdAt: now,
      expiresAt: lifetime === null ? null : now + lifetime,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!inserted) throw new Refusal('device_keys_used', 'These device keys were used before');
}

/** Makes the person active with one device, and ends any identity that they had. */
export async function startIdentity(
  services: EnrolmentServices,
  write: Write,
  { userId, device, genesis }: { userId: string; device: NewDevice; genesis: Uint8Array },
): Promise<void> {
  if (await isAdminOnly(services, write, device)) throw browserNotAllowed();
  for (const old of await devicesOf(write, userId)) await removeDevice(services, write, old);
  await noteRevokedDevices(write, userId);
  // Those devices signed nothing in the chain that starts here.
  await write.db
    .updateTable('devices')
    .set({ revokedAtChainLength: 0 })
    .where((row) => row.and({ workspaceId: write.workspaceId, userId }))
    .execute();
  const hadIdentity = await deleteIdentity(write, userId);

  await storeGenesis(write, { userId, deviceId: device.id, entry: genesis });
  await insertDevice(write, userId, device, 'active');
  await services.walls.change(write, [{ type: 'person.update', id: userId, status: 'active' }]);
  if (hadIdentity) await services.messaging.devices.identityReset(write, { userId });
  await services.messaging.devices.added(write, { userId, deviceId: device.id });
}

/** Lets in a device whose owner has proved who they are, and says what it may do. */
export async function admitDevice(
  services: EnrolmentServices,
  write: Write,
  person: Person,
  device: NewDevice,
): Promise<DeviceStatus> {
  const devices = await devicesOf(write, person.id);
  const active = devices.filter(({ status }) => status === 'active');
  const wouldBeConsole = await isAdminOnly(services, write, device);
  if (active.some(({ id }) => id === device.id)) {
    // A restored chain can hold a browser that the policy has not revoked.
    if (wouldBeConsole) throw browserNotAllowed();
    await describeRestoredDevice(write, device);
    return 'active';
  }

  const status = wouldBeConsole ? 'console' : 'pending';
  if (status === 'console' && person.role !== 'admin') throw browserNotAllowed();
  if (status === 'pending' && active.length === 0) {
    throw new Refusal(
      'invite_required',
      'No device is left to approve this one. Ask for an invite.',
    );
  }
  if (status === 'pending' && active.length >= MAX_DEVICES_PER_PERSON) throw tooManyDevices();

  const unchained = devices.filter(isUnchained);
  const earlier = unchained.filter(({ id }) => id === device.id);
  const displaced = unchained
    .filter(({ id }) => id !== device.id)
    .slice(0, 1 - MAX_UNCHAINED_DEVICES);
  for (const old of [...earlier, ...displaced]) await forgetDevice(services, write, old);
  await insertDevice(write, person.id, device, status);
  sendLive(write, { userIds: [person.id] }, { event: 'devices.changed' });
  return status;
}

export async function approve(
  services: DeviceServices,
  write: Write,
  approver: Pick<Caller, 'workspaceId' | 'userId' | 'deviceId'>,
  deviceId: string,
  { entry, handover, cursor }: EndpointInput<typeof approveDevice>['body'],
): Promise<void> {
  const { workspaceId, userId, deviceId: fromDeviceId } = approver;
  const device = await requireDevice(write, { userId, deviceId });
  if (hasExpired(device, write.now)) throw forbidden();
  if (!(await appendEntry(write, userId, { entry, kind: 'add', deviceId }))) return;
  if (device.status !== 'pending') throw forbidden();

  await services.messaging.devices.requireCaughtUp(write, { deviceId: fromDeviceId, cursor });
  await write.db
    .updateTable('devices')
    .set({ status: 'active', expiresAt: null })
    .where((row) => row.and({ workspaceId, id: deviceId }))
    .execute();
  await write.db
    .insertInto('handovers')
    .values({ workspaceId, deviceId, fromDeviceId, handover })
    .execute();
  await services.messaging.devices.added(write, { userId, deviceId });
}

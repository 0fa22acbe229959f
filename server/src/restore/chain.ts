/** Replays the device links and revocations that an account made after the backup. */
import { type ChainDevice, equalBytes, liveDevices } from '@bulkhead/crypto';
import { nodePrimitives } from '@bulkhead/crypto/adapters/node';
import type { EndpointInput } from '@bulkhead/protocol/endpoint';
import type { restoreChain } from '@bulkhead/protocol/restore';
import type { Write } from '../database/write.ts';
import { verified } from '../devices/chains.ts';
import { chainOf, devicesOf, revocationsIn } from '../devices/queries.ts';
import { type DeviceServices, removeDevice } from '../devices/removal.ts';
import type { DeviceRow } from '../devices/tables.ts';
import type { Caller } from '../http/access.ts';
import { forbidden } from '../walls/gate.ts';

/** A chain holds keys only. The device gives its own name and platform when it signs in. */
const UNDESCRIBED = { name: 'Restored device', platform: 'web' } as const;

export async function describeRestoredDevice(
  { db, workspaceId }: Write,
  { id, name, platform }: Pick<DeviceRow, 'id' | 'name' | 'platform'>,
): Promise<void> {
  await db
    .updateTable('devices')
    .set({ name, platform })
    .where((row) => row.and({ workspaceId, id, ...UNDESCRIBED }))
    .execute();
}

async function link(
  { messaging }: DeviceServices,
  write: Write,
  { id, userId, signingKey, agreementKey }: ChainDevice,
): Promise<void> {
  const { db, workspaceId, now } = write;
  const active = { status: 'active', expiresAt: null } as const;
  const keys = { signingKey, agreementKey };
  const linked = await db
    .insertInto('devices')
    .values({ id, workspaceId, userId, createdAt: now, ...keys, ...UNDESCRIBED, ...active })
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet(active)
        .where('devices.userId', '=', userId)
        .where('devices.status', '=', 'pending'),
    )
    .returning('id')
    .executeTakeFirst();
  if (!linked) throw forbidden();
  await messaging.devices.added(write, { userId, deviceId: id });
}

export async function adoptChain(
  services: DeviceServices,
  write: Write,
  { workspaceId, userId, deviceId }: Caller,
  { chain: offered, revoked: claimed }: EndpointInput<typeof restoreChain>['body'],
): Promise<void> {
  const stored = await chainOf(write, userId);
  const agrees = stored.every((entry, index) => equalBytes(entry, offered[index] ?? entry));
  if (!agrees || stored.length === 0) throw forbidden();
  const before = await devicesOf(write, userId);
  const revoked = [...revocationsIn(before), ...claimed];
  const missing = offered.slice(stored.length).map((entry) => Uint8Array.from(entry));
  const owner = { workspaceId, userId };
  const chain = await verified(nodePrimitives, owner, [...stored, ...missing], { revoked });
  const liveIds = liveDevices(chain, revoked).map(({ id }) => id);
  if (!liveIds.includes(deviceId)) throw forbidden();

  for (const [offset, entry] of missing.entries()) {
    const row = { ...owner, position: stored.length + offset, entry };
    await write.db.insertInto('chainEntries').values(row).execute();
  }
  for (const device of chain.devices) {
    if (device.addedAt >= stored.length) await link(services, write, device);
  }
  for (const device of await devicesOf(write, userId)) {
    const isRevoked = device.status === 'active' && !liveIds.includes(device.id);
    if (isRevoked) await removeDevice(services, write, device);
  }
}

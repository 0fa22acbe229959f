/** A send must carry exactly one envelope for each device that is owed one. */
import { Refusal } from '@bulkhead/protocol/errors';
import type { Envelope, StaleDevices } from '@bulkhead/protocol/frames';
import type { Write } from '../database/write.ts';
import { ownersOf } from '../mailbox/owners.ts';

export const staleDevicesRefusal = (details: StaleDevices): Refusal =>
  new Refusal('stale_devices', 'The devices of some recipients have changed.', details);

export interface Owed {
  /** By device. It may include the sending device, which is owed nothing. */
  owners: ReadonlyMap<string, string>;
  senderDeviceId: string;
  /** The people whom the refusal may name. */
  memberIds: ReadonlySet<string>;
}

export async function requireExactDevices(
  write: Write,
  envelopes: readonly Envelope[],
  { owners, senderDeviceId, memberIds }: Owed,
): Promise<void> {
  const addressed = new Set<string>();
  const extra: string[] = [];
  for (const [deviceId] of envelopes) {
    addressed.add(deviceId);
    if (deviceId === senderDeviceId || !owners.has(deviceId)) extra.push(deviceId);
  }
  if (addressed.size < envelopes.length) {
    throw new Refusal('invalid_request', 'Two envelopes are for the same device.');
  }
  const owedCount = owners.size - (owners.has(senderDeviceId) ? 1 : 0);
  if (extra.length === 0 && addressed.size === owedCount) return;

  const missing = [...owners.keys()].filter((id) => id !== senderDeviceId && !addressed.has(id));
  const extraOwners = await ownersOf(write, extra);
  const userIds = new Set([
    ...missing.flatMap((id) => owners.get(id) ?? []),
    ...[...extraOwners.values()].map(({ userId }) => userId).filter((id) => memberIds.has(id)),
  ]);
  throw staleDevicesRefusal({ userIds: [...userIds], missing, extra });
}

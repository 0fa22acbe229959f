import { isOneOf } from '../database/bulk.ts';
import type { Write } from '../database/write.ts';
import type { DeviceRow } from '../devices/tables.ts';

export type DeviceOwner = Pick<DeviceRow, 'userId' | 'status'>;

/** By device id. Devices of other workspaces are left out, like invented ones. */
export async function ownersOf(
  write: Write,
  deviceIds: Iterable<string>,
): Promise<Map<string, DeviceOwner>> {
  const rows = await write.db
    .selectFrom('devices')
    .select(['id', 'userId', 'status', 'workspaceId'])
    // Found by id alone: given the workspace too, SQLite would walk all of its devices.
    .where(isOneOf(write, 'id', deviceIds))
    .execute();
  const ours = rows.filter(({ workspaceId }) => workspaceId === write.workspaceId);
  return new Map(ours.map((row) => [row.id, row]));
}

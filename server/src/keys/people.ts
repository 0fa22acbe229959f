/** People's names and device chains, for those who may see them. */
import type { PersonKeys } from '@bulkhead/protocol/people';
import { isOneOf } from '../database/bulk.ts';
import type { Source } from '../database/write.ts';
import type { Caller } from '../http/access.ts';
import { loadDevices } from '../mailbox/routing.ts';
import type { Services } from '../services.ts';
import { maySeeKeys } from '../walls/gate.ts';

export async function loadChains(
  source: Source,
  workspaceId: string,
  userIds: readonly string[],
): Promise<Map<string, Uint8Array[]>> {
  const rows = await source.db
    .selectFrom('chainEntries')
    .select(['userId', 'entry'])
    .where('workspaceId', '=', workspaceId)
    .where(isOneOf(source, 'userId', userIds))
    .orderBy('userId')
    .orderBy('position')
    .execute();
  const chains = new Map(userIds.map((userId): [string, Uint8Array[]] => [userId, []]));
  for (const { userId, entry } of rows) chains.get(userId)?.push(entry);
  return chains;
}

/** Leaves out whoever the caller may not see, as it does an invented id. */
export async function keysOfPeople(
  { database, walls }: Pick<Services, 'database' | 'walls'>,
  { workspaceId, userId: callerId }: Caller,
  userIds: readonly string[],
): Promise<PersonKeys[]> {
  const organisation = await walls.current(workspaceId);
  const visibleIds = [...new Set(userIds)].filter((id) => maySeeKeys(organisation, callerId, id));
  const source = { db: database.read, engine: database.engine };
  const revoked = await source.db
    .selectFrom('devices')
    .select(['userId', 'id', 'revokedAt', 'revokedAtChainLength'])
    .where('workspaceId', '=', workspaceId)
    .where(isOneOf(source, 'userId', visibleIds))
    .where('status', '=', 'revoked')
    .execute();
  // Chains only grow, so one that is read last holds every device and revocation read before it.
  const devices = await loadDevices(source, workspaceId, visibleIds);
  const chains = await loadChains(source, workspaceId, visibleIds);
  const revokedByUser = Map.groupBy(revoked, ({ userId }) => userId);

  return organisation.people.getAll(visibleIds).map(({ id, displayName, status }) => ({
    userId: id,
    displayName,
    chain: chains.get(id) ?? [],
    revoked: (revokedByUser.get(id) ?? []).map((device) => ({
      deviceId: device.id,
      at: device.revokedAt ?? 0,
      chainLength: device.revokedAtChainLength ?? 0,
    })),
    deviceIds: status === 'active' ? (devices.get(id)?.reachable ?? []) : [],
  }));
}

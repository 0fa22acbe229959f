import { broadcastReaches } from '@bulkhead/protocol/reach';
import { isOneOf } from '../database/bulk.ts';
import type { Source } from '../database/write.ts';
import type { Organisation } from '../walls/organisation.ts';

/** The groups that each of these broadcasts was sent to. */
export async function loadBroadcastTargets(
  source: Source,
  keys: Iterable<string>,
): Promise<Map<string, string[]>> {
  const rows = await source.db
    .selectFrom('broadcasts')
    .select(['key', 'groupIds'])
    .where(isOneOf(source, 'key', keys))
    .execute();
  return new Map(rows.map(({ key, groupIds }) => [key, groupIds.split(' ')]));
}

/** The sender is, for the sake of their other devices. */
export const isInAudience = (
  organisation: Organisation,
  senderId: string,
  userId: string,
  groupIds: readonly string[],
): boolean => userId === senderId || broadcastReaches(organisation, senderId, userId, groupIds);

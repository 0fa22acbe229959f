import { bulkInsert, isOneOf } from '../database/bulk.ts';
import type { Write } from '../database/write.ts';
import type { Route, Routing } from '../mailbox/routing.ts';

/** Adds people to an audience, or fills in the devices of those already in it. */
export const saveAudience = bulkInsert(
  'audiences',
  { workspaceId: 'text', audienceId: 'text', userId: 'text', deviceIds: 'text' },
  {
    onConflict:
      'on conflict ("audienceId", "userId") do update set "deviceIds" = excluded."deviceIds"',
  },
);

export async function storeAudienceOf(write: Write, routing: Routing, route: Route): Promise<void> {
  const { workspaceId } = write;
  const { audienceId } = route;
  const rows = [...route.devicesByUser].map(([userId, deviceIds]) => ({
    workspaceId,
    audienceId,
    userId,
    deviceIds: deviceIds.join(' '),
  }));
  await saveAudience(write, rows);
  route.audienceIsStored = true;
  routing.forgetOnRollback(write);
}

export interface Recipient {
  audienceId: string;
  userId: string;
  deviceIds: string[];
}

export async function loadRecipients(
  write: Write,
  audienceIds: Iterable<string>,
  userIds?: Iterable<string>,
): Promise<Recipient[]> {
  const rows = await write.db
    .selectFrom('audiences')
    .select(['audienceId', 'userId', 'deviceIds'])
    .where(isOneOf(write, 'audienceId', audienceIds))
    .$if(userIds !== undefined, (query) => query.where(isOneOf(write, 'userId', userIds ?? [])))
    .execute();
  return rows.map((row) => ({ ...row, deviceIds: row.deviceIds ? row.deviceIds.split(' ') : [] }));
}

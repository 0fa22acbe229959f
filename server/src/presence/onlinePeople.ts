/** Who is online and when they were last seen, kept only in the standard metadata mode. */
import type { Presence } from '@bulkhead/protocol/frames';
import { topic } from '../cluster/bus.ts';
import { bulkInsert, isOneOf } from '../database/bulk.ts';
import type { Source, Write } from '../database/write.ts';
import type { Caller } from '../http/access.ts';

export const RENEW_EVERY_MS = 30_000;
/** A node that has missed this many renewals has died, and its people count as offline. */
export const STALE_AFTER_MS = 3 * RENEW_EVERY_MS;

export const PRESENCE_CHANGED = topic<{ workspaceId: string; userIds: string[] }>(
  'presence.changed',
);

const insertOnline = bulkInsert('onlinePeople', {
  workspaceId: 'text',
  userId: 'text',
  nodeId: 'text',
  renewedAt: 'bigint',
});

/** Records that these devices were just seen, and which of their owners are on this node. */
export async function recordPresence(
  write: Write,
  nodeId: string,
  seen: readonly Caller[],
  isHere: (userId: string) => boolean,
): Promise<void> {
  const { db, workspaceId, now } = write;
  const userIds = [...new Set(seen.map(({ userId }) => userId))];
  const were = await db
    .deleteFrom('onlinePeople')
    .where('workspaceId', '=', workspaceId)
    .where(isOneOf(write, 'userId', userIds))
    .where('nodeId', '=', nodeId)
    .returning('userId')
    .execute();
  await insertOnline(
    write,
    userIds.filter(isHere).map((userId) => ({ workspaceId, userId, nodeId, renewedAt: now })),
  );
  await db
    .updateTable('devices')
    .set({ lastSeenAt: now })
    .where(
      isOneOf(
        write,
        'id',
        seen.map(({ deviceId }) => deviceId),
      ),
    )
    .where('status', '=', 'active')
    .execute();
  const wereHere = new Set(were.map(({ userId }) => userId));
  const changedIds = userIds.filter((userId) => wereHere.has(userId) !== isHere(userId));
  if (changedIds.length > 0) write.publish(PRESENCE_CHANGED, { workspaceId, userIds: changedIds });
}

export async function readPresence(
  { db }: Pick<Source, 'db'>,
  workspaceId: string,
  userId: string,
): Promise<Presence> {
  const online = await db
    .selectFrom('onlinePeople')
    .select('nodeId')
    .where('workspaceId', '=', workspaceId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  const { lastSeenAt } = await db
    .selectFrom('devices')
    .select((row) => row.fn.max('lastSeenAt').as('lastSeenAt'))
    .where('workspaceId', '=', workspaceId)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  return { online: online !== undefined, lastSeenAt };
}

export async function erasePresence({ db, workspaceId }: Write): Promise<void> {
  await db.deleteFrom('onlinePeople').where('workspaceId', '=', workspaceId).execute();
  await db
    .updateTable('devices')
    .set({ lastSeenAt: null })
    .where('workspaceId', '=', workspaceId)
    .execute();
}

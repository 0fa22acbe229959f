/** An attachment goes in two steps: a write makes it unreadable, and then its blob is removed. */
import type { ExpressionBuilder, ExpressionWrapper, SqlBool } from 'kysely';
import pLimit from 'p-limit';
import { isOneOf } from '../database/bulk.ts';
import type { Tables } from '../database/schema.ts';
import type { Write } from '../database/write.ts';
import type { TimedJob } from '../jobs/scheduler.ts';
import type { CoreServices } from '../services.ts';

/** Nothing is served after its time, so this only bounds how long a blob stays on the disk. */
const SWEEP_EVERY_MS = 5000;
/** The other timed jobs wait for a sweep. */
const BLOBS_PER_SWEEP = 5000;
const BLOBS_AT_ONCE = 16;

type Store = Pick<CoreServices, 'database' | 'blobs'>;
type Filter = (
  row: ExpressionBuilder<Tables, 'attachments'>,
) => ExpressionWrapper<Tables, 'attachments', SqlBool>;

/** Returns their ids. The sweep removes whichever of their blobs the caller does not. */
export async function dropAttachments(write: Write, filter: Filter): Promise<string[]> {
  const dropped = await write.db
    .updateTable('attachments')
    .set({ state: 'dropped', uploaderId: null, chatId: null, messageId: null, dropAt: 0 })
    .where('workspaceId', '=', write.workspaceId)
    .where(filter)
    .returning('id')
    .execute();
  const ids = dropped.map(({ id }) => id);
  await write.db
    .deleteFrom('attachmentReaders')
    .where(isOneOf(write, 'attachmentId', ids))
    .execute();
  return ids;
}

export async function removeBlobs(
  { database, blobs }: Store,
  workspaceId: string,
  droppedIds: readonly string[],
): Promise<void> {
  await pLimit(BLOBS_AT_ONCE).map(droppedIds, (id) => blobs.remove(id));
  await database.write(workspaceId, (write) =>
    write.db
      .deleteFrom('attachments')
      .where('workspaceId', '=', workspaceId)
      .where(isOneOf(write, 'id', droppedIds))
      .execute(),
  );
}

async function sweep(store: Store, now: number): Promise<void> {
  const { database } = store;
  const due = await database.read
    .selectFrom('attachments')
    .select(['id', 'workspaceId'])
    .where('dropAt', '<=', now)
    .limit(BLOBS_PER_SWEEP)
    .execute();
  for (const [workspaceId, rows] of Map.groupBy(due, (row) => row.workspaceId)) {
    const ids = rows.map(({ id }) => id);
    // Asked again, because a message may have claimed one since the read.
    const dropped = await database.write(workspaceId, (write) =>
      dropAttachments(write, (row) =>
        row.and([row('dropAt', '<=', now), isOneOf(write, 'id', ids)]),
      ),
    );
    await removeBlobs(store, workspaceId, dropped);
  }
}

/** Expired files, uploads that no message named, and whatever a crash or an outage left behind. */
export const attachmentSweep = (store: Store): TimedJob => ({
  name: 'attachments',
  everyMs: SWEEP_EVERY_MS,
  run: (now) => sweep(store, now),
});

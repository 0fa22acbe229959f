/** Each person's call history, which lets a device learn of calls it was offline for. */
import type { CallRecord } from '@bulkhead/protocol/calls';
import { CALL_HISTORY_LENGTH, CALL_HISTORY_LIFETIME_MS } from '@bulkhead/protocol/limits/calls';
import { WHOLE_SERVER, type Database } from '../database/database.ts';
import { isOneOf } from '../database/bulk.ts';
import type { Write } from '../database/write.ts';
import type { TimedJob } from '../jobs/scheduler.ts';
import type { OrganisationChange } from '../walls/change.ts';
import { forbidden } from '../walls/gate.ts';
import type { Organisation } from '../walls/organisation.ts';
import type { Announcement } from './switchboard.ts';

const HOUR_MS = 3_600_000;

const keepsHistory = ({ policy }: Organisation): boolean => policy.metadataMode !== 'none';

export async function saveHistory(
  { db, workspaceId, now }: Write,
  organisation: Organisation,
  announcements: readonly Announcement[],
): Promise<void> {
  const rows = announcements
    .filter(
      ({ userId, state }) => !state.open && organisation.people.get(userId)?.status !== 'removed',
    )
    .map(({ userId, state }) => ({
      workspaceId,
      userId,
      callId: state.callId,
      savedAt: now,
      record: JSON.stringify(state.record),
    }));
  if (rows.length === 0 || !keepsHistory(organisation)) return;
  await db
    .insertInto('callHistory')
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(['workspaceId', 'userId', 'callId']).doUpdateSet((row) => ({
        savedAt: now,
        record: row.ref('excluded.record'),
      })),
    )
    .execute();
  for (const userId of new Set(rows.map((row) => row.userId))) {
    const theirs = { workspaceId, userId };
    const kept = db
      .selectFrom('callHistory')
      .select('callId')
      .where((row) => row.and(theirs))
      .orderBy('savedAt', 'desc')
      .limit(CALL_HISTORY_LENGTH);
    await db
      .deleteFrom('callHistory')
      .where((row) => row.and(theirs))
      .where('callId', 'not in', kept)
      .execute();
  }
}

export async function readHistory(
  { db, workspaceId }: Write,
  userId: string,
  since: number,
): Promise<CallRecord[]> {
  const rows = await db
    .selectFrom('callHistory')
    .select('record')
    .where('workspaceId', '=', workspaceId)
    .where('userId', '=', userId)
    .where('savedAt', '>=', since)
    .orderBy('savedAt', 'desc')
    .limit(CALL_HISTORY_LENGTH)
    .execute();
  return rows.map(({ record }) => JSON.parse(record) as CallRecord);
}

/** A caller chooses the id, and an earlier call's would replace what these people have of that one. */
export async function requireUnusedCallId(
  write: Write,
  userIds: readonly string[],
  { callId, startedAt }: { callId: string; startedAt: number | null },
): Promise<void> {
  if (userIds.length === 0) return;
  const rows = await write.db
    .selectFrom('callHistory')
    .select('record')
    .where((row) => row.and({ workspaceId: write.workspaceId, callId }))
    .where(isOneOf(write, 'userId', userIds))
    .execute();
  if (rows.some(({ record }) => (JSON.parse(record) as CallRecord).startedAt !== startedAt)) {
    throw forbidden();
  }
}

export async function eraseHistoryOf({ db, workspaceId }: Write, userId: string): Promise<void> {
  await db
    .deleteFrom('callHistory')
    .where('workspaceId', '=', workspaceId)
    .where('userId', '=', userId)
    .execute();
}

/** Erases everyone's when the metadata mode becomes none, and a person's when they are removed. */
export async function eraseHistoryAfter(
  write: Write,
  { before, after, people }: OrganisationChange,
): Promise<void> {
  if (keepsHistory(before) && !keepsHistory(after)) {
    await write.db.deleteFrom('callHistory').where('workspaceId', '=', write.workspaceId).execute();
  }
  for (const person of people) {
    if (person.after.status === 'removed') await eraseHistoryOf(write, person.id);
  }
}

export const historyExpiryJob = (database: Database): TimedJob => ({
  name: 'calls.expireHistory',
  everyMs: HOUR_MS,
  async run(now) {
    await database.write(WHOLE_SERVER, ({ db }) =>
      db
        .deleteFrom('callHistory')
        .where('savedAt', '<', now - CALL_HISTORY_LIFETIME_MS)
        .execute(),
    );
  },
});

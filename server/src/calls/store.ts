/** The queries for live calls. A call's rows are deleted when it ends. */
import { isPresent } from '@bulkhead/protocol/calls';
import type { Queries } from '../database/schema.ts';
import type { Write } from '../database/write.ts';
import type { LiveCall } from './liveCall.ts';
import type { Changes } from './switchboard.ts';

/** The call of that id, if any, and every call in which one of those people has a seat. */
export type CallScope = { callId: string | null; userIds: readonly string[] } | 'workspace';

export async function loadCalls(
  { db, workspaceId }: { db: Queries; workspaceId: string },
  scope: CallScope,
): Promise<LiveCall[]> {
  let query = db.selectFrom('liveCalls').select('call').where('workspaceId', '=', workspaceId);
  if (scope !== 'workspace') {
    const { callId, userIds } = scope;
    const seated = db
      .selectFrom('liveCallSeats')
      .select('callId')
      .where('workspaceId', '=', workspaceId)
      .where('userId', 'in', userIds);
    query = query.where((row) =>
      row.or([
        ...(callId === null ? [] : [row('id', '=', callId)]),
        ...(userIds.length === 0 ? [] : [row('id', 'in', seated)]),
      ]),
    );
  }
  return (await query.execute()).map(({ call }) => JSON.parse(call) as LiveCall);
}

export async function storeCalls({ db, workspaceId }: Write, changes: Changes): Promise<void> {
  const { saved, ended } = changes;
  const ids = [...saved, ...ended].map(({ id }) => id);
  if (ids.length === 0) return;
  await db
    .deleteFrom('liveCalls')
    .where('workspaceId', '=', workspaceId)
    .where('id', 'in', ids)
    .execute();
  await db
    .deleteFrom('liveCallSeats')
    .where('workspaceId', '=', workspaceId)
    .where('callId', 'in', ids)
    .execute();
  for (const call of saved) {
    const dueAt = Math.min(...call.seats.filter(isPresent).map((seat) => seat.dueAt));
    await db
      .insertInto('liveCalls')
      .values({ workspaceId, id: call.id, dueAt, call: JSON.stringify(call) })
      .execute();
    await db
      .insertInto('liveCallSeats')
      .values(
        call.seats.map(({ userId, deviceId }) => ({
          workspaceId,
          userId,
          callId: call.id,
          deviceId,
        })),
      )
      .execute();
  }
}

export async function workspacesWithCallsDue(db: Queries, now: number): Promise<string[]> {
  const rows = await db
    .selectFrom('liveCalls')
    .select('workspaceId')
    .distinct()
    .where('dueAt', '<=', now)
    .execute();
  return rows.map(({ workspaceId }) => workspaceId);
}

/** Devices that are in a call although they have been revoked or signed out. */
export async function cutOffDevices(
  db: Queries,
): Promise<{ workspaceId: string; deviceId: string }[]> {
  return db
    .selectFrom('liveCallSeats as seats')
    .leftJoin('devices', 'devices.id', 'seats.deviceId')
    .leftJoin('tokens', 'tokens.deviceId', 'seats.deviceId')
    .select(['seats.workspaceId', 'seats.deviceId'])
    .where('seats.deviceId', 'is not', null)
    .where((row) =>
      row.or([
        row('devices.status', 'is distinct from', 'active'),
        row('tokens.voided', 'is distinct from', 0),
      ]),
    )
    .$narrowType<{ deviceId: string }>()
    .execute();
}

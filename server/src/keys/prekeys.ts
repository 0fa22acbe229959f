/** Each device's stock of prekeys. They are signed by the device, and checked by whoever claims one. */
import type { EndpointInput, EndpointOutput } from '@bulkhead/protocol/endpoint';
import { LOW_ONE_TIME_PREKEYS, MAX_ONE_TIME_PREKEYS } from '@bulkhead/protocol/limits/messages';
import {
  ONE_TIME_PREKEYS_PER_CLAIMANT,
  PREKEY_CLAIM_WINDOW_MS,
} from '@bulkhead/protocol/limits/traffic';
import type { claimPrekeys, uploadPrekeys } from '@bulkhead/protocol/people';
import { spendAllowances } from '../database/allowances.ts';
import { isOneOf } from '../database/bulk.ts';
import type { Write } from '../database/write.ts';
import type { Caller } from '../http/access.ts';
import { ownersOf } from '../mailbox/owners.ts';
import type { Routing } from '../mailbox/routing.ts';
import { sendLive } from '../socket/live.ts';
import { forbidden, requirePrekeyAccess } from '../walls/gate.ts';
import type { Organisation } from '../walls/organisation.ts';

type Claimed = EndpointOutput<typeof claimPrekeys>['prekeys'];

async function stocksOf(write: Write, deviceIds: readonly string[]): Promise<Map<string, number>> {
  const rows = await write.db
    .selectFrom('oneTimePrekeys')
    .select((row) => ['deviceId', row.fn.countAll<number>().as('count')])
    .where(isOneOf(write, 'deviceId', deviceIds))
    .where('bytes', 'is not', null)
    .groupBy('deviceId')
    .execute();
  return new Map(rows.map(({ deviceId, count }) => [deviceId, count]));
}

export const countOneTimePrekeys = async (write: Write, deviceId: string): Promise<number> =>
  (await stocksOf(write, [deviceId])).get(deviceId) ?? 0;

/** One-time prekeys beyond the full stock are not kept. Returns the stock. */
export async function storePrekeys(
  write: Write,
  routing: Routing,
  { workspaceId, userId, deviceId }: Caller,
  { fallback, oneTime }: EndpointInput<typeof uploadPrekeys>['body'],
): Promise<number> {
  const { db, now } = write;
  if (fallback) {
    const replaced = await db
      .deleteFrom('fallbackPrekeys')
      .where('deviceId', '=', deviceId)
      .returning('id')
      .execute();
    await db
      .insertInto('fallbackPrekeys')
      .values({ workspaceId, deviceId, ...fallback })
      .execute();
    if (replaced.length === 0) routing.devicesChanged(write, userId);
  }
  const room = MAX_ONE_TIME_PREKEYS - (await countOneTimePrekeys(write, deviceId));
  const known = await db
    .selectFrom('oneTimePrekeys')
    .select('id')
    .where('deviceId', '=', deviceId)
    .execute();
  const fresh = new Map(oneTime.map((prekey) => [prekey.id, prekey]));
  for (const { id } of known) fresh.delete(id);
  const rows = [...fresh.values()]
    .slice(0, room)
    .map((prekey) => ({ workspaceId, deviceId, uploadedAt: now, ...prekey }));
  if (rows.length > 0) await db.insertInto('oneTimePrekeys').values(rows).execute();
  return MAX_ONE_TIME_PREKEYS - room + rows.length;
}

async function takeOneTimePrekeys(write: Write, deviceIds: readonly string[]): Promise<Claimed> {
  const { db } = write;
  // Each statement repeats it. Given only the pairs, SQLite would read every device's prekeys.
  const isAsked = isOneOf(write, 'deviceId', deviceIds);
  const firstOfEach = db
    .selectFrom('oneTimePrekeys')
    .select((row) => ['deviceId', row.fn.min('id').as('id')])
    .where(isAsked)
    .where('bytes', 'is not', null)
    .groupBy('deviceId')
    .$asTuple('deviceId', 'id');
  const taken = await db
    .selectFrom('oneTimePrekeys')
    .select(['deviceId', 'id', 'bytes'])
    .where(isAsked)
    .where((row) => row(row.refTuple('deviceId', 'id'), 'in', firstOfEach))
    .$narrowType<{ bytes: Uint8Array }>()
    .execute();
  await db
    .updateTable('oneTimePrekeys')
    .set({ bytes: null })
    .where(isAsked)
    .where((row) => row(row.refTuple('deviceId', 'id'), 'in', firstOfEach))
    .execute();

  const stocks = await stocksOf(write, deviceIds);
  for (const { deviceId } of taken) {
    const oneTimePrekeys = stocks.get(deviceId) ?? 0;
    if (oneTimePrekeys >= LOW_ONE_TIME_PREKEYS) continue;
    sendLive(write, { deviceIds: [deviceId] }, { event: 'prekeys.low', oneTimePrekeys });
  }
  return taken.map(({ deviceId, ...prekey }) => ({ deviceId, prekey }));
}

/**
 * Someone who keeps asking for one device's prekeys gets only its fallback, so that they cannot use
 * up its stock. They are never refused, because that device's owner can make them ask.
 */
export async function claimPrekeysOf(
  write: Write,
  organisation: Organisation,
  callerId: string,
  deviceIds: readonly string[],
): Promise<Claimed> {
  const owners = await ownersOf(write, deviceIds);
  const liveIds = [...new Set(deviceIds)].filter((deviceId) => {
    const owner = owners.get(deviceId);
    if (!owner || (owner.status === 'pending' && owner.userId !== callerId)) throw forbidden();
    requirePrekeyAccess(organisation, callerId, owner.userId);
    return owner.status !== 'revoked';
  });
  const fallbacks = await write.db
    .selectFrom('fallbackPrekeys')
    .select(['deviceId', 'id', 'bytes'])
    .where(isOneOf(write, 'deviceId', liveIds))
    .execute();

  const keyOf = (deviceId: string): string => `prekeys ${callerId} ${deviceId}`;
  const readyIds = fallbacks.map(({ deviceId }) => deviceId);
  const uses = await spendAllowances(write, readyIds.map(keyOf), {
    limit: Infinity,
    windowMs: PREKEY_CLAIM_WINDOW_MS,
  });
  const oneTime = await takeOneTimePrekeys(
    write,
    readyIds.filter(
      (deviceId) => (uses.get(keyOf(deviceId)) ?? 0) <= ONE_TIME_PREKEYS_PER_CLAIMANT,
    ),
  );
  const claimed = [
    ...fallbacks.map(({ deviceId, ...prekey }) => ({ deviceId, prekey })),
    ...oneTime,
  ];
  return [...new Map(claimed.map((claim) => [claim.deviceId, claim])).values()];
}

export async function deletePrekeys({ db }: Write, deviceId: string): Promise<void> {
  await db.deleteFrom('fallbackPrekeys').where('deviceId', '=', deviceId).execute();
  await db.deleteFrom('oneTimePrekeys').where('deviceId', '=', deviceId).execute();
}

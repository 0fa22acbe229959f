import { DAY_MS, MINUTE_MS } from '@bulkhead/protocol/limits/units';
import type { Database } from '../database/database.ts';
import type { Write } from '../database/write.ts';
import { dropSomeMail } from '../mailbox/dropping.ts';
import type { Routing } from '../mailbox/routing.ts';
import { forgetMessages } from '../messages/ledger.ts';
import { RENEW_EVERY_MS } from '../presence/onlinePeople.ts';
import type { Services } from '../services.ts';
import type { TimedJob } from './scheduler.ts';

/** Nothing is delivered after its expiry, so this only bounds how long it stays on the disk. */
const SWEEP_EVERY_MS = 5000;
const MESSAGES_PER_WRITE = 1000;
const ROWS_PER_STRETCH = 5000;
/** Long past any retry of the upload that brought it. */
const SPENT_PREKEY_MS = 7 * DAY_MS;

async function forgetSomeExpired(write: Write, now: number): Promise<boolean> {
  const due = await write.db
    .selectFrom('messages')
    .select('key')
    .where('sweepAt', '<=', now)
    .where('workspaceId', '=', write.workspaceId)
    .limit(MESSAGES_PER_WRITE)
    .execute();
  await forgetMessages(
    write,
    due.map(({ key }) => key),
  );
  return due.length === MESSAGES_PER_WRITE;
}

/** In many short writes, so that messages keep moving. Envelopes go first: their senders must be told. */
async function sweepThrough(database: Database, routing: Routing, now: number): Promise<boolean> {
  const { read } = database;
  const due = await read
    .selectFrom('mail')
    .select('workspaceId')
    .where('dropAt', '<=', now)
    .union(read.selectFrom('parcels').select('workspaceId').where('dropAt', '<=', now))
    .union(read.selectFrom('messages').select('workspaceId').where('sweepAt', '<=', now))
    .execute();
  for (const { workspaceId } of due) {
    const dropSome = (write: Write): Promise<boolean> =>
      dropSomeMail(write, routing, (row) => row('dropAt', '<=', now), 'expired');
    while (await database.write(workspaceId, dropSome));
    while (await database.write(workspaceId, (write) => forgetSomeExpired(write, now)));
  }
  return due.length > 0;
}

/** The time by which a stretch's worth of rows have fallen due. */
async function endOfStretch({ read }: Database, now: number): Promise<number> {
  const mail = read.selectFrom('mail').select('dropAt as at').where('dropAt', '<=', now);
  const messages = read.selectFrom('messages').select('sweepAt as at').where('sweepAt', '<=', now);
  const ends = [
    await mail.orderBy('at').limit(1).offset(ROWS_PER_STRETCH).executeTakeFirst(),
    await messages.orderBy('at').limit(1).offset(ROWS_PER_STRETCH).executeTakeFirst(),
  ];
  return Math.min(...ends.map((end) => end?.at ?? now));
}

/** A backlog goes oldest first, or each workspace would step over all that the others have due. */
async function sweepExpired(database: Database, routing: Routing, now: number): Promise<void> {
  let hasSwept = false;
  for (let through = -1; through < now;) {
    through = await endOfStretch(database, now);
    if (await sweepThrough(database, routing, through)) hasSwept = true;
  }
  if (hasSwept) await database.checkpoint();
}

async function removeLeftovers(write: Write, routing: Routing): Promise<void> {
  const { db, workspaceId, now } = write;
  const ours = ['workspaceId', '=', workspaceId] as const;
  await db
    .deleteFrom('deliveryFaults')
    .where(...ours)
    .where('forgetAt', '<=', now)
    .execute();
  const deviceIds = db
    .selectFrom('devices')
    .select('id')
    .where(...ours);
  for (const table of ['fallbackPrekeys', 'oneTimePrekeys'] as const) {
    await db
      .deleteFrom(table)
      .where(...ours)
      .where('deviceId', 'not in', deviceIds)
      .execute();
  }
  await db
    .deleteFrom('oneTimePrekeys')
    .where(...ours)
    .where('bytes', 'is', null)
    .where('uploadedAt', '<=', now - SPENT_PREKEY_MS)
    .execute();
  const unused = db
    .selectFrom('audiences')
    .select('audienceId')
    .where(...ours)
    .except(
      db
        .selectFrom('messages')
        .select('audienceId')
        .where(...ours)
        .$narrowType<{ audienceId: string }>(),
    );
  const { numDeletedRows } = await db
    .deleteFrom('audiences')
    .where('audienceId', 'in', unused)
    .executeTakeFirst();
  if (numDeletedRows > 0) routing.audiencesRemoved(write);
}

async function removeSpentAllowances(database: Database, now: number): Promise<void> {
  const isOver = ['resetsAt', '<=', now] as const;
  const due = await database.read
    .selectFrom('allowances')
    .select('workspaceId')
    .distinct()
    .where(...isOver)
    .execute();
  for (const { workspaceId } of due) {
    await database.write(workspaceId, ({ db }) =>
      db
        .deleteFrom('allowances')
        .where('workspaceId', '=', workspaceId)
        .where(...isOver)
        .execute(),
    );
  }
}

export function messagingJobs({
  database,
  messaging,
}: Pick<Services, 'database' | 'messaging'>): TimedJob[] {
  const { routing, presence } = messaging;
  return [
    { name: 'expiry', everyMs: SWEEP_EVERY_MS, run: (now) => sweepExpired(database, routing, now) },
    { name: 'presence', everyMs: RENEW_EVERY_MS, run: (now) => presence.removeStale(now) },
    { name: 'allowances', everyMs: MINUTE_MS, run: (now) => removeSpentAllowances(database, now) },
    {
      name: 'leftovers',
      everyMs: DAY_MS,
      async run() {
        for (const { id } of await database.read.selectFrom('workspaces').select('id').execute()) {
          await database.write(id, (write) => removeLeftovers(write, routing));
        }
      },
    },
    { name: 'vacuum', everyMs: 7 * DAY_MS, run: () => database.vacuum() },
    { name: 'checkpoint', everyMs: MINUTE_MS, run: () => database.checkpoint() },
  ];
}

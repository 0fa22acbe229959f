/** Removes acknowledged mail, and tells each sender what was delivered and what would not decrypt. */
import { unpackTrusted } from '@bulkhead/protocol/framing';
import type { Mail } from '@bulkhead/protocol/mail';
import { CompiledQuery } from 'kysely';
import { isOneOf } from '../database/bulk.ts';
import type { Write } from '../database/write.ts';
import type { Caller } from '../http/access.ts';
import { recordFaults } from '../messages/faults.ts';
import { messageKey } from '../messages/ledger.ts';
import { openParcels, takeFromParcels } from './parcels.ts';
import { post } from './post.ts';
import { type Deliveries, postReceipts } from './receipts.ts';
import type { Routing } from './routing.ts';
import { MESSAGE_LABEL } from './rows.ts';

export interface Acknowledgement {
  caller: Caller;
  /** Everything up to here is known to be gone, which spares PostgreSQL a walk over dead rows. */
  after: number;
  cursor: number;
  failed: readonly number[];
}

interface Removed {
  deviceId: string;
  /** Null unless it was a message. */
  label: string | null;
}

const RETURNED = `returning "deviceId", ${MESSAGE_LABEL} as label`;
/** Each takes a JSON array of [deviceId, after, cursor], and finds every range by the key. */
const REMOVE_RANGES = {
  sqlite: `delete from mail where rowid in (
    select mail.rowid from json_each(?) as ack cross join mail
    where "deviceId" = ack.value ->> 0 and seq > ack.value ->> 1 and seq <= ack.value ->> 2
  ) ${RETURNED}`,
  postgres: `delete from mail where ctid = any(array(
    select found.ctid from jsonb_array_elements($1) as ack, lateral (
      select ctid from mail where "deviceId" = ack ->> 0
      and seq > (ack ->> 1)::bigint and seq <= (ack ->> 2)::bigint offset 0
    ) as found
  )) ${RETURNED}`,
};

export async function acknowledgeMail(
  write: Write,
  routing: Routing,
  acknowledgements: readonly Acknowledgement[],
): Promise<void> {
  const failures = acknowledgements.filter(({ failed }) => failed.length > 0);
  if (failures.length > 0) await openParcels(write);
  for (const failure of failures) await reportFailures(write, routing, failure);

  const cursors = new Map<string, number>();
  const owners = new Map<string, string>();
  for (const {
    caller: { deviceId, userId },
    cursor,
  } of acknowledgements) {
    cursors.set(deviceId, Math.max(cursor, cursors.get(deviceId) ?? 0));
    owners.set(deviceId, userId);
  }
  const deliveries: Deliveries = new Map();
  function note(label: string | null, deviceId: string): void {
    const userId = owners.get(deviceId);
    if (!label || !userId) return;
    const userIds = deliveries.get(label);
    if (userIds) userIds.add(userId);
    else deliveries.set(label, new Set([userId]));
  }
  for (const { label, deviceId } of await removeRows(write, acknowledgements))
    note(label, deviceId);
  for (const { label, deviceIds } of await takeFromParcels(write, cursors)) {
    for (const deviceId of deviceIds) note(label, deviceId);
  }
  await postReceipts(write, routing, deliveries);
}

async function removeRows(
  { db, engine }: Write,
  acknowledgements: readonly Acknowledgement[],
): Promise<Removed[]> {
  if (acknowledgements.length === 0) return [];
  const ranges = acknowledgements.map(({ caller, after, cursor }) => [
    caller.deviceId,
    after,
    cursor,
  ]);
  const removal = CompiledQuery.raw(REMOVE_RANGES[engine], [JSON.stringify(ranges)]);
  return (await db.executeQuery<Removed>(removal)).rows;
}

async function reportFailures(
  write: Write,
  routing: Routing,
  { caller: { userId, deviceId }, cursor, failed }: Acknowledgement,
): Promise<void> {
  const rows = await write.db
    .deleteFrom('mail')
    .where('deviceId', '=', deviceId)
    .where(isOneOf(write, 'seq', failed))
    .where('seq', '<=', cursor)
    .where('kind', 'in', ['message', 'title'])
    .returning('frame')
    .execute();
  const items = rows.map(({ frame }) => unpackTrusted(frame) as Mail<'message.send'>);
  items.sort((a, b) => a.seq - b.seq);
  await recordFaults(
    write,
    'failed',
    items.map(({ senderId, header }) => ({
      messageKey: messageKey(senderId, header.messageId),
      deviceId,
      attempt: header.attempt,
    })),
  );
  for (const { senderId, senderDeviceId, header } of items) {
    if (!(await routing.mailboxesOf(write, [senderId])).includes(senderDeviceId)) continue;
    const { chatId, messageId, attempt } = header;
    post(write, [senderDeviceId], {
      event: 'message.undecryptable',
      chatId,
      messageId,
      attempt,
      userId,
      deviceId,
    });
  }
}

/** Removes acknowledged mail, and tells each sender what was delivered and what would not decrypt. */
import { unpackTrusted } from '@bulkhead/protocol/framing';
import type { Mail } from '@bulkhead/protocol/mail';
import { CompiledQuery } from 'kysely';
import { isOneOf } from '../database/bulk.ts';
import type { Write } from '../database/write.ts';
import type { Caller } from '../http/access.ts';
import { recordFaults } from '../messages/faults.ts';
import { messageKey } from '../messages/ledger.ts';
import { post } from './post.ts';
import { type Delivered, postReceipts } from './receipts.ts';
import type { Routing } from './routing.ts';
import type { MailRow } from './tables.ts';

export interface Acknowledgement {
  caller: Caller;
  /** Everything up to here is known to be gone, which spares PostgreSQL a walk over dead rows. */
  after: number;
  cursor: number;
  failed: readonly number[];
}

type Removed = Pick<MailRow, 'deviceId' | 'kind' | 'senderId' | 'chatId' | 'messageId'>;

const RETURNED = 'returning "deviceId", kind, "senderId", "chatId", "messageId"';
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
  if (acknowledgements.length === 0) return;
  for (const acknowledgement of acknowledgements) {
    if (acknowledgement.failed.length > 0) await reportFailures(write, routing, acknowledgement);
  }
  const ranges = acknowledgements.map(({ caller, after, cursor }) => [
    caller.deviceId,
    after,
    cursor,
  ]);
  const { rows } = await write.db.executeQuery<Removed>(
    CompiledQuery.raw(REMOVE_RANGES[write.engine], [JSON.stringify(ranges)]),
  );

  const owners = new Map(acknowledgements.map(({ caller }) => [caller.deviceId, caller.userId]));
  const deliveries: Delivered[] = [];
  for (const { deviceId, kind, senderId, chatId, messageId } of rows) {
    const userId = owners.get(deviceId);
    if (kind !== 'message' || !userId || !senderId || !chatId || !messageId) continue;
    if (userId !== senderId) deliveries.push({ senderId, chatId, messageId, userId });
  }
  await postReceipts(write, routing, deliveries);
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

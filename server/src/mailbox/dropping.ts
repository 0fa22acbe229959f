/** Removes mail that will never be delivered, and tells both ends. */
import { keyReferenceOf } from '@bulkhead/crypto';
import { addressOf } from '@bulkhead/protocol/chatId';
import { unpackTrusted } from '@bulkhead/protocol/framing';
import type { Mail, UndeliveredReason } from '@bulkhead/protocol/mail';
import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import type { Tables } from '../database/schema.ts';
import type { Write } from '../database/write.ts';
import { type LostEnvelope, reportUndelivered } from '../messages/undelivered.ts';
import { openParcels } from './parcels.ts';
import { post } from './post.ts';
import type { Routing } from './routing.ts';
import type { MailKind } from './tables.ts';

/** Bounds the ciphertext that is in memory at once. */
export const ROWS_PER_ROUND = 500;

const SEALED_KINDS: MailKind[] = ['message', 'title', 'control'];

export type MailFilter = (row: ExpressionBuilder<Tables, 'mail'>) => Expression<SqlBool>;
export type DropReason = UndeliveredReason | 'deleted';

/** Drops up to a round's worth of the workspace's mail, and says whether more may be left. */
export async function dropSomeMail(
  write: Write,
  routing: Routing,
  filter: MailFilter,
  reason: DropReason,
): Promise<boolean> {
  await openParcels(write);
  const doomed = write.db
    .selectFrom('mail')
    .select(['deviceId', 'seq'])
    .where('workspaceId', '=', write.workspaceId)
    .where(filter)
    .limit(ROWS_PER_ROUND)
    .$asTuple('deviceId', 'seq');
  const rows = await write.db
    .deleteFrom('mail')
    .where((row) => row(row.refTuple('deviceId', 'seq'), 'in', doomed))
    .returning(['deviceId', 'kind', 'frame'])
    .execute();

  const lost: LostEnvelope[] = [];
  for (const { deviceId, kind, frame } of rows) {
    if (!SEALED_KINDS.includes(kind)) continue;
    const item = unpackTrusted(frame) as Mail<'message.send' | 'control.send'>;
    const keyReference = keyReferenceOf(item.ciphertext);
    if (keyReference && reason !== 'no_device') {
      const { senderDeviceId } = item;
      post(write, [deviceId], { event: 'message.dropped', senderDeviceId, keyReference });
    }
    if (item.event !== 'message.send' || kind !== 'message') continue;
    const { chatId, messageId, attempt } = item.header;
    if (addressOf(chatId).type === 'broadcast') continue;
    lost.push({ deviceId, senderId: item.senderId, chatId, messageId, attempt });
  }
  if (reason !== 'deleted') await reportUndelivered(write, routing, lost, reason);
  return rows.length === ROWS_PER_ROUND;
}

export async function dropMail(
  write: Write,
  routing: Routing,
  filter: MailFilter,
  reason: DropReason,
): Promise<void> {
  while (await dropSomeMail(write, routing, filter, reason));
}

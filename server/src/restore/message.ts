/** Takes again a message that was waiting when the server was lost. It keeps its place and expiry. */
import type { RequestFields } from '@bulkhead/protocol/frames';
import type { restoreMessage } from '@bulkhead/protocol/restore';
import { effectiveRetention, shorterRetention } from '@bulkhead/protocol/retention';
import { requireOpenChat } from '../chats/chat.ts';
import { isOneOf } from '../database/bulk.ts';
import type { Caller } from '../http/access.ts';
import { openParcels } from '../mailbox/parcels.ts';
import { postEnvelopes } from '../mailbox/post.ts';
import { dropTimeOf, insertMessages, isLive, loadMessage, messageKey } from '../messages/ledger.ts';
import { recordOf, requireLatestRoster, type SendContext, storeRoute } from '../messages/send.ts';
import { forbidden } from '../walls/gate.ts';
import type { RestoreRow } from './tables.ts';

export async function adoptMessage(
  context: Omit<SendContext, 'hooks'>,
  { restoredAt }: RestoreRow,
  caller: Caller,
  { header, envelopes, ...claimed }: RequestFields<typeof restoreMessage>,
): Promise<void> {
  const { write, organisation, routing, quota } = context;
  const { userId: senderId, deviceId: senderDeviceId } = caller;
  const { chatId, retentionSeconds } = header;
  const chat = await requireOpenChat(context, senderId, chatId);
  requireLatestRoster(header, chat);
  const route = await routing.route(write, organisation, chat);
  const key = messageKey(senderId, header.messageId);
  const recorded = await loadMessage(write, key);
  const message = recorded ?? recordOf(organisation, route, key, { caller, header }, claimed);
  const { sentAt, order } = message;
  const dropAt = dropTimeOf(message, 'message') ?? 0;
  const longest = effectiveRetention(null, organisation.policy);
  const fits =
    (recorded !== undefined || shorterRetention(retentionSeconds, longest) === retentionSeconds) &&
    isLive(message, write.now) &&
    dropAt > write.now &&
    Math.max(sentAt, order / 1000) < restoredAt &&
    header.kind === 'message' &&
    message.senderDeviceId === senderDeviceId &&
    message.chatId === chatId &&
    message.retentionSeconds === retentionSeconds;
  if (!fits) throw forbidden();
  const deliverable = new Map(envelopes.filter(([deviceId]) => route.owners.has(deviceId)));
  await openParcels(write);
  const waiting = await write.db
    .selectFrom('mail')
    .select('deviceId')
    .where(isOneOf(write, 'deviceId', deliverable.keys()))
    .where((row) => row.and({ senderId, messageId: header.messageId }))
    .execute();
  for (const { deviceId } of waiting) deliverable.delete(deviceId);
  await quota.require(write, senderId, [...deliverable]);

  if (!recorded) {
    await storeRoute(context, chat, route);
    await insertMessages(write, [message]);
  }
  const item = { event: 'message.send', header, senderId, senderDeviceId, sentAt, order } as const;
  postEnvelopes(write, deliverable, item, dropAt);
}

/** Tells a sender when the last chance of reaching one of their recipients has gone. */
import type { UndeliveredReason } from '@bulkhead/protocol/mail';
import { isOneOf } from '../database/bulk.ts';
import type { Write } from '../database/write.ts';
import { ownersOf } from '../mailbox/owners.ts';
import { post } from '../mailbox/post.ts';
import type { Routing } from '../mailbox/routing.ts';
import { loadRecipients } from './audiences.ts';
import { recordFaults } from './faults.ts';
import { loadMessages, messageKey } from './ledger.ts';

export interface LostEnvelope {
  deviceId: string;
  senderId: string;
  chatId: string;
  messageId: string;
  attempt: number;
}

/** Only failures are recorded, so a device with no fault either has the message or still may. */
export async function reportUndelivered(
  write: Write,
  routing: Routing,
  envelopes: readonly LostEnvelope[],
  reason: UndeliveredReason,
): Promise<void> {
  if (envelopes.length === 0) return;
  const lost = envelopes.map((it) => ({
    ...it,
    messageKey: messageKey(it.senderId, it.messageId),
  }));
  await recordFaults(write, 'dropped', lost);

  const keys = new Set(lost.map((it) => it.messageKey));
  const messages = await loadMessages(write, keys);
  const owners = await ownersOf(write, new Set(lost.map(({ deviceId }) => deviceId)));
  const recipients = await loadRecipients(
    write,
    new Set([...messages.values()].flatMap(({ audienceId }) => audienceId ?? [])),
    new Set([...owners.values()].map(({ userId }) => userId)),
  );
  const sentTo = new Map(recipients.map((it) => [it.audienceId + it.userId, it.deviceIds]));
  const faults = await write.db
    .selectFrom('deliveryFaults')
    .select(['messageKey', 'deviceId'])
    .where(isOneOf(write, 'messageKey', keys))
    .where('state', '!=', 'resent')
    .execute();
  const missed = new Set(faults.map((fault) => fault.messageKey + fault.deviceId));

  for (const { messageKey: key, deviceId, senderId, chatId, messageId } of lost) {
    const userId = owners.get(deviceId)?.userId;
    if (userId === undefined || userId === senderId) continue;
    const deviceIds = sentTo.get(`${messages.get(key)?.audienceId}${userId}`);
    if (!deviceIds?.every((id) => missed.has(key + id))) continue;
    // So that the person's other lost envelopes do not report it again.
    missed.delete(key + deviceId);
    const mailboxes = await routing.mailboxesOf(write, [senderId]);
    post(write, mailboxes, { event: 'message.undelivered', chatId, messageId, userId, reason });
  }
}

/** Repair: one more envelope for a device that could not decrypt the last. */
import { addressOf } from '@bulkhead/protocol/chatId';
import { resendMessage } from '@bulkhead/protocol/frames';
import { REPAIR_ALLOWANCE } from '@bulkhead/protocol/limits/traffic';
import { isInAudience, loadBroadcastTargets } from '../broadcasts/targets.ts';
import { type ChatContext, requireSeat } from '../chats/chat.ts';
import { spendAllowance } from '../database/allowances.ts';
import { ownersOf } from '../mailbox/owners.ts';
import { postEnvelopes } from '../mailbox/post.ts';
import { frameHandler, writeAs } from '../socket/handler.ts';
import { forbidden, requireReach } from '../walls/gate.ts';
import { recordFaults } from './faults.ts';
import { dropTimeOf, isLive, type LiveMessage, loadMessage, messageKey } from './ledger.ts';

async function requireStillRecipient(
  context: ChatContext,
  { key, chatId, senderId }: LiveMessage,
  deviceId: string,
): Promise<void> {
  const { write, organisation } = context;
  const owner = (await ownersOf(write, [deviceId])).get(deviceId);
  if (owner?.status !== 'active') throw forbidden();
  // No wall runs between one person's devices.
  if (owner.userId === senderId) return;
  if (addressOf(chatId).type === 'broadcast') {
    const groupIds = (await loadBroadcastTargets(write, [key])).get(key) ?? [];
    if (!isInAudience(organisation, senderId, owner.userId, groupIds)) throw forbidden();
    return;
  }
  requireReach(organisation, senderId, owner.userId);
  const chat = await requireSeat(context, senderId, chatId);
  if (!chat.memberIds.has(owner.userId)) throw forbidden();
}

export const resendHandler = frameHandler(resendMessage, 'chat', (call) =>
  writeAs(call, async (write, organisation) => {
    const { header, envelope } = call.fields;
    const { userId: senderId, deviceId: senderDeviceId } = call.caller;
    const [deviceId] = envelope;
    const key = messageKey(senderId, header.messageId);
    const fault = await write.db
      .selectFrom('deliveryFaults')
      .select(['attempt', 'state'])
      .where('messageKey', '=', key)
      .where('deviceId', '=', deviceId)
      .executeTakeFirst();
    if (fault && header.attempt > 0 && header.attempt <= fault.attempt) return null;

    const message = await loadMessage(write, key);
    if (
      fault?.state !== 'failed' ||
      header.attempt !== fault.attempt + 1 ||
      !isLive(message, write.now) ||
      message.senderDeviceId !== senderDeviceId ||
      message.chatId !== header.chatId ||
      message.retentionSeconds !== header.retentionSeconds
    ) {
      throw forbidden();
    }
    const { routing } = call.services.messaging;
    await requireStillRecipient({ write, organisation, routing }, message, deviceId);
    await spendAllowance(
      write,
      `${resendMessage.event} ${senderDeviceId} ${deviceId}`,
      REPAIR_ALLOWANCE,
    );

    await recordFaults(write, 'resent', [{ messageKey: key, deviceId, attempt: header.attempt }]);
    const { sentAt, order } = message;
    postEnvelopes(
      write,
      [envelope],
      { event: 'message.send', header, senderId, senderDeviceId, sentAt, order },
      dropTimeOf(message, header.kind),
    );
    return null;
  }),
);

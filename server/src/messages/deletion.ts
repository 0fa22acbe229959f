/** Delete for everyone. It crosses walls, since it can only take away. */
import { addressOf } from '@bulkhead/protocol/chatId';
import { deleteMessage } from '@bulkhead/protocol/frames';
import { DELETION_ALLOWANCE } from '@bulkhead/protocol/limits/traffic';
import { appendAudit } from '../audit/log.ts';
import { type ChatContext, requireOpenChat, requireSeat } from '../chats/chat.ts';
import { spendAllowance } from '../database/allowances.ts';
import { isOneOf } from '../database/bulk.ts';
import { dropMail } from '../mailbox/dropping.ts';
import { post } from '../mailbox/post.ts';
import { frameHandler, writeAs } from '../socket/handler.ts';
import { forbidden, known, requireAdmin } from '../walls/gate.ts';
import { loadRecipients } from './audiences.ts';
import type { MessageName } from './hooks.ts';
import {
  forgetMessages,
  isLive,
  type LiveMessage,
  loadMessage,
  messageKey,
  recordAsDeleted,
} from './ledger.ts';

/** Each recipient's present devices, of those that it was sent to, and the one that sent it. */
async function holdersOf({ write, routing }: ChatContext, message: LiveMessage): Promise<string[]> {
  const recipients = await loadRecipients(write, [message.audienceId]);
  const sentTo = new Set(recipients.flatMap(({ deviceIds }) => deviceIds)).add(
    message.senderDeviceId,
  );
  const present = await routing.mailboxesOf(
    write,
    recipients.map(({ userId }) => userId),
  );
  return present.filter((deviceId) => sentTo.has(deviceId));
}

/** For a message that was forgotten, or sent after the backup that this database came from. */
async function presentDevicesOf(
  context: ChatContext,
  callerId: string,
  chatId: string,
): Promise<string[]> {
  const address = addressOf(chatId);
  const { write, routing } = context;
  if (address.type === 'broadcast' && address.broadcasterId === callerId) {
    return routing.mailboxesOf(write, [callerId]);
  }
  // A restore may have lost a direct chat, and then only reach shows that it could have existed.
  const requireChat = (await routing.chat(write, chatId)) ? requireSeat : requireOpenChat;
  return routing.mailboxesOf(write, (await requireChat(context, callerId, chatId)).memberIds);
}

async function requireAdminDeletion(
  context: ChatContext,
  callerId: string,
  name: MessageName,
): Promise<void> {
  const { organisation } = context;
  requireAdmin(organisation, callerId);
  if (!organisation.policy.allowOnDemandDelete) throw forbidden();
  await requireSeat(context, callerId, name.chatId);
  known(organisation.people.get(name.senderId));
}

export const deletionHandler = frameHandler(deleteMessage, 'chat', (call) =>
  writeAs(call, async (write, organisation) => {
    const { routing, hooks } = call.services.messaging;
    const context = { write, organisation, routing };
    const { userId: deletedBy, deviceId: askingDeviceId } = call.caller;
    const { chatId, senderId, messageId } = call.fields;
    if (senderId !== deletedBy) await requireAdminDeletion(context, deletedBy, call.fields);

    const key = messageKey(senderId, messageId);
    const record = await loadMessage(write, key);
    const message = isLive(record, write.now) ? record : undefined;
    if (record && !message) return null;
    if (message && message.chatId !== chatId) throw forbidden();
    const deviceIds = message
      ? await holdersOf(context, message)
      : await presentDevicesOf(context, deletedBy, chatId);
    await spendAllowance(write, `${deleteMessage.event} ${deletedBy}`, DELETION_ALLOWANCE);

    await dropMail(
      write,
      routing,
      (row) =>
        row.and([isOneOf(write, 'deviceId', deviceIds), row.and({ senderId, messageId, chatId })]),
      'deleted',
    );
    if (message) await forgetMessages(write, [key]);
    // It may have overtaken its message, which its sender is handing back after a restore.
    else if (senderId === deletedBy) await recordAsDeleted(write, key);
    for (const hook of hooks.deleted) await hook(write, call.fields);
    const order = message?.order ?? 0;
    post(
      write,
      deviceIds.filter((deviceId) => deviceId !== askingDeviceId),
      { event: 'message.delete', chatId, senderId, messageId, deletedBy, order },
    );
    if (senderId !== deletedBy) {
      await appendAudit(write, organisation, {
        actorId: deletedBy,
        action: 'message.delete',
        userIds: [senderId],
      });
    }
    return null;
  }),
);

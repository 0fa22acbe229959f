/**
 * What waits in a device's mailbox. Each item travels as a frame of its own, in `seq` order, and
 * stays on the server until the device acknowledges it with `message.ack`.
 */
import { z } from 'zod';
import { chatId, groupChatId } from './chatId.ts';
import {
  MAX_CHAT_MEMBERS,
  MAX_CIPHERTEXT_BYTES,
  MAX_IDS_PER_FRAME,
  MAX_REPAIR_ATTEMPTS,
  MAX_ROSTER_ENTRY_BYTES,
} from './limits/messages.ts';
import { deviceChain } from './people.ts';
import { retentionSeconds } from './retention.ts';
import { binary, HASH_BYTES, id, instant } from './values.ts';

export const ciphertext = binary(1, MAX_CIPHERTEXT_BYTES);
export const rosterEntry = binary(1, MAX_ROSTER_ENTRY_BYTES);

/**
 * A place in a chat, shared by its messages, roster entries and timer changes. It rises strictly
 * and never falls below the server's time in microseconds, so it also rises across a restore.
 */
export const order = z.int().nonnegative();

/** The part of a message that the server reads. The ciphertext authenticates all but `attempt`. */
export const messageHeader = z.object({
  chatId,
  messageId: id,
  /** 0 for the first send and its retries. Each `message.resend` to one device counts up. */
  attempt: z.int().min(0).max(MAX_REPAIR_ATTEMPTS),
  /** A `title` comes from a group's manager, has no timer or receipts, and waits until fetched. */
  kind: z.enum(['message', 'title']),
  /** The hash of the group's latest roster entry. Null in other chats. */
  rosterHash: binary(HASH_BYTES).nullable(),
  /** The head of the sender's device chain, as the sending device knows it. */
  senderHead: binary(HASH_BYTES),
  retentionSeconds,
});
export type MessageHeader = z.output<typeof messageHeader>;

export const frozenReason = z.enum(['no_reach', 'conflict', 'person_removed']);
export type FrozenReason = z.output<typeof frozenReason>;

export const undeliveredReason = z.enum(['expired', 'no_reach', 'no_device']);
export type UndeliveredReason = z.output<typeof undeliveredReason>;

const queued = {
  /** Rises in commit order within one mailbox and one epoch. It may have gaps. */
  seq: z.int().positive(),
  /** When the item was queued. Never falls within one mailbox. */
  at: instant,
};

const mail = <const Name extends string, Fields extends z.ZodRawShape>(
  event: Name,
  fields: Fields,
): z.ZodObject<{ event: z.ZodLiteral<Name> } & typeof queued & Fields> =>
  z.object({ event: z.literal(event), ...queued, ...fields });

export const mailItem = z.discriminatedUnion('event', [
  /** A resend keeps the first send's `sentAt` and `order`. Never delivered once it has expired. */
  mail('message.send', {
    header: messageHeader,
    senderId: id,
    senderDeviceId: id,
    sentAt: instant,
    order,
    ciphertext,
  }),
  /** Belongs to no chat and gets no receipt. */
  mail('control.send', { senderId: id, senderDeviceId: id, ciphertext }),
  /**
   * To every device of the sender. `delivered` follows when a person's device acknowledges the
   * message without failure, and `read` follows `message.read`. Broadcasts get neither.
   */
  mail('message.ack', {
    chatId,
    /** Each of these people has each of these messages. */
    userIds: z.array(id).max(MAX_CHAT_MEMBERS),
    state: z.enum(['delivered', 'read']),
    messageIds: z.array(id).max(MAX_IDS_PER_FRAME),
  }),
  /**
   * To every device that was sent the message, but the one that asked: former members and people
   * behind a wall too. It replaces the envelope if that still waits, and waits until it is fetched.
   */
  mail('message.delete', { chatId, senderId: id, messageId: id, deletedBy: id, order }),
  /** To every device of the sender, when an envelope is dropped and no device of `userId` got one. */
  mail('message.undelivered', { chatId, messageId: id, userId: id, reason: undeliveredReason }),
  /** To the device whose envelope was dropped, so that it erases that message's key. */
  mail('message.dropped', { senderDeviceId: id, keyReference: binary(1, 256) }),
  /** To the sending device, when `deviceId` acknowledged its envelope as failed. */
  mail('message.undecryptable', {
    chatId,
    messageId: id,
    attempt: messageHeader.shape.attempt,
    userId: id,
    deviceId: id,
  }),
  /**
   * To every device of everyone in this entry or the one before, the author's own and those of
   * suspended members included. It waits until it is fetched, because rosters cannot have gaps.
   */
  mail('chat.roster', {
    chatId: groupChatId,
    order,
    entry: rosterEntry,
    /** Empty when the server is the author. Sent along because the author may be out of reach. */
    authorChain: deviceChain,
    /** The chat's timer at this point, for a newcomer. */
    retentionSeconds,
  }),
  /** To every device in the chat, the author's too. It waits until it is fetched. */
  mail('chat.retention', { chatId, order, retentionSeconds, changedBy: id }),
  /** To every device in a chat that freezes or thaws. It waits until it is fetched. */
  mail('chat.standing', { chatId, order, frozen: frozenReason.nullable() }),
  /**
   * The person's devices or identity changed. To their own devices for any change, and to everyone
   * who shares a direct or group chat with them for a revocation or a new identity.
   */
  mail('person.keys', { userId: id }),
]);

export type MailItem = z.output<typeof mailItem>;
export type Mail<Event extends MailItem['event']> = Extract<MailItem, { event: Event }>;

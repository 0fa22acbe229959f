/**
 * The WebSocket's vocabulary. A client sends requests, `{event, ref, ...fields}`, and gets one
 * `reply` or `refusal` with the same `ref` for each. One connection's requests take effect in the
 * order sent. The server also sends mail (mail.ts) and live events, which are never stored.
 * Calls add their own requests and events in calls.ts.
 */
import { z } from 'zod';
import { chatId, groupChatId } from './chatId.ts';
import { MAX_SECRET_CHARACTERS } from './limits/accounts.ts';
import { MAX_FILES_PER_MESSAGE } from './limits/files.ts';
import {
  BROADCAST_PAGE_PEOPLE,
  MAX_CHAT_MEMBERS,
  MAX_DEVICES_PER_PERSON,
  MAX_IDS_PER_FRAME,
} from './limits/messages.ts';
import { ciphertext, messageHeader, order, rosterEntry } from './mail.ts';
import { retentionSeconds } from './retention.ts';
import { id, instant } from './values.ts';
import { membership } from './workspace.ts';

export const SOCKET_PATH = '/socket';

export interface SocketRequest {
  event: string;
  fields: z.ZodObject;
  result: z.ZodType;
}

export const socketRequest = <const R extends SocketRequest>(declaration: R): R => declaration;

export type RequestFields<R extends SocketRequest> = z.output<R['fields']>;
export type RequestResult<R extends SocketRequest> = z.output<R['result']>;

export const nothing = z.null();

/** A recipient device and its ciphertext. */
export const envelope = z.tuple([id, ciphertext]);
export type Envelope = z.output<typeof envelope>;
export const envelopes = z.array(envelope).max(MAX_CHAT_MEMBERS * MAX_DEVICES_PER_PERSON);

/** The `details` of a `stale_devices` refusal. `userIds` owns every device in the other two. */
export const staleDevices = z.object({
  userIds: z.array(id),
  missing: z.array(id),
  extra: z.array(id),
});
export type StaleDevices = z.output<typeof staleDevices>;

const stamp = z.object({ sentAt: instant, order });

/**
 * The first frame. After its reply the server sends the mail after `cursor`, and treats the rest
 * as acknowledged. A cursor from another epoch counts as 0. A `wake` connection, which a locked
 * app holds, gets only `wake` and `session.ended`. A newer connection of the same device and mode
 * replaces the older one.
 */
export const hello = socketRequest({
  event: 'hello',
  fields: z.object({
    version: z.int(),
    token: z.string().max(MAX_SECRET_CHARACTERS),
    mode: z.enum(['full', 'wake']),
    epoch: z.int().nullable(),
    cursor: z.int().nonnegative(),
  }),
  result: z.object({ serverTime: instant, epoch: z.int(), membership, oneTimePrekeys: z.int() }),
});

export const ping = socketRequest({
  event: 'ping',
  fields: z.object({}),
  result: z.object({ serverTime: instant }),
});

/**
 * Envelopes that would not fit beside their `message.send` or `broadcast.send`. They wait in the
 * connection's memory until that request, whatever its outcome.
 */
export const sendPart = socketRequest({
  event: 'message.part',
  fields: z.object({ messageId: id, envelopes }),
  result: nothing,
});

/**
 * A direct or group message, with one envelope for every device of every active member, except
 * the sending device. The first message or timer in a direct chat creates it. A retry (device,
 * message id, attempt) gets the first reply before any other check; refusals are not remembered.
 * The timer must satisfy `retentionAtSend`, or the refusal is `stale_retention`. `stale_roster` and
 * `stale_retention` carry the chat's present timer as `details.retentionSeconds`.
 */
export const sendMessage = socketRequest({
  event: 'message.send',
  fields: z.object({
    header: messageHeader,
    envelopes,
    attachmentIds: z.array(id).max(MAX_FILES_PER_MESSAGE),
  }),
  result: stamp,
});

/**
 * Answers `message.undecryptable`, with the first header and the next attempt. `forbidden` unless
 * that device failed this message, it is neither expired nor deleted, and the device may still
 * receive it. A retry gets the first reply.
 */
export const resendMessage = socketRequest({
  event: 'message.resend',
  fields: z.object({ header: messageHeader, envelope }),
  result: nothing,
});

/**
 * Envelopes outside any chat, to my own devices, people I reach, or a broadcaster who may reach me.
 * Those for any other device are discarded without a word.
 */
export const sendControl = socketRequest({
  event: 'control.send',
  fields: z.object({ envelopes }),
  result: nothing,
});

/** Acknowledges all mail up to `cursor`. `failed` lists the `message.send` items not decrypted. */
export const acknowledge = socketRequest({
  event: 'message.ack',
  fields: z.object({
    cursor: z.int().nonnegative(),
    failed: z.array(z.int()).max(MAX_IDS_PER_FRAME),
  }),
  result: nothing,
});

/** Passed on to `senderId` in the standard metadata mode, and discarded in the others. */
export const markRead = socketRequest({
  event: 'message.read',
  fields: z.object({ chatId, senderId: id, messageIds: z.array(id).max(MAX_IDS_PER_FRAME) }),
  result: nothing,
});

/**
 * For the sender, in a frozen chat or one they have left too, or for an admin in the chat when
 * policy allows. It works for a message of any age, and repeating it does no harm.
 */
export const deleteMessage = socketRequest({
  event: 'message.delete',
  fields: z.object({ chatId, senderId: id, messageId: id }),
  result: nothing,
});

/**
 * Creates a group (entry 0) or changes its members, signed by this device. Each identity key must
 * be that person's present one. `stale_roster` if it does not follow the latest entry. In a frozen
 * chat only removals are accepted. Sending the same entry again succeeds.
 */
export const changeRoster = socketRequest({
  event: 'chat.roster',
  fields: z.object({ chatId: groupChatId, entry: rosterEntry }),
  result: nothing,
});

/** The server writes the roster entry. */
export const leaveChat = socketRequest({
  event: 'chat.leave',
  fields: z.object({ chatId: groupChatId }),
  result: nothing,
});

/** For any member of a direct or group chat. */
export const setRetention = socketRequest({
  event: 'chat.retention',
  fields: z.object({ chatId, retentionSeconds }),
  result: nothing,
});

/**
 * Opens a broadcast, or resumes it, and names the next people to encrypt for. The first call fixes
 * the audience, the stamp and the timer, which the policy may shorten. The sender is on the first
 * page, for their other devices, and counts in neither figure. Done when `userIds` is empty.
 */
export const nextBroadcastPage = socketRequest({
  event: 'broadcast.next',
  fields: z.object({ messageId: id, groupIds: z.array(id).min(1).max(MAX_IDS_PER_FRAME) }),
  result: stamp.extend({
    retentionSeconds,
    total: z.int(),
    done: z.int(),
    userIds: z.array(id).max(BROADCAST_PAGE_PEOPLE),
  }),
});

/** One page. People already served or no longer in the audience are passed over. */
export const sendBroadcastPage = socketRequest({
  event: 'broadcast.send',
  fields: z.object({
    header: messageHeader,
    userIds: z.array(id).max(BROADCAST_PAGE_PEOPLE),
    envelopes,
  }),
  result: nothing,
});

export const presence = z.object({ online: z.boolean(), lastSeenAt: instant.nullable() });
export type Presence = z.output<typeof presence>;

/** One person per connection; null stops watching. The result is null outside the standard mode. */
export const watchPresence = socketRequest({
  event: 'presence.watch',
  fields: z.object({ userId: id.nullable() }),
  result: presence.nullable(),
});

export const liveEvent = z.discriminatedUnion('event', [
  /** Once per connection, after the last item that was waiting at `hello`. */
  z.object({ event: z.literal('mail.drained') }),
  z.object({ event: z.literal('membership.changed'), membership }),
  /** My contacts, their names or my broadcast targets may have changed. */
  z.object({ event: z.literal('directory.changed') }),
  /** A device of mine asked for approval, or was added or revoked. */
  z.object({ event: z.literal('devices.changed') }),
  z.object({ event: z.literal('prekeys.low'), oneTimePrekeys: z.int() }),
  z.object({ event: z.literal('presence'), userId: id, presence: presence.nullable() }),
  /** Only on a `wake` connection: someone else's message waits, or a call rings or has stopped. */
  z.object({ event: z.literal('wake'), reason: z.enum(['message', 'call', 'call_ended']) }),
  /** The last frame before the server closes the connection. */
  z.object({
    event: z.literal('session.ended'),
    code: z.enum(['unauthenticated', 'account_suspended', 'account_removed', 'device_revoked']),
  }),
]);
export type LiveEvent = z.output<typeof liveEvent>;

export const answer = z.discriminatedUnion('event', [
  z.object({ event: z.literal('reply'), ref: z.int(), result: z.unknown() }),
  z.object({
    event: z.literal('refusal'),
    /** Null when the socket message could not be read at all. The connection then closes. */
    ref: z.int().nullable(),
    code: z.string(),
    message: z.string(),
    details: z.record(z.string(), z.unknown()).optional(),
  }),
]);

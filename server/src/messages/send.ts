/** Accepts direct and group messages. Many share one job, so each is refused before it changes anything. */
import { equalBytes } from '@bulkhead/crypto';
import { Refusal } from '@bulkhead/protocol/errors';
import type { RequestFields, RequestResult, sendMessage } from '@bulkhead/protocol/frames';
import { expiryOf, retentionAtSend } from '@bulkhead/protocol/retention';
import {
  type Chat,
  type ChatContext,
  createChat,
  requireOpenChat,
  staleRefusal,
} from '../chats/chat.ts';
import type { Write } from '../database/write.ts';
import { refusalForRevoked, requireGoodStanding } from '../devices/tokens.ts';
import type { Caller } from '../http/access.ts';
import { nextPlace, postMessage } from '../mailbox/post.ts';
import type { MailboxQuota } from '../mailbox/quota.ts';
import type { Route, Routing } from '../mailbox/routing.ts';
import { forbidden } from '../walls/gate.ts';
import type { Organisation } from '../walls/organisation.ts';
import { storeAudienceOf } from './audiences.ts';
import { requireExactDevices } from './envelopes.ts';
import type { MessageHooks } from './hooks.ts';
import { dropTimeOf, insertMessages, loadMessages, messageKey, sweepTimeOf } from './ledger.ts';
import type { MessageRow } from './tables.ts';

export interface Send extends RequestFields<typeof sendMessage> {
  caller: Caller;
}

export type Stamp = RequestResult<typeof sendMessage>;

export interface SendContext {
  write: Write;
  organisation: Organisation;
  routing: Routing;
  quota: MailboxQuota;
  hooks: MessageHooks;
}

interface LiveContext extends SendContext {
  isListening(deviceId: string): boolean;
}

/** The outcome of each send, in their order. */
export async function acceptSends(
  context: LiveContext,
  sends: readonly Send[],
): Promise<(Stamp | Refusal)[]> {
  if (sends.length === 0) return [];
  const keyed = sends.map((send) => ({
    send,
    key: messageKey(send.caller.userId, send.header.messageId),
  }));
  const ledger = await loadMessages(
    context.write,
    keyed.map(({ key }) => key),
  );
  const accepted: MessageRow[] = [];
  const outcomes: (Stamp | Refusal)[] = [];
  for (const { send, key } of keyed) {
    try {
      let message = ledger.get(key);
      if (message) requireRetry(message, send);
      else {
        message = await accept(context, send, key);
        ledger.set(key, message);
        accepted.push(message);
      }
      outcomes.push({ sentAt: message.sentAt, order: message.order });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      outcomes.push(error);
    }
  }
  await insertMessages(context.write, accepted);
  return outcomes;
}

function requireRetry({ senderDeviceId }: MessageRow, { caller }: Send): void {
  if (senderDeviceId !== null && senderDeviceId !== caller.deviceId) {
    throw new Refusal('invalid_request', 'Another of your devices has used this message id.');
  }
}

async function accept(context: LiveContext, send: Send, key: string): Promise<MessageRow> {
  const { write, organisation, routing } = context;
  const { caller, header, envelopes, attachmentIds } = send;
  const { userId: senderId, deviceId: senderDeviceId } = caller;
  const { chatId, messageId, retentionSeconds } = header;

  requireGoodStanding(organisation.people.get(senderId)?.status ?? 'removed');
  const chat = await requireOpenChat(context, senderId, chatId);
  const route = await routing.route(write, organisation, chat);
  if (!route.owners.has(senderDeviceId)) {
    if (!(await routing.mailboxesOf(write, [senderId])).includes(senderDeviceId))
      throw refusalForRevoked('active');
  }
  requireFittingHeader(send, chat, organisation);
  requireRecipient(chat, route, senderId);
  const { memberIds } = chat;
  await requireExactDevices(write, envelopes, { owners: route.owners, senderDeviceId, memberIds });
  await context.quota.require(write, senderId, envelopes);
  if (attachmentIds.length > 0) {
    const expiresAt = expiryOf(write.now, retentionSeconds);
    const recipientIds = [...route.devicesByUser.keys()];
    const message = { chatId, senderId, messageId, attachmentIds, recipientIds, expiresAt };
    for (const hook of context.hooks.attached) await hook(write, message);
  }

  await storeRoute(context, chat, route);
  const stamp = { sentAt: write.now, order: nextPlace(write) };
  const message = recordOf(organisation, route, key, send, stamp);
  postMessage(
    write,
    envelopes,
    { event: 'message.send', header, senderId, senderDeviceId, ...stamp },
    dropTimeOf(message, header.kind),
    context.isListening,
  );
  return message;
}

/** The chat and the audience that a message's record refers to. */
export async function storeRoute(
  { write, routing }: ChatContext,
  chat: Chat,
  route: Route,
): Promise<void> {
  if (!chat.isStored) await createChat(write, routing, chat);
  if (!route.audienceIsStored) await storeAudienceOf(write, routing, route);
}

export function recordOf(
  { workspaceId, policy }: Organisation,
  { audienceId }: Route,
  key: string,
  { caller, header: { chatId, retentionSeconds } }: Pick<Send, 'caller' | 'header'>,
  { sentAt, order }: Stamp,
): MessageRow {
  return {
    key,
    workspaceId,
    senderId: caller.userId,
    senderDeviceId: caller.deviceId,
    chatId,
    audienceId,
    sentAt,
    order,
    retentionSeconds,
    sweepAt: sweepTimeOf(sentAt, expiryOf(sentAt, retentionSeconds), policy),
  };
}

export function requireLatestRoster({ rosterHash }: Send['header'], chat: Chat): void {
  if (chat.rosterHash && !(rosterHash && equalBytes(rosterHash, chat.rosterHash))) {
    throw staleRefusal('stale_roster', chat);
  }
}

function requireFittingHeader(
  { caller, header, attachmentIds }: Send,
  chat: Chat,
  { policy }: Organisation,
): void {
  const { rosterHash, retentionSeconds } = header;
  if (header.attempt !== 0 || (rosterHash === null) !== (chat.rosterHash === null)) {
    throw new Refusal('invalid_request', 'The header does not fit a first send in this chat.');
  }
  requireLatestRoster(header, chat);
  if (header.kind === 'title') {
    if (!chat.managerIds.has(caller.userId)) throw forbidden();
    if (retentionSeconds !== null) throw new Refusal('invalid_request', 'A title has no timer.');
    if (attachmentIds.length > 0) throw new Refusal('invalid_request', 'A title has no file.');
  } else if (
    retentionAtSend(retentionSeconds, chat.retentionSeconds, policy) !== retentionSeconds
  ) {
    throw staleRefusal('stale_retention', chat);
  }
}

function requireRecipient(chat: Chat, route: Route, senderId: string): void {
  const ownDevices = route.devicesByUser.get(senderId)?.length ?? 0;
  if (chat.rosterHash === null && route.owners.size === ownDevices) {
    throw new Refusal('recipient_has_no_device', 'This person has no device that can receive it.');
  }
}

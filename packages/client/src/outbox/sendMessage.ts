/** Sends one queued message to a direct or group chat, and moves it into the history. */
import type { ChainDevice, Roster } from '@bulkhead/crypto';
import { isRefusal, Refusal } from '@bulkhead/protocol/errors';
import { sendMessage } from '@bulkhead/protocol/frames';
import { pack } from '@bulkhead/protocol/framing';
import type { MessageHeader } from '@bulkhead/protocol/mail';
import {
  attachmentPointer,
  type DatedTitle,
  type MessagePayload,
} from '@bulkhead/protocol/payloads';
import {
  expiryOf,
  retentionAtSend,
  retentionSeconds,
  shorterRetention,
} from '@bulkhead/protocol/retention';
import { chats, isManager, rosters, type ChatRow } from '../chats/chatRow.ts';
import { isPassing } from '../connection/refusals.ts';
import type { Context } from '../context.ts';
import { UntrustedKeys } from '../errors.ts';
import { addMessage } from '../history/history.ts';
import { deliverySoFar } from '../history/receipts.ts';
import { referenceOf, type MessageRow, type StoredContent } from '../history/rows.ts';
import type { Directory } from '../trust/directory.ts';
import { hasIdentity } from '../trust/personRow.ts';
import { deliver } from './fanOut.ts';
import {
  findMessageJob,
  jobs,
  updateMessageJob,
  Withdrawn,
  type MessageJob,
  type Outgoing,
  type Queued,
} from './jobs.ts';

export function payloadOf(content: Outgoing, title: DatedTitle | undefined): MessagePayload {
  if (content.type === 'capture') return content;
  if (content.type === 'title') {
    if (!title) throw new Withdrawn();
    return { type: 'title', title };
  }
  return {
    type: 'text',
    text: content.text,
    replyTo: content.replyTo === undefined ? undefined : referenceOf(content.replyTo),
    attachment: content.attachment && attachmentPointer.parse(content.attachment),
    title,
  };
}

/** A group's envelopes go only to the identity that its roster seats. */
function devicesOfChat(
  directory: Directory,
  chat: ChatRow,
  roster: Roster | undefined,
): Promise<ChainDevice[]> {
  // Sent with no envelopes all the same, because only the server knows if an earlier try got there.
  if (chat.left) return Promise.resolve([]);
  if (!roster) return directory.devicesOf(chat.memberIds);
  return directory.devicesOf(
    roster.members.map(({ userId }) => userId),
    (person, index) => {
      const seat = roster.members[index];
      return seat !== undefined && hasIdentity(person, seat.identityKey);
    },
  );
}

export interface Accepted {
  sentAt: number;
  order: number;
  header: MessageHeader;
  recipients: number;
  audienceIds: string[];
}

export function settle(context: Context, key: string, accepted: Accepted): Promise<void> {
  const { store, me, lifetime } = context;
  return store.transact(async (transaction) => {
    const job = lifetime.ended ? undefined : await findMessageJob(transaction, key);
    if (!job) return;
    transaction.delete(jobs, key);
    if (job.content.type === 'title') return;
    const { sentAt, order, header, audienceIds } = accepted;
    const content: StoredContent =
      job.content.type === 'text'
        ? job.content
        : { type: 'notice', notice: { type: 'captured', by: me.userId } };
    const row: MessageRow = {
      key,
      chatId: job.chatId,
      order,
      senderId: me.userId,
      sentAt,
      expiresAt: expiryOf(sentAt, header.retentionSeconds),
      content,
      delivery: await deliverySoFar(transaction, key, accepted.recipients),
      origin: { header, audienceIds },
    };
    await addMessage(context, transaction, row, { unread: false });
  });
}

export async function sendToChat(
  context: Context,
  directory: Directory,
  job: Queued<MessageJob>,
): Promise<void> {
  const { store, connection, membership, me } = context;
  const { chatId, content } = job;
  // In one transaction, so that both are from the same moment.
  const [chat, roster] = await store.transact((transaction) =>
    Promise.all([transaction.get(chats, chatId), transaction.get(rosters, chatId)]),
  );
  if (!chat) throw new Refusal('forbidden');
  if (chat.rosterRefused || chat.unvouched) throw new UntrustedKeys(me.userId, 'refused');

  const isTitle = content.type === 'title';
  const title = isManager(roster, me.userId) ? (chat.title ?? undefined) : undefined;
  const { policy } = membership.get();
  const present = isTitle ? null : retentionAtSend(job.retention, chat.retention, policy);
  const retention = job.leftWith === undefined ? present : job.leftWith;
  const storageKey = content.type === 'text' ? content.attachment?.storageKey : undefined;
  const attachmentIds = storageKey === undefined ? [] : [storageKey];

  try {
    const { result, header, devices, audienceId } = await deliver(context, directory, {
      userIds: chat.memberIds,
      devices: () => devicesOfChat(directory, chat, roster),
      header: {
        chatId,
        messageId: referenceOf(job.id).messageId,
        attempt: 0,
        kind: isTitle ? 'title' : 'message',
        rosterHash: roster?.hash ?? null,
        retentionSeconds: retention,
      },
      plaintext: pack(payloadOf(content, title)),
      onDispatch: (transaction) =>
        updateMessageJob(transaction, job.id, () => ({ dispatched: true, leftWith: retention })),
      commit: (header, envelopes) =>
        connection.request(sendMessage, { header, envelopes, attachmentIds }),
    });
    const others = new Set(devices.map(({ userId }) => userId));
    others.delete(me.userId);
    const recipients = others.size;
    await settle(context, job.id, { ...result, header, recipients, audienceIds: [audienceId] });
  } catch (error) {
    // The server recognises a retry before it refuses anything, so no earlier try counted.
    if (isRefusal(error) && !isPassing(error)) {
      const timer = retentionSeconds.safeParse(error.details?.retentionSeconds).data ?? null;
      await store.transact((transaction) =>
        updateMessageJob(transaction, job.id, () => ({
          retention: shorterRetention(job.retention, timer),
          leftWith: undefined,
        })),
      );
    }
    throw error;
  }
}

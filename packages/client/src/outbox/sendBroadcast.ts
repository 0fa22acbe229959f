/** Sends a broadcast a page of people at a time. The server remembers who is left, so it resumes. */
import { nextBroadcastPage, sendBroadcastPage } from '@bulkhead/protocol/frames';
import { pack } from '@bulkhead/protocol/framing';
import type { MessageHeader } from '@bulkhead/protocol/mail';
import { unique } from '../collections.ts';
import type { Context } from '../context.ts';
import { referenceOf, type TextContent } from '../history/rows.ts';
import type { Directory } from '../trust/directory.ts';
import { deliver, ownChainHead } from './fanOut.ts';
import { updateMessageJob, type MessageJob, type Queued } from './jobs.ts';
import { payloadOf, settle } from './sendMessage.ts';

/** As the sending device keeps it. The names never travel: a reader must not learn who else got it. */
export interface BroadcastContent extends TextContent {
  groupNames?: string[];
}

export async function sendBroadcast(
  context: Context,
  directory: Directory,
  job: Queued<MessageJob>,
  { groupIds, audienceIds }: NonNullable<MessageJob['broadcast']>,
): Promise<void> {
  const { connection } = context;
  const { messageId } = referenceOf(job.id);
  const plaintext = pack(payloadOf(job.content, undefined));
  for (;;) {
    const page = await connection.request(nextBroadcastPage, { messageId, groupIds });
    const { userIds, done, total, retentionSeconds } = page;
    const header: Omit<MessageHeader, 'senderHead'> = {
      chatId: job.chatId,
      messageId,
      attempt: 0,
      kind: 'message',
      rosterHash: null,
      retentionSeconds,
    };
    if (userIds.length === 0) {
      return settle(context, job.id, {
        ...page,
        header: { ...header, senderHead: await ownChainHead(context, directory) },
        recipients: total,
        audienceIds,
      });
    }
    await deliver(context, directory, {
      userIds,
      devices: () => directory.devicesOf(userIds),
      header,
      plaintext,
      onDispatch(transaction, audienceId) {
        audienceIds = unique([...audienceIds, audienceId]);
        const broadcast = { groupIds, done, total, audienceIds };
        return updateMessageJob(transaction, job.id, () => ({ dispatched: true, broadcast }));
      },
      commit: (header, envelopes) =>
        connection.request(sendBroadcastPage, { header, userIds, envelopes }),
    });
  }
}

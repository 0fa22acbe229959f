import { deleteMessage, markRead } from '@bulkhead/protocol/frames';
import type { AttachmentPointer } from '@bulkhead/protocol/payloads';
import type { Context } from '../context.ts';
import { messageKeyOf } from '../history/rows.ts';
import type { Directory } from '../trust/directory.ts';
import type { Attachment } from '../views.ts';
import { jobs, updateMessageJob, type Job, type MessageJob, type Queued } from './jobs.ts';
import { SessionRepair } from './repair.ts';
import { sendBroadcast } from './sendBroadcast.ts';
import { sendToChat } from './sendMessage.ts';

export type Upload = (attachment: Attachment) => Promise<AttachmentPointer>;

/** The function that carries out one job and takes it out of the queue. */
export function jobPerformer(
  context: Context,
  directory: Directory,
  upload: Upload,
): (job: Queued) => Promise<void> {
  const { store, connection } = context;
  const repair = new SessionRepair(context, directory);
  /** By message key. */
  const sending = new Map<string, Promise<void>>();

  async function withUpload(job: Queued<MessageJob>): Promise<Queued<MessageJob>> {
    if (job.content.type !== 'text') return job;
    const { attachment } = job.content;
    if (!attachment || attachment.storageKey !== undefined) return job;
    const content = {
      ...job.content,
      attachment: { ...attachment, ...(await upload(attachment)) },
    };
    await store.transact((transaction) =>
      updateMessageJob(transaction, job.id, () => ({ content })),
    );
    return { ...job, content };
  }

  async function send(job: Queued<MessageJob>): Promise<void> {
    if (job.broadcast) await sendBroadcast(context, directory, job, job.broadcast);
    else await sendToChat(context, directory, await withUpload(job));
  }

  async function tell(job: Exclude<Job, MessageJob>): Promise<unknown> {
    if (job.type === 'resend') return repair.resend(job);
    if (job.type === 'control') return repair.sendControl(job);
    const { chatId, senderId } = job;
    if (job.type === 'read') {
      return connection.request(markRead, { chatId, senderId, messageIds: job.messageIds });
    }
    // A deletion that reached the server ahead of its message would delete nothing.
    await sending.get(messageKeyOf(job))?.catch(() => undefined);
    return connection.request(deleteMessage, { chatId, senderId, messageId: job.messageId });
  }

  return async (job) => {
    if (job.type === 'message') {
      const sent = send(job).finally(() => sending.delete(job.id));
      sending.set(job.id, sent);
      return sent;
    }
    await tell(job);
    await store.transact((transaction) => transaction.delete(jobs, job.id));
  };
}

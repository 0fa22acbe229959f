/** Turns stored messages and queued ones into what a thread shows. */
import type { Context } from '../context.ts';
import { findMessage } from '../history/history.ts';
import type { MessageRow, StoredContent } from '../history/rows.ts';
import { findMessageJob, type MessageJob } from '../outbox/jobs.ts';
import type { BroadcastContent } from '../outbox/sendBroadcast.ts';
import { people } from '../trust/personRow.ts';
import type {
  MessageContent,
  MessageView,
  Notice,
  NoticeOf,
  PersonLabel,
  Quote,
} from '../views.ts';
import type { UnsavedMessage } from './unsaved.ts';

type Unsent = UnsavedMessage & Partial<Pick<MessageJob, 'failure' | 'broadcast'>>;

/** A stored message, or a text that is in the outbox or on its way there. */
export type Entry = MessageRow | Unsent;

export const keyOfEntry = (entry: Entry): string => ('key' in entry ? entry.key : entry.id);

export const quotedKeyOf = ({ content }: Entry): string | undefined =>
  content.type === 'text' ? content.replyTo : undefined;

async function labelOf({ store }: Context, id: string): Promise<PersonLabel> {
  return { id, name: (await store.get(people, id))?.name ?? null };
}

async function labelled(context: Context, notice: NoticeOf<string>): Promise<Notice> {
  const label = (id: string): Promise<PersonLabel> => labelOf(context, id);
  return {
    ...notice,
    ...('by' in notice && notice.by !== null && { by: await label(notice.by) }),
    ...('people' in notice && { people: await Promise.all(notice.people.map(label)) }),
  } as Notice;
}

async function contentOf(
  context: Context,
  content: StoredContent,
  senderId: string | null,
): Promise<MessageContent> {
  switch (content.type) {
    case 'text':
      return { type: 'text', text: content.text, attachment: content.attachment };
    case 'deleted': {
      const { deletedBy } = content;
      const byAdmin = deletedBy === senderId ? null : await labelOf(context, deletedBy);
      return { type: 'deleted', byAdmin };
    }
    case 'undecryptable':
      return { type: 'undecryptable' };
    case 'notice':
      return { type: 'notice', notice: await labelled(context, content.notice) };
  }
}

export async function findEntry({ store, time }: Context, key: string): Promise<Entry | undefined> {
  const row = await findMessage(store, key);
  if (row) return time.hides(row.expiresAt) ? undefined : row;
  return findMessageJob(store, key);
}

async function quoteOf(context: Context, entry: Entry): Promise<Quote | null> {
  const key = quotedKeyOf(entry);
  if (key === undefined) return null;
  const quoted = await findEntry(context, key);
  // A reply may name any key, and must not pull in text from another chat.
  if (quoted?.chatId !== entry.chatId || quoted.content.type !== 'text') {
    return { key, original: null };
  }
  const { text, attachment } = quoted.content;
  const sender = await labelOf(
    context,
    ('senderId' in quoted && quoted.senderId) || context.me.userId,
  );
  return { key, original: { sender, text, attachmentName: attachment?.name ?? null } };
}

function rowOfJob({ me }: Context, job: Unsent): MessageRow {
  const content = job.content.type === 'text' ? job.content : { type: 'text' as const, text: '' };
  const { chatId, queuedAt: sentAt } = job;
  return { key: job.id, chatId, order: 0, senderId: me.userId, sentAt, expiresAt: null, content };
}

export async function messageViewOf(context: Context, entry: Entry): Promise<MessageView> {
  const job = 'key' in entry ? null : entry;
  const row = 'key' in entry ? entry : rowOfJob(context, entry);
  const { key, chatId, senderId, sentAt, expiresAt, delivery } = row;
  const spoken = senderId !== null && row.content.type !== 'notice';
  const text: BroadcastContent | null = row.content.type === 'text' ? row.content : null;
  const undelivered = (delivery?.undelivered ?? []).map(async ({ userId, reason }) => ({
    person: await labelOf(context, userId),
    reason,
  }));
  return {
    key,
    chatId,
    sender: spoken ? await labelOf(context, senderId) : null,
    mine: spoken && senderId === context.me.userId,
    content: await contentOf(context, row.content, senderId),
    quote: await quoteOf(context, entry),
    sentAt,
    expiresAt,
    state: job ? (job.failure ? 'failed' : 'sending') : (delivery?.state ?? null),
    failure: job?.failure ?? null,
    undelivered: await Promise.all(undelivered),
    progress: job?.broadcast ? { done: job.broadcast.done, total: job.broadcast.total } : null,
    sentTo: text?.groupNames,
  };
}

/** Everything that this device still has to tell the server, kept until the server has answered. */
import { randomId } from '@bulkhead/crypto';
import type { MessageHeader } from '@bulkhead/protocol/mail';
import type { ControlPayload, MessageReference } from '@bulkhead/protocol/payloads';
import type { RetentionSeconds } from '@bulkhead/protocol/retention';
import type { DeviceAddress } from '../callHost.ts';
import { ensureChat } from '../chats/chatRow.ts';
import type { Context } from '../context.ts';
import { messageKeyOf, referenceOf, type TextContent } from '../history/rows.ts';
import { table, type Reader } from '../store/table.ts';
import type { Transaction } from '../store/transaction.ts';
import type { SendFailure } from '../views.ts';

/** A title job sends whatever the chat's title is when it leaves. */
export type Outgoing = TextContent | { type: 'title' } | { type: 'capture' };

export interface MessageJob {
  type: 'message';
  chatId: string;
  content: Outgoing;
  queuedAt: number;
  /** The chat's timer when the message was written. */
  retention: RetentionSeconds;
  /** Its bytes have left at least once, so the server may have it. */
  dispatched: boolean;
  /** The timer that it left with. A retry keeps it, because the first try may be the one that counted. */
  leftWith?: RetentionSeconds;
  failure: SendFailure | null;
  broadcast?: { groupIds: string[]; done: number; total: number; audienceIds: string[] };
}

export interface ResendJob {
  type: 'resend';
  chatId: string;
  messageId: string;
  to: DeviceAddress;
  attempt: MessageHeader['attempt'];
}

export interface ControlJob {
  type: 'control';
  to: DeviceAddress[] | 'my_devices';
  payload: ControlPayload;
  fresh?: boolean;
}

export type Job =
  | MessageJob
  | ResendJob
  | ControlJob
  | ({ type: 'delete'; chatId: string } & MessageReference)
  | { type: 'read'; chatId: string; senderId: string; messageIds: string[] };

export type Queued<J extends Job = Job> = J & { id: string; position: number };

/** By id. A message's job has the message's key as its id. */
export const jobs = table<Queued>('outbox', { cached: true });
const counters = table<number>('outboxCounter', { cached: true, plain: true });

/** Puts the job at the back of the queue, also when it was queued before. */
export async function enqueue(transaction: Transaction, job: Job, id?: string): Promise<void> {
  const position = ((await transaction.get(counters, 'last')) ?? 0) + 1;
  transaction.put(counters, 'last', position);
  const queued = { ...job, id: id ?? `job.${position}`, position };
  transaction.put(jobs, queued.id, queued);
}

/** The store keys of queued deletions start with this. */
export const DELETION_JOBS = `${jobs.prefix}delete.`;

export const enqueueDeletion = (
  transaction: Transaction,
  chatId: string,
  key: string,
): Promise<void> =>
  enqueue(transaction, { type: 'delete', chatId, ...referenceOf(key) }, `delete.${key}`);

export const newMessageKey = ({ primitives, me }: Context): string =>
  messageKeyOf({ senderId: me.userId, messageId: randomId(primitives) });

/** Resolves with the message's key. */
export async function enqueueMessage(
  context: Context,
  transaction: Transaction,
  message: Pick<MessageJob, 'chatId' | 'content' | 'broadcast'>,
  key = newMessageKey(context),
): Promise<string> {
  const { time, me } = context;
  const { retention } = await ensureChat(transaction, message.chatId, me.userId);
  const state = { queuedAt: time.now(), retention, dispatched: false, failure: null };
  await enqueue(transaction, { type: 'message', ...message, ...state }, key);
  return key;
}

export const enqueueTitle = (
  context: Context,
  transaction: Transaction,
  chatId: string,
): Promise<string> => enqueueMessage(context, transaction, { chatId, content: { type: 'title' } });

export async function findMessageJob(
  reader: Reader,
  key: string,
): Promise<Queued<MessageJob> | undefined> {
  const job = await reader.get(jobs, key);
  return job?.type === 'message' ? job : undefined;
}

/** Jobs in one lane go strictly one after another. Lanes do not wait for each other. */
export function laneOf(job: Job): string {
  // A device that claims to read nothing must hold up no repairs but its own, and no new messages.
  if (job.type === 'resend') return `resend.${job.to.deviceId}`;
  return job.type === 'message' ? job.chatId : job.type;
}

/** The member took the job out of the queue while it was being prepared. */
export class Withdrawn extends Error {}

/** The job needs the outcome of one in another lane, and is tried again later. */
export class Premature extends Error {}

export async function updateMessageJob(
  transaction: Transaction,
  key: string,
  change: (job: MessageJob) => Partial<MessageJob>,
): Promise<void> {
  const job = await findMessageJob(transaction, key);
  if (!job) throw new Withdrawn();
  transaction.put(jobs, key, { ...job, ...change(job) });
}

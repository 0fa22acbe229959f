/** The tables of what was said. A message's text is in its `messages` row and nowhere else. */
import type { MessageHeader, UndeliveredReason } from '@bulkhead/protocol/mail';
import type { MessageReference } from '@bulkhead/protocol/payloads';
import { sortable, table } from '../store/table.ts';
import type { Attachment, NoticeOf } from '../views.ts';

export interface TextContent {
  type: 'text';
  text: string;
  /** The key of the message that this one answers. */
  replyTo?: string;
  attachment?: Attachment;
}

export type StoredContent =
  | TextContent
  | { type: 'deleted'; deletedBy: string }
  /** Only the device that sent it may repair it. */
  | { type: 'undecryptable'; deviceId: string }
  | { type: 'notice'; notice: NoticeOf<string> };

export interface Delivery {
  state: 'sent' | 'delivered' | 'read';
  /** How many other people it went to. */
  recipients: number;
  undelivered: { userId: string; reason: UndeliveredReason }[];
}

export interface MessageRow {
  key: string;
  chatId: string;
  order: number;
  senderId: string | null;
  sentAt: number;
  expiresAt: number | null;
  content: StoredContent;
  /** Only on my own messages. */
  delivery?: Delivery;
  /** Only on the device that sent it: what a repair needs. */
  origin?: { header: MessageHeader; audienceIds: string[] };
}

/** By place. */
export const messages = table<MessageRow>('messages');
/** From a message's key to its place. It recognises duplicates, tombstones included. */
export const places = table<string>('places', { plain: true });
/** By place. */
export const unreadMarks = table<true>('unread', { plain: true });
/** By deadline, then place. The value names the attachment's local copy, if there is one. */
export const deadlines = table<string | null>('deadlines', { plain: true });
/** Local copies of attachments that are still to be removed from the disk. */
export const discardedFiles = table<true>('discardedFiles', { kept: true, plain: true });

export const messageKeyOf = ({ senderId, messageId }: MessageReference): string =>
  `${senderId}.${messageId}`;

export function referenceOf(key: string): MessageReference {
  const [senderId = '', messageId = ''] = key.split('.');
  return { senderId, messageId };
}

/** Sorts a chat's messages together and in order. */
export const placeOf = (row: Pick<MessageRow, 'chatId' | 'order' | 'key'>): string =>
  `${row.chatId}/${sortable(row.order)}/${row.key}`;

export function parsePlace(place: string): Pick<MessageRow, 'chatId' | 'order' | 'key'> {
  const [chatId = '', order = '', key = ''] = place.split('/');
  return { chatId, order: Number(order), key };
}

export const deadlineKeyOf = (expiresAt: number, place: string): string =>
  `${sortable(expiresAt)}/${place}`;

export function parseDeadlineKey(key: string): { expiresAt: number; place: string } {
  const split = key.indexOf('/');
  return { expiresAt: Number(key.slice(0, split)), place: key.slice(split + 1) };
}

export const localFileOf = (content: StoredContent | undefined): string | null =>
  (content?.type === 'text' && content.attachment?.localId) || null;

/** Judges and decrypts one envelope at its place in the mailbox. */
import { equalBytes, randomId, type ChainDevice } from '@bulkhead/crypto';
import { addressOf } from '@bulkhead/protocol/chatId';
import { unpack } from '@bulkhead/protocol/framing';
import { HOUR_MS } from '@bulkhead/protocol/limits/units';
import type { Mail } from '@bulkhead/protocol/mail';
import {
  associatedData,
  controlPayload,
  messageAssociatedData,
  messagePayload,
  type MessagePayload,
  type Origin,
} from '@bulkhead/protocol/payloads';
import { expiryOf } from '@bulkhead/protocol/retention';
import type { z } from 'zod';
import { chats, isManager, peerOf, rosters } from '../chats/chatRow.ts';
import type { Context } from '../context.ts';
import { addMessage, findMessage, markReadUpTo, removeMessage } from '../history/history.ts';
import { addNotice, adoptTitle, noteChannelCapture } from '../history/notices.ts';
import { deliverySoFar } from '../history/receipts.ts';
import { messageKeyOf, type MessageRow, type StoredContent } from '../history/rows.ts';
import { openFrom } from '../sessions/sessions.ts';
import type { Transaction } from '../store/transaction.ts';
import { applyTrust } from '../trust/marks.ts';
import {
  findDevice,
  people,
  STRANGER,
  isSilenced,
  type MailMoment,
  type VouchedDevice,
} from '../trust/personRow.ts';

/** What one batch of mail has learnt about itself. */
export interface Batch extends MailMoment {
  /** The `seq` of each envelope that did not decrypt. */
  failed: number[];
  replyDue: ChainDevice[];
  broken: ChainDevice[];
}

type Envelope = Mail<'message.send'>;

const TITLE_DATE_SLACK_MS = HOUR_MS;

const originOf = ({ me }: Context, { userId, id }: ChainDevice): Origin => ({
  workspaceId: me.workspaceId,
  userId,
  deviceId: id,
});

/** A colleague's device can encrypt anything. What does not parse is passed over. */
function parsed<Schema extends z.ZodType>(
  schema: Schema,
  bytes: Uint8Array,
): z.output<Schema> | null {
  try {
    return unpack(schema, bytes);
  } catch {
    return null;
  }
}

async function belongsInChat(
  { me }: Context,
  transaction: Transaction,
  { header, senderId }: Envelope,
  sender: VouchedDevice,
): Promise<boolean> {
  const { chatId, rosterHash } = header;
  const { type } = addressOf(chatId);
  if (type !== 'group') {
    const peerId = peerOf(chatId, me.userId);
    return senderId === peerId || (type === 'direct' && peerId !== null && senderId === me.userId);
  }
  const roster = await transaction.get(rosters, chatId);
  const seat = roster?.members.find(({ userId }) => userId === senderId);
  if (!roster || !seat || !rosterHash || (await transaction.get(chats, chatId))?.left) return false;
  return equalBytes(roster.hash, rosterHash) && equalBytes(seat.identityKey, sender.identityKey);
}

function contentOf(
  { primitives }: Context,
  item: Envelope,
  payload: MessagePayload,
): StoredContent | null {
  if (payload.type === 'title') return null;
  if (payload.type === 'capture') {
    return { type: 'notice', notice: { type: 'captured', by: item.senderId } };
  }
  const { text, replyTo, attachment } = payload;
  return {
    type: 'text',
    text,
    replyTo: replyTo && messageKeyOf(replyTo),
    attachment: attachment && { ...attachment, localId: randomId(primitives) },
  };
}

/** For a message that another of my devices sent: the other members, but for any known to be away. */
async function recipientCount(
  { me }: Context,
  transaction: Transaction,
  chatId: string,
): Promise<number> {
  const others = (await transaction.get(chats, chatId))?.memberIds.filter((id) => id !== me.userId);
  const rows = await transaction.getMany(people, others ?? []);
  return rows.filter((person) => !person || person.deviceIds.length > 0).length;
}

async function keep(
  context: Context,
  transaction: Transaction,
  row: MessageRow,
  placeholder: MessageRow | undefined,
): Promise<void> {
  if (placeholder) await removeMessage(context, transaction, placeholder);
  if (row.expiresAt !== null && row.expiresAt <= context.time.now()) return;
  if (row.senderId !== context.me.userId) {
    return addMessage(context, transaction, row, { unread: true });
  }
  const recipients = await recipientCount(context, transaction, row.chatId);
  const delivery = await deliverySoFar(transaction, row.key, recipients);
  await addMessage(context, transaction, { ...row, delivery }, { unread: false });
}

export async function openMessage(
  context: Context,
  transaction: Transaction,
  item: Envelope,
  batch: Batch,
): Promise<void> {
  const { header, senderId, senderDeviceId, sentAt, order } = item;
  const { chatId } = header;
  const key = messageKeyOf({ senderId, messageId: header.messageId });
  const placeholder = await findMessage(transaction, key);
  if (placeholder && placeholder.content.type !== 'undecryptable') return;

  const person = (await transaction.get(people, senderId)) ?? STRANGER;
  const sender = findDevice(person, senderDeviceId, header.senderHead);
  // A repair was judged when it first came. The roster may have moved on since.
  const isRepair =
    placeholder?.chatId === chatId &&
    placeholder.content.type === 'undecryptable' &&
    placeholder.content.deviceId === senderDeviceId;
  const admitted =
    sender !== undefined &&
    !isSilenced(person, senderDeviceId, { ...batch, mailTime: Math.max(batch.mailTime, sentAt) }) &&
    (isRepair || (await belongsInChat(context, transaction, item, sender)));
  const position = { chatId, order, at: sentAt };
  if (!admitted) {
    if (!(await transaction.get(chats, chatId))) return;
    return addNotice(context, transaction, position, { type: 'refused', what: 'message' });
  }

  const { device } = sender;
  const bound = messageAssociatedData(originOf(context, device), header);
  const opened = await openFrom(context, transaction, device, item.ciphertext, bound);
  const stamp = isRepair ? placeholder : item;
  const row = {
    key,
    chatId,
    senderId,
    order: stamp.order,
    sentAt: stamp.sentAt,
    expiresAt: expiryOf(stamp.sentAt, header.retentionSeconds),
  };
  if (!opened) {
    batch.failed.push(item.seq);
    if (header.kind === 'title' || placeholder) return;
    const content = { type: 'undecryptable', deviceId: senderDeviceId } as const;
    return keep(context, transaction, { ...row, content }, undefined);
  }

  if (opened.replyDue) batch.replyDue.push(device);
  const payload = parsed(messagePayload, opened.plaintext);
  const title = payload && payload.type !== 'capture' ? payload.title : undefined;
  // A title dated far ahead could never be replaced.
  const plausible = title !== undefined && title.setAt <= sentAt + TITLE_DATE_SLACK_MS;
  if (plausible && isManager(await transaction.get(rosters, chatId), senderId)) {
    await adoptTitle(context, transaction, position, senderId, title);
  }
  const content = payload && header.kind === 'message' ? contentOf(context, item, payload) : null;
  if (content) await keep(context, transaction, { ...row, content }, placeholder);
}

export async function openControl(
  context: Context,
  transaction: Transaction,
  { senderId, senderDeviceId, ciphertext }: Mail<'control.send'>,
  batch: Batch,
): Promise<void> {
  const person = (await transaction.get(people, senderId)) ?? STRANGER;
  const device = findDevice(person, senderDeviceId)?.device;
  if (!device || isSilenced(person, senderDeviceId, batch)) return;
  const bound = associatedData(originOf(context, device), 'control');
  const opened = await openFrom(context, transaction, device, ciphertext, bound);
  if (!opened) return void batch.broken.push(device);

  if (opened.replyDue) batch.replyDue.push(device);
  const isRevoked = person.revoked.some(({ deviceId }) => deviceId === senderDeviceId);
  const payload = isRevoked ? null : parsed(controlPayload, opened.plaintext);
  if (payload?.type === 'capture') return noteChannelCapture(context, transaction, senderId);
  if (senderId !== context.me.userId) return;
  if (payload?.type === 'trust') await applyTrust(transaction, payload);
  if (payload?.type === 'read') {
    await markReadUpTo(context, transaction, payload.chatId, payload.order);
  }
}

/** Delivery receipts, merged so that a group's worth costs its sender a few items and not hundreds. */
import { addressOf } from '@bulkhead/protocol/chatId';
import { pack, unpackTrusted } from '@bulkhead/protocol/framing';
import { MAX_CHAT_MEMBERS, MAX_IDS_PER_FRAME } from '@bulkhead/protocol/limits/messages';
import type { Mail } from '@bulkhead/protocol/mail';
import { maySitTogether } from '@bulkhead/protocol/reach';
import type { Write } from '../database/write.ts';
import type { Organisation } from '../walls/organisation.ts';
import type { MailFilter } from './dropping.ts';
import { post } from './post.ts';
import type { Routing } from './routing.ts';

/** Who has just received each message, by its `MESSAGE_LABEL`. */
export type Deliveries = Map<string, Set<string>>;

interface Receipt {
  senderId: string;
  chatId: string;
  messageIds: string[];
  userIds: string[];
}

function* slices<Item>(items: Item[], size: number): Generator<Item[]> {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}

/** One receipt for each set of messages that exactly the same people have just received. */
function merge(deliveries: Deliveries): Iterable<Receipt> {
  const receipts = new Map<string, Receipt>();
  for (const [label, recipientIds] of deliveries) {
    const [senderId, chatId, messageId] = label.split(' ') as [string, string, string];
    recipientIds.delete(senderId);
    if (recipientIds.size === 0 || addressOf(chatId).type === 'broadcast') continue;
    const userIds = [...recipientIds];
    const key = senderId + chatId + userIds.join();
    const receipt = receipts.get(key);
    if (receipt) receipt.messageIds.push(messageId);
    else receipts.set(key, { senderId, chatId, messageIds: [messageId], userIds });
  }
  return receipts.values();
}

export async function postReceipts(
  write: Write,
  routing: Routing,
  deliveries: Deliveries,
): Promise<void> {
  const receipts = [...merge(deliveries)];
  const senders = await routing.devicesOf(write, new Set(receipts.map(({ senderId }) => senderId)));
  for (const receipt of receipts) {
    const { senderId, chatId } = receipt;
    const deviceIds = senders.get(senderId)?.all ?? [];
    for (const messageIds of slices(receipt.messageIds, MAX_IDS_PER_FRAME)) {
      for (const userIds of slices(receipt.userIds, MAX_CHAT_MEMBERS)) {
        post(write, deviceIds, {
          event: 'message.ack',
          chatId,
          userIds,
          state: 'delivered',
          messageIds,
        });
      }
    }
  }
}

/** Takes those who are now behind a wall out of the waiting receipts that name several people. */
export async function trimReceipts(write: Write, organisation: Organisation): Promise<void> {
  const { db, workspaceId } = write;
  const rows = await db
    .selectFrom('mail')
    .innerJoin('devices', 'devices.id', 'mail.deviceId')
    .select(['deviceId', 'seq', 'frame', 'devices.userId'])
    .where('mail.workspaceId', '=', workspaceId)
    .where('kind', '=', 'delivered')
    .where('senderId', 'is', null)
    .execute();
  for (const { deviceId, seq, frame, userId } of rows) {
    const receipt = unpackTrusted(frame) as Mail<'message.ack'>;
    const userIds = receipt.userIds.filter((id) => maySitTogether(organisation, userId, id));
    if (userIds.length === receipt.userIds.length) continue;
    const isThisRow: MailFilter = (row) => row.and({ deviceId, seq });
    if (userIds.length === 0) await db.deleteFrom('mail').where(isThisRow).execute();
    else
      await db
        .updateTable('mail')
        .set({ frame: pack({ ...receipt, userIds }) })
        .where(isThisRow)
        .execute();
  }
}

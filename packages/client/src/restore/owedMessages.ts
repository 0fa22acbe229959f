/** A backup holds no envelopes, so each sender repeats what had not arrived, and what it deleted. */
import { pack } from '@bulkhead/protocol/framing';
import { ENVELOPE_LIFETIME_MS } from '@bulkhead/protocol/limits/messages';
import { RESTORED_ITEMS_PER_FRAME } from '@bulkhead/protocol/limits/restore';
import { messageAssociatedData } from '@bulkhead/protocol/payloads';
import { restoreMessage } from '@bulkhead/protocol/restore';
import { chats, rosters } from '../chats/chatRow.ts';
import { chunksOf } from '../collections.ts';
import type { Context } from '../context.ts';
import { receipts } from '../history/receipts.ts';
import { messages, type MessageRow } from '../history/rows.ts';
import { ownChainHead, wasInAudience } from '../outbox/fanOut.ts';
import { enqueueDeletion } from '../outbox/jobs.ts';
import { payloadOf } from '../outbox/sendMessage.ts';
import { sealFor } from '../sessions/sessions.ts';
import { table } from '../store/table.ts';
import type { Directory } from '../trust/directory.ts';
import { areSendsHeld } from '../trust/personRow.ts';

const PAGE_ROWS = 500;

/** By place, so that a chat's go in order. */
export const owedMessages = table<true>('owedMessages');

/** Notes the chat's messages that are still owed, and queues this person's deletions again. */
export async function reviewHistory({ store, time, me }: Context, chatId: string): Promise<void> {
  const oldest = time.now() - ENVELOPE_LIFETIME_MS;
  let before: string | undefined;
  do {
    before = await store.transact(async (transaction) => {
      const range = { prefix: `${chatId}/`, before, reverse: true, limit: PAGE_ROWS };
      const page = await transaction.range(messages, range);
      for (const [place, { key, content, origin, delivery, sentAt }] of page) {
        if (content.type === 'deleted' && content.deletedBy === me.userId) {
          await enqueueDeletion(transaction, chatId, key);
        }
        const isOwed = origin && delivery?.state === 'sent' && sentAt > oldest;
        if (isOwed && !chatId.startsWith('b.')) transaction.put(owedMessages, place, true);
      }
      return page[PAGE_ROWS - 1]?.[0];
    });
  } while (before !== undefined);
}

/** To the devices that it first went to, of present members who have not reported on it. */
export async function sendAgain(
  context: Context,
  directory: Directory,
  { key, chatId, sentAt, order, expiresAt, content, origin }: MessageRow,
): Promise<void> {
  const { store, connection, time, me } = context;
  const chat = await store.get(chats, chatId);
  if (!chat || chat.left || !origin || content.type !== 'text' || time.hides(expiresAt)) return;
  const reported = (await store.get(receipts, key)) ?? {};
  const waitingIds = chat.memberIds.filter((userId) => !(userId in reported));
  const candidates = await directory.devicesOf(waitingIds, (person) => !areSendsHeld(person));
  const wasSent = await Promise.all(
    candidates.map(({ id }) => wasInAudience(store, origin.audienceIds, id)),
  );
  const header = {
    ...origin.header,
    rosterHash: (await store.get(rosters, chatId))?.hash ?? null,
    senderHead: await ownChainHead(context, directory),
  };
  const devices = candidates.filter((_, index) => wasSent[index]);
  for (const to of chunksOf(devices, RESTORED_ITEMS_PER_FRAME)) {
    const envelopes = await sealFor(context, {
      to,
      plaintext: pack(payloadOf(content, undefined)),
      associatedData: messageAssociatedData(me, header),
    });
    await connection.request(restoreMessage, { header, sentAt, order, envelopes });
  }
}

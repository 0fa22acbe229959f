/** What the server forgets when a person is erased or the metadata mode tightens. */
import { addressOf } from '@bulkhead/protocol/chatId';
import type { Policy } from '@bulkhead/protocol/workspace';
import type { ChatContext } from '../chats/chat.ts';
import { chatsOf } from '../chats/seats.ts';
import { isOneOf } from '../database/bulk.ts';
import type { Write } from '../database/write.ts';
import { erasePresence } from '../presence/onlinePeople.ts';
import { FORGET_TIME, forgetMessages } from './ledger.ts';

/** By now they have been removed, so their mail is gone and their only seats are in direct chats. */
export async function erasePerson({ write, routing }: ChatContext, userId: string): Promise<void> {
  const { db, workspaceId } = write;
  const chats = await chatsOf(write, workspaceId, [userId]);
  const chatIds = chats.map(({ id }) => id).filter((id) => addressOf(id).type === 'direct');
  const messages = await db
    .selectFrom('messages')
    .select('key')
    .where('workspaceId', '=', workspaceId)
    .where((row) => row.or([row('senderId', '=', userId), isOneOf(write, 'chatId', chatIds)]))
    .execute();
  await forgetMessages(
    write,
    messages.map(({ key }) => key),
  );
  await db
    .deleteFrom('audiences')
    .where('workspaceId', '=', workspaceId)
    .where('userId', '=', userId)
    .execute();
  await db
    .deleteFrom('chatSeats')
    .where('workspaceId', '=', workspaceId)
    .where(isOneOf(write, 'chatId', chatIds))
    .execute();
  await db
    .deleteFrom('chats')
    .where('workspaceId', '=', workspaceId)
    .where(isOneOf(write, 'id', chatIds))
    .execute();
  await db
    .updateTable('devices')
    .set({ lastSeenAt: null })
    .where('workspaceId', '=', workspaceId)
    .where('userId', '=', userId)
    .execute();
  for (const chatId of chatIds) routing.chatChanged(write, chatId);
}

export async function eraseWhatModeForbids(
  write: Write,
  mode: Policy['metadataMode'],
): Promise<void> {
  const { db, workspaceId } = write;
  if (mode === 'standard') return;
  await erasePresence(write);
  await db
    .deleteFrom('mail')
    .where('workspaceId', '=', workspaceId)
    .where('kind', '=', 'read')
    .execute();
  if (mode === 'minimal') return;
  await db
    .updateTable('messages')
    .set({ sweepAt: FORGET_TIME })
    .where('workspaceId', '=', workspaceId)
    .where('sweepAt', 'is', null)
    // A broadcast's audience is its own, and is the only way to deliver its deletion.
    .whereRef('audienceId', '!=', 'key')
    .execute();
}

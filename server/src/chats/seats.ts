import type { SelectQueryBuilder } from 'kysely';
import { isOneOf } from '../database/bulk.ts';
import type { Tables } from '../database/schema.ts';
import type { Source } from '../database/write.ts';
import { type Chat, chatFrom } from './chat.ts';

const chatIdsOf = (
  source: Source,
  workspaceId: string,
  userIds: Iterable<string>,
): SelectQueryBuilder<Tables, 'chatSeats', { chatId: string }> =>
  source.db
    .selectFrom('chatSeats')
    .select('chatId')
    .where('workspaceId', '=', workspaceId)
    .where(isOneOf(source, 'userId', userIds));

/** The chats in which any of these people sits. */
export async function chatsOf(
  source: Source,
  workspaceId: string,
  userIds: Iterable<string>,
  { frozenOnly = false } = {},
): Promise<Chat[]> {
  const rows = await source.db
    .selectFrom('chats')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .where('id', 'in', chatIdsOf(source, workspaceId, userIds))
    .$if(frozenOnly, (query) => query.where('frozen', 'is not', null))
    .execute();
  return rows.map((row) => chatFrom(row));
}

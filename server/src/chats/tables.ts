import type { FrozenReason } from '@bulkhead/protocol/mail';
import type { RetentionSeconds } from '@bulkhead/protocol/retention';
import type { Generated } from 'kysely';
import { type Flag, required, type SchemaTools } from '../database/columns.ts';

export interface ChatRow {
  workspaceId: string;
  id: string;
  retentionSeconds: RetentionSeconds;
  frozen: FrozenReason | null;
  /** A group's latest roster entry. Earlier ones are not kept. */
  rosterEntry: Uint8Array | null;
  rosterHash: Uint8Array | null;
}

export interface ChatTables {
  chats: ChatRow;
  /** Both people of a direct chat, and everyone in a group's latest roster entry. */
  chatSeats: {
    workspaceId: string;
    chatId: string;
    userId: string;
    /** A wall kept an entry from them after a restore, so they are told nothing more of the group. */
    unheard: Generated<Flag>;
  };
}

export async function createChatTables({ schema, bytes }: SchemaTools): Promise<void> {
  await schema
    .createTable('chats')
    .addColumn('workspaceId', 'text', required)
    .addColumn('id', 'text', required)
    .addColumn('retentionSeconds', 'integer')
    .addColumn('frozen', 'text')
    .addColumn('rosterEntry', bytes)
    .addColumn('rosterHash', bytes)
    .addPrimaryKeyConstraint('chatsKey', ['workspaceId', 'id'])
    .execute();
  await schema
    .createTable('chatSeats')
    .addColumn('workspaceId', 'text', required)
    .addColumn('chatId', 'text', required)
    .addColumn('userId', 'text', required)
    .addColumn('unheard', 'smallint', (column) => column.notNull().defaultTo(0))
    .addPrimaryKeyConstraint('chatSeatsKey', ['workspaceId', 'chatId', 'userId'])
    .execute();
  await schema
    .createIndex('chatSeatsByUser')
    .on('chatSeats')
    .columns(['workspaceId', 'userId', 'chatId'])
    .execute();
}

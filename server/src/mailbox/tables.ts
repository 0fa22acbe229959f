import { sql } from 'kysely';
import { required, type SchemaTools } from '../database/columns.ts';

/**
 * `message`, `title` and `control` carry a ciphertext. `state` is what a device must not miss:
 * rosters, timers, standings and key changes.
 */
export type MailKind = 'message' | 'title' | 'control' | 'delivered' | 'read' | 'state' | 'notice';

export interface MailRow {
  workspaceId: string;
  deviceId: string;
  seq: number;
  kind: MailKind;
  /** Whose words or receipt it is. Null for a merged receipt, and for what the server says itself. */
  senderId: string | null;
  /** Both set for a `message` or `title` only. */
  chatId: string | null;
  messageId: string | null;
  /** Null if it waits until it is fetched. */
  dropAt: number | null;
  /** The whole item, packed as it will be sent. */
  frame: Uint8Array;
}

export interface MailboxTables {
  mail: MailRow;
}

/** Every delivery pays for each index twice, so there are only two. */
export async function createMailboxTables({ schema, bytes }: SchemaTools): Promise<void> {
  await schema
    .createTable('mail')
    .addColumn('workspaceId', 'text', required)
    .addColumn('deviceId', 'text', required)
    .addColumn('seq', 'bigint', required)
    .addColumn('kind', 'text', required)
    .addColumn('senderId', 'text')
    .addColumn('chatId', 'text')
    .addColumn('messageId', 'text')
    .addColumn('dropAt', 'bigint')
    .addColumn('frame', bytes, required)
    .addPrimaryKeyConstraint('mailKey', ['deviceId', 'seq'])
    .execute();
  await schema
    .createIndex('mailByDropTime')
    .on('mail')
    .column('dropAt')
    .where(sql.ref('dropAt'), 'is not', null)
    .execute();
}

import { type CreateTableBuilder, sql } from 'kysely';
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
  /** Whose words, receipt or change it is. Null for a merged receipt and for the server's own. */
  senderId: string | null;
  /** Both set for a `message` or `title` only. */
  chatId: string | null;
  messageId: string | null;
  /** Null if it waits until it is fetched. */
  dropAt: number | null;
  /** The whole item, packed as it will be sent. */
  frame: Uint8Array;
}

/** What is the same in each device's copy of an item that carries a ciphertext. */
export interface SealedItem extends Omit<MailRow, 'deviceId' | 'frame'> {
  /** The frame up to its last value, the ciphertext. */
  fields: Uint8Array;
}

/** Several devices' copies of one message. See parcels.ts. */
export interface ParcelRow extends SealedItem {
  /** Separated by spaces. */
  deviceIds: string;
  /** A packed array, in the same order. */
  ciphertexts: Uint8Array;
}

export interface MailboxTables {
  mail: MailRow;
  parcels: ParcelRow;
}

export async function createMailboxTables({ schema, bytes }: SchemaTools): Promise<void> {
  const createItemTable = (name: keyof MailboxTables): CreateTableBuilder<string, string> =>
    schema
      .createTable(name)
      .addColumn('workspaceId', 'text', required)
      .addColumn('seq', 'bigint', required)
      .addColumn('kind', 'text', required)
      .addColumn('senderId', 'text')
      .addColumn('chatId', 'text')
      .addColumn('messageId', 'text')
      .addColumn('dropAt', 'bigint');

  await createItemTable('parcels')
    .addColumn('deviceIds', 'text', required)
    .addColumn('fields', bytes, required)
    .addColumn('ciphertexts', bytes, required)
    .addPrimaryKeyConstraint('parcelsKey', ['workspaceId', 'seq'])
    .execute();
  // Every row pays for each index twice, so there are only two.
  await createItemTable('mail')
    .addColumn('deviceId', 'text', required)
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

import { primaryKey, required, type SchemaTools } from '../database/columns.ts';

/** The row comes before its blob and goes after it, so no blob is ever lost track of. */
export interface AttachmentRow {
  id: string;
  workspaceId: string;
  /** Null once it is dropped. */
  uploaderId: string | null;
  state: 'uploading' | 'uploaded' | 'attached' | 'dropped';
  /** Of the ciphertext. */
  sizeBytes: number;
  chatId: string | null;
  messageId: string | null;
  /** Null for as long as its message lasts. */
  dropAt: number | null;
}

export interface AttachmentTables {
  attachments: AttachmentRow;
  /** Whom the message was sent to, less those whom a wall has since cut off from its sender. */
  attachmentReaders: { attachmentId: string; workspaceId: string; userId: string };
}

export async function createAttachmentTables({ schema }: SchemaTools): Promise<void> {
  await schema
    .createTable('attachments')
    .addColumn('id', 'text', primaryKey)
    .addColumn('workspaceId', 'text', required)
    .addColumn('uploaderId', 'text')
    .addColumn('state', 'text', required)
    .addColumn('sizeBytes', 'integer', required)
    .addColumn('chatId', 'text')
    .addColumn('messageId', 'text')
    .addColumn('dropAt', 'bigint')
    .execute();
  await schema
    .createIndex('attachmentsByMessage')
    .on('attachments')
    .columns(['uploaderId', 'messageId'])
    .execute();
  await schema.createIndex('attachmentsByDropTime').on('attachments').column('dropAt').execute();
  await schema
    .createTable('attachmentReaders')
    .addColumn('attachmentId', 'text', required)
    .addColumn('workspaceId', 'text', required)
    .addColumn('userId', 'text', required)
    .addPrimaryKeyConstraint('attachmentReadersKey', ['attachmentId', 'userId'])
    .execute();
  await schema
    .createIndex('attachmentReadersByUser')
    .on('attachmentReaders')
    .column('userId')
    .execute();
}

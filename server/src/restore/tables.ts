import { type Flag, primaryKey, required, type SchemaTools } from '../database/columns.ts';

/** A workspace's latest restore. */
export interface RestoreRow {
  workspaceId: string;
  backedUpAt: number;
  /** When the operator let traffic in again, and until then when the restore ran. */
  restoredAt: number;
  held: Flag;
}

export interface RevocationNoteRow {
  workspaceId: string;
  id: string;
  sequence: number;
  /** Whose public keys it holds, if anyone's. */
  userId: string | null;
  /** A `Note` as JSON. */
  note: string;
}

/** A note that a device brought back after a restore. */
interface ReturnedNoteRow extends Pick<RevocationNoteRow, 'workspaceId' | 'id' | 'sequence'> {
  /** The code with which the rules refused it. */
  problem: string | null;
  /** For the operator's review. Null for a chain of public keys that has done its job. */
  note: string | null;
}

export interface RestoreTables {
  revocationNotes: RevocationNoteRow;
  returnedNotes: ReturnedNoteRow;
  restores: RestoreRow;
}

export async function createRestoreTables({ schema }: SchemaTools): Promise<void> {
  await schema
    .createTable('restores')
    .addColumn('workspaceId', 'text', primaryKey)
    .addColumn('backedUpAt', 'bigint', required)
    .addColumn('restoredAt', 'bigint', required)
    .addColumn('held', 'smallint', required)
    .execute();
  await schema
    .createTable('revocationNotes')
    .addColumn('workspaceId', 'text', required)
    .addColumn('id', 'text', required)
    .addColumn('sequence', 'bigint', required)
    .addColumn('userId', 'text')
    .addColumn('note', 'text', required)
    .addPrimaryKeyConstraint('revocationNotesKey', ['workspaceId', 'id'])
    .execute();
  await schema
    .createIndex('revocationNotesInOrder')
    .on('revocationNotes')
    .columns(['workspaceId', 'sequence'])
    .execute();
  await schema
    .createTable('returnedNotes')
    .addColumn('workspaceId', 'text', required)
    .addColumn('id', 'text', required)
    .addColumn('sequence', 'bigint', required)
    .addColumn('problem', 'text')
    .addColumn('note', 'text')
    .addPrimaryKeyConstraint('returnedNotesKey', ['workspaceId', 'sequence', 'id'])
    .execute();
}

import { type Flag, primaryKey, required, type SchemaTools } from '../database/columns.ts';

/** A workspace's latest restore. */
export interface RestoreRow {
  workspaceId: string;
  backedUpAt: number;
  /** When the operator let traffic in again, and until then when the restore ran. */
  restoredAt: number;
  held: Flag;
}

export interface RestoreTables {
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
}

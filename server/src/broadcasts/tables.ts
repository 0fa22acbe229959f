import { primaryKey, required, type SchemaTools } from '../database/columns.ts';

export interface BroadcastRow {
  /** Its key in `messages`, which is also its audience's id. */
  key: string;
  workspaceId: string;
  /** Separated by spaces. */
  groupIds: string;
  total: number;
  done: number;
}

export interface BroadcastTables {
  broadcasts: BroadcastRow;
}

export async function createBroadcastTables({ schema }: SchemaTools): Promise<void> {
  await schema
    .createTable('broadcasts')
    .addColumn('key', 'text', primaryKey)
    .addColumn('workspaceId', 'text', required)
    .addColumn('groupIds', 'text', required)
    .addColumn('total', 'integer', required)
    .addColumn('done', 'integer', required)
    .execute();
}

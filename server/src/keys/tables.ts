import { primaryKey, required, type SchemaTools } from '../database/columns.ts';

export interface PrekeyRow {
  workspaceId: string;
  deviceId: string;
  id: string;
  bytes: Uint8Array;
}

export interface KeyTables {
  fallbackPrekeys: PrekeyRow;
  /** A claimed key keeps its id, without bytes, so that a repeated upload cannot bring it back. */
  oneTimePrekeys: Omit<PrekeyRow, 'bytes'> & { bytes: Uint8Array | null; uploadedAt: number };
}

export async function createKeyTables({ schema, bytes }: SchemaTools): Promise<void> {
  await schema
    .createTable('fallbackPrekeys')
    .addColumn('deviceId', 'text', primaryKey)
    .addColumn('workspaceId', 'text', required)
    .addColumn('id', 'text', required)
    .addColumn('bytes', bytes, required)
    .execute();
  await schema
    .createTable('oneTimePrekeys')
    .addColumn('workspaceId', 'text', required)
    .addColumn('deviceId', 'text', required)
    .addColumn('id', 'text', required)
    .addColumn('uploadedAt', 'bigint', required)
    .addColumn('bytes', bytes)
    .addPrimaryKeyConstraint('oneTimePrekeysKey', ['deviceId', 'id'])
    .execute();
}

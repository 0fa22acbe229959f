import { primaryKey, required, type SchemaTools } from '../database/columns.ts';

export interface DocumentTables {
  /** `config` is a `DmsConfig` as JSON. */
  documentSystems: { workspaceId: string; config: string; sealedSecret: string };
}

export async function createDocumentTables({ schema }: SchemaTools): Promise<void> {
  await schema
    .createTable('documentSystems')
    .addColumn('workspaceId', 'text', primaryKey)
    .addColumn('config', 'text', required)
    .addColumn('sealedSecret', 'text', required)
    .execute();
}

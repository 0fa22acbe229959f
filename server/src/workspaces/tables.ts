import { primaryKey, required, type SchemaTools } from '../database/columns.ts';

export interface WorkspaceRow {
  id: string;
  code: string;
  name: string;
  primaryColor: string;
  /** Names the present logo in its address, so that it can be cached for good. */
  logoHash: string | null;
  /** Rises with each restore from a backup. */
  epoch: number;
  createdAt: number;
}

export interface TrialRequestRow {
  id: string;
  organisation: string;
  name: string;
  email: string;
  note: string;
  createdAt: number;
}

export interface WorkspaceTables {
  workspaces: WorkspaceRow;
  logos: { workspaceId: string; contentType: string; image: Uint8Array };
  /** All that a provider knows of a workspace on its customer's premises. */
  workspacePointers: { code: string; serverBaseUrl: string };
  trialRequests: TrialRequestRow;
}

export async function createWorkspaceTables({ schema, bytes }: SchemaTools): Promise<void> {
  await schema
    .createTable('workspaces')
    .addColumn('id', 'text', primaryKey)
    .addColumn('code', 'text', (column) => column.notNull().unique())
    .addColumn('name', 'text', required)
    .addColumn('primaryColor', 'text', required)
    .addColumn('logoHash', 'text')
    .addColumn('epoch', 'bigint', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await schema
    .createTable('logos')
    .addColumn('workspaceId', 'text', primaryKey)
    .addColumn('contentType', 'text', required)
    .addColumn('image', bytes, required)
    .execute();
  await schema
    .createTable('workspacePointers')
    .addColumn('code', 'text', primaryKey)
    .addColumn('serverBaseUrl', 'text', required)
    .execute();
  await schema
    .createTable('trialRequests')
    .addColumn('id', 'text', primaryKey)
    .addColumn('organisation', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('email', 'text', required)
    .addColumn('note', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
}

import { primaryKey, required, type SchemaTools } from '../database/columns.ts';

export interface AdminTables {
  deletionRequests: {
    id: string;
    workspaceId: string;
    userId: string;
    requestedAt: number;
    /** Null while it is pending. */
    completedAt: number | null;
  };
}

export async function createAdminTables({ schema }: SchemaTools): Promise<void> {
  await schema
    .createTable('deletionRequests')
    .addColumn('id', 'text', primaryKey)
    .addColumn('workspaceId', 'text', required)
    .addColumn('userId', 'text', required)
    .addColumn('requestedAt', 'bigint', required)
    .addColumn('completedAt', 'bigint')
    .addUniqueConstraint('deletionRequestsByUser', ['workspaceId', 'userId'])
    .execute();
}

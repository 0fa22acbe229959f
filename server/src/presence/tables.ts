import { required, type SchemaTools } from '../database/columns.ts';

export interface PresenceTables {
  /** Who is connected to each node. Empty unless the metadata mode is standard. */
  onlinePeople: { workspaceId: string; userId: string; nodeId: string; renewedAt: number };
}

export async function createPresenceTables({ schema }: SchemaTools): Promise<void> {
  await schema
    .createTable('onlinePeople')
    .addColumn('workspaceId', 'text', required)
    .addColumn('userId', 'text', required)
    .addColumn('nodeId', 'text', required)
    .addColumn('renewedAt', 'bigint', required)
    .addPrimaryKeyConstraint('onlinePeopleKey', ['workspaceId', 'userId', 'nodeId'])
    .execute();
}

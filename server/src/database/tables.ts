import { primaryKey, required, type SchemaTools } from './columns.ts';

/** The row that a write locks. Its numbers say whether what a node holds in memory is current. */
export interface WorkspaceCounters {
  /** Rises when members, groups, separations or grants change. */
  organisationVersion: number;
  /** Rises when devices, rosters or a chat's timer or standing change. */
  routingVersion: number;
  /** The last place given out in the workspace's order of mail. */
  sequence: number;
}

export interface CoreTables {
  workspaceCounters: WorkspaceCounters & { workspaceId: string };
  /** Events that the operator's CLI leaves for the server, where there is no NOTIFY. */
  pendingEvents: { events: Uint8Array };
  jobRuns: { name: string; startedAt: number };
  allowances: { workspaceId: string; key: string; used: number; resetsAt: number };
}

export async function createCoreTables({ schema, bytes }: SchemaTools): Promise<void> {
  await schema
    .createTable('workspaceCounters')
    .addColumn('workspaceId', 'text', primaryKey)
    .addColumn('organisationVersion', 'bigint', required)
    .addColumn('routingVersion', 'bigint', required)
    .addColumn('sequence', 'bigint', required)
    .execute();
  await schema.createTable('pendingEvents').addColumn('events', bytes, required).execute();
  await schema
    .createTable('jobRuns')
    .addColumn('name', 'text', primaryKey)
    .addColumn('startedAt', 'bigint', required)
    .execute();
  await schema
    .createTable('allowances')
    .addColumn('workspaceId', 'text', required)
    .addColumn('key', 'text', required)
    .addColumn('used', 'bigint', required)
    .addColumn('resetsAt', 'bigint', required)
    .addPrimaryKeyConstraint('allowancesKey', ['workspaceId', 'key'])
    .execute();
}

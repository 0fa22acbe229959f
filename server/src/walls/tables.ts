/**
 * Rows are periods: a change ends one and starts another, so the same tables answer for today
 * and for any past date. Nothing here is stored per pair of people.
 */
import type { GroupKind } from '@bulkhead/protocol/reach';
import type { MemberStatus, Role } from '@bulkhead/protocol/workspace';
import { primaryKey, required, type SchemaTools } from '../database/columns.ts';

export interface Period {
  workspaceId: string;
  since: number;
  /** Null while it still holds. */
  until: number | null;
}

export interface WallTables {
  closedGroups: Period & { id: string; name: string; kind: GroupKind };
  groupMembers: Period & { userId: string; groupId: string };
  broadcastGrants: Period & { userId: string; groupId: string };
  /** `firstId` sorts before `secondId`. */
  separations: Period & { firstId: string; secondId: string };
  /** The status and role in `users`, over time. */
  standings: Period & { userId: string; status: MemberStatus; role: Role };
  policies: { workspaceId: string; policy: string; settingsVersion: number };
  /** Which people and groups each recent version touched, for nodes that are catching up. */
  organisationJournal: { workspaceId: string; version: number; at: number; touched: string };
}

const PERIOD_TABLES = {
  closedGroups: ['id', 'name', 'kind'],
  groupMembers: ['userId', 'groupId'],
  broadcastGrants: ['userId', 'groupId'],
  separations: ['firstId', 'secondId'],
  standings: ['userId', 'status', 'role'],
} as const;

export async function createWallTables({ schema }: SchemaTools): Promise<void> {
  for (const [name, columns] of Object.entries(PERIOD_TABLES)) {
    let table = schema
      .createTable(name)
      .addColumn('workspaceId', 'text', required)
      .addColumn('since', 'bigint', required)
      .addColumn('until', 'bigint');
    for (const column of columns) table = table.addColumn(column, 'text', required);
    await table.execute();
    await schema
      .createIndex(`${name}Lookup`)
      .on(name)
      .columns(['workspaceId', columns[0]])
      .execute();
  }
  await schema
    .createTable('policies')
    .addColumn('workspaceId', 'text', primaryKey)
    .addColumn('policy', 'text', required)
    .addColumn('settingsVersion', 'bigint', required)
    .execute();
  await schema
    .createTable('organisationJournal')
    .addColumn('workspaceId', 'text', required)
    .addColumn('version', 'bigint', required)
    .addColumn('at', 'bigint', required)
    .addColumn('touched', 'text', required)
    .addPrimaryKeyConstraint('organisationJournalKey', ['workspaceId', 'version'])
    .execute();
}

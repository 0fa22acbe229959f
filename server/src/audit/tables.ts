import type { AuditAction } from '@bulkhead/protocol/adminAudit';
import { required, type SchemaTools } from '../database/columns.ts';

export interface AuditEntryRow {
  workspaceId: string;
  sequence: number;
  at: number;
  action: AuditAction;
  /** An `AuditDetail` as JSON. */
  detail: string;
  hash: string;
}

/** A person or group that an entry names. The chain covers `commitment`, and not `label`. */
export interface AuditSubjectRow {
  workspaceId: string;
  sequence: number;
  position: number;
  kind: 'actor' | 'person' | 'group';
  subjectId: string;
  /** The hash of `label`. */
  commitment: string;
  /** A salt, name and email as JSON. Null once the person has been erased. */
  label: string | null;
}

export interface AuditTables {
  auditEntries: AuditEntryRow;
  auditSubjects: AuditSubjectRow;
}

export async function createAuditTables({ schema }: SchemaTools): Promise<void> {
  await schema
    .createTable('auditEntries')
    .addColumn('workspaceId', 'text', required)
    .addColumn('sequence', 'bigint', required)
    .addColumn('at', 'bigint', required)
    .addColumn('action', 'text', required)
    .addColumn('detail', 'text', required)
    .addColumn('hash', 'text', required)
    .addPrimaryKeyConstraint('auditEntriesKey', ['workspaceId', 'sequence'])
    .execute();
  await schema
    .createTable('auditSubjects')
    .addColumn('workspaceId', 'text', required)
    .addColumn('sequence', 'bigint', required)
    .addColumn('position', 'integer', required)
    .addColumn('kind', 'text', required)
    .addColumn('subjectId', 'text', required)
    .addColumn('commitment', 'text', required)
    .addColumn('label', 'text')
    .addPrimaryKeyConstraint('auditSubjectsKey', ['workspaceId', 'sequence', 'position'])
    .execute();
  await schema
    .createIndex('auditSubjectsById')
    .on('auditSubjects')
    .columns(['workspaceId', 'subjectId', 'kind', 'sequence'])
    .execute();
}

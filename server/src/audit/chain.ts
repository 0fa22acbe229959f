/**
 * What an audit entry's hash covers. Names enter it only as salted hashes, so deleting a name with
 * its salt leaves the chain whole and the name unguessable.
 */
import { hash, randomUUID } from 'node:crypto';
import type { AuditEntryRow, AuditSubjectRow } from './tables.ts';

interface Label {
  name: string;
  email?: string;
}

export const commitmentOf = (label: string): string => hash('sha256', label);

export const writeLabel = ({ name, email }: Label): string =>
  JSON.stringify({ salt: randomUUID(), name, email });

export const readLabel = (label: string | null): Label | undefined =>
  label === null ? undefined : (JSON.parse(label) as Label);

export function entryHash(
  previousHash: string | null,
  { workspaceId, sequence, at, action, detail }: Omit<AuditEntryRow, 'hash'>,
  subjects: readonly Pick<AuditSubjectRow, 'kind' | 'subjectId' | 'commitment'>[],
): string {
  const named = subjects.map(({ kind, subjectId, commitment }) => [kind, subjectId, commitment]);
  const fields = [previousHash, workspaceId, sequence, at, action, detail, named];
  return hash('sha256', JSON.stringify(['bulkhead audit 1', ...fields]));
}

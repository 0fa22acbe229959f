import type { AuditVerdict } from '@bulkhead/protocol/adminAudit';
import type { Queries } from '../database/schema.ts';
import { commitmentOf, entryHash } from './chain.ts';
import { matchingEntries, readEntries, type StoredEntry } from './read.ts';

/** Asked at the moment of need, since a person may be erased while the log is being read. */
async function erasureIsLogged(db: Queries, workspaceId: string, userId: string): Promise<boolean> {
  const erasure = await matchingEntries(db, workspaceId, { userId, actions: ['member.erase'] })
    .select('sequence')
    .executeTakeFirst();
  return erasure !== undefined;
}

/**
 * Checks every link. Whoever can write to the database could also compute a new chain, or cut off
 * its end, so `anchor` takes a hash noted earlier and requires it to be in the log still.
 */
export async function verifyChain(
  db: Queries,
  workspaceId: string,
  anchor?: string,
): Promise<AuditVerdict> {
  const erasedIds = new Set<string>();
  let entries = 0;
  let head: string | null = null;
  let anchored = anchor === undefined;

  async function faultIn(entry: StoredEntry): Promise<string | undefined> {
    if (entry.sequence !== entries + 1) return 'The entry is missing';
    if (entry.hash !== entryHash(head, entry, entry.subjects)) return 'The entry has been changed';
    for (const { subjectId, label, commitment } of entry.subjects) {
      if (label !== null && commitmentOf(label) !== commitment) return 'A name has been changed';
      if (label !== null || erasedIds.has(subjectId)) continue;
      if (!(await erasureIsLogged(db, workspaceId, subjectId))) {
        return 'A name was deleted, and no erasure is logged for it';
      }
      erasedIds.add(subjectId);
    }
    return undefined;
  }

  const verdict = (message: string | undefined): AuditVerdict => {
    return { entries, head, fault: message ? { sequence: entries + 1, message } : null };
  };
  for await (const entry of readEntries(db, workspaceId)) {
    const fault = await faultIn(entry);
    if (fault) return verdict(fault);
    entries += 1;
    head = entry.hash;
    anchored ||= head === anchor;
  }
  return verdict(
    anchored ? undefined : 'The given hash is not in the log: it was cut or rewritten',
  );
}

/** Appends to the audit log, in the same write as the action, so that neither exists alone. */
import type { AuditAction, AuditDetail } from '@bulkhead/protocol/adminAudit';
import type { Write } from '../database/write.ts';
import { isErased } from '../walls/edits.ts';
import { known } from '../walls/gate.ts';
import type { Organisation } from '../walls/organisation.ts';
import { inSlices } from '../walls/slices.ts';
import { commitmentOf, entryHash, writeLabel, type Label } from './chain.ts';
import type { AuditEntryRow, AuditSubjectRow } from './tables.ts';

export interface AuditEvent {
  /** Null for the operator's command line. */
  actorId: string | null;
  action: AuditAction;
  userIds?: readonly string[];
  groupIds?: readonly string[];
  detail?: AuditDetail;
}

/** Where the names of an event's people and groups are looked up. */
export type AuditNames = {
  [Part in 'people' | 'groups']: Pick<Organisation[Part], 'get'>;
};

type Subject = Pick<AuditSubjectRow, 'kind' | 'subjectId' | 'commitment' | 'label'>;

function subjectsOf(names: AuditNames, event: AuditEvent): Subject[] {
  const subject = (kind: Subject['kind'], subjectId: string, named: Label): Subject => {
    const label = writeLabel(named);
    return { kind, subjectId, label, commitment: commitmentOf(label) };
  };
  const person = (kind: Subject['kind'], id: string): Subject => {
    const found = known(names.people.get(id));
    const named = subject(kind, id, { name: found.displayName, email: found.email });
    return isErased(found) ? { ...named, label: null } : named;
  };
  return [
    ...(event.actorId === null ? [] : [person('actor', event.actorId)]),
    ...(event.groupIds ?? []).map((id) => subject('group', id, known(names.groups.get(id)))),
    ...(event.userIds ?? []).map((id) => person('person', id)),
  ];
}

export async function appendAudit(
  { db, workspaceId, now }: Write,
  names: AuditNames,
  events: AuditEvent | readonly AuditEvent[],
): Promise<void> {
  let previous = await db
    .selectFrom('auditEntries')
    .select(['sequence', 'at', 'hash'])
    .where('workspaceId', '=', workspaceId)
    .orderBy('sequence', 'desc')
    .limit(1)
    .executeTakeFirst();
  const entries: AuditEntryRow[] = [];
  const subjects: AuditSubjectRow[][] = [];
  for (const event of [events].flat()) {
    const sequence = (previous?.sequence ?? 0) + 1;
    const at = Math.max(now, previous?.at ?? 0);
    const detail = JSON.stringify(event.detail ?? {});
    const fields = { workspaceId, sequence, at, action: event.action, detail };
    const named = subjectsOf(names, event).map((subject, position) => {
      return { ...subject, workspaceId, sequence, position };
    });
    const entry = { ...fields, hash: entryHash(previous?.hash ?? null, fields, named) };
    entries.push(entry);
    subjects.push(named);
    previous = entry;
  }
  await inSlices(entries, (rows) => db.insertInto('auditEntries').values(rows).execute());
  await inSlices(subjects.flat(), (rows) => db.insertInto('auditSubjects').values(rows).execute());
}

/** The only change ever made to the log. `verifyChain` expects a `member.erase` entry for it. */
export async function eraseFromAudit({ db, workspaceId }: Write, userId: string): Promise<void> {
  await db
    .updateTable('auditSubjects')
    .set({ label: null })
    .where('workspaceId', '=', workspaceId)
    .where('subjectId', '=', userId)
    .execute();
}

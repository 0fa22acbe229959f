/** Appends to the audit log, in the same write as the action, so that neither exists alone. */
import type { AuditAction, AuditDetail } from '@bulkhead/protocol/adminAudit';
import { bulkInsert } from '../database/bulk.ts';
import type { Write } from '../database/write.ts';
import { isErased } from '../walls/edits.ts';
import { known } from '../walls/gate.ts';
import type { Organisation } from '../walls/organisation.ts';
import { inSlices } from '../walls/slices.ts';
import { commitmentOf, entryHash, writeLabel } from './chain.ts';
import type { AuditSubjectRow } from './tables.ts';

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

type Subject = Omit<AuditSubjectRow, 'label'>;

const ENTRY_KEY = { workspaceId: 'text', sequence: 'bigint' } as const;
const insertEntries = bulkInsert('auditEntries', {
  ...ENTRY_KEY,
  at: 'bigint',
  action: 'text',
  detail: 'text',
  hash: 'text',
});
const insertSubjects = bulkInsert('auditSubjects', {
  ...ENTRY_KEY,
  position: 'bigint',
  kind: 'text',
  subjectId: 'text',
  commitment: 'text',
  label: 'text',
});

/** People come last, so that a page can read the first few and count the rest by position. */
const subjectsOf = (workspaceId: string, sequence: number, event: AuditEvent): Subject[] =>
  [
    ...(event.actorId === null ? [] : [['actor', event.actorId] as const]),
    ...(event.groupIds ?? []).map((id) => ['group', id] as const),
    ...(event.userIds ?? []).map((id) => ['person', id] as const),
  ].map(([kind, subjectId], position) => {
    return { workspaceId, sequence, position, kind, subjectId, commitment: '' };
  });

/** Fills in the subject's commitment, and returns its row. */
function labelled(names: AuditNames, subject: Subject): AuditSubjectRow {
  const { kind, subjectId } = subject;
  const person = kind === 'group' ? undefined : known(names.people.get(subjectId));
  const label = writeLabel(
    person ? { name: person.displayName, email: person.email } : known(names.groups.get(subjectId)),
  );
  subject.commitment = commitmentOf(label);
  return { ...subject, label: person && isErased(person) ? null : label };
}

export async function appendAudit(
  write: Write,
  names: AuditNames,
  events: AuditEvent | readonly AuditEvent[],
): Promise<void> {
  const { db, workspaceId, now } = write;
  const last = await db
    .selectFrom('auditEntries')
    .select(['sequence', 'at', 'hash'])
    .where('workspaceId', '=', workspaceId)
    .orderBy('sequence', 'desc')
    .limit(1)
    .executeTakeFirst();
  const at = Math.max(now, last?.at ?? 0);
  const entries = [events].flat().map((event, index) => {
    const sequence = (last?.sequence ?? 0) + 1 + index;
    const detail = JSON.stringify(event.detail ?? {});
    const fields = { workspaceId, sequence, at, action: event.action, detail };
    return { fields, subjects: subjectsOf(workspaceId, sequence, event) };
  });
  await inSlices(
    entries.flatMap(({ subjects }) => subjects),
    (slice) =>
      insertSubjects(
        write,
        slice.map((subject) => labelled(names, subject)),
      ),
  );
  let head = last?.hash ?? null;
  await inSlices(entries, (slice) =>
    insertEntries(
      write,
      slice.map(({ fields, subjects }) => {
        head = entryHash(head, fields, subjects);
        return { ...fields, hash: head };
      }),
    ),
  );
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

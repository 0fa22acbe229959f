import { setImmediate as nextTurn } from 'node:timers/promises';
import type { AuditEntry, AuditFilter, AuditPerson } from '@bulkhead/protocol/adminAudit';
import { DEFAULT_PAGE_SIZE, MAX_PEOPLE_NAMED } from '@bulkhead/protocol/limits/admin';
import type { ListQuery, Page } from '@bulkhead/protocol/paging';
import type { SelectQueryBuilder } from 'kysely';
import type { Queries, Tables } from '../database/schema.ts';
import { numericCursor } from '../directory/listing.ts';
import { readLabel } from './chain.ts';
import type { AuditEntryRow, AuditSubjectRow } from './tables.ts';

const ENTRIES_PER_READ = 500;
const SUBJECTS_PER_READ = 2000;
/** The actor, two groups and the people that a page names. One entry can name a whole workspace. */
const FIRST_SUBJECTS = 3 + MAX_PEOPLE_NAMED;

export type StoredEntry = AuditEntryRow & { subjects: AuditSubjectRow[] };

/** Of the sequence numbers from `first` to `last`. */
export function matchingEntries(
  db: Queries,
  workspaceId: string,
  { actions, actorId, userId, groupId, from, until }: AuditFilter,
  [first, last] = [0, Number.MAX_SAFE_INTEGER],
): SelectQueryBuilder<Tables, 'auditEntries', object> {
  let query = db
    .selectFrom('auditEntries')
    .where('workspaceId', '=', workspaceId)
    .where((row) => row.between('sequence', first, last));
  if (actions) query = query.where('action', 'in', actions);
  if (from !== undefined) query = query.where('at', '>=', from);
  if (until !== undefined) query = query.where('at', '<', until);
  const subjects = [
    ['actor', actorId],
    ['person', userId],
    ['group', groupId],
  ] as const;
  for (const [kind, subjectId] of subjects) {
    if (subjectId === undefined) continue;
    const naming = db
      .selectFrom('auditSubjects')
      .select('sequence')
      .where((row) => row.and({ workspaceId, subjectId, kind }))
      .where((row) => row.between('sequence', first, last));
    query = query.where('sequence', 'in', naming);
  }
  return query;
}

async function withFirstSubjects(db: Queries, entries: AuditEntryRow[]): Promise<StoredEntry[]> {
  if (!entries[0]) return [];
  const sequences = entries.map(({ sequence }) => sequence);
  const rows = await db
    .selectFrom('auditSubjects')
    .selectAll()
    .where('workspaceId', '=', entries[0].workspaceId)
    .where('sequence', 'in', sequences)
    .where('position', '<', FIRST_SUBJECTS)
    .orderBy('sequence')
    .orderBy('position')
    .execute();
  const subjects = Map.groupBy(rows, ({ sequence }) => sequence);
  return entries.map((entry) => ({ ...entry, subjects: subjects.get(entry.sequence) ?? [] }));
}

const subjectsOf = (
  db: Queries,
  { workspaceId, sequence }: AuditEntryRow,
): SelectQueryBuilder<Tables, 'auditSubjects', object> =>
  db.selectFrom('auditSubjects').where((row) => row.and({ workspaceId, sequence }));

async function withAllSubjects(db: Queries, entry: StoredEntry): Promise<StoredEntry> {
  const subjects = [...entry.subjects];
  for (let hasMore = subjects.length >= FIRST_SUBJECTS; hasMore; await nextTurn()) {
    const more = await subjectsOf(db, entry)
      .selectAll()
      .where('position', '>', subjects.at(-1)?.position ?? 0)
      .orderBy('position')
      .limit(SUBJECTS_PER_READ)
      .execute();
    subjects.push(...more);
    hasMore = more.length === SUBJECTS_PER_READ;
  }
  return { ...entry, subjects };
}

/** Oldest first. It takes a stretch of the log at a time, so no filter makes it read any twice. */
export async function* readEntries(
  db: Queries,
  workspaceId: string,
  filter: AuditFilter = {},
): AsyncGenerator<StoredEntry> {
  for (let last = 0; ;) {
    const next = await matchingEntries(db, workspaceId, {}, [last + 1, Number.MAX_SAFE_INTEGER])
      .select('sequence')
      .orderBy('sequence')
      .limit(ENTRIES_PER_READ)
      .execute();
    const end = next.at(-1)?.sequence;
    if (end === undefined) return;
    const entries = await matchingEntries(db, workspaceId, filter, [last + 1, end])
      .selectAll()
      .orderBy('sequence')
      .execute();
    for (const entry of await withFirstSubjects(db, entries)) yield withAllSubjects(db, entry);
    last = end;
    // SQLite answers without ever yielding, and a long log must not hold up messages.
    await nextTurn();
  }
}

function personOf({ subjectId, label }: AuditSubjectRow): AuditPerson {
  const named = readLabel(label);
  return { id: subjectId, displayName: named?.name ?? null, email: named?.email ?? null };
}

export function entryView(entry: StoredEntry): AuditEntry {
  const { sequence, at, action, hash } = entry;
  const {
    actor = [],
    person = [],
    group = [],
  } = Object.groupBy(entry.subjects, ({ kind }) => kind);
  return {
    sequence,
    at,
    action,
    hash,
    detail: JSON.parse(entry.detail) as AuditEntry['detail'],
    actor: actor.map(personOf)[0] ?? null,
    people: person.map(personOf),
    peopleTotal: person.length,
    groups: group.map(({ subjectId, label }) => ({
      id: subjectId,
      name: readLabel(label)?.name ?? '',
    })),
  };
}

async function shortView(db: Queries, entry: StoredEntry): Promise<AuditEntry> {
  const view = entryView(entry);
  if (entry.subjects.length >= FIRST_SUBJECTS) {
    const { last } = await subjectsOf(db, entry)
      .select((row) => row.fn.max('position').as('last'))
      .executeTakeFirstOrThrow();
    view.peopleTotal += last + 1 - FIRST_SUBJECTS;
  }
  return { ...view, people: view.people.slice(0, MAX_PEOPLE_NAMED) };
}

export async function auditPage(
  db: Queries,
  workspaceId: string,
  { cursor, limit = DEFAULT_PAGE_SIZE, ...filter }: AuditFilter & ListQuery,
): Promise<Page<AuditEntry>> {
  // Entries are numbered from 1 without gaps, so the whole log needs no counting.
  const isFiltered = Object.keys(filter).length > 0;
  const { total } = await matchingEntries(db, workspaceId, filter)
    .select(({ fn }) => (isFiltered ? fn.countAll<number>() : fn.max('sequence')).as('total'))
    .executeTakeFirstOrThrow();
  const last = cursor === undefined ? Number.MAX_SAFE_INTEGER : numericCursor(cursor) - 1;
  const rows = await matchingEntries(db, workspaceId, filter, [0, last])
    .selectAll()
    .orderBy('sequence', 'desc')
    .limit(limit + 1)
    .execute();
  const entries = await withFirstSubjects(db, rows.slice(0, limit));
  return {
    items: await Promise.all(entries.map((entry) => shortView(db, entry))),
    total,
    next: rows.length > limit ? String(entries.at(-1)?.sequence) : null,
  };
}

import { setImmediate as nextTurn } from 'node:timers/promises';
import type { AuditEntry, AuditFilter, AuditPerson } from '@bulkhead/protocol/adminAudit';
import { Refusal } from '@bulkhead/protocol/errors';
import { DEFAULT_PAGE_SIZE, MAX_PEOPLE_NAMED } from '@bulkhead/protocol/limits/admin';
import type { ListQuery, Page } from '@bulkhead/protocol/paging';
import type { SelectQueryBuilder } from 'kysely';
import type { Queries, Tables } from '../database/schema.ts';
import { readLabel } from './chain.ts';
import type { AuditEntryRow, AuditSubjectRow } from './tables.ts';

const ENTRIES_PER_READ = 200;

export type StoredEntry = AuditEntryRow & { subjects: AuditSubjectRow[] };

function matching(
  db: Queries,
  workspaceId: string,
  { actions, actorId, userId, groupId, from, until }: AuditFilter,
): SelectQueryBuilder<Tables, 'auditEntries', object> {
  let query = db.selectFrom('auditEntries').where('workspaceId', '=', workspaceId);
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
      .where((row) => row.and({ workspaceId, subjectId, kind }));
    query = query.where('sequence', 'in', naming);
  }
  return query;
}

async function withSubjects(db: Queries, entries: AuditEntryRow[]): Promise<StoredEntry[]> {
  if (!entries[0]) return [];
  const sequences = entries.map(({ sequence }) => sequence);
  const rows = await db
    .selectFrom('auditSubjects')
    .selectAll()
    .where('workspaceId', '=', entries[0].workspaceId)
    .where('sequence', 'in', sequences)
    .orderBy('sequence')
    .orderBy('position')
    .execute();
  const subjects = Map.groupBy(rows, ({ sequence }) => sequence);
  return entries.map((entry) => ({ ...entry, subjects: subjects.get(entry.sequence) ?? [] }));
}

/** Oldest first, holding only a few entries at a time. */
export async function* readEntries(
  db: Queries,
  workspaceId: string,
  filter: AuditFilter = {},
): AsyncGenerator<StoredEntry> {
  for (let last: number | undefined = 0; last !== undefined;) {
    const entries: AuditEntryRow[] = await matching(db, workspaceId, filter)
      .selectAll()
      .where('sequence', '>', last)
      .orderBy('sequence')
      .limit(ENTRIES_PER_READ)
      .execute();
    yield* await withSubjects(db, entries);
    last = entries.at(-1)?.sequence;
    // SQLite answers without ever yielding, and a long log must not hold up messages.
    await nextTurn();
  }
}

function personOf({ subjectId, label }: AuditSubjectRow): AuditPerson {
  const named = readLabel(label);
  return { id: subjectId, displayName: named?.name ?? null, email: named?.email ?? null };
}

export function entryView(entry: StoredEntry, peopleLimit: number): AuditEntry {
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
    people: person.slice(0, peopleLimit).map(personOf),
    peopleTotal: person.length,
    groups: group.map(({ subjectId, label }) => ({
      id: subjectId,
      name: readLabel(label)?.name ?? '',
    })),
  };
}

/** For lists whose cursor is a whole number. */
export function numericCursor(cursor: string): number {
  if (!/^\d{1,15}$/.test(cursor)) throw new Refusal('invalid_request', 'Not a cursor of this list');
  return Number(cursor);
}

export async function auditPage(
  db: Queries,
  workspaceId: string,
  { cursor, limit = DEFAULT_PAGE_SIZE, ...filter }: AuditFilter & ListQuery,
): Promise<Page<AuditEntry>> {
  const all = matching(db, workspaceId, filter);
  const { total } = await all
    .select((row) => row.fn.countAll<number>().as('total'))
    .executeTakeFirstOrThrow();
  const ahead = cursor === undefined ? all : all.where('sequence', '<', numericCursor(cursor));
  const rows = await ahead
    .selectAll()
    .orderBy('sequence', 'desc')
    .limit(limit + 1)
    .execute();
  const entries = await withSubjects(db, rows.slice(0, limit));
  return {
    items: entries.map((entry) => entryView(entry, MAX_PEOPLE_NAMED)),
    total,
    next: rows.length > limit ? String(entries.at(-1)?.sequence) : null,
  };
}

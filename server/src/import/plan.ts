/** Compares a roster with the organisation, and gives the change that would bring it in. */
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { ImportedMember, ImportError, ImportReport } from '@bulkhead/protocol/adminImport';
import { MAX_GROUPS_PER_PERSON } from '@bulkhead/protocol/limits/admin';
import { nameFromEmail } from '../admin/invitations.ts';
import { newId } from '../secrets.ts';
import { describeChange, type OrganisationChange } from '../walls/change.ts';
import { Draft } from '../walls/draft.ts';
import { applyEdit } from '../walls/edits.ts';
import {
  describeExcess,
  describeStraddler,
  inTooManyGroups,
  losesLastAdmin,
  straddlers,
} from '../walls/invariants.ts';
import {
  groupNameKey,
  isActiveAdmin,
  personByEmail,
  type Organisation,
} from '../walls/organisation.ts';
import { inSlices } from '../walls/slices.ts';
import type { Roster, RosterEntry } from './roster.ts';

interface ImportPlan {
  /** Lawful if the report has no errors. */
  change: OrganisationChange;
  report: ImportReport;
}

type GroupRef = { id: string; name: string };

/** The workspace's rules, each broken one traced to the row that breaks it. */
function ruleErrors(change: OrganisationChange, entries: RosterEntry[]): ImportError[] {
  const rows = new Map(entries.map(({ email, row }) => [email, row]));
  const error = ({ email }: { email: string }, message: string): ImportError => {
    return { row: rows.get(email) ?? 1, message };
  };
  const demoted = change.people.filter(
    ({ before, after }) => isActiveAdmin(before) && !isActiveAdmin(after),
  );
  const excess = describeExcess(change);
  return [
    ...(excess ? [{ row: 1, message: excess }] : []),
    ...straddlers(change).map((one) => error(one.person, describeStraddler(one))),
    ...inTooManyGroups(change).map((person) =>
      error(person, `${person.email} would be in more than ${MAX_GROUPS_PER_PERSON} groups`),
    ),
    ...(losesLastAdmin(change) ? demoted : []).map(({ after }) =>
      error(after, `Making ${after.email} a member would leave the workspace without an admin`),
    ),
  ];
}

export async function planImport(organisation: Organisation, roster: Roster): Promise<ImportPlan> {
  const { entries, ignoredColumns } = roster;
  const errors = [...roster.errors];
  const existing = organisation.groups.values();
  const groups = new Map<string, GroupRef>(existing.map((one) => [groupNameKey(one.name), one]));
  const draft = new Draft(organisation);
  const newGroups: string[] = [];

  function groupCalled(name: string): GroupRef {
    const found = groups.get(groupNameKey(name));
    if (found) return found;
    const created = { id: newId(), name };
    groups.set(groupNameKey(name), created);
    applyEdit(draft, { type: 'group.create', ...created, kind: 'ordinary' });
    newGroups.push(name);
    return created;
  }

  const members: ImportedMember[] = [];
  function bringIn({ row, email, ...entry }: RosterEntry): void {
    const person = personByEmail(organisation, email);
    if (person?.status === 'removed') {
      errors.push({ row, message: `${email} was removed. Invite them again, or delete this row` });
      return;
    }
    const id = person?.id ?? newId();
    const displayName = entry.name ?? person?.displayName ?? nameFromEmail(email);
    const role = entry.role ?? person?.role ?? 'member';
    const theirs = [...new Set(entry.groups.map(groupCalled))];
    if (theirs.length > MAX_GROUPS_PER_PERSON) {
      errors.push({ row, message: `The row lists more than ${MAX_GROUPS_PER_PERSON} groups` });
      return;
    }
    applyEdit(draft, {
      type: person ? 'person.update' : 'person.add',
      id,
      email,
      displayName,
      role,
    });
    for (const group of theirs)
      applyEdit(draft, { type: 'group.assign', groupId: group.id, userIds: [id] });
    members.push({ email, name: displayName, groups: theirs.map(({ name }) => name), role });
  }

  await inSlices(entries, (slice) => slice.forEach(bringIn));
  const after = draft.finish(organisation.version + 1);
  await nextTurn();
  const change = describeChange(organisation, after);
  await nextTurn();
  const invited = change.people.filter(({ before }) => !before).length;
  const report: ImportReport = {
    applied: false,
    members,
    errors: [...errors, ...ruleErrors(change, entries)].sort((a, b) => a.row - b.row),
    invited,
    updated: change.people.length - invited,
    unchanged: members.length - change.people.length,
    newGroups,
    ignoredColumns,
    preview: null,
    invites: [],
  };
  return { change, report };
}

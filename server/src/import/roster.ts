/** Reads people from a sheet. What it cannot be sure of becomes an error, never a guess. */
import { displayName, emailAddress } from '@bulkhead/protocol/accountValues';
import type { ImportError } from '@bulkhead/protocol/adminImport';
import { groupName } from '@bulkhead/protocol/adminValues';
import { MAX_NAME_CHARACTERS } from '@bulkhead/protocol/limits/accounts';
import { MAX_GROUP_NAME_CHARACTERS, MAX_IMPORT_MEMBERSHIPS } from '@bulkhead/protocol/limits/admin';
import type { Role } from '@bulkhead/protocol/workspace';
import { foldForSearch, groupNameKey } from '../walls/organisation.ts';
import { inSlices } from '../walls/slices.ts';
import type { Columns } from './columns.ts';
import { readSheet, type Sheet } from './sheet.ts';

const ROLES = new Map<string, Role>([
  ['member', 'member'],
  ['user', 'member'],
  ['admin', 'admin'],
  ['administrator', 'admin'],
]);
const GROUP_SEPARATOR = /[;|\r\n]/;
/** What a failed formula or a database export leaves where there is no value. */
const NOT_A_VALUE = /^(#(N\/A|REF!|VALUE!|NAME\?|NULL!)|N\/A|NULL|\\N|[-–—])$/i;
const QUOTED_CHARACTERS = 60;

export interface RosterEntry {
  /** The first row that names the person. */
  row: number;
  email: string;
  name: string | undefined;
  role: Role | undefined;
  groups: string[];
}

export interface Roster {
  entries: RosterEntry[];
  errors: ImportError[];
  ignoredColumns: string[];
}

class RowFault extends Error {}

const quoted = (value: string): string => JSON.stringify(value.slice(0, QUOTED_CHARACTERS));

/** Outlook copies an address as `Name <address>`, and Excel keeps a link as `mailto:address`. */
function readEmail(cell: string): string {
  if (cell === '') throw new RowFault('The email is missing');
  const address = /^[^<>]*<([^<>]+)>;?$/.exec(cell)?.[1] ?? cell.replace(/^(mailto:|smtp:|')/i, '');
  const email = emailAddress.safeParse(address).data;
  if (email === undefined) throw new RowFault(`${quoted(cell)} is not an email address`);
  return email;
}

function readName(text: string): string | undefined {
  if (text === '') return undefined;
  const name = displayName.safeParse(text.replace(/\s+/g, ' ')).data;
  if (name !== undefined) return name;
  throw new RowFault(`The name must be plain text of up to ${MAX_NAME_CHARACTERS} characters`);
}

function readRole(cell: string): Role | undefined {
  const role = ROLES.get(foldForSearch(cell));
  if (role || cell === '') return role;
  throw new RowFault(`The role ${quoted(cell)} is neither "member" nor "admin"`);
}

const split = (cell: string, separator: RegExp): string[] =>
  cell.split(separator).flatMap((part) => part.trim() || []);

/** A comma separates groups too, unless the cell has another separator or is one known name. */
function readGroups(cell: string, wholeNames: ReadonlySet<string>): string[] {
  const keepsCommas = GROUP_SEPARATOR.test(cell) || wholeNames.has(groupNameKey(cell));
  return split(cell, keepsCommas ? GROUP_SEPARATOR : /,/).map((name) => {
    if (groupName.safeParse(name).success) return name;
    throw new RowFault(
      `The group ${quoted(name)} must be plain text of up to ${MAX_GROUP_NAME_CHARACTERS} characters`,
    );
  });
}

function readCell(cell: string): string {
  if (/^[^\r\n]*[\r\n].*@/s.test(cell)) {
    throw new RowFault('A cell runs on into the next row. Look for a stray quotation mark (")');
  }
  if (cell.includes('\ufffd')) throw new RowFault(`${quoted(cell)} has a damaged character`);
  if (NOT_A_VALUE.test(cell)) {
    throw new RowFault(`${quoted(cell)} is not a value. Fill in the cell or leave it empty`);
  }
  return cell;
}

function readEntry(
  { headings, columns }: Sheet,
  { row, cells }: Sheet['rows'][number],
  wholeNames: ReadonlySet<string>,
): RosterEntry {
  if (cells.slice(headings.findLastIndex(Boolean) + 1).some(Boolean)) {
    throw new RowFault('There are more cells than headings. Quote any cell that holds a separator');
  }
  const all = (field: keyof Columns): string[] =>
    columns[field].map((index) => readCell(cells[index] ?? ''));
  const one = (field: keyof Columns): string => all(field)[0] ?? '';
  return {
    row,
    email: readEmail(one('email')),
    name: readName(one('name') || `${one('firstName')} ${one('lastName')}`.trim()),
    role: readRole(one('role')),
    groups: all('groups').flatMap((cell) => readGroups(cell, wholeNames)),
  };
}

/** HR systems give one row for each of a person's groups. */
function merge(first: RosterEntry, again: RosterEntry): void {
  for (const field of ['name', 'role'] as const) {
    if (first[field] && again[field] && first[field] !== again[field]) {
      throw new RowFault(`${first.email} is also in row ${first.row}, with a different ${field}`);
    }
  }
  first.name ??= again.name;
  first.role ??= again.role;
  for (const group of again.groups) first.groups.push(group);
}

/** The names that this file creates count as known, so that it reads the same a second time. */
async function wholeNamesIn(
  { rows, columns }: Sheet,
  existing: readonly string[],
): Promise<Set<string>> {
  const names = new Set(existing);
  await inSlices(rows, (slice) => {
    for (const cell of slice.flatMap(({ cells }) => columns.groups.map((at) => cells[at] ?? ''))) {
      if (GROUP_SEPARATOR.test(cell))
        for (const name of split(cell, GROUP_SEPARATOR)) names.add(name);
    }
  });
  return new Set([...names].map(groupNameKey));
}

const refused = (error: ImportError): Roster => ({
  entries: [],
  errors: [error],
  ignoredColumns: [],
});

export async function readRoster(
  file: Uint8Array,
  existingGroupNames: readonly string[],
): Promise<Roster> {
  const sheet = await readSheet(file);
  if ('message' in sheet) return refused(sheet);
  const wholeNames = await wholeNamesIn(sheet, existingGroupNames);

  const entries = new Map<string, RosterEntry>();
  const errors: ImportError[] = [];
  let memberships = 0;
  let lastRow = 0;
  await inSlices(sheet.rows, (lines) => {
    for (const line of lines) {
      if (memberships > MAX_IMPORT_MEMBERSHIPS) return;
      lastRow = line.row;
      try {
        const entry = readEntry(sheet, line, wholeNames);
        memberships += entry.groups.length;
        const first = entries.get(entry.email);
        if (first) merge(first, entry);
        else entries.set(entry.email, entry);
      } catch (error) {
        if (!(error instanceof RowFault)) throw error;
        errors.push({ row: line.row, message: error.message });
      }
    }
  });
  if (memberships > MAX_IMPORT_MEMBERSHIPS) {
    const message = `A file can list ${MAX_IMPORT_MEMBERSHIPS} memberships. Split this one`;
    return refused({ row: lastRow, message });
  }
  const used = new Set(Object.values(sheet.columns).flat());
  const ignoredColumns = sheet.headings.filter((heading, index) => heading && !used.has(index));
  return { entries: [...entries.values()], errors, ignoredColumns };
}

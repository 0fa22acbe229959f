/** Roster import. It adds people, groups and memberships, and never takes anyone out of a group. */
import { z } from 'zod';
import { changePreview } from './adminChanges.ts';
import { shownInvite } from './adminValues.ts';
import { endpoint } from './endpoint.ts';
import { MAX_IMPORT_BYTES } from './limits/admin.ts';
import { jsonBytes } from './values.ts';
import { role } from './workspace.ts';

export const importedMember = z.object({
  email: z.string(),
  name: z.string(),
  groups: z.array(z.string()),
  role,
});
export type ImportedMember = z.output<typeof importedMember>;

/** `row` is the number that a spreadsheet shows. */
export const importError = z.object({ row: z.int(), message: z.string() });
export type ImportError = z.output<typeof importError>;

export const importReport = z.object({
  /** False for a dry run, and whenever there is an error. */
  applied: z.boolean(),
  members: z.array(importedMember),
  errors: z.array(importError),
  invited: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  newGroups: z.array(z.string()),
  /** Headings of the columns that were not read. */
  ignoredColumns: z.array(z.string()),
  /** For a dry run without errors. */
  preview: changePreview.nullable(),
  /** Those that the server cannot email. */
  invites: z.array(shownInvite),
});
export type ImportReport = z.output<typeof importReport>;

export const importRoster = endpoint({
  method: 'POST',
  path: '/admin/import',
  summary:
    'Preview or apply a CSV roster, all or nothing. Faults in the file come back as `errors`',
  body: z.object({
    /** The file's bytes, untouched. */
    file: jsonBytes(0, MAX_IMPORT_BYTES),
    dryRun: z.boolean(),
    expectedVersion: z.int().optional(),
  }),
  response: importReport,
});

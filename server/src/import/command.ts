import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { workspaceCode } from '@bulkhead/protocol/accountValues';
import type { ImportReport } from '@bulkhead/protocol/adminImport';
import { Refusal } from '@bulkhead/protocol/errors';
import { MAX_IMPORT_BYTES } from '@bulkhead/protocol/limits/admin';
import type { Command } from 'commander';
import { parsedBy, withServices } from '../cli/support.ts';
import { workspaceByCode } from '../workspaces/workspaces.ts';
import { importMembers } from './importMembers.ts';

interface ImportOptions {
  workspace: string;
  dryRun?: boolean;
  json?: boolean;
}

/** Stops one byte past the limit, which is enough for the import to refuse the file. */
const readRosterFile = (path: string): Promise<Buffer> =>
  buffer(createReadStream(path, { end: MAX_IMPORT_BYTES })).catch((error: Error) => {
    throw new Refusal('invalid_request', `Cannot read the file: ${error.message}`);
  });

const listed = (title: string, names: string[]): string[] =>
  names.length > 0 ? [`${title}: ${names.map((name) => JSON.stringify(name)).join(', ')}`] : [];

function describe(report: ImportReport): string[] {
  const { applied, errors, invited, updated, unchanged, preview } = report;
  if (errors.length > 0) {
    return [...errors.map(({ row, message }) => `Row ${row}: ${message}`), 'Nothing was imported.'];
  }
  const counts = `${invited} invited, ${updated} updated, ${unchanged} unchanged`;
  return [
    applied ? `Imported: ${counts}.` : `Dry run, nothing changed. It would be ${counts}.`,
    ...listed('New groups', report.newGroups),
    ...(preview?.lost.people ?? []).map(
      ({ email, othersTotal }) => `${email} would lose reach to ${othersTotal}`,
    ),
  ];
}

/** These go to standard error under `--json`, which has no field for them. */
const notes = ({ ignoredColumns, invites }: ImportReport): string[] => [
  ...listed('Columns not read', ignoredColumns),
  ...invites.map(({ email, link }) => `Not emailed, so pass it on: ${email} ${link}`),
];

export function addImportCommand(program: Command): void {
  program
    .command('members')
    .description("manage a workspace's members")
    .command('import')
    .description('invite people and assign their groups from a CSV file, all or nothing')
    .argument('<file>', 'with the columns email, name, groups and role; only email is required')
    .requiredOption('--workspace <code>', 'the workspace', parsedBy(workspaceCode))
    .option('--dry-run', 'check the file and change nothing')
    .option('--json', 'print the members and errors as JSON')
    .action(async (path: string, { workspace, dryRun = false, json }: ImportOptions) => {
      const file = await readRosterFile(path);
      const report = await withServices(async (services) => {
        const { id: workspaceId } = await workspaceByCode(services.database.read, workspace);
        return importMembers(services, { workspaceId, userId: null }, { file, dryRun });
      });
      const { members, errors } = report;
      console.log(json ? JSON.stringify({ members, errors }) : describe(report).join('\n'));
      for (const note of notes(report)) console[json ? 'error' : 'log'](note);
      if (errors.length > 0) process.exitCode = 1;
    });
}

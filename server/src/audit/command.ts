import { pipeline } from 'node:stream/promises';
import { workspaceCode } from '@bulkhead/protocol/accountValues';
import { Refusal } from '@bulkhead/protocol/errors';
import type { Command } from 'commander';
import { z } from 'zod';
import { asAdmin } from '../admin/adminWrite.ts';
import { parsedBy, withServices } from '../cli/support.ts';
import type { Queries } from '../database/schema.ts';
import { workspaceByCode } from '../workspaces/workspaces.ts';
import { auditCsvLines } from './csv.ts';
import { verifyChain } from './verify.ts';

const entryHash = z.string().trim().toLowerCase().pipe(z.hash('sha256'));

async function verify(db: Queries, options: { workspace?: string; head?: string }): Promise<void> {
  if (options.head && !options.workspace) {
    throw new Refusal('invalid_request', '--head needs --workspace');
  }
  const workspaces = options.workspace
    ? [await workspaceByCode(db, options.workspace)]
    : await db.selectFrom('workspaces').select(['id', 'code']).orderBy('code').execute();
  if (workspaces.length === 0) throw new Refusal('not_found', 'This server has no workspace');
  for (const { id, code } of workspaces) {
    const { entries, head, fault } = await verifyChain(db, id, options.head);
    if (fault) process.exitCode = 1;
    console.log(
      fault
        ? `${code}: BROKEN at entry ${fault.sequence}. ${fault.message}.`
        : `${code}: intact, ${entries} entries. Last hash: ${head}`,
    );
  }
}

export function addAuditCommands(program: Command): void {
  const audit = program.command('audit').description('check or export the audit log');
  audit
    .command('verify')
    .description('check every link of the hash chain, and exit with 1 if one is broken')
    .option('--workspace <code>', 'only this workspace', parsedBy(workspaceCode))
    .option('--head <hash>', 'a hash noted earlier, which must still be there', parsedBy(entryHash))
    .action((options: { workspace?: string; head?: string }) =>
      withServices(({ database }) => verify(database.read, options)),
    );
  audit
    .command('export')
    .description('print the whole log as CSV')
    .requiredOption('--workspace <code>', 'the workspace', parsedBy(workspaceCode))
    .action((options: { workspace: string }) =>
      withServices(async (services) => {
        const db = services.database.read;
        const { id: workspaceId } = await workspaceByCode(db, options.workspace);
        await asAdmin(services, { workspaceId, userId: null }, (admin) =>
          admin.audit({ action: 'audit.export' }),
        );
        await pipeline(auditCsvLines(db, workspaceId, {}), process.stdout, { end: false }).catch(
          (error: NodeJS.ErrnoException) => {
            // The reader, such as `head`, has all that it wants.
            if (error.code !== 'EPIPE') throw error;
          },
        );
      }),
    );
}

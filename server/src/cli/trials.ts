import { workspaceCode } from '@bulkhead/protocol/accountValues';
import type { Command } from 'commander';
import { WHOLE_SERVER } from '../database/database.ts';
import { firstAdmin } from '../workspaces/create.ts';
import type { TrialRequestRow } from '../workspaces/tables.ts';
import { listTrialRequests, takeTrialRequest } from '../workspaces/trials.ts';
import { parsedBy, withServices } from './support.ts';
import { createAndHandOut } from './workspace.ts';

/** A stranger wrote the note, and control characters in it would steer the operator's terminal. */
const inert = (text: string): string => text.replace(/[\p{Cc}\p{Cf}]+/gu, ' ');

function describeRequest({
  id,
  createdAt,
  organisation,
  name,
  email,
  note,
}: TrialRequestRow): string {
  const day = new Date(createdAt).toISOString().slice(0, 10);
  return [id, day, organisation, `${name} <${email}>`, note].map(inert).join('\t');
}

export function addTrialCommands(program: Command): void {
  const trials = program.command('trials').description('review requests for a trial');
  const idArgument = ['<id>', 'the id that "trials list" shows'] as const;

  trials
    .command('list')
    .description('list the waiting requests, oldest first')
    .option('--json', 'print them as JSON')
    .action(async ({ json }: { json?: boolean }) => {
      const requests = await withServices(({ database }) => listTrialRequests(database.read));
      if (json) console.log(JSON.stringify(requests));
      else console.log(requests.map(describeRequest).join('\n') || 'No requests are waiting.');
    });

  trials
    .command('approve')
    .description('create the workspace, and invite the person who asked as its admin')
    .argument(...idArgument)
    .requiredOption('--code <code>', "the new workspace's code", parsedBy(workspaceCode))
    .action((id: string, { code }: { code: string }) =>
      createAndHandOut(async (write) => {
        const { organisation, email, name } = await takeTrialRequest(write, id);
        return { code, name: organisation, edits: [firstAdmin(email, name)] };
      }),
    );

  trials
    .command('decline')
    .description('delete a request without answering it')
    .argument(...idArgument)
    .action(async (id: string) => {
      await withServices(({ database }) =>
        database.write(WHOLE_SERVER, (write) => takeTrialRequest(write, id)),
      );
      console.log('The request was deleted.');
    });
}

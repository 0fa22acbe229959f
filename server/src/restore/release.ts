/** `bulkhead release`: the operator's review of a restored workspace, and its end. */
import { emailAddress, workspaceCode } from '@bulkhead/protocol/accountValues';
import { Refusal } from '@bulkhead/protocol/errors';
import type { Command } from 'commander';
import { type AdminWrite, asAdmin } from '../admin/adminWrite.ts';
import { parsedBy, withServices } from '../cli/support.ts';
import type { Edit } from '../walls/edits.ts';
import { type Organisation, personByEmail } from '../walls/organisation.ts';
import { workspaceByCode } from '../workspaces/workspaces.ts';
import { restoreOf } from './hold.ts';
import { reviewNotes } from './reviewNotes.ts';

interface ReleaseOptions {
  workspace: string;
  remove?: string[];
  confirm?: boolean;
}

function review({ people, groups }: Organisation): string[] {
  const namesOf = (ids: Iterable<string>): string =>
    groups
      .getAll([...ids])
      .map(({ name }) => name)
      .sort()
      .join(', ');
  const members = [...people.values()]
    .filter(({ status }) => status !== 'removed')
    .map(({ email, role, status, groupIds }) =>
      [email, role, status, namesOf(groupIds)].join('\t'),
    );
  const separations = [...groups.values()]
    .filter(({ separatedFrom }) => separatedFrom.size > 0)
    .map(({ name, separatedFrom }) => `${name} is separated from ${namesOf(separatedFrom)}`);
  return [...members.sort(), ...separations.sort()];
}

function removalOf(organisation: Organisation, email: string): Edit {
  const person = personByEmail(organisation, email);
  if (!person) throw new Refusal('not_found', `${email} is not a member`);
  return { type: 'person.update', id: person.id, status: 'removed' };
}

async function release(
  { write, organisation, change, audit }: AdminWrite,
  { remove = [], confirm }: ReleaseOptions,
): Promise<string[]> {
  const restore = await restoreOf(write);
  if (!restore?.held) throw new Refusal('not_found', 'This workspace is not held.');
  const removals = remove.map((email) => removalOf(organisation, email));
  const present = removals.length > 0 ? (await change(removals)).after : organisation;
  const backedUp = new Date(restore.backedUpAt).toISOString();
  if (!confirm) {
    return [
      ...review(present),
      `The backup is from ${backedUp}.`,
      ...(await reviewNotes(write, present, restore.backedUpAt)),
      'Put right whatever else has changed since, and run this command with --confirm.',
    ];
  }
  await write.db
    .updateTable('restores')
    .set({ held: 0, restoredAt: write.now })
    .where('workspaceId', '=', write.workspaceId)
    .execute();
  await audit({ action: 'workspace.restore', detail: { backedUp, step: 'released' } });
  return ['Released. Members can sign in and carry on.'];
}

export function addReleaseCommand(program: Command): void {
  program
    .command('release')
    .description("review a restored workspace's members and walls, then let traffic in")
    .requiredOption('--workspace <code>', 'the workspace', parsedBy(workspaceCode))
    .option(
      '--remove <emails...>',
      'remove people who have left since the backup',
      (text, earlier: string[] = []) => [...earlier, parsedBy(emailAddress)(text)],
    )
    .option('--confirm', 'members and walls are right')
    .action((options: ReleaseOptions) =>
      withServices(async (services) => {
        const { id } = await workspaceByCode(services.database.read, options.workspace);
        const operator = { workspaceId: id, userId: null };
        const lines = await asAdmin(services, operator, (admin) => release(admin, options));
        console.log(lines.join('\n'));
      }),
    );
}

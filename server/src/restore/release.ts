/** `bulkhead release`: the operator's review of a restored workspace, and its end. */
import { emailAddress, workspaceCode } from '@bulkhead/protocol/accountValues';
import { Refusal } from '@bulkhead/protocol/errors';
import { BACKUP_COMMIT_SLACK_MS } from '@bulkhead/protocol/limits/restore';
import type { Command } from 'commander';
import { type AdminWrite, asAdmin } from '../admin/adminWrite.ts';
import { parsedBy, withServices } from '../cli/support.ts';
import type { Write } from '../database/write.ts';
import type { Edit } from '../walls/edits.ts';
import { isActiveAdmin, type Organisation, personByEmail } from '../walls/organisation.ts';
import { workspaceByCode } from '../workspaces/workspaces.ts';
import { restoreOf } from './hold.ts';
import type { Note } from './notes.ts';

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

/** Null once the operator or an admin has made the same change. */
function outstanding({ people, groups }: Organisation, note: Note): string | null {
  if (note.type !== 'edit') return `revoke ${note.type} of ${people.get(note.userId)?.email}`;
  const { edit } = note;
  if (edit.type === 'separation.add') {
    const [a, b] = groups.getAll(edit.groupIds);
    return a && b && !a.separatedFrom.has(b.id) ? `separate ${a.name} from ${b.name}` : null;
  }
  // Of the other edits, the rules can refuse only the loss of the last admin.
  if (edit.type !== 'person.update' || !isActiveAdmin(people.get(edit.id))) return null;
  const verb =
    edit.status === undefined ? 'demote' : edit.status === 'removed' ? 'remove' : 'suspend';
  return `${verb} ${people.get(edit.id)?.email}`;
}

/** What has become of the notes that admins' devices brought back. */
async function reviewNotes(
  { db, workspaceId }: Write,
  organisation: Organisation,
  backedUpAt: number,
): Promise<string[]> {
  const returned = await db
    .selectFrom('returnedNotes')
    .select(['sequence', 'problem', 'note'])
    .where('workspaceId', '=', workspaceId)
    .where('sequence', '>=', backedUpAt - BACKUP_COMMIT_SLACK_MS)
    .orderBy('sequence')
    .execute();
  const latest = returned.at(-1);
  if (!latest) return ["No admin's device has brought a revocation made since the backup."];
  const refused = returned.flatMap(({ problem, note }) => {
    const task = note === null ? null : outstanding(organisation, JSON.parse(note) as Note);
    return task === null ? [] : `Refused (${problem}), and left to you: ${task}`;
  });
  const until = new Date(latest.sequence).toISOString();
  return [`Admins' devices have brought the revocations up to ${until}.`, ...refused];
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

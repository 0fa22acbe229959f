import { displayName, emailAddress, workspaceCode } from '@bulkhead/protocol/accountValues';
import { Refusal } from '@bulkhead/protocol/errors';
import type { Command } from 'commander';
import { deliverInvites } from '../accounts/inviteMail.ts';
import { type Invite, issueInvites } from '../accounts/invites.ts';
import { type AdminWrite, asAdmin } from '../admin/adminWrite.ts';
import { nameFromEmail } from '../admin/invitations.ts';
import { newId } from '../secrets.ts';
import type { CoreServices } from '../services.ts';
import type { Edit } from '../walls/edits.ts';
import { groupNameKey, type Organisation, personByEmail } from '../walls/organisation.ts';
import { workspaceByCode, workspaceById } from '../workspaces/workspaces.ts';
import { parsedBy, withServices } from './support.ts';

interface InviteOptions {
  workspace: string;
  name?: string;
  group?: string[];
  admin?: boolean;
}

/** Mails the invites if it can, and prints them either way. */
export async function handOut(
  services: CoreServices,
  workspaceId: string,
  invites: Invite[],
): Promise<void> {
  const delivered = await deliverInvites(services, workspaceId, invites);
  const { code: workspace } = await workspaceById(services.database.read, workspaceId);
  for (const { link, code, expiresAt, emailed } of delivered) {
    console.log(`Invite link: ${link}`);
    console.log(`Workspace code: ${workspace}`);
    console.log(`Invite code: ${code}`);
    console.log(`It works once, until ${new Date(expiresAt).toUTCString()}.`);
    console.log(
      emailed ? 'It was also sent by email.' : 'It was not emailed: pass it on yourself.',
    );
  }
}

function groupIdByName({ groups }: Organisation, name: string): string {
  const group = groups.values().find((each) => groupNameKey(each.name) === groupNameKey(name));
  if (!group) throw new Refusal('not_found', `The workspace has no group named "${name}"`);
  return group.id;
}

async function invite(
  { write, organisation, change, audit }: AdminWrite,
  email: string,
  { name, admin, group = [] }: InviteOptions,
): Promise<Invite[]> {
  const person = personByEmail(organisation, email);
  if (person?.status === 'suspended') {
    throw new Refusal('account_suspended', 'This person is suspended. Reinstate them first.');
  }
  const id = person?.id ?? newId();
  const role = admin ? 'admin' : (person?.role ?? 'member');
  const displayName = name ?? person?.displayName ?? nameFromEmail(email);
  const status = person?.status === 'active' ? 'active' : 'invited';
  await change([
    person
      ? { type: 'person.update', id, displayName, role, status }
      : { type: 'person.add', id, email, displayName, role },
    ...group.map((groupName): Edit => {
      const groupId = groupIdByName(organisation, groupName);
      return { type: 'group.assign', groupId, userIds: [id] };
    }),
  ]);
  if (person && person.status !== 'removed')
    await audit({ action: 'invite.resend', userIds: [id] });
  return issueInvites(write, [id]);
}

export function addInviteCommand(program: Command): void {
  program
    .command('invite')
    .description('invite someone, or give a member who has lost every device a fresh start')
    .argument('<email>', 'their email address', parsedBy(emailAddress))
    .requiredOption('--workspace <code>', 'the workspace', parsedBy(workspaceCode))
    .option('--name <name>', 'their name', parsedBy(displayName))
    .option('--group <names...>', 'existing groups to put them in')
    .option('--admin', 'make them an admin')
    .action((email: string, options: InviteOptions) =>
      withServices(async (services) => {
        const { id: workspaceId } = await workspaceByCode(
          services.database.read,
          options.workspace,
        );
        const invites = await asAdmin(services, { workspaceId, userId: null }, (admin) =>
          invite(admin, email, options),
        );
        await handOut(services, workspaceId, invites);
      }),
    );
}

import { displayName, emailAddress, workspaceCode } from '@bulkhead/protocol/accountValues';
import type { Command } from 'commander';
import { serverOrigin } from '../config/settings.ts';
import type { Write } from '../database/write.ts';
import { newId } from '../secrets.ts';
import { createWorkspace, firstAdmin, type NewWorkspace } from '../workspaces/create.ts';
import { removePointer, setPointer } from '../workspaces/pointers.ts';
import { handOut } from './invite.ts';
import { parsedBy, withServices } from './support.ts';

/** `describe` runs in the write that creates the workspace, and is undone if that fails. */
export const createAndHandOut = (
  describe: (write: Write) => NewWorkspace | Promise<NewWorkspace>,
): Promise<void> =>
  withServices(async (services) => {
    const workspaceId = newId();
    const { code, invites } = await services.database.write(workspaceId, async (write) => {
      const workspace = await describe(write);
      return { ...workspace, invites: await createWorkspace(services, write, workspace) };
    });
    console.log(`Created the workspace "${code}". This is its first admin's invite.`);
    await handOut(services, workspaceId, invites);
  });

export function addWorkspaceCommands(program: Command): void {
  const workspace = program.command('workspace').description('create and find workspaces');
  const codeArgument = ['<code>', 'what members type to find it', parsedBy(workspaceCode)] as const;

  workspace
    .command('create')
    .description("create a workspace and print its first admin's invite")
    .argument(...codeArgument)
    .requiredOption('--name <name>', "the organisation's name", parsedBy(displayName))
    .requiredOption('--admin <email>', "the first admin's email address", parsedBy(emailAddress))
    .option('--admin-name <name>', "the first admin's name", parsedBy(displayName))
    .action((code: string, options: { name: string; admin: string; adminName?: string }) =>
      createAndHandOut(() => {
        return { code, name: options.name, edits: [firstAdmin(options.admin, options.adminName)] };
      }),
    );

  workspace
    .command('list')
    .description('list the workspaces and pointers on this server')
    .action(() =>
      withServices(async ({ database: { read } }) => {
        const hosted = await read.selectFrom('workspaces').selectAll().orderBy('code').execute();
        for (const { code, name } of hosted) console.log(`${code}\t${name}`);
        const pointers = read.selectFrom('workspacePointers').selectAll().orderBy('code');
        for (const { code, serverBaseUrl } of await pointers.execute()) {
          console.log(`${code}\t-> ${serverBaseUrl}`);
        }
      }),
    );

  workspace
    .command('point')
    .description("send a workspace code's members to the organisation's own server")
    .argument(...codeArgument)
    .argument('<address>', "that server's public address", parsedBy(serverOrigin))
    .action(async (code: string, serverBaseUrl: string) => {
      await withServices(({ database }) => setPointer(database, { code, serverBaseUrl }));
      console.log(`"${code}" now points to ${serverBaseUrl}`);
    });

  workspace
    .command('unpoint')
    .description('remove a pointer')
    .argument(...codeArgument)
    .action(async (code: string) => {
      await withServices(({ database }) => removePointer(database, code));
      console.log(`"${code}" no longer points anywhere`);
    });
}

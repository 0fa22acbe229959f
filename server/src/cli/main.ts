/** The operator's command line. Settings come from the environment: see docs/configuration.md. */
import { Command } from 'commander';
import { addAuditCommands } from '../audit/command.ts';
import { addImportCommand } from '../import/command.ts';
import { addInviteCommand } from './invite.ts';
import { addServeCommand } from './serve.ts';
import { reportFailure } from './support.ts';
import { addTrialCommands } from './trials.ts';
import { addWorkspaceCommands } from './workspace.ts';

const program = new Command('bulkhead').description('Run and look after a Bulkhead server');

addServeCommand(program);
addWorkspaceCommands(program);
addInviteCommand(program);
addImportCommand(program);
addAuditCommands(program);
addTrialCommands(program);

await program.parseAsync().catch(reportFailure);

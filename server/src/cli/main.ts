/** The operator's command line. Settings come from the environment: see docs/configuration.md. */
import { Command } from 'commander';
import { addAuditCommands } from '../audit/command.ts';
import { addBackupCommands } from '../backup/commands.ts';
import { addDoctorCommand } from '../doctor/command.ts';
import { addImportCommand } from '../import/command.ts';
import { addReleaseCommand } from '../restore/release.ts';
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
addDoctorCommand(program);
addBackupCommands(program);
addReleaseCommand(program);

await program.parseAsync().catch(reportFailure);

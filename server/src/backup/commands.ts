import { resolve } from 'node:path';
import type { Command } from 'commander';
import { withServices } from '../cli/support.ts';
import { backUp } from './backUp.ts';
import { moveIn, restore } from './load.ts';

export function addBackupCommands(program: Command): void {
  program
    .command('backup')
    .description('copy the database and attachments into a new folder, while the server runs')
    .argument('<folder>', 'it must not exist yet')
    .action(async (folder: string) => {
      const summary = await withServices((services) => backUp(services, resolve(folder)));
      console.log(`Backed up ${summary} to ${folder}`);
    });

  program
    .command('restore')
    .description('fill an empty, stopped server from a backup')
    .argument('<folder>', 'what "backup" made')
    .action(async (folder: string) => {
      const summary = await withServices((services) => restore(services, resolve(folder)));
      console.log(`Restored ${summary}.`);
      console.log('Traffic is held until you run "bulkhead release" for each workspace.');
    });

  program
    .command('move')
    .description('move a stopped SQLite server into the empty database at DATABASE_URL')
    .argument('<folder>', "the SQLite server's data folder")
    .action(async (folder: string) => {
      const summary = await withServices((services) => moveIn(services, resolve(folder)));
      console.log(`Moved ${summary}. Nobody needs to sign in again.`);
    });
}

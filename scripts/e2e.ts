import { run } from './run.ts';
import { installSystemPrograms } from './systemPrograms.ts';

installSystemPrograms();
run('playwright', ['test', '--config', 'e2e/playwright.config.ts', ...process.argv.slice(2)]);

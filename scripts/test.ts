/** Every check. */
import { run, runMeanwhile } from './run.ts';
import { installSystemPrograms } from './systemPrograms.ts';

const STEPS: [title: string, command: string, ...args: string[]][] = [
  ['Lint', 'npm', 'run', '-s', 'lint'],
  ['Types', 'npm', 'run', '-s', 'types'],
  ['Unit and engine tests, on SQLite', 'vitest', 'run'],
  [
    'Server tests, on PostgreSQL',
    'node',
    'server/test/support/withPostgres.ts',
    'vitest',
    'run',
    'server/test',
  ],
  ['Phone screens', 'npm', 'test', '-s', '--workspace', 'app'],
  ['Soak', 'node', 'soak/main.ts', '--messages', '2000'],
  ['Browser tests', 'node', 'scripts/e2e.ts'],
];

const announce = (title: string): void =>
  console.log(`\n== ${title} (${Math.round(process.uptime())} s in)`);

installSystemPrograms();
// Bundling takes minutes and times nothing, so it can use the moments in which the tests wait.
const finishPhoneProjects = runMeanwhile('npm', ['run', '-s', 'check', '--workspace', 'app']);
for (const [title, command, ...args] of STEPS) {
  announce(title);
  run(command, args);
}
announce('Phone projects');
await finishPhoneProjects();
console.log(`\nAll checks passed in ${Math.round(process.uptime())} s.`);

import { defineConfig } from 'vitest/config';

/** These lower a limit by replacing its module, which must reach no other file. */
const MOCKING = ['server/test/limits/parts.test.ts', 'server/test/socket/lobby.test.ts'];
/** It starts a PostgreSQL of its own in the pass on SQLite. */
const ALREADY_RUN = process.env.TEST_DATABASE_URL ? ['server/test/care/backup.test.ts'] : [];

export default defineConfig({
  test: {
    projects: [
      {
        extends: true,
        test: {
          name: 'shared',
          include: ['{server,packages/*}/test/**/*.test.ts'],
          exclude: [...MOCKING, ...ALREADY_RUN],
          // Loading and warming up the server again would cost each file about two seconds.
          isolate: false,
        },
      },
      { extends: true, test: { name: 'isolated', include: MOCKING } },
    ],
    // Most tests run a real server with fsync on, and CI has two shared cores.
    testTimeout: 120_000,
    // So that a limit which stops holding fails its test, whatever memory the machine has.
    execArgv: ['--max-old-space-size=1024'],
    // The default leaves a core idle, and much of each test waits for the disk.
    maxWorkers: '100%',
    hookTimeout: 120_000,
    expect: { poll: { timeout: 20_000, interval: 20 } },
  },
});

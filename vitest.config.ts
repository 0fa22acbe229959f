import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{server,packages/*,scripts}/test/**/*.test.ts'],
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

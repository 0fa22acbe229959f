import { afterAll, test } from 'vitest';
import type { ServerProcess } from '../support/serverProcess.ts';
import { startCappedServer, underCap } from './arena.ts';
import { DECLARED } from './declared.ts';
import { TRIALS } from './table.ts';

/** By whether it is hosted. */
const servers = new Map<boolean, ServerProcess>();
afterAll(() => Promise.all([...servers.values()].map((server) => server.close())));

test.for(Object.keys(TRIALS).filter((name) => !TRIALS[name].isSlow))(
  '%s',
  async (name, { onTestFailed }) => {
    const { run, isHosted = false } = TRIALS[name];
    const server = servers.get(isHosted) ?? (await startCappedServer(isHosted));
    servers.set(isHosted, server);
    onTestFailed(() => server.restart());
    await underCap(server, (arena) => run(arena, DECLARED[name]));
  },
);

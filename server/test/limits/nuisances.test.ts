import { afterAll, beforeAll, expect, test } from 'vitest';
import type { ServerProcess } from '../support/serverProcess.ts';
import { startCappedServer, underCap } from './arena.ts';
import { talkUntil } from './bystanders.ts';
import { NUISANCES } from './nuisances.ts';

const SHARE = 0.04;
/** Only starvation comes near this. `npm run bench -- limits` has the figures. */
const LONGEST_DELAY_MS = 15_000;

let server: ServerProcess;
beforeAll(async () => void (server = await startCappedServer()));
afterAll(() => server.close());

test.for(Object.keys(NUISANCES))('others go on talking through %s', (name) =>
  underCap(server, async (arena) => {
    const burden = await NUISANCES[name](arena, SHARE);
    const over = new AbortController();
    const [delays] = await Promise.all([
      talkUntil(over.signal, arena.carol, arena.bob),
      burden().finally(() => over.abort()),
    ]);
    expect(Math.max(...delays)).toBeLessThan(LONGEST_DELAY_MS);
  }),
);

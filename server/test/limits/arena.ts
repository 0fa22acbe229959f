/** A server process under a cap on memory, and the checks that stand around every trial on it. */
import assert from 'node:assert/strict';
import { connect, messageIdsOf, openOffice, sendDirect } from '../messaging/office.ts';
import { type ServerProcess, startServerProcess } from '../support/serverProcess.ts';

const HEAP_CAP_MB = 384;
const RESIDENT_CAP_MB = 768;

/** With the rates that a server has by default. */
export const startCappedServer = (isHosted = false): Promise<ServerProcess> =>
  startServerProcess({
    heapMb: HEAP_CAP_MB,
    env: {
      DEPLOYMENT_MODE: isHosted ? 'hosted' : 'on_premises',
      PUBLIC_REQUESTS_PER_MINUTE: '',
      DEVICE_REQUESTS_PER_MINUTE: '',
      LOG_LEVEL: 'error',
    },
  });

/** Alice and Bob are admins and act. Carol stands by, and Dora is away. */
async function openArena(server: ServerProcess) {
  const office = await openOffice(server, {
    admins: ['alice', 'bob'],
    groups: { Team: ['alice', 'bob', 'carol', 'dora'] },
  });
  const cleanUps: (() => unknown)[] = [];
  const afterwards = (cleanUp: () => unknown) => void cleanUps.push(cleanUp);
  return { ...office, server, groupId: office.workspace.groupIds.Team, cleanUps, afterwards };
}

export type Arena = Awaited<ReturnType<typeof openArena>>;

/** Throws unless the server stayed up, stayed under the cap and kept the mail that it held. */
export async function underCap<Result>(
  server: ServerProcess,
  trial: (arena: Arena) => Promise<Result>,
): Promise<{ result: Result; peakMb: number }> {
  const arena = await openArena(server);
  const { alice, bob, carol, dora } = arena;
  try {
    await dora.socket.close();
    const before = await sendDirect(carol, dora);
    server.takePeakMb();
    const result = await trial(arena);

    const after = await sendDirect(carol, dora);
    assert.deepEqual(messageIdsOf(await connect(server, dora)), [
      before.messageId,
      after.messageId,
    ]);
    assert.deepEqual(server.logs.splice(0), []);
    const peakMb = server.takePeakMb();
    assert(peakMb < RESIDENT_CAP_MB, `The server took ${Math.round(peakMb)} MB`);
    return { result, peakMb };
  } finally {
    for (const cleanUp of arena.cleanUps) await cleanUp();
    await Promise.all([alice, bob, carol, dora].map(({ socket }) => socket.close()));
  }
}

/** Three server processes on real PostgreSQL and SeaweedFS, each behind a door that fails over. */
import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { startS3 } from '../../server/test/files/stores.ts';
import { TestClock } from '../../server/test/support/clock.ts';
import { Inbox } from '../../server/test/support/mail.ts';
import { createPlace } from '../../server/test/support/place.ts';
import { startPostgres } from '../../server/test/support/postgres.ts';
import { type ServerProcess, startServerProcess } from '../../server/test/support/serverProcess.ts';

const NODES = 3;

/** Passes a connection to the first of these nodes that is alive, as a load balancer would. */
function forward(client: Socket, nodes: ServerProcess[]): void {
  const node = nodes.find(({ child }) => !child.killed)!;
  const behind = connect(Number(new URL(node.url).port), '127.0.0.1');
  for (const [end, other] of [
    [client, behind],
    [behind, client],
  ] as const) {
    end.setNoDelay().on('error', () => other.destroy());
    end.pipe(other);
  }
}

export async function startCluster() {
  const [postgres, s3] = await Promise.all([startPostgres(), startS3()]);
  const place = await createPlace(postgres.url);
  const shared = { place, clock: new TestClock(), mail: new Inbox() };
  const doors = Array.from({ length: NODES }, (_, index) =>
    createServer((client) => forward(client, [nodes[index]!, ...nodes])).listen(0, '127.0.0.1'),
  );
  await Promise.all(doors.map((door) => once(door, 'listening')));
  const urls = doors.map((door) => `http://localhost:${(door.address() as AddressInfo).port}`);
  const nodes: ServerProcess[] = await Promise.all(
    urls.map((PUBLIC_URL) => startServerProcess({ ...shared, env: { ...s3.env, PUBLIC_URL } })),
  );
  return {
    nodes,
    /** Where a device of each node connects. */
    urls,
    postgres,
    s3,
    async close() {
      await Promise.all(nodes.map((node) => node.close()));
      for (const door of doors) door.close();
      await place.remove();
      await Promise.all([postgres.close(), s3.close()]);
    },
  };
}

export type Cluster = Awaited<ReturnType<typeof startCluster>>;

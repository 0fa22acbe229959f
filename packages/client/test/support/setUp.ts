import { seedWorkspace, type WorkspacePlan } from '@bulkhead/server/testing/seed';
import { startTestServer, type TestServerOptions } from '@bulkhead/server/testing/server';
import { onTestFinished } from 'vitest';
import { World } from './world.ts';

/** A server with one workspace, and everyone in the plan signed in. It all ends with the test. */
export async function setUp<const Name extends string, const GroupName extends string>(
  plan: WorkspacePlan<Name, GroupName>,
  options?: TestServerOptions,
) {
  const world = new World(await startTestServer(options));
  onTestFinished(() => world.close());
  const workspace = await seedWorkspace(world.server, plan);
  return { world, server: world.server, workspace, ...(await world.joinAll(workspace)) };
}

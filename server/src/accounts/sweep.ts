import { WHOLE_SERVER } from '../database/database.ts';
import { forgetDevice } from '../devices/removal.ts';
import type { TimedJob } from '../jobs/scheduler.ts';
import type { CoreServices } from '../services.ts';

const SWEEP_INTERVAL_MS = 10 * 60_000;

async function forgetExpiredDevices(services: CoreServices, now: number): Promise<void> {
  const workspaces = await services.database.read
    .selectFrom('devices')
    .select('workspaceId')
    .distinct()
    .where('expiresAt', '<=', now)
    .execute();
  for (const { workspaceId } of workspaces) {
    await services.database.write(workspaceId, async (write) => {
      const expired = await write.db
        .selectFrom('devices')
        .select(['id', 'userId', 'status'])
        .where('workspaceId', '=', workspaceId)
        .where('expiresAt', '<=', now)
        .execute();
      for (const device of expired) await forgetDevice(services, write, device);
    });
  }
}

/** Expired invites stay, so that an admin can see whom to invite again. */
export const accountSweep = (services: CoreServices): TimedJob => ({
  name: 'accounts.sweep',
  everyMs: SWEEP_INTERVAL_MS,
  async run(now) {
    await services.database.write(WHOLE_SERVER, async ({ db }) => {
      await db.deleteFrom('passcodes').where('expiresAt', '<=', now).execute();
      // Kept a while longer, in case another node's clock is behind this one's.
      const lapsed = now - SWEEP_INTERVAL_MS;
      await db.deleteFrom('spentChallenges').where('expiresAt', '<=', lapsed).execute();
    });
    await forgetExpiredDevices(services, now);
  },
});

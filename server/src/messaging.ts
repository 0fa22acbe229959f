/** The messaging core's parts, and how they follow changes to the organisation. */
import { applyWallsToChats } from './chats/walls.ts';
import type { Write } from './database/write.ts';
import { DeviceChanges } from './keys/deviceChanges.ts';
import { dropWalledMail } from './mailbox/acrossWalls.ts';
import { Delivery } from './mailbox/delivery.ts';
import { MailboxQuota } from './mailbox/quota.ts';
import { Routing } from './mailbox/routing.ts';
import { erasePerson, eraseWhatModeForbids } from './messages/erasure.ts';
import type { MessageHooks } from './messages/hooks.ts';
import { Traffic } from './messages/traffic.ts';
import { PresenceTracker } from './presence/presence.ts';
import type { CoreServices } from './services.ts';
import { disconnect } from './socket/live.ts';
import { Sessions } from './socket/sessions.ts';
import type { OrganisationChange } from './walls/change.ts';
import { isErased } from './walls/edits.ts';

export { messagingJobs } from './jobs/messagingJobs.ts';
export { keyRoutes as messagingRoutes } from './keys/routes.ts';

export interface Messaging {
  sessions: Sessions;
  routing: Routing;
  delivery: Delivery;
  traffic: Traffic;
  quota: MailboxQuota;
  presence: PresenceTracker;
  devices: DeviceChanges;
  hooks: MessageHooks;
}

const END_CODES = { suspended: 'account_suspended', removed: 'account_removed' } as const;

async function followChange(
  write: Write,
  routing: Routing,
  change: OrganisationChange,
): Promise<void> {
  const { before, after: organisation } = change;
  const context = { write, organisation, routing };
  for (const {
    id,
    before: was,
    after: { status },
  } of change.people) {
    if (status === was?.status || (status !== 'suspended' && status !== 'removed')) continue;
    disconnect(write, { userIds: [id] }, END_CODES[status]);
  }
  await dropWalledMail(write, routing, change);
  await applyWallsToChats(context, change);
  for (const { id, after: person } of change.people) {
    if (isErased(person)) await erasePerson(context, id);
  }
  const { metadataMode } = organisation.policy;
  if (metadataMode !== before.policy.metadataMode) await eraseWhatModeForbids(write, metadataMode);
}

/** The operator's CLI needs this too, so that its changes have the same consequences. */
export function createMessaging(
  services: Pick<CoreServices, 'database' | 'clock' | 'log' | 'walls'>,
): Messaging {
  const { database, walls } = services;
  const sessions = new Sessions(services);
  const routing = new Routing();
  const quota = new MailboxQuota();
  const delivery = new Delivery(services, sessions, routing);
  const hooks: MessageHooks = { attached: [], deleted: [] };
  walls.onChange((write, change) => followChange(write, routing, change));
  return {
    sessions,
    routing,
    quota,
    hooks,
    delivery,
    traffic: new Traffic({ database, walls, routing, quota, hooks, delivery }),
    presence: new PresenceTracker(services, sessions),
    devices: new DeviceChanges(walls, routing),
  };
}

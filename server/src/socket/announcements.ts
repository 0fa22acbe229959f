/** Tells this node's connected devices what a change to the organisation means for them. */
import { directoryChangedFor } from '../directory/audience.ts';
import type { Services } from '../services.ts';
import type { OrganisationChange } from '../walls/change.ts';
import { profileOf, sharedMembership } from '../workspaces/membership.ts';

export async function announceChange(
  services: Services,
  change: OrganisationChange,
): Promise<void> {
  const { workspaceId, after } = change;
  const listeners = services.messaging.sessions
    .in({ workspaceId })
    .filter(
      ({ mode, caller }) => mode === 'full' && after.people.get(caller.userId)?.status === 'active',
    );
  const directoryChanged = directoryChangedFor(change);
  for (const { caller, link } of listeners) {
    if (directoryChanged(caller.userId)) link.send({ event: 'directory.changed' });
  }
  const changedIds = new Set(change.people.map(({ id }) => id));
  const concerned = listeners.filter(
    ({ caller }) => change.settingsChanged || changedIds.has(caller.userId),
  );
  if (concerned.length === 0) return;
  const shared = await sharedMembership(services, after);
  for (const { caller, link } of concerned) {
    link.send({
      event: 'membership.changed',
      membership: { ...shared, me: profileOf(after, caller.userId) },
    });
  }
}

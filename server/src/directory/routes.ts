import {
  getContact,
  listBroadcastTargets,
  listContactGroups,
  searchContacts,
} from '@bulkhead/protocol/directory';
import type { Caller } from '../http/access.ts';
import { route, type Route } from '../http/route.ts';
import type { Services } from '../services.ts';
import { requireReach } from '../walls/gate.ts';
import type { Organisation, Person } from '../walls/organisation.ts';
import { broadcastTargets, contactGroups, contactPage, contactView } from './contacts.ts';

async function viewpoint(services: Services, caller: Caller): Promise<[Organisation, Person]> {
  const organisation = await services.walls.current(caller.workspaceId);
  return [organisation, requireReach(organisation, caller.userId, caller.userId)];
}

export const directoryRoutes: Route[] = [
  route(listContactGroups, 'member', async ({ services, caller }) => ({
    groups: contactGroups(...(await viewpoint(services, caller))),
  })),
  route(searchContacts, 'member', async ({ services, caller, body }) =>
    contactPage(...(await viewpoint(services, caller)), body),
  ),
  route(getContact, 'member', async ({ services, caller, params }) => {
    const [organisation, me] = await viewpoint(services, caller);
    return contactView(organisation, me, requireReach(organisation, me.id, params.userId));
  }),
  route(listBroadcastTargets, 'member', async ({ services, caller }) => ({
    groups: broadcastTargets(...(await viewpoint(services, caller))),
  })),
];

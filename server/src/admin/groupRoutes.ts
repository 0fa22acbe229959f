import {
  createGroup,
  getGroup,
  getOverlaps,
  getReachReport,
  searchGroups,
} from '@bulkhead/protocol/adminGroups';
import { byName, pageByName } from '../directory/listing.ts';
import { route, type Route } from '../http/route.ts';
import { newId } from '../secrets.ts';
import { known } from '../walls/gate.ts';
import { readPairHistory } from '../walls/history.ts';
import { asAdmin } from './adminWrite.ts';
import { overlapPicture } from './overlaps.ts';
import { reachReport } from './reachReport.ts';
import { groupView, personLabel } from './views.ts';

export const groupRoutes: Route[] = [
  route(searchGroups, 'admin', async ({ services, caller, body }) => {
    const organisation = await services.walls.current(caller.workspaceId);
    return pageByName(
      organisation.groups.values(),
      body,
      ({ kind, separatedFrom }) =>
        kind === (body.kind ?? kind) && (!body.separatedOnly || separatedFrom.size > 0),
      (group) => groupView(organisation, group),
    );
  }),

  route(getGroup, 'admin', async ({ services, caller, params }) => {
    const organisation = await services.walls.current(caller.workspaceId);
    const group = known(organisation.groups.get(params.groupId));
    const broadcasters = organisation.people
      .getAll(group.memberIds)
      .filter(({ grantIds }) => grantIds.has(group.id))
      .sort(byName);
    return { ...groupView(organisation, group), broadcasters: broadcasters.map(personLabel) };
  }),

  route(createGroup, 'admin', ({ services, caller, body }) =>
    asAdmin(services, caller, async ({ change }) => {
      const id = newId();
      const { after } = await change([{ type: 'group.create', id, ...body }]);
      return groupView(after, known(after.groups.get(id)));
    }),
  ),

  route(getOverlaps, 'admin', async ({ services, caller, query: { groupId } }) => {
    const organisation = await services.walls.current(caller.workspaceId);
    const focus = groupId === undefined ? undefined : known(organisation.groups.get(groupId));
    return overlapPicture(organisation, focus);
  }),

  // In a write, so that the history tables are all read at one version.
  route(getReachReport, 'admin', ({ services, caller, query }) =>
    asAdmin(services, caller, async ({ write, organisation }) => {
      const first = known(organisation.people.get(query.firstId));
      const second = known(organisation.people.get(query.secondId));
      const history = await readPairHistory(write.db, write.workspaceId, [first.id, second.id]);
      const now = Math.max(write.now, history.lastChangedAt);
      return reachReport(history, first, second, Math.min(query.at ?? now, now));
    }),
  ),
];

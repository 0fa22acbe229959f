import {
  getMember,
  inviteMember,
  resendInvite,
  revokeMemberDevice,
  searchMembers,
  withdrawInvite,
} from '@bulkhead/protocol/adminMembers';
import { INVITE_RATE } from '@bulkhead/protocol/limits/admin';
import * as invites from '../accounts/invites.ts';
import { revokeOrForgetDevice } from '../devices/removal.ts';
import { pageByName } from '../directory/listing.ts';
import { route, type Route } from '../http/route.ts';
import { newId } from '../secrets.ts';
import { isErased, type Edit } from '../walls/edits.ts';
import { known } from '../walls/gate.ts';
import { personByEmail, type Group } from '../walls/organisation.ts';
import { asAdmin } from './adminWrite.ts';
import { requireStatus } from './changeRoutes.ts';
import { nameFromEmail, sendOrShow } from './invitations.ts';
import { memberView } from './views.ts';

export const memberRoutes: Route[] = [
  route(searchMembers, 'admin', async ({ services, caller, body }) => {
    const organisation = await services.walls.current(caller.workspaceId);
    const [inside, outside] = [body.groupId, body.notInGroupId].map((id): Group | undefined =>
      id === undefined ? undefined : known(organisation.groups.get(id)),
    );
    const { people } = organisation;
    const showsRemoved = body.includeRemoved === true || body.status === 'removed';
    return pageByName(
      inside ? people.getAll(inside.memberIds) : people.values(),
      body,
      (person) =>
        person.status === (body.status ?? person.status) &&
        person.role === (body.role ?? person.role) &&
        (!body.broadcastersOnly || person.grantIds.size > 0) &&
        !outside?.memberIds.has(person.id) &&
        (person.status !== 'removed' || (showsRemoved && !isErased(person))),
      (person) => memberView(organisation, person),
    );
  }),

  route(getMember, 'admin', async ({ services, caller: { workspaceId }, params: { userId } }) => {
    const organisation = await services.walls.current(workspaceId);
    const member = memberView(organisation, known(organisation.people.get(userId)));
    const db = services.database.read;
    const devices = await db
      .selectFrom('devices')
      .select(['id', 'name', 'platform', 'status', 'createdAt', 'lastSeenAt'])
      .where((row) => row.and({ workspaceId, userId }))
      .orderBy('createdAt')
      .execute();
    const invite = await db
      .selectFrom('invites')
      .select('expiresAt')
      .where((row) => row.and({ workspaceId, userId }))
      .executeTakeFirst();
    return {
      ...member,
      devices: devices.flatMap(({ status, ...rest }) =>
        status === 'revoked' ? [] : { ...rest, status },
      ),
      inviteExpiresAt: invite?.expiresAt ?? null,
    };
  }),

  route(
    inviteMember,
    'admin',
    async ({ services, caller, body }) => {
      const { member, issued } = await asAdmin(services, caller, async (admin) => {
        const { email, role, groupIds } = body;
        const former = personByEmail(admin.organisation, email);
        const id = former?.id ?? newId();
        const displayName = body.displayName ?? former?.displayName ?? nameFromEmail(email);
        const { after } = await admin.change([
          former?.status === 'removed'
            ? { type: 'person.update', id, displayName, role, status: 'invited' }
            : { type: 'person.add', id, displayName, role, email },
          ...groupIds.map((groupId): Edit => ({ type: 'group.assign', groupId, userIds: [id] })),
        ]);
        return {
          member: memberView(after, known(after.people.get(id))),
          issued: await invites.issueInvites(admin.write, [id]),
        };
      });
      const [invite = null] = await sendOrShow(services, caller, issued);
      return { member, invite };
    },
    { rate: INVITE_RATE },
  ),

  route(
    resendInvite,
    'admin',
    async ({ services, caller, params }) => {
      const issued = await asAdmin(services, caller, async ({ write, organisation, audit }) => {
        const person = requireStatus(organisation.people.get(params.userId), 'invited', 'active');
        const detail = { replacesIdentity: person.status === 'active' };
        await audit({ action: 'invite.resend', userIds: [person.id], detail });
        return invites.issueInvites(write, [person.id]);
      });
      const [invite = null] = await sendOrShow(services, caller, issued);
      return { invite };
    },
    { rate: INVITE_RATE },
  ),

  route(withdrawInvite, 'admin', ({ services, caller, params }) =>
    asAdmin(services, caller, async ({ write, organisation, audit, change }) => {
      const { id, status } = requireStatus(
        organisation.people.get(params.userId),
        'invited',
        'active',
      );
      await invites.withdrawInvite(write, id);
      await audit({ action: 'invite.withdraw', userIds: [id] });
      if (status === 'invited') await change([{ type: 'person.update', id, status: 'removed' }]);
      return {};
    }),
  ),

  route(revokeMemberDevice, 'admin', ({ services, caller, params: { userId, deviceId } }) =>
    asAdmin(services, caller, async ({ write, audit }) => {
      const device = await write.db
        .selectFrom('devices')
        .select(['platform', 'status'])
        .where((row) => row.and({ workspaceId: write.workspaceId, userId, id: deviceId }))
        .executeTakeFirst();
      const { platform, status } = known(device);
      if (status === 'revoked') return {};
      await revokeOrForgetDevice(services, write, { userId, deviceId });
      await audit({ action: 'device.revoke', userIds: [userId], detail: { deviceId, platform } });
      return {};
    }),
  ),
];

/** Members, their invites and devices. Status, role and groups change through adminChanges.ts. */
import { z } from 'zod';
import { displayName, emailAddress } from './accountValues.ts';
import { linkedDevice } from './devices.ts';
import { groupWithKind, personLabel, shownInvite } from './adminValues.ts';
import { emptyReply, endpoint } from './endpoint.ts';
import { MAX_GROUPS_PER_PERSON } from './limits/admin.ts';
import { pageOf, searchFields } from './paging.ts';
import { id, instant } from './values.ts';
import { memberStatus, role } from './workspace.ts';

export const member = personLabel.extend({
  role,
  status: memberStatus,
  groups: z.array(groupWithKind.extend({ hasGrant: z.boolean() })),
});
export type Member = z.output<typeof member>;

const memberParams = z.object({ userId: id });

export const searchMembers = endpoint({
  method: 'POST',
  path: '/admin/members/search',
  summary: 'List or search members, by name. Removed people appear only when asked for by status',
  body: z.object({
    ...searchFields,
    status: memberStatus.optional(),
    role: role.optional(),
    groupId: id.optional(),
    /** For choosing whom to assign to a group. */
    notInGroupId: id.optional(),
    /** Only people who hold a grant to broadcast. */
    broadcastersOnly: z.boolean().optional(),
    /** For the audit log and past dates, which also concern people who have left. */
    includeRemoved: z.boolean().optional(),
  }),
  response: pageOf(member),
});

export const getMember = endpoint({
  method: 'GET',
  path: '/admin/members/:userId',
  summary: "Read a member's groups, devices and invite",
  params: memberParams,
  response: member.extend({
    devices: z.array(linkedDevice.omit({ keys: true })),
    /** Of an unused invite. It may be in the past. */
    inviteExpiresAt: instant.nullable(),
  }),
});

export const inviteMember = endpoint({
  method: 'POST',
  path: '/admin/members',
  summary: 'Invite someone new, or someone who was removed. `invite` is null when it was emailed',
  body: z.object({
    email: emailAddress,
    displayName: displayName.optional(),
    role,
    groupIds: z.array(id).max(MAX_GROUPS_PER_PERSON),
  }),
  response: z.object({ member, invite: shownInvite.nullable() }),
});

export const resendInvite = endpoint({
  method: 'POST',
  path: '/admin/members/:userId/invite',
  summary: 'Replace an invite, or send one to an active member who has lost every device',
  params: memberParams,
  response: z.object({ invite: shownInvite.nullable() }),
});

export const withdrawInvite = endpoint({
  method: 'DELETE',
  path: '/admin/members/:userId/invite',
  summary: 'Void an unused invite. Someone who has never signed in is also removed',
  params: memberParams,
  response: emptyReply,
});

export const revokeMemberDevice = endpoint({
  method: 'DELETE',
  path: '/admin/members/:userId/devices/:deviceId',
  summary: "Revoke one of a member's devices, which then wipes itself",
  params: memberParams.extend({ deviceId: id }),
  response: emptyReply,
});

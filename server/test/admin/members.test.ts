import { getMembership, inspectInvite } from '@bulkhead/protocol/accounts';
import { applyChanges } from '@bulkhead/protocol/adminChanges';
import * as members from '@bulkhead/protocol/adminMembers';
import { completeDeletionRequest, requestDeletion } from '@bulkhead/protocol/deletionRequests';
import { expect, test, vi } from 'vitest';
import { outcomeOf } from '../support/api.ts';
import { seedFurtherDevice } from '../support/seed.ts';
import { startTestServer } from '../support/server.ts';
import { firmsOnOneServer, seedFirm } from '../walls/firm.ts';

const newFirm = firmsOnOneServer();
const invitation = (email: string, groupIds: string[] = []) => ({
  body: { email, role: 'member' as const, groupIds },
});

test('an invite can be replaced, withdrawn and made again, always for one account', async () => {
  const { officer, groups, workspace, server } = await newFirm();
  const standingOf = (invite) =>
    outcomeOf(officer.call(inspectInvite, { body: { workspace: workspace.code, invite } }));
  const { member } = await officer.call(
    members.inviteMember,
    invitation(' Jane.Doe@Example.COM', [groups.Tax]),
  );
  const params = { userId: member.id };
  expect(member).toMatchObject({
    email: 'jane.doe@example.com',
    status: 'invited',
    groups: [{ name: 'Tax' }],
  });
  expect(
    await outcomeOf(officer.call(members.inviteMember, invitation('JANE.DOE@example.com'))),
  ).toBe('already_a_member');

  const first = await server.mail.invite(member.email);
  await officer.call(members.resendInvite, { params });
  const second = await server.mail.invite(member.email);
  expect([await standingOf(first), await standingOf(second)]).toEqual([
    'invite_not_valid',
    'accepted',
  ]);

  await officer.call(members.withdrawInvite, { params });
  expect(await standingOf(second)).toBe('invite_not_valid');
  expect((await officer.call(members.searchMembers, { body: { search: 'jane' } })).total).toBe(0);
  const again = await officer.call(members.inviteMember, invitation(member.email));
  expect(again.member).toMatchObject({ id: member.id, status: 'invited', groups: [] });
});

test('an invite that cannot be emailed is shown to the admin', async () => {
  const server = await startTestServer();
  server.mail.send = () => Promise.reject(new Error('The mail server is down'));
  const { officer } = await seedFirm(server);
  const { invite } = await officer.call(members.inviteMember, invitation('new@example.com'));
  expect(invite!.link).toContain(invite!.code);
  await server.close();
});

test.each([
  { type: 'member.role', role: 'member' },
  { type: 'member.suspend' },
  { type: 'member.remove' },
])('after $type, the invites that an admin was shown are void, and no others', async (change) => {
  const { officer, ben, workspace, server, apply } = await newFirm();
  await apply({ type: 'member.role', userId: ben.userId, role: 'admin' });
  const { member } = await ben.call(members.inviteMember, invitation('mailed@example.com'));
  const mailed = await server.mail.invite(member.email);
  const mailIsDown = vi.spyOn(server.mail, 'send').mockRejectedValue(new Error('Mail is down'));
  const shown = await ben.call(members.inviteMember, invitation('shown@example.com'));
  const replaced = await ben.call(members.inviteMember, invitation('replaced@example.com'));
  mailIsDown.mockRestore();
  await officer.call(members.resendInvite, { params: { userId: replaced.member.id } });
  const replacement = await server.mail.invite(replaced.member.email);

  await apply({ ...change, userId: ben.userId });
  const standings = [shown.invite!.code, mailed, replacement].map((invite) =>
    outcomeOf(officer.call(inspectInvite, { body: { workspace: workspace.code, invite } })),
  );
  expect(await Promise.all(standings)).toEqual(['invite_not_valid', 'accepted', 'accepted']);
});

test('members are filtered by status, role and group', async () => {
  const { officer, ben, groups, apply } = await newFirm();
  await apply({ type: 'member.suspend', userId: ben.userId });
  const found = async (body) =>
    (await officer.call(members.searchMembers, { body })).items.map((one) => one.displayName);
  expect(await found({ status: 'suspended' })).toEqual(['Ben']);
  expect(await found({ role: 'admin' })).toEqual(['Officer']);
  expect(await found({ groupId: groups.Tax, notInGroupId: groups.Buy })).toEqual(['Ben', 'Cleo']);
});

test('suspension signs out every device, connected or not', async () => {
  const { ben, server, connect, apply } = await newFirm();
  const tablet = await seedFurtherDevice(server, ben);
  const socket = await connect(ben);
  await apply({ type: 'member.suspend', userId: ben.userId });
  await socket.closed;
  expect(socket.liveOf('session.ended')).toMatchObject([{ code: 'account_suspended' }]);
  expect(await outcomeOf(connect(tablet))).toBe('account_suspended');
  await apply({ type: 'member.reinstate', userId: ben.userId });
  expect(await outcomeOf(tablet.call(getMembership))).toBe('unauthenticated');
});

test("revoking one device leaves the member's others", async () => {
  const { officer, ana, ben, server } = await newFirm();
  const tablet = await seedFurtherDevice(server, ben);
  const revoke = (userId) =>
    officer.call(members.revokeMemberDevice, { params: { userId, deviceId: tablet.deviceId } });
  expect(await outcomeOf(revoke(ana.userId))).toBe('forbidden');
  await revoke(ben.userId);
  expect(await outcomeOf(tablet.call(getMembership))).toBe('device_revoked');
  expect(await outcomeOf(ben.call(getMembership))).toBe('accepted');
  const { devices } = await officer.call(members.getMember, { params: { userId: ben.userId } });
  expect(devices).toMatchObject([{ id: ben.deviceId }]);
});

test('a removed member cannot be reinstated, even later in the same list', async () => {
  const { ben, apply } = await newFirm();
  const [remove, reinstate] = (['member.remove', 'member.reinstate'] as const).map((type) => ({
    type,
    userId: ben.userId,
  }));
  expect(await outcomeOf(apply(remove, reinstate))).toBe('wrong_member_status');
  await apply(remove);
  expect(await outcomeOf(apply(reinstate))).toBe('wrong_member_status');
  expect(await outcomeOf(ben.call(getMembership))).toBe('account_removed');
});

test('the only admin cannot suspend, demote, remove or erase herself, but can suspend a member', async () => {
  const { officer, ben, apply } = await newFirm();
  const { userId } = officer;
  // An admin who has not signed in cannot take over.
  await officer.call(members.inviteMember, {
    body: { email: 'next@example.com', role: 'admin', groupIds: [] },
  });
  const { id: requestId } = await officer.call(requestDeletion);
  const attempts = [
    apply({ type: 'member.suspend', userId }),
    apply({ type: 'member.role', userId, role: 'member' }),
    apply({ type: 'member.remove', userId }),
    officer.call(completeDeletionRequest, { params: { requestId } }),
  ];
  expect(await Promise.all(attempts.map(outcomeOf))).toEqual(Array(4).fill('last_admin'));
  expect(await outcomeOf(apply({ type: 'member.suspend', userId: ben.userId }))).toBe('accepted');
});

test('two admins who demote each other at once leave one', async () => {
  const { officer, ana, apply } = await newFirm();
  await apply({ type: 'member.role', userId: ana.userId, role: 'admin' });
  const demote = (by, { userId }) =>
    outcomeOf(
      by.call(applyChanges, {
        body: { changes: [{ type: 'member.role', userId, role: 'member' }] },
      }),
    );
  expect((await Promise.all([demote(officer, ana), demote(ana, officer)])).sort()).toEqual([
    'accepted',
    'forbidden',
  ]);
  const roles = await Promise.all(
    [officer, ana].map(async (one) => (await one.call(getMembership)).me.role),
  );
  expect(roles.sort()).toEqual(['admin', 'member']);
});

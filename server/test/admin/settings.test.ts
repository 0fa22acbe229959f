import { getMembership, lookUpWorkspace } from '@bulkhead/protocol/accounts';
import { exportAudit, searchAudit, verifyAudit } from '@bulkhead/protocol/adminAudit';
import { getMember } from '@bulkhead/protocol/adminMembers';
import { updateBranding, updatePolicy } from '@bulkhead/protocol/adminSettings';
import * as deletion from '@bulkhead/protocol/deletionRequests';
import { expect, test } from 'vitest';
import { outcomeOf } from '../support/api.ts';
import { seedDevice, seedWorkspace } from '../support/seed.ts';
import { firmsOnOneServer } from '../walls/firm.ts';
import { pngOfSize } from './png.ts';

const newFirm = firmsOnOneServer();

test('a policy change arrives live, is logged by field, and keeps the other fields', async () => {
  const { officer, ana, connect } = await newFirm();
  const socket = await connect(ana);
  await officer.call(updatePolicy, { body: { maxRetentionSeconds: 86_400 } });
  const [{ membership }] = await socket.waitForLive('membership.changed');
  expect(membership.policy).toEqual({
    ...socket.greeting.membership.policy,
    maxRetentionSeconds: 86_400,
  });
  expect((await officer.call(searchAudit, { body: {} })).items[0].detail).toEqual({
    field: 'maxRetentionSeconds',
    from: null,
    to: 86_400,
  });
  expect(
    await outcomeOf(officer.call(updatePolicy, { body: { forcedRetentionSeconds: 604_800 } })),
  ).toBe('forced_exceeds_maximum');
});

test('a tighter metadata mode erases last-seen times', async () => {
  const { officer, ana, connect } = await newFirm();
  const lastSeen = async () =>
    (await officer.call(getMember, { params: { userId: ana.userId } })).devices[0].lastSeenAt;
  await (await connect(ana)).close();
  await expect.poll(lastSeen).not.toBeNull();
  await officer.call(updatePolicy, { body: { metadataMode: 'minimal' } });
  expect(await lastSeen()).toBeNull();
});

test('branding applies live and on the entry screen, and a logo is judged by its bytes', async () => {
  const { officer, ana, connect, workspace, server } = await newFirm();
  const socket = await connect(ana);
  const brand = { name: 'Stone & Reed', primaryColor: '#123456' };
  const { logoUrl } = await officer.call(updateBranding, {
    body: { ...brand, logo: pngOfSize(64) },
  });
  expect((await socket.waitForLive('membership.changed'))[0].membership.workspace).toMatchObject({
    ...brand,
    logoUrl,
  });
  expect(await ana.call(lookUpWorkspace, { params: { code: workspace.code } })).toMatchObject(
    brand,
  );
  const served = await fetch(new URL(new URL(logoUrl!).pathname, server.url));
  expect(served.headers.get('content-type')).toBe('image/png');

  const upload = (logo) =>
    outcomeOf(officer.call(updateBranding, { body: { name: 'Other', logo } }));
  for (const logo of [
    Buffer.from('<svg width="9" height="9"/>'),
    pngOfSize(0),
    pngOfSize(9).subarray(0, 18),
  ]) {
    expect(await upload(logo)).toBe('invalid_logo');
  }
  expect(await officer.call(updateBranding, { body: { logo: null } })).toMatchObject({
    ...brand,
    logoUrl: null,
  });
});

test('completing a deletion request erases the person from every table, and the log still verifies', async () => {
  const { server } = await newFirm();
  const { people } = await seedWorkspace(server, {
    admins: ['boss', 'quillfeather'],
    groups: { Tax: ['quillfeather'] },
  });
  const [boss, leaver] = await Promise.all(
    [people.boss, people.quillfeather].map((one) => seedDevice(server, one)),
  );
  await leaver.call(updatePolicy, { body: { allowExport: true } });
  const queue = async (status) =>
    (await boss.call(deletion.listDeletionRequests, { query: { status } })).items;
  async function tablesNamingThem() {
    const db = server.services.database.read;
    const found: string[] = [];
    for (const { name } of await db.introspection.getTables()) {
      if (/quillfeather/i.test(JSON.stringify(await db.selectFrom(name).selectAll().execute())))
        found.push(name);
    }
    return found;
  }

  await leaver.call(deletion.requestDeletion);
  await leaver.call(deletion.cancelDeletionRequest);
  expect(await queue('pending')).toEqual([]);
  const request = await leaver.call(deletion.requestDeletion);
  expect(await leaver.call(deletion.requestDeletion)).toEqual(request);
  expect(await queue('pending')).toMatchObject([{ person: { displayName: 'Quillfeather' } }]);
  expect(await tablesNamingThem()).toContain('auditSubjects');

  await boss.call(deletion.completeDeletionRequest, { params: { requestId: request.id } });
  expect(await tablesNamingThem()).toEqual([]);
  expect(await outcomeOf(leaver.call(getMembership))).toBe('account_removed');
  expect(await queue('done')).toMatchObject([{ id: request.id, person: null }]);
  expect((await boss.call(verifyAudit)).fault).toBeNull();
  expect((await boss.call(exportAudit, { body: { actorId: leaver.userId } })).csv).toContain(
    'Erased person',
  );
});

test('an admin can erase someone unasked only after removing them', async () => {
  const { officer, ben, apply } = await newFirm();
  const erase = () =>
    outcomeOf(officer.call(deletion.eraseMember, { params: { userId: ben.userId } }));
  expect(await erase()).toBe('wrong_member_status');
  await apply({ type: 'member.remove', userId: ben.userId });
  expect([await erase(), await erase()]).toEqual(['accepted', 'accepted']);
  expect((await officer.call(searchAudit, { body: { actions: ['member.erase'] } })).total).toBe(1);
});

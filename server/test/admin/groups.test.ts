import { applyChanges, previewChanges } from '@bulkhead/protocol/adminChanges';
import {
  createGroup,
  getGroup,
  getOverlaps,
  getReachReport,
  searchGroups,
} from '@bulkhead/protocol/adminGroups';
import { inviteToCall } from '@bulkhead/protocol/calls';
import { directChatIdOf } from '@bulkhead/protocol/chatId';
import { getContact } from '@bulkhead/protocol/directory';
import { sendMessage } from '@bulkhead/protocol/frames';
import { MAX_PREVIEW_CHECKS } from '@bulkhead/protocol/limits/admin';
import { expect, test } from 'vitest';
import { newId } from '../../src/secrets.ts';
import { outcomeOf } from '../support/api.ts';
import { firmsOnOneServer } from '../walls/firm.ts';
import { envelopesFor, headerFor } from '../messaging/office.ts';

const newFirm = firmsOnOneServer();
const DAY_MS = 86_400_000;

test('a preview says what a wall will cut and changes nothing, and the wall then cuts just that', async () => {
  const { officer, ana, ben, wall, connect } = await newFirm();
  const socket = await connect(ana);
  const chatId = directChatIdOf(ana.userId, ben.userId);
  const send = () =>
    socket.request(sendMessage, {
      header: headerFor(chatId),
      envelopes: envelopesFor([ben]),
      attachmentIds: [],
    });
  await send();
  await socket.request(inviteToCall, { callId: newId(), chatId, userIds: [ben.userId] });

  const preview = await officer.call(previewChanges, { body: { changes: [wall] } });
  expect(preview).toMatchObject({
    lost: { pairs: 1, peopleTotal: 2, exact: true },
    gained: { pairs: 0 },
    directChats: 1,
    groupChats: 0,
    envelopes: 1,
    calls: 1,
  });
  const losses = preview.lost.people.map(
    ({ displayName, others }) => `${displayName} loses ${others[0].displayName}`,
  );
  expect(losses.sort()).toEqual(['Ana loses Ben', 'Ben loses Ana']);
  await ana.call(getContact, { params: { userId: ben.userId } });

  await officer.call(applyChanges, { body: { changes: [wall], expectedVersion: preview.version } });
  expect(await socket.waitForMail('message.undelivered')).toMatchObject([
    { userId: ben.userId, reason: 'no_reach' },
  ]);
  expect(await socket.waitForMail('chat.standing')).toMatchObject([{ chatId, frozen: 'no_reach' }]);
  expect(await outcomeOf(send())).toBe('forbidden');
  const late = await connect(ben);
  await late.settle();
  expect(late.mailOf('message.send')).toEqual([]);
});

test('a preview too large to count in full says so, and still names who loses whom', async () => {
  const { officer, workspace } = await newFirm();
  const groupId = newId();
  const size = Math.ceil(Math.sqrt(MAX_PREVIEW_CHECKS)) + 50;
  const userIds = Array.from({ length: size }, () => newId());
  await workspace.change(
    ...userIds.flatMap((id, index) => [
      {
        type: 'person.add',
        id,
        email: `${index}@example.com`,
        displayName: 'Staff',
        role: 'member',
      },
      { type: 'person.update', id, status: 'active' },
    ]),
    { type: 'group.create', id: groupId, name: 'Large', kind: 'ordinary' },
    { type: 'group.assign', groupId, userIds },
  );
  const { lost } = await officer.call(previewChanges, {
    body: { changes: [{ type: 'group.delete', groupId }] },
  });
  expect(lost).toMatchObject({ exact: false, peopleTotal: size, people: { length: 50 } });
  expect(lost.people[0]).toMatchObject({ othersTotal: size - 1, others: { length: 10 } });
  expect(lost.pairs).toBeLessThanOrEqual((size * (size - 1)) / 2);
});

test('a preview that another change has overtaken cannot be confirmed', async () => {
  const { officer, otto, groups, wall, apply } = await newFirm();
  const { version } = await officer.call(previewChanges, { body: { changes: [wall] } });
  await apply({ type: 'group.assign', groupId: groups.Buy, userIds: [otto.userId] });
  const confirmation = officer.call(applyChanges, {
    body: { changes: [wall], expectedVersion: version },
  });
  expect(await outcomeOf(confirmation)).toBe('stale_preview');
});

test('nobody may be on both sides of a separation, but one list can move someone across', async () => {
  const { ana, groups, wall, apply } = await newFirm();
  await expect(
    apply({ type: 'separation.add', groupIds: [groups.Buy, groups.Tax] }),
  ).rejects.toMatchObject({
    code: 'in_separated_groups',
    details: { total: 1, people: [{ displayName: 'Ana' }] },
  });
  await apply(wall);
  const join = { type: 'group.assign' as const, groupId: groups.Sell, userIds: [ana.userId] };
  expect(await outcomeOf(apply(join))).toBe('in_separated_groups');
  await apply(join, { ...join, type: 'group.unassign', groupId: groups.Buy });
});

test('a grant needs membership, and ends with it', async () => {
  const { officer, ana, otto, groups, apply } = await newFirm();
  const groupId = groups.Tax;
  expect(await outcomeOf(apply({ type: 'grant.add', groupId, userId: otto.userId }))).toBe(
    'not_in_group',
  );
  await apply({ type: 'grant.add', groupId, userId: ana.userId });
  expect((await officer.call(getGroup, { params: { groupId } })).broadcasters).toMatchObject([
    { displayName: 'Ana' },
  ]);

  const leave = { type: 'group.unassign' as const, groupId, userIds: [ana.userId] };
  const { broadcastRightsLost } = await officer.call(previewChanges, {
    body: { changes: [leave] },
  });
  expect(broadcastRightsLost.rights).toMatchObject([
    { person: { displayName: 'Ana' }, group: { name: 'Tax' } },
  ]);
  await apply(leave);
  await apply({ ...leave, type: 'group.assign' });
  expect((await officer.call(getGroup, { params: { groupId } })).broadcasters).toEqual([]);
});

test('two groups cannot have names that differ only in case or spacing', async () => {
  const { officer, groups, apply } = await newFirm();
  const create = (name) =>
    outcomeOf(officer.call(createGroup, { body: { name, kind: 'ordinary' } }));
  expect([await create('Stone  v Reed'), await create(' STONE v reed')]).toEqual([
    'accepted',
    'group_name_taken',
  ]);
  expect(await outcomeOf(apply({ type: 'group.rename', groupId: groups.Buy, name: 'tax' }))).toBe(
    'group_name_taken',
  );
  expect((await officer.call(searchGroups, { body: { search: 'reed' } })).total).toBe(1);
});

test('a year later, the report still shows when a wall stood and why, though its groups are gone', async () => {
  const { officer, ana, ben, groups, wall, apply, server } = await newFirm();
  const reportAt = (at?: number) =>
    officer.call(getReachReport, { query: { firstId: ana.userId, secondId: ben.userId, at } });
  server.clock.advance(DAY_MS);
  await apply(wall);
  server.clock.advance(DAY_MS);
  await apply({ type: 'group.delete', groupId: groups.Buy });
  server.clock.advance(365 * DAY_MS);

  const { verdict, history } = await reportAt();
  expect(verdict).toBe('reach');
  expect(history.slice(-3).map((period) => period.verdict)).toEqual([
    'reach',
    'separated',
    'reach',
  ]);
  const { since, until } = history.at(-2)!;
  expect(await reportAt(since)).toMatchObject({
    verdict: 'separated',
    separations: [[{ name: 'Buy' }, { name: 'Sell' }]],
    sharedGroups: [{ name: 'Everyone' }, { name: 'Tax' }],
  });
  expect([(await reportAt(since - 1)).verdict, (await reportAt(until!)).verdict]).toEqual([
    'reach',
    'reach',
  ]);
  expect(await reportAt(0)).toMatchObject({ verdict: 'not_active', first: { status: null } });
});

test('the overlap picture names the people through whom groups meet', async () => {
  const { officer, groups, wall, apply } = await newFirm();
  await apply(wall);
  const { overlaps, separations } = await officer.call(getOverlaps, { query: {} });
  expect(separations).toEqual([[groups.Buy, groups.Sell]]);
  expect(overlaps).toMatchObject([
    { groupIds: [groups.Buy, groups.Tax], total: 1, people: [{ displayName: 'Ana' }] },
    { groupIds: [groups.Sell, groups.Tax], total: 1, people: [{ displayName: 'Ben' }] },
  ]);
  const around = await officer.call(getOverlaps, { query: { groupId: groups.Buy } });
  expect(around.groups.map(({ name }) => name)).toEqual(['Buy', 'Sell', 'Everyone', 'Tax']);
});

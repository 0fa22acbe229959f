import { exportAudit, searchAudit, verifyAudit } from '@bulkhead/protocol/adminAudit';
import { createGroup } from '@bulkhead/protocol/adminGroups';
import { updateProfile } from '@bulkhead/protocol/accounts';
import { parse } from 'csv-parse/sync';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { outcomeOf } from '../support/api.ts';
import { firmsOnOneServer, type Firm } from '../walls/firm.ts';
import { runCli } from '../support/cli.ts';

const newFirm = firmsOnOneServer();

const tamper = ({ server, workspace }: Firm, statement: string) =>
  server.services.database.write(workspace.id, ({ db }) =>
    sql`${sql.raw(statement)} and "workspaceId" = ${workspace.id}`.execute(db),
  );

test('each action is logged with who did it and to whom, and one that is refused or idle is not', async () => {
  const { officer, ana, ben, groups, wall, apply, server } = await newFirm();
  server.clock.advance(1000);
  const from = server.clock.now();
  await apply(wall, { type: 'member.suspend', userId: ben.userId });
  await apply(wall);
  await outcomeOf(apply({ type: 'group.assign', groupId: groups.Sell, userIds: [ana.userId] }));

  const search = (body) => officer.call(searchAudit, { body });
  expect((await search({ from })).items).toMatchObject([
    { action: 'separation.add', actor: { email: 'officer@example.com' }, groups: { length: 2 } },
    { action: 'member.suspend', people: [{ displayName: 'Ben' }] },
  ]);
  const actions = async (body) => (await search(body)).items.map(({ action }) => action);
  expect(await actions({ actorId: officer.userId, userId: ben.userId })).toEqual([
    'member.suspend',
  ]);
  expect(await actions({ groupId: groups.Buy, until: from })).toEqual([
    'group.assign',
    'group.create',
  ]);
  const first = await search({ actions: ['group.create'], limit: 3 });
  expect([first.total, await actions({ actions: ['group.create'], cursor: first.next })]).toEqual([
    5,
    ['group.create', 'group.create'],
  ]);
});

test('exported cells stay text in a spreadsheet', async () => {
  const { officer, ben, apply } = await newFirm();
  await ben.call(updateProfile, { body: { displayName: '=1+1,"x"' } });
  await apply({ type: 'member.suspend', userId: ben.userId });
  for (const name of ['@SUM(A1)', '2027-01'])
    await officer.call(createGroup, { body: { name, kind: 'ordinary' } });
  const { csv } = await officer.call(exportAudit, { body: { actorId: officer.userId } });
  expect(parse(csv, { bom: true, columns: true })).toMatchObject([
    { action: 'member.suspend', person: `'=1+1,"x" <ben@example.com>` },
    { groups: expect.stringMatching(/^'@SUM\(A1\) \(/) },
    { groups: expect.stringMatching(/^2027-01 \(/) },
  ]);
  expect((await officer.call(searchAudit, { body: {} })).items[0]).toMatchObject({
    action: 'audit.export',
    detail: { rows: 3 },
  });
});

test('they stay text where the spreadsheet splits at semicolons', async () => {
  const { officer, ben, apply } = await newFirm();
  await ben.call(updateProfile, { body: { displayName: 'Ben;=1+1; @A1;"-2;Jr' } });
  await apply({ type: 'member.suspend', userId: ben.userId });
  const { csv } = await officer.call(exportAudit, { body: { actorId: officer.userId } });
  expect(csv.split(';').slice(1, 5)).toEqual([
    "'=1+1",
    "' @A1",
    `'""-2`,
    expect.stringMatching(/^Jr </),
  ]);
});

test.each([
  [
    'a changed time',
    `update "auditEntries" set at = at - 1 where sequence = 3`,
    /has been changed/,
  ],
  [
    'a changed action',
    `update "auditEntries" set action = 'group.delete' where sequence = 3`,
    /has been changed/,
  ],
  ['a deleted entry', `delete from "auditEntries" where sequence = 3`, /missing/],
  ['a subject left out', `delete from "auditSubjects" where sequence = 3`, /has been changed/],
  [
    'a changed name',
    `update "auditSubjects" set label = '{"name":"X"}' where sequence = 3`,
    /name has been changed/,
  ],
  [
    'a name deleted without an erasure',
    `update "auditSubjects" set label = null where sequence = 3`,
    /no erasure/,
  ],
])('verification finds %s', async (_, statement, message) => {
  const firm = await newFirm();
  expect((await firm.officer.call(verifyAudit)).fault).toBeNull();
  await tamper(firm, statement);
  expect((await firm.officer.call(verifyAudit)).fault).toEqual({
    sequence: 3,
    message: expect.stringMatching(message),
  });
});

test('the command verifies and exports, and a hash noted earlier exposes a log cut short', async () => {
  const firm = await newFirm();
  await firm.apply(firm.wall);
  const { head, entries } = await firm.officer.call(verifyAudit);
  const audit = (...args) =>
    runCli(firm.server.place.env, 'audit', ...args, '--workspace', firm.workspace.code);
  expect((await audit('export')).stdout).toContain(head);
  expect(await audit('verify', '--head', head)).toMatchObject({
    code: 0,
    stdout: expect.stringContaining('intact'),
  });
  await tamper(firm, `delete from "auditEntries" where sequence >= ${entries}`);
  expect(await audit('verify', '--head', head)).toMatchObject({
    code: 1,
    stdout: expect.stringContaining('cut or rewritten'),
  });
});

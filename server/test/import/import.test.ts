import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { searchAudit } from '@bulkhead/protocol/adminAudit';
import { importRoster } from '@bulkhead/protocol/adminImport';
import { searchMembers } from '@bulkhead/protocol/adminMembers';
import { expect, test } from 'vitest';
import { runCli } from '../support/cli.ts';
import { firmsOnOneServer, type Firm } from '../walls/firm.ts';

const newFirm = firmsOnOneServer();
const ROSTER = [
  'email,name,groups,role',
  'Dara@Example.com,Dara Example,tax; Matter 7,admin',
  'otto@example.com,,MATTER 7,',
  'officer@example.com,,,',
].join('\n');
const MEMBERS = [
  { email: 'dara@example.com', name: 'Dara Example', groups: ['Tax', 'Matter 7'], role: 'admin' },
  { email: 'otto@example.com', name: 'Otto', groups: ['Matter 7'], role: 'member' },
  { email: 'officer@example.com', name: 'Officer', groups: [], role: 'admin' },
];

const upload = ({ officer }: Firm, text: string, dryRun = false) =>
  officer.call(importRoster, { body: { file: Buffer.from(text), dryRun } });
const stateOf = ({ officer }: Firm) =>
  Promise.all([officer.call(searchMembers, { body: {} }), officer.call(searchAudit, { body: {} })]);

test('an import previews, applies, invites the new people, and changes nothing when repeated', async () => {
  const firm = await newFirm();
  const counts = {
    members: MEMBERS,
    invited: 1,
    updated: 1,
    unchanged: 1,
    newGroups: ['Matter 7'],
  };
  const before = await stateOf(firm);
  expect(await upload(firm, ROSTER, true)).toMatchObject({ ...counts, applied: false });
  expect(await stateOf(firm)).toEqual(before);

  expect(await upload(firm, ROSTER)).toMatchObject({ ...counts, applied: true });
  const after = await stateOf(firm);
  expect(after[0].items.at(-1)!.groups.map(({ name }) => name)).toEqual([
    'Estates',
    'Everyone',
    'Matter 7',
  ]);
  expect(await upload(firm, ROSTER)).toMatchObject({
    members: MEMBERS,
    unchanged: 3,
    newGroups: [],
  });
  expect(await stateOf(firm)).toEqual(after);
  expect(firm.server.mail.all.map(({ to }) => to)).toEqual(['dara@example.com']);
});

test('the preview of an import shows whom a new membership would wall off', async () => {
  const firm = await newFirm();
  await firm.apply(firm.wall);
  const { preview } = await upload(firm, 'email,groups\ncleo@example.com,Buy', true);
  expect(preview!.lost.people).toMatchObject([
    { displayName: 'Cleo', others: [{ displayName: 'Ben' }] },
    {},
  ]);
});

test("a row that breaks one of the workspace's rules is named, and stops the whole file", async () => {
  const firm = await newFirm();
  await firm.apply(firm.wall, { type: 'member.remove', userId: firm.otto.userId });
  const before = await stateOf(firm);
  const rows = [
    'email,groups,role',
    'fine@example.com,New,',
    'ana@example.com,Sell,',
    'otto@example.com,,',
    'officer@example.com,,member',
  ];
  expect(await upload(firm, rows.join('\n'))).toMatchObject({
    applied: false,
    errors: [
      { row: 3, message: expect.stringContaining('which are separated') },
      { row: 4, message: expect.stringContaining('was removed') },
      { row: 5, message: expect.stringContaining('without an admin') },
    ],
  });
  expect(await stateOf(firm)).toEqual(before);
});

test('the command prints JSON alone, fails on errors, and takes effect on the running server', async () => {
  const firm = await newFirm();
  const path = join(firm.server.place.dataDirectory, 'roster.csv');
  async function run(text: string) {
    await writeFile(path, text);
    const { code, stdout } = await runCli(
      firm.server.place.env,
      'members',
      'import',
      path,
      '--workspace',
      firm.workspace.code,
      '--json',
    );
    return [code, JSON.parse(stdout)];
  }
  const socket = await firm.connect(firm.otto);
  expect(await run(`${ROSTER}\nnobody,,,`)).toEqual([
    1,
    { members: MEMBERS, errors: [{ row: 5, message: '"nobody" is not an email address' }] },
  ]);
  expect(await run(ROSTER)).toEqual([0, { members: MEMBERS, errors: [] }]);
  await socket.waitForLive('directory.changed');
});

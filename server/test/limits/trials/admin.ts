import assert from 'node:assert/strict';
import { exportAudit, searchAudit, verifyAudit } from '@bulkhead/protocol/adminAudit';
import { type AdminChange, applyChanges, previewChanges } from '@bulkhead/protocol/adminChanges';
import { createGroup, getOverlaps } from '@bulkhead/protocol/adminGroups';
import { importRoster } from '@bulkhead/protocol/adminImport';
import { inviteMember, resendInvite, searchMembers } from '@bulkhead/protocol/adminMembers';
import { updateBranding } from '@bulkhead/protocol/adminSettings';
import { appendAudit } from '../../../src/audit/log.ts';
import { newId } from '../../../src/secrets.ts';
import { pngOfSize } from '../../admin/png.ts';
import type { Arena } from '../arena.ts';
import { addGroups, addPeople, change } from '../fill.ts';
import { DECLARED } from '../declared.ts';
import { announceGigabyte } from '../rawHttp.ts';
import { counted, rated, sized, text, times, type Trials } from '../trial.ts';

const apply = ({ alice }: Arena, changes: AdminChange[]) =>
  alice.call(applyChanges, { body: { changes } });
const search = ({ alice }: Arena, body: object) => alice.call(searchMembers, { body });
const newGroup = ({ alice }: Arena, name: string) =>
  alice.call(createGroup, { body: { name, kind: 'ordinary' } });

const assignToMore = (arena: Arena, groupIds: string[]) => (more: number) =>
  apply(
    arena,
    groupIds.splice(0, more).map((groupId) => {
      return { type: 'group.assign', groupId, userIds: [arena.carol.userId] };
    }),
  );

/** `why` tells this limit's error from any other in the file. */
async function importing({ alice }: Arena, csv: string, why: RegExp) {
  const body = { file: new TextEncoder().encode(csv), dryRun: false };
  const { errors } = await alice.call(importRoster, { body });
  if (errors.length === 0) return 'accepted';
  assert.match(errors[0].message, why);
  return 'errors';
}

const rowsOf = (count: number, cell: (index: number) => string) =>
  ['email,groups', ...times(count, (index) => `${index}@example.com,${cell(index)}`)].join('\n');

export const importTrials: Trials = {
  MAX_IMPORT_BYTES: sized(
    'invalid_request',
    (arena, size) => {
      const rows = `email,notes${`\nerin@example.com,${text(9999)}`.repeat(size / 9999)}`;
      return importing(arena, rows.slice(0, size), /none/);
    },
    { far: (arena) => announceGigabyte(arena, importRoster) },
  ),
  MAX_IMPORT_ROWS: sized(
    'errors',
    (arena, count) =>
      importing(
        arena,
        rowsOf(count, (index) => `Desk ${index % 500}`),
        /rows/,
      ),
    { far: 5, isSlow: true },
  ),
  MAX_IMPORT_MEMBERSHIPS: sized(
    'errors',
    (arena, count) => {
      const groupsOf = (row: number) => times(Math.min(500, count - 500 * row), String).join(';');
      return importing(arena, rowsOf(Math.ceil(count / 500), groupsOf), /memberships/);
    },
    { far: 8, isSlow: true },
  ),
  MAX_IMPORT_COLUMNS: sized(
    'errors',
    (arena, count) =>
      importing(arena, `email${',x'.repeat(count - 1)}\nerin@example.com`, /columns/),
    { far: 100 },
  ),
  MAX_IMPORT_ROW_BYTES: sized(
    'errors',
    (arena, size) =>
      importing(arena, `email,notes\n${'erin@example.com,'.padEnd(size, 'x')}`, /A row can/),
    // The reader leaves separators out of its count.
    { step: DECLARED.MAX_IMPORT_COLUMNS },
  ),
  MAX_ROWS_ABOVE_HEADINGS: sized(
    'errors',
    (arena, count) =>
      importing(arena, `${'Title\n'.repeat(count)}email\nerin@example.com`, /No column/),
    { far: 10_000 },
  ),
};

export const workspaceTrials: Trials = {
  MAX_PEOPLE_PER_WORKSPACE: counted(
    'workspace_full',
    async (arena, count) => {
      await addPeople(arena, count - Object.keys(arena.workspace.people).length);
      return () =>
        arena.alice.call(inviteMember, {
          body: { email: `${newId()}@example.com`, role: 'member', groupIds: [] },
        });
    },
    { isSlow: true },
  ),
  MAX_GROUPS_PER_WORKSPACE: counted('workspace_full', async (arena, count) => {
    await addGroups(arena, count - 1);
    return async () => {
      assert.equal(
        await importing(
          arena,
          rowsOf(1, () => `${newId()};${newId()}`),
          /can have/,
        ),
        'errors',
      );
      return newGroup(arena, newId());
    };
  }),
  MAX_MEMBERSHIPS_PER_WORKSPACE: counted(
    'workspace_full',
    async (arena, count) => {
      const userIds = await addPeople(arena, 50_000);
      const missing = count - Object.keys(arena.workspace.people).length;
      await addGroups(arena, Math.floor(missing / userIds.length), userIds);
      await addGroups(arena, 1, userIds.slice(0, missing % userIds.length));
      return assignToMore(arena, await addGroups(arena, 22));
    },
    { isSlow: true },
  ),
  MAX_SEPARATIONS_PER_WORKSPACE: counted('workspace_full', async (arena, count) => {
    const ids = await addGroups(arena, Math.ceil(Math.sqrt(2 * count)) + 2);
    const walls = ids.flatMap((a, index) =>
      ids.slice(0, index).map((b) => ({ type: 'separation.add', groupIds: [a, b] }) as AdminChange),
    );
    await change(arena, walls.splice(0, count));
    return (more) => apply(arena, walls.splice(0, more));
  }),
  MAX_GROUPS_PER_PERSON: counted('too_many_groups', async (arena, count) => {
    await addGroups(arena, count - 1, [arena.carol.userId]);
    return assignToMore(arena, await addGroups(arena, 22));
  }),
};

export const adminTrials: Trials = {
  MAX_GROUP_NAME_CHARACTERS: sized('invalid_request', (arena, length) =>
    newGroup(arena, text(length)),
  ),
  MAX_SEARCH_CHARACTERS: sized('invalid_request', (arena, length) =>
    search(arena, { search: text(length) }),
  ),
  MAX_CURSOR_CHARACTERS: sized('invalid_request', (arena, length) =>
    search(arena, { cursor: text(length) }),
  ),
  MAX_PAGE_SIZE: sized(
    'invalid_request',
    async (arena, limit) => {
      assert.equal((await search(arena, { limit })).items.length, limit);
      assert.equal((await search(arena, {})).items.length, DECLARED.DEFAULT_PAGE_SIZE);
    },
    { prepare: addPeople, also: ['DEFAULT_PAGE_SIZE'] },
  ),
  MAX_CHANGES_PER_REQUEST: sized('invalid_request', (arena, count) =>
    apply(
      arena,
      times(count, () => ({ type: 'group.rename', groupId: arena.groupId, name: newId() })),
    ),
  ),
  MAX_PEOPLE_PER_REQUEST: sized(
    'invalid_request',
    (arena, count) => {
      const assign = (length: number): AdminChange => {
        const userIds = times(length, () => arena.carol.userId);
        return { type: 'group.assign', groupId: arena.groupId, userIds };
      };
      return apply(arena, [assign(1), assign(count - 1)]);
    },
    { far: 2 },
  ),
  MAX_PEOPLE_NAMED: {
    also: ['MAX_LOSSES_NAMED_PER_PERSON'],
    async run(arena, limit) {
      const total = 10 * limit;
      const [groupId] = await addGroups(arena, 1, await addPeople(arena, total));
      const changes: AdminChange[] = [{ type: 'group.delete', groupId }];
      const { lost } = await arena.alice.call(previewChanges, { body: { changes } });
      assert.deepEqual([lost.people.length, lost.peopleTotal], [limit, total]);
      assert.equal(lost.people[0].others.length, DECLARED.MAX_LOSSES_NAMED_PER_PERSON);

      await apply(arena, changes);
      const body = { actions: ['group.unassign' as const] };
      const [entry] = (await arena.alice.call(searchAudit, { body })).items;
      assert.deepEqual([entry.people.length, entry.peopleTotal], [limit, total]);
      const { csv } = await arena.alice.call(exportAudit, { body });
      assert.equal(csv.match(/@example\.com>","/g)!.length, 2 * total);
      assert.equal((await arena.alice.call(verifyAudit)).fault, null);
    },
  },
  MAX_OVERLAP_GROUPS: {
    also: ['MAX_PEOPLE_NAMED_PER_OVERLAP'],
    async run(arena, limit) {
      await addGroups(arena, 2 * limit - 1, await addPeople(arena, 50));
      const { groups, groupsLeftOut, overlaps } = await arena.alice.call(getOverlaps, {
        query: {},
      });
      assert.deepEqual([groups.length, groupsLeftOut], [limit, limit]);
      assert.equal(overlaps[0].people.length, DECLARED.MAX_PEOPLE_NAMED_PER_OVERLAP);
    },
  },
  MAX_LOGO_BYTES: sized(
    'invalid_request',
    ({ alice }, size) =>
      alice.call(updateBranding, { body: { logo: Buffer.concat([pngOfSize(64)], size) } }),
    { far: (arena) => announceGigabyte(arena, updateBranding) },
  ),
  MAX_LOGO_PIXELS_PER_SIDE: sized(
    'invalid_logo',
    ({ alice }, side) => alice.call(updateBranding, { body: { logo: pngOfSize(side) } }),
    { far: 100_000 },
  ),
  MAX_AUDIT_EXPORT_ROWS: counted(
    'too_large',
    async ({ server: { services }, workspace, alice, carol }, count) => {
      const log = (rows: number) =>
        services.database.write(workspace.id, async (write) => {
          const event = {
            actorId: null,
            action: 'device.revoke',
            userIds: [carol.userId],
          } as const;
          await appendAudit(
            write,
            await services.walls.inWrite(write),
            times(rows, () => event),
          );
        });
      await log(count);
      return async (more) => {
        await log(more);
        return alice.call(exportAudit, { body: { actions: ['device.revoke'] } });
      };
    },
    { isSlow: true },
  ),
  HEAVY_ADMIN_RATE: rated((actor) => actor.call(verifyAudit)),
  INVITE_RATE: rated((actor, { userId }) => actor.call(resendInvite, { params: { userId } })),
};

/** Reads an organisation from its tables. It runs inside a write, so they hold still meanwhile. */
import { DEFAULT_POLICY, policy } from '@bulkhead/protocol/workspace';
import { sql } from 'kysely';
import type { Write } from '../database/write.ts';
import { Draft } from './draft.ts';
import { touchedSince } from './journal.ts';
import { emptyOrganisation, NO_IDS, type Organisation } from './organisation.ts';
import { inSlices } from './slices.ts';

/** Without `ids`, every group. */
async function readGroups({ db, workspaceId }: Write, draft: Draft, ids?: string[]): Promise<void> {
  const query = db
    .selectFrom('closedGroups')
    .select(['id', 'name', 'kind', 'until'])
    .where('workspaceId', '=', workspaceId);
  for (const group of await (ids ? query.where('id', 'in', ids) : query).execute()) {
    draft.clearSeparations(group.id);
    if (group.until === null) draft.putGroup(group.id, group.name, group.kind);
    else draft.dropGroup(group.id);
  }
}

async function readSeparations({ db, workspaceId }: Write, draft: Draft): Promise<void> {
  const rows = await db
    .selectFrom('separations')
    .select(['firstId', 'secondId'])
    .where('workspaceId', '=', workspaceId)
    .where('until', 'is', null)
    .execute();
  for (const { firstId, secondId } of rows) {
    if (!draft.group(firstId)?.separatedFrom.has(secondId)) {
      draft.setSeparated(firstId, secondId, true);
    }
  }
}

/** One row for each person, since a row costs the driver far more than an id does. */
async function readGroupIds(
  { db, workspaceId }: Write,
  table: 'groupMembers' | 'broadcastGrants',
  userIds?: string[],
): Promise<Map<string, string>> {
  const query = db
    .selectFrom(table)
    .select(['userId', sql<string>`string_agg("groupId", ' ')`.as('groupIds')])
    .where('workspaceId', '=', workspaceId)
    .where('until', 'is', null)
    .groupBy('userId');
  const rows = await (userIds ? query.where('userId', 'in', userIds) : query).execute();
  return new Map(rows.map(({ userId, groupIds }) => [userId, groupIds]));
}

/** The `ids` come from the workspace's own journal. Without them, everyone. */
async function readPeople(write: Write, draft: Draft, ids?: string[]): Promise<void> {
  const memberships = await readGroupIds(write, 'groupMembers', ids);
  const grants = await readGroupIds(write, 'broadcastGrants', ids);
  const query = write.db
    .selectFrom('users')
    .select(['id', 'displayName', 'email', 'role', 'status']);
  // Given both conditions, SQLite would walk the whole workspace for each slice of ids.
  const chosen = ids
    ? query.where('id', 'in', ids)
    : query.where('workspaceId', '=', write.workspaceId);
  // Each group's own id, so that its members share one string.
  const setOf = (spaced: string | undefined): ReadonlySet<string> =>
    spaced ? new Set(spaced.split(' ').map((id) => draft.group(id)?.id ?? id)) : NO_IDS;
  await inSlices(await chosen.execute(), (users) => {
    for (const { id, displayName, email, role, status } of users) {
      const [groupIds, grantIds] = [setOf(memberships.get(id)), setOf(grants.get(id))];
      draft.putPerson({ id, displayName, email, role, status, groupIds, grantIds });
    }
  });
}

async function readSettings({ db, workspaceId }: Write, draft: Draft): Promise<void> {
  const row = await db
    .selectFrom('policies')
    .select(['policy', 'settingsVersion'])
    .where('workspaceId', '=', workspaceId)
    .executeTakeFirst();
  draft.policy = row ? policy.parse(JSON.parse(row.policy)) : DEFAULT_POLICY;
  draft.settingsVersion = row?.settingsVersion ?? 0;
}

/** Given an `earlier` version, it reads only the people and groups that have changed since. */
export async function loadOrganisation(
  write: Write,
  earlier: Organisation | undefined,
): Promise<Organisation> {
  const touched = earlier && (await touchedSince(write, earlier.version));
  const draft = new Draft(touched ? earlier : emptyOrganisation(write.workspaceId));
  if (touched) {
    await inSlices(touched.groupIds, (ids) => readGroups(write, draft, ids));
    await inSlices(touched.userIds, (ids) => readPeople(write, draft, ids));
  } else {
    await readGroups(write, draft);
    await readPeople(write, draft);
  }
  if (touched?.groupIds.length !== 0) await readSeparations(write, draft);
  await readSettings(write, draft);
  return draft.finish(write.counters.organisationVersion);
}

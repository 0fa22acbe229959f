/** Writes a change to the tables. No other code writes to them, or to a person's standing. */
import { bulkInsert } from '../database/bulk.ts';
import type { Write } from '../database/write.ts';
import { idsMissingFrom, type OrganisationChange, type PersonChange } from './change.ts';
import { isErased } from './edits.ts';
import { recordVersion } from './journal.ts';
import { inSlices } from './slices.ts';

type Stamped = Pick<Write, 'db' | 'engine' | 'workspaceId'> & { at: number };

const PERIOD = { workspaceId: 'text', since: 'bigint', until: 'bigint' } as const;
const LINK = { ...PERIOD, userId: 'text', groupId: 'text' } as const;
const SAME_PERIOD = { shared: ['workspaceId', 'since', 'until'] } as const;

/** The tables that an import fills by the thousand. */
const INSERT = {
  users: bulkInsert(
    'users',
    {
      id: 'text',
      workspaceId: 'text',
      email: 'text',
      displayName: 'text',
      role: 'text',
      status: 'text',
      createdAt: 'bigint',
    },
    { shared: ['workspaceId', 'createdAt'] },
  ),
  standings: bulkInsert(
    'standings',
    { ...PERIOD, userId: 'text', status: 'text', role: 'text' },
    SAME_PERIOD,
  ),
  groupMembers: bulkInsert('groupMembers', LINK, SAME_PERIOD),
  broadcastGrants: bulkInsert('broadcastGrants', LINK, SAME_PERIOD),
};

const USER_FIELDS = ['email', 'displayName', 'role', 'status'] as const;

async function storeUsers(stamped: Stamped, people: PersonChange[]): Promise<void> {
  const { db, workspaceId, at } = stamped;
  const added = people.filter(({ before }) => !before);
  await inSlices(added, (slice) =>
    INSERT.users(
      stamped,
      slice.map(({ after: { id, email, displayName, role, status } }) => {
        return { id, workspaceId, email, displayName, role, status, createdAt: at };
      }),
    ),
  );
  const edited = people.filter(
    ({ before, after }) => before && USER_FIELDS.some((field) => before[field] !== after[field]),
  );
  await inSlices(edited, async (slice) => {
    for (const { id, after } of slice) {
      const { email, displayName, role, status } = after;
      await db
        .updateTable('users')
        .set({ email, displayName, role, status })
        .where('workspaceId', '=', workspaceId)
        .where('id', '=', id)
        .execute();
    }
  });
}

async function storeStandings(stamped: Stamped, people: PersonChange[]): Promise<void> {
  const { db, workspaceId, at } = stamped;
  const changed = people.filter(
    ({ before, after }) => before?.status !== after.status || before.role !== after.role,
  );
  const endedIds = changed.filter(({ before }) => before).map(({ id }) => id);
  await inSlices(endedIds, (userIds) =>
    db
      .updateTable('standings')
      .set({ until: at })
      .where('workspaceId', '=', workspaceId)
      .where('userId', 'in', userIds)
      .where('until', 'is', null)
      .execute(),
  );
  await inSlices(changed, (slice) =>
    INSERT.standings(
      stamped,
      slice.map(({ id, after: { status, role } }) => {
        return { workspaceId, userId: id, status, role, since: at, until: null };
      }),
    ),
  );
}

async function storeLinks(
  stamped: Stamped,
  table: 'groupMembers' | 'broadcastGrants',
  people: PersonChange[],
): Promise<void> {
  const { db, workspaceId, at } = stamped;
  const field = table === 'groupMembers' ? 'groupIds' : 'grantIds';
  const onlyIn = (side: 'before' | 'after'): { userId: string; groupId: string }[] =>
    people.flatMap((person) =>
      idsMissingFrom(
        person[side]?.[field],
        person[side === 'after' ? 'before' : 'after']?.[field],
      ).map((groupId) => ({ userId: person.id, groupId })),
    );
  for (const [groupId, ended] of Map.groupBy(onlyIn('before'), (link) => link.groupId)) {
    await inSlices(
      ended.map(({ userId }) => userId),
      (userIds) =>
        db
          .updateTable(table)
          .set({ until: at })
          .where('workspaceId', '=', workspaceId)
          .where('userId', 'in', userIds)
          .where('groupId', '=', groupId)
          .where('until', 'is', null)
          .execute(),
    );
  }
  await inSlices(onlyIn('after'), (links) =>
    INSERT[table](
      stamped,
      links.map(({ userId, groupId }) => ({
        workspaceId,
        userId,
        groupId,
        since: at,
        until: null,
      })),
    ),
  );
}

async function storeGroups(
  { db, workspaceId, at }: Stamped,
  { groups }: OrganisationChange,
): Promise<void> {
  const created = groups.flatMap(({ before, after }) => (!before && after) || []);
  await inSlices(created, (slice) =>
    db
      .insertInto('closedGroups')
      .values(slice.map(({ id, name, kind }) => ({ workspaceId, id, name, kind, since: at })))
      .execute(),
  );
  for (const { id, after } of groups.filter(({ before }) => before)) {
    await db
      .updateTable('closedGroups')
      .set(after ? { name: after.name } : { until: at })
      .where('workspaceId', '=', workspaceId)
      .where('id', '=', id)
      .execute();
  }
}

async function storeSeparations(
  { db, workspaceId, at }: Stamped,
  { separationsAdded, separationsRemoved }: OrganisationChange,
): Promise<void> {
  for (const [firstId, secondId] of separationsRemoved) {
    await db
      .updateTable('separations')
      .set({ until: at })
      .where('workspaceId', '=', workspaceId)
      .where('firstId', '=', firstId)
      .where('secondId', '=', secondId)
      .where('until', 'is', null)
      .execute();
  }
  await inSlices(separationsAdded, (pairs) =>
    db
      .insertInto('separations')
      .values(pairs.map(([firstId, secondId]) => ({ workspaceId, firstId, secondId, since: at })))
      .execute(),
  );
}

async function storeSettings(
  { db, workspaceId }: Stamped,
  { after }: OrganisationChange,
): Promise<void> {
  const settings = { policy: JSON.stringify(after.policy), settingsVersion: after.settingsVersion };
  await db
    .insertInto('policies')
    .values({ workspaceId, ...settings })
    .onConflict((conflict) => conflict.column('workspaceId').doUpdateSet(settings))
    .execute();
}

async function forgetHistory({ db, workspaceId }: Stamped, userId: string): Promise<void> {
  for (const table of ['groupMembers', 'broadcastGrants', 'standings'] as const) {
    await db
      .deleteFrom(table)
      .where('workspaceId', '=', workspaceId)
      .where('userId', '=', userId)
      .execute();
  }
}

export async function storeChange(write: Write, change: OrganisationChange): Promise<void> {
  const at = await recordVersion(write, change);
  const stamped = { db: write.db, engine: write.engine, workspaceId: write.workspaceId, at };
  await storeUsers(stamped, change.people);
  await storeStandings(stamped, change.people);
  await storeGroups(stamped, change);
  await storeLinks(stamped, 'groupMembers', change.people);
  await storeLinks(stamped, 'broadcastGrants', change.people);
  await storeSeparations(stamped, change);
  if (change.settingsChanged) await storeSettings(stamped, change);
  for (const { id, after } of change.people) if (isErased(after)) await forgetHistory(stamped, id);
}

/** Writes a change to the tables. No other code writes to them, or to a person's standing. */
import type { Write } from '../database/write.ts';
import { idsMissingFrom, type OrganisationChange, type PersonChange } from './change.ts';
import { isErased } from './edits.ts';
import { recordVersion } from './journal.ts';
import { inSlices } from './slices.ts';

type Stamped = Pick<Write, 'db' | 'workspaceId'> & { at: number };

async function storeUsers({ db, workspaceId, at }: Stamped, people: PersonChange[]): Promise<void> {
  const added = people.filter(({ before }) => !before);
  await inSlices(added, (slice) =>
    db
      .insertInto('users')
      .values(
        slice.map(({ after: { id, email, displayName, role, status } }) => {
          return { id, workspaceId, email, displayName, role, status, createdAt: at };
        }),
      )
      .execute(),
  );
  for (const { id, before, after } of people) {
    const { email, displayName, role, status } = after;
    const fields = ['email', 'displayName', 'role', 'status'] as const;
    if (!before || fields.every((field) => before[field] === after[field])) continue;
    await db
      .updateTable('users')
      .set({ email, displayName, role, status })
      .where('workspaceId', '=', workspaceId)
      .where('id', '=', id)
      .execute();
  }
}

async function storeStandings(
  { db, workspaceId, at }: Stamped,
  people: PersonChange[],
): Promise<void> {
  const changed = people.filter(
    ({ before, after }) => before?.status !== after.status || before.role !== after.role,
  );
  await inSlices(changed, async (slice) => {
    const rows = slice.map(({ id, after: { status, role } }) => {
      return { workspaceId, userId: id, status, role, since: at };
    });
    await db
      .updateTable('standings')
      .set({ until: at })
      .where('workspaceId', '=', workspaceId)
      .where(
        'userId',
        'in',
        rows.map(({ userId }) => userId),
      )
      .where('until', 'is', null)
      .execute();
    await db.insertInto('standings').values(rows).execute();
  });
}

async function storeLinks(
  { db, workspaceId, at }: Stamped,
  table: 'groupMembers' | 'broadcastGrants',
  people: PersonChange[],
): Promise<void> {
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
    db
      .insertInto(table)
      .values(links.map((link) => ({ ...link, workspaceId, since: at })))
      .execute(),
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
  const stamped = { db: write.db, workspaceId: write.workspaceId, at };
  await storeUsers(stamped, change.people);
  await storeStandings(stamped, change.people);
  await storeGroups(stamped, change);
  await storeLinks(stamped, 'groupMembers', change.people);
  await storeLinks(stamped, 'broadcastGrants', change.people);
  await storeSeparations(stamped, change);
  if (change.settingsChanged) await storeSettings(stamped, change);
  for (const { id, after } of change.people) if (isErased(after)) await forgetHistory(stamped, id);
}

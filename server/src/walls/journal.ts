/** The recent versions of an organisation, as the ids that each one touched. */
import type { Write } from '../database/write.ts';
import type { OrganisationChange } from './change.ts';

/** A node that is further behind than this reads the whole organisation again. */
const VERSIONS_KEPT = 200;

export interface Touched {
  userIds: string[];
  groupIds: string[];
}

/** Returns the time of the change, which never runs backwards, whatever the nodes' clocks say. */
export async function recordVersion(
  { db, workspaceId, now }: Write,
  change: OrganisationChange,
): Promise<number> {
  const { version } = change.after;
  const previous = await db
    .selectFrom('organisationJournal')
    .select('at')
    .where('workspaceId', '=', workspaceId)
    .where('version', '=', change.before.version)
    .executeTakeFirst();
  const at = Math.max(now, previous?.at ?? 0);
  const separated = [...change.separationsAdded, ...change.separationsRemoved].flat();
  const touched: Touched = {
    userIds: change.people.map(({ id }) => id),
    groupIds: [...change.groups.map(({ id }) => id), ...separated],
  };
  await db
    .insertInto('organisationJournal')
    .values({ workspaceId, version, at, touched: JSON.stringify(touched) })
    .execute();
  await db
    .deleteFrom('organisationJournal')
    .where('workspaceId', '=', workspaceId)
    .where('version', '<=', version - VERSIONS_KEPT)
    .execute();
  return at;
}

/** Undefined when the journal does not reach back to `version`. */
export async function touchedSince(
  { db, workspaceId, counters }: Write,
  version: number,
): Promise<Touched | undefined> {
  const rows = await db
    .selectFrom('organisationJournal')
    .select('touched')
    .where('workspaceId', '=', workspaceId)
    .where('version', '>', version)
    .execute();
  if (rows.length !== counters.organisationVersion - version) return undefined;
  const entries = rows.map((row) => JSON.parse(row.touched) as Touched);
  return {
    userIds: [...new Set(entries.flatMap((entry) => entry.userIds))],
    groupIds: [...new Set(entries.flatMap((entry) => entry.groupIds))],
  };
}

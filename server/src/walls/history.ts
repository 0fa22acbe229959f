/** The past of two people, as the facts that the reach functions take. */
import type { GroupKind, ReachFacts, ReachGroup, ReachPerson } from '@bulkhead/protocol/reach';
import type { SelectQueryBuilder } from 'kysely';
import type { Queries, Tables } from '../database/schema.ts';
import type { Period } from './tables.ts';

type PersonTable = 'standings' | 'groupMembers' | 'broadcastGrants';

export interface PairHistory {
  /** When anything about either of them changed, in order. */
  instants: number[];
  /** Every group that either was ever in, deleted ones too, under its latest name. */
  groups: Map<string, { id: string; name: string; kind: GroupKind }>;
  factsAt(instant: number): ReachFacts;
}

export async function readPairHistory(
  db: Queries,
  workspaceId: string,
  userIds: readonly [string, string],
): Promise<PairHistory> {
  const theirs = (table: PersonTable): SelectQueryBuilder<Tables, PersonTable, object> =>
    db.selectFrom(table).where('workspaceId', '=', workspaceId).where('userId', 'in', userIds);
  const theirGroupIds = theirs('groupMembers').select('groupId');
  const standings = await theirs('standings')
    .select(['userId', 'status', 'role', 'since', 'until'])
    .execute();
  const links = ['userId', 'groupId', 'since', 'until'] as const;
  const memberships = await theirs('groupMembers').select(links).execute();
  const grants = await theirs('broadcastGrants').select(links).execute();
  const groups = await db
    .selectFrom('closedGroups')
    .select(['id', 'name', 'kind'])
    .where('workspaceId', '=', workspaceId)
    .where('id', 'in', theirGroupIds)
    .execute();
  const separations = await db
    .selectFrom('separations')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .where('firstId', 'in', theirGroupIds)
    .where('secondId', 'in', theirGroupIds)
    .execute();

  function factsAt(instant: number): ReachFacts {
    const holds = ({ since, until }: Omit<Period, 'workspaceId'>): boolean =>
      since <= instant && instant < (until ?? Infinity);
    const idsIn = (rows: typeof memberships, userId: string): Set<string> =>
      new Set(rows.filter((row) => row.userId === userId && holds(row)).map((row) => row.groupId));
    const people = new Map<string, ReachPerson>();
    for (const { userId, status, role } of standings.filter(holds)) {
      const [groupIds, grantIds] = [idsIn(memberships, userId), idsIn(grants, userId)];
      people.set(userId, { status, role, groupIds, grantIds });
    }
    const rules = new Map<string, ReachGroup & { separatedFrom: Set<string> }>(
      groups.map(({ id, kind }) => [id, { kind, separatedFrom: new Set() }]),
    );
    for (const { firstId, secondId } of separations.filter(holds)) {
      rules.get(firstId)?.separatedFrom.add(secondId);
      rules.get(secondId)?.separatedFrom.add(firstId);
    }
    return { people, groups: rules };
  }

  const edges = [...standings, ...memberships, ...separations].flatMap(({ since, until }) =>
    until === null ? since : [since, until],
  );
  return {
    instants: [...new Set(edges)].sort((a, b) => a - b),
    groups: new Map(groups.map((group) => [group.id, group])),
    factsAt,
  };
}

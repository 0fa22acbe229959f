/** The past of two people, as the facts that the reach functions take. */
import type { GroupKind, ReachFacts, ReachGroup, ReachPerson } from '@bulkhead/protocol/reach';
import type { SelectQueryBuilder } from 'kysely';
import type { Queries, Tables } from '../database/schema.ts';
import type { Period } from './tables.ts';

type PersonTable = 'standings' | 'groupMembers' | 'broadcastGrants';

interface PastPerson extends ReachPerson {
  groupIds: Set<string>;
  grantIds: Set<string>;
}

interface PastFacts extends ReachFacts {
  people: Map<string, PastPerson>;
  groups: Map<string, ReachGroup & { separatedFrom: Set<string> }>;
}

interface Step {
  at: number;
  take(facts: PastFacts): void;
}

export interface PairHistory {
  /** When anything about either of them last changed. */
  lastChangedAt: number;
  /** Every group that either was ever in, deleted ones too, under its latest name. */
  groups: Map<string, { id: string; name: string; kind: GroupKind }>;
  /** The facts at `instant`. On the way, `visit` sees them after each earlier change. */
  replay(instant: number, visit?: (since: number, facts: ReachFacts) => void): ReachFacts;
}

/** Ends come first, since one period may end just as the next begins. */
const stepsOf = <Row extends Omit<Period, 'workspaceId'>>(
  rows: Row[],
  apply: (facts: PastFacts, row: Row, action: 'add' | 'delete') => void,
): Step[] =>
  (['delete', 'add'] as const).flatMap((action) =>
    rows.flatMap((row): Step[] => {
      const at = action === 'add' ? row.since : row.until;
      if (at === null || row.since === row.until) return [];
      return [{ at, take: (facts) => apply(facts, row, action) }];
    }),
  );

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

  const steps = [
    ...stepsOf(standings, ({ people }, { userId, status, role }, action) => {
      const { groupIds = new Set<string>(), grantIds = new Set<string>() } =
        people.get(userId) ?? {};
      if (action === 'add') people.set(userId, { status, role, groupIds, grantIds });
    }),
    ...stepsOf(memberships, ({ people }, { userId, groupId }, action) =>
      people.get(userId)?.groupIds[action](groupId),
    ),
    ...stepsOf(grants, ({ people }, { userId, groupId }, action) =>
      people.get(userId)?.grantIds[action](groupId),
    ),
    ...stepsOf(separations, (facts, { firstId, secondId }, action) => {
      facts.groups.get(firstId)?.separatedFrom[action](secondId);
      facts.groups.get(secondId)?.separatedFrom[action](firstId);
    }),
  ].sort((a, b) => a.at - b.at);

  return {
    lastChangedAt: steps.at(-1)?.at ?? 0,
    groups: new Map(groups.map((group) => [group.id, group])),
    replay(instant, visit) {
      const facts: PastFacts = {
        people: new Map(),
        groups: new Map(groups.map(({ id, kind }) => [id, { kind, separatedFrom: new Set() }])),
      };
      for (const [index, { at, take }] of steps.entries()) {
        if (at > instant) break;
        take(facts);
        if (steps[index + 1]?.at !== at) visit?.(at, facts);
      }
      return facts;
    },
  };
}

import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  broadcastReaches,
  explainReach,
  firstConflict,
  mayBroadcastTo,
  maySitTogether,
  maySitWithAll,
  reaches,
  type ReachFacts,
} from '../src/reach.ts';

/** Groups whose name starts with "news" are announcement groups. */
function facts(people, separations: string[][] = []): ReachFacts {
  return {
    people: new Map(
      Object.entries(people).map(([id, { groups, grants = [], ...standing }]) => [
        id,
        {
          status: 'active',
          role: 'member',
          ...standing,
          groupIds: new Set(groups),
          grantIds: new Set(grants),
        },
      ]),
    ),
    groups: {
      get: (id) => ({
        kind: id.startsWith('news') ? 'announcement' : 'ordinary',
        separatedFrom: new Set(
          separations
            .filter((pair) => pair.includes(id))
            .flatMap((pair) => pair.filter((one) => one !== id)),
        ),
      }),
    },
  };
}

const firm = facts(
  {
    buyer: { groups: ['buy', 'tax', 'news'], grants: ['news'] },
    seller: { groups: ['sell', 'tax', 'news'] },
    adviser: { groups: ['tax', 'news'] },
    admin: { groups: ['news'], role: 'admin' },
    away: { groups: ['tax', 'news'], status: 'suspended' },
    newcomer: { groups: ['tax'], status: 'invited' },
  },
  [['buy', 'sell']],
);

test('a separation outweighs a shared group, for broadcasts too', () => {
  expect(reaches(firm, 'buyer', 'adviser')).toBe(true);
  expect(broadcastReaches(firm, 'buyer', 'adviser')).toBe(true);
  expect(explainReach(firm, 'buyer', 'seller')).toEqual({
    verdict: 'separated',
    sharedGroupIds: ['tax', 'news'],
    separations: [['buy', 'sell']],
    firstMayBroadcast: false,
    secondMayBroadcast: false,
  });
});

test('an announcement group gives no reach, and admins get no exemption', () => {
  expect(explainReach(firm, 'admin', 'adviser')).toMatchObject({
    verdict: 'no_shared_group',
    firstMayBroadcast: true,
    secondMayBroadcast: false,
  });
  expect(mayBroadcastTo(firm, 'admin', 'tax')).toBe(false);
  expect(mayBroadcastTo(firm, 'buyer', 'tax')).toBe(false);
});

test('a suspended member keeps a seat and is not reached, and an invited one has neither', () => {
  expect([reaches(firm, 'adviser', 'away'), maySitTogether(firm, 'adviser', 'away')]).toEqual([
    false,
    true,
  ]);
  expect(broadcastReaches(firm, 'buyer', 'away')).toBe(false);
  expect(maySitTogether(firm, 'adviser', 'newcomer')).toBe(false);
});

test('a group chat needs every pair, not only pairs with its creator', () => {
  expect(firstConflict(firm, ['adviser', 'buyer', 'away'])).toBeUndefined();
  expect(firstConflict(firm, ['adviser', 'buyer', 'seller'])).toEqual(['buyer', 'seller']);
  expect(firstConflict(firm, ['nobody'])).toBeDefined();
});

test("the picker's shortcut agrees with checking each pair", async () => {
  const person = fc.record({
    groups: fc.subarray(['a', 'b', 'c', 'news']),
    status: fc.constantFrom('active', 'active', 'active', 'suspended', 'invited'),
  });
  const ids = ['0', '1', '2', '3', '4'];
  await fc.assert(
    fc.property(
      fc.array(person, { minLength: 4, maxLength: 4 }),
      fc.subarray(
        [
          ['a', 'b'],
          ['c', 'news'],
        ],
        { maxLength: 1 },
      ),
      fc.subarray(ids, { minLength: 1, maxLength: 3 }),
      (people, separations, chosen) => {
        const random = facts({ ...people }, separations);
        const others = ids.filter((id) => !chosen.includes(id) && random.people.get(id));
        const fits = maySitWithAll(random, chosen);
        expect(others.filter((id) => fits(random.people.get(id)!))).toEqual(
          others.filter((id) => chosen.every((one) => maySitTogether(random, one, id))),
        );
      },
    ),
    { numRuns: 2000 },
  );
});

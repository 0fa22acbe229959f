/** The shapes that most trials take. Each is handed the value of the limit that it is filed under. */
import assert from 'node:assert/strict';
import { Refusal } from '@bulkhead/protocol/errors';
import { readCounters, WHOLE_SERVER } from '../../src/database/database.ts';
import { type Client, refusalOf } from '../messaging/office.ts';
import type { Arena } from './arena.ts';
import { windowOf } from './declared.ts';

const REFUSAL_CAP_MS = 15_000;

export interface Trial {
  run(arena: Arena, limit): Promise<void>;
  /** What is answered past the limit. docs/limits.md must say the same. */
  refusal?: string;
  /** Other limits that the same trial reaches. */
  also?: string[];
  isHosted?: boolean;
  /** Run by `npm run bench -- limits` alone. */
  isSlow?: boolean;
}

export type Trials = Record<string, Trial>;

type Traits = Omit<Trial, 'run' | 'refusal'> & {
  /** The outcome within the limit, where the attempt is bound to fail a later check. */
  within?: string;
};

/** The refusal's code, or the outcome that the attempt names itself, or `accepted`. */
export const outcome = (attempt: Promise<unknown>): Promise<string> =>
  attempt.then(
    (result) => (typeof result === 'string' ? result : 'accepted'),
    (error: unknown) => (error instanceof Refusal ? error.code : Promise.reject(error)),
  );

async function assertRefused(
  { server, workspace }: Arena,
  attempt: () => Promise<unknown>,
  ...codes: string[]
): Promise<void> {
  const counters = () => readCounters(server.services.database.read, workspace.id);
  const before = await counters();
  const startedAt = performance.now();
  const code = await outcome(attempt());
  assert(codes.includes(code), `Past the limit: ${code}`);
  assert(performance.now() - startedAt < REFUSAL_CAP_MS, 'The refusal was slow');
  assert.deepEqual(await counters(), before, 'A refused request changed something');
}

interface SizedTraits<Prepared> extends Traits {
  prepare?(arena: Arena, limit: number): Promise<Prepared>;
  /** How many times the limit is far past it, or an attempt of its own. */
  far?: number | ((arena: Arena, prepared: Prepared) => Promise<unknown>);
  /** The least that is certainly past it. */
  step?: number;
}

/** One request, far past the limit, just past it, and then at it. */
export function sized<Prepared>(
  refusal: string,
  attempt: (arena: Arena, size: number, prepared: Prepared) => Promise<unknown>,
  { prepare, far = 10, step = 1, within = 'accepted', ...traits }: SizedTraits<Prepared> = {},
): Trial {
  async function run(arena: Arena, limit: number) {
    const prepared = (await prepare?.(arena, limit)) as Prepared;
    const at = (size: number) => () => attempt(arena, size, prepared);
    const farPast = typeof far === 'number' ? at(far * limit) : () => far(arena, prepared);
    await assertRefused(arena, farPast, refusal, 'too_large', 'invalid_request');
    await assertRefused(arena, at(limit + step), refusal);
    assert.equal(await outcome(at(limit)()), within);
  }
  return { ...traits, refusal, run };
}

/** Things that pile up. `fill` makes all but the last, and returns how to add so many more. */
export function counted(
  refusal: string,
  fill: (arena: Arena, count: number) => Promise<(more: number) => Promise<unknown>>,
  traits: Traits = {},
): Trial {
  async function run(arena: Arena, limit: number) {
    const add = await fill(arena, limit - 1);
    assert.equal(await outcome(add(1)), 'accepted');
    for (const more of [1, 20]) await assertRefused(arena, () => add(more), refusal);
  }
  return { ...traits, refusal, run };
}

/** A rate that the database counts: for that person alone, and until its window ends. */
export function rated(
  act: (actor: Client, other: Client, arena: Arena) => Promise<unknown>,
  { within = 'accepted', ...traits }: Traits = {},
): Trial {
  async function run(arena: Arena, rule) {
    const { server, alice, bob } = arena;
    const { database } = server.services;
    const { count, perMs } = windowOf(rule);
    const acts = async (actor: Client, other: Client) =>
      assert.equal(await outcome(act(actor, other, arena)), within);
    await database.write(WHOLE_SERVER, ({ db }) => db.deleteFrom('allowances').execute());
    await acts(alice, bob);
    // All but the last, without the thousands of round trips.
    await database.write(WHOLE_SERVER, ({ db }) =>
      db
        .updateTable('allowances')
        .set({ used: count - 1 })
        .execute(),
    );
    await acts(alice, bob);
    for (let again = 0; again < 5; again++) {
      const { code, details } = await refusalOf(act(alice, bob, arena));
      assert(code === 'rate_limited' && details.retryAfterMs > 0, `Past the rate: ${code}`);
    }
    await acts(bob, alice);
    await server.advance(perMs);
    await acts(alice, bob);
  }
  return { ...traits, refusal: 'rate_limited', run };
}

export const text = (length: number): string => 'x'.repeat(length);

export const times = <Item>(length: number, make: (index: number) => Item): Item[] =>
  Array.from({ length }, (_, index) => make(index));

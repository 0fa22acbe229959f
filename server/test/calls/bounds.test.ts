import { CALL_INVITE_RATE } from '@bulkhead/protocol/limits/calls';
import { expect, onTestFinished, test } from 'vitest';
import { TestClock } from '../support/clock.ts';
import { startTestServer } from '../support/server.ts';
import {
  conference,
  connectCaller,
  eventually,
  refusalOf,
  seatStates,
  seedCallers,
} from './callers.ts';

const REVOCATION_BOUND_MS = 2000;

/** Moves only when told to, so that a slow machine cannot stretch a bound. */
class StillClock extends TestClock {
  readonly #startedAt = Date.now();
  readonly #timers = new Map<() => void, number>();

  override now = () => this.#startedAt + this.offsetMs;

  override after = (ms: number, callback: () => void) => {
    this.#timers.set(callback, this.now() + ms);
    return () => void this.#timers.delete(callback);
  };

  override advance(ms: number) {
    this.offsetMs += ms;
    for (const [callback, dueAt] of [...this.#timers]) {
      if (dueAt <= this.now() && this.#timers.delete(callback)) callback();
    }
  }

  get nextDueInMs() {
    return Math.min(...this.#timers.values()) - this.now();
  }
}

async function team() {
  const clock = new StillClock();
  const server = await startTestServer({ clock });
  onTestFinished(() => server.close());
  const callers = await seedCallers(server, { groups: { team: ['ann', 'bob', 'cat'] } });
  return { server, clock, callers };
}

test('a revoked device is out of its call within two seconds', async () => {
  const { server, clock, callers } = await team();
  const { ann, bob, cat, workspace } = callers;
  const callId = await conference(ann, [bob, cat]);
  expect(clock.nextDueInMs).toBeLessThan(REVOCATION_BOUND_MS);
  await server.services.database.write(workspace.id, ({ db }) =>
    db.updateTable('devices').set({ status: 'revoked' }).where('id', '=', cat.deviceId).execute(),
  );
  clock.advance(REVOCATION_BOUND_MS - 1);
  await eventually(async () =>
    expect(await seatStates(ann, callId)).toEqual(['joined', 'joined', 'removed']),
  );
});

test('invitations are counted in the database, so a fresh node gives no fresh allowance', async () => {
  const { server, callers } = await team();
  const { ann, bob, cat, workspace } = callers;
  const callId = await conference(ann, [bob]);
  // All but the last, without the round trips.
  await server.services.database.write(workspace.id, ({ db }) =>
    db
      .updateTable('allowances')
      .set({ used: CALL_INVITE_RATE.count - 1 })
      .where('key', 'like', `${CALL_INVITE_RATE.name} %`)
      .execute(),
  );
  await ann.add(callId, [cat]);
  await server.restart();
  const [annAgain, bobAgain] = await Promise.all(
    [ann, bob].map(({ device }) => connectCaller(server, device)),
  );
  expect(await refusalOf(annAgain.invite([cat]))).toMatchObject({ code: 'rate_limited' });
  expect(await refusalOf(annAgain.add(callId, [cat]))).toMatchObject({ code: 'rate_limited' });
  await bobAgain.add(callId, [cat]);
  await server.advance(CALL_INVITE_RATE.perMs);
  await annAgain.invite([cat]);
});

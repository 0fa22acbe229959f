import assert from 'node:assert/strict';
import { getMembership, getServerInfo } from '@bulkhead/protocol/accounts';
import { setPushToken } from '@bulkhead/protocol/devices';
import { applyChanges } from '@bulkhead/protocol/adminChanges';
import { importRoster } from '@bulkhead/protocol/adminImport';
import type { Endpoint } from '@bulkhead/protocol/endpoint';
import { MINUTE_MS } from '@bulkhead/protocol/limits/units';
import { lookUpPeople } from '@bulkhead/protocol/people';
import { restoreChain } from '@bulkhead/protocol/restore';
import pLimit from 'p-limit';
import { refusalOf } from '../../messaging/office.ts';
import { apiAt } from '../../support/api.ts';
import type { Arena } from '../arena.ts';
import { DECLARED } from '../declared.ts';
import { announceGigabyte, beginJson, sendJson } from '../rawHttp.ts';
import { outcome, sized, text, times, type Trial, type Trials } from '../trial.ts';

const NO_TOKEN = '{"pushToken":null}';
const NO_ROSTER = '{"file":"","dryRun":true}';
/** Room for the request line and the other headers. */
const OTHER_HEADER_BYTES = 250;

function bodyOf(endpoint: Endpoint, json: (arena: Arena) => string, within?: string): Trial {
  const far = (arena: Arena) => announceGigabyte(arena, endpoint);
  const trial = (limit: number) =>
    sized(
      'too_large',
      (arena, size) =>
        size > limit
          ? beginJson(arena, endpoint, size).outcome
          : sendJson(arena, endpoint, json(arena).padEnd(size)),
      { far, within },
    );
  return { refusal: 'too_large', run: (arena, limit) => trial(limit).run(arena, limit) };
}

/** Twenty more than the limit hold back their bodies. Those that were let in then finish. */
const inProgress = (endpoint: Endpoint, json: string): Trial => ({
  refusal: 'rate_limited',
  async run(arena, limit) {
    const requests = times(limit + 20, () => beginJson(arena, endpoint, json.length));
    const outcomes: string[] = [];
    const turnedAway = Promise.withResolvers();
    const answers = requests.map(async (request) => {
      if (outcomes.push(await request.outcome) === 20) turnedAway.resolve(null);
    });
    await turnedAway.promise;
    await arena.bob.call(endpoint, { body: JSON.parse(json) });
    for (const { sending } of requests) sending.end(json);
    await Promise.all(answers);
    assert.deepEqual(
      outcomes,
      times(limit + 20, (at) => (at < 20 ? 'rate_limited' : 'accepted')),
    );

    const abandoned = times(limit + 1, () => beginJson(arena, endpoint, json.length));
    await Promise.race(abandoned.map((request) => request.outcome));
    for (const { sending } of abandoned) sending.destroy();
    while ((await sendJson(arena, endpoint, json)) !== 'accepted');
  },
});

const perMinute = (call: (arena: Arena) => Promise<unknown>): Trial => ({
  refusal: 'rate_limited',
  isSlow: true,
  async run(arena, limit) {
    await arena.server.advance(MINUTE_MS);
    const outcomes = await pLimit(16).map(Array(2 * limit), () => outcome(call(arena)));
    const { accepted, rate_limited } = Object.groupBy(outcomes, String);
    assert.deepEqual([accepted?.length, rate_limited?.length], [limit, limit]);
    await arena.bob.call(getMembership);
    await arena.server.advance(MINUTE_MS);
    await call(arena);
  },
});

export const httpTrials: Trials = {
  MAX_BODY_BYTES: bodyOf(setPushToken, () => NO_TOKEN),
  MAX_CHANGES_BODY_BYTES: bodyOf(applyChanges, ({ carol: { userId } }) =>
    JSON.stringify({ changes: [{ type: 'member.role', userId, role: 'admin' }] }),
  ),
  MAX_RESTORED_CHAIN_BYTES: bodyOf(restoreChain, () => '{"chain":[],"revoked":[]}', 'forbidden'),
  MAX_JSON_VALUES: sized(
    'too_large',
    (arena, count) =>
      sendJson(
        arena,
        importRoster,
        NO_ROSTER.replace('}', `,"more":[${'0,'.repeat(count - 5)}0]}`),
      ),
    { far: 150 },
  ),
  MAX_HEADER_BYTES: sized(
    'too_large',
    (arena, size) =>
      beginJson(arena, getMembership, 0, { more: text(size - OTHER_HEADER_BYTES) }).outcome,
    { step: OTHER_HEADER_BYTES, far: 3 },
  ),
  MAX_FIELDS_NAMED: {
    async run({ alice }, limit) {
      const userIds = times(DECLARED.MAX_CHAT_MEMBERS, () => 'not an id');
      const { details } = await refusalOf(alice.call(lookUpPeople, { body: { userIds } }));
      assert.equal(details.fields.length, limit);
    },
  },
  MAX_REQUESTS_IN_PROGRESS: inProgress(setPushToken, NO_TOKEN),
  MAX_HEAVY_REQUESTS_IN_PROGRESS: inProgress(importRoster, NO_ROSTER),
  PUBLIC_REQUESTS_PER_MINUTE: perMinute(({ server }) => apiAt(server.url).call(getServerInfo)),
  DEVICE_REQUESTS_PER_MINUTE: perMinute(({ alice }) => alice.call(getMembership)),
};

/**
 * Random organisations and random steps against the real server, judged by `model/oracle.ts`.
 * WALLS_STEPS sets how many steps run. WALLS_SEED repeats a run, from the seed that a failure names.
 */
import { randomInt } from 'node:crypto';
import { expect, test } from 'vitest';
import { createPlace } from '../support/place.ts';
import { startTestServer, type TestServer } from '../support/server.ts';
import * as admin from './model/adminSteps.ts';
import * as member from './model/memberSteps.ts';
import { World } from './model/world.ts';
import { seededRandom } from '../support/random.ts';

const STEPS = Number(process.env.WALLS_STEPS ?? 4000);
const SEED = Number(process.env.WALLS_SEED ?? randomInt(2 ** 30));
/** Changes cut more than they restore, so in a longer life nearly everything would be refused. */
const STEPS_PER_WORLD = 125;
/** A fresh database now and then keeps a long run's memory and disk flat. */
const WORLDS_PER_SERVER = 40;
/** Long enough that no rate limit is met, and that each step has a time of its own. */
const STEP_MS = 120_000;

const sendDuringChange = (world: World) => member.sendDirect(world, true);
const WEIGHTED: [number, (world: World) => Promise<void>][] = [
  [14, admin.changeSomething],
  [2, admin.grow],
  [3, admin.askAboutThePast],
  [20, member.sendDirect],
  [5, sendDuringChange],
  [4, member.createChat],
  [12, member.sendToChat],
  [5, member.broadcast],
  [2, member.call],
  [2, member.sendFile],
  [4, member.fetchFile],
  [5, member.listContacts],
  [12, member.fetchPerson],
  [16, member.comeOrGo],
];
const DICE = WEIGHTED.flatMap(([weight, step]) => Array<typeof step>(weight).fill(step));

const bothWays = (...kinds: string[]) =>
  kinds.flatMap((kind) => [`${kind} accepted`, `${kind} forbidden`]);
const MUST_HAPPEN = [
  ...bothWays('change', 'direct', 'new chat', 'group', 'broadcast', 'call'),
  ...bothWays('profile', 'devices', 'prekeys', 'presence', 'download'),
  'change in_separated_groups',
  'group chat_frozen',
  'new chat members_in_conflict',
  'dropped at a wall',
  'delivered after reconnecting',
  'unseated',
  'past reach',
];

async function liveThrough(server: TestServer, seed: number, note: (what: string) => void) {
  const world = new World(server, seededRandom(seed), note);
  await world.found();
  let doing = '';
  try {
    for (let count = 1; count <= STEPS_PER_WORLD; count++) {
      world.past.push({ at: server.clock.now(), firm: world.firm });
      server.clock.advance(STEP_MS);
      const step = world.random.pick(DICE);
      doing = `step ${count}, ${step.name}`;
      await step(world);
      await world.deliver();
    }
    doing = 'the last look into every mailbox';
    for (const phone of world.activePhones()) {
      await world.connect(phone);
      await world.disconnect(phone);
    }
  } catch (cause) {
    throw new Error(`WALLS_SEED=${seed}, ${doing}: ${cause}`, { cause });
  }
}

test(
  'nothing crosses a wall, and nothing allowed is refused',
  { timeout: STEPS * 60 },
  async () => {
    const tally: Record<string, number> = {};
    const note = (what: string) => void (tally[what] = (tally[what] ?? 0) + 1);
    const worlds = Math.ceil(STEPS / STEPS_PER_WORLD);
    for (let first = 0; first < worlds; first += WORLDS_PER_SERVER) {
      const place = await createPlace(undefined, { isDurable: false });
      const server = await startTestServer({ place, env: { LOG_LEVEL: 'error' } });
      try {
        for (let index = first; index < Math.min(worlds, first + WORLDS_PER_SERVER); index++) {
          await liveThrough(server, SEED + index, note);
        }
        expect(server.logs).toEqual([]);
      } finally {
        await server.close();
        await place.remove();
      }
    }
    console.log(
      `${STEPS} steps from seed ${SEED}`,
      Object.fromEntries(Object.entries(tally).sort()),
    );
    expect(MUST_HAPPEN.filter((what) => !tally[what])).toEqual([]);
  },
);

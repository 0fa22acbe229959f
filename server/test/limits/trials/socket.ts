import assert from 'node:assert/strict';
import { setPushToken } from '@bulkhead/protocol/devices';
import * as frames from '@bulkhead/protocol/frames';
import { pack } from '@bulkhead/protocol/framing';
import { SECOND_MS } from '@bulkhead/protocol/limits/units';
import { WIRE_VERSION } from '@bulkhead/protocol/values';
import pLimit from 'p-limit';
import { newId } from '../../../src/secrets.ts';
import { connect, envelopesFor } from '../../messaging/office.ts';
import { RawSocket } from '../../socket/rawSocket.ts';
import type { Arena } from '../arena.ts';
import { DECLARED } from '../declared.ts';
import { addColleagues } from '../fill.ts';
import { sendJson } from '../rawHttp.ts';
import { outcome, rated, sized, text, times, type Trials } from '../trial.ts';

const PING = { event: 'ping', ref: 0 };

const answersOf = ({ frames }: RawSocket) => frames.filter(({ ref }) => ref === 0 || ref === null);

/** One socket message on a fresh connection. Its outcome is the first answer, or the close code. */
async function sendAlone(raw: RawSocket, bytes: Uint8Array): Promise<string> {
  raw.socket.send(bytes);
  const answered = raw.until(() => answersOf(raw).length > 0);
  const result = await answered.then(
    () => String(answersOf(raw)[0].code ?? 'accepted'),
    async () => String(await raw.closed),
  );
  await raw.close();
  return result;
}

const asAlice = async ({ server, alice }: Arena, bytes: Uint8Array) =>
  sendAlone((await connect(server, alice)).socket, bytes);

/** A frame that packs to exactly `size`. */
function padded(frame: object, size: number): Uint8Array {
  const withMore = (bytes: number) => pack([{ ...frame, more: new Uint8Array(bytes) }]);
  return withMore(2 * size - withMore(size).length);
}

function nested(depth: number): Uint8Array {
  const outer = pack([{ ...PING, more: 0 }]).subarray(0, -1);
  return Buffer.concat([outer, Buffer.alloc(depth - 2, 0x91), Buffer.of(0)]);
}

/** Sends a message of `count` frames so many times, and returns how many of those were accepted. */
async function spend(raw: RawSocket, message: Uint8Array, count: number, repeats: number) {
  raw.frames.length = 0;
  for (let index = 0; index < repeats; index++) raw.socket.send(message);
  const sent = count * repeats;
  // The cheap half first, since this is asked after each of thousands of answers.
  await raw.until(() => raw.frames.length >= sent && answersOf(raw).length === sent);
  const { reply = [], refusal = [] } = Object.groupBy(answersOf(raw), ({ event }) => event);
  assert(refusal.every(({ code, details }) => code === 'rate_limited' && details.retryAfterMs > 0));
  return reply.length / count;
}

/** The server's clock stands still, so that the speed of the machine earns nobody anything. */
async function tryBudget(
  { server, alice }: Arena,
  message: Uint8Array,
  count: number,
  units: number,
) {
  const { FRAME_BURST_UNITS: burst, FRAME_UNITS_PER_SECOND: earned } = DECLARED;
  const { socket: raw } = await connect(server, alice);
  const accepted = units * (await spend(raw, message, count, Math.ceil(burst / units)));
  assert(accepted > 0.9 * burst && accepted < burst, `It accepted ${accepted} units at once`);
  await server.advance(2 * SECOND_MS);
  const later = units * (await spend(raw, message, count, Math.ceil((2 * earned) / units)));
  assert(later > earned && later < 2 * earned, `It accepted ${later} units two seconds later`);
  await assert.rejects(spend(raw, message, count, Math.ceil((1.2 * burst) / units)), /closed/);
}

export const socketTrials: Trials = {
  MAX_SOCKET_MESSAGE_BYTES: sized('1009', (arena, size) => asAlice(arena, padded(PING, size))),
  MAX_FRAMES_PER_SOCKET_MESSAGE: sized(
    'invalid_request',
    (arena, count) => asAlice(arena, pack(Array(count).fill(PING))),
    { far: 100 },
  ),
  MAX_VALUES_PER_SOCKET_MESSAGE: sized(
    'invalid_request',
    (arena, count) => asAlice(arena, pack([{ ...PING, more: Array(count - 8).fill({}) }])),
    { far: 7, step: 8 },
  ),
  MAX_NESTING_DEPTH: sized(
    'invalid_request',
    async (arena, depth) => {
      const more = `${'['.repeat(depth - 1)}0${']'.repeat(depth - 1)}`;
      const overHttp = await sendJson(arena, setPushToken, `{"pushToken":null,"more":${more}}`);
      assert.equal(await asAlice(arena, nested(depth)), overHttp);
      return overHttp;
    },
    { far: 10_000 },
  ),
  MAX_UNGREETED_BYTES: sized(
    '1006',
    async ({ server, alice: { token } }, size) => {
      const hello = { event: 'hello', ref: 0, version: WIRE_VERSION, token, mode: 'wake' };
      // Less the WebSocket's own header.
      const message = padded({ ...hello, epoch: null, cursor: 0 }, size - 8);
      return sendAlone(await RawSocket.open(server.url), message);
    },
    { far: 3 },
  ),
  MAX_UNGREETED_SOCKETS_PER_ADDRESS: {
    isSlow: true,
    async run({ server }, limit) {
      const opened = await pLimit(200).map(Array(limit + 1000), () =>
        RawSocket.open(server.url).catch(() => null),
      );
      const held = opened.filter((raw) => raw !== null);
      await Promise.all(held.map((raw) => raw.close()));
      assert.equal(held.length, limit);
      while (
        !(await RawSocket.open(server.url).then(
          (raw) => raw.close().then(() => true),
          () => false,
        ))
      );
    },
  },
  MAX_CONCURRENT_HELLOS: {
    async run(arena, limit) {
      const devices = await addColleagues(arena, 3 * limit);
      const clients = await Promise.all(devices.map((device) => connect(arena.server, device)));
      await Promise.all(clients.map(({ socket }) => socket.close()));
    },
  },
  HELLO_ALLOWANCE: rated(async ({ token }, _, { server }) =>
    (await RawSocket.connect(server.url, token, { mode: 'wake' })).close(),
  ),
  FRAME_BURST_UNITS: {
    refusal: 'rate_limited',
    also: ['FRAME_UNITS_PER_SECOND', 'FRAME_UNIT_BYTES', 'FRAME_UNIT_VALUES'],
    async run(arena) {
      const { MAX_FRAMES_PER_SOCKET_MESSAGE: most, FRAME_UNIT_BYTES, FRAME_UNIT_VALUES } = DECLARED;
      const { server } = arena;
      const stopClockAt = (instant: number | null) => {
        server.clock.stoppedAt = instant;
        return server.advance(0);
      };
      await stopClockAt(Date.now());
      arena.afterwards(() => stopClockAt(null));
      await tryBudget(arena, pack(Array(most).fill(PING)), most, most);
      await tryBudget(arena, padded(PING, 120 * FRAME_UNIT_BYTES), 1, 120);
      await tryBudget(
        arena,
        pack([{ ...PING, more: Array(120 * FRAME_UNIT_VALUES).fill(0) }]),
        1,
        120,
      );
    },
  },
  MAX_UNANSWERED_REQUESTS: {
    also: ['MAX_UNANSWERED_BYTES'],
    async run({ alice, bob }, limit) {
      const order: number[] = [];
      const more = text(DECLARED.MAX_UNANSWERED_BYTES / 100);
      const watch = { event: frames.watchPresence.event, userId: bob.userId, more };
      await Promise.all(
        times(4 * limit, (at) => alice.socket.sendFrame(watch).then(() => order.push(at))),
      );
      assert.deepEqual(order, times(4 * limit, Number));
    },
  },
  MAX_IDS_PER_FRAME: sized('invalid_request', ({ alice }, count) =>
    alice.socket.request(frames.acknowledge, { cursor: 0, failed: times(count, Number) }),
  ),
  MAX_STAGED_BYTES: {
    refusal: 'too_large',
    async run({ alice, bob }, limit) {
      const envelopes = envelopesFor(Array(30).fill(bob), DECLARED.MAX_CIPHERTEXT_BYTES);
      const partBytes = envelopes.length * DECLARED.MAX_CIPHERTEXT_BYTES;
      const stage = () =>
        outcome(alice.socket.request(frames.sendPart, { messageId: newId(), envelopes }));
      let staged = 0;
      while ((await stage()) === 'accepted') staged += partBytes;
      assert(staged > 0.95 * limit && staged <= limit);
      for (let again = 0; again < 10; again++) assert.equal(await stage(), 'too_large');
    },
  },
};

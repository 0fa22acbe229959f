import assert from 'node:assert/strict';
import { setPushToken } from '@bulkhead/protocol/accounts';
import * as frames from '@bulkhead/protocol/frames';
import { pack } from '@bulkhead/protocol/framing';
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

/** Sends it without pause until the server hangs up, and returns the units that were accepted. */
async function unitsAccepted(
  { server, alice }: Arena,
  message: Uint8Array,
  units: number,
  count = 1,
) {
  const { socket } = await connect(server, alice);
  const startedAt = performance.now();
  while (socket.socket.readyState === socket.socket.OPEN) {
    await new Promise((resolve) => socket.socket.send(message, () => setImmediate(resolve)));
  }
  await socket.closed;
  const { reply = [], refusal = [] } = Object.groupBy(answersOf(socket), ({ event }) => event);
  assert(refusal[0].code === 'rate_limited' && refusal[0].details.retryAfterMs > 0);
  const earned = ((performance.now() - startedAt) / 1000) * DECLARED.FRAME_UNITS_PER_SECOND;
  return { accepted: (reply.length / count) * units, earned };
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
    async run(arena, burst) {
      const { MAX_FRAMES_PER_SOCKET_MESSAGE: most, FRAME_UNIT_BYTES, FRAME_UNIT_VALUES } = DECLARED;
      const floods = [
        [pack(Array(most).fill(PING)), most, most],
        [padded(PING, 120 * FRAME_UNIT_BYTES), 120],
        [pack([{ ...PING, more: Array(120 * FRAME_UNIT_VALUES).fill(0) }]), 120],
      ] as const;
      for (const [message, units, count] of floods) {
        const { accepted, earned } = await unitsAccepted(arena, message, units, count);
        assert(
          accepted > 0.9 * burst && accepted <= burst + earned,
          `It accepted ${accepted} units`,
        );
      }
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

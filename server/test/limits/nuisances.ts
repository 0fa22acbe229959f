/**
 * Ways in which a few can burden a server. Each prepares, and returns the burden itself. `share`
 * is 1 in the benchmark and a small part of that in the tests.
 */
import assert from 'node:assert/strict';
import { setImmediate as nextTurn, setTimeout as pause } from 'node:timers/promises';
import { searchContacts } from '@bulkhead/protocol/directory';
import { sendControl, sendMessage } from '@bulkhead/protocol/frames';
import { pack } from '@bulkhead/protocol/framing';
import { lookUpPeople } from '@bulkhead/protocol/people';
import type { WebSocket } from 'ws';
import { between, connect, envelopesFor, headerFor, setMembers } from '../messaging/office.ts';
import { RawSocket } from '../socket/rawSocket.ts';
import type { Arena } from './arena.ts';
import { DECLARED } from './declared.ts';
import { addColleagues } from './fill.ts';
import { outcome, times } from './trial.ts';

export type Nuisance = (arena: Arena, share: number) => Promise<() => Promise<unknown>>;

const LASTS_MS = 5000;
const SLOW_READERS = 100;
const RECONNECTING = 5000;

const lasting = (share: number) => AbortSignal.timeout(Math.max(400, share * LASTS_MS));
const membersFor = (share: number) => Math.ceil(share * (DECLARED.MAX_CHAT_MEMBERS - 1));

/** Alice sends as fast as her socket drains, heeds no refusal, and reconnects when cut off. */
const flooding =
  ({ server, alice }: Arena, share: number, send: (socket: WebSocket) => void) =>
  async () => {
    for (const signal = lasting(share); !signal.aborted; await nextTurn()) {
      const { socket } = alice.socket;
      if (socket.readyState !== socket.OPEN) await outcome(connect(server, alice));
      else if (socket.bufferedAmount > 0) await pause(1);
      else send(socket);
    }
  };

const request = (event: string, fields: object) => ({ event, ref: 0, ...fields });

export const NUISANCES: Record<string, Nuisance> = {
  /** Each has more than a window of mail waiting, connects, and then reads nothing. */
  async 'slow-readers'(arena, share) {
    const { server, alice } = arena;
    const readers = await addColleagues(arena, share * SLOW_READERS);
    const { MAIL_WINDOW_BYTES, MAX_CIPHERTEXT_BYTES } = DECLARED;
    const sendMore = async (reader) =>
      alice.socket.request(sendControl, {
        envelopes: envelopesFor([reader], MAX_CIPHERTEXT_BYTES),
      });
    for (const reader of readers) {
      await server.advance(1000);
      await Promise.all(
        times((2 * MAIL_WINDOW_BYTES) / MAX_CIPHERTEXT_BYTES, () => sendMore(reader)),
      );
    }
    return async () => {
      for (const { token } of readers) {
        const raw = await RawSocket.connect(server.url, token);
        raw.socket.pause();
        arena.afterwards(() => raw.close());
      }
      for (let turn = 0, signal = lasting(share); !signal.aborted; await pause(10)) {
        await sendMore(readers[turn++ % readers.length]);
      }
    };
  },

  async 'direct-flood'(arena, share) {
    const [victim] = await addColleagues(arena, 1);
    const fields = { envelopes: envelopesFor([victim]), attachmentIds: [] };
    const chatId = between(arena.alice, victim);
    const message = () => request(sendMessage.event, { ...fields, header: headerFor(chatId) });
    return flooding(arena, share, (socket) => socket.send(pack(times(100, message))));
  },

  async 'group-flood'(arena, share) {
    const members = await addColleagues(arena, membersFor(share));
    const roster = await setMembers(arena.alice, [arena.alice, ...members]);
    const fields = { envelopes: envelopesFor(members), attachmentIds: [] };
    const message = () => request(sendMessage.event, { ...fields, header: headerFor(roster) });
    return flooding(arena, share, (socket) => socket.send(pack(times(20, message))));
  },

  /** The most values that a message may hold, each of which becomes an object. */
  async 'junk-flood'(arena, share) {
    const more = Array(DECLARED.MAX_VALUES_PER_SOCKET_MESSAGE - 10).fill({});
    const message = pack([request('ping', { more })]);
    return flooding(arena, share, (socket) => socket.send(message));
  },

  /** The WebSocket's own pings, which the library answers. */
  'ping-flood': async (arena, share) =>
    flooding(arena, share, (socket) => times(1000, () => socket.ping())),

  async 'http-flood'(arena, share) {
    const userIds = (await addColleagues(arena, membersFor(share))).map(({ userId }) => userId);
    const ask = (index: number) =>
      index % 2
        ? arena.alice.fetch(lookUpPeople, { body: { userIds } })
        : arena.alice.fetch(searchContacts, { body: { chosenIds: userIds } });
    return async () => {
      const signal = lasting(share);
      const callers = times(share * 2 * DECLARED.MAX_REQUESTS_IN_PROGRESS, async (index) => {
        while (!signal.aborted) await (await ask(index)).arrayBuffer();
      });
      await Promise.all(callers);
    };
  },

  /** All dial in the same instant, and each has mail waiting. None may be turned away. */
  async reconnection(arena, share) {
    const { server, alice } = arena;
    const devices = await addColleagues(arena, share * RECONNECTING);
    for (let start = 0; start < devices.length; start += 1000) {
      const envelopes = envelopesFor(devices.slice(start, start + 1000));
      await alice.socket.request(sendControl, { envelopes });
    }
    return () =>
      Promise.all(
        devices.map(async (device) => {
          const { socket } = await connect(server, device);
          arena.afterwards(() => socket.close());
          assert.equal(socket.mail.length, 1);
          await socket.acknowledgeAll();
        }),
      );
  },
};

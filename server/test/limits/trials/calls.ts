import assert from 'node:assert/strict';
import * as calls from '@bulkhead/protocol/calls';
import { newId } from '../../../src/secrets.ts';
import { connect, messageIdsOf, sendDirect } from '../../messaging/office.ts';
import type { SeededDevice } from '../../support/seed.ts';
import type { Arena } from '../arena.ts';
import { addColleagues } from '../fill.ts';
import { DECLARED } from '../declared.ts';
import { counted, sized, times, type Trials } from '../trial.ts';

const idsOf = (people: SeededDevice[]) => people.map(({ userId }) => userId);

async function callBob({ alice, bob }: Arena): Promise<string> {
  const callId = newId();
  await alice.socket.request(calls.inviteToCall, { callId, chatId: null, userIds: [bob.userId] });
  await bob.socket.request(calls.acceptCall, { callId });
  return callId;
}

async function fillCallHistory(
  { server }: Arena,
  { workspaceId, userId }: SeededDevice,
  count: number,
) {
  const peerIds = times(DECLARED.MAX_CALL_GUESTS, () => newId());
  const facts = { version: 1, chatId: null, mode: 'conference', direction: 'incoming', peerIds };
  await server.services.database.write(workspaceId, ({ db, now }) => {
    const rows = times(count, () => newId()).map((callId) => {
      const record = { ...facts, callId, outcome: 'missed', startedAt: now, durationMs: 0 };
      return { workspaceId, userId, callId, savedAt: now, record: JSON.stringify(record) };
    });
    return db.insertInto('callHistory').values(rows).execute();
  });
}

export const callTrials: Trials = {
  MAX_CALL_PEOPLE: counted('call_full', async (arena, count) => {
    const userIds = idsOf(await addColleagues(arena, count + 20));
    const callId = await callBob(arena);
    const add = (more: number) =>
      arena.alice.socket.request(calls.addToCall, { callId, userIds: userIds.splice(0, more) });
    await add(count - 2);
    return add;
  }),
  MAX_CALL_GUESTS: counted('call_full', async (arena, count) => {
    const guests = await addColleagues(arena, count + 20);
    const callId = await callBob(arena);
    const add = (people: SeededDevice[]) =>
      arena.alice.socket.request(calls.addToCall, { callId, userIds: idsOf(people) });
    for (const guest of guests.splice(0, count - 2)) {
      await add([guest]);
      const { socket } = await connect(arena.server, guest);
      await socket.request(calls.acceptCall, { callId });
      await socket.request(calls.endCall, { callId });
      await socket.close();
      for (const host of [arena.alice, arena.bob])
        await host.socket.request(calls.syncCalls, { callId });
    }
    return (more) => add(guests.splice(0, more));
  }),
  MAX_SEALED_SIGNAL_BYTES: sized(
    'invalid_request',
    ({ alice, bob: { userId, deviceId } }, size, callId) =>
      alice.socket.request(calls.sendCallSignal, {
        callId,
        userId,
        deviceId,
        ciphertext: new Uint8Array(size),
      }),
    { prepare: callBob },
  ),
  CALL_HISTORY_LENGTH: {
    async run(arena, limit) {
      await fillCallHistory(arena, arena.alice, 2 * limit);
      const { records } = await arena.alice.socket.request(calls.readCallHistory, { since: 0 });
      assert.equal(records.length, limit);
    },
  },
  /** A full history is the largest answer that a small request can ask for. */
  MAX_UNREAD_BYTES: {
    async run(arena, limit) {
      const { server, alice, bob } = arena;
      await fillCallHistory(arena, bob, DECLARED.CALL_HISTORY_LENGTH);
      const ask = () => bob.socket.request(calls.readCallHistory, { since: 0 });
      const answerBytes = JSON.stringify(await ask()).length;
      const askUnread = (bytes: number) => {
        bob.socket.socket.pause();
        return Promise.all(times(Math.floor(bytes / answerBytes), ask));
      };
      const withinLimit = askUnread(limit);
      const { messageId } = await sendDirect(alice, bob);
      bob.socket.socket.resume();
      await withinLimit;

      // A socket that reads nothing learns that it was closed only when it writes.
      const probing = setInterval(() => bob.socket.socket.ping(), 50);
      arena.afterwards(() => clearInterval(probing));
      await assert.rejects(askUnread(100 * limit));
      assert.deepEqual(messageIdsOf(await connect(server, bob)), [messageId]);
    },
  },
};

import { inviteToCall } from '@bulkhead/protocol/calls';
import { directChatIdOf } from '@bulkhead/protocol/chatId';
import { CALL_HISTORY_LIFETIME_MS, CALL_INVITE_RATE } from '@bulkhead/protocol/limits/calls';
import { DEFAULT_POLICY } from '@bulkhead/protocol/workspace';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { readTicket } from '../../src/relay/credentials.ts';
import { newId } from '../../src/secrets.ts';
import { HOUR_MS, setMembers } from '../messaging/office.ts';
import { startTestServer, type TestServer } from '../support/server.ts';
import { conference, refusalOf, seatStates, seedCallers } from './callers.ts';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

/** Cat and Dan each reach Ann and Bob, and not each other. Eve reaches nobody. */
const firm = (policy = {}) =>
  seedCallers(server, {
    groups: { buyers: ['ann', 'bob', 'cat'], sellers: ['ann', 'bob', 'dan'], audit: ['eve'] },
    policy,
  });

const dial = (caller, callId, { userId }) =>
  caller.socket.request(inviteToCall, { callId, chatId: null, userIds: [userId] });

const rowsOf = async ({ id }, ...tables) => {
  const { read } = server.services.database;
  const queries = tables.map((table) =>
    read.selectFrom(table).selectAll().where('workspaceId', '=', id),
  );
  return (await Promise.all(queries.map((query) => query.execute()))).flat();
};

describe('walls', () => {
  test('a forbidden person or call gets the same answer as an invented one', async () => {
    const { ann, bob, eve } = await firm();
    const callId = await conference(ann, [bob]);
    const nobody = { userId: newId(), deviceId: newId() };
    const ask = (id, person) => [
      refusalOf(eve.invite([person])),
      refusalOf(eve.accept(id)),
      refusalOf(eve.add(id, [person])),
      refusalOf(eve.signal(id, person)),
      refusalOf(eve.end(id)),
    ];
    const answers = await Promise.all(ask(callId, ann));
    expect(answers).toEqual(await Promise.all(ask(newId(), nobody)));
    expect(answers.slice(0, 4)).toMatchObject(Array(4).fill({ code: 'forbidden' }));
    expect(await seatStates(ann, callId)).toEqual(['joined', 'joined']);
  });

  test('every pair needs reach, at invite, add and join', async () => {
    const { ann, bob, cat, dan } = await firm();
    expect(await refusalOf(ann.invite([cat, dan]))).toMatchObject({ code: 'members_in_conflict' });
    const callId = await conference(ann, [bob, cat]);
    expect(await refusalOf(ann.add(callId, [dan]))).toMatchObject({ code: 'members_in_conflict' });
    await cat.end(callId);
    await ann.add(callId, [dan]);
    expect(await refusalOf(cat.accept(callId))).toMatchObject({ code: 'forbidden' });
  });

  test('people on two sides of a wall who were in one call in turn never learn of each other', async () => {
    const { ann, bob, cat, dan } = await firm();
    const callId = await conference(ann, [bob]);
    await ann.add(callId, [cat]);
    await cat.decline(callId);
    await ann.add(callId, [dan]);
    await dan.accept(callId);
    await Promise.all([ann.end(callId), bob.end(callId)]);
    expect(await ann.history()).toMatchObject([{ peerIds: [bob.userId, cat.userId, dan.userId] }]);
    expect(await cat.history()).toHaveLength(1);
    expect(await dan.history()).toHaveLength(1);
    expect(JSON.stringify(cat.socket.frames)).not.toContain(dan.userId);
    expect(JSON.stringify(dan.socket.frames)).not.toContain(cat.userId);
  });

  test('someone who has left and someone who was busy are not shown to each other across a wall', async () => {
    const { ann, bob, cat, dan, fay } = await seedCallers(server, {
      groups: { buyers: ['ann', 'bob', 'cat'], sellers: ['ann', 'bob', 'dan', 'fay'] },
    });
    await conference(dan, [fay]);
    const callId = await conference(ann, [bob, cat]);
    await cat.end(callId);
    await ann.add(callId, [dan]);
    expect(await seatStates(ann, callId)).toEqual(['joined', 'joined', 'left', 'busy']);
    expect(await seatStates(cat, callId)).toEqual(['joined', 'joined', 'left']);
    expect(await seatStates(dan, callId)).toEqual(['joined', 'joined', 'busy']);
    await ann.end(callId);
    expect(await cat.history()).toMatchObject([{ peerIds: [ann.userId, bob.userId] }]);
    expect(await dan.history()).toMatchObject([{ peerIds: [ann.userId, bob.userId] }]);
    expect(JSON.stringify(cat.socket.frames)).not.toContain(dan.userId);
    expect(JSON.stringify(dan.socket.frames)).not.toContain(cat.userId);
  });

  test('dialling under one id in turn does not join two sides of a wall at the relay', async () => {
    const { ann, bob, cat, dan } = await firm();
    const callId = newId();
    const ticketOf = ({ relay }) => readTicket(relay.username)!.call;
    const buyers = ticketOf(await dial(cat, callId, ann));
    expect(ticketOf(await ann.accept(callId))).toBe(buyers);
    await cat.end(callId);
    server.clock.advance(1);
    expect(ticketOf(await dial(dan, callId, bob))).not.toBe(buyers);
  });

  test('naming a direct chat does not reveal that someone out of reach is suspended', async () => {
    const { ann, bob, eve, workspace } = await firm();
    await workspace.change({ type: 'person.update', id: eve.userId, status: 'suspended' });
    for (const person of [eve, { userId: newId() }]) {
      const chatId = directChatIdOf(ann.userId, person.userId);
      for (const people of [[person, bob], [bob]]) {
        expect(await refusalOf(ann.invite(people, chatId))).toMatchObject({ code: 'forbidden' });
      }
    }
  });

  test('a suspended member of a group chat is passed over only by those on their side of a wall', async () => {
    const { ann, bob, cat, workspace } = await firm();
    const members = [ann, bob, cat].map(({ device }) => device);
    const { chatId } = await setMembers({ ...ann.device, socket: ann.socket }, members);
    await workspace.change({ type: 'person.update', id: cat.userId, status: 'suspended' });
    await ann.end(await ann.invite([bob, cat], chatId));
    await workspace.change({ type: 'group.delete', groupId: workspace.groupIds.buyers });
    expect(await refusalOf(ann.invite([bob, cat], chatId))).toMatchObject({ code: 'forbidden' });
  });

  test('someone added to a call is not told its chat', async () => {
    const { ann, bob, cat } = await firm();
    const chatId = directChatIdOf(ann.userId, bob.userId);
    const callId = await ann.invite([bob], chatId);
    await ann.add(callId, [cat]);
    expect((await bob.accept(callId)).call.record).toMatchObject({ chatId, mode: 'conference' });
    expect((await cat.accept(callId)).call.record).toMatchObject({ chatId: null });
  });

  test('the person who is moved is out by the time the change is acknowledged, even the starter', async () => {
    const { ann, bob, cat, workspace } = await firm();
    const callId = await conference(cat, [ann, bob]);
    await workspace.change({
      type: 'group.unassign',
      groupId: workspace.groupIds.buyers,
      userIds: [cat.userId],
    });
    expect(await refusalOf(cat.signal(callId, ann))).toMatchObject({ code: 'forbidden' });
    expect(await seatStates(ann, callId)).toEqual(['joined', 'joined']);
    expect(cat.stateOf(callId)).toMatchObject({ open: false, seats: [{ state: 'removed' }] });
  });
});

describe('history', () => {
  test('metadata mode none leaves no row once a call is over', async () => {
    const { ann, bob, workspace } = await firm({ metadataMode: 'none' });
    const callId = await conference(ann, [bob]);
    await ann.end(callId);
    expect(await rowsOf(workspace, 'liveCalls', 'liveCallSeats', 'callHistory')).toEqual([]);
    expect(JSON.stringify(await rowsOf(workspace, 'allowances'))).not.toContain(ann.userId);
    expect(server.logs.join()).not.toContain(callId);
    await server.advance(CALL_INVITE_RATE.perMs + HOUR_MS);
    expect(await rowsOf(workspace, 'allowances')).toEqual([]);
  });

  test('tightening to none erases it, and so does removing a person', async () => {
    const { ann, bob, workspace } = await firm({ metadataMode: 'minimal' });
    await ann.end(await conference(ann, [bob]));
    await workspace.change({ type: 'person.update', id: bob.userId, status: 'removed' });
    expect(await rowsOf(workspace, 'callHistory')).toMatchObject([{ userId: ann.userId }]);
    await workspace.change({
      type: 'policy.set',
      policy: { ...DEFAULT_POLICY, metadataMode: 'none' },
    });
    expect(await rowsOf(workspace, 'callHistory')).toEqual([]);
  });

  test("a colleague cannot replace a record by using its call's id again", async () => {
    const { ann, bob, cat } = await firm();
    const callId = await conference(ann, [bob]);
    await ann.end(callId);
    const before = await bob.history();
    server.clock.advance(1);
    const direct = await refusalOf(dial(ann, callId, bob));
    await ann.end(callId);
    await dial(ann, callId, cat);
    const added = await refusalOf(ann.add(callId, [bob]));
    await ann.end(callId);
    expect(await bob.history()).toEqual(before);
    expect([direct, added]).toMatchObject(Array(2).fill({ code: 'forbidden' }));
  });

  test('someone who lost their seat, and so has a record, can be added to that call again', async () => {
    const { ann, bob, cat, dan } = await firm();
    const callId = await conference(ann, [bob, cat]);
    await cat.end(callId);
    await ann.add(callId, [dan]);
    await dan.decline(callId);
    expect(await cat.history()).toHaveLength(1);
    await ann.add(callId, [cat]);
    expect(await seatStates(cat, callId)).toEqual(['joined', 'joined', 'invited']);
  });

  test('it expires', async () => {
    const { ann, bob, workspace } = await firm();
    await ann.end(await conference(ann, [bob]));
    expect(await rowsOf(workspace, 'callHistory')).toHaveLength(2);
    await server.advance(CALL_HISTORY_LIFETIME_MS + 1000);
    expect(await rowsOf(workspace, 'callHistory')).toEqual([]);
  });
});

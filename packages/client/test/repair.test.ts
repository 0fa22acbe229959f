import { resendMessage } from '@bulkhead/protocol/frames';
import type { Frame } from '@bulkhead/protocol/framing';
import type { MessageHeader } from '@bulkhead/protocol/mail';
import { describe, expect, it } from 'vitest';
import { sessionRecords } from '../src/sessions/sessions.ts';
import { type TestDevice, when } from './support/device.ts';
import { storeHolds } from './support/inspect.ts';
import { setUp } from './support/setUp.ts';

const damaged = (frame: Frame): Frame => {
  const ciphertext = Uint8Array.from(frame.ciphertext as Uint8Array);
  ciphertext[ciphertext.length - 1]! ^= 1;
  return { ...frame, ciphertext };
};

const isFirstTry = (frame: Frame) =>
  frame.event === 'message.send' && (frame.header as MessageHeader).attempt === 0;

const placeholder = (device: TestDevice, chatId: string) =>
  device.sees(chatId, ({ content }) => content.type === 'undecryptable');

/** A chat whose ratchet has turned several times since the session state that Bob is put back to. */
async function rolledBack() {
  const world = await setUp({ groups: { Team: ['alice', 'bob'] } });
  const { alice, bob } = world;
  const chatId = await alice.directWith(bob);
  await bob.directWith(alice);
  const exchange = async (round: number) => {
    await alice.say(chatId, `ask ${round}`);
    await bob.sees(chatId, `ask ${round}`);
    await bob.say(chatId, `answer ${round}`);
    await alice.sees(chatId, `answer ${round}`);
  };
  await exchange(1);
  const old = (await bob.store().get(sessionRecords, alice.deviceId))!;
  await exchange(2);
  await exchange(3);
  bob.wire.setOnline(false);
  await bob.store().transact((transaction) => transaction.put(sessionRecords, alice.deviceId, old));
  await bob.restart();
  return { ...world, chatId };
}

describe('a broken session', () => {
  it('shows placeholders, heals, and puts the resent messages in their places', async () => {
    const { alice, bob, chatId } = await rolledBack();
    for (const text of ['lost 1', 'lost 2']) await alice.say(chatId, text);
    alice.wire.setOnline(false);
    bob.wire.setOnline(true);
    await placeholder(bob, chatId);

    alice.wire.setOnline(true);
    await alice.say(chatId, 'later');
    for (const text of ['lost 1', 'lost 2', 'later']) await bob.sees(chatId, text);
    expect((await bob.texts(chatId)).slice(-3)).toEqual(['lost 1', 'lost 2', 'later']);
    expect(await bob.texts(chatId)).toEqual(await alice.texts(chatId));
  });

  it('does not bring back a message that was deleted in the meantime', async () => {
    const { alice, bob, chatId } = await rolledBack();
    const { key } = await alice.say(chatId, 'withdrawn');
    alice.wire.setOnline(false);
    bob.wire.setOnline(true);
    await placeholder(bob, chatId);
    await alice.chats.deleteForEveryone(key);
    alice.wire.setOnline(true);

    await alice.say(chatId, 'later');
    await bob.sees(chatId, 'later');
    await bob.sees(chatId, ({ content }) => content.type === 'deleted');
    expect(await storeHolds(bob, 'withdrawn')).toBe(false);
  });

  it('is repaired even when the report of the failure is lost', async () => {
    const { alice, bob, chatId } = await rolledBack();
    await alice.say(chatId, 'lost');
    bob.wire.outbound = (frame) => (frame.event === 'message.ack' ? [] : [frame]);
    bob.wire.setOnline(true);
    await placeholder(bob, chatId);
    bob.wire.outbound = null;
    await bob.restart();
    await bob.sees(chatId, 'lost');
  });
});

it('repairs a message whose failure is reported before its send is answered', async () => {
  const { alice, bob } = await setUp({ groups: { Team: ['alice', 'bob'] } });
  const chatId = await alice.directWith(bob);
  let sendRef: unknown;
  let reply!: Frame;
  alice.wire.outbound = (frame) => {
    if (frame.event === 'message.send') sendRef = frame.ref;
    // Her acknowledgement shows that she has queued the repair.
    if (frame.event === 'message.ack' && reply) setTimeout(() => alice.wire.inject(reply), 200);
    return [frame];
  };
  alice.wire.inbound = (frame) => {
    if (sendRef === undefined || frame.ref !== sendRef) return [frame];
    reply = frame;
    return [];
  };
  bob.wire.inbound = (frame) => [isFirstTry(frame) ? damaged(frame) : frame];
  await alice.chats.send(chatId, { text: 'overtaken' });
  await bob.sees(chatId, 'overtaken');
});

it('sends new messages while a repair is held up', async () => {
  const { alice, bob } = await setUp({ groups: { Team: ['alice', 'bob'] } });
  const chatId = await alice.directWith(bob);
  const attempted = Promise.withResolvers();
  alice.wire.outbound = (frame) => {
    if (frame.event !== resendMessage.event) return [frame];
    attempted.resolve(null);
    return [];
  };
  bob.wire.inbound = (frame) => [isFirstTry(frame) ? damaged(frame) : frame];
  await alice.say(chatId, 'unreadable');
  await attempted.promise;
  bob.wire.inbound = null;
  await alice.say(chatId, 'not held up');
  await bob.sees(chatId, 'not held up');
});

it.each(['direct', 'group'])(
  "repairs my other device's copy after a wall has closed the %s chat to me",
  async (type) => {
    const { alice, bob, world, workspace } = await setUp({ groups: { Team: ['alice', 'bob'] } });
    const tablet = await world.link(alice);
    const chatId = await (type === 'direct'
      ? alice.directWith(bob)
      : alice.chats.createGroup('Deal', [bob.userId]));
    await alice.say(chatId, 'first');
    await tablet.sees(chatId, 'first');
    tablet.wire.setOnline(false);
    await alice.say(chatId, 'my own words');
    const groupId = workspace.groupIds.Team;
    await workspace.change({ type: 'group.unassign', groupId, userIds: [alice.userId] });
    await when(alice.chats.detail(chatId), (chat) => chat?.readOnly);

    tablet.wire.inbound = (frame) => [isFirstTry(frame) ? damaged(frame) : frame];
    tablet.wire.setOnline(true);
    await tablet.sees(chatId, 'my own words');
  },
);

it('changes no session for a damaged first message, so the intact one still opens', async () => {
  const { alice, bob } = await setUp({ groups: { Team: ['alice', 'bob'] } });
  const chatId = await alice.directWith(bob);
  let intact!: Frame;
  bob.wire.outbound = (frame) => (frame.event === 'message.ack' ? [] : [frame]);
  bob.wire.inbound = (frame) => [
    frame.event === 'message.send' ? damaged((intact = frame)) : frame,
  ];
  await alice.say(chatId, 'first');
  await placeholder(bob, chatId);
  expect(await bob.store().get(sessionRecords, alice.deviceId)).toBeUndefined();

  bob.wire.inbound = null;
  bob.wire.outbound = null;
  alice.wire.setOnline(false);
  await bob.restart();
  await bob.online();
  bob.wire.inject({ ...intact, seq: Number(intact.seq) + 1_000_000 });
  await bob.sees(chatId, 'first');
  expect(await bob.messages(chatId)).toHaveLength(1);
  expect(bob.chats.list.get()[0]!.unread).toBe(1);
});

/** Frames that a real exchange produced, made absurd: to a device, and to the server. */
import * as calls from '@bulkhead/protocol/calls';
import { isRefusal } from '@bulkhead/protocol/errors';
import { liveEvent } from '@bulkhead/protocol/frames';
import { type Frame, pack, unpackFrames, unpackRequests } from '@bulkhead/protocol/framing';
import { MAX_SOCKET_MESSAGE_BYTES } from '@bulkhead/protocol/limits/messages';
import { mailItem } from '@bulkhead/protocol/mail';
import { restoreMessage } from '@bulkhead/protocol/restore';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { mailboxState } from '../../src/inbox/inbox.ts';
import { connect, isOut } from '../calls/phones.ts';
import type { TestDevice } from '../support/device.ts';
import { withAlteredApp } from './alteredApp.ts';
import { expectUnharmed } from './bystander.ts';
import { absurd, damaged, runs, SEED } from './generators.ts';

/** What Bob's device hears and says while two colleagues use most of the product. */
async function recordTraffic(bob: TestDevice, carol: TestDevice) {
  const [heard, said]: [Frame[], Frame[]] = [[], []];
  bob.wire.inbound = (frame) => (frame.event !== 'reply' && heard.push(frame), [frame]);
  bob.wire.outbound = (frame) => (said.push(frame), [frame]);
  const group = await bob.chats.createGroup('Matter 7', [carol.userId]);
  await bob.chats.setRetention(group, 3600);
  await carol.sees(group, ({ content }) => content.type === 'notice');
  await carol.chats.deleteForEveryone((await carol.say(group, 'first')).key);
  await carol.say(group, 'second');
  await bob.sees(group, 'second');
  await bob.chats.markRead(group);
  const { key } = await bob.say(group, 'third');
  await bob.sees(group, ({ state }) => state === 'delivered');
  await bob.chats.deleteForEveryone(key);
  await connect(bob, [carol], group);
  bob.engine.calls.hangUp();
  await isOut(carol);
  bob.wire.inbound = bob.wire.outbound = null;
  const direct = await bob.directWith(carol);
  const ids = [bob, carol].flatMap(({ userId, deviceId }) => [userId, deviceId]);
  return { heard, said, known: [...ids, ...key.split('.'), group, direct, `b.${bob.userId}`] };
}

/** Either end closes the socket on bytes that do not decode, which has a property of its own. */
function isDecodable(frame: Frame): boolean {
  try {
    const bytes = pack([frame]);
    return bytes.length < MAX_SOCKET_MESSAGE_BYTES / 2 && unpackRequests(bytes).values > 0;
  } catch {
    return false;
  }
}

/** Each kind equally often, with everything but `kept` open to change. */
function absurdFrames(frames: Frame[], known: string[], kept: string[]) {
  const kinds = [...Map.groupBy(frames, ({ event }) => event).values()];
  return fc
    .constantFrom(...kinds)
    .chain((kind) => fc.constantFrom(...kind))
    .chain((frame) => {
      const open = Object.entries(frame).filter(
        ([name]) => name !== 'event' && !kept.includes(name),
      );
      return absurd([Object.fromEntries(open)], known).map((changed): Frame => ({
        ...frame,
        ...changed,
        event: frame.event,
      }));
    })
    .filter(isDecodable);
}

test(`no frame from the server makes a device fail (SEED=${SEED})`, async () => {
  const { bob, carol } = await withAlteredApp();
  const { heard, known } = await recordTraffic(bob, carol);
  const schemas = [mailItem, liveEvent, calls.callEvent];
  await fc.assert(
    fc.property(fc.constantFrom(...heard.map((frame) => pack([frame]))).chain(damaged), (bytes) => {
      try {
        for (const frame of unpackFrames(bytes))
          for (const schema of schemas) schema.safeParse(frame);
      } catch (error) {
        expect(error).toSatisfy((thrown) => isRefusal(thrown, 'invalid_request'));
      }
    }),
    runs(3000),
  );

  // Time and a mailbox's order are the server's to set, so lying about them only stops delivery.
  const frames = await fc.sample(absurdFrames(heard, known, ['seq', 'at']), runs(600));
  let seq = Math.max(...heard.map((frame) => Number(frame.seq ?? 0)));
  bob.wire.inbound = (frame) => ('seq' in frame ? [] : [frame]);
  bob.wire.outbound = (frame) => [
    frame.event === 'message.ack' ? { ...frame, cursor: 0, failed: [] } : frame,
  ];
  for (const [index, frame] of frames.entries()) {
    bob.wire.inject('seq' in frame ? { ...frame, seq: ++seq } : frame);
    if (index % 200 !== 199 && index !== frames.length - 1) continue;
    await expect.poll(async () => (await bob.store().get(mailboxState, 'state'))?.cursor).toBe(seq);
  }
  const wellFormed = frames.filter((frame) =>
    schemas.some((schema) => schema.safeParse(frame).success),
  );
  expect(wellFormed.length).toBeGreaterThan(frames.length / 4);

  bob.wire.inbound = bob.wire.outbound = null;
  await bob.restart();
  const direct = await bob.directWith(carol);
  await bob.say(direct, 'alive');
  await carol.sees(direct, 'alive');
});

test(`no frame from a colleague makes the server or a device fail (SEED=${SEED})`, async () => {
  const { server, mallory, bob, carol, request } = await withAlteredApp();
  const { said, known } = await recordTraffic(bob, carol);
  const { workspaceId } = mallory;
  await server.services.database.write(workspaceId, ({ db, now }) =>
    db
      .insertInto('restores')
      .values({ workspaceId, backedUpAt: 0, restoredAt: now, held: 0 })
      .execute(),
  );
  const chatId = await bob.chats.openDirect({ id: mallory.userId, displayName: '' });
  const callId = 'C'.repeat(22);
  const sent = said.findLast(({ event }) => event === 'message.send')!;
  const header = { ...sent.header!, chatId, rosterHash: null, senderHead: mallory.chain.hashes[0] };
  const envelopes = [[bob.deviceId, new Uint8Array(100)]];
  const sentAt = server.clock.now() - 1000;
  const own: Frame[] = [
    { ...sent, header, envelopes },
    { event: restoreMessage.event, header, envelopes, sentAt, order: sentAt * 1000 },
    { event: calls.inviteToCall.event, callId, chatId, userIds: [bob.userId] },
    { event: calls.addToCall.event, callId, userIds: [carol.userId] },
    { event: calls.declineCall.event, callId, stay: 1 },
    {
      event: calls.sendCallSignal.event,
      callId,
      userId: bob.userId,
      deviceId: bob.deviceId,
      ciphertext: new Uint8Array(100),
    },
    { event: calls.readCallHistory.event, since: 0 },
  ];
  const ids = [...known, chatId, callId, mallory.userId, mallory.deviceId];
  const fresh = fc.stringMatching(/^[a-z]{22}$/);
  const frames = fc
    .tuple(absurdFrames([...said, ...own, ...own], ids, ['ref']), fresh)
    .map(([frame, messageId]) =>
      frame.header instanceof Object ? { ...frame, header: { ...frame.header, messageId } } : frame,
    );
  let accepted = 0;
  for (const { ref, ...frame } of await fc.sample(frames, runs(500))) {
    accepted += Number(await request(frame as never, frame as never));
  }
  expect(accepted).toBeGreaterThan(runs(500).numRuns / 20);
  await expectUnharmed(bob, carol);
});

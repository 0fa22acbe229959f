import { randomInt } from 'node:crypto';
import { pack, type Frame } from '@bulkhead/protocol/framing';
import { messagePayload } from '@bulkhead/protocol/payloads';
import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { setUp } from './support/setUp.ts';

const seed = Number(process.env.SEED ?? randomInt(2 ** 31));
const anything = fc.anything({ withTypedArray: true, maxDepth: 4 });

/** The value with one field, at any depth, replaced by something else. */
function mutationsOf(value: unknown): fc.Arbitrary<unknown> {
  if (value === null || typeof value !== 'object' || value instanceof Uint8Array) return anything;
  const fields = Object.entries(value);
  if (fields.length === 0) return anything;
  return fc
    .constantFrom(...fields)
    .chain(([name, field]) => mutationsOf(field).map((changed) => ({ ...value, [name]: changed })));
}

it(`survives whatever a colleague's device encrypts to it (SEED=${seed})`, async () => {
  const { mallory, bob } = await setUp({ groups: { Team: ['mallory', 'bob'] } });
  const chatId = await mallory.chats.createGroup('Matter 7', [bob.userId]);
  const id = 'A'.repeat(22);
  const key = new Uint8Array(32);
  const valid = messagePayload.parse({
    type: 'text',
    text: 'noise',
    replyTo: { senderId: id, messageId: id },
    title: { text: 'Name', setAt: 1 },
    attachment: {
      storageKey: id,
      fileKey: key,
      sha256: key,
      name: 'a',
      mimeType: '',
      sizeBytes: 1,
    },
  });
  const plaintexts = await fc.sample(
    fc.oneof(fc.uint8Array({ maxLength: 200 }), anything.map(pack), mutationsOf(valid).map(pack)),
    { seed, numRuns: 150 },
  );
  plaintexts.push(new Uint8Array(200).fill(0x91), Uint8Array.of(0xdd, 0xff, 0xff, 0xff, 0xff));

  // Mallory's own primitives put each of these in place of the padded message.
  const { aeadEncrypt } = mallory.platform.primitives;
  const queue = plaintexts.filter(({ length }) => length < 20_000);
  const count = queue.length;
  Object.assign(mallory.platform.primitives, {
    aeadEncrypt: (...[secret, nonce, plaintext, bound]: Parameters<typeof aeadEncrypt>) => {
      const isMessage = plaintext.length === 256 && Buffer.from(plaintext).includes('replace me');
      const sent = isMessage ? Uint8Array.of(...queue.pop()!, 0x80) : plaintext;
      return aeadEncrypt(secret, nonce, sent, bound);
    },
  });
  for (let sent = 0; sent < count; sent++) await mallory.chats.send(chatId, { text: 'replace me' });
  await mallory.say(chatId, 'still there?');

  await bob.sees(chatId, 'still there?');
  expect(queue).toEqual([]);
  expect(await bob.texts(chatId)).not.toContain('replace me');
  expect((await bob.say(chatId, 'yes')).state).not.toBe('failed');
});

it(`survives damaged copies of every frame that it is sent (SEED=${seed})`, async () => {
  const { alice, bob, carol } = await setUp({ groups: { Team: ['alice', 'bob', 'carol'] } });
  const seen: Frame[] = [];
  bob.wire.inbound = (frame) => (frame.event !== 'reply' && seen.push(frame), [frame]);
  const group = await alice.chats.createGroup('Matter 7', [bob.userId, carol.userId]);
  await alice.chats.setRetention(group, 3600);
  await alice.chats.deleteForEveryone((await alice.say(group, 'first')).key);
  await bob.sees(group, ({ content }) => content.type === 'deleted');
  await bob.say(group, 'second');
  await bob.sees(group, ({ state }) => state === 'delivered');
  bob.wire.inbound = null;

  const damaged = fc
    .constantFrom(...seen)
    .chain(({ event, seq, at, ...fields }) =>
      mutationsOf(fields).map((changed) => ({ ...(changed as object), event, at })),
    );
  let seq = Math.max(...seen.map((frame) => Number(frame.seq ?? 0))) + 1e6;
  bob.wire.outbound = (frame) => (frame.event === 'message.ack' ? [] : [frame]);
  for (const frame of await fc.sample(damaged, { seed, numRuns: 500 })) {
    bob.wire.inject({ ...frame, seq: ++seq });
    await bob.online();
  }
  const direct = await bob.directWith(carol);
  bob.wire.outbound = null;
  await bob.restart();
  await bob.say(direct, 'alive');
  await carol.sees(direct, 'alive');
});

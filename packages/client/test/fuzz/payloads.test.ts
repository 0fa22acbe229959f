/** A colleague's altered app, through the real server, encrypting whatever it likes. */
import { isCryptoError } from '@bulkhead/crypto';
import { isRefusal } from '@bulkhead/protocol/errors';
import { pack } from '@bulkhead/protocol/framing';
import { messagePayload } from '@bulkhead/protocol/payloads';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { messages } from '../../src/history/rows.ts';
import { type TestDevice, when } from '../support/device.ts';
import { setUp } from '../support/setUp.ts';
import { expectUnharmed } from './bystander.ts';
import { absurd, damaged, noise, runs, SEED } from './generators.ts';

const MARK = 'replace me';
const PADDING_MARKER = 0x80;

async function office() {
  const people = await setUp({ groups: { Team: ['mallory', 'bob', 'carol'] } });
  const { mallory, bob } = people;
  const chatId = await mallory.chats.createGroup('Matter 7', [bob.userId]);
  await bob.sees(chatId, ({ content }) => content.type === 'notice');
  return { ...people, chatId };
}

/** The device's own primitives encrypt the next of these in place of any plaintext with the mark. */
function substitute({ platform }: TestDevice, mark: string, plaintexts: Uint8Array[]): void {
  const { aeadEncrypt } = platform.primitives;
  platform.primitives.aeadEncrypt = (key, nonce, plaintext, bound) => {
    const next =
      plaintext.length === 256 && Buffer.from(plaintext).includes(mark) && plaintexts.pop();
    return aeadEncrypt(
      key,
      nonce,
      next ? Uint8Array.of(...next, PADDING_MARKER) : plaintext,
      bound,
    );
  };
}

function plaintextsLike(valid: object[], known: string[], count: number) {
  const packed = fc.constantFrom(...valid.map(pack));
  const plaintext = fc.oneof(
    { weight: 6, arbitrary: absurd(valid, known).map(pack) },
    { weight: 2, arbitrary: packed.chain(damaged) },
    { weight: 1, arbitrary: noise.map(pack) },
  );
  return fc.sample(
    plaintext.filter(({ length }) => length < 20_000),
    runs(count),
  );
}

test(`no payload harms its reader (SEED=${SEED})`, async () => {
  const { mallory, bob, carol, chatId } = await office();
  const [senderId = '', messageId = ''] = (await bob.say(chatId, 'quote me')).key.split('.');
  const key = new Uint8Array(32);
  const title = { text: 'Name', setAt: Date.now() + 1000 };
  const file = {
    storageKey: messageId,
    fileKey: key,
    sha256: key,
    name: 'a.png',
    mimeType: 'image/png',
  };
  const valid = [
    { type: 'text', text: 'noise', replyTo: { senderId, messageId }, title },
    { type: 'text', text: '', attachment: { ...file, sizeBytes: 1, width: 1, height: 1 } },
    { type: 'title', title },
    { type: 'capture' },
  ].map((payload) => messagePayload.parse(payload));
  const queue = await plaintextsLike(valid, [senderId, messageId, mallory.userId], 150);
  queue.push(new Uint8Array(200).fill(0x91), Uint8Array.of(0xdd, 0xff, 0xff, 0xff, 0xff));
  const count = queue.length;
  substitute(mallory, MARK, queue);
  for (let sent = 1; sent <= count; sent++) {
    await mallory.chats.send(chatId, { text: MARK });
    if (sent % 1000 === 0) await mallory.say(chatId, 'pause');
  }
  await mallory.say(chatId, 'still there?');
  await bob.sees(chatId, 'still there?');
  expect(queue).toEqual([]);

  const kept = (await bob.store().range(messages)).map(([, row]) => row);
  expect(kept.length).toBeGreaterThan(count / 10);
  for (const { key, content } of kept) {
    await bob.chats.message(key);
    if (content.type !== 'text' || !content.attachment) continue;
    const failure = await bob.engine.attachments.read(key).catch((error: unknown) => error);
    expect(isRefusal(failure) || isCryptoError(failure)).toBe(true);
  }
  await expectUnharmed(bob, carol);
});

test(`no control payload harms another device of the same person (SEED=${SEED})`, async () => {
  const { world, bob, carol, mallory, chatId } = await office();
  const altered = await world.link(bob);
  const identityKey = new Uint8Array(32);
  const valid = [
    { type: 'read', chatId, order: 1 },
    { type: 'trust', userId: mallory.userId, identityKey, verified: true },
  ];
  const queue = await plaintextsLike(valid, [chatId, mallory.userId, mallory.deviceId], 80);
  const count = queue.length;
  const marked = 'M'.repeat(22);
  substitute(altered, marked, queue);
  for (let sent = 0; sent < count; sent++) {
    await altered.engine.people.setVerified(marked, identityKey, true);
    if (sent % 1000 === 999)
      await expect.poll(() => queue.length, { timeout: 60_000 }).toBe(count - sent - 1);
  }
  const theirs = await altered.engine.people.safetyNumber(carol.userId);
  await altered.engine.people.setVerified(carol.userId, theirs.identityKey, true);
  await bob.engine.people.safetyNumber(carol.userId);
  await when(bob.engine.people.view(carol.userId), ({ verified }) => verified);
  expect(queue).toEqual([]);
  await expectUnharmed(bob, carol);
});

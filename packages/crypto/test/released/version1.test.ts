/**
 * Bytes that the first release wrote, which devices and servers still hold. If one of these fails,
 * change the code and never the answers.
 */
import { readFileSync } from 'node:fs';
import { messageAssociatedData } from '@bulkhead/protocol/payloads';
import { describe, expect, test } from 'vitest';
import * as bulkhead from '../../src/index.ts';
import { ADAPTERS, hex, refuses } from '../support/fixtures.ts';
import { Party } from '../support/party.ts';

const known = JSON.parse(
  readFileSync(new URL('version1.json', import.meta.url), 'utf8'),
  (_name, value) => (/^0x[\da-f]{2,}$/.test(value) ? hex(value.slice(2)) : value),
);
const { workspaceId, ann, ben } = known;

const same = (actual: Uint8Array, expected: Uint8Array) =>
  expect(Uint8Array.from(actual)).toEqual(expected);

describe.each(ADAPTERS)('on %s', (_name, primitives) => {
  const annsChain = () =>
    bulkhead.verifyChain(primitives, { workspaceId, userId: ann.userId }, known.chain.entries);

  test('a device keeps its id and its sign-in proof', async () => {
    const { challenge, signature } = known.signIn;
    expect(await bulkhead.deviceIdOf(primitives, ann)).toBe(ann.id);
    same(await bulkhead.signChallenge(primitives, ann, challenge), signature);
  });

  test('a device chain verifies', async () => {
    const chain = await annsChain();
    same(chain.identityKey, ann.identityKey);
    same(bulkhead.chainHead(chain).hash, known.chain.head);
    expect(chain.devices).toMatchObject([
      { id: ann.id, revokedAt: null },
      { id: known.chain.tablet.id, addedAt: 1, revokedAt: 2 },
    ]);
  });

  test('people see the numbers that they compared', async () => {
    const { tablet, linkCode } = known.chain;
    expect(await bulkhead.safetyNumber(primitives, ann, ben)).toEqual(known.safetyNumber);
    expect(await bulkhead.linkCode(primitives, ann.identityKey, tablet)).toEqual(linkCode);
  });

  test("a manager's roster and the server's are accepted", async () => {
    const { chatId, hash } = known.roster;
    const created = await bulkhead.readRoster(primitives, known.roster.created);
    const left = await bulkhead.readRoster(primitives, known.roster.annLeft);
    const chat = { workspaceId, chatId };
    expect(
      await bulkhead.judgeFirstRoster(primitives, chat, created, ben, await annsChain()),
    ).toMatchObject({ added: [ann.userId, ben.userId] });
    expect(await bulkhead.judgeNextRoster(primitives, created, left)).toMatchObject({
      removed: [ann.userId],
      promoted: [ben.userId],
    });
    expect(left.author).toEqual({ kind: 'server', reason: 'left' });
    same(left.hash, hash);
  });

  test('a first message opens with its prekey', async () => {
    const { prekey, header, associatedData, ciphertext, plaintext } = known.firstMessage;
    expect(await bulkhead.verifyPrekey(primitives, ben, prekey.bytes)).toMatchObject({
      id: prekey.id,
      kind: 'one_time',
    });
    const origin = { workspaceId, userId: ann.userId, deviceId: ann.id };
    same(messageAssociatedData(origin, header), associatedData);
    const context = { local: ben, peer: ann, findPrekey: () => prekey, now: 0 };
    const read = await bulkhead.decrypt(primitives, null, ciphertext, associatedData, context);
    same(read.plaintext, plaintext);
  });

  test("the handshake's root key leads to the first message's key", async () => {
    const { prekey, rootKey, associatedData, ciphertext, plaintext } = known.firstMessage;
    const shared = await primitives.agree(prekey.agreementSecret, ciphertext.subarray(9, 41));
    const step = await primitives.hkdf(
      shared!,
      rootKey,
      bulkhead.utf8('\x13Bulkhead v1 ratchet'),
      64,
    );
    const keys = await primitives.hmac('sha512', step.subarray(32), Uint8Array.of(1));
    const bodyAt = ciphertext.length - 256 - 16;
    const padded = await primitives.aeadDecrypt(
      keys.subarray(32),
      ciphertext.subarray(49, 61),
      ciphertext.subarray(bodyAt),
      bulkhead.concatBytes([ciphertext.subarray(0, bodyAt), associatedData]),
    );
    same(padded!.subarray(0, plaintext.length), plaintext);
  });

  test('stored sessions read what was on its way, refuse what they must, and carry on', async () => {
    const stored = known.storedSessions;
    const [sender, reader] = [stored.sender, stored.reader].map(({ device, record, prekeys }) =>
      Object.assign(new Party(), {
        primitives,
        device,
        record: record.slice(),
        prekeys: new Map(prekeys.map((prekey: bulkhead.PrekeySecret) => [prekey.id, prekey])),
      }),
    );
    sender.peer = reader;
    reader.peer = sender;
    const read = (ciphertext: Uint8Array) => reader.receive(ciphertext, stored.associatedData);

    await refuses(read(stored.first));
    expect((await read(stored.next)).text).toBe('next');
    expect((await read(stored.late)).text).toBe('late');
    await refuses(read(stored.dropped));
    expect((await reader.tell('on the old session')).text).toBe('on the old session');
    expect(await sender.tell('on the new one')).toMatchObject({
      text: 'on the new one',
      replyDue: true,
    });
  });

  test('a sealed value, a file and the app lock open', async () => {
    const { key, value, place, sealed, file, passcode } = known.atRest;
    same(await bulkhead.unseal(primitives, key, sealed, place), value);
    const decryptor = await bulkhead.createFileDecryptor(primitives, key);
    same(
      bulkhead.concatBytes([...(await decryptor.update(file)), await decryptor.finish()]),
      value,
    );
    same(await primitives.derivePasscodeKey(passcode.text, passcode.salt), passcode.key);
  });
});

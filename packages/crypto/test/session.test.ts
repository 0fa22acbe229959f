import * as limits from '@bulkhead/protocol/limits/crypto';
import { MAX_CIPHERTEXT_BYTES, MAX_PREKEY_BYTES } from '@bulkhead/protocol/limits/messages';
import { describe, expect, test } from 'vitest';
import { nodePrimitives } from '../src/adapters/node.ts';
import { webPrimitives } from '../src/adapters/webCrypto.ts';
import { hasSession, pad, utf8, withoutAgedKeys } from '../src/index.ts';
import { decodeMessage } from '../src/session/message.ts';
import { decodeRecord, encodeRecord } from '../src/session/record.ts';
import { flipped, refuses } from './support/fixtures.ts';
import { acquainted, strangers } from './support/party.ts';

const headerOf = (ciphertext: Uint8Array) => decodeMessage(ciphertext).header;

describe('starting a session', () => {
  test('a browser and a Node device talk both ways', async () => {
    const [ann, ben] = await strangers(webPrimitives, nodePrimitives);
    for (const party of [ann, ben, ben, ann]) expect((await party.tell('hi')).text).toBe('hi');
    await ben.start();
    expect((await ben.tell('again')).text).toBe('again');
  });

  test('the first message uses up its prekey, and the answer ends handshake headers', async () => {
    const [ann, ben] = await strangers();
    const [first, second] = await ann.sendMany(2);
    const [prekeyId] = ben.prekeys.keys();
    expect(await ben.receive(second!)).toMatchObject({ usedPrekeyId: prekeyId, replyDue: true });
    expect(await ben.receive(first!)).toMatchObject({ usedPrekeyId: null, replyDue: false });
    await ben.tell();
    expect(headerOf(await ann.send()).handshake).toBeNull();
  });

  test('a prekey that the peer did not sign is refused', async () => {
    const [ann, ben] = await strangers();
    const prekey = await ben.publish();
    expect(prekey.length).toBeLessThanOrEqual(MAX_PREKEY_BYTES);
    await refuses(ann.start(await ann.publish()), 'bad_signature');
    await refuses(ann.start(flipped(prekey, 500)), 'bad_signature');
  });

  test.each(['userId', 'signingKey', 'agreementKey'] as const)(
    'a first message attributed to a sender with another %s does not open',
    async (field) => {
      const [ann, ben] = await strangers();
      const first = await ann.send();
      ann.device = { ...ann.device, [field]: ben.device[field] };
      await refuses(ben.receive(first), 'authentication_failed');
    },
  );

  test('a failed decryption does not destroy a good key, whichever byte was changed', async () => {
    const [ann, ben] = await strangers();
    const first = await ann.send('intact');
    for (let at = 0; at < first.length; at += at < 130 ? 1 : 17) {
      await refuses(ben.receive(flipped(first, at, 0x80)));
    }
    expect((await ben.receive(first)).text).toBe('intact');
  });

  test.each([
    ['one_time', 'unknown_prekey'],
    ['fallback', 'replayed_handshake'],
  ] as const)('a handshake on a %s prekey cannot be replayed', async (kind, code) => {
    const [ann, ben] = await strangers();
    await ann.start(await ben.publish(kind));
    const first = await ann.send();
    await ben.receive(first);
    await refuses(ben.receive(first), 'duplicate_message');
    for (let i = 0; i < limits.MAX_SESSIONS_PER_DEVICE; i++) {
      await ann.start();
      await ann.tell();
    }
    expect(ben.state.sessions).toHaveLength(limits.MAX_SESSIONS_PER_DEVICE);
    await refuses(ben.receive(first), code);
  });

  test('a peer who exhausts the replay memory is refused until the fallback is retired', async () => {
    const [ann, ben] = await strangers();
    const fallback = await ben.publish('fallback');
    for (let i = 0; i < limits.MAX_REMEMBERED_HANDSHAKES; i++) {
      await ann.start(fallback);
      await ann.tell();
    }
    await ann.start(fallback);
    await refuses(ann.tell(), 'too_many_handshakes');
    ben.prekeys.clear();
    await ann.start(await ben.publish('fallback'));
    await ann.tell();
    expect(ben.state.accepted).toHaveLength(1);
  });
});

describe('a running session', () => {
  test('a ciphertext moved to another chat, or sent back, does not open', async () => {
    const [ann, ben] = await acquainted();
    const sent = await ann.send();
    await refuses(ben.receive(sent, utf8('chat two')), 'authentication_failed');
    await refuses(ann.receive(sent), 'authentication_failed');
  });

  test('a duplicate from a finished chain is told from a forgery', async () => {
    const [ann, ben] = await acquainted();
    const old = await ann.send();
    await ben.receive(old);
    for (const party of [ben, ann, ben, ann]) await party.tell();
    await refuses(ben.receive(old), 'duplicate_message');
  });

  test('a silent reader is asked to reply once per long run, even past a lost message', async () => {
    const [ann, ben] = await acquainted();
    const run = limits.ONE_WAY_RUN_MESSAGES;
    const due = [];
    for (const sent of await ann.sendMany(2 * run + 10)) {
      const { counter } = headerOf(sent);
      if (counter !== 2 * run - 1 && (await ben.receive(sent)).replyDue) due.push(counter);
    }
    expect(due).toEqual([run - 1, 2 * run]);
  });

  test('a stolen state reads the rest of its chain, but nothing after a round trip', async () => {
    const [ann, ben] = await acquainted();
    const [thief] = await strangers();
    Object.assign(thief, ben);
    expect((await thief.receive(await ann.send('exposed'))).text).toBe('exposed');
    await ben.tell();
    await thief.send();
    await refuses(thief.receive(await ann.send()), 'authentication_failed');
  });

  test('a sender restored from a backup repeats no nonce', async () => {
    const [ann] = await acquainted();
    const backup = ann.record;
    const first = await ann.send();
    ann.record = backup;
    expect(headerOf(await ann.send()).nonce).not.toEqual(headerOf(first).nonce);
  });

  test('lengths show only their bucket, and the longest message fits', async () => {
    const sizes = [0, 255, 256, 511, 512, 1024].map((size) => pad(new Uint8Array(size)).length);
    expect(sizes).toEqual([256, 256, 512, 512, 1024, 2048]);
    const [ann, ben] = await strangers();
    const longest = '\0'.repeat(limits.MAX_PLAINTEXT_BYTES);
    const sent = await ann.send(longest);
    expect(sent.length).toBeLessThanOrEqual(MAX_CIPHERTEXT_BYTES);
    expect((await ben.receive(sent)).text).toBe(longest);
    await refuses(ann.send(`${longest}x`), 'too_large');
  });
});

describe('skipped keys', () => {
  test('their number and the work for one message are bounded', async () => {
    const [ann, ben] = await acquainted();
    const sent = await ann.sendMany(limits.MAX_SKIP + 2);
    await refuses(ben.receive(sent.at(-1)!), 'too_far_ahead');
    await ben.receive(sent.at(-2)!);
    expect(ben.state.skipped).toHaveLength(limits.MAX_SKIPPED_KEYS);
    await ben.receive(sent.at(-3)!);
    await refuses(ben.receive(sent[0]!), 'duplicate_message');
  });

  test('a lost tail too long to skip does not block the next chain', async () => {
    const [ann, ben] = await acquainted();
    await ann.sendMany(limits.MAX_SKIP + 5);
    await ben.tell();
    expect((await ann.tell('still here')).text).toBe('still here');
  });

  test('they age out', async () => {
    const [ann, ben] = await acquainted();
    const late = await ann.send();
    await ann.tell();
    ben.now += limits.SKIPPED_KEY_LIFETIME_MS;
    expect(decodeRecord(withoutAgedKeys(ben.record!, ben.now - 1)).skipped).toHaveLength(1);
    expect(decodeRecord(withoutAgedKeys(ben.record!, ben.now)).skipped).toHaveLength(0);
    await refuses(ben.receive(late), 'duplicate_message');
  });

  test.each(['before', 'after'])('a key forgotten %s it is skipped is erased', async (when) => {
    const [ann, ben] = await acquainted();
    const [kept, dropped, next] = await ann.sendMany(3);
    if (when === 'after') await ben.receive(next!);
    await ben.forget(dropped!);
    // An attacker with the record would ignore any mark, so the key itself must be gone.
    ben.record = encodeRecord({ ...ben.state, forgotten: [] });
    await refuses(ben.receive(dropped!), 'duplicate_message');
    expect((await ben.receive(kept!)).text).toBe('0');
  });

  test('a dropped first message is refused at once and erased when its session starts', async () => {
    const [ann, ben] = await strangers();
    const [dropped, next] = await ann.sendMany(2);
    await ben.forget(dropped!);
    expect(hasSession(ben.record)).toBe(false);
    await refuses(ben.receive(dropped!), 'duplicate_message');
    await ben.receive(next!);
    expect(ben.state).toMatchObject({ skipped: [], forgotten: [] });
  });
});

describe('several sessions', () => {
  test('crossed first messages settle on one session, though every later one crosses too', async () => {
    for (let trial = 0; trial < 8; trial++) {
      const [ann, ben] = await strangers();
      for (let round = 0; round < 4; round++) {
        const [fromAnn, fromBen] = [await ann.send(), await ben.send()];
        await ben.receive(fromAnn);
        await ann.receive(fromBen);
        expect(ann.sessionId === ben.sessionId).toBe(round > 0);
      }
    }
  });

  test.each(['rolled back', 'lost'])('a session whose state is %s heals', async (fault) => {
    const [ann, ben] = await acquainted();
    const backup = ben.record;
    for (const party of [ben, ann, ben]) await party.tell();
    ben.record = fault === 'lost' ? undefined : backup;
    await refuses(ann.tell());
    await ben.start();
    await ben.tell();
    expect((await ann.tell('resent')).text).toBe('resent');
    expect(ann.sessionId).toBe(ben.sessionId);
  });

  test('messages in flight on the old session open and do not undo a repair', async () => {
    const [ann, ben] = await acquainted();
    const inFlight = await ann.send('early');
    await ben.start();
    const repaired = ben.sessionId;
    expect((await ben.receive(inFlight)).text).toBe('early');
    await ben.tell();
    expect([ann.sessionId, ben.sessionId]).toEqual([repaired, repaired]);
  });
});

import { hello, ping, sendMessage, sendPart, watchPresence } from '@bulkhead/protocol/frames';
import { pack } from '@bulkhead/protocol/framing';
import {
  MAX_CIPHERTEXT_BYTES,
  MAX_FRAMES_PER_SOCKET_MESSAGE,
  MAX_NESTING_DEPTH,
  MAX_SOCKET_MESSAGE_BYTES,
  MAX_STAGED_BYTES,
} from '@bulkhead/protocol/limits/messages';
import {
  FRAME_BURST_UNITS,
  HELLO_ALLOWANCE,
  HELLO_TIMEOUT_MS,
  MAIL_WINDOW_BYTES,
  MAILBOX_AUDIT_BYTES,
  MAX_UNGREETED_BYTES,
  MAX_WAITING_BYTES_PER_SENDER,
} from '@bulkhead/protocol/limits/traffic';
import { WIRE_VERSION } from '@bulkhead/protocol/values';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { newId } from '../../src/secrets.ts';
import { FRAME_HANDLERS } from '../../src/socket/frameTable.ts';
import {
  between,
  type Client,
  connect,
  envelopesFor,
  headerFor,
  openOffice,
  sendDirect,
  setMembers,
  useServer,
} from '../messaging/office.ts';
import { outcomeOf } from '../support/api.ts';
import { RawSocket } from './rawSocket.ts';

const server = useServer();
const office = () => openOffice(server(), { groups: { legal: ['alice', 'bob', 'carol'] } });
const sendLargest = (from: Client, to: Client) =>
  from.socket.request(sendMessage, {
    header: headerFor(between(from, to)),
    envelopes: envelopesFor([to], MAX_CIPHERTEXT_BYTES),
    attachmentIds: [],
  });

describe('hello', () => {
  test('nothing is served before a valid hello', async () => {
    const { alice } = await office();
    const { url } = server();
    const silent = await RawSocket.open(url);
    expect(await outcomeOf(silent.request(ping, {}))).toBe('unauthenticated');
    expect(await silent.closed).toBe(1008);
    expect(await outcomeOf(RawSocket.connect(url, 'wrong'))).toBe('unauthenticated');
    expect(
      await outcomeOf(RawSocket.connect(url, alice.token, { version: WIRE_VERSION + 1 })),
    ).toBe('unsupported_version');
  });

  test('requests sent straight behind hello wait for it, and a newer connection replaces the older', async () => {
    const { alice, bob } = await office();
    const older = alice.socket;
    alice.socket = await RawSocket.open(server().url);
    const fields = {
      version: WIRE_VERSION,
      token: alice.token,
      mode: 'full',
      epoch: null,
      cursor: 0,
    } as const;
    await Promise.all([alice.socket.request(hello, fields), sendDirect(alice, bob)]);
    expect(await older.closed).toBe(1000);
    await sendDirect(bob, alice);
    await alice.socket.waitForMail('message.send');
  });

  test('a device that reconnects without pause is refused for a while', async () => {
    const { alice } = await office();
    const attempts = Array.from({ length: HELLO_ALLOWANCE.limit }, () =>
      outcomeOf(RawSocket.connect(server().url, alice.token)),
    );
    expect((await Promise.all(attempts)).filter((outcome) => outcome !== 'accepted')).toEqual([
      'rate_limited',
    ]);
    await server().advance(HELLO_ALLOWANCE.windowMs);
    await connect(server(), alice);
  });
});

describe('bad input', () => {
  const nested = Array.from({ length: MAX_NESTING_DEPTH }).reduce((inner) => [inner], [0]);
  test.for([
    ['text', 'hello'],
    ['a truncated value', pack([{ event: 'ping', ref: 1 }]).slice(0, -1)],
    ['an array that claims four billion items', Uint8Array.of(0xdd, 0xff, 0xff, 0xff, 0xff)],
    ['deep nesting', pack([{ event: 'ping', ref: 1, nested }])],
    [
      'too many frames',
      pack(Array(MAX_FRAMES_PER_SOCKET_MESSAGE + 1).fill({ event: 'ping', ref: 1 })),
    ],
    ['a request with no ref', pack([{ event: 'ping' }])],
  ] as const)('%s is refused and closes only that connection', async ([, bytes]) => {
    const { alice, bob, carol } = await office();
    alice.socket.socket.send(bytes);
    expect(await alice.socket.closed).toBe(1008);
    expect(alice.socket.frames.at(-1)).toMatchObject({
      event: 'refusal',
      ref: null,
      code: 'invalid_request',
    });
    await sendDirect(bob, carol);
  });

  test('an oversized socket message closes the connection with the protocol’s own code', async () => {
    const { alice } = await office();
    alice.socket.socket.send(new Uint8Array(MAX_SOCKET_MESSAGE_BYTES + 1));
    expect(await alice.socket.closed).toBe(1009);
  });

  test('a stranger cannot make the server hold a large message', async () => {
    const raw = await RawSocket.open(server().url);
    raw.socket.send(new Uint8Array(MAX_UNGREETED_BYTES), { fin: false });
    const started = performance.now();
    expect(await raw.closed).toBe(1006);
    expect(performance.now() - started).toBeLessThan(HELLO_TIMEOUT_MS);
  });

  test('generated requests, from noise to nearly right, get a coded answer and never an internal error', async () => {
    const { alice, bob, carol, workspace } = await office();
    const roster = await setMembers(alice, [alice, bob]);
    const sent = await sendDirect(alice, bob);
    const id = fc.constantFrom(
      newId(),
      alice.userId,
      bob.userId,
      alice.deviceId,
      bob.deviceId,
      sent.messageId,
      workspace.groupIds.legal,
    );
    const ids = fc.array(id, { maxLength: 3 });
    const chatId = fc.constantFrom(
      roster.chatId,
      sent.chatId,
      between(alice, alice),
      `b.${alice.userId}`,
    );
    const bytes = fc.uint8Array({ minLength: 1, maxLength: 80 });
    const envelope = fc.tuple(id, bytes);
    const retentionSeconds = fc.constantFrom(null, 300);
    const header = fc.record({
      chatId,
      messageId: id,
      attempt: fc.nat(1),
      kind: fc.constantFrom('message', 'title'),
      rosterHash: fc.constantFrom(null, roster.hash),
      senderHead: fc.constant(roster.hash),
      retentionSeconds,
    });
    const plausible = fc.record({
      ...{
        header,
        chatId,
        envelope,
        retentionSeconds,
        entry: bytes,
        messageId: id,
        senderId: id,
        userId: id,
      },
      ...{ messageIds: ids, userIds: ids, groupIds: ids, attachmentIds: fc.constant([]) },
      envelopes: fc.array(envelope, { maxLength: 2 }),
      cursor: fc.maxSafeNat(),
      failed: fc.array(fc.maxSafeInteger()),
    });
    const event = fc.constantFrom(
      'hello',
      'constructor',
      ...FRAME_HANDLERS.map(({ request }) => request.event),
    );
    const noise = fc.anything({
      maxDepth: 3,
      withTypedArray: true,
      key: fc.constantFrom('a', 'length', 'event'),
    });

    await fc.assert(
      fc.asyncProperty(event, plausible, fc.nat(30), noise, async (name, fields, index, junk) => {
        const spoilt = Object.keys(fields)[index] ?? 'unused';
        const outcome = await outcomeOf(
          alice.socket.sendFrame({ ...fields, [spoilt]: junk, event: name }),
        );
        expect(outcome).not.toBe('internal');
      }),
      { numRuns: 1500 },
    );
    await fc.assert(
      fc.asyncProperty(fc.uint8Array({ minLength: 4 }), async (junk) => {
        const raw = await RawSocket.open(server().url);
        raw.socket.send(junk);
        expect(await raw.closed).toBe(1008);
      }),
    );
    await sendDirect(bob, carol);
  });
});

describe('limits', () => {
  test('a flood is refused, then cut off, while others carry on', async () => {
    const { alice, bob, carol } = await office();
    const volley = pack(Array(MAX_FRAMES_PER_SOCKET_MESSAGE).fill({ event: 'ping', ref: 0 }));
    const flood = setInterval(() => {
      for (let frames = 0; frames < FRAME_BURST_UNITS; frames += MAX_FRAMES_PER_SOCKET_MESSAGE)
        alice.socket.socket.send(volley);
    }, 20);
    await sendDirect(bob, carol);
    await alice.socket.closed.finally(() => clearInterval(flood));
    expect(alice.socket.frames.find(({ event }) => event === 'refusal')).toMatchObject({
      code: 'rate_limited',
      details: { retryAfterMs: expect.any(Number) },
    });
  });

  test('parts cannot pile up without a send', async () => {
    const { alice, bob } = await office();
    const envelopes = envelopesFor(Array(30).fill(bob), MAX_CIPHERTEXT_BYTES);
    let staged = 0;
    while (
      (await outcomeOf(alice.socket.request(sendPart, { messageId: newId(), envelopes }))) ===
      'accepted'
    ) {
      staged += envelopes.length * MAX_CIPHERTEXT_BYTES;
    }
    expect(alice.socket.frames.at(-1)).toMatchObject({ code: 'too_large' });
    expect(staged).toBeLessThanOrEqual(MAX_STAGED_BYTES);
  });

  test('a reader that acknowledges nothing is sent one window, and one sender can fill only so much of its mailbox', async () => {
    const { alice, bob, carol } = await office();
    let bytes = 0;
    for (let outcomes = ['accepted']; !outcomes.includes('mailbox_full');) {
      server().clock.advance(1000);
      outcomes = await Promise.all(
        Array.from({ length: 100 }, () => outcomeOf(sendLargest(alice, bob))),
      );
      bytes += outcomes.filter((outcome) => outcome === 'accepted').length * MAX_CIPHERTEXT_BYTES;
      expect(bytes).toBeLessThan(MAX_WAITING_BYTES_PER_SENDER + MAILBOX_AUDIT_BYTES);
    }
    await bob.socket.request(watchPresence, { userId: null });
    expect(bob.socket.mail.length * MAX_CIPHERTEXT_BYTES).toBeLessThanOrEqual(MAIL_WINDOW_BYTES);
    await Promise.all([sendDirect(carol, bob), sendDirect(alice, carol)]);
  });
});

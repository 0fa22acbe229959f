import { hello, ping } from '@bulkhead/protocol/frames';
import { pack } from '@bulkhead/protocol/framing';
import { WIRE_VERSION } from '@bulkhead/protocol/values';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { newId } from '../../src/secrets.ts';
import { FRAME_HANDLERS } from '../../src/socket/frameTable.ts';
import { between, openOffice, sendDirect, setMembers, useServer } from '../messaging/office.ts';
import { outcomeOf } from '../support/api.ts';
import { RawSocket } from './rawSocket.ts';

const server = useServer();
const office = () => openOffice(server(), { groups: { legal: ['alice', 'bob', 'carol'] } });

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
});

describe('bad input', () => {
  test.for([
    ['text', 'hello'],
    ['a truncated value', pack([{ event: 'ping', ref: 1 }]).slice(0, -1)],
    ['an array that claims four billion items', Uint8Array.of(0xdd, 0xff, 0xff, 0xff, 0xff)],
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

import assert from 'node:assert/strict';
import { groupChatIdOf } from '@bulkhead/protocol/chatId';
import * as frames from '@bulkhead/protocol/frames';
import { pack } from '@bulkhead/protocol/framing';
import { restoreMessage, restoreRosters } from '@bulkhead/protocol/restore';
import { newId } from '../../../src/secrets.ts';
import {
  between,
  type Client,
  connect,
  envelopesFor,
  headerFor,
  messageIdsOf,
  sendDirect,
  setMembers,
} from '../../messaging/office.ts';
import { RawSocket } from '../../socket/rawSocket.ts';
import { type SeededDevice, seedFurtherDevice } from '../../support/seed.ts';
import { addColleagues } from '../fill.ts';
import { DECLARED } from '../declared.ts';
import { outcome, rated, sized, times, type Trials } from '../trial.ts';

const { MAX_CIPHERTEXT_BYTES } = DECLARED;

const sendOfSize = (from: Client, to: SeededDevice, size: number) =>
  from.socket.request(frames.sendMessage, {
    header: headerFor(between(from, to)),
    envelopes: envelopesFor([to], size),
    attachmentIds: [],
  });

async function repair(actor: Client, other: Client) {
  const { header } = await sendDirect(actor, other);
  await other.socket.until(() => messageIdsOf(other).includes(header.messageId));
  await other.socket.acknowledgeAll([other.socket.mailOf('message.send').at(-1)!.seq]);
  const [envelope] = envelopesFor([other]);
  return actor.socket.request(frames.resendMessage, {
    header: { ...header, attempt: 1 },
    envelope,
  });
}

export const messageTrials: Trials = {
  MAX_CIPHERTEXT_BYTES: sized('invalid_request', ({ alice, bob }, size) =>
    sendOfSize(alice, bob, size),
  ),
  MAX_ROSTER_ENTRY_BYTES: sized(
    'invalid_request',
    ({ alice }, size) =>
      alice.socket.request(frames.changeRoster, {
        chatId: groupChatIdOf(newId()),
        entry: new Uint8Array(size),
      }),
    { within: 'invalid_roster' },
  ),
  /** The largest message to the largest group, everyone on as many devices as they may have. */
  MAX_CHAT_MEMBERS: {
    isSlow: true,
    async run(arena, limit) {
      const { server, alice } = arena;
      const others = await addColleagues(arena, limit - 1);
      const roster = await setMembers(alice, [alice, ...others]);
      const devices = [...others];
      for (let held = 1; held < DECLARED.MAX_DEVICES_PER_PERSON; held++) {
        devices.push(
          ...(await Promise.all(
            [alice, ...others].map((first) => seedFurtherDevice(server, first)),
          )),
        );
      }
      // A fresh connection, which the server admits only once it has seen those devices.
      await connect(server, alice);
      const header = headerFor(roster);
      const envelopes = envelopesFor(devices, MAX_CIPHERTEXT_BYTES);
      while (envelopes.length > 30) {
        const part = { messageId: header.messageId, envelopes: envelopes.splice(0, 30) };
        await alice.socket.request(frames.sendPart, part);
      }
      await alice.socket.request(frames.sendMessage, { header, envelopes, attachmentIds: [] });
      assert.deepEqual(messageIdsOf(await connect(server, others[0])), [header.messageId]);
      await others[0].socket.close();
      const tooMany = {
        header,
        envelopes: envelopesFor([...devices, alice, alice]),
        attachmentIds: [],
      };
      assert.equal(
        await outcome(alice.socket.request(frames.sendMessage, tooMany)),
        'invalid_request',
      );
    },
  },
  MAIL_WINDOW_BYTES: {
    async run({ alice, bob }, limit) {
      const window = limit / MAX_CIPHERTEXT_BYTES;
      await Promise.all(times(2 * window, () => sendOfSize(alice, bob, MAX_CIPHERTEXT_BYTES)));
      for (const count of [window, 2 * window]) {
        await bob.socket.waitForMail('message.send', count);
        await bob.socket.settle();
        assert.equal(bob.socket.mail.length, count);
        await bob.socket.acknowledgeAll();
      }
    },
  },
  MAX_WAITING_BYTES_PER_SENDER: {
    refusal: 'mailbox_full',
    also: ['MAILBOX_AUDIT_BYTES'],
    isSlow: true,
    async run({ server, alice, bob, carol }, limit) {
      let accepted = 0;
      for (let outcomes = ['accepted']; outcomes.includes('accepted');) {
        await server.advance(1000);
        outcomes = await Promise.all(
          times(200, () => outcome(sendOfSize(alice, bob, MAX_CIPHERTEXT_BYTES))),
        );
        assert(outcomes.every((code) => code === 'accepted' || code === 'mailbox_full'));
        accepted += outcomes.filter((code) => code === 'accepted').length;
        assert(accepted * MAX_CIPHERTEXT_BYTES <= limit + DECLARED.MAILBOX_AUDIT_BYTES);
      }
      assert(accepted * MAX_CIPHERTEXT_BYTES > 0.95 * limit);
      await Promise.all([sendDirect(carol, bob), sendDirect(alice, carol)]);

      await bob.socket.close();
      bob.socket = await RawSocket.connect(server.url, bob.token);
      for (let seen = 0; seen <= accepted; seen = bob.socket.mail.length) {
        await bob.socket.acknowledgeAll();
        await bob.socket.until(() => bob.socket.mail.length > seen);
      }
      await server.advance(DECLARED.FULL_MAILBOX_RECHECK_MS);
      await sendDirect(alice, bob);
    },
  },
  /** Sends that run together are answered together. */
  MAX_RUNNING_BYTES: {
    async run({ alice, bob }, limit) {
      const volley = times(40, (ref) => ({
        event: frames.sendMessage.event,
        ref,
        header: headerFor(between(alice, bob)),
        envelopes: envelopesFor([bob], limit / 4),
        attachmentIds: [],
      }));
      let answers = 0;
      alice.socket.socket.on('message', () => answers++).send(pack(volley));
      await alice.socket.until(() =>
        alice.socket.frames.some(({ ref }) => ref === volley.length - 1),
      );
      assert(answers >= 4, `The volley was answered in ${answers} parts`);
      await bob.socket.waitForMail('message.send', volley.length);
      assert.deepEqual(
        messageIdsOf(bob),
        volley.map(({ header }) => header.messageId),
      );
    },
  },
  BROADCAST_ALLOWANCE: rated((actor, _, { groupId }) =>
    actor.socket.request(frames.nextBroadcastPage, { messageId: newId(), groupIds: [groupId] }),
  ),
  CHAT_CHANGE_ALLOWANCE: rated((actor, other) =>
    actor.socket.request(frames.setRetention, {
      chatId: between(actor, other),
      retentionSeconds: 86_400,
    }),
  ),
  DELETION_ALLOWANCE: rated((actor, other) =>
    actor.socket.request(frames.deleteMessage, {
      chatId: between(actor, other),
      senderId: actor.userId,
      messageId: newId(),
    }),
  ),
  REPAIR_ALLOWANCE: rated(repair),
  RESTORED_ITEMS_PER_FRAME: sized(
    'invalid_request',
    ({ alice, bob }, count) => {
      const envelopes = envelopesFor(Array(count).fill(bob));
      const header = headerFor(between(alice, bob));
      return alice.socket.request(restoreMessage, { header, sentAt: 0, order: 0, envelopes });
    },
    { within: 'forbidden' },
  ),
  RECOVERY_ALLOWANCE: {
    refusal: 'rate_limited',
    async run(arena, rule) {
      const { server, workspace, alice, bob } = arena;
      const { chatId } = await setMembers(alice, [alice, bob]);
      await server.services.database.write(workspace.id, ({ db, workspaceId, now }) =>
        db
          .insertInto('restores')
          .values({ workspaceId, backedUpAt: now, restoredAt: now, held: 0 })
          .execute(),
      );
      await rated((actor) => actor.socket.request(restoreRosters, { chatId, entries: [] })).run(
        arena,
        rule,
      );
    },
  },
};

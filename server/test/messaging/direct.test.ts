import {
  acknowledge,
  markRead,
  resendMessage,
  sendControl,
  sendMessage,
  sendPart,
} from '@bulkhead/protocol/frames';
import { Refusal } from '@bulkhead/protocol/errors';
import { MAX_REPAIR_ATTEMPTS } from '@bulkhead/protocol/limits/messages';
import { MAIL_WINDOW_ITEMS } from '@bulkhead/protocol/limits/traffic';
import { describe, expect, test } from 'vitest';
import { revokeOrForgetDevice } from '../../src/devices/removal.ts';
import { newId } from '../../src/secrets.ts';
import { RawSocket } from '../socket/rawSocket.ts';
import { outcomeOf } from '../support/api.ts';
import {
  addDevice,
  between,
  connect,
  envelopesFor,
  headerFor,
  messageIdsOf,
  openOffice,
  refusalOf,
  send,
  sendDirect,
  useServer,
} from './office.ts';

const server = useServer();
const office = () =>
  openOffice(server(), { groups: { legal: ['alice', 'bob'], sales: ['carol'] } });

describe('sending', () => {
  test('a message reaches each device with its own ciphertext, and is gone once acknowledged', async () => {
    const { alice, bob, rows } = await office();
    const laptop = await addDevice(server(), alice);
    const sent = await send(alice, between(alice, bob), [bob, laptop]);

    for (const [index, device] of [bob, laptop].entries()) {
      const [item] = await device.socket.waitForMail('message.send');
      expect(item).toMatchObject({
        senderId: alice.userId,
        senderDeviceId: alice.deviceId,
        sentAt: sent.sentAt,
        order: sent.order,
      });
      expect(Buffer.from(item!.ciphertext)).toEqual(sent.envelopes[index]![1]);
      await device.socket.acknowledgeAll();
    }
    for (const device of [alice, laptop]) {
      expect(await device.socket.waitForMail('message.ack')).toMatchObject([
        { userIds: [bob.userId], state: 'delivered', messageIds: [sent.messageId] },
      ]);
      await device.socket.acknowledgeAll();
    }
    expect(await rows('mail')).toEqual([]);
  });

  test('a retry after a lost reply and a restart gets the first reply and delivers nothing more', async () => {
    const { alice, bob, workspace } = await office();
    const { header, sentAt, order } = await sendDirect(alice, bob);
    await server().restart();
    await Promise.all([connect(server(), alice), connect(server(), bob)]);

    const retry = { header, envelopes: [], attachmentIds: [] };
    expect(await alice.socket.request(sendMessage, retry)).toEqual({ sentAt, order });
    await bob.socket.settle();
    expect(messageIdsOf(bob)).toEqual([header.messageId]);

    await workspace.change({
      type: 'group.unassign',
      groupId: workspace.groupIds.legal,
      userIds: [bob.userId],
    });
    expect(await alice.socket.request(sendMessage, retry)).toEqual({ sentAt, order });
  });

  test('a retry in the same batch as its original is recognised', async () => {
    const { alice, bob } = await office();
    const messageId = newId();
    const [first, second] = await Promise.all([
      sendDirect(alice, bob, { messageId }),
      sendDirect(alice, bob, { messageId }),
    ]);
    await bob.socket.settle();
    expect(second.order).toBe(first.order);
    expect(messageIdsOf(bob)).toEqual([messageId]);
  });

  test('a refused send harms none of those around it, and is not remembered', async () => {
    const { alice, bob, carol } = await office();
    const messageId = newId();
    const outcomes = await Promise.all(
      [
        sendDirect(alice, bob),
        sendDirect(alice, carol),
        send(alice, between(alice, bob), [], { messageId }),
        sendDirect(alice, bob),
      ].map(outcomeOf),
    );
    expect(outcomes).toEqual(['accepted', 'forbidden', 'stale_devices', 'accepted']);
    await sendDirect(alice, bob, { messageId });
    expect(await bob.socket.waitForMail('message.send', 3)).toHaveLength(3);
  });

  test('a stale device list is refused by name, but a stranger’s device gives no owner away', async () => {
    const { alice, bob, carol } = await office();
    const tablet = await addDevice(server(), bob);
    expect(await refusalOf(send(alice, between(alice, bob), [bob, carol]))).toMatchObject({
      code: 'stale_devices',
      details: { userIds: [bob.userId], missing: [tablet.deviceId], extra: [carol.deviceId] },
    });
    expect(await outcomeOf(send(alice, between(alice, bob), [bob, bob, tablet]))).toBe(
      'invalid_request',
    );
  });

  test('parts join their send, and are discarded with it when it is refused', async () => {
    const { alice, bob } = await office();
    const tablet = await addDevice(server(), bob);
    const chat = between(alice, bob);
    const messageId = newId();
    const stage = () =>
      alice.socket.request(sendPart, { messageId, envelopes: envelopesFor([tablet]) });

    await stage();
    expect(await outcomeOf(send(alice, chat, [], { messageId }))).toBe('stale_devices');
    expect(await outcomeOf(send(alice, chat, [bob], { messageId }))).toBe('stale_devices');
    await Promise.all([stage(), send(alice, chat, [bob], { messageId })]);
    await tablet.socket.waitForMail('message.send');
  });

  test('a revoked device is cut off, and the sender learns that nobody is left', async () => {
    const { alice, bob, workspace, rows } = await office();
    const { messageId } = await sendDirect(alice, bob);
    const { services } = server();
    await services.database.write(workspace.id, (write) =>
      revokeOrForgetDevice(services, write, bob),
    );

    await bob.socket.closed;
    expect(bob.socket.liveOf('session.ended')).toMatchObject([{ code: 'device_revoked' }]);
    expect(await alice.socket.waitForMail('message.undelivered')).toMatchObject([
      { messageId, userId: bob.userId, reason: 'no_device' },
    ]);
    expect(await alice.socket.waitForMail('person.keys')).toMatchObject([{ userId: bob.userId }]);
    expect(await outcomeOf(sendDirect(alice, bob))).toBe('recipient_has_no_device');
    expect((await rows('mail')).filter(({ deviceId }) => deviceId === bob.deviceId)).toEqual([]);
  });

  test('an attachment hook sees the recipients and can refuse the send', async () => {
    const { alice, bob } = await office();
    const [allowedId, seen] = [newId(), [] as string[][]];
    const { attached } = server().services.messaging.hooks;
    const others = attached.splice(0, Infinity, async (_, { attachmentIds, recipientIds }) => {
      if (attachmentIds[0] !== allowedId) throw new Refusal('forbidden');
      seen.push(recipientIds.toSorted());
    });
    const attach = (id: string) =>
      alice.socket.request(sendMessage, {
        header: headerFor(between(alice, bob)),
        envelopes: envelopesFor([bob]),
        attachmentIds: [id],
      });
    expect(await Promise.all([newId(), allowedId].map(attach).map(outcomeOf))).toEqual([
      'forbidden',
      'accepted',
    ]);
    attached.splice(0, Infinity, ...others);
    expect(seen).toEqual([[alice.userId, bob.userId].toSorted()]);
  });

  test('control envelopes for anyone out of reach are discarded without a word', async () => {
    const { alice, bob, carol, rows } = await office();
    await alice.socket.request(sendControl, {
      envelopes: envelopesFor([bob, carol, { deviceId: newId() }]),
    });
    expect(await bob.socket.waitForMail('control.send')).toMatchObject([
      { senderId: alice.userId },
    ]);
    expect((await rows('mail')).map(({ deviceId }) => deviceId)).toEqual([bob.deviceId]);
  });
});

describe('the mailbox', () => {
  test('a backlog comes in order, a window at a time, while new mail queues behind it', async () => {
    const { alice, bob } = await office();
    await bob.socket.close();
    const sendMany = (length: number) =>
      Promise.all(Array.from({ length }, () => sendDirect(alice, bob)));
    const sent = await sendMany(MAIL_WINDOW_ITEMS + 300);
    bob.socket = await RawSocket.connect(server().url, bob.token);
    await bob.socket.until(() => bob.socket.mail.length >= MAIL_WINDOW_ITEMS);
    sent.push(...(await sendMany(50)));
    expect(bob.socket.mail).toHaveLength(MAIL_WINDOW_ITEMS);
    expect(bob.socket.liveOf('mail.drained')).toEqual([]);

    const [, later] = await Promise.all([bob.socket.acknowledgeAll(), sendMany(50)]);
    await bob.socket.settle();
    expect(messageIdsOf(bob)).toEqual([...sent, ...later].map(({ messageId }) => messageId));
    expect(bob.socket.liveOf('mail.drained')).toHaveLength(1);
  });

  test('the cursor in hello acknowledges, unless it is from another epoch', async () => {
    const { alice, bob } = await office();
    const [first, second] = [await sendDirect(alice, bob), await sendDirect(alice, bob)];
    const cursor = (await bob.socket.waitForMail('message.send', 2))[0]!.seq;
    const { epoch } = bob.socket.greeting;

    await connect(server(), bob, { epoch: epoch + 1, cursor });
    expect(messageIdsOf(bob)).toEqual([first.messageId, second.messageId]);
    await connect(server(), bob, { epoch, cursor });
    expect(messageIdsOf(bob)).toEqual([second.messageId]);
    expect(await alice.socket.waitForMail('message.ack')).toMatchObject([
      { messageIds: [first.messageId] },
    ]);
  });

  test('a cursor from the future does not stop later mail', async () => {
    const { alice, bob, rows } = await office();
    await bob.socket.request(acknowledge, { cursor: Number.MAX_SAFE_INTEGER, failed: [] });
    await sendDirect(alice, bob);
    await bob.socket.waitForMail('message.send');
    await bob.socket.acknowledgeAll();
    expect((await rows('mail')).map(({ kind }) => kind)).toEqual(['delivered']);
  });

  test('a wake connection hears only that someone else’s message waits', async () => {
    const { alice, bob } = await office();
    await sendDirect(alice, bob);
    const waker = await RawSocket.connect(server().url, bob.token, { mode: 'wake' });
    await waker.waitForLive('wake');
    await sendDirect(alice, bob);
    await waker.waitForLive('wake', 2);

    expect(waker.frames.slice(1)).toEqual(Array(2).fill({ event: 'wake', reason: 'message' }));
    const read = { chatId: between(alice, bob), senderId: alice.userId, messageIds: [] };
    expect(await outcomeOf(waker.request(markRead, read))).toBe('forbidden');
    expect(await bob.socket.waitForMail('message.send', 2)).toHaveLength(2);
  });
});

describe('repair', () => {
  test('a failed envelope is resent in its first place, once per attempt, a bounded number of times', async () => {
    const { alice, bob } = await office();
    const { header, sentAt, order } = await sendDirect(alice, bob);
    const resend = (attempt: number) =>
      outcomeOf(
        alice.socket.request(resendMessage, {
          header: { ...header, attempt },
          envelope: envelopesFor([bob])[0]!,
        }),
      );
    expect(await resend(1)).toBe('forbidden');

    for (let attempt = 1; attempt <= MAX_REPAIR_ATTEMPTS; attempt++) {
      const items = await bob.socket.waitForMail('message.send', attempt);
      await bob.socket.acknowledgeAll([items.at(-1)!.seq]);
      const reports = await alice.socket.waitForMail('message.undecryptable', attempt);
      expect(reports.at(-1)).toMatchObject({ attempt: attempt - 1, deviceId: bob.deviceId });
      expect([await resend(attempt), await resend(attempt)]).toEqual(['accepted', 'accepted']);
    }
    await bob.socket.settle();
    expect(bob.socket.mailOf('message.send')).toMatchObject(
      Array(MAX_REPAIR_ATTEMPTS + 1).fill({ sentAt, order }),
    );
    expect(alice.socket.mailOf('message.ack')).toEqual([]);
    expect(await resend(MAX_REPAIR_ATTEMPTS + 1)).toBe('invalid_request');
  });

  test('nothing is resent across a wall', async () => {
    const { alice, bob, workspace } = await office();
    const { header } = await sendDirect(alice, bob);
    const [item] = await bob.socket.waitForMail('message.send');
    await bob.socket.acknowledgeAll([item!.seq]);
    await workspace.change({
      type: 'group.unassign',
      groupId: workspace.groupIds.legal,
      userIds: [bob.userId],
    });
    const resend = { header: { ...header, attempt: 1 }, envelope: envelopesFor([bob])[0]! };
    expect(await outcomeOf(alice.socket.request(resendMessage, resend))).toBe('forbidden');
  });
});

import { deleteMessage, leaveChat, sendMessage, setRetention } from '@bulkhead/protocol/frames';
import { ENVELOPE_LIFETIME_MS } from '@bulkhead/protocol/limits/messages';
import { describe, expect, test } from 'vitest';
import { outcomeOf } from '../support/api.ts';
import {
  addDevice,
  between,
  type Client,
  connect,
  DAY_MS,
  HOUR_MS,
  messageIdsOf,
  openOffice,
  refusalOf,
  send,
  sendDirect,
  setMembers,
  useServer,
} from './office.ts';

const server = useServer();
const office = () =>
  openOffice(server(), {
    groups: { legal: ['alice', 'bob', 'carol', 'dave'] },
    admins: ['carol', 'dave'],
  });

describe('timers', () => {
  test('a message may not outlast the chat’s timer or the policy’s', async () => {
    const { alice, bob, setPolicy } = await office();
    const choose = (retentionSeconds: 3600 | 604_800 | null) =>
      outcomeOf(
        bob.socket.request(setRetention, { chatId: between(alice, bob), retentionSeconds }),
      );
    await choose(3600);
    expect(await alice.socket.waitForMail('chat.retention')).toMatchObject([
      { retentionSeconds: 3600, changedBy: bob.userId },
    ]);
    expect(await refusalOf(sendDirect(alice, bob))).toMatchObject({
      code: 'stale_retention',
      details: { retentionSeconds: 3600 },
    });
    await sendDirect(alice, bob, { retentionSeconds: 300 });

    await setPolicy({ maxRetentionSeconds: 86_400 });
    expect([await choose(604_800), await choose(null)]).toEqual(
      Array(2).fill('retention_not_allowed'),
    );
    await setPolicy({ forcedRetentionSeconds: 300 });
    expect(await outcomeOf(sendDirect(alice, bob, { retentionSeconds: 3600 }))).toBe(
      'stale_retention',
    );
  });

  test('a device that was off never gets what expired, even before the sweep, and the sender is told', async () => {
    const { alice, bob } = await office();
    await bob.socket.close();
    const { messageId } = await sendDirect(alice, bob, { retentionSeconds: 3600 });
    const lasting = await sendDirect(alice, bob);
    server().clock.advance(2 * HOUR_MS);
    await connect(server(), bob);
    expect(messageIdsOf(bob)).toEqual([lasting.messageId]);
    await bob.socket.waitForMail('message.dropped');
    expect(await alice.socket.waitForMail('message.undelivered')).toMatchObject([
      { messageId, reason: 'expired' },
    ]);
  });

  test('expiry is not reported as undelivered when another of their devices fetched it', async () => {
    const { alice, bob, rows } = await office();
    const tablet = await addDevice(server(), bob);
    await tablet.socket.close();
    await send(alice, between(alice, bob), [bob, tablet], { retentionSeconds: 3600 });
    await bob.socket.waitForMail('message.send');
    await bob.socket.acknowledgeAll();
    await server().advance(2 * HOUR_MS);
    await alice.socket.settle();
    expect(alice.socket.mailOf('message.undelivered')).toEqual([]);
    expect((await rows('mail')).filter(({ kind }) => kind === 'message')).toEqual([]);
  });

  test('after expiry the record names nobody, still answers a late retry, and then goes too', async () => {
    const { alice, bob, rows } = await office();
    const { header, sentAt, order } = await sendDirect(alice, bob, { retentionSeconds: 300 });
    await server().advance(HOUR_MS);
    expect(await rows('messages')).toMatchObject([
      { senderId: null, senderDeviceId: null, chatId: null, audienceId: null },
    ]);
    expect(
      await alice.socket.request(sendMessage, { header, envelopes: [], attachmentIds: [] }),
    ).toEqual({ sentAt, order });
    await server().advance(ENVELOPE_LIFETIME_MS + DAY_MS);
    for (const table of ['messages', 'audiences', 'deliveryFaults', 'mail'] as const)
      expect(await rows(table)).toEqual([]);
    await sendDirect(alice, bob);
    expect(await rows('audiences')).toHaveLength(2);
  });

  test('envelopes wait 30 days, and rosters, titles and deletions until they are fetched', async () => {
    const { alice, bob } = await office();
    await bob.socket.close();
    const roster = await setMembers(alice, [alice, bob]);
    const title = await send(alice, roster, [bob], { kind: 'title' });
    await send(alice, roster, [bob]);
    await alice.socket.request(deleteMessage, (await send(alice, roster, [bob])).name);
    await server().advance(ENVELOPE_LIFETIME_MS + HOUR_MS);
    await connect(server(), bob);
    expect(bob.socket.mail.map(({ event }) => event)).toEqual([
      'chat.roster',
      'message.send',
      'message.delete',
      'message.dropped',
    ]);
    expect(messageIdsOf(bob)).toEqual([title.messageId]);
  });
});

describe('deleting for everyone', () => {
  test('a deletion replaces the envelope that still waits, and repeating it adds nothing', async () => {
    const { alice, bob } = await office();
    await bob.socket.close();
    const { name, order } = await sendDirect(alice, bob);
    await alice.socket.request(deleteMessage, name);
    await alice.socket.request(deleteMessage, name);
    await connect(server(), bob);
    expect(bob.socket.mail).toMatchObject([
      { event: 'message.dropped' },
      { event: 'message.delete', ...name, order, deletedBy: alice.userId },
    ]);
    expect(alice.socket.mail).toEqual([]);
  });

  test('it reaches former members and crosses walls, a year later, but not those who joined since', async () => {
    const { alice, bob, carol, workspace } = await office();
    const roster = await setMembers(alice, [alice, bob]);
    const { name } = await send(alice, roster, [bob]);
    await setMembers(alice, [alice, carol], roster);
    await alice.socket.request(leaveChat, roster);
    await workspace.change({
      type: 'group.unassign',
      groupId: workspace.groupIds.legal,
      userIds: [bob.userId],
    });
    await server().advance(365 * DAY_MS);

    await alice.socket.request(deleteMessage, name);
    expect(await bob.socket.waitForMail('message.delete')).toMatchObject([name]);
    await carol.socket.settle();
    expect(carol.socket.mailOf('message.delete')).toEqual([]);
  });

  test('another’s message can be deleted only by an admin in the chat, when policy allows, and is audited', async () => {
    const { alice, bob, carol, dave, setPolicy, rows } = await office();
    const { name } = await send(alice, await setMembers(alice, [alice, bob, carol]), [bob, carol]);
    const attempt = ({ socket }: Client) => outcomeOf(socket.request(deleteMessage, name));
    expect(await attempt(carol)).toBe('forbidden');
    await setPolicy({ allowOnDemandDelete: true });
    expect([await attempt(bob), await attempt(dave), await attempt(carol)]).toEqual([
      'forbidden',
      'forbidden',
      'accepted',
    ]);
    expect(await alice.socket.waitForMail('message.delete')).toMatchObject([
      { deletedBy: carol.userId },
    ]);
    expect(
      (await rows('auditEntries')).filter(({ action }) => action === 'message.delete'),
    ).toHaveLength(1);
  });
});

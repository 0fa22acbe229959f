import { changeRoster, leaveChat } from '@bulkhead/protocol/frames';
import { restoreMessage, restoreRosters } from '@bulkhead/protocol/restore';
import type { Roster } from '@bulkhead/crypto';
import { expect, test } from 'vitest';
import { chainOf } from '../../src/devices/queries.ts';
import { recordFaults } from '../../src/messages/faults.ts';
import {
  between,
  type Client,
  envelopesFor,
  headerFor,
  messageIdsOf,
  MINUTE_MS,
  openOffice,
  rosterOf,
  setMembers,
  useServer,
} from '../messaging/office.ts';
import { outcomeOf } from '../support/api.ts';

const server = useServer();

async function justReleased() {
  const office = await openOffice(server(), {
    groups: { all: ['alice', 'bob', 'carol', 'dave'], buy: ['alice'], sell: ['dave'] },
  });
  const { id, groupIds, change } = office.workspace;
  await server().services.database.write(id, ({ db, workspaceId, now }) =>
    db
      .insertInto('restores')
      .values({ workspaceId, backedUpAt: 0, restoredAt: now, held: 0 })
      .execute(),
  );
  const raiseWall = () =>
    change({ type: 'separation.add', groupIds: [groupIds.buy, groupIds.sell] });
  return { ...office, raiseWall };
}

async function offer({ socket, workspaceId, userId }: Client, ...rosters: Roster[]) {
  const authorChain = await chainOf({ db: server().services.database.read, workspaceId }, userId);
  const entries = rosters.map(({ bytes }) => ({ entry: bytes, authorChain }));
  await socket.request(restoreRosters, { chatId: rosters[0]!.chatId, entries });
}

function backdated(from: Client, to: Client, fields = {}) {
  const sentAt = server().clock.now() - MINUTE_MS;
  const header = headerFor(between(from, to), fields);
  return { header, sentAt, order: sentAt * 1000, envelopes: envelopesFor([to]) };
}

test('a message that is handed back twice waits once', async () => {
  const { alice, bob } = await justReleased();
  const message = backdated(alice, bob);
  await alice.socket.request(restoreMessage, message);
  await alice.socket.request(restoreMessage, message);
  await bob.socket.settle();
  expect(messageIdsOf(bob)).toEqual([message.header.messageId]);
});

test('two lost copies of one envelope are one fault', async () => {
  const { bob, rows } = await justReleased();
  const fault = { messageKey: 'key', deviceId: bob.deviceId, attempt: 0 };
  await server().services.database.write(bob.workspaceId, (write) =>
    recordFaults(write, 'dropped', [fault, fault]),
  );
  expect(await rows('deliveryFaults')).toHaveLength(1);
});

test('a backdated message gets no longer timer than the policy allows', async () => {
  const { alice, bob, setPolicy } = await justReleased();
  await setPolicy({ forcedRetentionSeconds: 3600 });
  const outcomes = [null, 86_400, 3600, 300].map((retentionSeconds) =>
    outcomeOf(alice.socket.request(restoreMessage, backdated(alice, bob, { retentionSeconds }))),
  );
  expect(await Promise.all(outcomes)).toEqual(['forbidden', 'forbidden', 'accepted', 'accepted']);
});

test('someone named from across a wall hears nothing of the group, then or later', async () => {
  const { alice, bob, carol, dave, raiseWall } = await justReleased();
  await raiseWall();
  const first = await rosterOf(alice, [alice, bob, dave]);
  const second = await rosterOf(alice, [alice, bob, dave, carol], first);
  await offer(alice, first);
  await offer(alice, second);
  const { chatId, bytes: entry } = await rosterOf(alice, [alice, dave, carol], second);
  await alice.socket.request(changeRoster, { chatId, entry });
  await alice.socket.request(leaveChat, { chatId });
  await dave.socket.settle();
  expect(dave.socket.mail).toEqual([]);
});

test('a member does not hear an addition from across a wall, and the others do', async () => {
  const { alice, bob, carol, dave, raiseWall } = await justReleased();
  const first = await setMembers(alice, [alice, bob, dave]);
  await raiseWall();
  await offer(alice, await rosterOf(alice, [alice, bob, dave, carol], first));
  await bob.socket.waitForMail('chat.roster', 2);
  await dave.socket.settle();
  expect(dave.socket.mailOf('chat.roster')).toHaveLength(1);
});

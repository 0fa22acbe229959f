import { changeRoster, deleteMessage, leaveChat } from '@bulkhead/protocol/frames';
import { MAX_PEOPLE_PER_NOTE, MAX_RESTORED_CHAIN_BYTES } from '@bulkhead/protocol/limits/restore';
import { restoreMessage, restoreRosters } from '@bulkhead/protocol/restore';
import { createChain, generateDeviceKeys, type Roster, signRoster } from '@bulkhead/crypto';
import { nodePrimitives } from '@bulkhead/crypto/adapters/node';
import { expect, test } from 'vitest';
import { chainOf } from '../../src/devices/queries.ts';
import { recordFaults } from '../../src/messages/faults.ts';
import { replayNotes, sealedNotes } from '../../src/restore/replay.ts';
import { newId } from '../../src/secrets.ts';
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

test('a message that is handed back behind its own deletion stays deleted', async () => {
  const { alice, bob } = await justReleased();
  const message = backdated(alice, bob);
  const { chatId, messageId } = message.header;
  await alice.socket.request(deleteMessage, { chatId, senderId: alice.userId, messageId });
  expect(await outcomeOf(alice.socket.request(restoreMessage, message))).toBe('forbidden');
  await bob.socket.settle();
  expect(messageIdsOf(bob)).toEqual([]);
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

test('nobody can bring a group under a made-up identity of a colleague', async () => {
  const { alice, bob, carol } = await justReleased();
  const owner = { workspaceId: bob.workspaceId, userId: bob.userId };
  const device = await generateDeviceKeys(nodePrimitives);
  const { entry: genesis, state } = await createChain(nodePrimitives, owner, device);
  const real = await rosterOf(alice, [alice, carol]);
  const members = [...real.members, { ...state, manager: true }];
  const chat = { workspaceId: bob.workspaceId, chatId: real.chatId };
  const { bytes } = await signRoster(nodePrimitives, chat, members, { ...device, ...owner });
  const entries = [{ entry: bytes, authorChain: [genesis] }];
  const offering = alice.socket.request(restoreRosters, { chatId: real.chatId, entries });
  expect(await outcomeOf(offering)).toBe('forbidden');
});

test("a note counts once, only if the backup lacks it, and only under this workspace's seal", async () => {
  const [{ bob, workspace }, other] = [await justReleased(), await justReleased()];
  const { services } = server();
  const setStatus = (status: 'active' | 'suspended') =>
    workspace.change({ type: 'person.update', id: bob.userId, status });
  await setStatus('suspended');
  const sealed = (await sealedNotes(services, workspace.id, 0)).map((note) => note.sealed);
  async function statusAfterReplay() {
    await setStatus('active');
    await replayNotes(services, workspace.id, sealed);
    return (await services.walls.current(workspace.id)).people.get(bob.userId)?.status;
  }

  expect(await statusAfterReplay()).toBe('active');
  await services.database.write(workspace.id, ({ db, workspaceId }) =>
    db.deleteFrom('revocationNotes').where('workspaceId', '=', workspaceId).execute(),
  );
  expect([await statusAfterReplay(), await statusAfterReplay()]).toEqual(['suspended', 'active']);
  expect(await outcomeOf(replayNotes(services, other.workspace.id, sealed))).toBe(
    'invalid_request',
  );
});

test('a departure of more people than one note holds takes two', async () => {
  const { workspace } = await justReleased();
  const groupId = workspace.groupIds.all;
  const userIds = Array.from({ length: MAX_PEOPLE_PER_NOTE + 1 }, newId);
  const people = userIds.map((id, index) => {
    return {
      type: 'person.add',
      id,
      email: `${index}@example.com`,
      displayName: 'Staff',
      role: 'member',
    } as const;
  });
  await workspace.change(...people, { type: 'group.assign', groupId, userIds });
  await workspace.change({ type: 'group.unassign', groupId, userIds });
  const notes = await sealedNotes(server().services, workspace.id, 0);
  expect(notes.map((note) => note.sealed.length < MAX_RESTORED_CHAIN_BYTES)).toEqual([true, true]);
});

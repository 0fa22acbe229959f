import { deleteMessage } from '@bulkhead/protocol/frames';
import { expect, test, vi } from 'vitest';
import { RawSocket } from '../socket/rawSocket.ts';
import {
  type Client,
  connect,
  DAY_MS,
  messageIdsOf,
  openOffice,
  send,
  sendDirect,
  setMembers,
  useServer,
} from './office.ts';

const server = useServer();
const names = Array.from({ length: 12 }, (_, index) => `member${index}` as const);

/** Alice has just sent a message to twelve people, all of them listening. */
async function inFlight() {
  const office = await openOffice(server(), {
    groups: { legal: ['alice', ...names], sales: ['erin'] },
  });
  const { alice, workspace, rows } = office;
  const members = names.map((name) => office[name]) as [Client, Client, ...Client[]];
  const roster = await setMembers(alice, [alice, ...members]);
  const { database, messaging } = server().services;
  const allListen = () =>
    database.write(workspace.id, async (write) =>
      members.map(({ deviceId }) => deviceId).every(messaging.delivery.listenersFor(write)),
    );
  await vi.waitUntil(allListen, 10_000);
  const sent = await send(alice, roster, members);
  expect(await rows('parcels')).toHaveLength(1);
  await Promise.all(members.map(({ socket }) => socket.waitForMail('message.send')));

  /** The devices whose ciphertext is anywhere in the database. */
  async function stored() {
    const bytes = Buffer.concat([
      ...(await rows('parcels')).map(({ ciphertexts }) => ciphertexts),
      ...(await rows('mail')).map(({ frame }) => frame),
    ]);
    const found = sent.envelopes.filter(([, ciphertext]) => bytes.includes(ciphertext as Buffer));
    return found.map(([deviceId]) => deviceId);
  }
  async function receipts() {
    await alice.socket.settle();
    return alice.socket.mailOf('message.ack').flatMap(({ userIds }) => userIds);
  }
  return { ...office, members, sent, stored, receipts };
}

const deviceIdsOf = (clients: Client[]) => clients.map(({ deviceId }) => deviceId);

test('each acknowledgement removes its own ciphertext and earns one receipt', async () => {
  const { members, stored, receipts } = await inFlight();
  for (const [index, { socket }] of members.entries()) {
    await Promise.all([socket.acknowledgeAll(), socket.acknowledgeAll()]);
    expect(await stored()).toEqual(deviceIdsOf(members.slice(index + 1)));
  }
  expect(await receipts()).toEqual(members.map(({ userId }) => userId));
});

test('a device that reconnects is sent the same item again, before later mail', async () => {
  const { alice, members, sent } = await inFlight();
  const [first, second] = members;
  await first.socket.acknowledgeAll();
  const [original] = second.socket.mailOf('message.send');
  await second.socket.close();
  const later = await sendDirect(alice, second);
  await connect(server(), second);
  expect(messageIdsOf(second)).toEqual([sent.messageId, later.messageId]);
  expect(second.socket.mailOf('message.send')[0]).toEqual(original);
  expect(original!.ciphertext).toEqual(sent.envelopes[1]![1]);
});

test('a locked app is woken for it', async () => {
  const { members } = await inFlight();
  const listener = await RawSocket.connect(server().url, members[0].token, { mode: 'wake' });
  expect(await listener.waitForLive('wake')).toEqual([{ event: 'wake', reason: 'message' }]);
});

test('a failure is reported, and earns no receipt', async () => {
  const { alice, members, receipts } = await inFlight();
  const [{ socket, deviceId }] = members;
  await socket.acknowledgeAll(socket.mailOf('message.send').map(({ seq }) => seq));
  expect(await alice.socket.waitForMail('message.undecryptable')).toMatchObject([{ deviceId }]);
  expect(await receipts()).toEqual([]);
});

test('a deletion drops every copy', async () => {
  const { alice, sent, stored } = await inFlight();
  await alice.socket.request(deleteMessage, sent.name);
  expect(await stored()).toEqual([]);
});

test('a wall drops the copy that it cuts off', async () => {
  const { alice, members, workspace, stored } = await inFlight();
  const [{ userId }, ...rest] = members;
  const { legal, sales } = workspace.groupIds;
  await workspace.change(
    { type: 'group.assign', groupId: sales, userIds: [userId] },
    { type: 'group.unassign', groupId: legal, userIds: [userId] },
  );
  expect(await stored()).toEqual(deviceIdsOf(rest));
  expect(await alice.socket.waitForMail('message.undelivered')).toMatchObject([{ userId }]);
});

test('copies that nobody acknowledges expire', async () => {
  const { stored } = await inFlight();
  await server().advance(31 * DAY_MS);
  expect(await stored()).toEqual([]);
});

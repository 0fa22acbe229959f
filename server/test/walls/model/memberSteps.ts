import assert from 'node:assert/strict';
import { downloadAttachment } from '@bulkhead/protocol/attachments';
import { acceptCall, endCall, inviteToCall, isPresent, syncCalls } from '@bulkhead/protocol/calls';
import { broadcastChatIdOf, directChatIdOf } from '@bulkhead/protocol/chatId';
import { getContact, listBroadcastTargets, searchContacts } from '@bulkhead/protocol/directory';
import {
  changeRoster,
  nextBroadcastPage,
  sendBroadcastPage,
  sendMessage,
  watchPresence,
} from '@bulkhead/protocol/frames';
import { claimPrekeys, getPersonKeys } from '@bulkhead/protocol/people';
import { newId } from '../../../src/secrets.ts';
import { outcomeOf } from '../../support/api.ts';
import { envelopesFor, headerFor, rosterOf } from '../../messaging/office.ts';
import { uploadFile } from '../upload.ts';
import { changeSomething } from './adminSteps.ts';
import * as oracle from './oracle.ts';
import type { Phone, World } from './world.ts';

const CHATS_FOLLOWED = 4;

const aPhone = (world: World): Phone => world.random.pick(world.activePhones());

/** Any status, and now and then an id that names nobody. */
const someoneElse = ({ random, firm }: World, me: Phone): string =>
  random.chance(0.05) ? newId() : random.pick(firm.people.filter(({ id }) => id !== me.userId)).id;

const colleagues = ({ firm }: World, me: Phone): string[] =>
  firm.people
    .map(({ id }) => id)
    .filter((id) => id !== me.userId && oracle.canReach(firm, me.userId, id));

/** Mostly people in reach, since otherwise nearly every group would be refused for one reason. */
function company(world: World, me: Phone): string[] {
  const all = colleagues(world, me);
  const pairs = all.flatMap((a) => all.map((b) => [a, b]));
  const apart = world.random.pick(pairs.filter((pair) => !oracle.allCanSit(world.firm, pair)));
  if (apart && world.random.chance(0.3)) return apart;
  const ids = world.random.some(all, 1 + world.random.below(3));
  return ids.length > 0 && world.random.chance(0.85)
    ? ids
    : [...new Set([...ids, someoneElse(world, me)])];
}

function gatheringOutcome({ firm }: World, me: Phone, ids: string[]): string {
  if (!ids.every((id) => oracle.canReach(firm, me.userId, id))) return 'forbidden';
  return oracle.allCanSit(firm, ids) ? 'accepted' : 'members_in_conflict';
}

async function expectOutcome(
  world: World,
  what: string,
  call: Promise<unknown>,
  ...expected: string[]
) {
  const outcome = await outcomeOf(call);
  assert(expected.includes(outcome), `${what}: ${outcome}, and the oracle says ${expected}`);
  world.note(`${what} ${outcome}`);
  return outcome === 'accepted';
}

const allowedIf = (allowed: boolean): string => (allowed ? 'accepted' : 'forbidden');

function directOutcome(firm: oracle.Firm, a: string, b: string): string {
  if (!oracle.canSit(firm, a, b)) return 'forbidden';
  return oracle.isActive(firm, b) ? 'accepted' : 'recipient_has_no_device';
}

async function send(
  world: World,
  me: Phone,
  header,
  userIds: string[],
  what: string,
  expected: string[],
) {
  const recipients = world.phonesOf(userIds).filter((phone) => phone !== me);
  const fields = { header, envelopes: envelopesFor(recipients), attachmentIds: [] };
  if (await expectOutcome(world, what, me.socket!.request(sendMessage, fields), ...expected)) {
    world.post(recipients, header.messageId, { senderId: me.userId });
  }
}

/** With `racing`, the send and an admin's change leave together, and either may land first. */
export async function sendDirect(world: World, racing = false): Promise<void> {
  const { firm: before } = world;
  const me = aPhone(world);
  const peerId = someoneElse(world, me);
  const header = headerFor(directChatIdOf(me.userId, peerId));
  await world.connect(me);
  const sendUnder = (...firms: oracle.Firm[]) => {
    const expected = firms.map((firm) => directOutcome(firm, me.userId, peerId));
    return send(world, me, header, [me.userId, peerId], 'direct', expected);
  };
  if (!racing) return sendUnder(before);
  const ticks = world.random.below(6);
  await changeSomething(world, async (next) => {
    for (let tick = 0; tick < ticks; tick++) await new Promise(setImmediate);
    // A sender who is being cut off may never learn what became of the message.
    if (oracle.isActive(next, me.userId)) await sendUnder(before, next);
  });
}

export async function sendFile(world: World): Promise<void> {
  const me = aPhone(world);
  const readerId = world.random.pick(colleagues(world, me));
  if (!readerId) return;
  const id = await uploadFile(world.server.url, me.token);
  const header = headerFor(directChatIdOf(me.userId, readerId));
  const recipients = world.phonesOf([me.userId, readerId]).filter((phone) => phone !== me);
  const socket = await world.connect(me);
  await socket.request(sendMessage, {
    header,
    envelopes: envelopesFor(recipients),
    attachmentIds: [id],
  });
  world.post(recipients, header.messageId, { senderId: me.userId });
  world.files.push({ id, senderId: me.userId, readerId, dropped: false });
}

export async function fetchFile(world: World): Promise<void> {
  const file = world.random.pick(world.files);
  const others = world.activePhones().filter(({ userId }) => userId !== file?.senderId);
  const me =
    (world.random.chance(0.8) && others.find(({ userId }) => userId === file?.readerId)) ||
    world.random.pick(others);
  if (!file || !me) return;
  const response = await me.fetch(downloadAttachment, { params: { id: file.id } });
  await response.arrayBuffer();
  const allowed = me.userId === file.readerId && !file.dropped;
  assert.equal(response.status, allowed ? 200 : 403, 'A download was misjudged');
  world.note(`download ${allowedIf(allowed)}`);
}

export async function createChat(world: World): Promise<void> {
  const me = aPhone(world);
  const ids = company(world, me);
  const members = ids.map((userId) => world.phonesOf([userId])[0] ?? { ...me, userId });
  const roster = await rosterOf(me, [me, ...members]);
  const socket = await world.connect(me);
  const request = socket.request(changeRoster, { chatId: roster.chatId, entry: roster.bytes });
  if (await expectOutcome(world, 'new chat', request, gatheringOutcome(world, me, ids))) {
    world.chats = [...world.chats, roster].slice(-CHATS_FOLLOWED);
  }
}

export async function sendToChat(world: World): Promise<void> {
  const { firm, random } = world;
  const roster = random.pick(world.chats);
  if (!roster) return createChat(world);
  const ids = roster.members.map(({ userId }) => userId);
  const activeIds = ids.filter((id) => oracle.isActive(firm, id));
  const me = (random.chance(0.85) && random.pick(world.phonesOf(activeIds))) || aPhone(world);
  const standing = oracle.allCanSit(firm, ids) ? 'accepted' : 'chat_frozen';
  await world.connect(me);
  const header = headerFor(roster);
  await send(world, me, header, activeIds, 'group', [
    ids.includes(me.userId) ? standing : 'forbidden',
  ]);
}

export async function broadcast(world: World): Promise<void> {
  const { firm, random } = world;
  const hasRight = ({ userId }: Phone) =>
    firm.groups.some(({ id }) => oracle.holdsRight(firm, userId, id));
  const me =
    (random.chance(0.6) && random.pick(world.activePhones().filter(hasRight))) || aPhone(world);
  const everyGroup = firm.groups.map(({ id }) => id);
  const mine = everyGroup.filter((id) => oracle.holdsRight(firm, me.userId, id));
  const { groups } = await me.call(listBroadcastTargets);
  assert.deepEqual(groups.map(({ id }) => id).sort(), mine.toSorted());

  const groupIds = random.some(
    mine.length > 0 && random.chance(0.8) ? mine : [...everyGroup, newId()],
    1 + random.below(2),
  );
  const header = headerFor(broadcastChatIdOf(me.userId));
  const socket = await world.connect(me);
  const page = socket.request(nextBroadcastPage, { messageId: header.messageId, groupIds });
  if (
    !(await expectOutcome(
      world,
      'broadcast',
      page,
      allowedIf(groupIds.every((id) => mine.includes(id))),
    ))
  )
    return;
  const { userIds } = await page;
  const audience = firm.people.filter(
    ({ id }) => oracle.isActive(firm, id) && oracle.inAudience(firm, me.userId, id, groupIds),
  );
  assert.deepEqual(userIds.toSorted(), audience.map(({ id }) => id).sort());
  const recipients = world.phonesOf(userIds).filter((phone) => phone !== me);
  await socket.request(sendBroadcastPage, { header, userIds, envelopes: envelopesFor(recipients) });
  world.post(recipients, header.messageId, { senderId: me.userId, groupIds });

  const away = random.pick(
    recipients.filter(({ socket, userId }) => !socket && userId !== me.userId),
  );
  if (!away || random.chance(0.5)) return;
  await world.deliver();
  await changeSomething(world, undefined, { senderId: me.userId, userId: away.userId, groupIds });
}

/** Rings some people, moves a wall during the call, and hangs up. */
export async function call(world: World): Promise<void> {
  const me = aPhone(world);
  const userIds = company(world, me);
  const socket = await world.connect(me);
  const invitation = socket.request(inviteToCall, { callId: newId(), chatId: null, userIds });
  if (!(await expectOutcome(world, 'call', invitation, gatheringOutcome(world, me, userIds))))
    return;
  const { callId } = (await invitation).call;
  const guests = userIds.map((id) => world.phonesOf([id])[0]);
  for (const guest of guests) await (await world.connect(guest)).request(acceptCall, { callId });
  await changeSomething(world);
  for (const phone of [me, ...guests]) {
    for (const { call } of (await phone.socket?.request(syncCalls, { callId })) ?? []) {
      const present = call.seats.filter(isPresent).map(({ userId }) => userId);
      const allReach = present.every((a) =>
        present.every((b) => oracle.canReach(world.firm, a, b)),
      );
      assert(allReach, 'A call runs across a wall');
    }
  }
  for (const phone of [me, ...guests]) await phone.socket?.request(endCall, { callId });
}

export async function listContacts(world: World): Promise<void> {
  const me = aPhone(world);
  const everyone = colleagues(world, me);
  const chosenIds = world.random.some(everyone, world.random.below(3));
  const expected = everyone.filter((id) =>
    chosenIds.every((one) => one !== id && oracle.canSit(world.firm, id, one)),
  );
  const { items } = await me.call(searchContacts, { body: { chosenIds } });
  assert.deepEqual(items.map(({ id }) => id).sort(), expected.sort(), 'The contacts are wrong');
}

export async function fetchPerson(world: World): Promise<void> {
  const { firm, random } = world;
  const me = aPhone(world);
  const userId = someoneElse(world, me);
  const reach = oracle.canReach(firm, me.userId, userId);
  const seat = oracle.canSit(firm, me.userId, userId);
  const outward = oracle.canBroadcast(firm, me.userId, userId);
  const inward = oracle.canBroadcast(firm, userId, me.userId);
  const deviceIds = [world.phonesOf([userId])[0]?.deviceId ?? newId()];
  const [what, fetch, allowed] = random.pick([
    ['profile', () => me.call(getContact, { params: { userId } }), reach],
    ['devices', () => me.call(getPersonKeys, { params: { userId } }), seat || outward || inward],
    ['prekeys', () => me.call(claimPrekeys, { body: { deviceIds } }), reach || outward],
    ['presence', async () => (await world.connect(me)).request(watchPresence, { userId }), seat],
  ] as const);
  await expectOutcome(world, what, fetch(), allowedIf(allowed));
}

export async function comeOrGo(world: World): Promise<void> {
  const phone = aPhone(world);
  await (phone.socket || world.random.chance(0.5) ? world.disconnect(phone) : world.connect(phone));
}

import { describe, expect, it } from 'vitest';
import { type TestDevice, when } from './support/device.ts';
import { isNotice, storeHolds } from './support/inspect.ts';
import { reinvited } from './support/invites.ts';
import { setUp } from './support/setUp.ts';

const team = () => setUp({ groups: { Team: ['alice', 'bob', 'carol'] } });

const signedOut = (device: TestDevice) =>
  when(device.engine.account.state, ({ status }) => status === 'signed_out');

async function verify(device: TestDevice, other: TestDevice) {
  const { identityKey } = await device.engine.people.safetyNumber(other.userId);
  await device.engine.people.setVerified(other.userId, identityKey, true);
}

describe('a further device', () => {
  it('shows the same code as its approver, and gets chats and marks but no history', async () => {
    const { world, alice, bob } = await team();
    const chatId = await alice.chats.createGroup('Matter 7', [bob.userId]);
    await alice.chats.setRetention(chatId, 3600);
    await alice.say(chatId, 'history');
    await verify(alice, bob);

    const tablet = await world.knock(alice);
    const waiting = (await alice.engine.devices.list()).find(({ linkCode }) => linkCode)!;
    expect(waiting.linkCode).toMatch(/^\d{30}$/);
    expect(tablet.engine.account.state.get()).toMatchObject({ linkCode: waiting.linkCode });
    await alice.engine.devices.approve(waiting);
    await when(tablet.engine.account.state, ({ status }) => status === 'active');

    expect(tablet.chats.list.get()).toMatchObject([{ title: 'Matter 7', retentionSeconds: 3600 }]);
    await when(tablet.engine.people.view(bob.userId), ({ verified }) => verified);
    await bob.say(chatId, 'to both');
    await tablet.sees(chatId, 'to both');
    await tablet.say(chatId, 'from the tablet');
    expect(await alice.sees(chatId, 'from the tablet')).toMatchObject({ mine: true });
    await bob.sees(chatId, 'from the tablet');
    expect(await tablet.texts(chatId)).toEqual(['to both', 'from the tablet']);
  });

  it('stops counting a message as unread once another device has read it', async () => {
    const { world, alice, bob } = await team();
    const tablet = await world.link(alice);
    const chatId = await bob.directWith(alice);
    await bob.say(chatId, 'ping');
    await when(tablet.chats.list, ([chat]) => chat?.unread === 1);
    await alice.sees(chatId, 'ping');
    await alice.chats.markRead(chatId);
    await when(tablet.chats.list, ([chat]) => chat?.unread === 0);
  });

  it('is told when it is declined', async () => {
    const { world, alice } = await team();
    const tablet = await world.knock(alice);
    await alice.engine.devices.remove(
      (await alice.engine.devices.list()).find(({ linkCode }) => linkCode)!,
    );
    expect(await signedOut(tablet)).toMatchObject({ reason: 'approval_refused' });
  });

  it('is wiped when revoked, and what it sent before still arrives', async () => {
    const { world, alice, bob } = await team();
    const tablet = await world.link(alice);
    const { deviceId } = tablet;
    const chatId = await tablet.directWith(bob);
    bob.wire.setOnline(false);
    await tablet.say(chatId, 'sent before');
    await alice.engine.devices.remove(
      (await alice.engine.devices.list()).find(({ id }) => id === deviceId)!,
    );

    expect(await signedOut(tablet)).toMatchObject({ reason: 'device_revoked', email: null });
    expect(await storeHolds(tablet, 'sent before')).toBe(false);
    expect(await storeHolds(tablet, 'signingSecret')).toBe(false);
    bob.wire.setOnline(true);
    await bob.sees(chatId, 'sent before');
    await bob.say(chatId, 'sent after');
    await alice.sees(chatId, 'sent after');
  });

  it("has its last words kept by the device that revokes it, whose clock lags the server's", async () => {
    const { world, server, alice, bob } = await team();
    const tablet = await world.link(alice);
    const { deviceId } = tablet;
    const chatId = await tablet.directWith(bob);
    alice.wire.setOnline(false);
    await server.advance(5000);
    await tablet.say(chatId, 'last words');
    await alice.engine.devices.remove(
      (await alice.engine.devices.list()).find(({ id }) => id === deviceId)!,
    );
    alice.wire.setOnline(true);
    await alice.sees(chatId, 'last words');
  });

  it('cannot be a sixth', async () => {
    const { world, alice } = await team();
    for (let linked = 1; linked < 5; linked++) {
      await world.link(alice);
      await world.advance(15 * 60_000);
    }
    await expect(world.link(alice)).rejects.toMatchObject({ code: 'too_many_devices' });
  });
});

describe('signing out', () => {
  it('erases messages and keeps the keys, so signing in again needs no approval', async () => {
    const { world, workspace, alice, bob } = await team();
    const { deviceId } = alice;
    const chatId = await alice.directWith(bob);
    await alice.say(chatId, 'confidential');
    expect(await storeHolds(alice, 'confidential')).toBe(true);
    await alice.engine.account.signOut();
    expect(await storeHolds(alice, 'confidential')).toBe(false);

    await bob.sees(chatId, 'confidential');
    await bob.say(chatId, 'while you were out');
    const { email } = workspace.people.alice;
    await alice.restart();
    await world.signIn(alice, { email }, email);
    expect(alice.deviceId).toBe(deviceId);
    await alice.sees(chatId, 'while you were out');
    expect((await bob.messages(chatId)).some(isNotice('key_changed'))).toBe(false);
  });

  it('follows removal, which wipes the device', async () => {
    const { workspace, alice, bob } = await team();
    await alice.say(await alice.directWith(bob), 'confidential');
    await workspace.change({ type: 'person.update', id: alice.userId, status: 'removed' });
    await signedOut(alice);
    expect(await storeHolds(alice, 'confidential')).toBe(false);
    expect(await storeHolds(alice, 'signingSecret')).toBe(false);
  });
});

describe('a new identity', () => {
  it('has the same safety number on both sides, and a different one than before', async () => {
    const { world, server, workspace, alice, bob } = await team();
    const bobId = bob.userId;
    const before = await alice.engine.people.safetyNumber(bobId);
    expect((await bob.engine.people.safetyNumber(alice.userId)).digits).toBe(before.digits);
    const newBob = await world.join(workspace, await reinvited(server, workspace.people.bob));
    const after = await alice.engine.people.safetyNumber(bobId);
    expect(after.digits).not.toBe(before.digits);
    expect((await newBob.engine.people.safetyNumber(alice.userId)).digits).toBe(after.digits);
  });

  it('warns in every chat, and gets no group messages until a manager adds it back', async () => {
    const { world, server, workspace, alice, bob, carol } = await team();
    const direct = await alice.directWith(bob);
    await alice.say(direct, 'first');
    const group = await alice.chats.createGroup('Matter 7', [bob.userId, carol.userId]);
    await carol.sees(group, isNotice('created'));

    const newBob = await world.join(workspace, await reinvited(server, workspace.people.bob));
    await alice.sees(direct, isNotice('key_changed'));
    await carol.sees(group, isNotice('key_changed'));
    await when(alice.chats.detail(group), (chat) => chat?.awaitingReturn.length === 1);
    await carol.say(group, 'without bob');
    await alice.say(direct, 'second');
    await newBob.sees(direct, 'second');

    await alice.chats.addMembers(group, [newBob.userId]);
    await carol.say(group, 'with bob');
    await newBob.sees(group, 'with bob');
    expect(await newBob.texts(group)).toEqual(['with bob']);
  });

  it('holds my sends to someone I had verified until I acknowledge the change', async () => {
    const { world, server, workspace, alice, bob, carol } = await team();
    const chatId = await alice.directWith(bob);
    await alice.say(chatId, 'first');
    await verify(alice, bob);
    const newBob = await world.join(workspace, await reinvited(server, workspace.people.bob));

    await alice.chats.send(chatId, { text: 'held' });
    await when(alice.engine.people.view(newBob.userId), ({ sendsHeld }) => sendsHeld);
    await alice.say(await alice.directWith(carol), 'other chats go on');
    expect((await alice.sees(chatId, 'held')).state).toBe('sending');

    await alice.engine.people.acknowledgeKeyChange(newBob.userId);
    await newBob.sees(chatId, 'held');
    await when(alice.engine.people.view(newBob.userId), (bob) => !bob.verified && !bob.keyChanged);
  });
});

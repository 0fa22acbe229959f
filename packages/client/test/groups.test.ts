import { describe, expect, it } from 'vitest';
import { type TestDevice, when } from './support/device.ts';
import { isNotice } from './support/inspect.ts';
import { setUp } from './support/setUp.ts';

async function group() {
  const world = await setUp({
    groups: { Team: ['alice', 'bob', 'carol', 'dan'], Other: ['erin'] },
  });
  const { alice, bob, carol } = world;
  const chatId = await alice.chats.createGroup('Matter 7', [bob.userId, carol.userId]);
  for (const member of [bob, carol]) await titled(member, chatId, 'Matter 7');
  return { ...world, chatId };
}

const titled = (device: TestDevice, chatId: string, title: string) =>
  when(device.chats.detail(chatId), (chat) => chat?.title === title);

describe('a group chat', () => {
  it('is read only when every member has read it', async () => {
    const { alice, bob, carol, chatId } = await group();
    const { key } = await alice.say(chatId, 'to all');
    await Promise.all([bob.sees(chatId, 'to all'), carol.sees(chatId, 'to all')]);
    await bob.chats.markRead(chatId);
    await alice.sees(chatId, (message) => message.key === key && message.state === 'delivered');
    await carol.chats.markRead(chatId);
    await alice.sees(chatId, (message) => message.key === key && message.state === 'read');
  });

  it('shows a newcomer its name and nothing earlier', async () => {
    const { alice, bob, dan, chatId } = await group();
    await alice.say(chatId, 'before');
    await alice.chats.addMembers(chatId, [dan.userId]);
    await bob.sees(chatId, isNotice('added'));
    await bob.say(chatId, 'after');
    await dan.sees(chatId, 'after');
    await titled(dan, chatId, 'Matter 7');
    expect(await dan.texts(chatId)).toEqual(['after']);
  });

  it('sends nothing that was queued offline to a member removed since', async () => {
    const { alice, bob, carol, chatId } = await group();
    const recipients: string[] = [];
    bob.wire.outbound = (frame) => {
      if (frame.event === 'message.send') {
        recipients.push(...(frame.envelopes as [string][]).map(([deviceId]) => deviceId));
      }
      return [frame];
    };
    bob.wire.setOnline(false);
    await bob.chats.send(chatId, { text: 'queued' });
    await alice.chats.removeMember(chatId, carol.userId);
    bob.wire.setOnline(true);

    await alice.sees(chatId, 'queued');
    await when(carol.chats.detail(chatId), (chat) => chat?.readOnly === 'left');
    expect(recipients).toEqual([alice.deviceId]);
    expect((await carol.say(chatId, 'let me in')).state).toBe('failed');
  });

  it('takes a member back after they were removed', async () => {
    const { alice, carol, chatId } = await group();
    await alice.chats.removeMember(chatId, carol.userId);
    await alice.say(chatId, 'while away');
    await alice.chats.addMembers(chatId, [carol.userId]);
    await alice.say(chatId, 'welcome back');
    await carol.sees(chatId, 'welcome back');
    expect(await carol.texts(chatId)).toEqual(['welcome back']);
  });

  it('passes to the longest-standing member when its manager leaves', async () => {
    const { alice, bob, carol, dan, chatId } = await group();
    await expect(bob.chats.addMembers(chatId, [dan.userId])).rejects.toHaveProperty('code');
    await expect(bob.chats.rename(chatId, 'Mine')).rejects.toMatchObject({ code: 'forbidden' });
    await alice.chats.leave(chatId);
    await when(bob.chats.detail(chatId), (chat) => chat?.iAmManager);
    await bob.chats.rename(chatId, 'Matter 8');
    await carol.sees(chatId, isNotice('renamed'));
    await titled(carol, chatId, 'Matter 8');
  });

  it('applies both changes when two managers make them at once', async () => {
    const { alice, bob, carol, dan, chatId } = await group();
    await alice.chats.makeManager(chatId, bob.userId);
    await when(bob.chats.detail(chatId), (chat) => chat?.iAmManager);
    await Promise.all([
      alice.chats.addMembers(chatId, [dan.userId]),
      bob.chats.removeMember(chatId, carol.userId),
    ]);
    const names = (device: TestDevice) =>
      when(
        device.chats.detail(chatId),
        (chat) => chat?.members.map(({ name }) => name).join() === 'Alice,Bob,Dan',
      );
    await Promise.all([alice, bob, dan].map(names));
  });

  it('refuses a bad name, and anyone out of reach', async () => {
    const { alice, bob, erin } = await group();
    for (const name of ['  ', 'x'.repeat(65)]) {
      await expect(alice.chats.createGroup(name, [bob.userId])).rejects.toMatchObject({
        code: 'invalid_request',
      });
    }
    await expect(alice.chats.createGroup('Leak', [erin.userId])).rejects.toMatchObject({
      code: 'forbidden',
    });
    expect(alice.chats.list.get()).toHaveLength(1);
  });

  it('catches a member up on a rename made while they were suspended', async () => {
    const { world, workspace, alice, carol, chatId } = await group();
    const { id, email } = workspace.people.carol;
    await workspace.change({ type: 'person.update', id, status: 'suspended' });
    await when(carol.engine.account.state, ({ status }) => status === 'signed_out');
    await alice.chats.rename(chatId, 'Renamed');
    await alice.say(chatId, 'missed');

    await workspace.change({ type: 'person.update', id, status: 'active' });
    await world.signIn(carol, { email }, email);
    await alice.say(chatId, 'seen');
    await carol.sees(chatId, 'seen');
    await titled(carol, chatId, 'Renamed');
    expect(await carol.texts(chatId)).toEqual(['seen']);
  });
});

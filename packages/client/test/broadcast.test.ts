import { broadcastChatIdOf } from '@bulkhead/protocol/chatId';
import { BROADCAST_PAGE_PEOPLE } from '@bulkhead/protocol/limits/messages';
import { seedDevice, seedWorkspace } from '@bulkhead/server/testing/seed';
import { startTestServer } from '@bulkhead/server/testing/server';
import { describe, expect, it, onTestFinished } from 'vitest';
import { jobs } from '../src/outbox/jobs.ts';
import { when } from './support/device.ts';
import { isNotice } from './support/inspect.ts';
import { setUp } from './support/setUp.ts';
import { World } from './support/world.ts';

describe('a broadcast', () => {
  it('reaches each person once, in a channel that takes no reply', async () => {
    const { world, workspace, alice, bob, carol, dan } = await setUp({
      admins: ['alice'],
      announcementGroups: { Staff: ['alice', 'bob', 'carol'], Floor: ['alice', 'bob'] },
      people: ['dan'],
    });
    const tablet = await world.link(alice);
    const channel = broadcastChatIdOf(alice.userId);
    const names = Object.keys(workspace.groupIds);
    await alice.chats.broadcast(Object.values(workspace.groupIds), 'Office closed', names);
    for (const device of [bob, carol, tablet]) {
      expect((await device.sees(channel, 'Office closed')).sentTo).toBeUndefined();
    }
    expect((await alice.sees(channel, ({ state }) => state === 'sent')).sentTo).toEqual(names);

    expect(bob.chats.list.get()).toMatchObject([
      { title: 'Alice', unread: 1, readOnly: 'broadcast' },
    ]);
    await expect(bob.chats.send(channel, { text: 'why?' })).rejects.toHaveProperty(
      'code',
      'forbidden',
    );
    expect(dan.chats.list.get()).toEqual([]);
  });

  it('tells its sender, once, who captured the screen', async () => {
    const { workspace, alice, bob, carol } = await setUp({
      admins: ['alice'],
      announcementGroups: { Staff: ['alice', 'bob', 'carol'] },
    });
    const channel = broadcastChatIdOf(alice.userId);
    await alice.chats.broadcast([workspace.groupIds.Staff], 'Results are embargoed');
    const capturers = async () =>
      (await alice.messages(channel)).flatMap(({ content }) =>
        content.type === 'notice' && content.notice.type === 'captured' ? content.notice.by.id : [],
      );
    for (const reader of [bob, bob, carol]) {
      await reader.sees(channel, 'Results are embargoed');
      await reader.chats.reportCapture(channel);
      await expect.poll(() => reader.store().range(jobs), { timeout: 30_000 }).toEqual([]);
    }
    await when(alice.chats.list, ([chat]) => chat!.unread >= 2);
    await expect.poll(capturers, { timeout: 30_000 }).toEqual([bob.userId, carol.userId]);
  });

  it('tells its broadcaster of a capture, also after they removed a device', async () => {
    const { world, workspace, alice, bob } = await setUp({
      admins: ['alice'],
      announcementGroups: { Staff: ['alice', 'bob'] },
    });
    await world.link(alice);
    const channel = broadcastChatIdOf(alice.userId);
    await alice.chats.broadcast([workspace.groupIds.Staff], 'Office closed');
    await bob.sees(channel, 'Office closed');
    await alice.engine.devices.remove(
      (await alice.engine.devices.list()).find(({ thisDevice }) => !thisDevice)!,
    );
    await bob.chats.reportCapture(channel);
    await alice.sees(channel, isNotice('captured'));
  });

  it('fails for someone without the right', async () => {
    const { workspace, alice } = await setUp({ groups: { Team: ['alice', 'bob'] } });
    await alice.chats.broadcast([workspace.groupIds.Team], 'Hear me');
    await alice.sees(broadcastChatIdOf(alice.userId), ({ failure }) => failure === 'forbidden');
  });

  it('resumes after the app is closed part of the way through', async () => {
    const world = new World(await startTestServer());
    onTestFinished(() => world.close());
    const crowd = Array.from({ length: 2 * BROADCAST_PAGE_PEOPLE }, (_, index) => `staff${index}`);
    const workspace = await seedWorkspace(world.server, {
      admins: ['alice'],
      announcementGroups: { Staff: ['alice', 'bob', ...crowd] },
    });
    await Promise.all(crowd.map((name) => seedDevice(world.server, workspace.people[name]!)));
    const alice = await world.join(workspace, workspace.people.alice!);
    const bob = await world.join(workspace, workspace.people.bob!);
    const channel = broadcastChatIdOf(alice.userId);
    const served: string[] = [];
    let stalled = true;
    alice.wire.outbound = (frame) => {
      if (frame.event !== 'broadcast.send') return [frame];
      if (stalled && served.length > 0) return [];
      served.push(...(frame.userIds as string[]));
      return [frame];
    };
    await alice.chats.broadcast([workspace.groupIds.Staff], 'Fire drill');
    const partWay = await alice.sees(channel, ({ progress }) => progress?.done);
    expect(partWay.progress!.total).toBe(crowd.length + 1);

    stalled = false;
    await alice.restart();
    await when(alice.chats.latest(channel), (message) => message?.state === 'sent');
    await bob.sees(channel, 'Fire drill');
    expect(served.sort()).toEqual(
      Object.values(workspace.people)
        .map(({ id }) => id)
        .sort(),
    );
  });
});

import { describe, expect, it } from 'vitest';
import { type EngineEvent, sweepLocked } from '../src/index.ts';
import { openNodeStore } from '../src/adapters/nodeStore.ts';
import { type TestDevice, textOf, when } from './support/device.ts';
import { isNotice, storeHolds } from './support/inspect.ts';
import { setUp } from './support/setUp.ts';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;

async function timedChat(retention: 300 | 3600 | null = 300) {
  const world = await setUp({ groups: { Team: ['alice', 'bob'] } });
  const chatId = await world.alice.directWith(world.bob);
  if (retention) await world.alice.chats.setRetention(chatId, retention);
  return { ...world, chatId };
}

async function gone(device: TestDevice, chatId: string, text: string) {
  await expect.poll(() => storeHolds(device, text)).toBe(false);
  expect(await device.texts(chatId)).not.toContain(text);
}

describe('a timed message', () => {
  it('leaves nothing in a quote, an unread count or either store', async () => {
    const { world, alice, bob, chatId } = await timedChat();
    const events: EngineEvent[] = [];
    bob.engine.onEvent((event) => events.push(event));
    const { key } = await alice.say(chatId, 'offer 4.2m');
    await alice.chats.setRetention(chatId, null);
    await when(bob.chats.list, ([chat]) => chat?.unread === 1 && chat.retentionSeconds === null);
    const reply = await bob.say(chatId, 'agreed', key);
    expect(reply.quote?.original?.text).toBe('offer 4.2m');
    await alice.sees(chatId, 'agreed');

    const redrawn = bob.sees(chatId, ({ quote }) => quote?.original === null);
    await world.advance(5 * MINUTE);
    expect(textOf(await redrawn)).toBe('agreed');
    for (const device of [alice, bob]) await gone(device, chatId, '4.2m');
    expect(bob.chats.list.get()[0]!.unread).toBe(0);
    expect(events).toContainEqual({ type: 'settled', chatId, key });
  });

  it('is never shown on a device that was off until after it expired', async () => {
    const { world, alice, bob, chatId } = await timedChat(3600);
    await bob.stop();
    await alice.say(chatId, 'too late');
    await world.advance(2 * HOUR);
    await bob.start();
    await alice.say(chatId, 'in time');
    await bob.sees(chatId, 'in time');
    expect(await bob.texts(chatId)).toEqual(['in time']);
  });

  it('lives five real minutes on clocks that are wrong, or wound back', async () => {
    const { world, alice, bob, chatId } = await timedChat();
    alice.clock.skewMs = -10 * MINUTE;
    bob.clock.skewMs = 2 * HOUR;
    for (const device of [alice, bob]) await device.restart();
    await alice.say(chatId, 'five minutes');
    await bob.sees(chatId, 'five minutes');

    await world.advance(4 * MINUTE);
    for (const device of [alice, bob]) {
      expect(await device.texts(chatId)).toEqual(['five minutes']);
      device.wire.setOnline(false);
      device.clock.skewMs -= HOUR;
    }
    await world.advance(MINUTE);
    for (const device of [alice, bob]) await gone(device, chatId, 'five minutes');
  });

  it('is not lost when a slow clock is put right', async () => {
    const { world, alice, chatId } = await timedChat();
    await alice.say(chatId, 'still here');
    alice.clock.skewMs = HOUR;
    await world.advance(MINUTE);
    await alice.sees(chatId, 'still here');
  });

  it('is not lost when it arrives just after the clock was set forward', async () => {
    const { alice, bob, chatId } = await timedChat();
    await bob.sees(chatId, isNotice('retention'));
    bob.clock.skewMs = HOUR;
    const { key } = await alice.say(chatId, 'just now');
    await alice.sees(chatId, (message) => message.key === key && message.state === 'delivered');
    expect(await bob.texts(chatId)).toEqual(['just now']);
  });

  it('stays hidden after a restart on a wound-back clock, until the server gives the time', async () => {
    const { alice, chatId } = await timedChat();
    await alice.say(chatId, 'hidden');
    await alice.stop();
    alice.wire.setOnline(false);
    alice.clock.skewMs = -HOUR;
    await alice.start();
    expect(await alice.texts(chatId)).toEqual([]);
    alice.wire.setOnline(true);
    await alice.sees(chatId, 'hidden');
  });

  it('is deleted by a locked app, which has no store key', async () => {
    const { world, alice, bob, chatId } = await timedChat();
    await alice.say(chatId, 'while locked');
    await bob.sees(chatId, 'while locked');
    await bob.stop();
    bob.platform.store = openNodeStore(`${bob.folder}/store.db`);
    expect(await sweepLocked(bob.platform)).toBeGreaterThan(4 * MINUTE);
    expect(await storeHolds(bob, 'while locked')).toBe(true);
    await world.advance(5 * MINUTE);
    expect(await sweepLocked(bob.platform)).toBeNull();
    expect(await storeHolds(bob, 'while locked')).toBe(false);

    await bob.platform.store.close();
    await bob.start();
    expect(bob.chats.list.get()[0]!.unread).toBe(0);
  });

  it('expires while its member is suspended, and the rest goes when they are removed', async () => {
    const { world, workspace, alice, bob, chatId } = await timedChat(null);
    await alice.say(chatId, 'untimed');
    await alice.chats.setRetention(chatId, 300);
    await alice.say(chatId, 'offer 4.2m');
    await bob.sees(chatId, 'offer 4.2m');
    const id = bob.userId;
    await workspace.change({ type: 'person.update', id, status: 'suspended' });
    await when(bob.engine.account.state, ({ status }) => status === 'signed_out');
    await world.advance(5 * MINUTE);
    await expect.poll(() => storeHolds(bob, '4.2m')).toBe(false);
    expect(await storeHolds(bob, 'untimed')).toBe(true);

    await workspace.change({ type: 'person.update', id, status: 'removed' });
    await bob.restart();
    await expect.poll(() => storeHolds(bob, 'untimed')).toBe(false);
  });

  it('has the same deadline on both sides when its reply is lost and the timer changes', async () => {
    const { alice, bob, chatId } = await timedChat(null);
    alice.wire.inbound = (frame) => (frame.event === 'reply' ? [] : [frame]);
    await alice.chats.send(chatId, { text: 'untimed' });
    await bob.sees(chatId, 'untimed');
    await bob.chats.setRetention(chatId, 300);
    alice.wire.inbound = null;
    await alice.restart();
    const sent = await alice.sees(chatId, ({ state }) => state === 'delivered');
    expect(sent.expiresAt).toBeNull();
  });

  it('keeps the timer that it was written under, and obeys the policy', async () => {
    const { workspace, alice, bob, chatId } = await timedChat();
    await bob.sees(chatId, isNotice('retention'));
    alice.wire.setOnline(false);
    await alice.chats.send(chatId, { text: 'written under five minutes' });
    await bob.chats.setRetention(chatId, null);
    alice.wire.setOnline(true);
    const first = await bob.sees(chatId, 'written under five minutes');
    expect(first.expiresAt! - first.sentAt).toBe(5 * MINUTE);

    const policy = { ...alice.active.policy, maxRetentionSeconds: 86_400 as const };
    await workspace.change({ type: 'policy.set', policy });
    await expect(alice.chats.setRetention(chatId, 604_800)).rejects.toMatchObject({
      code: 'retention_not_allowed',
    });
    const second = await alice.say(chatId, 'capped');
    expect(second.expiresAt! - second.sentAt).toBe(24 * HOUR);
  });
});

describe('deleting for everyone', () => {
  const tombstone = (device: TestDevice, chatId: string) =>
    device.sees(chatId, ({ content }) => content.type === 'deleted');

  it('leaves a tombstone everywhere, also on a device that never got the message', async () => {
    const { world, alice, bob, chatId } = await timedChat(null);
    const tablet = await world.link(bob);
    tablet.wire.setOnline(false);
    const { key } = await alice.say(chatId, 'mistake');
    await bob.sees(chatId, 'mistake');
    await expect(bob.chats.deleteForEveryone(key)).rejects.toMatchObject({ code: 'forbidden' });

    alice.wire.setOnline(false);
    await alice.chats.deleteForEveryone(key);
    alice.wire.setOnline(true);
    await tombstone(bob, chatId);
    tablet.wire.setOnline(true);
    for (const device of [alice, bob, tablet]) {
      await tombstone(device, chatId);
      expect(await storeHolds(device, 'mistake')).toBe(false);
      expect(device.chats.list.get()[0]!.unread).toBe(0);
    }
  });

  it('does not overtake its message when a busy store commits both together', async () => {
    const { alice, bob, chatId } = await timedChat(null);
    await alice.say(chatId, 'first');
    const [busy, free] = [Promise.withResolvers(), Promise.withResolvers()];
    alice.wrapStore = (store) => ({
      ...store,
      async get(keys) {
        // The send is about to encrypt, and has to queue behind this write.
        if (keys[0]?.includes('sessions/')) void alice.chats.saveDraft('other', 'slow');
        return store.get(keys);
      },
      async write(writes) {
        if (writes.some(([key]) => key.endsWith('drafts/other'))) {
          setImmediate(busy.resolve);
          await free.promise;
        }
        return store.write(writes);
      },
    });
    await bob.sees(chatId, 'first');
    await bob.stop();
    await alice.restart();
    const key = await alice.chats.send(chatId, { text: 'mistake' });
    await busy.promise;
    const deleting = alice.chats.deleteForEveryone(key);
    free.resolve(null);
    await deleting;

    await alice.say(chatId, 'last');
    await bob.start();
    await bob.sees(chatId, 'last');
    await expect.poll(() => bob.texts(chatId)).toEqual(['first', 'last']);
  });

  it('is still carried out after signing out and in again', async () => {
    const { world, workspace, alice, bob, chatId } = await timedChat(null);
    const { key } = await alice.say(chatId, 'mistake');
    alice.wire.setOnline(false);
    await alice.chats.deleteForEveryone(key);
    await alice.engine.account.signOut();
    alice.wire.setOnline(true);
    const { email } = workspace.people.alice;
    await world.signIn(alice, { email }, email);
    await tombstone(bob, chatId);
  });

  it('names the admin who deleted it, where policy allows that', async () => {
    const { alice, bob } = await setUp({
      groups: { Team: ['alice', 'bob'] },
      admins: ['alice'],
      policy: { allowOnDemandDelete: true },
    });
    const chatId = await bob.directWith(alice);
    await bob.say(chatId, 'against the rules');
    await alice.chats.deleteForEveryone((await alice.sees(chatId, 'against the rules')).key);
    expect((await tombstone(bob, chatId)).content).toMatchObject({ byAdmin: { name: 'Alice' } });
  });
});

import { MAX_MESSAGE_CHARACTERS } from '@bulkhead/protocol/limits/messages';
import { describe, expect, it } from 'vitest';
import { when } from './support/device.ts';
import { setUp } from './support/setUp.ts';

const pair = () => setUp({ groups: { Team: ['alice', 'bob'] } });

describe('a direct chat', () => {
  it('carries messages both ways, through sent, delivered and read', async () => {
    const { alice, bob } = await pair();
    const chatId = await alice.directWith(bob);
    expect(alice.chats.list.get()).toEqual([]);
    bob.wire.setOnline(false);
    expect(await alice.say(chatId, 'hello')).toMatchObject({ state: 'sent', mine: true });

    bob.wire.setOnline(true);
    expect(await bob.sees(chatId, 'hello')).toMatchObject({
      sender: { name: 'Alice' },
      state: null,
    });
    expect(bob.chats.list.get()).toMatchObject([{ id: chatId, title: 'Alice', unread: 1 }]);
    await alice.sees(chatId, ({ state }) => state === 'delivered');

    await bob.chats.markRead(chatId);
    expect(bob.chats.list.get()[0]!.unread).toBe(0);
    await alice.sees(chatId, ({ state }) => state === 'read');

    await bob.say(chatId, 'hello to you');
    await alice.sees(chatId, 'hello to you');
    expect(await alice.texts(chatId)).toEqual(['hello', 'hello to you']);
  });

  it('counts an emoji as one character, and refuses one character too many', async () => {
    const { alice, bob } = await pair();
    const chatId = await alice.directWith(bob);
    const longest = '🔒'.repeat(MAX_MESSAGE_CHARACTERS);
    await alice.say(chatId, longest);
    await bob.sees(chatId, longest);
    await expect(alice.chats.send(chatId, { text: `${longest}!` })).rejects.toMatchObject({
      code: 'too_large',
    });
  });

  it('sends what was queued offline in order, after a restart, with no tap', async () => {
    const { alice, bob } = await pair();
    const chatId = await alice.directWith(bob);
    alice.wire.setOnline(false);
    for (const text of ['one', 'two', 'three']) await alice.chats.send(chatId, { text });
    expect((await alice.messages(chatId)).map(({ state }) => state)).toEqual(
      Array(3).fill('sending'),
    );

    await alice.stop();
    alice.wire.setOnline(true);
    await alice.start();
    await bob.sees(chatId, 'three');
    expect(await bob.texts(chatId)).toEqual(['one', 'two', 'three']);
  });

  it('fails only the refused message, and sends it on retry once it is allowed', async () => {
    const { alice, bob, carol, workspace } = await setUp({
      groups: { Team: ['alice', 'bob'], Deal: ['alice', 'carol'] },
    });
    const [withBob, withCarol] = [await alice.directWith(bob), await alice.directWith(carol)];
    const deal = { groupId: workspace.groupIds.Deal, userIds: [carol.userId] };
    alice.wire.setOnline(false);
    const key = await alice.chats.send(withCarol, { text: 'over the wall' });
    await alice.chats.send(withBob, { text: 'still fine' });
    await workspace.change({ type: 'group.unassign', ...deal });

    alice.wire.setOnline(true);
    await bob.sees(withBob, 'still fine');
    const failed = await alice.sees(withCarol, ({ state }) => state === 'failed');
    expect(failed.failure).toBe('forbidden');
    expect(carol.chats.list.get()).toEqual([]);

    await workspace.change({ type: 'group.assign', ...deal });
    await alice.chats.retry(key);
    await carol.sees(withCarol, 'over the wall');
  });

  it('delivers once when the reply to a send is lost and the app restarts', async () => {
    const { alice, bob } = await pair();
    const chatId = await alice.directWith(bob);
    alice.wire.inbound = (frame) => (frame.event === 'reply' ? [] : [frame]);
    await alice.chats.send(chatId, { text: 'once' });
    await bob.sees(chatId, 'once');

    await alice.stop();
    alice.wire.inbound = null;
    await alice.start();
    await alice.sees(chatId, ({ state }) => state === 'delivered');
    await alice.say(chatId, 'after');
    await bob.sees(chatId, 'after');
    expect(await bob.texts(chatId)).toEqual(['once', 'after']);
    expect(bob.chats.list.get()[0]!.unread).toBe(2);
  });

  it('survives first messages that cross, and a server restart', async () => {
    const { alice, bob, server } = await pair();
    const chatId = await alice.directWith(bob);
    await bob.directWith(alice);
    await Promise.all([alice.say(chatId, 'from alice'), bob.say(chatId, 'from bob')]);
    await server.restart();
    await Promise.all([alice.say(chatId, 'again alice'), bob.say(chatId, 'again bob')]);
    await Promise.all([alice.sees(chatId, 'again bob'), bob.sees(chatId, 'again alice')]);
    expect(await alice.texts(chatId)).toHaveLength(4);
    expect(await bob.texts(chatId)).toEqual(await alice.texts(chatId));
  });

  it('reads history by page', async () => {
    const { alice, bob } = await pair();
    const chatId = await alice.directWith(bob);
    const texts = Array.from({ length: 130 }, (_, index) => `message ${index}`);
    for (const text of texts) await alice.chats.send(chatId, { text });
    await bob.sees(chatId, 'message 129');

    await bob.restart();
    const thread = bob.chats.thread(chatId);
    const unsubscribe = thread.subscribe(() => {});
    let { messages } = await when(thread, ({ status }) => status === 'ready');
    expect(messages.length).toBeLessThan(texts.length);
    while (thread.get().hasEarlier) {
      const shown = messages.length;
      thread.loadEarlier();
      ({ messages } = await when(thread, (next) => next.messages.length > shown));
    }
    expect(await bob.texts(chatId)).toEqual(texts);
    unsubscribe();
  });

  it('keeps a draft until its message is queued', async () => {
    const { alice, bob } = await pair();
    const chatId = await alice.directWith(bob);
    await alice.chats.saveDraft(chatId, 'half a thought');
    await alice.restart();
    expect(await alice.chats.loadDraft(chatId)).toBe('half a thought');
    await alice.say(chatId, 'half a thought, finished');
    expect(await alice.chats.loadDraft(chatId)).toBe('');
  });
});

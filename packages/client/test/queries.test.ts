import { expect, it, onTestFinished, vi } from 'vitest';
import { chats, ensureChat } from '../src/chats/chatRow.ts';
import { MANY_CHATS, recentChats } from '../src/chats/recentChats.ts';
import { StoreFailure } from '../src/errors.ts';
import { jobs } from '../src/outbox/jobs.ts';
import { textOf, when, type TestDevice } from './support/device.ts';
import { setUp } from './support/setUp.ts';

const pair = () => setUp({ groups: { Team: ['alice', 'bob'] } });

/** The device's next write to its outbox waits until the result is told how it ends. */
function holdNextWrite({ platform: { store } }: TestDevice) {
  const { write } = store;
  const outcome = Promise.withResolvers();
  store.write = async (writes) => {
    if (!writes.some(([key, value]) => value && key.startsWith(jobs.prefix))) return write(writes);
    store.write = write;
    await outcome.promise;
    return store.write(writes);
  };
  return outcome;
}

async function offlineThread() {
  const { alice, bob } = await pair();
  const chatId = await alice.directWith(bob);
  await alice.say(chatId, 'first');
  alice.wire.setOnline(false);
  await alice.restart();
  return { alice, bob, chatId };
}

it('shows messages as sending, in order and once each, before the disk has them', async () => {
  const { alice, bob, chatId } = await offlineThread();
  const thread = alice.chats.thread(chatId);
  const seen = new Set<string>();
  const stop = thread.subscribe(() => seen.add(thread.get().messages.map(textOf).join()));
  await when(thread, ({ status }) => status === 'ready');

  const disk = holdNextWrite(alice);
  const keys = Promise.all(['second', 'third'].map((text) => alice.chats.send(chatId, { text })));
  const third = await alice.sees(chatId, 'third');
  expect(third.state).toBe('sending');
  disk.resolve(null);
  expect((await keys)[1]).toBe(third.key);

  alice.wire.setOnline(true);
  await bob.sees(chatId, 'third');
  await alice.sees(chatId, ({ key, state }) => key === third.key && state === 'delivered');
  stop();
  expect([...seen]).toEqual(['first', 'third,second,first']);
});

it('takes back a message that could not be saved, and keeps its draft', async () => {
  const { alice, chatId } = await offlineThread();
  await alice.chats.saveDraft(chatId, 'second');
  const thread = alice.chats.thread(chatId);
  const stop = thread.subscribe(() => {});

  const disk = holdNextWrite(alice);
  const sending = alice.chats.send(chatId, { text: 'second' });
  await alice.sees(chatId, 'second');
  disk.reject(new Error('The disk is full'));
  await expect(sending).rejects.toBeInstanceOf(StoreFailure);
  await when(thread, ({ messages }) => messages.length === 1);
  stop();
  expect(await alice.chats.loadDraft(chatId)).toBe('second');
  // Work in the background may have shared that commit.
  for (const fault of alice.faults.splice(0)) expect(fault).toBeInstanceOf(StoreFailure);
});

it('starts with the newest of many chats, and has them all before it connects', async () => {
  const { alice, bob } = await pair();
  const ids = Array.from({ length: 2 * MANY_CHATS }, (_, n) => `g.${String(n).padStart(22, '0')}`);
  await alice.store().transact(async (transaction) => {
    for (const [age, id] of ids.entries()) {
      const chat = await ensureChat(transaction, id, alice.userId);
      transaction.put(chats, id, { ...chat, activeAt: 1000 - age });
    }
  });
  const listed = () => alice.chats.list.get().map(({ id }) => id);
  await alice.restart();
  expect(listed()).toEqual(ids);
  await expect.poll(() => alice.store().get(recentChats, 'ids'), { timeout: 30_000 }).toBeDefined();

  const rest = Promise.withResolvers();
  onTestFinished(() => rest.resolve(null));
  const openSocket = vi.spyOn(alice.wire, 'openSocket');
  alice.wrapStore = (store) => ({
    ...store,
    async range(range) {
      if (range.from.startsWith(chats.prefix)) await rest.promise;
      return store.range(range);
    },
  });
  await alice.restart();
  expect(listed()).toEqual(ids.slice(0, 32));
  expect(await when(alice.chats.detail(ids[150]!), (chat) => chat !== undefined)).not.toBeNull();
  expect(openSocket).not.toHaveBeenCalled();

  rest.resolve(null);
  await alice.online();
  expect(listed()).toEqual(ids);
  const chatId = await bob.directWith(alice);
  await bob.say(chatId, 'hello');
  await when(alice.chats.list, ([newest]) => newest?.id === chatId);
});

import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { nodePrimitives } from '@bulkhead/crypto/adapters/node';
import { expect, it, vi } from 'vitest';
import { openNodeStore } from '../src/adapters/nodeStore.ts';
import { STORE_KEY_SECRET, StoreFailure } from '../src/index.ts';
import { formatTable, STORE_VERSION } from '../src/store/openStore.ts';
import { Store, table } from '../src/store/store.ts';
import { setUp } from './support/setUp.ts';

const notes = table<string>('notes', { cached: true });

function newStore() {
  const backing = openNodeStore(':memory:');
  const key = nodePrimitives.randomBytes(32);
  return { backing, open: () => new Store(backing, nodePrimitives, key) };
}

it('refuses a sealed value that was moved to another key', async () => {
  const { backing, open } = newStore();
  await open().transact((transaction) => transaction.put(notes, 'a', 'first'));
  const [value] = await backing.get([`${notes.prefix}a`]);
  await backing.write([[`${notes.prefix}b`, value!]]);
  expect(await open().get(notes, 'a')).toBe('first');
  await expect(open().get(notes, 'b')).rejects.toThrow(StoreFailure);
});

it('reads through its own writes, and keeps nothing of a part that threw', async () => {
  const store = newStore().open();
  await store.transact((transaction) =>
    ['a', 'b', 'c'].forEach((key) => transaction.put(notes, key, key)),
  );
  await store.transact(async (transaction) => {
    transaction.delete(notes, 'c');
    transaction.put(notes, 'bb', 'new');
    const failing = transaction.nested(async (inner) => {
      inner.put(notes, 'a', 'lost');
      throw new Error('refused');
    });
    await expect(failing).rejects.toThrow('refused');
    expect(await transaction.range(notes, { reverse: true, limit: 2 })).toEqual([
      ['bb', 'new'],
      ['b', 'b'],
    ]);
  });
  expect(await store.getMany(notes, ['a', 'bb', 'c'])).toEqual(['a', 'new', undefined]);
});

it('changes neither memory nor disk when a write fails', async () => {
  const { backing, open } = newStore();
  const store = open();
  await store.transact((transaction) => transaction.put(notes, 'a', 'before'));
  backing.write = () => Promise.reject(new Error('disk full'));
  await expect(
    store.transact((transaction) => transaction.put(notes, 'a', 'after')),
  ).rejects.toThrow(StoreFailure);
  expect(await store.get(notes, 'a')).toBe('before');
});

it('commits queued transactions in one write, each seeing those before it and failing alone', async () => {
  const { backing, open } = newStore();
  const store = open();
  const write = vi.spyOn(backing, 'write');
  const append = (letter: string) =>
    store.transact(async (transaction) => {
      transaction.put(notes, 'word', ((await transaction.get(notes, 'word')) ?? '') + letter);
      if (letter === 'b') throw new Error('refused');
    });
  const outcomes = await Promise.allSettled(['a', 'b', 'c'].map(append));
  expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect(write).toHaveBeenCalledTimes(1);
  expect(await open().get(notes, 'word')).toBe('ac');

  write.mockRejectedValueOnce(new Error('disk full'));
  const lost = await Promise.all(
    ['d', 'b'].map((letter) => append(letter).catch((error) => error)),
  );
  expect(lost).toEqual([expect.any(StoreFailure), expect.any(StoreFailure)]);
  expect(await store.get(notes, 'word')).toBe('ac');
});

it('keeps an erasure in its place between transactions', async () => {
  const store = newStore().open();
  const put = (key: string) => store.transact((transaction) => transaction.put(notes, key, key));
  await Promise.all([put('before'), store.erase(notes.prefix), put('after')]);
  expect(await store.range(notes)).toEqual([['after', 'after']]);
});

it('lets only one engine open a store on disk', async () => {
  const { alice } = await setUp({ people: ['alice'] });
  expect(() => openNodeStore(join(alice.folder, 'store.db'))).toThrow('locked');
});

it('writes no text, name or token to the disk unsealed', async () => {
  const { alice, bob } = await setUp({ groups: { Team: ['alice', 'bob'] } });
  await alice.say(
    await alice.chats.createGroup('Project Heron', [bob.userId]),
    'the merger closes',
  );
  const token = alice.engine.api.addressOf('/').headers.Authorization!.slice('Bearer '.length);
  const files = readdirSync(alice.folder).filter((name) => name.startsWith('store.db'));
  const disk = Buffer.concat(files.map((name) => readFileSync(join(alice.folder, name))));
  expect(disk.includes('h/messages/')).toBe(true);
  for (const secret of ['Project Heron', 'the merger closes', 'alice@example.com', token]) {
    expect(disk.includes(secret)).toBe(false);
  }
});

it('leaves a store from a newer version untouched', async () => {
  const { alice, bob } = await setUp({ groups: { Team: ['alice', 'bob'] } });
  const chatId = await alice.directWith(bob);
  await alice.say(chatId, 'kept');
  const setVersion = (version: number) =>
    alice.store().transact((transaction) => transaction.put(formatTable, 'version', version));
  await setVersion(STORE_VERSION + 1);
  await expect(alice.restart()).rejects.toThrow('Update the app');
  await setVersion(STORE_VERSION);
  await alice.platform.store.close();
  await alice.start();
  expect(await alice.texts(chatId)).toEqual(['kept']);
});

it('starts afresh when the keystore has lost its key', async () => {
  const { alice } = await setUp({ people: ['alice'] });
  alice.secrets.delete(STORE_KEY_SECRET);
  await alice.restart();
  expect(alice.engine.account.state.get()).toEqual({ status: 'no_workspace' });
  expect([...alice.secrets.keys()]).toEqual([STORE_KEY_SECRET]);
});

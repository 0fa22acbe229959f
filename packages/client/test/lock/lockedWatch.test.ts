import { join } from 'node:path';
import { LOCKED_SWEEP_INTERVAL_MS } from '@bulkhead/protocol/limits/lock';
import { expect, test, vi } from 'vitest';
import { openNodeStore } from '../../src/adapters/nodeStore.ts';
import { messages } from '../../src/history/rows.ts';
import { watchWhileLocked } from '../../src/lock/lockedWatch.ts';
import { Signal } from '../../src/observable.ts';
import { STORE_KEY_SECRET } from '../../src/store/openStore.ts';
import { when } from '../support/device.ts';
import { setUp } from '../support/setUp.ts';

test('without the store’s key, messages still expire and a new one is announced without text', async () => {
  const { world, alice, bob } = await setUp({ groups: { Litigation: ['alice', 'bob'] } });
  const chatId = await alice.directWith(bob);
  await alice.chats.setRetention(chatId, 300);
  await when(alice.chats.detail(chatId), (chat) => chat?.retentionSeconds === 300);
  await alice.say(chatId, 'offer 4.2m');
  await bob.sees(chatId, 'offer 4.2m');
  await bob.stop();

  const storeKey = bob.secrets.get(STORE_KEY_SECRET)!;
  bob.secrets.delete(STORE_KEY_SECRET);
  const store = openNodeStore(join(bob.folder, 'store.db'));
  const rows = async () =>
    (await store.range({ from: messages.prefix, to: `${messages.prefix}~` })).length;
  const rowsBefore = await rows();
  const tray = {
    expiresAlerts: true,
    show: vi.fn(async () => {}),
    withdraw: async () => {},
    withdrawAll: async () => {},
  };
  const stop = await watchWhileLocked(
    { ...bob.platform, store },
    { tray, ringing: new Signal(false), onWake() {}, async onRevoked() {} },
  );

  await world.advance(300_000 + LOCKED_SWEEP_INTERVAL_MS);
  await expect.poll(rows).toBe(rowsBefore - 1);
  await alice.say(chatId, 'counter-offer 5m');
  await expect
    .poll(() => tray.show.mock.lastCall)
    .toEqual([{ chatId: null, preview: null, expiresInMs: null, quiet: false }]);

  await stop();
  await store.close();
  bob.secrets.set(STORE_KEY_SECRET, storeKey);
  await bob.start();
  await bob.sees(chatId, 'counter-offer 5m');
  expect(await bob.texts(chatId)).toEqual(['counter-offer 5m']);
});

import { KEY_BYTES } from '@bulkhead/crypto';
import { StoreFailure } from '../errors.ts';
import type { Platform } from '../platform.ts';
import { Store } from './store.ts';
import { ACCOUNT_PREFIX, HISTORY_PREFIX, KEPT_PREFIX, type Table } from './table.ts';

/** The name in `Platform.secrets` of the key that seals the store. */
export const STORE_KEY_SECRET = 'storeKey';

/** Raise it, and migrate below, whenever a released row changes shape. */
export const STORE_VERSION = 1;

/** Never erased: the format outlives every account. */
export const formatTable: Table<number> = { prefix: 'format/', plain: true };

export async function openStore(platform: Platform): Promise<Store> {
  const { primitives, secrets } = platform;
  const savedKey = await secrets.get(STORE_KEY_SECRET);
  const key = savedKey ?? primitives.randomBytes(KEY_BYTES);
  const store = new Store(platform.store, primitives, key);

  const version = await store.get(formatTable, 'version');
  if (version !== undefined && version > STORE_VERSION) {
    throw new StoreFailure('A newer version of the app wrote this data. Update the app.');
  }
  if (!savedKey) {
    // Rows sealed under a key that is gone, as after a forgotten app passcode, can never open.
    for (const prefix of [HISTORY_PREFIX, KEPT_PREFIX, ACCOUNT_PREFIX]) await store.erase(prefix);
    await secrets.set(STORE_KEY_SECRET, key);
  }
  if (version === undefined) {
    await store.transact((transaction) => transaction.put(formatTable, 'version', STORE_VERSION));
  }
  return store;
}

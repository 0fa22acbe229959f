import type { KeyRange, OrderedStore } from '@bulkhead/client/platform';
import { openDB, unwrap, type DBSchema, type IDBPObjectStore } from 'idb';

interface Schema extends DBSchema {
  entries: { key: string; value: Uint8Array };
}
type Entries = IDBPObjectStore<Schema, ['entries'], 'entries'>;

/** IndexedDB would store all of the buffer behind a view. */
const withOwnBuffer = (value: Uint8Array): Uint8Array =>
  value.byteLength === value.buffer.byteLength ? value : new Uint8Array(value);

const boundsOf = ({ from, to }: KeyRange): IDBKeyRange => IDBKeyRange.bound(from, to, false, true);

/** `getAll` only reads upwards, so a page read downwards first finds its lowest key. */
async function lowestKeyOfPage(entries: Entries, range: KeyRange, limit: number): Promise<string> {
  const highest = await entries.openKeyCursor(boundsOf(range), 'prev');
  const lowest = await highest?.advance(limit - 1);
  return lowest?.key ?? range.from;
}

/** In one request, because every row of the Chats list asks for its latest message. */
async function lastEntry(entries: Entries, range: KeyRange): Promise<[string, Uint8Array][]> {
  const last = await entries.openCursor(boundsOf(range), 'prev');
  return last ? [[last.key, last.value]] : [];
}

export async function openStore(): Promise<OrderedStore> {
  const database = await openDB<Schema>('bulkhead', 1, {
    upgrade: (created) => created.createObjectStore('entries'),
  });

  return {
    get(keys) {
      const { store } = database.transaction('entries');
      return Promise.all(keys.map((key) => store.get(key)));
    },

    async range(range) {
      const { to, limit, reverse } = range;
      if (range.from >= to || limit === 0) return [];
      const { store } = database.transaction('entries');
      if (reverse && limit === 1) return lastEntry(store, range);
      const from = reverse && limit ? await lowestKeyOfPage(store, range, limit) : range.from;
      const bounds = boundsOf({ from, to });
      const [keys, values] = await Promise.all([
        store.getAllKeys(bounds, limit),
        store.getAll(bounds, limit),
      ]);
      const rows = values.map((value, index): [string, Uint8Array] => [
        keys[index] as string,
        value,
      ]);
      return reverse ? rows.reverse() : rows;
    },

    async write(writes) {
      const transaction = database.transaction('entries', 'readwrite', { durability: 'strict' });
      // The bare store, because a large batch needs no promise for each of its requests.
      const entries = unwrap(transaction.store);
      try {
        for (const [key, value] of writes) {
          if (value) entries.put(withOwnBuffer(value), key);
          else entries.delete(key);
        }
      } catch (error) {
        transaction.abort();
        await transaction.done.catch(() => undefined);
        throw error;
      }
      transaction.commit();
      await transaction.done;
    },

    // A page has no say in when its browser compacts IndexedDB.
    scrub: () => Promise.resolve(),

    close: async () => database.close(),
  };
}

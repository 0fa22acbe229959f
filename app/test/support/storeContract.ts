import type { OrderedStore, StoreWrite } from '@bulkhead/client/platform';

const bytes = (...values: number[]) => Uint8Array.from(values);
const plain = (value?: Uint8Array) => value && [...value];

/** What the engine relies on. `open` opens the same store each time within a test. */
export function behavesAsAnOrderedStore(open: () => Promise<OrderedStore>) {
  let store: OrderedStore;
  beforeEach(async () => {
    store = await open();
  });
  afterEach(() => store.close());

  const fill = (keys: string[]) => store.write(keys.map((key, index) => [key, bytes(index % 256)]));
  const keysOf = async (range) => (await store.range(range)).map(([key]) => key);

  test('answers each key in the order asked, with undefined for a missing one', async () => {
    await fill(['a', 'b', `it's "odd"`]);
    const found = await store.get(['b', 'missing', 'a', 'b', `it's "odd"`]);
    expect(found.map(plain)).toEqual([[1], undefined, [0], [1], [2]]);
    expect(await store.get([])).toEqual([]);
  });

  test('replaces and deletes, and accepts an empty write', async () => {
    await fill(['a', 'b']);
    await store.write([
      ['a', bytes(9)],
      ['b', null],
      ['never there', null],
    ]);
    await store.write([]);
    expect((await store.get(['a', 'b'])).map(plain)).toEqual([[9], undefined]);
  });

  test('keeps only the bytes that a view covers', async () => {
    await store.write([['view', bytes(1, 2, 3, 4).subarray(1, 3)]]);
    const [value] = await store.get(['view']);
    expect(plain(value)).toEqual([2, 3]);
    expect(value!.buffer.byteLength).toBe(2);
  });

  test('sorts by code unit, with no regard to case or numbers', async () => {
    const keys = ['a', 'B', '_', '10', '9', '-', 'a/b', 'a.b', '~'];
    await fill(keys);
    expect(await keysOf({ from: '', to: '\x7f' })).toEqual([...keys].sort());
  });

  test('agrees with a sorted list on every range, limit and direction', async () => {
    const keys = ['b', 'c', 'e', 'f'];
    await fill(keys);
    for (const from of 'abdfg') {
      for (const to of 'abdfg') {
        for (const limit of [undefined, 0, 1, 2, 4, 5]) {
          const inside = keys.filter((key) => key >= from && key < to);
          expect(await keysOf({ from, to, limit })).toEqual(inside.slice(0, limit));
          expect(await keysOf({ from, to, limit, reverse: true })).toEqual(
            inside.reverse().slice(0, limit),
          );
        }
      }
    }
  });

  test('writes nothing of a batch that fails part way', async () => {
    await fill(['kept']);
    const unstorable = [Symbol(), bytes(1)] as unknown as StoreWrite;
    await expect(
      store.write([['new', bytes(1)], ['kept', null], unstorable]),
    ).rejects.toBeDefined();
    expect(await keysOf({ from: '', to: '~' })).toEqual(['kept']);
  });

  test('takes a batch larger than the sessions of a full group, and reads it back whole', async () => {
    const keys = Array.from(
      { length: 3000 },
      (_, index) => `row/${String(index).padStart(4, '0')}`,
    );
    await fill(keys);
    expect((await store.get(keys)).map((value) => value![0])).toEqual(
      keys.map((_, index) => index % 256),
    );
    const [last] = await store.range({ from: 'row/', to: 'row0', limit: 50, reverse: true });
    expect([last![0], plain(last![1])]).toEqual(['row/2999', [2999 % 256]]);
  });

  test('still holds a write after it is closed and opened', async () => {
    await fill(['a']);
    await store.scrub();
    await store.close();
    store = await open();
    expect(await keysOf({ from: '', to: '~' })).toEqual(['a']);
  });
}

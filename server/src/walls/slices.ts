import { setImmediate as nextTurn } from 'node:timers/promises';

/** A few milliseconds of work, and far fewer bound values than a statement may have. */
const ITEMS_PER_SLICE = 500;

/** SQLite answers without ever yielding, so calls and other requests get a turn between slices. */
export async function inSlices<Item>(
  items: readonly Item[],
  run: (slice: Item[]) => unknown,
): Promise<void> {
  for (let start = 0; start < items.length; start += ITEMS_PER_SLICE) {
    if (start > 0) await nextTurn();
    await run(items.slice(start, start + ITEMS_PER_SLICE));
  }
}

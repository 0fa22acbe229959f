/** Keeps a statement's bound values well under what SQLite and PostgreSQL accept. */
const ROWS_PER_STATEMENT = 500;

export async function inSlices<Item>(
  items: readonly Item[],
  run: (slice: Item[]) => Promise<unknown>,
): Promise<void> {
  for (let start = 0; start < items.length; start += ROWS_PER_STATEMENT) {
    await run(items.slice(start, start + ROWS_PER_STATEMENT));
  }
}

/**
 * Opening a thousand chats takes longer than drawing the list. So a device with many remembers which
 * were on top, opens those first at launch, and opens the others behind the first screen.
 */
import type { Context } from '../context.ts';
import { Mirror } from '../store/mirror.ts';
import { table } from '../store/table.ts';
import { chats, type ChatRow } from './chatRow.ts';

/** More than the tallest window shows. */
const RECENT_CHATS = 32;
/** Fewer than this open at once in no time. */
export const MANY_CHATS = 100;
/** The first screen's own reads go first. */
const FIRST_SCREEN_MS = 250;
/** A list that missed the last changes is put right as soon as the other chats are open. */
const REMEMBER_AFTER_MS = 2000;

export const recentChats = table<string[]>('recentChats', { kept: true, cached: true });

function rememberRecent({ store, lifetime }: Context, mirror: Mirror<ChatRow>): void {
  let waiting = false;
  const save = (): Promise<void> =>
    store.transact(async (transaction) => {
      waiting = false;
      const ids = [...mirror.rows.values()]
        .sort((a, b) => (b.activeAt ?? 0) - (a.activeAt ?? 0))
        .slice(0, RECENT_CHATS)
        .map(({ id }) => id)
        .sort();
      const saved = await transaction.get(recentChats, 'ids');
      if (!lifetime.ended && saved?.join() !== ids.join()) transaction.put(recentChats, 'ids', ids);
    });
  const saveSoon = (): void => {
    if (waiting || mirror.rows.size < MANY_CHATS) return;
    waiting = true;
    lifetime.after(REMEMBER_AFTER_MS, () => lifetime.background(save()));
  };
  lifetime.own(mirror.changes.subscribe(saveSoon));
  saveSoon();
}

/** `complete` settles when `mirror` has every chat. */
export async function loadChats(
  context: Context,
): Promise<{ mirror: Mirror<ChatRow>; complete: Promise<void> }> {
  const { store, lifetime } = context;
  const ids = await store.get(recentChats, 'ids');
  const mirror = await (ids ? Mirror.loadSome(store, chats, ids) : Mirror.load(store, chats));
  const loading = ids
    ? new Promise<void>((resolve) => lifetime.after(FIRST_SCREEN_MS, resolve)).then(() =>
        mirror.loadRest(() => !lifetime.ended),
      )
    : Promise.resolve();
  const complete = loading.then(
    () => rememberRecent(context, mirror),
    (error: unknown) => lifetime.report(error),
  );
  return { mirror, complete };
}

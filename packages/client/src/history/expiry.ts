/** Deletes messages at their deadlines, and scrubs the store after any text has gone. */
import type { Context } from '../context.ts';
import type { Platform } from '../platform.ts';
import { Store } from '../store/store.ts';
import { sortable, type Reader } from '../store/table.ts';
import { ServerClock } from '../time/serverClock.ts';
import { removeAt } from './history.ts';
import { deadlines, discardedFiles, messages, parseDeadlineKey, unreadMarks } from './rows.ts';

const PAGE_ROWS = 500;
/** Also how often the clock is saved, which bounds how far a wound-back clock goes unnoticed. */
const LONGEST_WAIT_MS = 30_000;

const dueIn = (reader: Reader, now: number, limit?: number): Promise<[string, string | null][]> =>
  reader.range(deadlines, { before: sortable(now + 1), limit });

/**
 * For a locked app, which has no store key. The deadlines stay, so that `Expiry` finishes the
 * bookkeeping after unlocking. Resolves with the time until the next deadline, if there is one.
 */
export async function sweepLocked(platform: Platform): Promise<number | null> {
  const store = new Store(platform.store, platform.primitives, null);
  const now = (await ServerClock.load(store, platform.clock)).now();
  const due = await dueIn(store, now);
  await store.transact((transaction) => {
    for (const [key, localFile] of due) {
      transaction.delete(messages, parseDeadlineKey(key).place);
      if (localFile !== null) transaction.put(discardedFiles, localFile, true);
    }
  });
  if (due.length > 0) await store.scrub();
  const next = (await store.range(deadlines, { limit: due.length + 1 }))[due.length];
  return next ? parseDeadlineKey(next[0]).expiresAt - now : null;
}

export class Expiry {
  readonly #context: Context;
  #wakeAt = Infinity;
  #cancelTimer: (() => void) | undefined;

  constructor(context: Context) {
    this.#context = context;
  }

  /** Resolves once all that is already due has gone, so that none of it is ever drawn. */
  async start(): Promise<void> {
    const { store, time, lifetime } = this.#context;
    lifetime.own(time.corrections.subscribe(() => lifetime.background(this.#sweep())));
    lifetime.own(
      store.onChange(deadlines, (changes) => {
        for (const [key, row] of changes) {
          if (row !== undefined) this.#wakeBy(parseDeadlineKey(key).expiresAt);
        }
      }),
    );
    lifetime.own(
      store.onChange(messages, (changes) => {
        const textGone = [...changes.values()].some(
          (row) => !row || row.content.type === 'deleted',
        );
        if (textGone) lifetime.background(store.scrub());
      }),
    );
    await this.#sweep();
  }

  async #sweep(): Promise<void> {
    const context = this.#context;
    const { store, time, connection, lifetime } = context;
    this.#wakeAt = Infinity;
    this.#wakeBy(time.now() + LONGEST_WAIT_MS);
    if (time.hasLeapt()) await connection.probe();

    let removed: number;
    do {
      removed = await store.transact(async (transaction) => {
        const due = lifetime.ended ? [] : await dueIn(transaction, time.now(), PAGE_ROWS);
        await transaction.getMany(
          unreadMarks,
          due.map(([key]) => parseDeadlineKey(key).place),
        );
        for (const [key, localFile] of due) {
          const { expiresAt, place } = parseDeadlineKey(key);
          await removeAt(context, transaction, place, { expiresAt, localFile });
        }
        return due.length;
      });
    } while (removed === PAGE_ROWS);

    const [next] = await store.range(deadlines, { limit: 1 });
    if (next) this.#wakeBy(parseDeadlineKey(next[0]).expiresAt);
    if (next) await time.save(store);
  }

  #wakeBy(deadline: number): void {
    if (deadline >= this.#wakeAt) return;
    const { time, lifetime } = this.#context;
    this.#wakeAt = deadline;
    this.#cancelTimer?.();
    const wait = Math.max(0, deadline - time.now());
    this.#cancelTimer = lifetime.after(wait, () => lifetime.background(this.#sweep()));
  }
}

/** The newest stretch of one chat, read once by page and then kept in step with commits. */
import type { Context } from '../context.ts';
import { messages, parsePlace, type MessageRow } from '../history/rows.ts';
import type { MessageJob, Queued } from '../outbox/jobs.ts';
import type { Mirror } from '../store/mirror.ts';
import type { Changes } from '../store/table.ts';
import { people } from '../trust/personRow.ts';
import type { MessageView, Thread } from '../views.ts';
import { keyOfEntry, messageViewOf, quotedKeyOf, type Entry } from './messageViews.ts';
import type { QuerySource } from './query.ts';
import type { Unsaved } from './unsaved.ts';

const sameItems = <T>(a: readonly T[], b: readonly T[]): boolean =>
  a.length === b.length && a.every((item, index) => item === b[index]);

/** An unchanged view keeps its identity, so that its bubble is not drawn again. */
const looksTheSame = (a: MessageView, b: MessageView): boolean =>
  JSON.stringify(a) === JSON.stringify(b);

interface WindowOptions {
  size: number;
  /** Reading one more than is shown tells whether there is anything earlier. */
  spareRows: 0 | 1;
  unsaved?: Unsaved;
}

export class ThreadWindow implements QuerySource<Thread> {
  readonly initial: Thread = { status: 'loading', messages: [], hasEarlier: false };
  /** How many stored messages to show. */
  size: number;
  readonly #context: Context;
  readonly #queue: Mirror<Queued>;
  readonly #chatId: string;
  readonly #spareRows: number;
  readonly #unsaved: Unsaved | undefined;
  /** Every stored row from the oldest one here onwards, by place. */
  #rows = new Map<string, MessageRow>();
  #reachesStart = false;
  /** Commits not yet applied to `#rows`. */
  #backlog: [place: string, row: MessageRow | undefined][] = [];
  #views = new Map<string, { entry: Entry; view: MessageView }>();
  #labelsStale = false;
  #thread = this.initial;

  constructor(context: Context, queue: Mirror<Queued>, chatId: string, options: WindowOptions) {
    this.#context = context;
    this.#queue = queue;
    this.#chatId = chatId;
    this.#spareRows = options.spareRows;
    this.#unsaved = options.unsaved;
    this.size = options.size;
  }

  watch(invalidate: () => void): (() => void)[] {
    const { store, time } = this.#context;
    this.#rows = new Map();
    this.#reachesStart = false;
    const onMessages = (changes: Changes<MessageRow>): void => {
      const mine = [...changes].filter(([place]) => place.startsWith(`${this.#chatId}/`));
      this.#backlog.push(...mine);
      if (mine.length > 0) invalidate();
    };
    const onJobs = (changes: Changes<Queued>): void => {
      const concerned = [...changes].some(
        ([id, job]) =>
          this.#views.has(id) || (job?.type === 'message' && job.chatId === this.#chatId),
      );
      if (concerned) invalidate();
    };
    const relabel = (): void => {
      this.#labelsStale = true;
      invalidate();
    };
    const onUnsaved = (chatId: string): void => {
      if (chatId === this.#chatId) invalidate();
    };
    return [
      ...(this.#unsaved ? [this.#unsaved.changes.subscribe(onUnsaved)] : []),
      store.onChange(messages, onMessages),
      this.#queue.changes.subscribe(onJobs),
      store.onChange(people, relabel),
      time.corrections.subscribe(relabel),
    ];
  }

  async compute(): Promise<Thread> {
    const touched = new Set<string>();
    for (this.#applyBacklog(touched); !this.#reachesStart && this.#rows.size < this.#capacity;) {
      await this.#readEarlier();
      this.#applyBacklog(touched);
    }
    const newestFirst = [...this.#rows].sort(([a], [b]) => (a < b ? 1 : -1));
    if (newestFirst.length > this.#capacity) {
      this.#rows = new Map(newestFirst.slice(0, this.#capacity));
      this.#reachesStart = false;
    }
    const stored = newestFirst
      .slice(0, this.size)
      .map(([, row]) => row)
      .filter(({ expiresAt }) => !this.#context.time.hides(expiresAt));

    const unsaved = this.#unsaved?.in(this.#chatId).filter(({ id }) => !this.#queue.rows.has(id));
    const views = await this.#viewsOf([...(unsaved ?? []), ...this.#queued(), ...stored], touched);
    const hasEarlier = newestFirst.length > this.size;
    const { status, messages: shown } = this.#thread;
    if (
      status === 'loading' ||
      hasEarlier !== this.#thread.hasEarlier ||
      !sameItems(views, shown)
    ) {
      this.#thread = { status: 'ready', messages: views, hasEarlier };
    }
    return this.#thread;
  }

  get #capacity(): number {
    return this.size + this.#spareRows;
  }

  #oldestPlace(): string | undefined {
    let oldest: string | undefined;
    for (const place of this.#rows.keys())
      if (oldest === undefined || place < oldest) oldest = place;
    return oldest;
  }

  async #readEarlier(): Promise<void> {
    const limit = this.#capacity - this.#rows.size;
    const range = { prefix: `${this.#chatId}/`, before: this.#oldestPlace(), limit, reverse: true };
    const page = await this.#context.store.range(messages, range);
    for (const [place, row] of page) this.#rows.set(place, row);
    this.#reachesStart = page.length < limit;
  }

  #applyBacklog(touched: Set<string>): void {
    const oldest = this.#oldestPlace();
    for (const [place, row] of this.#backlog.splice(0)) {
      touched.add(parsePlace(place).key);
      // A row from before the window would leave a gap. It is read when the window gets there.
      const inWindow = this.#reachesStart || (oldest !== undefined && place >= oldest);
      if (row && inWindow) this.#rows.set(place, row);
      else this.#rows.delete(place);
    }
  }

  #queued(): Queued<MessageJob>[] {
    return [...this.#queue.rows.values()]
      .filter(
        (job): job is Queued<MessageJob> =>
          job.type === 'message' && job.chatId === this.#chatId && job.content.type === 'text',
      )
      .sort((a, b) => b.position - a.position);
  }

  async #viewsOf(entries: Entry[], touched: Set<string>): Promise<MessageView[]> {
    const labelsStale = this.#labelsStale;
    this.#labelsStale = false;
    const built = await Promise.all(
      entries.map(async (entry) => {
        const known = this.#views.get(keyOfEntry(entry));
        const quoteTouched = touched.has(quotedKeyOf(entry) ?? '');
        if (known?.entry === entry && !labelsStale && !quoteTouched) return known;
        const view = await messageViewOf(this.#context, entry);
        return { entry, view: known && looksTheSame(known.view, view) ? known.view : view };
      }),
    );
    this.#views = new Map(built.map((each) => [each.view.key, each]));
    return [...this.#views.values()].map(({ view }) => view);
  }
}

/** Observables that are computed from the store, and only while someone is looking. */
import { Emitter, type Observable } from '../observable.ts';
import type { Lifetime } from '../lifetime.ts';

export interface QuerySource<T> {
  initial: T;
  compute(): Promise<T>;
  /** Starts listening for what would change the result. Returns the functions that stop it. */
  watch(invalidate: () => void): (() => void)[];
}

export class Query<T> implements Observable<T> {
  readonly #source: QuerySource<T>;
  readonly #lifetime: Lifetime;
  readonly #changes = new Emitter();
  #value: T;
  #subscribers = 0;
  #stops: (() => void)[] = [];
  #computing = false;
  #stale = false;

  constructor(lifetime: Lifetime, source: QuerySource<T>) {
    this.#lifetime = lifetime;
    this.#source = source;
    this.#value = source.initial;
  }

  /** Called when the first subscriber comes and when the last one goes. */
  onWatched: ((watched: boolean) => void) | undefined;

  readonly get = (): T => this.#value;

  readonly subscribe = (listener: () => void): (() => void) => {
    const unsubscribe = this.#changes.subscribe(() => listener());
    if (++this.#subscribers === 1) {
      this.#stops = this.#source.watch(this.invalidate);
      this.onWatched?.(true);
      this.invalidate();
    }
    return () => {
      unsubscribe();
      if (--this.#subscribers > 0) return;
      for (const stop of this.#stops) stop();
      this.onWatched?.(false);
    };
  };

  readonly invalidate = (): void => {
    this.#stale = true;
    if (!this.#computing) this.#lifetime.background(this.#recompute());
  };

  async #recompute(): Promise<void> {
    this.#computing = true;
    try {
      // One commit may touch several watched tables. This gathers them into one computation.
      await Promise.resolve();
      while (this.#stale && !this.#lifetime.ended) {
        this.#stale = false;
        const value = await this.#source.compute();
        if (Object.is(value, this.#value)) continue;
        this.#value = value;
        this.#changes.emit();
      }
    } finally {
      this.#computing = false;
    }
  }
}

/** Hands out one query per key, and forgets it, text and all, when its last subscriber goes. */
export function sharedByKey<Q extends Pick<Query<unknown>, 'onWatched'>>(
  create: (key: string) => Q,
): (key: string) => Q {
  const queries = new Map<string, Q>();
  return (key) => {
    const existing = queries.get(key);
    if (existing) return existing;
    const query = create(key);
    query.onWatched = (watched) => {
      if (watched) queries.set(key, query);
      else if (queries.get(key) === query) queries.delete(key);
    };
    queries.set(key, query);
    return query;
  };
}

import { Signal, type Observable } from '@bulkhead/client/observable';

type Source = Pick<Observable<unknown>, 'subscribe'>;

/** Runs `effect` now and whenever a source changes. Returns a function that stops it. */
export function follow(sources: readonly Source[], effect: () => void): () => void {
  const unsubscribes = sources.map((source) => source.subscribe(effect));
  effect();
  return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
}

/** A value computed from others, for as long as the process lives. */
export function derive<T>(sources: readonly Source[], compute: () => T): Observable<T> {
  const derived = new Signal(compute());
  follow(sources, () => derived.set(compute()));
  return derived;
}

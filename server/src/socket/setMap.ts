const NOTHING: ReadonlySet<never> = new Set();

/** Sets by key. A key whose set has emptied takes no memory. */
export class SetMap<Item> {
  readonly #sets = new Map<string, Set<Item>>();

  get(key: string): ReadonlySet<Item> {
    return this.#sets.get(key) ?? NOTHING;
  }

  keys(): string[] {
    return [...this.#sets.keys()];
  }

  add(key: string, item: Item): void {
    this.#sets.set(key, (this.#sets.get(key) ?? new Set<Item>()).add(item));
  }

  delete(key: string, item: Item): void {
    const set = this.#sets.get(key);
    if (set?.delete(item) && set.size === 0) this.#sets.delete(key);
  }
}

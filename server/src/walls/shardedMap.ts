/** A new version copies only the shards that it touches: about 200 of 50,000 entries per key. */
const SHARD_COUNT = 256;

function shardOf(key: string): number {
  let hash = 0;
  for (let index = 0; index < key.length; index++) hash = (hash * 31 + key.charCodeAt(index)) | 0;
  return hash & (SHARD_COUNT - 1);
}

export interface ShardedEdit<Value> {
  /** It changes with every `set`, so hand it on only after the last. */
  readonly map: ShardedMap<Value>;
  /** A value of `undefined` deletes its key. */
  set(key: string, value: Value | undefined): void;
}

/** An immutable map whose versions share storage, so that both changing and comparing are cheap. */
export class ShardedMap<Value> {
  readonly #shards: readonly (ReadonlyMap<string, Value> | undefined)[];

  constructor(shards: readonly (ReadonlyMap<string, Value> | undefined)[] = []) {
    this.#shards = shards;
  }

  get size(): number {
    return this.#shards.reduce((sum, shard) => sum + (shard?.size ?? 0), 0);
  }

  get(key: string): Value | undefined {
    return this.#shards[shardOf(key)]?.get(key);
  }

  values(): Value[] {
    const values: Value[] = [];
    for (const shard of this.#shards) shard?.forEach((value) => values.push(value));
    return values;
  }

  /** The values of those keys that are present. */
  getAll(keys: Iterable<string>): Value[] {
    const values: Value[] = [];
    for (const key of keys) {
      const value = this.get(key);
      if (value !== undefined) values.push(value);
    }
    return values;
  }

  /** The next version, which copies each shard when it first changes it. */
  edit(): ShardedEdit<Value> {
    const shards = [...this.#shards];
    const copies: (Map<string, Value> | undefined)[] = [];
    return {
      map: new ShardedMap(shards),
      set(key, value) {
        const index = shardOf(key);
        const copy = (shards[index] = copies[index] ??= new Map(shards[index]));
        if (value === undefined) copy.delete(key);
        else copy.set(key, value);
      },
    };
  }

  /** The keys whose values are not the same object in both maps. */
  keysDifferingFrom(other: ShardedMap<Value>): string[] {
    const keys: string[] = [];
    for (let index = 0; index < SHARD_COUNT; index++) {
      const ours = this.#shards[index];
      const theirs = other.#shards[index];
      if (ours === theirs) continue;
      for (const [key, value] of ours ?? []) if (theirs?.get(key) !== value) keys.push(key);
      for (const key of theirs?.keys() ?? []) if (!ours?.has(key)) keys.push(key);
    }
    return keys;
  }
}

import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

export function seededRandom(seed: number) {
  const generator = xoroshiro128plus(seed);
  // Neighbouring seeds start with similar numbers.
  generator.unsafeJump!();
  const fraction = () => unsafeUniformIntDistribution(0, 2 ** 30 - 1, generator) / 2 ** 30;
  const below = (limit: number) => Math.floor(fraction() * limit);
  return {
    below,
    chance: (probability: number) => fraction() < probability,
    pick: <Item>(items: readonly Item[]): Item => items[below(items.length)]!,
    /** Up to `count` different ones. */
    some<Item>(items: readonly Item[], count: number): Item[] {
      const chosen = new Set<Item>();
      while (chosen.size < Math.min(count, items.length)) chosen.add(items[below(items.length)]!);
      return [...chosen];
    },
  };
}

export type Random = ReturnType<typeof seededRandom>;

import type { PRNG } from 'seedrandom';

/** Returns a number in [min, max). */
export function getUniform(random: PRNG, min: number, max: number): number {
  return min + random() * (max - min);
}

export function pickItem<Item>(random: PRNG, items: readonly Item[]): Item {
  return items[Math.floor(getUniform(random, 0, items.length))];
}

/** Returns a number in [min, max) whose logarithm is uniform. */
export function getLogUniform(random: PRNG, min: number, max: number): number {
  return Math.exp(getUniform(random, Math.log(min), Math.log(max)));
}

/** Returns a function that draws items in proportion to their weights. */
export function createWeightedSampler<Item>(
  items: readonly Item[],
  getWeight: (item: Item) => number
): (random: PRNG) => Item {
  let totalWeight = 0;
  const upperBounds = items.map((item) => (totalWeight += getWeight(item)));
  return (random) => {
    const position = getUniform(random, 0, totalWeight);
    return items[upperBounds.findIndex((bound) => position < bound)];
  };
}

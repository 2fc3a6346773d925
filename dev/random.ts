import { createHash } from 'node:crypto';

/** Returns a number in [`minimum`, `maximum`), by default [0, 1). */
export type Random = (minimum?: number, maximum?: number) => number;

export function hashToUint32(text: string): number {
  return createHash('sha256').update(text).digest().readUInt32BE();
}

/** Creates a generator whose sequence depends only on `seed`. */
export function createRandom(seed: string): Random {
  let state = hashToUint32(seed);
  return (minimum = 0, maximum = 1) => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return minimum + (state / 2 ** 32) * (maximum - minimum);
  };
}

/** Returns the item at `index`, wrapping around both ends of the non-empty array `items`. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  return items.at(Math.floor(index) % items.length)!;
}

export function pickItem<Item>(items: readonly Item[], random: Random): Item {
  return getCyclicItem(items, random(0, items.length));
}

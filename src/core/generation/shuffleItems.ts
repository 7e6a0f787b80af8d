import { uniformInt } from "pure-rand/distribution/uniformInt";
import type { RandomGenerator } from "pure-rand/types/RandomGenerator";

/** Returns a uniformly shuffled copy of `items` and advances `random`. */
export function shuffleItems<Item>(
  items: readonly Item[],
  random: RandomGenerator,
): Item[] {
  const shuffledItems: Item[] = [];
  for (const item of items) {
    shuffledItems.splice(uniformInt(random, 0, shuffledItems.length), 0, item);
  }
  return shuffledItems;
}

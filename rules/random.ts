import { uniformInt } from "pure-rand/distribution/uniformInt";
import { mersenne } from "pure-rand/generator/mersenne";

/** Gives a whole number from 0 up to, but not including, `limit`. */
export type Random = (limit: number) => number;

export function seededRandom(seed: number): Random {
  const generator = mersenne(seed);
  return (limit) => uniformInt(generator, 0, limit - 1);
}

/** Deals the items in random order, one at a time, so that taking a few of many is cheap. */
export function* deal<Item>(items: readonly Item[], random: Random): Generator<Item> {
  const left = [...items];
  while (left.length > 0) yield left.splice(random(left.length), 1)[0];
}

export function shuffle<Item>(items: readonly Item[], random: Random): Item[] {
  return [...deal(items, random)];
}

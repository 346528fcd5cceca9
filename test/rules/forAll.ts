import { type Arbitrary, assert, nat, property } from "fast-check";

export const anySeed = nat(2 ** 30);

/** Checks a property from a fixed seed, so that a failure repeats. */
export function forAll<Value>(
  values: Arbitrary<Value>,
  check: (value: Value) => void,
  numRuns = 100
): void {
  assert(property(values, check), { seed: 1963, numRuns });
}

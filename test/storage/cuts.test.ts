import { isEqual } from "es-toolkit/predicate";

import { NEW_PROGRESS, rowsOf, tablesOf } from "@/rules/changes";
import { allTotals, sumTotals } from "@/rules/log";
import { seededRandom } from "@/rules/random";
import type { Progress } from "@/types/progress";

import { MemoryStorage } from "../stand-ins/MemoryStorage";
import { doAnything } from "./mixedRun";
import { afterRestart, openStore, passTurns, valuesOf } from "./stores";

type Plan = { seed: number; length: number; resetsAt?: number[]; overlapping?: boolean };

/** The storage at one moment, and the states that it may open as: the last saved to the last shown. */
type Cut = { values: Record<string, string>; saved: number; shown: number };
type Run = { states: Progress[]; cuts: Cut[] };

/** Uses the app by plan, noting every state that it shows and the storage between any two writes. */
async function run(plan: Plan, values: Record<string, string> = {}): Promise<Run> {
  const random = seededRandom(plan.seed);
  const storage = new MemoryStorage(values);
  const states = [(await afterRestart(storage)).progress];
  const cuts: Cut[] = [];
  let saved = 0;
  const cut = () => cuts.push({ values: valuesOf(storage), saved, shown: states.length - 1 });
  storage.fails = (operation) => {
    if (operation !== "get") cut();
    return false;
  };

  const store = await openStore(storage);
  for (let step = 1; step <= plan.length; step += 1) {
    if (plan.resetsAt?.includes(step)) store.reset();
    else doAnything(store, random);
    states.push(JSON.parse(JSON.stringify(store.getSnapshot().progress)));
    if (plan.overlapping && step < plan.length && random(4) > 0) {
      await passTurns(random(10));
    } else {
      await store.sync();
      saved = step;
    }
  }
  cut();
  return { states, cuts };
}

/** The positions of the cuts that do not open as a whole state, no older than the cut before. */
async function badCuts({ states, cuts }: Run) {
  const bad: number[] = [];
  let reached = 0;
  for (const [position, { values, saved, shown }] of cuts.entries()) {
    const { progress, fault, damaged } = await afterRestart(new MemoryStorage(values));
    const oldest = Math.max(reached, saved);
    const match = states.slice(oldest, shown + 1).findIndex((state) => isEqual(state, progress));
    const paidOnce = sumTotals(rowsOf(allTotals(progress))).points === progress.stats.totalPoints;
    if (match === -1 || !paidOnce || fault || damaged) bad.push(position);
    else reached = oldest + match;
  }
  return bad;
}

describe("an app cut off after any single write", () => {
  it("opens with at most the answer in flight missing, and nothing paid twice", async () => {
    const { states, cuts } = await run({ seed: 1, length: 300, resetsAt: [120, 200] });
    const unused = tablesOf(NEW_PROGRESS).filter((name) =>
      states.every((state) => isEqual(state[name], NEW_PROGRESS[name]))
    );

    expect(unused).toEqual([]);
    expect(cuts.length).toBeGreaterThan(1000);
    expect(Math.max(...cuts.map(({ saved, shown }) => shown - saved))).toBe(1);
    expect(await badCuts({ states, cuts })).toEqual([]);
  });

  it.each([2, 3, 4])(
    "opens whole when answers and resets overlap saves (seed %i)",
    async (seed) => {
      const overlapped = await run({ seed, length: 90, resetsAt: [30, 60, 62], overlapping: true });

      expect(overlapped.cuts.some(({ saved, shown }) => shown - saved > 2)).toBe(true);
      expect(await badCuts(overlapped)).toEqual([]);
    }
  );

  it("survives a second cut soon after it reopens", async () => {
    const { cuts } = await run({ seed: 5, length: 32, resetsAt: [30] });
    const distinct = cuts.filter(({ values }, index) => !isEqual(values, cuts[index - 1]?.values));

    expect(distinct.length).toBeGreaterThan(100);
    for (const [seed, { values }] of distinct.entries()) {
      expect(await badCuts(await run({ seed, length: 2 }, values))).toEqual([]);
    }
  });
});

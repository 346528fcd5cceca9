import { median, sum } from "es-toolkit/math";

import { deckOf, LESSONS } from "@/course/lessons";
import { CELLS } from "@/course/verbs";
import { sampleLearner, storedValues } from "@/dev/sampleLearners";
import type { Activity } from "@/rules/activity";
import { rowsOf } from "@/rules/changes";
import { dueBy, gradeCard } from "@/rules/deck";
import { percentDone } from "@/rules/lessons";
import { allTotals, sumTotals } from "@/rules/log";
import { typeForm } from "@/rules/mastery";

import { MemoryStorage } from "../stand-ins/MemoryStorage";
import { afterRestart, openStore, record, RIGHT_ANSWER, TODAY } from "./stores";

const LEARNERS = {
  weeks: sampleLearner("weeks", TODAY),
  tenYears: sampleLearner("tenYears", TODAY),
};

const bytesOf = (key: string, value = "") => Buffer.byteLength(key + value);

/** The figures in docs/storage.md come from here. */
function show(label: string, figures: object) {
  if (process.env.SHOW_SIZES) process.stdout.write(`${label}: ${JSON.stringify(figures)}\n`);
}

it("measures a learner with ten years at 200 answers a day and every card", () => {
  const { tenYears } = LEARNERS;
  const { answers } = sumTotals(rowsOf(allTotals(tenYears)));
  const deck = deckOf(tenYears.cards);

  expect(sum(rowsOf(answers).map(({ total }) => total))).toBeGreaterThanOrEqual(3653 * 200);
  expect(deck).toHaveLength(1963);
  expect(dueBy(deck, TODAY)).not.toEqual([]);
  expect(percentDone(LESSONS, tenYears.lessons)).toBe(100);
});

describe.each(Object.entries(LEARNERS))("the %s learner", (name, progress) => {
  const deck = deckOf(progress.cards);

  it("is stored whole in under 2 MB, with no key over 500 KB", async () => {
    const values = await storedValues(progress);
    const sizes = Object.entries(values).map(([key, value]) => bytesOf(key, value));
    show(name, { keys: sizes.length, bytes: sum(sizes), largest: Math.max(...sizes) });

    expect(sum(sizes)).toBeLessThan(2_000_000);
    expect(Math.max(...sizes)).toBeLessThan(500_000);
    expect((await afterRestart(new MemoryStorage(values))).progress).toEqual(progress);
  });

  it.each<[string, (index: number) => Activity]>([
    ["quiz answer", () => RIGHT_ANSWER],
    ["typed form", (index) => typeForm(CELLS[index], true, false)],
    ["graded card", (index) => gradeCard(deck[index], "good")],
  ])("writes little for each %s", async (kind, answer) => {
    const storage = new MemoryStorage(await storedValues(progress));
    const store = await openStore(storage);
    const written: number[] = [];
    for (let index = 0; index < 200; index += 1) {
      record(store, answer(index));
      await store.sync();
      written.push(sum(storage.writes.splice(0).map(({ key, value }) => bytesOf(key, value))));
    }
    show(`${name}, ${kind}`, { median: median(written), most: Math.max(...written) });

    expect(median(written)).toBeLessThan(12_000);
    expect(Math.max(...written)).toBeLessThan(40_000);
  });
});

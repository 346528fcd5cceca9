import { deckOf, LESSONS, WORD_IDS } from "@/course/lessons";
import { addCards } from "@/rules/deck";
import { finishStep, pendingLesson } from "@/rules/lessons";
import { seededRandom } from "@/rules/random";
import { newCard } from "@/rules/scheduling";
import type { Changes } from "@/types/progress";

import sample from "../fixtures/version1.json";
import { MemoryStorage } from "../stand-ins/MemoryStorage";
import { doAnything } from "./mixedRun";
import { afterRestart, openStore, record, RIGHT_ANSWER, TODAY, valuesOf } from "./stores";

describe("a full store", () => {
  it("keeps the answers on screen, and Retry saves them once there is room", async () => {
    const storage = new MemoryStorage(sample);
    const store = await openStore(storage);
    const { totalPoints } = store.getSnapshot().progress.stats;
    storage.fails = (operation) => operation === "set";
    for (const points of [5, 10]) {
      record(store, RIGHT_ANSWER);
      await store.sync();
      expect(store.getSnapshot().fault).toBe("writeFailed");
      expect(store.getSnapshot().progress.stats.totalPoints).toBe(totalPoints + points);
    }
    expect(valuesOf(storage)).toEqual(sample);

    storage.fails = () => false;
    await store.sync();
    expect(store.getSnapshot().fault).toBeUndefined();
    expect((await afterRestart(storage)).progress.stats.totalPoints).toBe(totalPoints + 10);
  });

  it.each([1, 2, 5])("loses nothing when it fills after %i writes of a save", async (room) => {
    const storage = new MemoryStorage();
    const store = await openStore(storage);
    storage.fails = (operation) => operation === "set" && storage.writes.length >= room;
    record(store, finishStep(LESSONS[0], 0));
    await store.sync();

    expect(store.getSnapshot().fault).toBe("writeFailed");
    expect((await afterRestart(storage)).progress).toEqual(store.getSnapshot().progress);
  });

  it("has everything saved whenever no fault is on show", async () => {
    const random = seededRandom(1);
    const storage = new MemoryStorage();
    const store = await openStore(storage);
    storage.fails = (operation) => operation !== "get" && random(8) === 0;
    let faults = 0;
    for (let step = 0; step < 150; step += 1) {
      doAnything(store, random);
      await store.sync();
      const { progress, fault } = store.getSnapshot();
      faults += Number(Boolean(fault));
      while (store.getSnapshot().fault) await store.sync();
      expect((await afterRestart(storage)).progress).toEqual(progress);
    }
    expect(faults).toBeGreaterThan(10);
  });
});

it("keeps the records of ids that have left the course, unseen", async () => {
  const retired = {
    cards: { retired: newCard(TODAY) },
    lessons: { retired: { stepsDone: 2, status: "inProgress", updatedAt: TODAY.getTime() } },
    listening: { retired: { best: 3, total: 3, examPassed: true, lastAttemptDate: "2027-01-07" } },
    forms: { "retired/presente_yo": { run: 0, accented: false } },
    badges: { retired: { unlockedAt: TODAY.getTime() } },
  } satisfies Changes;
  const storage = new MemoryStorage();
  const earlier = await openStore(storage);
  earlier.update(() => retired);
  await earlier.sync();

  const store = await openStore(storage);
  const { cards, lessons } = store.getSnapshot().progress;
  expect(deckOf(cards)).toEqual([]);
  expect(pendingLesson(LESSONS, lessons)).toBe(LESSONS[0]);

  const random = seededRandom(2);
  store.update(addCards(WORD_IDS));
  for (let step = 0; step < 100; step += 1) doAnything(store, random);
  await store.sync();
  expect((await afterRestart(storage)).progress).toMatchObject(retired);
});

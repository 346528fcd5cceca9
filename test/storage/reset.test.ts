import { damagedKey, JOURNAL_KEY } from "@/device/pages";
import { ProgressStore } from "@/device/ProgressStore";
import { encodeRecord } from "@/device/storedFormat";
import { NEW_PROGRESS } from "@/rules/changes";

import sample from "../fixtures/version1.json";
import { MemoryStorage } from "../stand-ins/MemoryStorage";
import { afterRestart, openStore, passTurns, record, RIGHT_ANSWER, valuesOf } from "./stores";

const EMPTIED = { "anden/stats/0": encodeRecord({ rows: { stats: NEW_PROGRESS.stats } }) };
const NEWER = JSON.stringify({ version: 2 });

describe("a reset", () => {
  it("leaves only default stats, and the keys of other apps", async () => {
    const setAside = { [damagedKey(0)]: "{}", [damagedKey(1)]: "{}" };
    const storage = new MemoryStorage({ ...sample, ...setAside, other: "kept" });
    const store = await openStore(storage);
    store.reset();
    expect(store.getSnapshot().progress).toEqual(NEW_PROGRESS);

    await store.sync();
    expect(valuesOf(storage)).toEqual({ ...EMPTIED, other: "kept" });
  });

  it("outlasts pending writes, however far they have got", async () => {
    const writesBefore = new Set<number>();
    for (let turns = 0; turns < 20; turns += 1) {
      const storage = new MemoryStorage(sample);
      const store = await openStore(storage);
      record(store, RIGHT_ANSWER);
      await passTurns(turns);
      record(store, RIGHT_ANSWER);
      writesBefore.add(storage.writes.length);
      store.reset();
      await store.sync();
      expect(valuesOf(storage)).toEqual(EMPTIED);
    }
    expect([...writesBefore]).toEqual(expect.arrayContaining([0, 1, 2, 3]));
  });

  it("drops answers that could not be saved, and is itself retried", async () => {
    const storage = new MemoryStorage(sample);
    const store = await openStore(storage);
    storage.fails = (operation) => operation !== "get";
    record(store, RIGHT_ANSWER);
    await store.sync();
    store.reset();
    await store.sync();
    expect(store.getSnapshot().fault).toBe("writeFailed");

    storage.fails = () => false;
    await store.sync();
    expect(valuesOf(storage)).toEqual(EMPTIED);
  });

  it("keeps an answer given while it is under way", async () => {
    const storage = new MemoryStorage(sample);
    const store = await openStore(storage);
    store.reset();
    await passTurns(20);
    record(store, RIGHT_ANSWER);
    await store.sync();

    const { stats, cards } = (await afterRestart(storage)).progress;
    expect([stats.totalPoints, cards]).toEqual([5, {}]);
  });

  it("outranks a read that is under way", async () => {
    const storage = new MemoryStorage({ ...sample, "anden/forms/0": "{" });
    const store = new ProgressStore(storage);
    void store.sync();
    await passTurns(2);
    store.reset();
    await store.sync();

    expect(store.getSnapshot().progress).toEqual(NEW_PROGRESS);
    expect(valuesOf(storage)).toEqual(EMPTIED);
  });

  it("is the way out of a store that a later release wrote", async () => {
    const storage = new MemoryStorage({ ...sample, [JOURNAL_KEY]: NEWER });
    const store = await openStore(storage);
    store.reset();
    await store.sync();

    expect(store.getSnapshot().fault).toBeUndefined();
    expect(valuesOf(storage)).toEqual(EMPTIED);
  });

  it.each([
    ["whole", sample["anden/forms/0"]],
    ["damaged", "{"],
    ["from a later release", NEWER],
  ])("that was cut off finishes at the next start, with an old page %s", async (_name, text) => {
    const storage = new MemoryStorage(sample);
    const store = await openStore(storage);
    storage.values.set("anden/forms/0", text);
    storage.fails = (operation) => operation === "remove";
    store.reset();
    await store.sync();

    storage.fails = () => false;
    const { progress, fault, damaged } = (await openStore(storage)).getSnapshot();
    expect({ progress, fault, damaged }).toEqual({ progress: NEW_PROGRESS, damaged: false });
    expect(valuesOf(storage)).toEqual(EMPTIED);
  });
});

import { NEW_PROGRESS, tablesOf } from "@/rules/changes";
import { seededRandom } from "@/rules/random";

import sample from "../fixtures/version1.json";
import { MemoryStorage } from "../stand-ins/MemoryStorage";
import { doAnything } from "./mixedRun";
import { afterRestart, openStore } from "./stores";

// The sample stands for what is on learners' devices: when a test here fails, change the app.

/** Every row of the sample, gathered without the app's own reader. */
const rows: Record<string, object> = {};
for (const text of Object.values(sample)) {
  for (const [name, table] of Object.entries<object>(JSON.parse(text).rows)) {
    rows[name] = { ...rows[name], ...table };
  }
}

describe("a store saved in version 1", () => {
  it("opens whole, with every table in use", async () => {
    const { progress, fault, damaged } = await afterRestart(new MemoryStorage(sample));

    expect({ progress, fault, damaged }).toEqual({ progress: rows, damaged: false });
    for (const name of tablesOf(NEW_PROGRESS)) {
      expect(progress[name]).not.toEqual(NEW_PROGRESS[name]);
    }
  });

  it("has each row on the page where the app looks for it", async () => {
    const storage = new MemoryStorage(sample);
    const store = await openStore(storage);
    store.update((progress) => progress);
    await store.sync();

    const [, ...pages] = storage.writes;
    expect(pages).toHaveLength(Object.keys(sample).length - 1);
    for (const { key, value } of pages) expect(JSON.parse(value)).toEqual(JSON.parse(sample[key]));
  });

  it("stays whole through further saves and restarts", async () => {
    const random = seededRandom(1);
    const storage = new MemoryStorage(sample);
    for (let visit = 0; visit < 10; visit += 1) {
      const store = await openStore(storage);
      for (let step = 0; step < 10; step += 1) {
        doAnything(store, random);
        await store.sync();
      }
      expect((await afterRestart(storage)).progress).toEqual(store.getSnapshot().progress);
    }
  });
});

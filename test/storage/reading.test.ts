import { deckOf, LESSONS } from "@/course/lessons";
import { damagedKey, JOURNAL_KEY } from "@/device/pages";
import { NEW_PROGRESS } from "@/rules/changes";
import { addCards, gradeCard } from "@/rules/deck";
import { finishStep } from "@/rules/lessons";

import sample from "../fixtures/version1.json";
import { MemoryStorage } from "../stand-ins/MemoryStorage";
import { afterRestart, openStore, record, RIGHT_ANSWER, valuesOf } from "./stores";

const PAGE = "anden/cards/3";
const whole = async () => (await afterRestart(new MemoryStorage(sample))).progress;

async function openUnreadable(key = PAGE) {
  const storage = new MemoryStorage(sample);
  storage.fails = (operation, asked) => operation === "get" && asked === key;
  const store = await openStore(storage);
  const recover = () => {
    storage.fails = () => false;
    return store.sync();
  };
  return { storage, store, recover };
}

it.each([
  ["a fresh install", {}],
  ["saved progress", sample],
])("opens %s without writing", async (_name, values) => {
  const storage = new MemoryStorage(values);
  const { ready, fault, damaged } = (await openStore(storage)).getSnapshot();

  expect({ ready, fault, damaged }).toEqual({ ready: true, damaged: false });
  expect(storage.writes).toEqual([]);
});

describe("a failed read", () => {
  it("goes unnoticed when it passes", async () => {
    const storage = new MemoryStorage(sample);
    const untried = new Set(Object.keys(sample));
    storage.fails = (_operation, key) => untried.delete(key);
    const { progress, fault } = (await openStore(storage)).getSnapshot();

    expect(untried.size).toBe(0);
    expect({ progress, fault }).toEqual({ progress: await whole() });
  });

  it.each([PAGE, JOURNAL_KEY])("of %s shows defaults and stops every write", async (key) => {
    const { storage, store } = await openUnreadable(key);
    expect(store.getSnapshot().progress).toEqual(NEW_PROGRESS);

    record(store, RIGHT_ANSWER);
    await store.sync();
    expect(store.getSnapshot()).toMatchObject({ ready: true, fault: "readFailed" });
    expect(store.getSnapshot().progress.stats.totalPoints).toBe(5);
    expect(storage.writes).toEqual([]);
  });

  it("adds what was done meanwhile once it ends, paying no step twice", async () => {
    const { storage, store, recover } = await openUnreadable();
    record(store, RIGHT_ANSWER);
    record(store, finishStep(LESSONS[0], 0));
    await recover();

    const { progress, fault } = store.getSnapshot();
    const before = await whole();
    expect(fault).toBeUndefined();
    expect(progress.stats.totalPoints).toBe(before.stats.totalPoints + 5);
    expect(progress.lessons).toEqual(before.lessons);
    expect((await afterRestart(storage)).progress).toEqual(progress);
  });

  it("does not let a card made meanwhile replace the saved one", async () => {
    const { cards } = await whole();
    const [reviewed, removed] = deckOf(cards).map(({ wordId }) => wordId);
    const { store, recover } = await openUnreadable();
    store.update(addCards([reviewed, removed, "new_word"]));
    record(store, gradeCard(deckOf(store.getSnapshot().progress.cards)[0], "good"));
    store.update(() => ({ cards: { [removed]: null } }));
    await recover();

    expect(store.getSnapshot().progress.cards).toEqual({ ...cards, new_word: expect.anything() });
  });
});

describe("a damaged record", () => {
  it.each([
    ["cut short", sample[PAGE].slice(0, -20)],
    ["empty", ""],
    ["null", "null"],
    ["without a version", sample[PAGE].replace('"version":1,', "")],
    ["with a field of the wrong type", sample[PAGE].replace(/"lapses":\d+/, '"lapses":"none"')],
    ["with a garbled table name", sample[PAGE].replace('"cards"', '"carts"')],
  ])("%s is set aside, and the rest opens", async (_name, text) => {
    const storage = new MemoryStorage({ ...sample, [PAGE]: text });
    const rest = new MemoryStorage(sample);
    rest.values.delete(PAGE);
    const { progress, fault, damaged } = (await openStore(storage)).getSnapshot();

    expect({ fault, damaged }).toEqual({ damaged: true });
    expect(progress).toEqual((await afterRestart(rest)).progress);
    expect(valuesOf(storage)).toEqual({
      ...valuesOf(rest),
      [damagedKey(0)]: JSON.stringify({ key: PAGE, text }),
    });
    expect((await afterRestart(storage)).damaged).toBe(false);
  });

  it("costs nothing when it is the journal of a finished save", async () => {
    const { progress } = await afterRestart(new MemoryStorage({ ...sample, [JOURNAL_KEY]: "{" }));

    expect(progress).toEqual(await whole());
  });

  it("is rebuilt from the journal where that holds its rows", async () => {
    const storage = new MemoryStorage({ ...sample, "anden/stats/0": "{" });
    const store = await openStore(storage);
    for (const theme of ["light", "dark"] as const) {
      store.update(() => ({ settings: { theme } }));
      await store.sync();
    }

    expect((await afterRestart(storage)).progress.stats).toEqual((await whole()).stats);
  });

  it("never replaces one that was set aside before", async () => {
    const storage = new MemoryStorage({ [PAGE]: "first" });
    await openStore(storage);
    storage.values.set(PAGE, "second");
    await openStore(storage);

    const texts = [0, 1].map((slot) => JSON.parse(storage.values.get(damagedKey(slot))).text);
    expect(texts).toEqual(["first", "second"]);
  });

  it("stays where it is while there is no room for its copy", async () => {
    const storage = new MemoryStorage({ ...sample, [PAGE]: "{" });
    storage.fails = (operation, key) => operation === "set" && key === damagedKey(0);
    const store = await openStore(storage);
    record(store, RIGHT_ANSWER);
    await store.sync();

    expect(store.getSnapshot().fault).toBe("readFailed");
    expect(storage.writes).toEqual([]);
  });
});

it.each([PAGE, JOURNAL_KEY])("touches nothing when a later release wrote %s", async (key) => {
  const newer = JSON.stringify({ version: 2, anything: [] });
  const storage = new MemoryStorage({ ...sample, [key]: newer, "anden/forms/0": "{" });
  const store = await openStore(storage);
  record(store, RIGHT_ANSWER);
  await store.sync();

  expect(store.getSnapshot()).toMatchObject({ ready: true, fault: "newer", damaged: false });
  expect(storage.writes).toEqual([]);
});

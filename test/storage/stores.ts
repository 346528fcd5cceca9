import { BADGES } from "@/course/badges";
import { ProgressStore } from "@/device/ProgressStore";
import { type Activity, settleActivity } from "@/rules/activity";
import { answerQuestion } from "@/rules/quizzes";

import { MemoryStorage } from "../stand-ins/MemoryStorage";

export const TODAY = new Date(2027, 0, 7, 10);

/** Worth 5 points. */
export const RIGHT_ANSWER = answerQuestion("quiz", "quick", true);

let idsUsed = 0;

beforeEach(() => {
  jest.useFakeTimers({ now: TODAY });
});

export async function openStore(storage: MemoryStorage) {
  const store = new ProgressStore(storage);
  await store.sync();
  return store;
}

/** Does what `useRecord` does, without waiting for the save. */
export function record(store: ProgressStore, activity: Activity) {
  idsUsed += 1;
  const id = `11111111-0000-4000-8000-${String(idsUsed).padStart(12, "0")}`;
  store.update((progress, now) => settleActivity(progress, activity, { id, now, badges: BADGES }));
}

export function valuesOf(storage: MemoryStorage) {
  return Object.fromEntries(storage.values);
}

/** What a restart would show. It opens a copy, so the storage is left as it is. */
export async function afterRestart(storage: MemoryStorage) {
  return (await openStore(new MemoryStorage(valuesOf(storage)))).getSnapshot();
}

/** Lets a save in flight go a little further: each turn allows at most one more write. */
export async function passTurns(turns: number) {
  for (let turn = 0; turn < turns; turn += 1) await Promise.resolve();
}

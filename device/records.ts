import { applyChanges, mergeChanges, NEW_PROGRESS } from "@/rules/changes";
import type { Progress } from "@/types/progress";

import { damagedKey, JOURNAL_KEY, PAGE_KEYS, pagesTouched } from "./pages";
import type { Storage } from "./storage";
import { decodeRecord, encodeRecord, type StoredRecord } from "./storedFormat";

/** `journal` holds the last changes, which may not have reached their pages. */
export type Loaded = { progress: Progress; journal: StoredRecord; damaged: boolean };

type Found = { key: string; text: string | null; record: ReturnType<typeof decodeRecord> };

async function countSetAside(storage: Storage): Promise<number> {
  let count = 0;
  while ((await storage.get(damagedKey(count))) !== null) count += 1;
  return count;
}

async function setAside(storage: Storage, key: string, text: string | null): Promise<void> {
  await storage.set(damagedKey(await countSetAside(storage)), JSON.stringify({ key, text }));
  await storage.remove(key);
}

async function find(storage: Storage, key: string): Promise<Found> {
  const text = await storage.get(key).catch(() => storage.get(key));
  return { key, text, record: text === null ? { rows: {} } : decodeRecord(text) };
}

function recordOf({ record }: Found): StoredRecord {
  return typeof record === "string" ? { rows: {} } : record;
}

/** Rejects if any key cannot be read, and touches nothing if a later release wrote one. */
export async function loadRecords(storage: Storage): Promise<Loaded | "newer"> {
  const latest = await find(storage, JOURNAL_KEY);
  const journal = recordOf(latest);
  // Pages that a reset has yet to delete count for nothing, whatever state they are in.
  const pageKeys = journal.reset ? [] : PAGE_KEYS;
  const found = [...(await Promise.all(pageKeys.map((key) => find(storage, key)))), latest];
  if (found.some(({ record }) => record === "newer")) return "newer";

  const damaged = found.filter(({ record }) => record === "damaged");
  for (const { key, text } of damaged) await setAside(storage, key, text);
  const rows = mergeChanges(...found.map((each) => recordOf(each).rows));
  return { progress: applyChanges(NEW_PROGRESS, rows), journal, damaged: damaged.length > 0 };
}

/**
 * The first write is the one that counts: the journal holds every changed row, and a load lays it
 * over the pages. The app can therefore be cut off between any two of the writes that follow.
 */
export async function saveRecords(
  storage: Storage,
  progress: Progress,
  journal: StoredRecord
): Promise<void> {
  await storage.set(JOURNAL_KEY, encodeRecord(journal));
  if (journal.reset) {
    for (const key of PAGE_KEYS) await storage.remove(key);
    for (let slot = await countSetAside(storage); slot > 0; slot -= 1) {
      await storage.remove(damagedKey(slot - 1));
    }
  }
  for (const [key, rows] of pagesTouched(progress, journal.rows)) {
    await storage.set(key, encodeRecord({ rows }));
  }
  if (journal.reset) await storage.remove(JOURNAL_KEY);
}

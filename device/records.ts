import { applyChanges, mergeChanges, NEW_PROGRESS } from "@/rules/changes";
import type { Progress } from "@/types/progress";

import { damagedKey, JOURNAL_KEY, PAGE_KEYS, pagesTouched } from "./pages";
import type { Storage } from "./storage";
import { decodeRecord, encodeRecord, type StoredRecord } from "./storedFormat";

/** `journal` holds the last changes, which may not have reached their pages. */
export type Loaded = { progress: Progress; journal: StoredRecord; damaged: boolean };

async function countSetAside(storage: Storage): Promise<number> {
  let count = 0;
  while ((await storage.get(damagedKey(count))) !== null) count += 1;
  return count;
}

async function setAside(storage: Storage, key: string, text: string | null): Promise<void> {
  await storage.set(damagedKey(await countSetAside(storage)), JSON.stringify({ key, text }));
  await storage.remove(key);
}

/** Rejects if any key cannot be read, and touches nothing if a later release wrote one. */
export async function loadRecords(storage: Storage): Promise<Loaded | "newer"> {
  const keys = [JOURNAL_KEY, ...PAGE_KEYS];
  const texts = await Promise.all(
    keys.map((key) => storage.get(key).catch(() => storage.get(key)))
  );
  const decoded = texts.map((text) => (text === null ? { rows: {} } : decodeRecord(text)));
  if (decoded.includes("newer")) return "newer";

  for (const [index, record] of decoded.entries()) {
    if (record === "damaged") await setAside(storage, keys[index], texts[index]);
  }
  const [journal, ...pages] = decoded.map((record): StoredRecord =>
    typeof record === "string" ? { rows: {} } : record
  );
  const records = journal.reset ? [journal] : [...pages, journal];
  const progress = applyChanges(NEW_PROGRESS, mergeChanges(...records.map(({ rows }) => rows)));
  return { progress, journal, damaged: decoded.includes("damaged") };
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

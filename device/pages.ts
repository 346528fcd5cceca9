import { NEW_PROGRESS, tablesOf } from "@/rules/changes";
import type { Changes, Progress } from "@/types/progress";

export const JOURNAL_KEY = "anden/journal";

/** Large tables are spread over several keys, so that one answer rewrites only a slice. */
const PAGE_COUNTS: Partial<Record<keyof Progress, number>> = { cards: 32, forms: 4, totals: 8 };

export const PAGE_KEYS = tablesOf(NEW_PROGRESS).flatMap((name) =>
  Array.from({ length: PAGE_COUNTS[name] ?? 1 }, (_item, page) => `anden/${name}/${page}`)
);

export function damagedKey(slot: number): string {
  return `anden/damaged/${slot}`;
}

/** Part of the stored format: a row must always land on the same page. */
function pageOf(name: keyof Progress, id: string): number {
  let sum = 0;
  for (let index = 0; index < id.length; index += 1) sum += id.charCodeAt(index);
  return sum % (PAGE_COUNTS[name] ?? 1);
}

/** The key and the whole contents of each page that holds one of the changed rows. */
export function pagesTouched(progress: Progress, changes: Changes): [string, Changes][] {
  return tablesOf(changes).flatMap((name) => {
    const changedIds = Object.keys(changes[name] ?? {});
    const pages = new Map(
      changedIds.map((id) => [pageOf(name, id), {} as Record<string, unknown>])
    );
    const table: Record<string, unknown> = progress[name];
    for (const id in table) {
      const page = pages.get(pageOf(name, id));
      if (page) page[id] = table[id];
    }
    return [...pages].map(([page, rows]): [string, Changes] => [
      `anden/${name}/${page}`,
      { [name]: rows },
    ]);
  });
}

import type { Table } from "@/types/progress";

/** How many of the items have a record. Records of items no longer in the course do not count. */
export function countRecorded(items: { id: string }[], records: Table<unknown>): number {
  return items.filter(({ id }) => records[id]).length;
}

export function findById<Item extends { id: string }>(
  items: Item[],
  id: unknown
): Item | undefined {
  return items.find((item) => item.id === id);
}

/** For ids that come from the course itself, where the content tests prove that they resolve. */
export function getById<Item extends { id: string }>(items: Item[], id: string): Item {
  const item = findById(items, id);
  if (!item) throw new Error(`The course has no item "${id}".`);
  return item;
}

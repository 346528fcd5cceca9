/** Splits items, in order, into groups whose sizes add up to no more than the capacity. */
export function pack<Item>(
  items: Item[],
  sizeOf: (item: Item) => number,
  capacity: number
): Item[][] {
  const groups: Item[][] = [];
  let used = Infinity;
  for (const item of items) {
    if (used + sizeOf(item) > capacity) {
      groups.push([]);
      used = 0;
    }
    groups[groups.length - 1].push(item);
    used += sizeOf(item);
  }
  return groups;
}

export type Group<Item> = [Item, ...Item[]];

/** Returns the groups of `items` with equal keys, in order of first appearance. */
export function groupBy<Item>(
  items: readonly Item[],
  getKey: (item: Item) => unknown,
): Group<Item>[] {
  const groupsByKey = new Map<unknown, Group<Item>>();
  for (const item of items) {
    const key = getKey(item);
    const group = groupsByKey.get(key);
    if (group) group.push(item);
    else groupsByKey.set(key, [item]);
  }
  return [...groupsByKey.values()];
}

/** Groups the items that have the same key, in order of first appearance. */
export function groupItems<Item>(
  items: Item[],
  getKey: (item: Item) => string,
): [Item, ...Item[]][] {
  const groupsByKey = new Map<string, [Item, ...Item[]]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groupsByKey.get(key);
    if (group) group.push(item);
    else groupsByKey.set(key, [item]);
  }
  return [...groupsByKey.values()];
}

/** Groups `items` by key, and omits those whose key is null. */
export function groupByKey<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key | null
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    if (key === null) continue;
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Returns the size of each group of `groupByKey`. */
export function countByKey<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key | null
): Map<Key, number> {
  return new Map(
    Array.from(groupByKey(items, getKey), ([key, group]) => [key, group.length])
  );
}

/** Groups `catches` by key, and omits those whose key is null. */
export function groupCatches<Entry, Key>(
  catches: readonly Entry[],
  getKey: (record: Entry) => Key | null
): Map<Key, Entry[]> {
  const groups = new Map<Key, Entry[]>();
  for (const record of catches) {
    const key = getKey(record);
    if (key === null) continue;
    const group = groups.get(key);
    if (group) group.push(record);
    else groups.set(key, [record]);
  }
  return groups;
}

/** Lists the groups of `catches` by descending size, and by name within one size. */
export function rankCatchGroups<Entry>(
  catches: readonly Entry[],
  getName: (record: Entry) => string | null
): { name: string; catches: Entry[] }[] {
  return Array.from(groupCatches(catches, getName), ([name, group]) => ({
    name,
    catches: group,
  })).sort(
    (left, right) =>
      right.catches.length - left.catches.length ||
      (left.name < right.name ? -1 : 1)
  );
}

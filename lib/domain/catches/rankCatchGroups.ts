import { groupByKey } from '../grouping';

/** Lists the groups of `catches` by descending size, and by name within one size. */
export function rankCatchGroups<Entry>(
  catches: readonly Entry[],
  getName: (record: Entry) => string | null
): { name: string; catches: Entry[] }[] {
  return Array.from(groupByKey(catches, getName), ([name, group]) => ({
    name,
    catches: group,
  })).sort(
    (left, right) =>
      right.catches.length - left.catches.length ||
      (left.name < right.name ? -1 : 1)
  );
}

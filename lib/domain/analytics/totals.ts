import { getCatchDayIndex } from '../catches/dateRange';
import { groupByKey } from '../grouping';
import type { Catch } from '../records/catch';

export interface Totals {
  catchCount: number;
  /** The number of dates that have a catch. */
  dayCount: number;
  bestDayCatchCount: number;
  speciesCount: number;
}

export function computeTotals(catches: readonly Catch[]): Totals {
  const dailyCounts = Array.from(
    groupByKey(catches, getCatchDayIndex).values(),
    (group) => group.length
  );
  return {
    catchCount: catches.length,
    dayCount: dailyCounts.length,
    bestDayCatchCount: dailyCounts.reduce(
      (max, count) => Math.max(max, count),
      0
    ),
    speciesCount: new Set(catches.map(({ species }) => species)).size,
  };
}

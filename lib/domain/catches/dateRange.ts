import { formatDay, getDayIndex } from '../journal/journalRows';
import type { Catch } from '../records/catch';
import { getDeviceUtcOffsetMinutes, getWallClockTime } from '../time';

const RECENT_DAY_COUNTS = [7, 30];

/** Both limits are inclusive, and count days from the Unix epoch. */
export interface DateRange {
  label: string;
  firstDayIndex: number;
  lastDayIndex: number;
}

export function getCatchDayIndex({
  caughtAt,
  utcOffsetMinutes,
}: Catch): number {
  return getDayIndex(caughtAt, utcOffsetMinutes);
}

export function getCatchYear({ caughtAt, utcOffsetMinutes }: Catch): number {
  return new Date(
    getWallClockTime(caughtAt, utcOffsetMinutes)
  ).getUTCFullYear();
}

function createRecentRange(dayCount: number, now: number): DateRange {
  const lastDayIndex = getDayIndex(now, getDeviceUtcOffsetMinutes(now));
  return {
    label: `Last ${dayCount} days`,
    firstDayIndex: lastDayIndex - dayCount + 1,
    lastDayIndex,
  };
}

function createSeasonRange(year: number): DateRange {
  return {
    label: `${year} season`,
    firstDayIndex: getDayIndex(Date.UTC(year, 0, 1), 0),
    lastDayIndex: getDayIndex(Date.UTC(year, 11, 31), 0),
  };
}

/** Accepts the two limits in either order. */
export function createCustomRange(dayIndexes: readonly number[]): DateRange {
  const firstDayIndex = Math.min(...dayIndexes);
  const lastDayIndex = Math.max(...dayIndexes);
  const label = [...new Set([firstDayIndex, lastDayIndex])]
    .map((dayIndex) => formatDay(dayIndex, 'MMM d, yyyy'))
    .join(' – ');
  return { label, firstDayIndex, lastDayIndex };
}

/** Lists the recent ranges, then each calendar year that has a catch, newest first. */
export function listDateRanges(
  catches: readonly Catch[],
  now: number
): DateRange[] {
  const years = [...new Set(catches.map(getCatchYear))].sort(
    (left, right) => right - left
  );
  return [
    ...RECENT_DAY_COUNTS.map((dayCount) => createRecentRange(dayCount, now)),
    ...years.map(createSeasonRange),
  ];
}

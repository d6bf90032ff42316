import { monthsInYear } from 'date-fns/constants';
import { format } from 'date-fns/format';

/** January is 1. */
export const MONTHS = Array.from(
  { length: monthsInYear },
  (_, index) => index + 1
);

/** Both months are inclusive. */
interface MonthRange {
  firstMonth: number;
  lastMonth: number;
}

/** Returns the month of `instant` in the device's time zone. January is 1. */
export function getMonthNumber(instant: number): number {
  return new Date(instant).getMonth() + 1;
}

export function formatMonth(month: number): string {
  return format(new Date(2000, month - 1), 'MMMM');
}

/** Merges consecutive `months` into ranges within one calendar year. */
export function listMonthRanges(months: number[]): MonthRange[] {
  const ranges: MonthRange[] = [];
  for (const month of MONTHS.filter((value) => months.includes(value))) {
    const openRange = ranges.find(({ lastMonth }) => lastMonth === month - 1);
    if (openRange) openRange.lastMonth = month;
    else ranges.push({ firstMonth: month, lastMonth: month });
  }
  return ranges;
}

function joinAcrossNewYear(ranges: MonthRange[]): MonthRange[] {
  const firstRange = ranges[0];
  const lastRange = ranges[ranges.length - 1];
  const spansNewYear =
    ranges.length > 1 &&
    firstRange.firstMonth === 1 &&
    lastRange.lastMonth === monthsInYear;
  if (!spansNewYear) return ranges;
  return [
    ...ranges.slice(1, -1),
    { firstMonth: lastRange.firstMonth, lastMonth: firstRange.lastMonth },
  ];
}

function formatMonthRange({ firstMonth, lastMonth }: MonthRange): string {
  return firstMonth === lastMonth
    ? formatMonth(firstMonth)
    : `${formatMonth(firstMonth)} to ${formatMonth(lastMonth)}`;
}

/** Returns text such as "May to July and September", "October to April" or "All year". */
export function formatSeason(months: number[]): string {
  if (MONTHS.every((month) => months.includes(month))) return 'All year';
  return joinAcrossNewYear(listMonthRanges(months))
    .map(formatMonthRange)
    .join(' and ');
}

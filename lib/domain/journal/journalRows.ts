import { millisecondsInDay } from 'date-fns/constants';

import { groupByKey } from '../grouping';
import { formatAtOffset, getWallClockTime } from '../time';

export interface JournalRecord {
  id: string;
  utcOffsetMinutes: number;
}

export interface DayRow {
  type: 'day';
  dayIndex: number;
  recordCount: number;
}

export type JournalRow<Entry> = DayRow | { type: 'record'; record: Entry };

/** Returns the number of days from the Unix epoch to the calendar date at `utcOffsetMinutes`. */
export function getDayIndex(instant: number, utcOffsetMinutes: number): number {
  return Math.floor(
    getWallClockTime(instant, utcOffsetMinutes) / millisecondsInDay
  );
}

/** Lists `records` newest first, with a heading before each calendar date at the records' own offsets. */
export function createJournalRows<Entry extends JournalRecord>(
  records: readonly Entry[],
  getInstant: (record: Entry) => number
): JournalRow<Entry>[] {
  const recordsByDay = groupByKey(records, (record) =>
    getDayIndex(getInstant(record), record.utcOffsetMinutes)
  );

  const rows: JournalRow<Entry>[] = [];
  const days = Array.from(recordsByDay, ([dayIndex, dayRecords]) => ({
    dayIndex,
    dayRecords,
  }));
  days.sort((left, right) => right.dayIndex - left.dayIndex);
  for (const { dayIndex, dayRecords } of days) {
    rows.push({ type: 'day', dayIndex, recordCount: dayRecords.length });
    dayRecords.sort((left, right) => getInstant(right) - getInstant(left));
    for (const record of dayRecords) rows.push({ type: 'record', record });
  }
  return rows;
}

export function formatDay(dayIndex: number, pattern: string): string {
  return formatAtOffset(dayIndex * millisecondsInDay, 0, pattern);
}

export function formatDayHeading(dayIndex: number, todayIndex: number): string {
  if (dayIndex === todayIndex) return 'Today';
  if (dayIndex === todayIndex - 1) return 'Yesterday';
  const isThisYear =
    formatDay(dayIndex, 'yyyy') === formatDay(todayIndex, 'yyyy');
  return formatDay(dayIndex, isThisYear ? 'EEEE, MMMM d' : 'MMMM d, yyyy');
}

import { millisecondsInDay } from 'date-fns/constants';

/** Each day is 24 hours, whatever the time zone. */
export function addDaysToNow(dayCount: number): number {
  return Date.now() + dayCount * millisecondsInDay;
}

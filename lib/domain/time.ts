import { UTCDate } from '@date-fns/utc';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { z } from 'zod';

/** Milliseconds since the Unix epoch. */
export const instantSchema = z.int().min(0);

/** Minutes east of UTC: -420 is Mountain Standard Time. */
export const utcOffsetMinutesSchema = z.int().min(-720).max(840);

/** Returns the UTC offset of the device's time zone at `instant`. */
export function getDeviceUtcOffsetMinutes(instant: number): number {
  // Subtracting from 0 avoids the -0 that negation returns in UTC.
  return 0 - new Date(instant).getTimezoneOffset();
}

/** Returns the timestamp whose UTC fields are the wall-clock time at `utcOffsetMinutes`. */
export function getWallClockTime(
  instant: number,
  utcOffsetMinutes: number
): number {
  return instant + utcOffsetMinutes * millisecondsInMinute;
}

/** The inverse of `getWallClockTime`. */
export function getInstant(
  wallClockTime: number,
  utcOffsetMinutes: number
): number {
  return wallClockTime - utcOffsetMinutes * millisecondsInMinute;
}

export function getHourAtOffset(
  instant: number,
  utcOffsetMinutes: number
): number {
  const wallClockTime = getWallClockTime(instant, utcOffsetMinutes);
  return Math.floor(wallClockTime / millisecondsInHour) % 24;
}

/** Formats `instant` with a date-fns `pattern`, independently of the device's time zone. */
export function formatAtOffset(
  instant: number,
  utcOffsetMinutes: number,
  pattern: string
): string {
  const wallClockTime = getWallClockTime(instant, utcOffsetMinutes);
  return format(new UTCDate(wallClockTime), pattern);
}

/** Returns text such as "3 PM". Both 0 and 24 are "12 AM". */
export function formatHour(hour: number): string {
  return `${hour % 12 || 12} ${hour % 24 < 12 ? 'AM' : 'PM'}`;
}

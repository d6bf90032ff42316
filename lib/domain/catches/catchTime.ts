import type { Catch } from '../records/catch';
import {
  getDeviceUtcOffsetMinutes,
  getInstant,
  getWallClockTime,
} from '../time';

export type CatchTime = Pick<Catch, 'caughtAt' | 'utcOffsetMinutes'>;

/**
 * Moves `time` to the wall-clock time that `instant` has at its offset. A catch in the
 * device's zone follows daylight saving time, and one from another zone keeps its offset.
 */
export function moveCatchTime(
  { caughtAt, utcOffsetMinutes }: CatchTime,
  instant: number
): CatchTime {
  const isInDeviceZone =
    utcOffsetMinutes === getDeviceUtcOffsetMinutes(caughtAt);
  const newOffsetMinutes = isInDeviceZone
    ? getDeviceUtcOffsetMinutes(instant)
    : utcOffsetMinutes;
  return {
    caughtAt: getInstant(
      getWallClockTime(instant, utcOffsetMinutes),
      newOffsetMinutes
    ),
    utcOffsetMinutes: newOffsetMinutes,
  };
}

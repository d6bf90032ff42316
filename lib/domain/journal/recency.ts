import { millisecondsInMinute } from 'date-fns/constants';

const MAX_RECENT_AGE_MS = 15 * millisecondsInMinute;

/** Returns true when the position at `now` can substitute for the position at `instant`. */
export function isRecent(instant: number, now: number): boolean {
  return Math.abs(now - instant) <= MAX_RECENT_AGE_MS;
}

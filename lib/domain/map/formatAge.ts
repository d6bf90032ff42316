import { millisecondsInMinute } from 'date-fns/constants';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

/** Returns text such as "3 hours ago". An `instant` after `now` is "just now". */
export function formatAge(instant: number, now: number): string {
  if (now - instant < millisecondsInMinute) return 'just now';
  return formatDistanceStrict(instant, now, {
    addSuffix: true,
    roundingMethod: 'floor',
  });
}

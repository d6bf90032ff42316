import { millisecondsInHour } from 'date-fns/constants';

export interface Period {
  startTime: number;
  endTime: number;
}

/**
 * Returns a period that covers at least the given hours around `instant`. Every
 * instant of one UTC hour gets the same period, and so the same cache entry.
 */
export function getPeriodAround(
  instant: number,
  hoursBefore: number,
  hoursAfter: number
): Period {
  const epochHour = Math.floor(instant / millisecondsInHour);
  return {
    startTime: (epochHour - hoursBefore) * millisecondsInHour,
    endTime: (epochHour + 1 + hoursAfter) * millisecondsInHour,
  };
}

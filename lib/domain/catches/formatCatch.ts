import { formatCount } from '../formatCount';
import type { Catch } from '../records/catch';
import { formatAtOffset } from '../time';
import { formatMeasurement } from '../units/format';
import type { DisplayUnits } from '../user';
import type { CatchTime } from './catchTime';

export function formatFishCount(count: number): string {
  return formatCount(count, 'fish', 'fish');
}

/** Formats the time of a catch at its own UTC offset, with a date-fns `pattern`. */
export function formatCatchTime(
  { caughtAt, utcOffsetMinutes }: CatchTime,
  pattern: string
): string {
  return formatAtOffset(caughtAt, utcOffsetMinutes, pattern);
}

/** Returns text such as "18 in · 2 lb 4 oz", or null for a fish that was not measured. */
export function formatCatchSize(
  { lengthMm, weightG }: Pick<Catch, 'lengthMm' | 'weightG'>,
  units: DisplayUnits
): string | null {
  const measurements = [
    lengthMm !== null && formatMeasurement('length', lengthMm, units),
    weightG !== null && formatMeasurement('weight', weightG, units),
  ];
  return measurements.filter(Boolean).join(' · ') || null;
}

export function formatCatchFly({
  flyName,
  flyHookSize,
}: Pick<Catch, 'flyName' | 'flyHookSize'>): string | null {
  return flyName === null || flyHookSize === null
    ? flyName
    : `${flyName} #${flyHookSize}`;
}

import type { z } from 'zod';

import type { FieldResult } from '@/lib/domain/feeds/conditions';
import type { SourceStation } from '@/lib/domain/records/catch';
import { roundToDigits } from '@/lib/domain/units/units';

export const NO_DATA: FieldResult<never> = { status: 'no_data', reason: null };
export const FAILED: FieldResult<never> = { status: 'failed' };

/** Returns `NO_DATA` when `value` is null or outside the range of the catch's `fieldSchema`. */
export function createFieldResult<Value>(
  fieldSchema: z.ZodType<Value | null>,
  value: Value | null,
  { name, distanceKm }: SourceStation
): FieldResult<Value> {
  if (value === null || !fieldSchema.safeParse(value).success) return NO_DATA;
  return {
    status: 'available',
    value,
    station: { name, distanceKm: roundToDigits(distanceKm, 1) },
  };
}

import type {
  FeedConditions,
  FieldResult,
} from '@/lib/domain/feeds/conditions';
import type { FlowStation } from '@/lib/domain/feeds/flowStation';
import type { WithDistance } from '@/lib/domain/feeds/nearest';
import { conditionsSchema } from '@/lib/domain/records/catch';

import { createFieldResult, NO_DATA } from '../fieldResult';

export type WaterConditions = Pick<FeedConditions, 'flowCfs' | 'waterTempC'>;

const REASON_FIELDS = {
  flowCfs: 'flowMissingReason',
  waterTempC: 'waterTempMissingReason',
} as const;

/**
 * Reads `field` from the first of `stations` that measures it. When that sensor
 * has no value, the result is its reason: the next gauge can be on another river.
 */
export function selectWaterField(
  stations: WithDistance<FlowStation>[],
  field: keyof WaterConditions
): FieldResult<number> {
  for (const station of stations) {
    if (station[field] !== null)
      return createFieldResult(
        conditionsSchema.shape[field],
        station[field],
        station
      );
    const reason = station[REASON_FIELDS[field]];
    if (reason !== null && reason !== 'discontinued')
      return { status: 'no_data', reason };
  }
  return NO_DATA;
}

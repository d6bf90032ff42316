import { z } from 'zod';

import { positionSchema } from '../position';
import {
  conditionsSchema,
  sourceStationSchema,
  type SourceStation,
} from '../records/catch';
import { idSchema } from '../records/fields';
import { instantSchema } from '../time';
import { missingReasonSchema, type MissingReason } from './flowStation';

export const conditionsRequestSchema = positionSchema.extend({
  instant: instantSchema,
  /** The station chosen for the water. Null selects the nearest. */
  flowStationId: idSchema.nullable(),
});
export type ConditionsRequest = z.infer<typeof conditionsRequestSchema>;

/** `no_data` is final. `failed` means that the feed did not respond, so a retry can succeed. */
export type FieldResult<Value> =
  | { status: 'available'; value: Value; station: SourceStation }
  | { status: 'no_data'; reason: MissingReason | null }
  | { status: 'failed' };

function createFieldResultSchema<Value>(
  fieldSchema: z.ZodNullable<z.ZodType<Value>>
): z.ZodType<FieldResult<Value>> {
  return z.union([
    z.object({
      status: z.literal('available'),
      value: fieldSchema.unwrap(),
      station: sourceStationSchema,
    }),
    z.object({
      status: z.literal('no_data'),
      reason: missingReasonSchema.nullable(),
    }),
    z.object({ status: z.literal('failed') }),
  ]);
}

const fieldSchemas = conditionsSchema.shape;

/** Every condition field except `moonPhase`, which the device computes. */
export const feedConditionsSchema = z.object({
  weather: createFieldResultSchema(fieldSchemas.weather),
  airTempC: createFieldResultSchema(fieldSchemas.airTempC),
  pressureHpa: createFieldResultSchema(fieldSchemas.pressureHpa),
  pressureTrend: createFieldResultSchema(fieldSchemas.pressureTrend),
  flowCfs: createFieldResultSchema(fieldSchemas.flowCfs),
  waterTempC: createFieldResultSchema(fieldSchemas.waterTempC),
});
export type FeedConditions = z.infer<typeof feedConditionsSchema>;

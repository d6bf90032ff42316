import { z } from 'zod';

import { positionSchema } from '../position';
import { idSchema, nameSchema } from '../records/fields';
import { instantSchema } from '../time';
import { cellIdSchema, MAX_CELL_COUNT } from './gridCell';

export const FLOW_STATIONS_COLLECTION = 'flowStations';

/** Why a sensor reports no value. */
export const missingReasonSchema = z.enum([
  'ice',
  'equipment',
  'maintenance',
  'seasonal',
  'discontinued',
  'backwater',
  'dry',
  'flood',
  'unavailable',
]);
export type MissingReason = z.infer<typeof missingReasonSchema>;

export const MISSING_REASON_LABELS: Record<MissingReason, string> = {
  ice: 'Ice at the gauge',
  equipment: 'Equipment failure',
  maintenance: 'Under maintenance',
  seasonal: 'Off for the season',
  discontinued: 'No longer measured',
  backwater: 'Backwater at the gauge',
  dry: 'Dry at the gauge',
  flood: 'Flood damage',
  unavailable: 'Temporarily unavailable',
};

/** A null value with a null reason means that the station does not measure that quantity. */
export const flowStationSchema = positionSchema.extend({
  id: idSchema,
  name: nameSchema,
  cellId: z.string(),
  flowCfs: z.number().nullable(),
  flowMissingReason: missingReasonSchema.nullable(),
  waterTempC: z.number().nullable(),
  waterTempMissingReason: missingReasonSchema.nullable(),
  /** The time of the older of the two values. */
  readAt: instantSchema,
  /** True while the source can still revise a value. */
  isProvisional: z.boolean(),
  source: z.string(),
});
export type FlowStation = z.infer<typeof flowStationSchema>;

export const flowStationsRequestSchema = z.object({
  cellIds: z
    .array(cellIdSchema)
    .min(1)
    .max(MAX_CELL_COUNT, `The area exceeds ${MAX_CELL_COUNT} cells`),
});

export const flowStationsResponseSchema = z.object({
  /** The cells that keep their last readings because the feed failed. */
  staleCellIds: z.array(z.string()),
});
export type FlowStationsResponse = z.infer<typeof flowStationsResponseSchema>;

/** Identifies the station chosen for a water. */
export type FlowStationChoice = Pick<FlowStation, 'id' | 'name'>;

export function hasFlowSensor({
  flowCfs,
  flowMissingReason,
}: FlowStation): boolean {
  return (
    flowCfs !== null ||
    (flowMissingReason !== null && flowMissingReason !== 'discontinued')
  );
}

import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { z } from 'zod';

import { idSchema } from '../records/fields';
import { instantSchema } from '../time';
import { findNearestInTime } from './nearest';

const MAX_STEADY_CHANGE_RATIO = 0.05;
const MAX_POINT_OFFSET_MS = 6 * millisecondsInHour;

const flowTrendSchema = z.enum(['rising', 'steady', 'falling']);
export type FlowTrend = z.infer<typeof flowTrendSchema>;

const flowPointSchema = z.object({
  time: instantSchema,
  /** Null in an hour without a measurement. */
  flowCfs: z.number().nullable(),
});
export type FlowPoint = z.infer<typeof flowPointSchema>;

export const flowHistoryRequestSchema = z.object({ stationId: idSchema });

export const flowHistorySchema = z.object({
  /** Hourly, oldest first. Empty when the period has no measurement. */
  points: z.array(flowPointSchema),
  trend: flowTrendSchema.nullable(),
});
export type FlowHistory = z.infer<typeof flowHistorySchema>;

/** Compares the flow at `now` with the flow 24 hours earlier. Returns null when either is unknown. */
export function getFlowTrend(
  points: FlowPoint[],
  now: number
): FlowTrend | null {
  const measuredPoints = points.flatMap(({ time, flowCfs }) =>
    flowCfs === null ? [] : [{ time, flowCfs }]
  );
  const latest = findNearestInTime(measuredPoints, now, MAX_POINT_OFFSET_MS);
  if (!latest) return null;
  const earlier = findNearestInTime(
    measuredPoints,
    latest.time - millisecondsInDay,
    MAX_POINT_OFFSET_MS
  );
  if (!earlier) return null;

  const changeCfs = latest.flowCfs - earlier.flowCfs;
  if (
    Math.abs(changeCfs) <=
    Math.abs(earlier.flowCfs) * MAX_STEADY_CHANGE_RATIO
  )
    return 'steady';
  return changeCfs > 0 ? 'rising' : 'falling';
}

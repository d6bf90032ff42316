import { z } from 'zod';

import { hookSizeSchema, presentationSchema } from '../angling';
import { moonPhaseSchema } from '../moonPhase';
import { instantSchema, utcOffsetMinutesSchema } from '../time';
import {
  baseRecordSchema,
  idSchema,
  locationFieldsSchema,
  nameSchema,
  noteSchema,
  photoFieldsSchema,
} from './fields';

export const pressureTrendSchema = z.enum(['rising', 'steady', 'falling']);
export type PressureTrend = z.infer<typeof pressureTrendSchema>;

export const PRESSURE_TREND_LABELS: Record<PressureTrend, string> = {
  rising: 'Rising',
  steady: 'Steady',
  falling: 'Falling',
};

/** The fields that auto-fill writes. */
export const conditionsSchema = z.object({
  weather: nameSchema.nullable(),
  airTempC: z.number().min(-60).max(60).nullable(),
  pressureHpa: z.number().min(870).max(1085).nullable(),
  pressureTrend: pressureTrendSchema.nullable(),
  flowCfs: z.number().min(-1_000_000).max(5_000_000).nullable(),
  waterTempC: z.number().min(-2).max(35).nullable(),
  moonPhase: moonPhaseSchema.nullable(),
});

export const conditionFieldSchema = conditionsSchema.keyof();
export type ConditionField = z.infer<typeof conditionFieldSchema>;

export const sourceStationSchema = z.object({
  name: nameSchema,
  distanceKm: z.number().min(0),
});
export type SourceStation = z.infer<typeof sourceStationSchema>;

export const catchSchema = baseRecordSchema.extend({
  ...locationFieldsSchema.shape,
  ...photoFieldsSchema.shape,
  ...conditionsSchema.shape,
  caughtAt: instantSchema,
  utcOffsetMinutes: utcOffsetMinutesSchema,
  species: nameSchema,
  weightG: z.int().min(10).max(30_000).nullable(),
  lengthMm: z.int().min(50).max(1500).nullable(),
  flyId: idSchema.nullable(),
  flyName: nameSchema.nullable(),
  flyHookSize: hookSizeSchema.nullable(),
  presentation: presentationSchema.nullable(),
  note: noteSchema,
  /** A condition field with no entry awaits auto-fill. `auto` with a null value means that no reading exists. */
  fieldSources: z.partialRecord(
    conditionFieldSchema,
    z.enum(['auto', 'manual'])
  ),
  /** The station that supplied each `auto` field. */
  fieldStations: z.partialRecord(conditionFieldSchema, sourceStationSchema),
});
export type Catch = z.infer<typeof catchSchema>;

/** A catch without the fields that the record store sets. */
export type CatchFields = Omit<Catch, 'userId' | 'updatedAt' | 'deletedAt'>;

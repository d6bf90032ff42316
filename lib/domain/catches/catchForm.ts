import { z } from 'zod';

import { TIME_MESSAGES } from '../journal/timeMessages';
import {
  catchSchema,
  conditionFieldSchema,
  type CatchFields,
  type ConditionField,
} from '../records/catch';
import { locationFieldsSchema, photoFieldsSchema } from '../records/fields';
import {
  createMeasurementSchema,
  type MeasurementValue,
} from '../units/measurementSchema';

const { shape } = catchSchema;
const flyFieldsSchema = catchSchema.pick({
  flyId: true,
  flyName: true,
  flyHookSize: true,
});

/** The value of a condition applies only while `manualFields` includes it. */
const catchFormSchema = z.object({
  species: shape.species,
  lengthMm: createMeasurementSchema('length', shape.lengthMm),
  weightG: createMeasurementSchema('weight', shape.weightG),
  photo: photoFieldsSchema,
  fly: flyFieldsSchema,
  presentation: shape.presentation,
  time: z
    .object({ caughtAt: z.int(), utcOffsetMinutes: shape.utcOffsetMinutes })
    .refine(({ caughtAt }) => caughtAt >= 0, TIME_MESSAGES.beforeEpoch),
  location: locationFieldsSchema,
  note: shape.note,
  manualFields: z.array(conditionFieldSchema),
  weather: z
    .string()
    .nullable()
    .transform((text) => text?.trim() || null)
    .pipe(shape.weather),
  airTempC: createMeasurementSchema('temperature', shape.airTempC),
  pressureHpa: createMeasurementSchema('pressure', shape.pressureHpa),
  pressureTrend: shape.pressureTrend,
  flowCfs: createMeasurementSchema('flow', shape.flowCfs),
  waterTempC: createMeasurementSchema('temperature', shape.waterTempC),
  moonPhase: shape.moonPhase,
});
export type CatchFormValues = z.input<typeof catchFormSchema>;
export type ParsedCatchValues = z.output<typeof catchFormSchema>;

export function createCatchFormSchema(
  getMaxInstant: () => number
): typeof catchFormSchema {
  return catchFormSchema.extend({
    time: catchFormSchema.shape.time.refine(
      ({ caughtAt }) => caughtAt <= getMaxInstant(),
      TIME_MESSAGES.inFuture
    ),
  });
}

/** Returns null for a blank or invalid `value`. */
export function parseWaterTemp(value: MeasurementValue): number | null {
  return catchFormSchema.shape.waterTempC.safeParse(value).data ?? null;
}

export function getCatchFormValues(record: CatchFields): ParsedCatchValues {
  const {
    species,
    lengthMm,
    weightG,
    presentation,
    caughtAt,
    utcOffsetMinutes,
    note,
  } = record;
  const manualFields = conditionFieldSchema.options.filter(
    (field) => record.fieldSources[field] === 'manual'
  );
  const getManualValue = <Field extends ConditionField>(
    field: Field
  ): CatchFields[Field] | null =>
    manualFields.includes(field) ? record[field] : null;

  return {
    species,
    lengthMm,
    weightG,
    photo: photoFieldsSchema.parse(record),
    fly: flyFieldsSchema.parse(record),
    presentation,
    time: { caughtAt, utcOffsetMinutes },
    location: locationFieldsSchema.parse(record),
    note,
    manualFields,
    weather: getManualValue('weather'),
    airTempC: getManualValue('airTempC'),
    pressureHpa: getManualValue('pressureHpa'),
    pressureTrend: getManualValue('pressureTrend'),
    flowCfs: getManualValue('flowCfs'),
    waterTempC: getManualValue('waterTempC'),
    moonPhase: getManualValue('moonPhase'),
  };
}

import { z } from 'zod';

import { positionSchema } from '../position';
import { specimenSchema } from '../specimen';
import {
  intensitySchema,
  reportRequestSchema,
  roundReportPosition,
  type ReportRequest,
} from './guideReport';

/** Accepts null as input, and rejects it with `message`. */
function requireValue<Value>(
  schema: z.ZodType<Value, Value>,
  message: string
): z.ZodType<Value, Value | null> {
  return schema.nullable().transform((value, context) => {
    if (value !== null) return value;
    context.addIssue(message);
    return z.NEVER;
  });
}

export const reportFormSchema = z.object({
  specimen: requireValue(specimenSchema, 'Choose the insect you saw.'),
  intensity: requireValue(intensitySchema, 'Choose how heavy the hatch is.'),
  position: requireValue(
    positionSchema,
    'Set a pin so anglers can find the hatch.'
  ),
  /** False for a pin that the guide set. */
  isGpsPosition: z.boolean(),
  isExactPosition: z.boolean(),
  note: reportRequestSchema.shape.note,
});
export type ReportFormInput = z.input<typeof reportFormSchema>;
export type ReportFormValues = z.output<typeof reportFormSchema>;

export const EMPTY_REPORT_FORM: ReportFormInput = {
  specimen: null,
  intensity: null,
  position: null,
  isGpsPosition: false,
  isExactPosition: false,
  note: '',
};

/** The position is rounded here, so an exact one leaves the device only by the guide's choice. */
export function createReportRequest(
  { specimen, intensity, position, isExactPosition, note }: ReportFormValues,
  id: string,
  observedAt: number
): ReportRequest {
  return roundReportPosition({
    ...specimen,
    ...position,
    id,
    intensity,
    isExactPosition,
    note,
    observedAt,
  });
}

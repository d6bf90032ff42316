import { millisecondsInHour } from 'date-fns/constants';
import { z } from 'zod';

import { positionSchema } from '../position';
import { idSchema, MAX_NAME_LENGTH } from '../records/fields';
import { specimenSchema } from '../specimen';
import { instantSchema } from '../time';
import { roundToDigits } from '../units/units';
import type { Account, DisplayUnits } from '../user';

export const GUIDE_REPORTS_COLLECTION = 'guideReports';
export const REPORT_LIFETIME_MS = 72 * millisecondsInHour;
const MAX_REPORT_NOTE_LENGTH = 500;

/** 0.01° of latitude is 1.1 km. */
const ROUNDED_FRACTION_DIGITS = 2;

export const ROUNDING_DISTANCE_LABELS: Record<DisplayUnits, string> = {
  metric: '1 km',
  imperial: 'half a mile',
};

export const intensitySchema = z.enum(['light', 'moderate', 'heavy']);
export type Intensity = z.infer<typeof intensitySchema>;

export const INTENSITY_LABELS: Record<Intensity, string> = {
  light: 'Light',
  moderate: 'Moderate',
  heavy: 'Heavy',
};

export const reportRequestSchema = specimenSchema.safeExtend({
  ...positionSchema.shape,
  /** Generated on the device, so a repeated request creates no second report. */
  id: idSchema,
  intensity: intensitySchema,
  isExactPosition: z.boolean(),
  observedAt: instantSchema,
  note: z
    .string()
    .trim()
    .max(
      MAX_REPORT_NOTE_LENGTH,
      `Use ${MAX_REPORT_NOTE_LENGTH} characters or fewer.`
    ),
});
export type ReportRequest = z.infer<typeof reportRequestSchema>;

export const guideReportSchema = reportRequestSchema.safeExtend({
  reporterId: z.string(),
  reporterName: z.string().nullable(),
  expiresAt: instantSchema,
});
export type GuideReport = z.infer<typeof guideReportSchema>;

/** Rounds the position to about 1 km, unless `isExactPosition` is true. */
export function roundReportPosition(request: ReportRequest): ReportRequest {
  if (request.isExactPosition) return request;
  return {
    ...request,
    lat: roundToDigits(request.lat, ROUNDED_FRACTION_DIGITS),
    lon: roundToDigits(request.lon, ROUNDED_FRACTION_DIGITS),
  };
}

export function createGuideReport(
  request: ReportRequest,
  { userId, displayName }: Pick<Account, 'userId' | 'displayName'>
): GuideReport {
  return {
    ...roundReportPosition(request),
    reporterId: userId,
    reporterName: displayName?.trim().slice(0, MAX_NAME_LENGTH) || null,
    expiresAt: request.observedAt + REPORT_LIFETIME_MS,
  };
}

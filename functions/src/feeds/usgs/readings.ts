import { millisecondsInHour } from 'date-fns/constants';
import { z } from 'zod';

import type { MissingReason } from '@/lib/domain/feeds/flowStation';
import type { Bounds } from '@/lib/domain/feeds/gridCell';

import type { Period } from '../period';
import type { UsgsSettings } from '../settings';
import {
  getSiteQuery,
  getStreamQuery,
  PARAMETER_CODES,
  PARAMETER_QUERY,
} from './query';
import { fetchFeatures } from './request';

const MAX_LATEST_AGE_HOURS = 6;
export const MAX_LATEST_AGE_MS = MAX_LATEST_AGE_HOURS * millisecondsInHour;

const INSTANTANEOUS_STATISTIC_ID = '00011';
const MISSING_VALUE_SENTINEL = -999_999;

/** In order of precedence, because a row can have several qualifiers. */
const QUALIFIER_REASONS: [string, MissingReason][] = [
  ['DISCONTINUED', 'discontinued'],
  ['ICE', 'ice'],
  ['SEASONAL', 'seasonal'],
  ['FLOOD', 'flood'],
  ['DRY', 'dry'],
  ['BACKWATER', 'backwater'],
  ['MAINT', 'maintenance'],
  ['EQUIP', 'equipment'],
];

export interface Reading {
  siteId: string;
  seriesId: string;
  parameterCode: string;
  time: number;
  value: number | null;
  /** Set exactly when `value` is null. */
  missingReason: MissingReason | null;
  isProvisional: boolean;
}

const rowSchema = z.object({
  monitoring_location_id: z.string(),
  time_series_id: z.string(),
  parameter_code: z.string(),
  statistic_id: z.string().nullish(),
  time: z.iso.datetime({ offset: true }),
  value: z.string().nullable(),
  approval_status: z.string().nullish(),
  qualifier: z.array(z.string()).nullish(),
});
type Row = z.infer<typeof rowSchema>;

function parseValue({ value, qualifier, parameter_code }: Row): number | null {
  const parsedValue = Number.parseFloat(value ?? '');
  if (Number.isFinite(parsedValue) && parsedValue !== MISSING_VALUE_SENTINEL)
    return parsedValue;
  return parameter_code === PARAMETER_CODES.flowCfs &&
    qualifier?.includes('ZEROFLOW')
    ? 0
    : null;
}

function getMissingReason(row: Row): MissingReason {
  const match = QUALIFIER_REASONS.find(([qualifier]) =>
    row.qualifier?.includes(qualifier)
  );
  return match?.[1] ?? 'unavailable';
}

function parseReading(row: Row): Reading {
  const value = parseValue(row);
  return {
    siteId: row.monitoring_location_id,
    seriesId: row.time_series_id,
    parameterCode: row.parameter_code,
    time: Date.parse(row.time),
    value,
    missingReason: value === null ? getMissingReason(row) : null,
    isProvisional: row.approval_status !== 'Approved',
  };
}

async function fetchReadings(
  settings: UsgsSettings,
  collection: string,
  query: Record<string, string>
): Promise<Reading[]> {
  const features = await fetchFeatures(
    settings,
    collection,
    {
      ...PARAMETER_QUERY,
      properties: rowSchema.keyof().options.join(),
      ...query,
    },
    z.object({ properties: rowSchema })
  );
  return features
    .map(({ properties }) => properties)
    .filter(
      (row) =>
        !row.statistic_id || row.statistic_id === INSTANTANEOUS_STATISTIC_ID
    )
    .map(parseReading);
}

/** Returns the newest reading of each series in `bounds` that reported within `MAX_LATEST_AGE_MS`. */
export function fetchLatestReadings(
  settings: UsgsSettings,
  bounds: Bounds
): Promise<Reading[]> {
  return fetchReadings(settings, 'latest-continuous', {
    ...getStreamQuery(bounds),
    time: `PT${MAX_LATEST_AGE_HOURS}H`,
  });
}

export function fetchPeriodReadings(
  settings: UsgsSettings,
  siteIds: string[],
  { startTime, endTime }: Period
): Promise<Reading[]> {
  return fetchReadings(settings, 'continuous', {
    ...getSiteQuery(siteIds),
    time: `${new Date(startTime).toISOString()}/${new Date(endTime).toISOString()}`,
  });
}

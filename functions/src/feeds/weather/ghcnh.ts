import { parse as parseCsv } from 'csv-parse/sync';
import { z } from 'zod';

import { positionSchema } from '@/lib/domain/position';
import { formatAtOffset } from '@/lib/domain/time';

import { fetchFeed } from '../fetchFeed';
import type { Period } from '../period';
import { formatStationName } from '../stationName';
import { describeWeather } from './describeWeather';
import type { WeatherReport, WeatherSite } from './weatherStation';

/** The station list is a file of several megabytes. */
const SITE_LIST_TIMEOUT_MS = 20_000;
const MISSING_VALUE_SENTINEL = -9999;
const FAILED_QUALITY_CODE_PATTERN = /^[2367a-z]$/;

const NUMBER_COLUMNS = ['temperature', 'sea_level_pressure', 'altimeter'];
const WEATHER_COLUMNS = [1, 2, 3].map((index) => `pres_wx_AU${index}`);
const SKY_COLUMNS = [1, 2, 3, 4].map((index) => `sky_cover_summation_${index}`);
const LEGACY_SKY_COLUMNS = [1, 2, 3].map((index) => `sky_cover_${index}`);
const REQUESTED_COLUMNS = [
  'DATE',
  ...NUMBER_COLUMNS.flatMap((column) => [column, `${column}_Quality_Code`]),
  ...WEATHER_COLUMNS,
  ...SKY_COLUMNS,
];

const siteRowsSchema = z
  .array(
    z.object({
      GHCN_ID: z.string(),
      LATITUDE: z.string(),
      LONGITUDE: z.string(),
      NAME: z.string(),
      ICAO: z.string(),
    })
  )
  .nonempty();

const reportRowSchema = z
  .object({ DATE: z.iso.datetime({ local: true }) })
  .catchall(z.string().nullish());
type ReportRow = z.infer<typeof reportRowSchema>;

/** Returns the airport stations. Most other GHCNh stations report no pressure or sky. */
export async function fetchGhcnhSites(baseUrl: string): Promise<WeatherSite[]> {
  const rows = await fetchFeed({
    url: `${baseUrl}/oa/global-historical-climatology-network/hourly/doc/ghcnh-station-list.csv`,
    timeoutMs: SITE_LIST_TIMEOUT_MS,
    parseBody: (text) =>
      siteRowsSchema.parse(
        parseCsv(text, {
          bom: true,
          columns: true,
          relax_quotes: true,
          skip_records_with_error: true,
          trim: true,
        })
      ),
  });
  return rows
    .filter((row) => row.ICAO !== '')
    .map((row) => ({
      id: row.GHCN_ID,
      name: formatStationName(row.NAME) || row.ICAO,
      lat: Number.parseFloat(row.LATITUDE),
      lon: Number.parseFloat(row.LONGITUDE),
    }))
    .filter((site) => positionSchema.safeParse(site).success);
}

function parseNumber(row: ReportRow, column: string): number | null {
  if (FAILED_QUALITY_CODE_PATTERN.test(row[`${column}_Quality_Code`] ?? ''))
    return null;
  const value = Number.parseFloat(row[column] ?? '');
  return Number.isFinite(value) && value !== MISSING_VALUE_SENTINEL
    ? value
    : null;
}

/** Returns the code before the colon in each cell, such as `BKN` from `BKN:07;`. */
function parseCodes(row: ReportRow, columns: string[]): string[] {
  return columns.flatMap((column) => row[column]?.split(':')[0] ?? []);
}

function parseReport(row: ReportRow): WeatherReport {
  return {
    time: Date.parse(`${row.DATE}Z`),
    weather: describeWeather(
      parseCodes(row, WEATHER_COLUMNS),
      parseCodes(row, [...SKY_COLUMNS, ...LEGACY_SKY_COLUMNS])
    ),
    airTempC: parseNumber(row, 'temperature'),
    seaLevelPressureHpa: parseNumber(row, 'sea_level_pressure'),
    altimeterHpa: parseNumber(row, 'altimeter'),
  };
}

/** Returns a site's reports on every UTC day that `period` overlaps. */
export async function fetchGhcnhReports(
  baseUrl: string,
  siteId: string,
  { startTime, endTime }: Period
): Promise<WeatherReport[]> {
  const rows = await fetchFeed({
    url: `${baseUrl}/access/services/data/v1`,
    parameters: {
      dataset: 'global-historical-climatology-network-hourly',
      stations: siteId,
      startDate: formatAtOffset(startTime, 0, 'yyyy-MM-dd'),
      endDate: formatAtOffset(endTime, 0, 'yyyy-MM-dd'),
      dataTypes: REQUESTED_COLUMNS.join(),
      format: 'json',
    },
    parseBody: (text) =>
      z.array(reportRowSchema).parse(JSON.parse(text.trim() || '[]')),
  });
  return rows.map(parseReport);
}

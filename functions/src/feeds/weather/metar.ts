import { millisecondsInHour, millisecondsInSecond } from 'date-fns/constants';
import { z } from 'zod';

import { listByDistance } from '@/lib/domain/feeds/nearest';
import { positionSchema, type Position } from '@/lib/domain/position';
import { MAX_NAME_LENGTH } from '@/lib/domain/records/fields';
import { formatAtOffset } from '@/lib/domain/time';

import { fetchFeed } from '../fetchFeed';
import type { Period } from '../period';
import { describeWeather } from './describeWeather';
import type { WeatherReport, WeatherStation } from './weatherStation';

/** The service truncates a response at this count without a flag. */
const MAX_ROW_COUNT = 400;
const NEAREST_STATION_COUNT = 5;

const rowSchema = positionSchema.extend({
  icaoId: z.string(),
  name: z.string().trim().nullish(),
  obsTime: z.number(),
  temp: z.number().nullish(),
  slp: z.number().nullish(),
  altim: z.number().nullish(),
  cover: z.string().nullish(),
  clouds: z.array(z.object({ cover: z.string().nullish() })).nullish(),
  wxString: z.string().nullish(),
});
type Row = z.infer<typeof rowSchema>;

function parseReport(row: Row): WeatherReport {
  const skyCoverCodes = [row, ...(row.clouds ?? [])].flatMap(
    ({ cover }) => cover ?? []
  );
  return {
    time: row.obsTime * millisecondsInSecond,
    weather: describeWeather(row.wxString?.split(' ') ?? [], skyCoverCodes),
    airTempC: row.temp ?? null,
    seaLevelPressureHpa: row.slp ?? null,
    altimeterHpa: row.altim ?? null,
  };
}

function groupByStation(rows: Row[]): WeatherStation[] {
  const stations = new Map<string, WeatherStation>();
  for (const row of rows) {
    const { icaoId: id, lat, lon } = row;
    const name = (row.name || id)
      .replace(/, US$/, '')
      .slice(0, MAX_NAME_LENGTH);
    const station = stations.get(id) ?? { id, name, lat, lon, reports: [] };
    station.reports.push(parseReport(row));
    stations.set(id, station);
  }
  return [...stations.values()];
}

/** Latitude comes first, unlike in a USGS bounding box. */
function formatBoundingBox(
  { lat, lon }: Position,
  radiusDegrees: number
): string {
  return [
    Math.max(lat - radiusDegrees, -90),
    Math.max(lon - radiusDegrees, -180),
    Math.min(lat + radiusDegrees, 90),
    Math.min(lon + radiusDegrees, 180),
  ]
    .map((degrees) => degrees.toFixed(1))
    .join();
}

function getPeriodQuery(
  { startTime, endTime }: Period,
  now: number
): Record<string, string> {
  const hours = String(Math.ceil((endTime - startTime) / millisecondsInHour));
  return endTime > now
    ? { hours }
    : { hours, date: formatAtOffset(endTime, 0, "yyyy-MM-dd'T'HH:mm:ss'Z'") };
}

/** Returns the stations around `position` with their reports in `period`. */
export async function fetchMetarStations(
  baseUrl: string,
  position: Position,
  period: Period,
  now: number
): Promise<WeatherStation[]> {
  function fetchRows(stationQuery: Record<string, string>): Promise<Row[]> {
    return fetchFeed({
      url: `${baseUrl}/api/data/metar`,
      parameters: {
        format: 'json',
        ...getPeriodQuery(period, now),
        ...stationQuery,
      },
      // No data is HTTP 204 with an empty body.
      parseBody: (text) => z.array(rowSchema).parse(JSON.parse(text || '[]')),
    });
  }

  let rows = await fetchRows({ bbox: formatBoundingBox(position, 0.5) });
  if (rows.length === 0)
    rows = await fetchRows({ bbox: formatBoundingBox(position, 1) });
  if (rows.length >= MAX_ROW_COUNT) {
    const nearestStations = listByDistance(
      groupByStation(rows),
      position
    ).slice(0, NEAREST_STATION_COUNT);
    rows = await fetchRows({ ids: nearestStations.map(({ id }) => id).join() });
  }
  return groupByStation(rows);
}

import { millisecondsInDay } from 'date-fns/constants';

import type { ConditionsRequest } from '@/lib/domain/feeds/conditions';
import { getCellId } from '@/lib/domain/feeds/gridCell';
import { listByDistance } from '@/lib/domain/feeds/nearest';
import { roundToDigits } from '@/lib/domain/units/units';

import { getCachedValue, getPeriodMaxAgeMs } from './cache';
import { getPeriodAround, type Period } from './period';
import type { FeedSettings } from './settings';
import { fetchGhcnhReports, fetchGhcnhSites } from './weather/ghcnh';
import { fetchMetarStations } from './weather/metar';
import { selectWeather, type WeatherConditions } from './weather/selectWeather';

/** The METAR service keeps 30 days. */
const MAX_METAR_AGE_MS = 29 * millisecondsInDay;
const SITE_LIST_MAX_AGE_MS = 30 * millisecondsInDay;
const MAX_ARCHIVE_DISTANCE_KM = 110;
const MAX_ARCHIVE_SITE_COUNT = 3;

/** Includes the report 3 hours before the catch, for the pressure trend. */
function getReportPeriod(instant: number): Period {
  return getPeriodAround(instant, 4.5, 0.5);
}

async function getRecentWeather(
  baseUrl: string,
  request: ConditionsRequest,
  now: number
): Promise<WeatherConditions> {
  const center = {
    lat: roundToDigits(request.lat, 1),
    lon: roundToDigits(request.lon, 1),
  };
  const period = getReportPeriod(request.instant);
  const stations = await getCachedValue(
    `${getCellId(center)}:metar:${center.lat},${center.lon}:${period.endTime}`,
    getPeriodMaxAgeMs(period.endTime, now),
    () => fetchMetarStations(baseUrl, center, period, now)
  );
  return selectWeather(listByDistance(stations, request), request.instant);
}

async function getArchivedWeather(
  baseUrl: string,
  request: ConditionsRequest,
  now: number
): Promise<WeatherConditions> {
  const sites = await getCachedValue('ghcnhSites', SITE_LIST_MAX_AGE_MS, () =>
    fetchGhcnhSites(baseUrl)
  );
  const nearestSites = listByDistance(
    sites,
    request,
    MAX_ARCHIVE_DISTANCE_KM
  ).slice(0, MAX_ARCHIVE_SITE_COUNT);
  const period = getReportPeriod(request.instant);

  for (const site of nearestSites) {
    const reports = await getCachedValue(
      `${getCellId(site)}:ghcnh:${site.id}:${period.endTime}`,
      getPeriodMaxAgeMs(period.endTime, now),
      () => fetchGhcnhReports(baseUrl, site.id, period)
    );
    const weather = selectWeather([{ ...site, reports }], request.instant);
    if (Object.values(weather).some(({ status }) => status === 'available'))
      return weather;
  }
  return selectWeather([], request.instant);
}

export function getWeatherConditions(
  settings: FeedSettings,
  request: ConditionsRequest,
  now: number
): Promise<WeatherConditions> {
  return now - request.instant <= MAX_METAR_AGE_MS
    ? getRecentWeather(settings.aviationWeatherBaseUrl, request, now)
    : getArchivedWeather(settings.nceiBaseUrl, request, now);
}

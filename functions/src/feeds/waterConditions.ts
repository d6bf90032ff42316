import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import type { ConditionsRequest } from '@/lib/domain/feeds/conditions';
import type { FlowStation } from '@/lib/domain/feeds/flowStation';
import {
  getBoundsAround,
  getCellId,
  listCellIds,
} from '@/lib/domain/feeds/gridCell';
import { listByDistance, type WithDistance } from '@/lib/domain/feeds/nearest';

import { getCachedValue, getPeriodMaxAgeMs } from './cache';
import {
  getCellGauges,
  getCellStations,
  SITE_MAX_AGE_MS,
} from './cellStations';
import { getPeriodAround } from './period';
import type { UsgsSettings } from './settings';
import { fetchPeriodReadings } from './usgs/readings';
import { buildFlowStations } from './usgs/selectReadings';
import { selectWaterField, type WaterConditions } from './usgs/selectWater';
import { fetchSite, type Site } from './usgs/sites';

const MAX_DISTANCE_KM = 40;
const MAX_SITE_COUNT = 20;
const MAX_READING_OFFSET_HOURS = 2;
/** Covers a seasonal gauge that resumed after its `lastReadAt` was cached. */
const MAX_INACTIVITY_MS = 365 * millisecondsInDay;

async function listNearbySites(
  settings: UsgsSettings,
  request: ConditionsRequest
): Promise<Site[]> {
  const cellIds = listCellIds(getBoundsAround(request, MAX_DISTANCE_KM));
  const gaugesByCell = await Promise.all(
    cellIds.map((cellId) => getCellGauges(settings, cellId))
  );
  const activeGauges = gaugesByCell
    .flat()
    .filter(
      ({ lastReadAt }) => lastReadAt > request.instant - MAX_INACTIVITY_MS
    );
  return listByDistance(activeGauges, request, MAX_DISTANCE_KM).slice(
    0,
    MAX_SITE_COUNT
  );
}

async function getCurrentStations(
  settings: UsgsSettings,
  sites: Site[],
  now: number
): Promise<FlowStation[]> {
  const cellIds = [...new Set(sites.map(getCellId))];
  const stationsByCell = await Promise.all(
    cellIds.map((cellId) => getCellStations(settings, cellId, now))
  );
  return stationsByCell
    .flat()
    .filter((station) => sites.some(({ id }) => id === station.id));
}

async function getPastStations(
  settings: UsgsSettings,
  sites: Site[],
  instant: number,
  now: number
): Promise<FlowStation[]> {
  // Sorted by ID, because the order by distance would reveal the position.
  const siteIds = sites.map(({ id }) => id).sort();
  const period = getPeriodAround(
    instant,
    MAX_READING_OFFSET_HOURS,
    MAX_READING_OFFSET_HOURS
  );
  const readings = await getCachedValue(
    `${getCellId(sites[0])}:readings:${siteIds.join()}:${period.endTime}`,
    getPeriodMaxAgeMs(period.endTime, now),
    () => fetchPeriodReadings(settings, siteIds, period)
  );
  return buildFlowStations(
    sites,
    readings,
    instant,
    MAX_READING_OFFSET_HOURS * millisecondsInHour
  );
}

/** Returns the state of `sites` at the request's instant, nearest first. */
async function listStations(
  settings: UsgsSettings,
  sites: Site[],
  request: ConditionsRequest,
  now: number
): Promise<WithDistance<FlowStation>[]> {
  if (sites.length === 0) return [];
  const isCurrent = now - request.instant <= millisecondsInHour;
  const stations = isCurrent
    ? await getCurrentStations(settings, sites, now)
    : await getPastStations(settings, sites, request.instant, now);
  return listByDistance(stations, request);
}

async function listChosenSites(
  settings: UsgsSettings,
  siteId: string | null
): Promise<Site[]> {
  if (siteId === null) return [];
  const site = await getCachedValue(`${siteId}:site`, SITE_MAX_AGE_MS, () =>
    fetchSite(settings, siteId)
  );
  return site ? [site] : [];
}

/** A chosen station is the only source of flow, and the first source of temperature. */
export async function getWaterConditions(
  settings: UsgsSettings,
  request: ConditionsRequest,
  now: number
): Promise<WaterConditions> {
  const siteLists = await Promise.all([
    listChosenSites(settings, request.flowStationId),
    listNearbySites(settings, request),
  ]);
  const [chosenStations, nearbyStations] = await Promise.all(
    siteLists.map((sites) => listStations(settings, sites, request, now))
  );
  return {
    flowCfs: selectWaterField(
      request.flowStationId === null ? nearbyStations : chosenStations,
      'flowCfs'
    ),
    waterTempC: selectWaterField(
      [...chosenStations, ...nearbyStations],
      'waterTempC'
    ),
  };
}

import { millisecondsInWeek } from 'date-fns/constants';

import {
  FLOW_STATIONS_COLLECTION,
  type FlowStation,
  type FlowStationsResponse,
} from '@/lib/domain/feeds/flowStation';
import { getCellBounds, getCellId } from '@/lib/domain/feeds/gridCell';

import { firestore } from '../shared/firebase';
import { CURRENT_DATA_MAX_AGE_MS, getCachedValue } from './cache';
import { catchFeedError } from './feedError';
import type { UsgsSettings } from './settings';
import { fetchLatestReadings, MAX_LATEST_AGE_MS } from './usgs/readings';
import { buildFlowStations } from './usgs/selectReadings';
import { fetchGauges, type Gauge } from './usgs/sites';

export const SITE_MAX_AGE_MS = 2 * millisecondsInWeek;
/** A station that stops reporting keeps its last reading for this long. */
const STATION_RETENTION_MS = millisecondsInWeek;

export function getCellGauges(
  settings: UsgsSettings,
  cellId: string
): Promise<Gauge[]> {
  return getCachedValue(`${cellId}:gauges`, SITE_MAX_AGE_MS, async () => {
    const gauges = await fetchGauges(settings, getCellBounds(cellId));
    // A bounding box includes its north and east edges, which belong to other cells.
    return gauges.filter((gauge) => getCellId(gauge) === cellId);
  });
}

async function storeStations(
  cellId: string,
  stations: FlowStation[],
  now: number
): Promise<void> {
  const collection = firestore.collection(FLOW_STATIONS_COLLECTION);
  const { docs: storedStations } = await collection
    .where('cellId', '==', cellId)
    .select('readAt')
    .get();

  const batch = firestore.batch();
  for (const storedStation of storedStations) {
    if (storedStation.get('readAt') < now - STATION_RETENTION_MS)
      batch.delete(storedStation.ref);
  }
  for (const station of stations)
    batch.set(collection.doc(station.id), station);
  await batch.commit();
}

/** Returns the current readings in a cell. A cache miss also stores them for the app to query. */
export function getCellStations(
  settings: UsgsSettings,
  cellId: string,
  now: number
): Promise<FlowStation[]> {
  return getCachedValue(
    `${cellId}:stations`,
    CURRENT_DATA_MAX_AGE_MS,
    async () => {
      const gauges = await getCellGauges(settings, cellId);
      if (gauges.length === 0) return [];

      const readings = await fetchLatestReadings(
        settings,
        getCellBounds(cellId)
      );
      const stations = buildFlowStations(
        gauges,
        readings,
        now,
        MAX_LATEST_AGE_MS
      );
      await storeStations(cellId, stations, now);
      return stations;
    }
  );
}

export async function fetchFlowStations(
  settings: UsgsSettings,
  cellIds: string[],
  now: number
): Promise<FlowStationsResponse> {
  const results = await Promise.all(
    cellIds.map((cellId) =>
      catchFeedError(getCellStations(settings, cellId, now))
    )
  );
  return {
    staleCellIds: cellIds.filter((_, index) => results[index] === null),
  };
}

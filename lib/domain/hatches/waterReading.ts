import { millisecondsInHour } from 'date-fns/constants';

import type { FlowStation } from '../feeds/flowStation';
import { listByDistance } from '../feeds/nearest';
import { getDistanceKm, getPosition, type Position } from '../position';
import type { Catch } from '../records/catch';

export const MAX_READING_DISTANCE_KM = 15;
const MAX_READING_AGE_MS = 3 * millisecondsInHour;

export interface WaterReading {
  waterTempC: number;
  /** Null for a temperature from a catch. */
  stationName: string | null;
}

interface ReadingSources {
  catches: readonly Catch[];
  stations: FlowStation[];
  position: Position | null;
  now: number;
}

function isCurrent(instant: number, now: number): boolean {
  return Math.abs(now - instant) <= MAX_READING_AGE_MS;
}

/** An unknown position on either side counts as nearby. */
function isCatchNearby(record: Catch, position: Position | null): boolean {
  const catchPosition = getPosition(record);
  if (!position || !catchPosition) return true;
  return getDistanceKm(position, catchPosition) <= MAX_READING_DISTANCE_KM;
}

function findCatchReading({
  catches,
  position,
  now,
}: ReadingSources): WaterReading | null {
  const recentCatches = catches
    .filter(({ caughtAt }) => isCurrent(caughtAt, now))
    .filter((record) => isCatchNearby(record, position))
    .sort((left, right) => right.caughtAt - left.caughtAt);
  for (const { waterTempC } of recentCatches) {
    if (waterTempC !== null) return { waterTempC, stationName: null };
  }
  return null;
}

function findStationReading({
  stations,
  position,
  now,
}: ReadingSources): WaterReading | null {
  if (!position) return null;
  const nearbyStations = listByDistance(
    stations.filter(({ readAt }) => isCurrent(readAt, now)),
    position,
    MAX_READING_DISTANCE_KM
  );
  for (const { waterTempC, name } of nearbyStations) {
    if (waterTempC !== null) return { waterTempC, stationName: name };
  }
  return null;
}

/** Returns the current water temperature from the latest catch, or else from the nearest station. */
export function findWaterReading(sources: ReadingSources): WaterReading | null {
  return findCatchReading(sources) ?? findStationReading(sources);
}

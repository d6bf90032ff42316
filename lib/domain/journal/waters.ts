import { countByKey } from '../grouping';
import { getDistanceKm, getPosition, type Position } from '../position';
import type { WaterBody } from '../records/waterBody';
import { matchesSearch, normalizeName } from '../search';

const MAX_NEARBY_DISTANCE_KM = 8;

/** Returns Infinity when `water` or `origin` has no position. */
function getWaterDistanceKm(water: WaterBody, origin: Position | null): number {
  const position = getPosition(water);
  return position && origin ? getDistanceKm(origin, position) : Infinity;
}

/** Sorts by distance from `origin`, and by name where the distance is unknown. */
export function sortWaters(
  waters: readonly WaterBody[],
  origin: Position | null
): WaterBody[] {
  return waters
    .map((water) => ({ water, distanceKm: getWaterDistanceKm(water, origin) }))
    .sort((left, right) =>
      left.distanceKm === right.distanceKm
        ? left.water.name.localeCompare(right.water.name)
        : left.distanceKm - right.distanceKm
    )
    .map(({ water }) => water);
}

/** Returns the ID of the nearest water within `MAX_NEARBY_DISTANCE_KM` of `origin`. */
export function findNearbyWaterId(
  waters: readonly WaterBody[],
  origin: Position | null
): string | null {
  const nearbyWaters = waters.filter(
    (water) => getWaterDistanceKm(water, origin) <= MAX_NEARBY_DISTANCE_KM
  );
  return sortWaters(nearbyWaters, origin)[0]?.id ?? null;
}

export function searchWaters(
  waters: readonly WaterBody[],
  query: string
): WaterBody[] {
  return waters.filter(({ name }) => matchesSearch(name, query));
}

export function hasWaterNamed(
  waters: readonly WaterBody[],
  name: string
): boolean {
  return waters.some(
    (water) => normalizeName(water.name) === normalizeName(name)
  );
}

export function countByWaterId(
  records: readonly { waterBodyId: string | null }[]
): Map<string, number> {
  return countByKey(records, ({ waterBodyId }) => waterBodyId);
}

import { clamp } from '../clamp';
import { getBoundsAround, type Bounds } from '../feeds/gridCell';
import { getPosition, type Position } from '../position';
import type { LocationFields } from '../records/fields';

export const CONTIGUOUS_US_BOUNDS: Bounds = {
  south: 24,
  west: -125,
  north: 49,
  east: -66,
};

const LOCAL_RADIUS_KM = 45;
/** The limit of the Web Mercator projection. */
const MAX_LATITUDE = 85;

function clampLatitude(lat: number): number {
  return clamp(lat, -MAX_LATITUDE, MAX_LATITUDE);
}

export function getLocalBounds(position: Position): Bounds {
  return getBoundsAround(position, LOCAL_RADIUS_KM);
}

/** Returns the area around the last saved of `records` that has a pin, or else the contiguous US. */
export function getInitialBounds(
  records: readonly (Pick<LocationFields, 'lat' | 'lon'> & {
    updatedAt: number;
  })[]
): Bounds {
  let latestPosition: Position | null = null;
  let latestUpdatedAt = -Infinity;
  for (const record of records) {
    const position = record.updatedAt > latestUpdatedAt && getPosition(record);
    if (!position) continue;
    latestPosition = position;
    latestUpdatedAt = record.updatedAt;
  }
  return latestPosition ? getLocalBounds(latestPosition) : CONTIGUOUS_US_BOUNDS;
}

export function getBoundsCenter({
  south,
  west,
  north,
  east,
}: Bounds): Position {
  return {
    lat: (south + north) / 2,
    lon: (((west + east) / 2 + 540) % 360) - 180,
  };
}

/** Across the antimeridian, `west` or `east` is beyond ±180. */
export function containsPosition(
  { south, west, north, east }: Bounds,
  { lat, lon }: Position
): boolean {
  if (lat < south || lat > north) return false;
  return (lon >= west && lon <= east) || lon + 360 <= east || lon - 360 >= west;
}

/** Adds `ratio` of the width and height to each side. */
export function padBounds(
  { south, west, north, east }: Bounds,
  ratio: number
): Bounds {
  const latitudePadding = (north - south) * ratio;
  const longitudePadding = (east - west) * ratio;
  return {
    south: clampLatitude(south - latitudePadding),
    west: west - longitudePadding,
    north: clampLatitude(north + latitudePadding),
    east: east + longitudePadding,
  };
}

export function getEnclosingBounds(positions: Position[]): Bounds {
  const bounds = { south: 90, west: 180, north: -90, east: -180 };
  for (const { lat, lon } of positions) {
    bounds.south = Math.min(bounds.south, lat);
    bounds.west = Math.min(bounds.west, lon);
    bounds.north = Math.max(bounds.north, lat);
    bounds.east = Math.max(bounds.east, lon);
  }
  return bounds;
}

/** Moves `bounds` so that `position` is centered horizontally, at `topRatio` of the height from the top. */
export function panBounds(
  { south, west, north, east }: Bounds,
  { lat, lon }: Position,
  topRatio: number
): Bounds {
  return {
    south: clampLatitude(lat - (north - south) * (1 - topRatio)),
    west: lon - (east - west) / 2,
    north: clampLatitude(lat + (north - south) * topRatio),
    east: lon + (east - west) / 2,
  };
}

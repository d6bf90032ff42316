import { z } from 'zod';

import { clamp } from '../clamp';
import type { Position } from '../position';

/** The most cells that one request can refresh or query. */
export const MAX_CELL_COUNT = 20;

const KM_PER_LATITUDE_DEGREE = 111.2;
/** Limits the cell count near the poles, where meridians converge. */
const MAX_LONGITUDE_RADIUS_DEGREES = 2;

/** In degrees. Across the antimeridian, `west` exceeds `east` or one is beyond ±180. */
export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

function wrapDegrees(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

function getCellLatitude(lat: number): number {
  return clamp(Math.floor(lat), -90, 89);
}

/** Returns the southwest corner of the 1° cell that contains the position, such as `45_-112`. */
export function getCellId({ lat, lon }: Position): string {
  return `${getCellLatitude(lat)}_${wrapDegrees(Math.floor(lon) + 180) - 180}`;
}

export function getCellBounds(cellId: string): Bounds {
  const [south, west] = cellId.split('_').map(Number);
  return { south, west, north: south + 1, east: west + 1 };
}

export const cellIdSchema = z
  .string()
  .regex(/^-?\d{1,2}_-?\d{1,3}$/)
  .refine((cellId) => {
    const { south, west } = getCellBounds(cellId);
    return getCellId({ lat: south, lon: west }) === cellId;
  }, 'The cell ID is outside the grid');

export function listCellIds({ south, west, north, east }: Bounds): string[] {
  const unwrappedEast = east < west ? east + 360 : east;
  const cellIds = new Set<string>();
  for (let lat = getCellLatitude(south); lat <= getCellLatitude(north); lat++) {
    for (let lon = Math.floor(west); lon <= unwrappedEast; lon++) {
      cellIds.add(getCellId({ lat, lon }));
    }
  }
  return [...cellIds];
}

/** Returns whether `bounds` covers more than `MAX_CELL_COUNT` cells, in constant time. */
export function isAreaTooLarge({ south, west, north, east }: Bounds): boolean {
  const rowCount = getCellLatitude(north) - getCellLatitude(south) + 1;
  const columnCount =
    Math.floor(east < west ? east + 360 : east) - Math.floor(west) + 1;
  return rowCount * columnCount > MAX_CELL_COUNT;
}

export function getBoundsAround(
  { lat, lon }: Position,
  radiusKm: number
): Bounds {
  const latitudeRadius = radiusKm / KM_PER_LATITUDE_DEGREE;
  const longitudeRadius = Math.min(
    latitudeRadius / Math.cos((lat * Math.PI) / 180),
    MAX_LONGITUDE_RADIUS_DEGREES
  );
  return {
    south: lat - latitudeRadius,
    west: lon - longitudeRadius,
    north: lat + latitudeRadius,
    east: lon + longitudeRadius,
  };
}

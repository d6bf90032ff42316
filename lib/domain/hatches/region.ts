import { z } from 'zod';

import type { Position } from '../position';

export const regionSchema = z.enum([
  'northeast',
  'southeast',
  'midwest',
  'rockies',
  'pacific',
]);
export type Region = z.infer<typeof regionSchema>;

export const REGION_LABELS: Record<Region, string> = {
  northeast: 'Northeast',
  southeast: 'Southern Appalachians',
  midwest: 'Upper Midwest',
  rockies: 'Rockies',
  pacific: 'Pacific states',
};

interface RegionBounds {
  region: Region;
  south: number;
  north: number;
  west: number;
  east: number;
}

/** Approximate bounding boxes in degrees. A region is the union of its boxes. */
export const REGION_BOUNDS: readonly RegionBounds[] = [
  { region: 'northeast', south: 38, north: 47.5, west: -82, east: -66.9 },
  { region: 'southeast', south: 33.7, north: 38, west: -87, east: -78 },
  { region: 'midwest', south: 41.5, north: 49, west: -97, east: -82 },
  { region: 'rockies', south: 49, north: 53, west: -117, east: -112.5 },
  { region: 'rockies', south: 40, north: 49, west: -117, east: -103 },
  { region: 'rockies', south: 33.7, north: 40, west: -114, east: -104 },
  { region: 'pacific', south: 36, north: 49, west: -125, east: -117 },
  { region: 'pacific', south: 32.5, north: 36, west: -122, east: -116 },
];

/** Returns the hatch calendar region that contains `position`, or null. */
export function findRegion({ lat, lon }: Position): Region | null {
  const bounds = REGION_BOUNDS.find(
    ({ south, north, west, east }) =>
      lat >= south && lat <= north && lon >= west && lon <= east
  );
  return bounds?.region ?? null;
}

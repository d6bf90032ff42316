import type { Bounds } from '@/lib/domain/feeds/gridCell';

/** Discharge in ft³/s and water temperature in °C. */
export const PARAMETER_CODES = { flowCfs: '00060', waterTempC: '00010' };

export const PARAMETER_QUERY = {
  parameter_code: Object.values(PARAMETER_CODES).join(),
  skipGeometry: 'true',
};

/** Selects the stream sites in `bounds`, which excludes wells, lakes and springs. */
export function getStreamQuery({
  west,
  south,
  east,
  north,
}: Bounds): Record<string, string> {
  return {
    bbox: [west, south, east, north].join(),
    'filter-lang': 'cql2-text',
    filter: "(site_type_code='ST' OR site_type_code LIKE 'ST-%')",
  };
}

/** Each of `siteIds` must match `idSchema`, which allows no quote. */
export function getSiteQuery(siteIds: string[]): Record<string, string> {
  return {
    'filter-lang': 'cql2-text',
    filter: `monitoring_location_id IN (${siteIds.map((siteId) => `'${siteId}'`).join()})`,
  };
}

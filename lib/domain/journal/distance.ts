import type { DisplayUnits } from '../user';

const DISTANCE_UNITS = {
  metric: { shortUnit: 'm', shortUnitKm: 0.001, longUnit: 'km', longUnitKm: 1 },
  imperial: {
    shortUnit: 'ft',
    shortUnitKm: 0.0003048,
    longUnit: 'mi',
    longUnitKm: 1.609344,
  },
};

/** Returns text such as "26 ft", "4.2 mi" or "130 km". */
export function formatDistance(
  distanceKm: number,
  units: DisplayUnits
): string {
  const { shortUnit, shortUnitKm, longUnit, longUnitKm } =
    DISTANCE_UNITS[units];
  const shortDistance = Math.round(distanceKm / shortUnitKm);
  if (shortDistance < 1000) return `${shortDistance} ${shortUnit}`;

  const longDistance = distanceKm / longUnitKm;
  const maximumFractionDigits = longDistance < 10 ? 1 : 0;
  return `${longDistance.toLocaleString('en-US', { maximumFractionDigits })} ${longUnit}`;
}

/** Returns undefined for a position that is not a GPS fix. */
export function formatAccuracy(
  accuracyM: number | null,
  units: DisplayUnits
): string | undefined {
  return accuracyM === null
    ? undefined
    : `Within ${formatDistance(accuracyM / 1000, units)}`;
}

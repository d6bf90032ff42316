import { monthsInYear } from 'date-fns/constants';

import type { Catalog } from '../catalog/catalog';
import type { NamedHatch } from '../catalog/namedHatch';
import type { Region } from './region';

const HOURS_PER_DAY = 24;

/** Each factor multiplies the score once per unit outside the hatch's range. */
const DECAY_PER_MONTH = 0.1;
const DECAY_PER_HOUR = 0.7;
const DECAY_PER_DEGREE_C = 0.75;

export interface HatchConditions {
  region: Region;
  /** January is 1. */
  month: number;
  /** The local hour, 0 to 23. */
  hour: number;
  waterTempC: number | null;
}

export interface LikelyHatch {
  hatch: NamedHatch;
  /** A relative weight for ordering, not a probability. */
  score: number;
  isInSeason: boolean;
}

function getDistanceToRange(value: number, min: number, max: number): number {
  return Math.max(min - value, value - max, 0);
}

/** Returns the shorter distance between two values of a cycle, such as the months of a year. */
function getCyclicDistance(
  left: number,
  right: number,
  period: number
): number {
  const difference = Math.abs(left - right);
  return Math.min(difference, period - difference);
}

function getHourDistance(
  { startHour, endHour }: NamedHatch,
  hour: number
): number {
  if (hour >= startHour && hour <= endHour) return 0;
  return Math.min(
    getCyclicDistance(startHour, hour, HOURS_PER_DAY),
    getCyclicDistance(endHour, hour, HOURS_PER_DAY)
  );
}

function scoreHatch(
  hatch: NamedHatch,
  seasonMonths: number[],
  { month, hour, waterTempC }: HatchConditions
): number {
  const monthDistance = Math.min(
    ...seasonMonths.map((seasonMonth) =>
      getCyclicDistance(seasonMonth, month, monthsInYear)
    )
  );
  const hourDistance = getHourDistance(hatch, hour);
  const temperatureDistance =
    waterTempC === null
      ? 0
      : getDistanceToRange(
          waterTempC,
          hatch.minWaterTempC,
          hatch.maxWaterTempC
        );
  return (
    hatch.abundance *
    DECAY_PER_MONTH ** monthDistance *
    DECAY_PER_HOUR ** hourDistance *
    DECAY_PER_DEGREE_C ** temperatureDistance
  );
}

/**
 * Returns every hatch of `conditions.region`, most likely first. Month, hour
 * and temperature are weights rather than filters, because emergence shifts
 * with weather and elevation.
 */
export function rankLikelyHatches(
  catalog: Catalog,
  conditions: HatchConditions
): LikelyHatch[] {
  return catalog.hatches
    .flatMap((hatch) => {
      const seasonMonths = hatch.monthsByRegion[conditions.region];
      if (!seasonMonths) {
        return [];
      }
      return {
        hatch,
        score: scoreHatch(hatch, seasonMonths, conditions),
        isInSeason: seasonMonths.includes(conditions.month),
      };
    })
    .sort((left, right) => right.score - left.score);
}

/** Returns the hatches of `conditions.month`, most likely first. */
export function listHatchesInSeason(
  catalog: Catalog,
  conditions: HatchConditions
): NamedHatch[] {
  return rankLikelyHatches(catalog, conditions)
    .filter(({ isInSeason }) => isInSeason)
    .map(({ hatch }) => hatch);
}

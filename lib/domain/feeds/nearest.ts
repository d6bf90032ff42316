import { getDistanceKm, type Position } from '../position';

export type WithDistance<Item> = Item & { distanceKm: number };

/** Returns the items within `maxDistanceKm` of `origin`, nearest first. */
export function listByDistance<Item extends Position>(
  items: Item[],
  origin: Position,
  maxDistanceKm = Infinity
): WithDistance<Item>[] {
  return items
    .map((item) => ({ item, distanceKm: getDistanceKm(origin, item) }))
    .filter(({ distanceKm }) => distanceKm <= maxDistanceKm)
    .sort((left, right) => left.distanceKm - right.distanceKm)
    .map(({ item, distanceKm }) => ({ ...item, distanceKm }));
}

/** Returns the item nearest to `instant` within `maxOffsetMs`. The lower index wins a tie. */
export function findNearestInTime<Item extends { time: number }>(
  items: Item[],
  instant: number,
  maxOffsetMs: number
): Item | undefined {
  const getOffsetMs = ({ time }: Item): number => Math.abs(time - instant);
  return items
    .filter((item) => getOffsetMs(item) <= maxOffsetMs)
    .sort((left, right) => getOffsetMs(left) - getOffsetMs(right))[0];
}

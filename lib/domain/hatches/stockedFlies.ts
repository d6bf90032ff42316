import { isHookSizeInRange } from '../catalog/hookSize';
import type { NamedHatch } from '../catalog/namedHatch';
import type { FlyInventory } from '../flyBox/flyInventory';
import {
  getColorDistance,
  MAX_COLOR_DISTANCE,
} from '../matching/colorDistance';
import { imitatesSpecimen } from '../matching/eligibility';
import type { Fly } from '../records/flyBox';

/** Returns true when `fly` has the stage, size and approximate color of `hatch`. */
export function imitatesHatch(fly: Fly, hatch: NamedHatch): boolean {
  return (
    imitatesSpecimen(fly, hatch.specimen) &&
    isHookSizeInRange(fly.hookSize, hatch.hookSizeRange) &&
    getColorDistance(hatch.color, fly.color) < MAX_COLOR_DISTANCE
  );
}

/** Counts the distinct in-stock flies that imitate `hatch`. */
export function countStockedFlies(
  inventory: FlyInventory,
  hatch: NamedHatch
): number {
  return inventory.flies.filter(
    (fly) =>
      inventory.stockedSlotsByFlyId.has(fly.id) && imitatesHatch(fly, hatch)
  ).length;
}

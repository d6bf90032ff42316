import type { FlyInventory } from '../flyBox/flyInventory';
import type { Specimen } from '../specimen';
import { imitatesSpecimen } from './eligibility';
import { takeBestOfEachPattern, type MatchedFly } from './rankFlies';

/** Returns one fly of each pattern that imitates `specimen`, in-stock flies first, up to `maxCount`. */
export function listImitations(
  inventory: FlyInventory,
  specimen: Specimen,
  maxCount: number
): MatchedFly[] {
  const candidates = inventory.flies
    .filter((fly) => imitatesSpecimen(fly, specimen))
    .map((fly) => ({
      fly,
      slot: inventory.stockedSlotsByFlyId.get(fly.id) ?? null,
    }))
    .sort(
      (left, right) => Number(left.slot === null) - Number(right.slot === null)
    );
  return takeBestOfEachPattern(candidates, maxCount);
}

import type { Advice } from '../catalog/advice';
import type { FlyInventory } from '../flyBox/flyInventory';
import type { Slot } from '../flyBox/slot';
import type { Fly } from '../records/flyBox';
import { isEligibleFly } from './eligibility';
import { compareScoredFlies, MAX_SIZE_DISTANCE, scoreFly } from './flyScore';
import type { Observation } from './observation';

export interface MatchedFly {
  fly: Fly;
  /** Null unless the fly is in stock in one of the user's boxes. */
  slot: Slot | null;
}

/**
 * Returns every size and color of the flies that `advice` allows, best first.
 * The sort is stable, so ties keep the order of `inventory.flies`.
 */
export function rankFlies(
  inventory: FlyInventory,
  advice: Advice,
  observation: Observation
): MatchedFly[] {
  const scoredFlies = inventory.flies
    .filter((fly) => isEligibleFly(fly, advice))
    .map((fly) => {
      const slot = inventory.stockedSlotsByFlyId.get(fly.id) ?? null;
      return scoreFly(fly, slot, advice, observation);
    });
  const similarSizeFlies = scoredFlies.filter(
    ({ sizeDistance }) => sizeDistance <= MAX_SIZE_DISTANCE
  );
  const candidates =
    similarSizeFlies.length > 0 ? similarSizeFlies : scoredFlies;
  return candidates.sort(compareScoredFlies);
}

/** Compares names, because a custom fly that is created from scratch has no `patternId`. */
export function isSamePattern(left: Fly, right: Fly): boolean {
  return left.name.toLowerCase() === right.name.toLowerCase();
}

export function takeBestOfEachPattern(
  rankedFlies: MatchedFly[],
  maxCount: number
): MatchedFly[] {
  const bestFlies: MatchedFly[] = [];
  for (const { fly, slot } of rankedFlies) {
    if (!bestFlies.some((best) => isSamePattern(best.fly, fly))) {
      bestFlies.push({ fly, slot });
    }
    if (bestFlies.length === maxCount) {
      break;
    }
  }
  return bestFlies;
}

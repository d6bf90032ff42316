import type { Presentation, RiseType } from '../angling';
import { getAdvice } from '../catalog/adviceLookup';
import type { Catalog } from '../catalog/catalog';
import type { FlyInventory } from '../flyBox/flyInventory';
import { MAX_MATCHED_FLY_COUNT } from '../records/hatch';
import type { Observation } from './observation';
import { isSamePattern, type MatchedFly, rankFlies } from './rankFlies';
import { getRig, type Rig } from './rig';

export interface MatchQuery extends Observation {
  riseType: RiseType;
}

export interface MatchResult {
  presentation: Presentation;
  reason: string;
  /** The rig of `presentation`, sized for the first fly. */
  rig: Rig;
  /** Never empty, because `catalogSchema` requires a pattern for each advice entry. */
  flies: MatchedFly[];
}

function takeBestOfEachPattern(rankedFlies: MatchedFly[]): MatchedFly[] {
  const bestFlies: MatchedFly[] = [];
  for (const { fly, slot } of rankedFlies) {
    if (!bestFlies.some((best) => isSamePattern(best.fly, fly))) {
      bestFlies.push({ fly, slot });
    }
    if (bestFlies.length === MAX_MATCHED_FLY_COUNT) {
      break;
    }
  }
  return bestFlies;
}

export function matchFlies(
  catalog: Catalog,
  inventory: FlyInventory,
  query: MatchQuery
): MatchResult {
  const advice = getAdvice(catalog, query.specimen, query.riseType);
  const [presentation] = advice.presentations;
  const flies = takeBestOfEachPattern(rankFlies(inventory, advice, query));
  const rig = getRig(catalog, presentation, flies[0].fly.hookSize);
  return {
    presentation,
    reason: advice.reason,
    rig: { ...rig, headline: advice.headline ?? rig.headline },
    flies,
  };
}

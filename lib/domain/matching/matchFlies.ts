import type { Presentation, RiseType } from '../angling';
import { getAdvice } from '../catalog/adviceLookup';
import type { Catalog } from '../catalog/catalog';
import type { FlyInventory } from '../flyBox/flyInventory';
import { MAX_MATCHED_FLY_COUNT } from '../records/hatch';
import type { Observation } from './observation';
import { type MatchedFly, rankFlies, takeBestOfEachPattern } from './rankFlies';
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
  /** Differs from `presentation` when the first fly has only another allowed presentation. */
  topFlyPresentation: Presentation;
}

export function matchFlies(
  catalog: Catalog,
  inventory: FlyInventory,
  query: MatchQuery
): MatchResult {
  const advice = getAdvice(catalog, query.specimen, query.riseType);
  const [presentation] = advice.presentations;
  const flies = takeBestOfEachPattern(
    rankFlies(inventory, advice, query),
    MAX_MATCHED_FLY_COUNT
  );
  const topFly = flies[0].fly;
  const [topFlyPresentation] = advice.presentations.filter((allowed) =>
    topFly.presentationTypes.includes(allowed)
  );
  const rig = getRig(catalog, presentation, topFly.hookSize);
  return {
    presentation,
    reason: advice.reason,
    rig: { ...rig, headline: advice.headline ?? rig.headline },
    flies,
    topFlyPresentation,
  };
}

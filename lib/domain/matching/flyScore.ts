import type { Advice } from '../catalog/advice';
import { HOOK_SIZE_STEP } from '../catalog/hookSize';
import type { Slot } from '../flyBox/slot';
import type { Fly } from '../records/flyBox';
import { getColorDistance, MAX_COLOR_DISTANCE } from './colorDistance';
import { imitatesSpecimen } from './eligibility';
import type { Observation } from './observation';

export const MAX_SIZE_DISTANCE = 2 * HOOK_SIZE_STEP;

/** A fly with its sort keys. A lower value ranks higher. */
export interface ScoredFly {
  fly: Fly;
  slot: Slot | null;
  stockRank: number;
  presentationRank: number;
  sizeDistance: number;
  colorDistance: number;
  /** 1 when the fly is larger than the insect, otherwise 0. */
  oversizeRank: number;
  patternRank: number;
}

/** Orders custom flies first, then the preferred patterns, then all others. */
function getPatternRank(fly: Fly, { preferredPatternIds }: Advice): number {
  if (fly.owner === 'user') {
    return -1;
  }
  const index = preferredPatternIds.indexOf(fly.patternId);
  return index === -1 ? preferredPatternIds.length : index;
}

/**
 * The observed size and color describe only the observed insect. A fly that
 * `advice` selects for another insect gets the maximum distances, so it passes
 * the size filter and ranks after a close imitation.
 */
export function scoreFly(
  fly: Fly,
  slot: Slot | null,
  advice: Advice,
  { specimen, hookSize, color }: Observation
): ScoredFly {
  const isSameInsect = advice.imitatedSpecimens.some(
    (imitated) =>
      imitated.insectId === specimen.insectId && imitatesSpecimen(fly, imitated)
  );
  let sizeDifference = 0;
  if (hookSize !== null) {
    sizeDifference = isSameInsect ? fly.hookSize - hookSize : MAX_SIZE_DISTANCE;
  }
  let colorDistance = 0;
  if (color !== null) {
    colorDistance = isSameInsect
      ? getColorDistance(color, fly.color)
      : MAX_COLOR_DISTANCE;
  }
  return {
    fly,
    slot,
    stockRank: slot ? 0 : 1,
    presentationRank: advice.presentations.findIndex((presentation) =>
      fly.presentationTypes.includes(presentation)
    ),
    sizeDistance: Math.abs(sizeDifference),
    colorDistance,
    oversizeRank: sizeDifference < 0 ? 1 : 0,
    patternRank: getPatternRank(fly, advice),
  };
}

export function compareScoredFlies(left: ScoredFly, right: ScoredFly): number {
  return (
    left.stockRank - right.stockRank ||
    left.presentationRank - right.presentationRank ||
    left.sizeDistance - right.sizeDistance ||
    left.colorDistance - right.colorDistance ||
    left.oversizeRank - right.oversizeRank ||
    left.patternRank - right.patternRank
  );
}

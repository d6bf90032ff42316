import type { BodyColor } from '../angling';
import type { Catalog } from '../catalog/catalog';
import { isHookSizeInRange } from '../catalog/hookSize';
import type { NamedHatch } from '../catalog/namedHatch';
import { getColorDistance } from '../matching/colorDistance';
import type { Observation } from '../matching/observation';
import type { Stage } from '../specimen';
import { type HatchConditions, listHatchesInSeason } from './likelyHatches';

export interface ProbableHatch {
  hatch: NamedHatch;
  /** The observed size, or else the usual size of the hatch. */
  hookSize: number;
  /** The observed color, or else the color of the hatch at the observed stage. */
  color: BodyColor;
}

function getStageColor(hatch: NamedHatch, stage: Stage): BodyColor {
  return hatch.colorByStage[stage] ?? hatch.color;
}

/** A `tolerance` of 1 also accepts an adjacent hook size and a similar color. */
function fitsObservation(
  hatch: NamedHatch,
  { specimen, hookSize, color }: Observation,
  tolerance: number
): boolean {
  const stageColor = getStageColor(hatch, specimen.stage);
  return (
    hatch.specimen.insectId === specimen.insectId &&
    (hookSize === null ||
      isHookSizeInRange(hookSize, hatch.hookSizeRange, tolerance)) &&
    (color === null || getColorDistance(color, stageColor) <= tolerance)
  );
}

/**
 * Returns the most likely in-season hatch that fits `observation`, or null.
 * `chosenHatchId` is tried first, in any season or region. An exact fit takes
 * precedence over an approximate one.
 */
export function findProbableHatch(
  catalog: Catalog,
  observation: Observation,
  conditions: HatchConditions | null,
  chosenHatchId?: string
): ProbableHatch | null {
  const hatches = [
    ...catalog.hatches.filter(({ id }) => id === chosenHatchId),
    ...(conditions ? listHatchesInSeason(catalog, conditions) : []),
  ];
  const hatch =
    hatches.find((candidate) => fitsObservation(candidate, observation, 0)) ??
    hatches.find((candidate) => fitsObservation(candidate, observation, 1));
  if (!hatch) {
    return null;
  }
  return {
    hatch,
    hookSize: observation.hookSize ?? hatch.hookSize,
    color:
      observation.color ?? getStageColor(hatch, observation.specimen.stage),
  };
}

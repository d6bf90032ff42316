import { BODY_COLOR_LABELS } from '../angling';
import type { Observation } from '../matching/observation';
import type { Identification } from '../records/hatch';

export function getObservation({
  chosenInsectId,
  chosenStage,
  hookSize,
  color,
}: Pick<
  Identification,
  'chosenInsectId' | 'chosenStage' | 'hookSize' | 'color'
>): Observation {
  return {
    specimen: { insectId: chosenInsectId, stage: chosenStage },
    hookSize,
    color,
  };
}

/** Returns the known traits, such as `['Olive', '#18']`. */
export function listTraits({ color, hookSize }: Observation): string[] {
  return [
    color && BODY_COLOR_LABELS[color],
    hookSize === null ? null : `#${hookSize}`,
  ].filter((trait) => trait !== null);
}

import {
  HATCH_THUMBNAILS,
  INSECT_ILLUSTRATIONS,
} from '@/assets/illustrations/insects';
import type { NamedHatch } from '@/lib/domain/catalog/namedHatch';
import { getSpecimenKey, type Specimen } from '@/lib/domain/specimen';

/** Returns the picture of `hatch` if it shows the stage of `specimen`, or else the generic picture. */
export function getInsectPicture(
  specimen: Specimen,
  hatch: NamedHatch | undefined
): number {
  return hatch?.specimen.stage === specimen.stage &&
    hatch.id in HATCH_THUMBNAILS
    ? HATCH_THUMBNAILS[hatch.id]
    : INSECT_ILLUSTRATIONS[getSpecimenKey(specimen)];
}

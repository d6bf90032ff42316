import type { Advice } from '../catalog/advice';
import type { Fly } from '../records/flyBox';
import { isSameSpecimen, type Specimen } from '../specimen';

export function imitatesSpecimen(
  fly: Pick<Fly, 'matchesInsect'>,
  specimen: Specimen
): boolean {
  for (const match of fly.matchesInsect) {
    if (isSameSpecimen(match, specimen)) return true;
  }
  return false;
}

/** Returns whether `fly` has one of the presentations and imitates one of the specimens of `advice`. */
export function isEligibleFly(
  fly: Pick<Fly, 'matchesInsect' | 'presentationTypes'>,
  advice: Pick<Advice, 'imitatedSpecimens' | 'presentations'>
): boolean {
  return (
    fly.presentationTypes.some((type) => advice.presentations.includes(type)) &&
    advice.imitatedSpecimens.some((specimen) => imitatesSpecimen(fly, specimen))
  );
}

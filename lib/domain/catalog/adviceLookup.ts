import type { Presentation, RiseType } from '../angling';
import { getSpecimenKey, isSameSpecimen, type Specimen } from '../specimen';
import type { Advice } from './advice';
import type { Catalog } from './catalog';
import type { PresentationGuide } from './presentationGuide';

export function getAdvice(
  catalog: Catalog,
  specimen: Specimen,
  riseType: RiseType
): Advice {
  const advice = catalog.advice.find(
    (entry) =>
      entry.riseType === riseType && isSameSpecimen(entry.specimen, specimen)
  );
  if (!advice) {
    throw new Error(
      `catalog has no advice "${getSpecimenKey(specimen)}-${riseType}"`
    );
  }
  return advice;
}

export function getPresentationGuide(
  catalog: Catalog,
  presentation: Presentation
): PresentationGuide {
  const guide = catalog.presentations.find(({ id }) => id === presentation);
  if (!guide) {
    throw new Error(`catalog has no presentation "${presentation}"`);
  }
  return guide;
}

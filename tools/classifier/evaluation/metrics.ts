import type { Classification } from '@/lib/classifier/candidates';
import { isSameSpecimen, type Specimen } from '@/lib/domain/specimen';

import {
  CLASS_LABELS,
  CLASS_NAMES,
  type ClassName,
  isAquatic,
} from '../data/classes';
import type { Photo } from '../data/photoIndex';

export interface Prediction extends Classification {
  photo: Photo;
  expectedClass: ClassName;
  /** Present where the device is not confident and the second opinion was run. */
  secondOpinion?: Classification;
}

function getClassName(specimen: Specimen): ClassName {
  return CLASS_NAMES[
    CLASS_LABELS.findIndex((label) => label && isSameSpecimen(label, specimen))
  ];
}

export function getPredictedClass({ candidates }: Prediction): ClassName {
  return getClassName(candidates[0]);
}

export function isTop1(prediction: Prediction): boolean {
  return getPredictedClass(prediction) === prediction.expectedClass;
}

export function isTop3({ candidates, expectedClass }: Prediction): boolean {
  return candidates.map(getClassName).includes(expectedClass);
}

export function isAnswered({ isConfident }: Prediction): boolean {
  return isConfident;
}

export function isAnsweredAsAquatic(prediction: Prediction): boolean {
  return prediction.isConfident && isAquatic(getPredictedClass(prediction));
}

/** Formats the share of `predictions` that satisfy `predicate`, with counts. */
export function formatRate(
  predictions: Prediction[],
  predicate: (prediction: Prediction) => boolean
): string {
  const totalCount = predictions.length;
  if (totalCount === 0) return 'n/a';
  const matchCount = predictions.filter(predicate).length;
  return `${((100 * matchCount) / totalCount).toFixed(1)}% (${matchCount}/${totalCount})`;
}

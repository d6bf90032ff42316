import type { ModelManifest } from '@/lib/classifier/manifest';
import { MAX_CANDIDATE_COUNT } from '@/lib/domain/records/hatch';
import type { Candidate } from '@/lib/domain/specimen';

export const CONFIDENCE_THRESHOLD = 0.55;

export interface Classification {
  /** Whether the first candidate reaches `CONFIDENCE_THRESHOLD`. */
  isConfident: boolean;
  /** The three most probable specimens, in descending order of confidence. */
  candidates: Candidate[];
}

/**
 * Ranks the specimen classes. The probability of a null label is not
 * redistributed, so a photo without an insect has only weak candidates.
 */
export function rankCandidates(
  probabilities: readonly number[],
  labels: ModelManifest['labels']
): Classification {
  const candidates = labels
    .flatMap((label, index) =>
      label ? [{ ...label, confidence: probabilities[index] }] : []
    )
    .sort((left, right) => right.confidence - left.confidence)
    .slice(0, MAX_CANDIDATE_COUNT);
  const isConfident = candidates.some(
    ({ confidence }) => confidence >= CONFIDENCE_THRESHOLD
  );
  return { isConfident, candidates };
}

/** Returns the softmax of the mean logits of several views of one photo. */
export function combineLogits(
  logitsByView: readonly (readonly number[])[]
): number[] {
  const meanLogits = logitsByView[0].map(
    (_, index) =>
      logitsByView.reduce((sum, logits) => sum + logits[index], 0) /
      logitsByView.length
  );
  const maxLogit = Math.max(...meanLogits);
  const exponentials = meanLogits.map((logit) => Math.exp(logit - maxLogit));
  const total = exponentials.reduce((sum, value) => sum + value);
  return exponentials.map((value) => value / total);
}

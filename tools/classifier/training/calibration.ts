import { combineLogits } from '@/lib/classifier/candidates';

/** From 0.25 to 3 in steps of 0.05. */
const TEMPERATURES = Array.from({ length: 56 }, (_, index) => (index + 5) / 20);

interface LabeledLogits {
  logitsByView: number[][];
  classIndex: number;
}

export function getProbabilities(
  logitsByView: number[][],
  temperature: number
): number[] {
  return combineLogits(
    logitsByView.map((logits) => logits.map((logit) => logit / temperature))
  );
}

/** Returns the temperature that minimizes the cross-entropy of `samples`. */
export function fitTemperature(samples: LabeledLogits[]): number {
  const losses = TEMPERATURES.map((temperature) =>
    samples.reduce(
      (loss, { logitsByView, classIndex }) =>
        loss -
        Math.log(getProbabilities(logitsByView, temperature)[classIndex]),
      0
    )
  );
  return TEMPERATURES[losses.indexOf(Math.min(...losses))];
}

import { combineLogits } from '@/lib/classifier/candidates';

import {
  addScaled,
  computeLogits,
  getWeightRow,
  type LinearLayer,
} from './linearLayer';

export interface LabeledFeatures {
  features: Float32Array;
  classIndex: number;
}

interface RegressionOptions {
  classCount: number;
  stepCount: number;
  /** The initial rate; it decays linearly to zero. */
  learningRate: number;
  weightDecay: number;
}

/** Weight decay touches every weight, so it is applied in accumulated steps. */
const DECAY_INTERVAL = 50;
/** Most classes have a negligible gradient; skipping them halves the run time. */
const MIN_GRADIENT = 1e-3;
const BIAS_RATE_FACTOR = 0.05;

/** Minimizes L2-regularized cross-entropy by stochastic gradient descent. */
export function fitSoftmaxRegression(
  drawExample: () => LabeledFeatures,
  { classCount, stepCount, learningRate, weightDecay }: RegressionOptions
): LinearLayer {
  const layer = {
    weights: new Float32Array(classCount * drawExample().features.length),
    biases: new Float32Array(classCount),
  };
  for (let step = 0; step < stepCount; step++) {
    const rate = learningRate * (1 - step / stepCount);
    const { features, classIndex } = drawExample();
    const probabilities = combineLogits([computeLogits(layer, features)]);
    for (const [index, probability] of probabilities.entries()) {
      const gradient = probability - (index === classIndex ? 1 : 0);
      if (Math.abs(gradient) < MIN_GRADIENT) continue;
      addScaled(getWeightRow(layer, index), features, -rate * gradient);
      layer.biases[index] -= BIAS_RATE_FACTOR * rate * gradient;
    }
    if (step % DECAY_INTERVAL === 0) {
      const decay = rate * weightDecay * DECAY_INTERVAL;
      addScaled(layer.weights, layer.weights, -decay);
    }
  }
  return layer;
}

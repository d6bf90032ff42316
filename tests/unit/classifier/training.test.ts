import seedrandom from 'seedrandom';

import { createWeightedSampler, pickItem } from '@/tools/classifier/random';
import {
  fitTemperature,
  getProbabilities,
} from '@/tools/classifier/training/calibration';
import { embedBlocks } from '@/tools/classifier/training/classHead';
import { computeLogits } from '@/tools/classifier/training/linearLayer';
import { fitSoftmaxRegression } from '@/tools/classifier/training/softmaxRegression';
import { scoreHeldOut } from '@/tools/classifier/training/validation';

const EXAMPLES = [
  { features: Float32Array.of(1, 0), classIndex: 0 },
  { features: Float32Array.of(0, 1), classIndex: 1 },
  { features: Float32Array.of(-1, -1), classIndex: 2 },
];

function fitExamples(seed) {
  const random = seedrandom(seed);
  return fitSoftmaxRegression(() => pickItem(random, EXAMPLES), {
    classCount: 3,
    stepCount: 500,
    learningRate: 0.5,
    weightDecay: 1e-4,
  });
}

test.each(EXAMPLES)(
  'softmax regression learns class $classIndex',
  ({ features, classIndex }) => {
    const logits = computeLogits(fitExamples('seed'), features);

    expect(getProbabilities([logits], 1)[classIndex]).toBeGreaterThan(0.9);
  }
);

test('softmax regression gives equal weights for equal seeds', () => {
  expect(fitExamples('seed')).toEqual(fitExamples('seed'));
});

test('fitTemperature halves logits that claim 9:1 odds and achieve 3:1', () => {
  const samples = [0, 0, 0, 1].map((classIndex) => ({
    logitsByView: [[Math.log(9), 0]],
    classIndex,
  }));

  expect(fitTemperature(samples)).toBe(2);
});

test('embedBlocks centers and normalizes each block separately', () => {
  const blocks = [Float32Array.of(4, 5), Float32Array.of(0)];
  const blockMeans = [Float32Array.of(1, 1), Float32Array.of(100)];

  expect(embedBlocks(blocks, blockMeans)).toEqual(
    Float32Array.of(0.6, 0.8, -1)
  );
});

test('a weighted sampler draws in proportion to the weights', () => {
  const random = seedrandom('seed');
  const drawItem = createWeightedSampler([1, 0, 3], (weight) => weight);

  const items = Array.from({ length: 2000 }, () => drawItem(random));

  expect(items.filter((item) => item === 3).length / items.length).toBeCloseTo(
    0.75,
    1
  );
});

test('scoreHeldOut does not learn the class of a held-out photo', () => {
  const features = ['mayfly_nymph', 'mayfly_adult', 'caddis_larva'].map(
    (className, index) => ({
      example: { kind: 'original', className, photo: { source: className } },
      blocksByView: [[EXAMPLES[index].features]],
    })
  );

  const [{ logitsByView }] = scoreHeldOut(
    features,
    ({ source }) => source === 'mayfly_nymph'
  );

  const [mayflyNymphProbability] = getProbabilities(logitsByView, 1);
  expect(mayflyNymphProbability).toBeLessThan(0.1);
});

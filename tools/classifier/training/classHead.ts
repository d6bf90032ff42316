import seedrandom from 'seedrandom';

import { CLASS_NAMES, isAquatic } from '../data/classes';
import type { Example } from '../data/examples';
import { isRepresentative } from '../data/sources';
import type { ClassHead } from '../network/graphs';
import { createWeightedSampler, pickItem } from '../random';
import type { ExampleFeatures, PooledBlocks } from './features';
import {
  addScaled,
  averageVectors,
  computeDotProduct,
  subtractVectors,
} from './linearLayer';
import { fitSoftmaxRegression } from './softmaxRegression';

const UNREPRESENTATIVE_WEIGHT = 0.05;
/** Trades a few answers for fewer false aquatic answers. */
const NON_AQUATIC_WEIGHT = 1.3;
/** 0 keeps the class frequencies of the photos; 1 makes them equal. */
const CLASS_BALANCE_EXPONENT = 0.5;
const REGRESSION_OPTIONS = {
  classCount: CLASS_NAMES.length,
  stepCount: 50_000,
  learningRate: 0.25,
  weightDecay: 3e-5,
};

/** Computes the input of the dense layer in `buildClassifierGraph`. */
export function embedBlocks(
  blocks: PooledBlocks,
  blockMeans: PooledBlocks
): Float32Array {
  const embedding = new Float32Array(
    blocks.reduce((sum, { length }) => sum + length, 0)
  );
  let offset = 0;
  for (const [index, block] of blocks.entries()) {
    const centered = subtractVectors(block, blockMeans[index]);
    const norm = Math.sqrt(computeDotProduct(centered, centered));
    addScaled(
      embedding.subarray(offset, offset + block.length),
      centered,
      1 / norm
    );
    offset += block.length;
  }
  return embedding;
}

function getSourceWeight({ photo }: Example): number {
  return isRepresentative(photo) ? 1 : UNREPRESENTATIVE_WEIGHT;
}

/** Returns one weight per entry of `CLASS_NAMES`. */
function getClassWeights(examples: Example[]): number[] {
  return CLASS_NAMES.map((name) => {
    const totalWeight = examples
      .filter(({ className }) => className === name)
      .reduce((sum, example) => sum + getSourceWeight(example), 0);
    const weight = totalWeight ** -CLASS_BALANCE_EXPONENT;
    return isAquatic(name) ? weight : NON_AQUATIC_WEIGHT * weight;
  });
}

function computeBlockMeans(features: ExampleFeatures[]): PooledBlocks {
  const views = features.flatMap(({ blocksByView }) => blocksByView);
  return views[0].map((_, index) =>
    averageVectors(views.map((blocks) => blocks[index]))
  );
}

export function trainClassHead(features: ExampleFeatures[]): ClassHead {
  const blockMeans = computeBlockMeans(features);
  const classWeights = getClassWeights(features.map(({ example }) => example));
  const embedded = features.map(({ example, blocksByView }) => ({
    example,
    classIndex: CLASS_NAMES.indexOf(example.className),
    embeddings: blocksByView.map((blocks) => embedBlocks(blocks, blockMeans)),
  }));
  const drawExample = createWeightedSampler(
    embedded,
    ({ example, classIndex }) =>
      getSourceWeight(example) * classWeights[classIndex]
  );
  const random = seedrandom('class head');
  const layer = fitSoftmaxRegression(() => {
    const { embeddings, classIndex } = drawExample(random);
    return { features: pickItem(random, embeddings), classIndex };
  }, REGRESSION_OPTIONS);
  return { blockMeans, layer };
}

export function applyTemperature(
  { blockMeans, layer }: ClassHead,
  temperature: number
): ClassHead {
  const weights = layer.weights.map((weight) => weight / temperature);
  const biases = layer.biases.map((bias) => bias / temperature);
  return { blockMeans, layer: { weights, biases } };
}

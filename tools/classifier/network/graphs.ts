import {
  applyBinary,
  applyDense,
  applyUnary,
  concatenateColumns,
  createConstant,
  downsampleGrid,
  reshapeTensor,
  sumRows,
} from '../tflite/operators';
import { listTensors } from '../tflite/readGraph';
import type { Graph, GraphTensor } from '../tflite/schema';
import type { LinearLayer } from '../training/linearLayer';

const SALIENCY_BLOCK = 'Mixed_6e';
/** Inception blocks with the 17x17 grid of the saliency map. */
const FINE_BLOCKS = ['Mixed_6c', 'Mixed_6d', 'Mixed_6e'];
/** Inception blocks with an 8x8 grid. */
const COARSE_BLOCKS = ['Mixed_7a', 'Mixed_7b', 'Mixed_7c'];
/** With no salient cell, pooling degrades to a plain mean. */
const MIN_CELL_WEIGHT = 0.01;

/** Maps the centered square roots of one cell's channels to one logit. */
export interface SaliencyHead {
  mean: Float32Array;
  layer: LinearLayer;
}

/** Maps pooled blocks, each centered and L2-normalized, to class logits. */
export interface ClassHead {
  blockMeans: Float32Array[];
  layer: LinearLayer;
}

/** Returns a block's activations with one row per grid cell. */
function getBlockCells(backbone: Graph, blockName: string): GraphTensor {
  const tensorName = `InceptionV3/InceptionV3/${blockName}/concat`;
  const tensor = listTensors(backbone).find(({ name }) => name === tensorName);
  if (!tensor) throw new Error(`Backbone has no tensor named ${tensorName}`);
  const [, height, width, channelCount] = tensor.shape;
  const shape = [height * width, channelCount];
  return reshapeTensor(applyUnary('dequantize', tensor), shape);
}

function getSaliencyFeatures(backbone: Graph): GraphTensor {
  return applyUnary('sqrt', getBlockCells(backbone, SALIENCY_BLOCK));
}

function subtractMean(input: GraphTensor, mean: Float32Array): GraphTensor {
  return applyBinary('sub', input, createConstant(mean));
}

function computeSaliency(backbone: Graph, head: SaliencyHead): GraphTensor {
  const features = subtractMean(getSaliencyFeatures(backbone), head.mean);
  const saliency = applyUnary('logistic', applyDense(features, head.layer));
  return { ...saliency, name: 'saliency' };
}

function downsampleCells(cells: GraphTensor): GraphTensor {
  const size = Math.sqrt(cells.shape[0]);
  const grid = downsampleGrid(reshapeTensor(cells, [1, size, size, 1]));
  return reshapeTensor(grid, [grid.shape[1] ** 2, 1]);
}

/** Returns the square root of each block's saliency-weighted mean. */
function poolBlocks(backbone: Graph, saliency: GraphTensor): GraphTensor[] {
  function poolBlock(name: string, weights: GraphTensor): GraphTensor {
    const weighted = applyBinary('mul', getBlockCells(backbone, name), weights);
    const mean = applyBinary('div', sumRows(weighted), sumRows(weights));
    return { ...applyUnary('sqrt', mean), name };
  }

  const minWeight = createConstant(Float32Array.of(MIN_CELL_WEIGHT));
  const fineWeights = applyBinary('add', saliency, minWeight);
  const coarseWeights = downsampleCells(fineWeights);
  return [
    ...FINE_BLOCKS.map((name) => poolBlock(name, fineWeights)),
    ...COARSE_BLOCKS.map((name) => poolBlock(name, coarseWeights)),
  ];
}

/** Outputs the per-cell features that the saliency head is trained on. */
export function buildCellFeatureGraph(backbone: Graph): Graph {
  return { inputs: backbone.inputs, outputs: [getSaliencyFeatures(backbone)] };
}

/** Outputs the saliency map, then the blocks that the class head is trained on. */
export function buildPooledFeatureGraph(
  backbone: Graph,
  saliencyHead: SaliencyHead
): Graph {
  const saliency = computeSaliency(backbone, saliencyHead);
  const blocks = poolBlocks(backbone, saliency);
  return { inputs: backbone.inputs, outputs: [saliency, ...blocks] };
}

/** Outputs the logits and the saliency map that `lib/classifier` expects. */
export function buildClassifierGraph(
  backbone: Graph,
  saliencyHead: SaliencyHead,
  { blockMeans, layer }: ClassHead
): Graph {
  const saliency = computeSaliency(backbone, saliencyHead);
  const blocks = poolBlocks(backbone, saliency).map((block, index) =>
    applyUnary('l2Normalization', subtractMean(block, blockMeans[index]))
  );
  const logits = applyDense(concatenateColumns(blocks), layer);
  // react-native-fast-tflite keys its output buffers by tensor name.
  const outputs = [{ ...logits, name: 'logits' }, saliency];
  return { inputs: backbone.inputs, outputs };
}

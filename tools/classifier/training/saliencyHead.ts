import seedrandom, { type PRNG } from 'seedrandom';
import sharp from 'sharp';

import {
  SALIENCY_GRID_MARGIN,
  SALIENCY_GRID_SIZE,
} from '@/lib/classifier/saliency';

import {
  canSupplyBackground,
  type Composite,
  COMPOSITE_SIZE,
  renderBackground,
  renderComposite,
} from '../data/composites';
import { extractCutouts } from '../data/cutouts';
import type { Photo } from '../data/photoIndex';
import { BULK_LAB_SOURCES } from '../data/sources';
import { INPUT_SIZE } from '../network/backbone';
import type { SaliencyHead } from '../network/graphs';
import type { RunnableModel } from '../network/modelPool';
import { mapWithProgress } from '../progress';
import { createWeightedSampler, getLogUniform, pickItem } from '../random';
import { averageVectors, getWeightRow, subtractVectors } from './linearLayer';
import {
  fitSoftmaxRegression,
  type LabeledFeatures,
} from './softmaxRegression';

const COMPOSITE_COUNT = 1200;
const BULK_CUTOUT_WEIGHT = 0.2;
/** A cell is foreground if its mean mask value, out of 255, reaches this. */
const MIN_FOREGROUND_COVERAGE = 30;
const BACKGROUND_SAMPLING_RATE = 0.25;
const [BACKGROUND, FOREGROUND] = [0, 1];

function getCellCoverages(mask: Buffer): Promise<Buffer> {
  const margin = Math.round(SALIENCY_GRID_MARGIN * COMPOSITE_SIZE);
  const side = COMPOSITE_SIZE - 2 * margin;
  return sharp(mask, {
    raw: { width: COMPOSITE_SIZE, height: COMPOSITE_SIZE, channels: 1 },
  })
    .extract({ left: margin, top: margin, width: side, height: side })
    .resize(SALIENCY_GRID_SIZE)
    .extractChannel(0)
    .raw()
    .toBuffer();
}

async function labelCells(
  model: RunnableModel,
  { jpeg, mask }: Composite,
  random: PRNG
): Promise<LabeledFeatures[]> {
  const pixels = await sharp(jpeg).resize(INPUT_SIZE).raw().toBuffer();
  const coverages = await getCellCoverages(mask);
  const [output] = await model.run([new Uint8Array(pixels).buffer]);
  const cells = new Float32Array(output);
  const channelCount = cells.length / coverages.length;
  return [...coverages].flatMap((coverage, index) => {
    const isSkipped = coverage === 0 && random() > BACKGROUND_SAMPLING_RATE;
    if (isSkipped) return [];
    return {
      features: cells.slice(index * channelCount, (index + 1) * channelCount),
      classIndex: coverage >= MIN_FOREGROUND_COVERAGE ? FOREGROUND : BACKGROUND,
    };
  });
}

function fitSaliencyHead(cells: LabeledFeatures[]): SaliencyHead {
  const random = seedrandom('saliency head');
  const mean = averageVectors(cells.map(({ features }) => features));
  const layer = fitSoftmaxRegression(
    () => {
      const { features, classIndex } = pickItem(random, cells);
      return { features: subtractVectors(features, mean), classIndex };
    },
    { classCount: 2, stepCount: 600_000, learningRate: 0.01, weightDecay: 1e-4 }
  );
  // A two-class softmax is the logistic function of the logit difference.
  const weights = subtractVectors(
    getWeightRow(layer, FOREGROUND),
    getWeightRow(layer, BACKGROUND)
  );
  const bias = layer.biases[FOREGROUND] - layer.biases[BACKGROUND];
  return { mean, layer: { weights, biases: Float32Array.of(bias) } };
}

/**
 * Learns to find an animal without bounding box labels: cutouts are pasted on
 * backgrounds, where their masks are known.
 */
export async function trainSaliencyHead(
  model: RunnableModel,
  photos: Photo[]
): Promise<SaliencyHead> {
  const cutouts = await extractCutouts(photos);
  const backgrounds = photos.filter(canSupplyBackground);
  if (cutouts.length === 0 || backgrounds.length === 0) {
    throw new Error(
      `Found ${cutouts.length} cutouts and ${backgrounds.length} backgrounds, expected at least one of each`
    );
  }
  const drawCutout = createWeightedSampler(cutouts, ({ photo }) =>
    BULK_LAB_SOURCES.includes(photo.source) ? BULK_CUTOUT_WEIGHT : 1
  );
  const randoms = Array.from({ length: COMPOSITE_COUNT }, (_, index) =>
    seedrandom(`saliency composite ${index}`)
  );
  const cells = await mapWithProgress('Saliency', randoms, async (random) => {
    const composite = await renderComposite(
      drawCutout(random).png,
      await renderBackground(pickItem(random, backgrounds), random),
      getLogUniform(random, 0.1, 0.95),
      random
    );
    return labelCells(model, composite, random);
  });
  return fitSaliencyHead(cells.flat());
}

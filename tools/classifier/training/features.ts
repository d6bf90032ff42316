import seedrandom from 'seedrandom';

import {
  createJpegDataUri,
  sharpImageEditor,
} from '@/functions/src/secondOpinion/inference/sharpImageEditor';
import { createImageScanner } from '@/lib/classifier/imageScanner';
import { MAX_IMAGE_SIDE } from '@/lib/classifier/imageSize';

import { getCached } from '../cache';
import type { Example } from '../data/examples';
import { INPUT_SIZE } from '../network/backbone';
import type { RunnableModel } from '../network/modelPool';
import { mapWithProgress } from '../progress';

/** One vector per pooled Inception block. */
export type PooledBlocks = Float32Array[];

export interface ExampleFeatures {
  example: Example;
  /** The crop first, then `example.views` in order. */
  blocksByView: PooledBlocks[];
}

/**
 * Runs the app's own cropping on each example, with the model of
 * `buildPooledFeatureGraph`. Results are cached under `modelSha256`.
 */
export function extractFeatures(
  model: RunnableModel,
  modelSha256: string,
  examples: Example[]
): Promise<ExampleFeatures[]> {
  async function runModel(
    pixels: Uint8Array
  ): Promise<{ saliency: number[]; blocks: PooledBlocks }> {
    const outputs = await model.run([new Uint8Array(pixels).buffer]);
    const [saliency, ...blocks] = outputs.map(
      (buffer) => new Float32Array(buffer)
    );
    return { saliency: [...saliency], blocks };
  }

  const scanner = createImageScanner(runModel, sharpImageEditor, INPUT_SIZE);

  async function scanExample(example: Example): Promise<PooledBlocks[]> {
    const random = seedrandom(`${example.kind} ${example.photo.file}`);
    const image = await sharpImageEditor.normalizeImage(
      createJpegDataUri(await example.renderJpeg(random)),
      MAX_IMAGE_SIDE
    );
    const outputs = await scanner.scanViews(image, example.views);
    return outputs.map(({ blocks }) => blocks);
  }

  return mapWithProgress('Features', examples, async (example) => {
    const key = [modelSha256, example.kind, example.photo.file, example.views];
    const blocksByView = await getCached(key, () => scanExample(example));
    return { example, blocksByView };
  });
}

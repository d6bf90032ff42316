import {
  type Classification,
  combineLogits,
  rankCandidates,
} from '@/lib/classifier/candidates';
import { getFullFrame, getSquareCrop } from '@/lib/classifier/crop';
import { assertImageSize } from '@/lib/classifier/imageSize';
import type { ModelManifest } from '@/lib/classifier/manifest';
import { createModelRunner } from '@/lib/classifier/modelRunner';
import { mirrorPixels, readPixels } from '@/lib/classifier/pixels';
import { locateSubject } from '@/lib/classifier/saliency';
import type {
  CropRect,
  ImageEditor,
  ImageFile,
} from '@/lib/services/imageEditor';
import type { LoadedModel } from '@/lib/services/modelRuntime';

/** Both methods reject with `ImageTooSmallError` for a thumbnail. */
export interface Classifier {
  /** Returns a square around the most insect-like part of `image`. */
  proposeCrop(image: ImageFile): Promise<CropRect>;
  /** Identifies the insect in `crop`, by default the proposed crop. */
  classifyImage(image: ImageFile, crop?: CropRect): Promise<Classification>;
}

export interface ClassifierOptions {
  model: LoadedModel;
  manifest: Pick<ModelManifest, 'inputSize' | 'labels'>;
  imageEditor: ImageEditor;
}

/** Throws if the tensors of `model` do not match `manifest`. */
export function createClassifier({
  model,
  manifest,
  imageEditor,
}: ClassifierOptions): Classifier {
  const runModel = createModelRunner(model, manifest);
  const { inputSize, labels } = manifest;

  async function proposeCrop(image: ImageFile): Promise<CropRect> {
    assertImageSize(image);
    const frame = getFullFrame(image);
    const { saliency } = await runModel(
      await readPixels(imageEditor, image, frame, inputSize)
    );
    return getSquareCrop(locateSubject(saliency, frame), 1.3, image);
  }

  async function classifyImage(
    image: ImageFile,
    crop?: CropRect
  ): Promise<Classification> {
    assertImageSize(image);
    const pixels = await readPixels(
      imageEditor,
      image,
      crop ?? (await proposeCrop(image)),
      inputSize
    );
    const outputs = await Promise.all(
      [pixels, mirrorPixels(pixels, inputSize)].map(runModel)
    );
    return rankCandidates(
      combineLogits(outputs.map(({ logits }) => logits)),
      labels
    );
  }

  return { proposeCrop, classifyImage };
}

import {
  type Classification,
  combineLogits,
  rankCandidates,
} from '@/lib/classifier/candidates';
import {
  createImageScanner,
  DEVICE_VIEWS,
  type ViewGroup,
} from '@/lib/classifier/imageScanner';
import type { ModelManifest } from '@/lib/classifier/manifest';
import { createModelRunner } from '@/lib/classifier/modelRunner';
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

interface ClassifierOptions {
  model: LoadedModel;
  manifest: Pick<ModelManifest, 'inputSize' | 'labels'>;
  imageEditor: ImageEditor;
  views?: readonly ViewGroup[];
}

/** Throws if the tensors of `model` do not match `manifest`. */
export function createClassifier({
  model,
  manifest,
  imageEditor,
  views = DEVICE_VIEWS,
}: ClassifierOptions): Classifier {
  const { proposeCrop, scanViews } = createImageScanner(
    createModelRunner(model, manifest),
    imageEditor,
    manifest.inputSize
  );

  async function classifyImage(
    image: ImageFile,
    crop?: CropRect
  ): Promise<Classification> {
    const outputs = await scanViews(image, views, crop);
    const probabilities = combineLogits(outputs.map(({ logits }) => logits));
    return rankCandidates(probabilities, manifest.labels);
  }

  return { proposeCrop, classifyImage };
}

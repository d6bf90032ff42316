import {
  type Classification,
  combineLogits,
  rankCandidates,
} from '@/lib/classifier/candidates';
import { isSameCrop } from '@/lib/classifier/crop';
import {
  createImageScanner,
  DEVICE_VIEWS,
  type FrameScan,
  type ViewGroup,
} from '@/lib/classifier/imageScanner';
import type { ModelManifest } from '@/lib/classifier/manifest';
import {
  createModelRunner,
  type ModelOutput,
} from '@/lib/classifier/modelRunner';
import type {
  CropRect,
  ImageEditor,
  ImageFile,
} from '@/lib/services/imageEditor';
import type { LoadedModel } from '@/lib/services/modelRuntime';

/** Lower values add false aquatic answers in cross-validation. */
const FRAME_EXIT_CONFIDENCE = 0.98;
const CROP_EXIT_CONFIDENCE = 0.9;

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
  /** Whether a decisive pass skips the remaining ones. */
  allowEarlyExit?: boolean;
}

/** Throws if the tensors of `model` do not match `manifest`. */
export function createClassifier({
  model,
  manifest,
  imageEditor,
  views = DEVICE_VIEWS,
  allowEarlyExit = true,
}: ClassifierOptions): Classifier {
  const { scanFrame, scanViews } = createImageScanner(
    createModelRunner(model, manifest),
    imageEditor,
    manifest.inputSize
  );
  let lastProposal: { uri: string; scan: FrameScan<ModelOutput> } | undefined;

  function rankOutputs(outputs: ModelOutput[]): Classification {
    const probabilities = combineLogits(outputs.map(({ logits }) => logits));
    return rankCandidates(probabilities, manifest.labels);
  }

  function canExitEarly(output: ModelOutput, minConfidence: number): boolean {
    const { candidates } = rankOutputs([output]);
    return (
      allowEarlyExit &&
      candidates.some(({ confidence }) => confidence >= minConfidence)
    );
  }

  async function proposeCrop(image: ImageFile): Promise<CropRect> {
    const scan = await scanFrame(image);
    lastProposal = { uri: image.uri, scan };
    return scan.proposedCrop;
  }

  async function classifyCrop(
    image: ImageFile,
    crop: CropRect
  ): Promise<Classification> {
    const outputs = await scanViews(image, views, crop, (output) =>
      canExitEarly(output, CROP_EXIT_CONFIDENCE)
    );
    return rankOutputs(outputs);
  }

  async function classifyProposal(
    image: ImageFile,
    { output, proposedCrop }: FrameScan<ModelOutput>
  ): Promise<Classification> {
    return canExitEarly(output, FRAME_EXIT_CONFIDENCE)
      ? rankOutputs([output])
      : classifyCrop(image, proposedCrop);
  }

  async function classifyImage(
    image: ImageFile,
    crop?: CropRect
  ): Promise<Classification> {
    if (!crop) return classifyProposal(image, await scanFrame(image));
    // A moved crop may show another insect than the whole-photo pass saw.
    if (
      lastProposal?.uri === image.uri &&
      isSameCrop(lastProposal.scan.proposedCrop, crop)
    ) {
      return classifyProposal(image, lastProposal.scan);
    }
    return classifyCrop(image, crop);
  }

  return { proposeCrop, classifyImage };
}

import {
  getEnclosingCrop,
  getFullFrame,
  getSquareCrop,
} from '@/lib/classifier/crop';
import { assertImageSize } from '@/lib/classifier/imageSize';
import {
  type Orientation,
  orientPixels,
  readPixels,
} from '@/lib/classifier/pixels';
import { locateSubject } from '@/lib/classifier/saliency';
import type {
  CropRect,
  ImageEditor,
  ImageFile,
} from '@/lib/services/imageEditor';

const PROPOSED_CROP_SCALE = 1.2;

/** One crop around the subject, run once per orientation. */
export interface ViewGroup {
  /** The side of the crop relative to the subject's longer side. */
  scale: number;
  orientations: readonly Orientation[];
}

/** With the crop proposal and the crop itself, at most three forward passes. */
export const DEVICE_VIEWS: readonly ViewGroup[] = [
  { scale: 1.05, orientations: [{ flipX: true }] },
];

export interface FrameScan<Output> {
  output: Output;
  proposedCrop: CropRect;
}

export interface ImageScanner<Output> {
  /** Runs the model on the whole of `image`. */
  scanFrame(image: ImageFile): Promise<FrameScan<Output>>;
  /**
   * Runs the model on `crop`, by default the proposed crop, and then on `views`
   * of the subject found there, unless `isDecisive` accepts the crop's output.
   * Returns one output per pass.
   */
  scanViews(
    image: ImageFile,
    views: readonly ViewGroup[],
    crop?: CropRect,
    isDecisive?: (cropOutput: Output) => boolean
  ): Promise<Output[]>;
}

/** Chooses the pixels that the model sees, in training and inference alike. */
export function createImageScanner<Output extends { saliency: number[] }>(
  runModel: (pixels: Uint8Array) => Promise<Output>,
  imageEditor: ImageEditor,
  inputSize: number
): ImageScanner<Output> {
  function readCrop(image: ImageFile, crop: CropRect): Promise<Uint8Array> {
    assertImageSize(image);
    return readPixels(imageEditor, image, crop, inputSize);
  }

  async function scanFrame(image: ImageFile): Promise<FrameScan<Output>> {
    const frame = getFullFrame(image);
    const output = await runModel(await readCrop(image, frame));
    const subject = locateSubject(output.saliency, frame, image);
    const proposedCrop = getSquareCrop(subject, PROPOSED_CROP_SCALE, image);
    return { output, proposedCrop };
  }

  async function scanViews(
    image: ImageFile,
    views: readonly ViewGroup[],
    chosenCrop?: CropRect,
    isDecisive?: (cropOutput: Output) => boolean
  ): Promise<Output[]> {
    const crop = chosenCrop ?? (await scanFrame(image)).proposedCrop;
    const cropOutput = await runModel(await readCrop(image, crop));
    if (isDecisive?.(cropOutput)) return [cropOutput];
    const subject = locateSubject(cropOutput.saliency, crop, image);
    const outputs = [cropOutput];
    for (const { scale, orientations } of views) {
      const viewCrop = getEnclosingCrop(subject, scale, image);
      const pixels = await readCrop(image, viewCrop);
      for (const orientation of orientations) {
        const oriented = orientPixels(pixels, inputSize, orientation);
        outputs.push(await runModel(oriented));
      }
    }
    return outputs;
  }

  return { scanFrame, scanViews };
}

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

/** With the crop proposal and the crop itself, three forward passes. */
export const DEVICE_VIEWS: readonly ViewGroup[] = [
  { scale: 1.05, orientations: [{ flipX: true }] },
];

export interface ImageScanner<Output> {
  proposeCrop(image: ImageFile): Promise<CropRect>;
  /**
   * Runs the model on `crop`, by default the proposed crop, and then on `views`
   * of the subject found there. Returns one output per pass.
   */
  scanViews(
    image: ImageFile,
    views: readonly ViewGroup[],
    crop?: CropRect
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

  async function proposeCrop(image: ImageFile): Promise<CropRect> {
    const frame = getFullFrame(image);
    const { saliency } = await runModel(await readCrop(image, frame));
    const subject = locateSubject(saliency, frame, image);
    return getSquareCrop(subject, PROPOSED_CROP_SCALE, image);
  }

  async function scanViews(
    image: ImageFile,
    views: readonly ViewGroup[],
    chosenCrop?: CropRect
  ): Promise<Output[]> {
    const crop = chosenCrop ?? (await proposeCrop(image));
    const cropOutput = await runModel(await readCrop(image, crop));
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

  return { proposeCrop, scanViews };
}

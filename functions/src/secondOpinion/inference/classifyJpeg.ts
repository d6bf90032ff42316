import sharp from 'sharp';

import { bundledManifest } from '@/lib/classifier/bundledManifest';
import type { Classification } from '@/lib/classifier/candidates';
import { type Classifier, createClassifier } from '@/lib/classifier/classifier';
import { assertImageSize, MAX_IMAGE_SIDE } from '@/lib/classifier/imageSize';
import type { ImageFile } from '@/lib/services/imageEditor';

import { nodeModelRuntime } from './nodeModelRuntime';
import { createJpegDataUri, sharpImageEditor } from './sharpImageEditor';
import { SECOND_OPINION_VIEWS } from './views';

const MAX_PIXEL_COUNT = 50_000_000;

export class InvalidPhotoError extends Error {
  constructor(cause: unknown) {
    super('jpeg is not a decodable JPEG of a supported size', { cause });
    this.name = 'InvalidPhotoError';
  }
}

const classifiersByPath = new Map<string, Classifier>();

async function getClassifier(modelPath: string): Promise<Classifier> {
  const classifier =
    classifiersByPath.get(modelPath) ??
    createClassifier({
      model: await nodeModelRuntime.loadModel(modelPath),
      manifest: bundledManifest,
      imageEditor: sharpImageEditor,
      views: SECOND_OPINION_VIEWS,
      allowEarlyExit: false,
    });
  classifiersByPath.set(modelPath, classifier);
  return classifier;
}

async function decodePhoto(jpeg: Uint8Array): Promise<ImageFile> {
  try {
    const { format } = await sharp(jpeg, {
      limitInputPixels: MAX_PIXEL_COUNT,
    }).metadata();
    if (format !== 'jpeg')
      throw new Error(`Format is ${format}, expected jpeg`);
    const image = await sharpImageEditor.normalizeImage(
      createJpegDataUri(jpeg),
      MAX_IMAGE_SIDE
    );
    assertImageSize(image);
    return image;
  } catch (error) {
    throw new InvalidPhotoError(error);
  }
}

/**
 * Identifies the insect in an uncropped photo with the bundled model, whose
 * file is at `modelPath`. Rejects with `InvalidPhotoError` for bad input.
 */
export async function classifyJpeg(
  jpeg: Uint8Array,
  modelPath: string
): Promise<Classification> {
  const image = await decodePhoto(jpeg);
  return (await getClassifier(modelPath)).classifyImage(image);
}

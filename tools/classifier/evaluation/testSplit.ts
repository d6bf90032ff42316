import {
  createJpegDataUri,
  sharpImageEditor,
} from '@/functions/src/secondOpinion/inference/sharpImageEditor';
import { SECOND_OPINION_VIEWS } from '@/functions/src/secondOpinion/inference/views';
import { bundledManifest } from '@/lib/classifier/bundledManifest';
import { createClassifier } from '@/lib/classifier/classifier';
import { MAX_IMAGE_SIDE } from '@/lib/classifier/imageSize';
import type { LoadedModel } from '@/lib/services/modelRuntime';

import { type ClassName, isAquatic } from '../data/classes';
import { blurPhoto } from '../data/examples';
import type { Photo } from '../data/photoIndex';
import { isRepresentative } from '../data/sources';
import { isTestPhoto } from '../data/split';
import type { Prediction } from './metrics';

export const HEAVY_BLUR_SIGMA_FRACTION = 0.015;

/** Classifies each test photo, and a blurred copy of each aquatic one. */
export async function predictTestSplit(
  model: LoadedModel,
  photos: Photo[]
): Promise<Prediction[]> {
  const options = {
    model,
    manifest: bundledManifest,
    imageEditor: sharpImageEditor,
  };
  const device = createClassifier(options);
  const server = createClassifier({
    ...options,
    views: SECOND_OPINION_VIEWS,
    allowEarlyExit: false,
  });

  async function predictImage(
    photo: Photo,
    uri: string,
    expectedClass: ClassName
  ): Promise<Prediction> {
    const image = await sharpImageEditor.normalizeImage(uri, MAX_IMAGE_SIDE);
    const result = await device.classifyImage(image);
    const secondOpinion = result.isConfident
      ? undefined
      : await server.classifyImage(image);
    return { photo, expectedClass, ...result, secondOpinion };
  }

  const predictions: Prediction[] = [];
  for (const photo of photos.filter(isTestPhoto).filter(isRepresentative)) {
    predictions.push(
      await predictImage(photo, photo.absolutePath, photo.className)
    );
    if (!isAquatic(photo.className)) continue;
    const jpeg = await blurPhoto(photo, HEAVY_BLUR_SIGMA_FRACTION);
    predictions.push(
      await predictImage(photo, createJpegDataUri(jpeg), 'blurred')
    );
  }
  return predictions;
}

import {
  createJpegDataUri,
  sharpImageEditor,
} from '@/functions/src/secondOpinion/inference/sharpImageEditor';
import { SECOND_OPINION_VIEWS } from '@/functions/src/secondOpinion/inference/views';
import { bundledManifest } from '@/lib/classifier/bundledManifest';
import { createClassifier } from '@/lib/classifier/classifier';
import { MAX_IMAGE_SIDE } from '@/lib/classifier/imageSize';
import type { LoadedModel } from '@/lib/services/modelRuntime';

import { isAquatic } from '../data/classes';
import { blurPhoto } from '../data/examples';
import type { Photo } from '../data/photoIndex';
import { isRepresentative } from '../data/sources';
import { isTestPhoto } from '../data/split';
import { mapWithProgress } from '../progress';
import type { Prediction } from './metrics';

export const HEAVY_BLUR_SIGMA_FRACTION = 0.015;

async function predictImage(
  model: LoadedModel,
  uri: string
): Promise<Omit<Prediction, 'photo' | 'expectedClass'>> {
  // A classifier serializes its passes, so each image has its own.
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

  const image = await sharpImageEditor.normalizeImage(uri, MAX_IMAGE_SIDE);
  const result = await device.classifyImage(image);
  const secondOpinion = result.isConfident
    ? undefined
    : await server.classifyImage(image);
  return { ...result, secondOpinion };
}

async function predictPhoto(
  model: LoadedModel,
  photo: Photo
): Promise<Prediction[]> {
  const original = await predictImage(model, photo.absolutePath);
  const prediction = { photo, expectedClass: photo.className, ...original };
  if (!isAquatic(photo.className)) return [prediction];

  const jpeg = await blurPhoto(photo, HEAVY_BLUR_SIGMA_FRACTION);
  const blurred = await predictImage(model, createJpegDataUri(jpeg));
  return [prediction, { photo, expectedClass: 'blurred', ...blurred }];
}

/** Classifies each test photo, and a blurred copy of each aquatic one. `model` must accept concurrent runs. */
export async function predictTestSplit(
  model: LoadedModel,
  photos: Photo[]
): Promise<Prediction[]> {
  const predictions = await mapWithProgress(
    'Test photos',
    photos.filter(isTestPhoto).filter(isRepresentative),
    (photo) => predictPhoto(model, photo)
  );
  return predictions.flat();
}

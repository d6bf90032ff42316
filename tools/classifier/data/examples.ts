import { readFile } from 'node:fs/promises';
import type { PRNG } from 'seedrandom';
import sharp from 'sharp';

import { SECOND_OPINION_VIEWS } from '@/functions/src/secondOpinion/inference/views';
import { DEVICE_VIEWS, type ViewGroup } from '@/lib/classifier/imageScanner';

import { getLogUniform } from '../random';
import { type ClassName, isAquatic } from './classes';
import { renderBackground } from './composites';
import type { Photo } from './photoIndex';
import {
  BLURRED_TRAY_SOURCE,
  BULK_LAB_SOURCES,
  isRepresentative,
  PHONE_SOURCES,
} from './sources';

const NON_AQUATIC_VIEWS: readonly ViewGroup[] = [
  ...DEVICE_VIEWS,
  { scale: 0.95, orientations: [{ transpose: true }, { flipY: true }] },
];

/** One training image: a photo, or an image derived from it. */
export interface Example {
  kind: 'original' | 'blurred' | 'background';
  photo: Photo;
  className: ClassName;
  views: readonly ViewGroup[];
  renderJpeg(random: PRNG): Promise<Buffer>;
}

/** Applies a Gaussian blur whose sigma is a fraction of the longer side. */
export async function blurPhoto(
  photo: Photo,
  sigmaFraction: number
): Promise<Buffer> {
  const image = sharp(photo.absolutePath);
  const { width, height } = await image.metadata();
  return image
    .blur(sigmaFraction * Math.max(width, height))
    .jpeg()
    .toBuffer();
}

/** Spends the most forward passes on varied photos of aquatic classes. */
function chooseViews(photo: Photo): readonly ViewGroup[] {
  const { className } = photo;
  if (!isRepresentative(photo)) return DEVICE_VIEWS;
  if (className === 'no_animal') return DEVICE_VIEWS;
  return isAquatic(className) ? SECOND_OPINION_VIEWS : NON_AQUATIC_VIEWS;
}

function createOriginalExample(photo: Photo): Example {
  return {
    kind: 'original',
    photo,
    className: photo.className,
    views: chooseViews(photo),
    renderJpeg: () => readFile(photo.absolutePath),
  };
}

function createBlurredExample(photo: Photo): Example {
  return {
    kind: 'blurred',
    photo,
    className: 'blurred',
    views: DEVICE_VIEWS,
    renderJpeg: (random) =>
      blurPhoto(photo, getLogUniform(random, 0.008, 0.05)),
  };
}

function createBackgroundExample(photo: Photo): Example {
  return {
    kind: 'background',
    photo,
    className: 'no_animal',
    views: DEVICE_VIEWS,
    renderJpeg: (random) => renderBackground(photo, random),
  };
}

function takeEvery(interval: number, photos: Photo[]): Photo[] {
  return photos.filter((_, index) => index % interval === 0);
}

export function listExamples(photos: Photo[]): Example[] {
  const sharpPhotos = photos.filter(
    ({ source }) => source !== BLURRED_TRAY_SOURCE
  );
  const phonePhotos = photos.filter(({ source }) =>
    PHONE_SOURCES.includes(source)
  );
  const variedAquaticPhotos = photos.filter(
    ({ className, source }) =>
      isAquatic(className) && !BULK_LAB_SOURCES.includes(source)
  );
  return [
    ...sharpPhotos.map(createOriginalExample),
    ...takeEvery(3, variedAquaticPhotos).map(createBlurredExample),
    ...takeEvery(3, phonePhotos).map(createBackgroundExample),
  ];
}

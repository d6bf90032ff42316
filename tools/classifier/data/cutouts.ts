import sharp from 'sharp';

import { clamp } from '@/lib/domain/clamp';

import { mapWithProgress } from '../progress';
import type { Photo } from './photoIndex';
import { PADDED_SOURCE } from './sources';

const MAX_SIDE = 512;
/** RGB distances from the background color. */
const TRANSPARENT_DISTANCE = 30;
const OPAQUE_DISTANCE = 65;
const MAX_BORDER_OUTLIER_FRACTION = 0.01;
const MIN_FOREGROUND_PIXELS = 1200;
const MAX_FOREGROUND_FRACTION = 0.35;
/** A darker background says nothing about the color of the light. */
const MIN_WHITE_BALANCE_LEVEL = 80;

interface Cutout {
  photo: Photo;
  /** The specimen on a transparent background. */
  png: Buffer;
}

type Color = number[];

function getColor(rgb: Uint8Array, pixelIndex: number): Color {
  const offset = pixelIndex * 3;
  return [rgb[offset], rgb[offset + 1], rgb[offset + 2]];
}

function listBorderColors(
  rgb: Uint8Array,
  width: number,
  height: number
): Color[] {
  const indexes: number[] = [];
  for (let x = 0; x < width; x++) indexes.push(x, (height - 1) * width + x);
  for (let y = 0; y < height; y++) indexes.push(y * width, (y + 1) * width - 1);
  return indexes.map((index) => getColor(rgb, index));
}

function getMedianColor(colors: Color[]): Color {
  return [0, 1, 2].map((channel) => {
    const values = Uint8Array.from(colors, (color) => color[channel]).sort();
    return values[Math.floor(values.length / 2)];
  });
}

function getOpacity([red, green, blue]: Color, background: Color): number {
  const distance = Math.sqrt(
    (red - background[0]) ** 2 +
      (green - background[1]) ** 2 +
      (blue - background[2]) ** 2
  );
  const opacity =
    (distance - TRANSPARENT_DISTANCE) /
    (OPAQUE_DISTANCE - TRANSPARENT_DISTANCE);
  return clamp(opacity, 0, 1);
}

function getWhiteBalanceGains(background: Color): number[] {
  if (Math.min(...background) < MIN_WHITE_BALANCE_LEVEL) return [1, 1, 1];
  return background.map((level) => Math.max(...background) / level);
}

/** Returns a PNG of the specimen, or null unless its background is uniform. */
export async function removeBackground(
  input: string | Buffer
): Promise<Buffer | null> {
  const { data, info } = await sharp(input)
    .resize(MAX_SIDE, MAX_SIDE, { fit: 'inside', withoutEnlargement: true })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  const border = listBorderColors(data, width, height);
  const background = getMedianColor(border);
  const outliers = border.filter((color) => getOpacity(color, background) > 0);
  if (outliers.length > MAX_BORDER_OUTLIER_FRACTION * border.length)
    return null;

  const gains = getWhiteBalanceGains(background);
  const rgba = new Uint8ClampedArray(width * height * 4);
  let foregroundPixels = 0;
  for (let index = 0; index < width * height; index++) {
    const color = getColor(data, index);
    const opacity = getOpacity(color, background);
    if (opacity === 0) continue;
    const balanced = color.map((level, channel) => level * gains[channel]);
    rgba.set([...balanced, 255 * opacity], index * 4);
    foregroundPixels += opacity;
  }
  if (foregroundPixels < MIN_FOREGROUND_PIXELS) return null;
  if (foregroundPixels > MAX_FOREGROUND_FRACTION * width * height) return null;
  return sharp(rgba, { raw: { width, height, channels: 4 } })
    .png()
    .toBuffer();
}

/** Cuts out every animal that was photographed on a uniform background. */
export async function extractCutouts(photos: Photo[]): Promise<Cutout[]> {
  const animalPhotos = photos.filter(
    ({ className, source }) =>
      className !== 'no_animal' &&
      className !== 'egg' &&
      source !== PADDED_SOURCE
  );
  const cutouts = await mapWithProgress(
    'Cutouts',
    animalPhotos,
    async (photo) => {
      const png = await removeBackground(photo.absolutePath);
      return png ? [{ photo, png }] : [];
    }
  );
  return cutouts.flat();
}

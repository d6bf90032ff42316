import type { PRNG } from 'seedrandom';
import sharp from 'sharp';

import { getUniform, pickItem } from '../random';
import type { Photo } from './photoIndex';
import { PHONE_SOURCES } from './sources';

export const COMPOSITE_SIZE = 448;
const TRANSPARENT = { r: 0, g: 0, b: 0, alpha: 0 };

export function canSupplyBackground({ className, source }: Photo): boolean {
  return className === 'no_animal' || PHONE_SOURCES.includes(source);
}

/**
 * Returns a square JPEG without an animal: any part of a `no_animal` photo, or a
 * corner of a phone photo, whose subject is nearly always near the center.
 */
export async function renderBackground(
  photo: Photo,
  random: PRNG
): Promise<Buffer> {
  const image = sharp(photo.absolutePath);
  const { width, height } = await image.metadata();
  const isEmpty = photo.className === 'no_animal';
  const fraction = isEmpty
    ? getUniform(random, 0.5, 1)
    : getUniform(random, 0.2, 0.35);
  const side = Math.floor(fraction * Math.min(width, height));
  const [left, top] = [width - side, height - side].map((maxOffset) =>
    isEmpty
      ? Math.floor(getUniform(random, 0, maxOffset))
      : pickItem(random, [0, maxOffset])
  );
  return image
    .extract({ left, top, width: side, height: side })
    .resize(COMPOSITE_SIZE)
    .jpeg({ quality: 95 })
    .toBuffer();
}

export interface Composite {
  jpeg: Buffer;
  /** The specimen's opacity, one byte per pixel. */
  mask: Buffer;
}

/** Pastes a cutout at a random angle and position, at `sizeFraction` of the frame. */
export async function renderComposite(
  cutoutPng: Buffer,
  backgroundJpeg: Buffer,
  sizeFraction: number,
  random: PRNG
): Promise<Composite> {
  const rotated = await sharp(cutoutPng)
    .rotate(getUniform(random, 0, 360), { background: TRANSPARENT })
    .png({ compressionLevel: 0 })
    .toBuffer();
  const side = Math.round(sizeFraction * COMPOSITE_SIZE);
  const padding = COMPOSITE_SIZE - side;
  const left = Math.floor(getUniform(random, 0, padding));
  const top = Math.floor(getUniform(random, 0, padding));
  const overlay = await sharp(rotated)
    .trim({ background: TRANSPARENT, threshold: 60 })
    .resize(side, side, { fit: 'contain', background: TRANSPARENT })
    .extend({
      left,
      top,
      right: padding - left,
      bottom: padding - top,
      background: TRANSPARENT,
    })
    .png({ compressionLevel: 0 })
    .toBuffer();
  return {
    jpeg: await sharp(backgroundJpeg)
      .composite([{ input: overlay }])
      .jpeg({ quality: 90 })
      .toBuffer(),
    mask: await sharp(overlay).extractChannel('alpha').raw().toBuffer(),
  };
}

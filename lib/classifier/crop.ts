import { clamp } from '@/lib/domain/clamp';
import type { CropRect, ImageFile } from '@/lib/services/imageEditor';

export type ImageSize = Pick<ImageFile, 'width' | 'height'>;

/** A rectangle in fractional pixels that may extend beyond its image. */
export interface Region {
  centerX: number;
  centerY: number;
  width: number;
  height: number;
}

/** The smallest crop, as a fraction of the image's shorter side. */
const MIN_CROP_FRACTION = 0.1;

function roundWithin(value: number, min: number, max: number): number {
  return clamp(Math.round(value), min, max);
}

export function getFullFrame({ width, height }: ImageSize): CropRect {
  return { originX: 0, originY: 0, width, height };
}

export function isSameCrop(left: CropRect, right: CropRect): boolean {
  return (
    left.originX === right.originX &&
    left.originY === right.originY &&
    left.width === right.width &&
    left.height === right.height
  );
}

/** Shrinks and shifts `region` as little as needed to lie inside `image`. */
function fitRegion(region: Region, image: ImageSize): CropRect {
  const width = roundWithin(region.width, 1, image.width);
  const height = roundWithin(region.height, 1, image.height);
  return {
    originX: roundWithin(region.centerX - width / 2, 0, image.width - width),
    originY: roundWithin(region.centerY - height / 2, 0, image.height - height),
    width,
    height,
  };
}

function getCropSide(subject: Region, scale: number, image: ImageSize): number {
  return Math.max(
    scale * Math.max(subject.width, subject.height),
    MIN_CROP_FRACTION * Math.min(image.width, image.height)
  );
}

/** Returns a square of up to `scale` times the longer side of `subject`. */
export function getSquareCrop(
  subject: Region,
  scale: number,
  image: ImageSize
): CropRect {
  const side = Math.min(
    getCropSide(subject, scale, image),
    image.width,
    image.height
  );
  return fitRegion({ ...subject, width: side, height: side }, image);
}

/**
 * Like `getSquareCrop`, but returns a rectangle where the square would exceed
 * the shorter side of `image`, so that a long specimen keeps its head and tails.
 */
export function getEnclosingCrop(
  subject: Region,
  scale: number,
  image: ImageSize
): CropRect {
  const side = getCropSide(subject, scale, image);
  return fitRegion({ ...subject, width: side, height: side }, image);
}

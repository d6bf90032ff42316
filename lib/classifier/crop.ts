import type { CropRect, ImageFile } from '@/lib/services/imageEditor';

export type ImageSize = Pick<ImageFile, 'width' | 'height'>;

/** A rectangle in fractional pixels that may extend beyond its image. */
export interface Region {
  centerX: number;
  centerY: number;
  width: number;
  height: number;
}

function roundWithin(value: number, min: number, max: number): number {
  return Math.min(Math.max(Math.round(value), min), max);
}

export function getFullFrame({ width, height }: ImageSize): CropRect {
  return { originX: 0, originY: 0, width, height };
}

/** Shrinks and shifts `region` as little as needed to lie inside `image`. */
export function fitRegion(region: Region, image: ImageSize): CropRect {
  const width = roundWithin(region.width, 1, image.width);
  const height = roundWithin(region.height, 1, image.height);
  return {
    originX: roundWithin(region.centerX - width / 2, 0, image.width - width),
    originY: roundWithin(region.centerY - height / 2, 0, image.height - height),
    width,
    height,
  };
}

const MIN_CROP_FRACTION = 0.2;

/** Returns a square of `scale` times the longer side of `subject`. */
export function getSquareCrop(
  subject: Region,
  scale: number,
  image: ImageSize
): CropRect {
  const shortSide = Math.min(image.width, image.height);
  const side = roundWithin(
    scale * Math.max(subject.width, subject.height),
    MIN_CROP_FRACTION * shortSide,
    shortSide
  );
  return fitRegion({ ...subject, width: side, height: side }, image);
}

import type { ImageSize } from '@/lib/classifier/crop';
import { MAX_PHOTO_SIDE_PX } from '@/lib/domain/records/fields';

/** The `maxSide` at which a photo is normalized before classification. */
export const MAX_IMAGE_SIDE = MAX_PHOTO_SIDE_PX;
const MIN_IMAGE_SIDE = 32;

export class ImageTooSmallError extends Error {
  constructor({ width, height }: ImageSize) {
    super(
      `Image is ${width}x${height} pixels, expected at least ${MIN_IMAGE_SIDE} on each side`
    );
    this.name = 'ImageTooSmallError';
  }
}

export function assertImageSize(image: ImageSize): void {
  if (Math.min(image.width, image.height) < MIN_IMAGE_SIDE) {
    throw new ImageTooSmallError(image);
  }
}

import {
  getFullFrame,
  getSquareCrop,
  type ImageSize,
  type Region,
} from '@/lib/classifier/crop';
import type { CropRect } from '@/lib/services/imageEditor';

function getRegion({ originX, originY, width, height }: CropRect): Region {
  return {
    centerX: originX + width / 2,
    centerY: originY + height / 2,
    width,
    height,
  };
}

/** Returns a square around the center of `crop`, with its side multiplied by `factor`. */
export function scaleCrop(
  crop: CropRect,
  factor: number,
  image: ImageSize
): CropRect {
  return getSquareCrop(getRegion(crop), factor, image);
}

export function getCenterSquare(image: ImageSize): CropRect {
  return scaleCrop(getFullFrame(image), 1, image);
}

export function centerCrop(
  crop: CropRect,
  centerX: number,
  centerY: number,
  image: ImageSize
): CropRect {
  return getSquareCrop({ ...getRegion(crop), centerX, centerY }, 1, image);
}

export function moveCrop(
  crop: CropRect,
  deltaX: number,
  deltaY: number,
  image: ImageSize
): CropRect {
  const { centerX, centerY } = getRegion(crop);
  return centerCrop(crop, centerX + deltaX, centerY + deltaY, image);
}

import { decode } from 'jpeg-js';

import type {
  CropRect,
  ImageEditor,
  ImageFile,
} from '@/lib/services/imageEditor';

export const CHANNEL_COUNT = 3;
export const JPEG_QUALITY = 0.9;

/** Decodes a JPEG of `size` by `size` pixels to row-major RGB bytes. */
export function decodeJpegToTensor(jpeg: Uint8Array, size: number): Uint8Array {
  const { width, height, data } = decode(jpeg, {
    useTArray: true,
    formatAsRGBA: false,
  });
  if (width !== size || height !== size) {
    throw new Error(`JPEG is ${width}x${height}, expected ${size}x${size}`);
  }
  return data;
}

/** Returns `crop` of `image` as RGB bytes, scaled to `size` by `size` pixels. */
export async function readPixels(
  imageEditor: ImageEditor,
  image: ImageFile,
  crop: CropRect,
  size: number
): Promise<Uint8Array> {
  const jpeg = await imageEditor.encodeJpeg(image, {
    crop,
    width: size,
    height: size,
    quality: JPEG_QUALITY,
  });
  return decodeJpegToTensor(jpeg, size);
}

/** Reflections that, combined, give the eight symmetries of a square. */
export interface Orientation {
  /** Swaps rows and columns, after the flips. */
  transpose?: boolean;
  flipX?: boolean;
  flipY?: boolean;
}

/** Returns a reoriented copy of `size` by `size` RGB pixels. */
export function orientPixels(
  pixels: Uint8Array,
  size: number,
  { transpose, flipX, flipY }: Orientation
): Uint8Array {
  const oriented = new Uint8Array(pixels.length);
  for (let row = 0; row < size; row++) {
    const y = flipY ? size - 1 - row : row;
    for (let column = 0; column < size; column++) {
      const x = flipX ? size - 1 - column : column;
      const source = (row * size + column) * CHANNEL_COUNT;
      const target = (transpose ? x * size + y : y * size + x) * CHANNEL_COUNT;
      oriented[target] = pixels[source];
      oriented[target + 1] = pixels[source + 1];
      oriented[target + 2] = pixels[source + 2];
    }
  }
  return oriented;
}

import { decode } from 'jpeg-js';

import type {
  CropRect,
  ImageEditor,
  ImageFile,
} from '@/lib/services/imageEditor';

export const CHANNEL_COUNT = 3;
const JPEG_QUALITY = 0.9;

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

/** Returns a left-to-right reflection of `size` by `size` RGB pixels. */
export function mirrorPixels(pixels: Uint8Array, size: number): Uint8Array {
  const mirrored = new Uint8Array(pixels.length);
  const rowLength = size * CHANNEL_COUNT;
  for (let rowStart = 0; rowStart < pixels.length; rowStart += rowLength) {
    for (let offset = 0; offset < rowLength; offset += CHANNEL_COUNT) {
      const source = rowStart + offset;
      const target = rowStart + rowLength - CHANNEL_COUNT - offset;
      mirrored[target] = pixels[source];
      mirrored[target + 1] = pixels[source + 1];
      mirrored[target + 2] = pixels[source + 2];
    }
  }
  return mirrored;
}

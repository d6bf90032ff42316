import { fileURLToPath } from 'node:url';
import sharp, { type Sharp } from 'sharp';

import type { ImageEditor } from '@/lib/services/imageEditor';

const NORMALIZED_JPEG_QUALITY = 90;

export function createJpegDataUri(bytes: Uint8Array): string {
  return `data:image/jpeg;base64,${Buffer.from(bytes).toString('base64')}`;
}

function openImage(uri: string): Sharp {
  if (uri.startsWith('data:')) {
    return sharp(Buffer.from(uri.slice(uri.indexOf(',') + 1), 'base64'));
  }
  return sharp(uri.startsWith('file:') ? fileURLToPath(uri) : uri);
}

/**
 * Reads a file path, a `file:` URL or a base64 `data:` URI. Normalized images
 * are `data:` URIs, so no photo is written to disk. The prebuilt sharp has no
 * HEVC decoder and rejects HEIC.
 */
export const sharpImageEditor: ImageEditor = {
  async normalizeImage(uri, maxSide) {
    const { data, info } = await openImage(uri)
      .autoOrient()
      .resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: NORMALIZED_JPEG_QUALITY })
      .toBuffer({ resolveWithObject: true });
    return {
      uri: createJpegDataUri(data),
      width: info.width,
      height: info.height,
    };
  },

  encodeJpeg(image, { crop, width, height, quality }) {
    return openImage(image.uri)
      .extract({
        left: crop.originX,
        top: crop.originY,
        width: crop.width,
        height: crop.height,
      })
      .resize(width, height, { fit: 'fill' })
      .jpeg({ quality: Math.round(quality * 100) })
      .toBuffer();
  },
};

import type { ImageEditor, JpegOptions } from '@/lib/services/imageEditor';
import { BRAND_COLORS } from '@/lib/theme/tokens';

async function decodeImage(uri: string): Promise<ImageBitmap> {
  const response = await fetch(uri);
  return createImageBitmap(await response.blob());
}

function renderJpeg(
  bitmap: ImageBitmap,
  { crop, width, height, quality }: JpegOptions
): Promise<Blob> {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  context.fillStyle = BRAND_COLORS['illustration-background'];
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(
    bitmap,
    crop.originX,
    crop.originY,
    crop.width,
    crop.height,
    0,
    0,
    width,
    height
  );
  bitmap.close();
  return canvas.convertToBlob({ type: 'image/jpeg', quality });
}

export const browserImageEditor: ImageEditor = {
  async normalizeImage(uri, maxSide) {
    const bitmap = await decodeImage(uri);
    const crop = {
      originX: 0,
      originY: 0,
      width: bitmap.width,
      height: bitmap.height,
    };
    const scale = Math.min(1, maxSide / Math.max(crop.width, crop.height));
    const width = Math.round(crop.width * scale);
    const height = Math.round(crop.height * scale);
    const jpeg = await renderJpeg(bitmap, {
      crop,
      width,
      height,
      quality: 0.92,
    });
    return { uri: URL.createObjectURL(jpeg), width, height };
  },

  async encodeJpeg(image, options) {
    const jpeg = await renderJpeg(await decodeImage(image.uri), options);
    return new Uint8Array(await jpeg.arrayBuffer());
  },
};

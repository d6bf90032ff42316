import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
} from 'expo-image-manipulator';

import type { ImageEditor, ImageFile } from '../imageEditor';

const NORMALIZED_QUALITY = 0.92;

async function saveJpeg(
  context: ImageManipulatorContext,
  quality: number
): Promise<ImageFile> {
  const rendered = await context.renderAsync();
  try {
    const { uri, width, height } = await rendered.saveAsync({
      format: SaveFormat.JPEG,
      compress: quality,
    });
    return { uri, width, height };
  } finally {
    rendered.release();
    context.release();
  }
}

export const deviceImageEditor: ImageEditor = {
  async normalizeImage(uri, maxSide) {
    // Downscaling at decode time keeps a 48-megapixel bitmap out of memory.
    const decoded = await Image.loadAsync(
      { uri },
      { maxWidth: maxSide, maxHeight: maxSide }
    );
    try {
      return await saveJpeg(
        ImageManipulator.manipulate(decoded),
        NORMALIZED_QUALITY
      );
    } finally {
      decoded.release();
    }
  },

  async encodeJpeg(image, { crop, width, height, quality }) {
    const context = ImageManipulator.manipulate(image.uri)
      .crop(crop)
      .resize({ width, height });
    const file = new File((await saveJpeg(context, quality)).uri);
    const bytes = await file.bytes();
    file.delete();
    return bytes;
  },
};

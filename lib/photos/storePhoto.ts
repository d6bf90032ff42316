import { v4 as createUuid } from 'uuid';

import { getFullFrame } from '@/lib/classifier/crop';
import { getPhotoPath, MAX_PHOTO_BYTE_COUNT, type PhotoFields } from '@/lib/domain/records/fields';
import type { ImageEditor, ImageFile } from '@/lib/services/imageEditor';
import type { Services } from '@/lib/services/services';

const JPEG_QUALITIES = [0.8, 0.6, 0.4, 0.2, 0.05];

async function encodeWithinLimit(imageEditor: ImageEditor, image: ImageFile): Promise<Uint8Array> {
  const { width, height } = image;
  for (const quality of JPEG_QUALITIES) {
    const jpeg = await imageEditor.encodeJpeg(image, { crop: getFullFrame(image), width, height, quality });
    if (jpeg.length <= MAX_PHOTO_BYTE_COUNT) return jpeg;
  }
  throw new Error(`A ${width}x${height} image exceeds ${MAX_PHOTO_BYTE_COUNT} bytes at every quality`);
}

/** Copies `image` into durable storage under a new key, and returns the fields for its record. */
export async function storePhoto(
  { files, imageEditor }: Pick<Services, 'files' | 'imageEditor'>,
  image: ImageFile
): Promise<PhotoFields> {
  const photoRemoteKey = createUuid();
  const photoUri = getPhotoPath(photoRemoteKey);
  await files.writeFile(photoUri, await encodeWithinLimit(imageEditor, image));
  return { photoUri, photoRemoteKey };
}

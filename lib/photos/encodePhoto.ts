import { getFullFrame } from '@/lib/classifier/crop';
import { MAX_PHOTO_BYTE_COUNT } from '@/lib/domain/records/fields';
import type {
  CropRect,
  ImageEditor,
  ImageFile,
} from '@/lib/services/imageEditor';

const JPEG_QUALITIES = [0.8, 0.6, 0.4, 0.2, 0.05];

/** Encodes `crop` of `image` at the highest quality that fits in `MAX_PHOTO_BYTE_COUNT`. */
export async function encodePhoto(
  imageEditor: ImageEditor,
  image: ImageFile,
  crop: CropRect = getFullFrame(image)
): Promise<Uint8Array> {
  const { width, height } = crop;
  for (const quality of JPEG_QUALITIES) {
    const jpeg = await imageEditor.encodeJpeg(image, {
      crop,
      width,
      height,
      quality,
    });
    if (jpeg.length <= MAX_PHOTO_BYTE_COUNT) return jpeg;
  }
  throw new Error(
    `A ${width}x${height} image exceeds ${MAX_PHOTO_BYTE_COUNT} bytes at every quality`
  );
}

import { HttpsError } from 'firebase-functions/https';

import {
  MAX_PHOTO_BYTE_COUNT,
  MAX_PHOTO_SIDE_PX,
} from '@/lib/domain/records/fields';

function rejectPhoto(reason: string): never {
  throw new HttpsError('invalid-argument', `jpegBase64 ${reason}`);
}

/** Throws `invalid-argument` unless `jpeg` is a JPEG within the size limits. */
export async function validatePhoto(jpeg: Buffer): Promise<void> {
  if (jpeg.length > MAX_PHOTO_BYTE_COUNT) {
    rejectPhoto(`decodes to more than ${MAX_PHOTO_BYTE_COUNT} bytes`);
  }
  // A static import would slow the start of every other function.
  const { default: sharp } = await import('sharp');
  const metadata = await sharp(jpeg)
    .metadata()
    .catch(() => null);
  if (metadata?.format !== 'jpeg') rejectPhoto('is not a JPEG');
  if (Math.max(metadata.width, metadata.height) > MAX_PHOTO_SIDE_PX) {
    rejectPhoto(`has a side longer than ${MAX_PHOTO_SIDE_PX} pixels`);
  }
}

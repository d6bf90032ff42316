import { assertImageSize, MAX_IMAGE_SIDE } from '@/lib/classifier/imageSize';
import {
  parsePhotoMetadata,
  type PhotoMetadata,
} from '@/lib/domain/photoMetadata';
import type { PickedPhoto } from '@/lib/services/gallery';
import type { ImageEditor, ImageFile } from '@/lib/services/imageEditor';

export interface ImportedPhoto {
  image: ImageFile;
  /** Null for a photo from the in-app camera, which was taken here and now. */
  metadata: PhotoMetadata | null;
}

/** Rejects when the file is not an image, or with `ImageTooSmallError`. */
export async function importPhoto(
  imageEditor: ImageEditor,
  { uri, exif }: PickedPhoto
): Promise<ImportedPhoto> {
  const image = await imageEditor.normalizeImage(uri, MAX_IMAGE_SIDE);
  assertImageSize(image);
  return { image, metadata: exif && parsePhotoMetadata(exif) };
}

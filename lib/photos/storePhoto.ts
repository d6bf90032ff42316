import { v4 as createUuid } from 'uuid';

import { getPhotoPath, type PhotoFields } from '@/lib/domain/records/fields';
import type { ImageFile } from '@/lib/services/imageEditor';
import type { Services } from '@/lib/services/services';
import { StorageWriteError } from '@/lib/storage/commitChanges';

import { encodePhoto } from './encodePhoto';

/** Copies `image` into durable storage under a new key, and returns the fields for its record. */
export async function storePhoto(
  { files, imageEditor }: Pick<Services, 'files' | 'imageEditor'>,
  image: ImageFile
): Promise<PhotoFields> {
  const photoRemoteKey = createUuid();
  const photoUri = getPhotoPath(photoRemoteKey);
  const jpeg = await encodePhoto(imageEditor, image);
  await files.writeFile(photoUri, jpeg).catch((error: unknown) => {
    throw new StorageWriteError(error);
  });
  return { photoUri, photoRemoteKey };
}

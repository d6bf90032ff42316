import { getPhotoPath } from '@/lib/domain/records/fields';

import type { SyncServices } from './syncContext';

/** Resolves to the URI of the local file, or null when neither the device nor the server has the photo. */
export async function resolvePhotoUri(
  { files, mediaStore }: Pick<SyncServices, 'files' | 'mediaStore'>,
  photoKey: string,
  canDownload: () => boolean
): Promise<string | null> {
  const path = getPhotoPath(photoKey);
  const localUri = await files.getFileUri(path);
  if (localUri !== null || !canDownload()) return localUri;

  const jpeg = await mediaStore.get(photoKey);
  // The account may have been deleted from this device during the download.
  if (jpeg === null || !canDownload()) return null;
  await files.writeFile(path, jpeg);
  return files.getFileUri(path);
}

import { getPhotoPath } from '@/lib/domain/records/fields';
import type { StorageServices } from '@/lib/storage/commitChanges';
import { KEYS_PER_READ } from '@/lib/storage/loadPartition';

/** Matches a photo key wherever a record or a draft of any shape stores it. */
const ID_PATTERN = /[\w-]+/g;

/** Deletes each photo file whose key is in no stored value. */
export async function deleteUnreferencedPhotos({
  files,
  storage,
}: StorageServices): Promise<void> {
  const unreferencedPaths = new Set(await files.listFiles('photos'));
  if (unreferencedPaths.size === 0) return;

  const storageKeys = await storage.getAllKeys();
  for (let index = 0; index < storageKeys.length; index += KEYS_PER_READ) {
    const items = await storage.multiGet(
      storageKeys.slice(index, index + KEYS_PER_READ)
    );
    const ids = items.flatMap(([, value]) => value?.match(ID_PATTERN) ?? []);
    for (const id of ids) unreferencedPaths.delete(getPhotoPath(id));
  }

  for (const path of unreferencedPaths) await files.deleteFile(path);
}

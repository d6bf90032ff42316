import { getPhotoPath } from '@/lib/domain/records/fields';
import type { StorageServices } from '@/lib/storage/commitChanges';
import { KEYS_PER_READ } from '@/lib/storage/loadPartition';
import type { Partition } from '@/lib/storage/partition';

/** Matches a photo key wherever a record or a draft of any shape stores it. */
const ID_PATTERN = /[\w-]+/g;

/**
 * Deletes each photo file whose key is in no stored value of any owner. Storage
 * is searched only for the files that `openPartition` does not refer to.
 */
export async function deleteUnreferencedPhotos(
  { files, storage }: StorageServices,
  openPartition: Partition
): Promise<void> {
  const unreferencedPaths = new Set(await files.listFiles('photos'));
  function keepPaths(paths: string[]): void {
    for (const path of paths) unreferencedPaths.delete(path);
  }

  keepPaths(openPartition.listPhotoPaths());
  if (unreferencedPaths.size === 0) return;

  // Drafts sort before records, so the photo of a draft ends the search early.
  const unreadKeys = [...(await storage.getAllKeys())].sort();
  while (unreadKeys.length > 0 && unreferencedPaths.size > 0) {
    const items = await storage.multiGet(unreadKeys.splice(0, KEYS_PER_READ));
    const ids = items.flatMap(([, value]) => value?.match(ID_PATTERN) ?? []);
    keepPaths(ids.map(getPhotoPath));
  }

  // A draft may have been saved as a record during the search.
  keepPaths(openPartition.listPhotoPaths());
  for (const path of unreferencedPaths) await files.deleteFile(path);
}

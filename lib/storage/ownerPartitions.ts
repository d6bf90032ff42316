import type { KeyValueStorage } from '@/lib/services/keyValueStorage';

import { commitChanges, type StorageServices } from './commitChanges';
import { ensureFormatVersion } from './formatVersion';
import { listOwnerKeys, loadPartition } from './loadPartition';
import type { Partition } from './partition';
import { createWriteChanges } from './recordChanges';
import { getDraftKey, getKeySegments, LOCAL_OWNER_ID } from './storageKeys';

const ADOPTED_SECTIONS = ['records', 'photoTasks', 'drafts'];

/** A local draft was written after the last sign-out, so it replaces the account's older one. */
async function copyDrafts(
  storage: KeyValueStorage,
  localKeys: string[],
  ownerId: string
): Promise<void> {
  for (const key of localKeys) {
    const [section, draftName] = getKeySegments(key);
    if (section !== 'drafts') continue;
    const json = await storage.getItem(key);
    if (json !== null)
      await storage.setItem(getDraftKey(ownerId, draftName), json);
  }
}

/** Copies before it removes, so an interrupted adoption completes on the next load. */
async function adoptLocalRecords(
  services: StorageServices,
  partition: Partition
): Promise<void> {
  const { storage } = services;
  const localKeys = await listOwnerKeys(storage, LOCAL_OWNER_ID);
  const adoptedKeys = localKeys.filter((key) =>
    ADOPTED_SECTIONS.includes(getKeySegments(key)[0])
  );
  if (adoptedKeys.length === 0) return;

  const { pendingQueue } = await loadPartition(storage, LOCAL_OWNER_ID);
  const changes = pendingQueue.listItems().flatMap(({ collection, record }) => {
    const existing = partition.getVersion({ collection, id: record.id });
    if (existing && existing.updatedAt >= record.updatedAt) return [];
    const version = { ...record, userId: partition.ownerId };
    return createWriteChanges(partition, collection, version);
  });
  await commitChanges(services, partition, changes);
  await copyDrafts(storage, adoptedKeys, partition.ownerId);
  await storage.multiRemove(adoptedKeys);
}

/** Loads the partition of `ownerId`. An account also takes over the local records and drafts. */
export async function openPartition(
  services: StorageServices,
  ownerId: string
): Promise<Partition> {
  await ensureFormatVersion(services.storage);
  const partition = await loadPartition(services.storage, ownerId);
  if (ownerId !== LOCAL_OWNER_ID) await adoptLocalRecords(services, partition);
  return partition;
}

/** Deletes the photo files and every storage key of `ownerId` from this device. */
export async function wipePartition(
  { storage, files }: StorageServices,
  ownerId: string
): Promise<void> {
  const partition = await loadPartition(storage, ownerId);
  for (const path of partition.listPhotoPaths()) await files.deleteFile(path);
  await storage.multiRemove(await listOwnerKeys(storage, ownerId));
}

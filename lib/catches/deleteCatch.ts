import type { KeyValueStorage } from '@/lib/services/keyValueStorage';
import { getDraftKey } from '@/lib/storage/storageKeys';
import type { RecordStore } from '@/lib/store/recordStoreTypes';

import { getCatchDraftName } from './catchDraft';

/** Deletes a catch with its photo and its draft. */
export async function deleteCatch(
  storage: KeyValueStorage,
  records: RecordStore,
  catchId: string
): Promise<void> {
  const { partition, deleteRecord } = records.getState();
  await deleteRecord('catches', catchId);
  await storage.removeItem(
    getDraftKey(partition.ownerId, getCatchDraftName(catchId))
  );
}

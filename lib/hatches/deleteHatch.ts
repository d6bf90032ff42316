import { listHatchMatches } from '@/lib/domain/journal/hatchMatches';
import type { Hatch } from '@/lib/domain/records/hatch';
import type { KeyValueStorage } from '@/lib/services/keyValueStorage';
import { getDraftKey } from '@/lib/storage/storageKeys';
import type { RecordStore } from '@/lib/store/recordStoreTypes';

import { getHatchDraftName } from './hatchDraft';

/** Deletes `hatch` with its matches, its draft and its identification, which holds the photo. */
export async function deleteHatch(
  storage: KeyValueStorage,
  records: RecordStore,
  hatch: Hatch
): Promise<void> {
  const { partition, deleteRecords } = records.getState();
  const matches = listHatchMatches(partition.listRecords('matches'), hatch.id);

  await deleteRecords([
    { collection: 'hatches', id: hatch.id },
    { collection: 'identifications', id: hatch.identificationId },
    ...matches.map(({ id }) => ({ collection: 'matches' as const, id })),
  ]);
  await storage.removeItem(
    getDraftKey(partition.ownerId, getHatchDraftName(hatch.id))
  );
}

import { useStore } from 'zustand';

import type { CollectionName } from '@/lib/domain/records/collections';
import type { StoredRecord } from '@/lib/storage/storedValues';
import type { LoadStatus, RecordActions } from '@/lib/store/recordStoreTypes';

import { useStores } from './useAppContext';

/** Returns the unsorted records of `collection`; the same array until one of them changes. */
export function useRecords<Name extends CollectionName>(
  collection: Name
): readonly StoredRecord<Name>[] {
  return useStore(useStores().records, ({ partition }) =>
    partition.listRecords(collection)
  );
}

/** Returns undefined while records load, and for a deleted or unknown `id`. */
export function useRecord<Name extends CollectionName>(
  collection: Name,
  id: string | null | undefined
): StoredRecord<Name> | undefined {
  return useStore(useStores().records, ({ partition }) =>
    id ? partition.getRecord(collection, id) : undefined
  );
}

export function useRecordsStatus(): {
  status: LoadStatus;
  retryLoad: () => void;
} {
  const { records } = useStores();
  const status = useStore(records, (state) => state.status);

  function retryLoad(): void {
    const { openOwner, partition } = records.getState();
    void openOwner(partition.ownerId);
  }

  return { status, retryLoad };
}

export function useRecordActions(): RecordActions {
  return useStores().records.getInitialState();
}

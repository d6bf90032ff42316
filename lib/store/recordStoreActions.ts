import type { Clock } from '@/lib/services/clock';
import {
  createAutomaticChanges,
  createDeleteChanges,
  createSaveChanges,
} from '@/lib/storage/recordChanges';

import type { RecordActions, RunTransaction } from './recordStoreTypes';

export function createRecordActions(
  runTransaction: RunTransaction,
  clock: Clock
): RecordActions {
  return {
    saveRecord: (collection, fields) =>
      runTransaction((partition) =>
        createSaveChanges(partition, { collection, fields }, clock.getNow())
      ),
    saveRecords: (inputs) =>
      runTransaction((partition) =>
        inputs.flatMap((input) =>
          createSaveChanges(partition, input, clock.getNow())
        )
      ),
    deleteRecord: (collection, id) =>
      runTransaction((partition) =>
        createDeleteChanges(partition, { collection, id }, clock.getNow())
      ),
    deleteRecords: (references) =>
      runTransaction((partition) =>
        references.flatMap((reference) =>
          createDeleteChanges(partition, reference, clock.getNow())
        )
      ),
    applyAutomaticWrite: (collection, id, createPatch) =>
      runTransaction((partition) =>
        createAutomaticChanges(partition, collection, id, createPatch)
      ),
  };
}

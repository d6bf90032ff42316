import { serverTimestamp } from 'firebase/firestore';

import { SAMPLE_RECORDS, SAMPLE_TIME } from './sampleRecords';

export const OWNER_ID = 'owner';

function createBaseFields(id) {
  return {
    id,
    userId: OWNER_ID,
    updatedAt: SAMPLE_TIME,
    syncedAt: serverTimestamp(),
  };
}

export function createRecordDocument(collection, id) {
  return {
    ...SAMPLE_RECORDS[collection],
    ...createBaseFields(id),
    deletedAt: null,
  };
}

export function createTombstoneDocument(id) {
  return {
    ...createBaseFields(id),
    updatedAt: SAMPLE_TIME + 1,
    deletedAt: SAMPLE_TIME + 1,
  };
}

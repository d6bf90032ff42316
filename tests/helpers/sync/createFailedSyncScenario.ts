import { requestTestUser } from '@/dev/scenario';
import { getOwnerKey } from '@/lib/storage/storageKeys';

import {
  createPhotoFields,
  SAMPLE_RECORDS,
  SAMPLE_TIME,
} from './sampleRecords';

/** A user with a water that the server refused, and a catch whose photo exhausted its retries. */
export async function createFailedSyncScenario(
  waterName = SAMPLE_RECORDS.waterBodies.name
) {
  const login = await requestTestUser('subscriber');
  const { userId } = login.account;
  const baseFields = { userId, updatedAt: SAMPLE_TIME, deletedAt: null };

  return {
    login,
    storedValues: {
      [getOwnerKey(userId, 'records/waterBodies/water-1')]: {
        ...SAMPLE_RECORDS.waterBodies,
        ...baseFields,
        name: waterName,
        syncState: 'failed',
      },
      [getOwnerKey(userId, 'records/catches/catch-1')]: {
        ...SAMPLE_RECORDS.catches,
        ...baseFields,
        ...createPhotoFields('photo-1'),
        syncState: 'synced',
      },
      [getOwnerKey(userId, 'photoTasks/photo-1')]: {
        photoKey: 'photo-1',
        operation: 'upload',
        reference: { collection: 'catches', id: 'catch-1' },
        attemptCount: 6,
        lastAttemptAt: SAMPLE_TIME,
        failure: 'unreachable',
      },
    },
  };
}

import type { CollectionName } from '@/lib/domain/records/collections';

import type { Change } from './commitChanges';
import {
  getPhotoKey,
  type PhotoTask,
  type RecordVersion,
} from './storedValues';

export const NO_ATTEMPTS = {
  attemptCount: 0,
  lastAttemptAt: null,
  failure: null,
};

/** Queues `operation` for the photo of `version`, unless `otherVersion` has the same photo. */
export function createPhotoChanges(
  operation: PhotoTask['operation'],
  collection: CollectionName,
  version: RecordVersion | undefined,
  otherVersion: RecordVersion | undefined
): Change[] {
  const photoKey = getPhotoKey(version);
  if (!version || !photoKey || photoKey === getPhotoKey(otherVersion))
    return [];
  const task: PhotoTask = {
    photoKey,
    operation,
    reference: { collection, id: version.id },
    ...NO_ATTEMPTS,
  };
  return [{ type: 'setPhotoTask', task }];
}

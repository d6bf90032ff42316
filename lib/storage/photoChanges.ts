import type { CollectionName } from '@/lib/domain/records/collections';

import type { Change } from './commitChanges';
import {
  getPhotoKey,
  type PhotoTask,
  type RecordVersion,
} from './storedValues';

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
    collection,
    recordId: version.id,
    attemptCount: 0,
    failure: null,
  };
  return [{ type: 'setPhotoTask', task }];
}

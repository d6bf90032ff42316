import { getPhotoPath } from '@/lib/domain/records/fields';
import type { Change } from '@/lib/storage/commitChanges';
import type { Partition } from '@/lib/storage/partition';
import { getPhotoKey, type PhotoTask } from '@/lib/storage/storedValues';

import type { SyncContext } from './syncContext';
import { classifyFailure, getBackoffMs } from './syncFailure';

const MAX_UPLOAD_RETRY_COUNT = 5;

function getRemainingBackoffMs(task: PhotoTask, now: number): number {
  if (task.lastAttemptAt === null) return 0;
  // The absolute value keeps a clock that was set back from postponing the task.
  const elapsedMs = Math.abs(now - task.lastAttemptAt);
  return Math.max(getBackoffMs(task.attemptCount) - elapsedMs, 0);
}

/** A removal waits for its record, which may still lose to a version that has the photo. */
function listRunnableTasks(partition: Partition): PhotoTask[] {
  return partition
    .listPhotoTasks()
    .filter((task) =>
      task.operation === 'upload'
        ? task.failure === null
        : partition.getVersion(task.reference)?.syncState === 'synced'
    );
}

async function uploadPhoto(
  context: SyncContext,
  { photoKey }: PhotoTask
): Promise<void> {
  const jpeg = await context.files.readFile(getPhotoPath(photoKey));
  if (!context.isActive()) throw new Error(`Upload of ${photoKey} was aborted`);
  // The file is missing when an edit restored a record whose photo this device never downloaded.
  if (jpeg === null) await context.mediaStore.restore(photoKey);
  else await context.mediaStore.put(photoKey, jpeg);
}

async function removePhoto(
  { partition, files, mediaStore }: SyncContext,
  { photoKey, reference }: PhotoTask
): Promise<void> {
  if (getPhotoKey(partition.getVersion(reference)) === photoKey) return;
  await mediaStore.remove(photoKey);
  await files.deleteFile(getPhotoPath(photoKey));
}

function countFailedAttempt(
  task: PhotoTask,
  error: unknown,
  now: number
): PhotoTask {
  const isExhausted =
    task.operation === 'upload' && task.attemptCount >= MAX_UPLOAD_RETRY_COUNT;
  return {
    ...task,
    attemptCount: task.attemptCount + 1,
    lastAttemptAt: now,
    failure: isExhausted ? classifyFailure(error) : null,
  };
}

/** Resolves to the changes that record the outcome of one attempt. */
async function attemptTask(
  context: SyncContext,
  task: PhotoTask
): Promise<Change[]> {
  try {
    if (task.operation === 'upload') await uploadPhoto(context, task);
    else await removePhoto(context, task);
    return [{ type: 'deletePhotoTask', task }];
  } catch (error) {
    // An attempt that lost its connection does not count.
    if (!context.isActive()) return [];
    const now = context.clock.getNow();
    return [
      { type: 'setPhotoTask', task: countFailedAttempt(task, error, now) },
    ];
  }
}

/** Attempts each photo task that is due, one at a time. */
export async function syncPhotos(context: SyncContext): Promise<void> {
  const { partition, clock } = context;
  // A save or deletion can replace a task while an attempt is in flight.
  const isCurrent = (task: PhotoTask): boolean =>
    partition.getPhotoTask(task.photoKey) === task;

  for (const task of listRunnableTasks(partition)) {
    const isDue = getRemainingBackoffMs(task, clock.getNow()) === 0;
    if (!isDue || !isCurrent(task) || !context.isActive()) continue;
    const changes = await attemptTask(context, task);
    await context.runTransaction(() => (isCurrent(task) ? changes : []));
  }
}

/** Returns the time until the next photo task is due, or null when there is none. */
export function getPhotoRetryDelayMs({
  partition,
  clock,
}: SyncContext): number | null {
  const now = clock.getNow();
  const delaysMs = listRunnableTasks(partition).map((task) =>
    getRemainingBackoffMs(task, now)
  );
  return delaysMs.length === 0 ? null : Math.min(...delaysMs);
}

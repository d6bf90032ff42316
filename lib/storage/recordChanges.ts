import {
  RECORD_SCHEMAS,
  type CollectionName,
  type RecordReference,
  type UserRecord,
} from '@/lib/domain/records/collections';

import type { Change } from './commitChanges';
import type { Partition } from './partition';
import { createPhotoChanges } from './photoChanges';
import { LOCAL_OWNER_ID } from './storageKeys';
import type { RecordVersion, SyncState } from './storedValues';

/**
 * An automatic write adds 1 to `updatedAt`. An edit adds at least this much,
 * so it wins over concurrent automatic writes even on a device with a slow clock.
 */
const MIN_EDIT_INCREMENT_MS = 100;

/** The fields that a feature supplies; the store sets the others. */
export type RecordFields<Name extends CollectionName> = Omit<
  UserRecord<Name>,
  'userId' | 'updatedAt' | 'deletedAt'
>;

export type RecordInput<Names extends CollectionName = CollectionName> = {
  [Name in Names]: { collection: Name; fields: RecordFields<Name> };
}[Names];

/** Returns the fields to change in `record`, or null to write nothing. */
export type PatchFactory<Name extends CollectionName> = (
  record: UserRecord<Name>
) => Partial<RecordFields<Name>> | null;

function getEditTime(previous: RecordVersion | undefined, now: number): number {
  return previous
    ? Math.max(now, previous.updatedAt + MIN_EDIT_INCREMENT_MS)
    : now;
}

function getInitialSyncState({ userId, deletedAt }: RecordVersion): SyncState {
  if (userId !== LOCAL_OWNER_ID) return 'pending';
  // The server has no copy of a local record, so its deletion needs no push.
  return deletedAt === null ? 'local' : 'synced';
}

/** Returns the changes that store `version` as written on this device. */
export function createWriteChanges(
  partition: Partition,
  collection: CollectionName,
  version: RecordVersion
): Change[] {
  const previous = partition.getVersion({ collection, id: version.id });
  const record = { ...version, syncState: getInitialSyncState(version) };
  return [
    ...createPhotoChanges('upload', collection, version, previous),
    ...createPhotoChanges('remove', collection, previous, version),
    { type: 'setRecord', collection, record },
  ];
}

export function createSaveChanges<Name extends CollectionName>(
  partition: Partition,
  { collection, fields }: RecordInput<Name>,
  now: number
): Change[] {
  const version = RECORD_SCHEMAS[collection].parse({
    ...fields,
    userId: partition.ownerId,
    updatedAt: now,
    deletedAt: null,
  });
  const previous = partition.getVersion({ collection, id: version.id });
  const updatedAt = getEditTime(previous, now);
  return createWriteChanges(partition, collection, { ...version, updatedAt });
}

export function createDeleteChanges(
  partition: Partition,
  { collection, id }: RecordReference,
  now: number
): Change[] {
  const previous = partition.getRecord(collection, id);
  if (!previous) return [];
  return createWriteChanges(partition, collection, {
    id,
    userId: partition.ownerId,
    updatedAt: getEditTime(previous, now),
    deletedAt: now,
  });
}

export function createAutomaticChanges<Name extends CollectionName>(
  partition: Partition,
  collection: Name,
  id: string,
  createPatch: PatchFactory<Name>
): Change[] {
  const previous = partition.getRecord(collection, id);
  const patch = previous && createPatch(previous);
  if (!previous || !patch) return [];
  const version = RECORD_SCHEMAS[collection].parse({
    ...previous,
    ...patch,
    updatedAt: previous.updatedAt + 1,
  });
  return createWriteChanges(partition, collection, version);
}

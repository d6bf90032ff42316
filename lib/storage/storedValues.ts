import { z } from 'zod';

import {
  collectionNameSchema,
  RECORD_SCHEMAS,
  type CollectionName,
  type UserRecord,
} from '@/lib/domain/records/collections';
import {
  idSchema,
  tombstoneSchema,
  type Tombstone,
} from '@/lib/domain/records/fields';
import { instantSchema } from '@/lib/domain/time';

export const syncStateSchema = z.enum(['local', 'pending', 'synced', 'failed']);
export type SyncState = z.infer<typeof syncStateSchema>;

/** One version of a record, as the device and the server exchange it. */
export type RecordVersion = UserRecord<CollectionName> | Tombstone;

export type StoredVersion = RecordVersion & { syncState: SyncState };

/** A record on this device that is not deleted. */
export type StoredRecord<Name extends CollectionName> = UserRecord<Name> & {
  syncState: SyncState;
};

export interface RecordEntry {
  collection: CollectionName;
  record: StoredVersion;
}

const syncFailureSchema = z.enum(['unreachable', 'refused', 'storage']);
export type SyncFailure = z.infer<typeof syncFailureSchema>;

/** A `MediaStore` operation that has not succeeded yet. */
export const photoTaskSchema = z.object({
  photoKey: idSchema,
  operation: z.enum(['upload', 'remove']),
  /** The record that has, or had, the photo. */
  reference: z.object({ collection: collectionNameSchema, id: idSchema }),
  attemptCount: z.int().min(0),
  lastAttemptAt: instantSchema.nullable(),
  /** Null until the automatic retries are exhausted. */
  failure: syncFailureSchema.nullable(),
});
export type PhotoTask = z.infer<typeof photoTaskSchema>;

/** The `syncedAt` timestamp and the ID of the last pulled document of a collection. */
export const pullCursorSchema = z.object({
  seconds: z.int(),
  nanoseconds: z.int(),
  id: z.string(),
});
export type PullCursor = z.infer<typeof pullCursorSchema>;

/** Returns null when `fields` is neither a record of `collection` nor a tombstone. */
export function parseRecordVersion(
  collection: CollectionName,
  fields: Record<string, unknown>
): RecordVersion | null {
  const schema =
    fields.deletedAt === null ? RECORD_SCHEMAS[collection] : tombstoneSchema;
  return schema.safeParse(fields).data ?? null;
}

export function getPhotoKey(record: RecordVersion | undefined): string | null {
  return record && 'photoRemoteKey' in record ? record.photoRemoteKey : null;
}

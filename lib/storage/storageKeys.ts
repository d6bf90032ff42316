import type { RecordReference } from '@/lib/domain/records/collections';

/** The owner of the records that are saved while no user is signed in. */
export const LOCAL_OWNER_ID = 'local';

/** Returns a storage key in the partition of `ownerId`, which `wipePartition` removes. */
export function getOwnerKey(ownerId: string, ...segments: string[]): string {
  return `users/${ownerId}/${segments.join('/')}`;
}

export function getDraftKey(ownerId: string, draftName: string): string {
  return getOwnerKey(ownerId, 'drafts', draftName);
}

/** Returns the `segments` that `getOwnerKey` joined into `ownerKey`. */
export function getKeySegments(ownerKey: string): string[] {
  return ownerKey.split('/').slice(2);
}

export function getRecordPath({ collection, id }: RecordReference): string {
  return `${collection}/${id}`;
}

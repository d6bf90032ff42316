import type {
  CollectionName,
  RecordReference,
} from '@/lib/domain/records/collections';
import type { PullCursor, RecordEntry } from '@/lib/storage/storedValues';

export const PULL_PAGE_SIZE = 200;

/** The fields of a server document, not yet validated. */
export type RemoteFields = Record<string, unknown>;

export interface RemoteChange {
  fields: RemoteFields;
  cursor: PullCursor;
}

/** The server's copy of each user's records. A rejected write may still have been committed. */
export interface RemoteRecords {
  /** Writes all of `entries` or none. The server refuses a version that is not newer than its own. */
  writeRecords(userId: string, entries: readonly RecordEntry[]): Promise<void>;
  readRecord(
    userId: string,
    reference: RecordReference
  ): Promise<RemoteFields | null>;
  /** Resolves to the next `PULL_PAGE_SIZE` documents after `cursor`, in write order. */
  readChanges(
    userId: string,
    collection: CollectionName,
    cursor: PullCursor | undefined
  ): Promise<RemoteChange[]>;
}

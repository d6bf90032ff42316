import {
  collection as getCollection,
  doc,
  documentId,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  serverTimestamp,
  startAfter,
  Timestamp,
  writeBatch,
  type CollectionReference,
  type Firestore,
  type QueryConstraint,
  type QueryDocumentSnapshot,
} from 'firebase/firestore/lite';

import type { CollectionName } from '@/lib/domain/records/collections';
import type { PullCursor } from '@/lib/storage/storedValues';
import {
  PULL_PAGE_SIZE,
  type RemoteChange,
  type RemoteRecords,
} from '@/lib/sync/remoteRecords';

import { withTimeout } from './client';

function createPageConstraints(
  cursor: PullCursor | undefined
): QueryConstraint[] {
  const firstPage = [
    orderBy('syncedAt'),
    orderBy(documentId()),
    limit(PULL_PAGE_SIZE),
  ];
  if (!cursor) return firstPage;
  const syncedAt = new Timestamp(cursor.seconds, cursor.nanoseconds);
  return [...firstPage, startAfter(syncedAt, cursor.id)];
}

function convertSnapshot(snapshot: QueryDocumentSnapshot): RemoteChange {
  const { syncedAt, ...fields } = snapshot.data();
  const { seconds, nanoseconds }: Timestamp = syncedAt;
  return { fields, cursor: { seconds, nanoseconds, id: snapshot.id } };
}

export function createRemoteRecords(firestore: Firestore): RemoteRecords {
  function getUserCollection(
    userId: string,
    collection: CollectionName
  ): CollectionReference {
    return getCollection(firestore, 'users', userId, collection);
  }

  return {
    async writeRecords(userId, entries) {
      const batch = writeBatch(firestore);
      for (const { collection, record } of entries) {
        const { syncState, ...fields } = record;
        batch.set(doc(getUserCollection(userId, collection), record.id), {
          ...fields,
          syncedAt: serverTimestamp(),
        });
      }
      await withTimeout(batch.commit());
    },
    async readRecord(userId, { collection, id }) {
      const reference = doc(getUserCollection(userId, collection), id);
      const snapshot = await withTimeout(getDoc(reference));
      return snapshot.data() ?? null;
    },
    async readChanges(userId, collection, cursor) {
      const page = query(
        getUserCollection(userId, collection),
        ...createPageConstraints(cursor)
      );
      const { docs } = await withTimeout(getDocs(page));
      return docs.map(convertSnapshot);
    },
  };
}

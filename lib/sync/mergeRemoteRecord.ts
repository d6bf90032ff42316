import type { RecordReference } from '@/lib/domain/records/collections';
import type { Change } from '@/lib/storage/commitChanges';
import type { Partition } from '@/lib/storage/partition';
import { createPhotoChanges } from '@/lib/storage/photoChanges';
import { parseRecordVersion } from '@/lib/storage/storedValues';

import type { RemoteFields } from './remoteRecords';

/** An identification is deleted only with its hatch, so a hatch that remains has won over that deletion. */
function isNeededByHatch(
  partition: Partition,
  { collection, id }: RecordReference
): boolean {
  return (
    collection === 'identifications' &&
    partition.getRecord('hatches', id) !== undefined
  );
}

/** Last write wins: the greater `updatedAt`, or the server's copy in a tie. */
export function mergeRemoteRecord(
  partition: Partition,
  reference: RecordReference,
  fields: RemoteFields
): Change[] {
  const { collection } = reference;
  const remote = parseRecordVersion(collection, fields);
  if (!remote) return [{ type: 'quarantine', reference, value: fields }];

  const local = partition.getVersion(reference);
  if (local?.syncState === 'synced' && local.updatedAt >= remote.updatedAt) {
    return [];
  }
  if (local && local.updatedAt > remote.updatedAt) {
    // The device that wrote `remote` may have removed the photo of `local`.
    return createPhotoChanges('upload', collection, local, remote);
  }
  const isDeletion = local?.deletedAt === null && remote.deletedAt !== null;
  if (isDeletion && isNeededByHatch(partition, reference)) {
    const updatedAt = remote.updatedAt + 1;
    return [
      ...createPhotoChanges('upload', collection, local, remote),
      {
        type: 'setRecord',
        collection,
        record: { ...local, updatedAt, syncState: 'pending' },
      },
    ];
  }
  return [
    ...createPhotoChanges('remove', collection, local, remote),
    {
      type: 'setRecord',
      collection,
      record: { ...remote, syncState: 'synced' },
    },
  ];
}

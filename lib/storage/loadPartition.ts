import {
  collectionNameSchema,
  type RecordReference,
} from '@/lib/domain/records/collections';
import type { KeyValueStorage } from '@/lib/services/keyValueStorage';

import { applyChange, type Change } from './commitChanges';
import { Partition } from './partition';
import { getKeySegments, getOwnerKey, getRecordPath } from './storageKeys';
import {
  parseRecordVersion,
  photoTaskSchema,
  pullCursorSchema,
  syncStateSchema,
} from './storedValues';

/** The JavaScript thread handles input between two reads. */
export const KEYS_PER_READ = 200;

export async function listOwnerKeys(
  storage: KeyValueStorage,
  ownerId: string
): Promise<string[]> {
  const prefix = getOwnerKey(ownerId);
  const keys = await storage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix));
}

/** Returns an empty object, which no schema accepts, for malformed `json`. */
function parseFields(json: string): Record<string, unknown> {
  try {
    return JSON.parse(json) ?? {};
  } catch {
    return {};
  }
}

function decodeRecord(reference: RecordReference, json: string): Change {
  const { collection } = reference;
  const fields = parseFields(json);
  const version = parseRecordVersion(collection, fields);
  const syncState = syncStateSchema.safeParse(fields.syncState).data;
  // A property added after a spread can give each record its own hidden class, which slows every scan.
  return version && syncState
    ? { type: 'setRecord', collection, record: { syncState, ...version } }
    : { type: 'quarantine', reference, value: json };
}

/** Returns null for a key of another module, and for a corrupt cursor or photo task. */
function decodeItem(key: string, json: string): Change | null {
  const [section, name, id] = getKeySegments(key);
  if (section === 'photoTasks') {
    const task = photoTaskSchema.safeParse(parseFields(json)).data;
    return task ? { type: 'setPhotoTask', task } : null;
  }
  const collection = collectionNameSchema.safeParse(name).data;
  if (!collection) return null;
  switch (section) {
    case 'records':
      return decodeRecord({ collection, id }, json);
    case 'quarantine':
      return { type: 'quarantine', reference: { collection, id }, value: json };
    case 'cursors': {
      const cursor = pullCursorSchema.safeParse(parseFields(json)).data;
      return cursor ? { type: 'setCursor', collection, cursor } : null;
    }
    default:
      return null;
  }
}

/** Also resets the collection's cursor, so that the next pull restores the server's copy. */
async function moveToQuarantine(
  storage: KeyValueStorage,
  { ownerId, cursors }: Partition,
  [reference, json]: [RecordReference, string]
): Promise<void> {
  const path = getRecordPath(reference);
  cursors.delete(reference.collection);
  await storage.setItem(getOwnerKey(ownerId, 'quarantine', path), json);
  await storage.multiRemove([
    getOwnerKey(ownerId, 'cursors', reference.collection),
    getOwnerKey(ownerId, 'records', path),
  ]);
}

/** Applies a pulled version that an earlier release could not read. The cursor is past it, so no pull repeats it. */
function recoverQuarantinedRecord(
  partition: Partition,
  [reference, json]: [RecordReference, string]
): void {
  const { collection } = reference;
  const fields = parseFields(json);
  const version = parseRecordVersion(collection, fields);
  // A value with `syncState` was written on this device, not pulled.
  if (!version || 'syncState' in fields) return;
  const current = partition.getVersion(reference);
  if (current && current.updatedAt >= version.updatedAt) return;
  partition.setVersion({
    collection,
    record: { ...version, syncState: 'synced' },
  });
}

/** Reads the partition of `ownerId`. Rejects when a read fails. */
export async function loadPartition(
  storage: KeyValueStorage,
  ownerId: string
): Promise<Partition> {
  const partition = new Partition(ownerId);
  const recordKeyPrefix = getOwnerKey(ownerId, 'records');
  const corruptRecords: [RecordReference, string][] = [];
  const quarantinedRecords: [RecordReference, string][] = [];
  const keys = await listOwnerKeys(storage, ownerId);

  for (let index = 0; index < keys.length; index += KEYS_PER_READ) {
    const items = await storage.multiGet(
      keys.slice(index, index + KEYS_PER_READ)
    );
    for (const [key, json] of items) {
      if (json === null) continue;
      const change = decodeItem(key, json);
      if (change) applyChange(partition, change);
      if (change?.type !== 'quarantine') continue;
      if (key.startsWith(recordKeyPrefix))
        corruptRecords.push([change.reference, json]);
      else quarantinedRecords.push([change.reference, json]);
    }
  }

  for (const item of quarantinedRecords)
    recoverQuarantinedRecord(partition, item);

  // On a full disk the corrupt values stay under their keys until the next load.
  await Promise.allSettled(
    corruptRecords.map((item) => moveToQuarantine(storage, partition, item))
  );
  return partition;
}

import { createFakeConnectivity } from '@/dev/fakes/createFakeConnectivity';
import { getPhotoPath } from '@/lib/domain/records/fields';
import { createConnectionStore } from '@/lib/store/connectionStore';
import { createRecordStore } from '@/lib/store/recordStore';
import { createSyncStore } from '@/lib/store/syncStore';

import { createMemoryFileStore } from '../memoryFileStore';
import { createMemoryStorage } from '../memoryStorage';
import { createFakeRemoteRecords } from './fakeRemoteRecords';
import { createMemoryMediaStore } from './memoryMediaStore';
import {
  createPhotoFields,
  SAMPLE_RECORDS,
  SAMPLE_TIME,
} from './sampleRecords';

export const USER_ID = 'angler-1';
export const CATCH_ID = SAMPLE_RECORDS.catches.id;
export const PHOTO_BYTES = Uint8Array.of(1, 2, 3);

function createManualClock() {
  let now = SAMPLE_TIME;
  return {
    getNow: () => now,
    advanceTime(durationMs) {
      now += durationMs;
    },
  };
}

/** The real record and sync stores of one phone, over fakes that `overrides` can replace. */
export async function createDevice({ ownerId = USER_ID, ...overrides } = {}) {
  const services = {
    clock: createManualClock(),
    connectivity: createFakeConnectivity(),
    files: createMemoryFileStore(),
    mediaStore: createMemoryMediaStore(),
    remoteRecords: createFakeRemoteRecords(),
    storage: createMemoryStorage(),
    ...overrides,
  };
  const connection = createConnectionStore(services.connectivity);
  const records = createRecordStore(services);
  const sync = createSyncStore(services, { connection, records });
  await records.getState().openOwner(ownerId);

  const getPartition = () => records.getState().partition;
  const saveCatch = (changes = {}) =>
    records
      .getState()
      .saveRecord('catches', { ...SAMPLE_RECORDS.catches, ...changes });

  return {
    ...services,
    connection,
    records,
    sync,
    getPartition,
    saveCatch,
    async saveCatchWithPhoto(photoKey) {
      await services.files.writeFile(getPhotoPath(photoKey), PHOTO_BYTES);
      await saveCatch(createPhotoFields(photoKey));
    },
    fillCatch: (patch, id = CATCH_ID) =>
      records.getState().applyAutomaticWrite('catches', id, () => patch),
    deleteCatch: (id = CATCH_ID) =>
      records.getState().deleteRecord('catches', id),
    getCatch: (id = CATCH_ID) => getPartition().getRecord('catches', id),
    listCatches: () => getPartition().listRecords('catches'),
    listPendingItems: () => getPartition().pendingQueue.listItems(),
    setOnline: (isOnline) => services.connectivity.setConnection({ isOnline }),
    syncNow: sync.getState().syncNow,
    /** Resolves to the same phone after a new launch. */
    restartApp: () =>
      createDevice({ ...services, ownerId: getPartition().ownerId }),
  };
}

/** Another phone of the same user, with the same server. */
export function createSecondDevice({ mediaStore, remoteRecords }) {
  return createDevice({ mediaStore, remoteRecords });
}

export async function syncInOrder(...devices) {
  for (const device of devices) await device.syncNow();
}

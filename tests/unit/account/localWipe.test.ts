import {
  runPendingWipe,
  startAccountDeletion,
} from '@/lib/account/accountDeletion';
import { getPhotoPath } from '@/lib/domain/records/fields';
import { systemClock } from '@/lib/services/clock';
import { listOwnerKeys } from '@/lib/storage/loadPartition';
import { getOwnerKey } from '@/lib/storage/storageKeys';
import { createRecordStore } from '@/lib/store/recordStore';
import { loadSessionStore } from '@/lib/store/sessionStore';
import { createMemoryFileStore } from '@/tests/helpers/memoryFileStore';
import { createMemoryStorage } from '@/tests/helpers/memoryStorage';

const USER_ID = 'angler';

let services;
let stores;

async function loadStores() {
  return {
    records: createRecordStore(services),
    session: await loadSessionStore(services.storage),
  };
}

function writePhoto(photoKey) {
  return services.files.writeFile(getPhotoPath(photoKey), new Uint8Array(1));
}

async function writeDraftWithPhoto(ownerId, photoKey) {
  await writePhoto(photoKey);
  await services.storage.setItem(
    getOwnerKey(ownerId, 'drafts', 'catch'),
    JSON.stringify({ photo: { photoRemoteKey: photoKey } })
  );
}

beforeEach(async () => {
  services = {
    storage: createMemoryStorage(),
    files: createMemoryFileStore(),
    clock: systemClock,
  };
  stores = await loadStores();
  await stores.session.saveState({
    account: { userId: USER_ID, displayName: null, email: null },
  });
  await writeDraftWithPhoto(USER_ID, 'draft-photo');
});

test('a deletion removes the drafts', async () => {
  await startAccountDeletion(services, stores);

  expect(await listOwnerKeys(services.storage, USER_ID)).toEqual([]);
});

test('a deletion removes the photos of stored and discarded drafts', async () => {
  await writePhoto('discarded-photo');

  await startAccountDeletion(services, stores);

  expect(await services.files.listFiles('photos')).toEqual([]);
});

test('a deletion removes the temporary files', async () => {
  const deleteTemporaryFiles = jest.spyOn(
    services.files,
    'deleteTemporaryFiles'
  );

  await startAccountDeletion(services, stores);

  expect(deleteTemporaryFiles).toHaveBeenCalledTimes(1);
});

test("a deletion keeps another account's photos", async () => {
  await writeDraftWithPhoto('other-angler', 'other-photo');

  await startAccountDeletion(services, stores);

  expect(await services.files.listFiles('photos')).toEqual([
    getPhotoPath('other-photo'),
  ]);
});

test('a wipe that was interrupted completes after a restart', async () => {
  jest
    .spyOn(services.files, 'deleteFile')
    .mockRejectedValueOnce(new Error('I/O error'));
  await expect(startAccountDeletion(services, stores)).rejects.toThrow(
    'I/O error'
  );

  await runPendingWipe(services, await loadStores());

  expect(await services.files.listFiles('photos')).toEqual([]);
});

test('on a full disk, the request is stored once the wipe has freed space', async () => {
  jest
    .spyOn(services.storage, 'setItem')
    .mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await startAccountDeletion(services, stores);

  const { session } = await loadStores();
  expect(session.getState()).toMatchObject({
    account: null,
    pendingDeletionUserIds: [USER_ID],
  });
});

import { getPhotoPath } from '@/lib/domain/records/fields';
import { deleteUnreferencedPhotos } from '@/lib/photos/deleteUnreferencedPhotos';
import { getDraftKey, LOCAL_OWNER_ID } from '@/lib/storage/storageKeys';
import {
  createDevice,
  PHOTO_BYTES,
  USER_ID,
} from '@/tests/helpers/sync/createDevice';
import { createPhotoFields } from '@/tests/helpers/sync/sampleRecords';

const PHOTO_FIELDS = createPhotoFields('photo-1');
const PHOTO_PATH = getPhotoPath('photo-1');

let device;
beforeEach(async () => {
  device = await createDevice();
  await device.files.writeFile(PHOTO_PATH, PHOTO_BYTES);
});

async function listFilesAfterCleanup() {
  await deleteUnreferencedPhotos(device, device.getPartition());
  return device.files.listFiles('photos');
}

it('deletes a photo that nothing refers to', async () => {
  expect(await listFilesAfterCleanup()).toEqual([]);
});

it('keeps the photo of a record', async () => {
  await device.saveCatch(PHOTO_FIELDS);

  expect(await listFilesAfterCleanup()).toEqual([PHOTO_PATH]);
});

it('keeps the photo of a draft', async () => {
  await device.storage.setItem(
    getDraftKey(USER_ID, 'catch'),
    JSON.stringify({ photo: PHOTO_FIELDS })
  );

  expect(await listFilesAfterCleanup()).toEqual([PHOTO_PATH]);
});

it('keeps the photo of an account that is signed out', async () => {
  await device.saveCatch(PHOTO_FIELDS);
  await device.records.getState().openOwner(LOCAL_OWNER_ID);

  expect(await listFilesAfterCleanup()).toEqual([PHOTO_PATH]);
});

it('keeps the photo of a record that is saved during the search', async () => {
  jest.spyOn(device.storage, 'multiGet').mockImplementationOnce(async () => {
    await device.saveCatch(PHOTO_FIELDS);
    return [];
  });

  expect(await listFilesAfterCleanup()).toEqual([PHOTO_PATH]);
});

it('reads no storage when every photo belongs to an open record', async () => {
  await device.saveCatch(PHOTO_FIELDS);
  const getAllKeys = jest.spyOn(device.storage, 'getAllKeys');

  await deleteUnreferencedPhotos(device, device.getPartition());

  expect(getAllKeys).not.toHaveBeenCalled();
});

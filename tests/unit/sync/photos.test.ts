import { millisecondsInHour } from 'date-fns/constants';

import { resolvePhotoUri } from '@/lib/sync/resolvePhotoUri';
import {
  createDevice,
  createSecondDevice,
  PHOTO_BYTES,
  syncInOrder,
} from '@/tests/helpers/sync/createDevice';
import { createPhotoFields } from '@/tests/helpers/sync/sampleRecords';

let device;
beforeEach(async () => {
  device = await createDevice();
  await device.saveCatchWithPhoto('photo-1');
});

const listRemoteKeys = () => [...device.mediaStore.photos.keys()];

describe('upload', () => {
  it('resumes after a restart', async () => {
    await (await device.restartApp()).syncNow();

    expect(await device.mediaStore.get('photo-1')).toEqual(PHOTO_BYTES);
  });

  it('is not repeated when other fields are edited', async () => {
    await device.syncNow();
    const put = jest.spyOn(device.mediaStore, 'put');

    await device.saveCatch({ ...createPhotoFields('photo-1'), note: 'Edited' });
    await device.syncNow();

    expect(put).not.toHaveBeenCalled();
  });

  it('does not delay the push of a later save', async () => {
    jest
      .spyOn(device.mediaStore, 'put')
      .mockReturnValue(new Promise(() => undefined));
    void device.syncNow();
    await new Promise(setImmediate);

    await device.saveCatch({ id: 'catch-2' });
    void device.syncNow();
    await new Promise(setImmediate);

    expect(device.getCatch('catch-2').syncState).toBe('synced');
  });

  it('is not attempted again during its backoff', async () => {
    const put = jest
      .spyOn(device.mediaStore, 'put')
      .mockRejectedValue(new Error('timeout'));

    await syncInOrder(device, device, device);

    expect(put).toHaveBeenCalledTimes(1);
  });

  it('does not count an attempt that lost its connection', async () => {
    jest.spyOn(device.mediaStore, 'put').mockImplementation(async () => {
      device.setOnline(false);
      throw new Error('Network request failed');
    });

    await device.syncNow();

    expect(device.listPendingItems()[0].photoUpload.attemptCount).toBe(0);
  });

  it('leaves the queue when the file is missing', async () => {
    await device.files.deleteFile('photos/photo-1.jpg');

    await device.syncNow();

    expect(device.listPendingItems()).toEqual([]);
  });
});

describe('with a second device', () => {
  let secondDevice;
  beforeEach(async () => {
    secondDevice = await createSecondDevice(device);
    await syncInOrder(device, secondDevice);
    await resolvePhotoUri(secondDevice, 'photo-1', () => true);
  });

  it('a downloaded photo stays available offline', async () => {
    expect(await resolvePhotoUri(secondDevice, 'photo-1', () => false)).toEqual(
      expect.any(String)
    );
    expect(await secondDevice.files.readFile('photos/photo-1.jpg')).toEqual(
      PHOTO_BYTES
    );
  });

  it('deleting a record removes its photo from the server and both devices', async () => {
    await device.deleteCatch();
    await syncInOrder(device, secondDevice);

    expect(listRemoteKeys()).toEqual([]);
    expect(await device.files.listFiles('photos')).toEqual([]);
    expect(await secondDevice.files.listFiles('photos')).toEqual([]);
  });

  it('replacing a photo removes the previous one', async () => {
    await device.saveCatchWithPhoto('photo-2');
    await device.syncNow();

    expect(listRemoteKeys()).toEqual(['photo-2']);
    expect(await device.files.listFiles('photos')).toEqual([
      'photos/photo-2.jpg',
    ]);
  });

  describe('when a deletion loses to a later edit', () => {
    beforeEach(async () => {
      await device.deleteCatch();
      secondDevice.clock.advanceTime(millisecondsInHour);
      await secondDevice.saveCatch({
        ...createPhotoFields('photo-1'),
        note: 'Edited',
      });
    });

    it('the photo is not removed if the edit syncs first', async () => {
      await syncInOrder(secondDevice, device);

      expect(listRemoteKeys()).toEqual(['photo-1']);
    });

    it('the photo is uploaded again if the deletion syncs first', async () => {
      await syncInOrder(device, secondDevice, device);

      expect(listRemoteKeys()).toEqual(['photo-1']);
    });
  });
});

it('a record restored by a device that never downloaded its photo keeps the photo', async () => {
  const secondDevice = await createSecondDevice(device);
  await syncInOrder(device, secondDevice);
  await device.deleteCatch();
  secondDevice.clock.advanceTime(millisecondsInHour);
  await secondDevice.saveCatch({
    ...createPhotoFields('photo-1'),
    note: 'Edited',
  });

  await syncInOrder(device, secondDevice, device);

  expect(await device.mediaStore.get('photo-1')).toEqual(PHOTO_BYTES);
});

import { millisecondsInHour } from 'date-fns/constants';

import { getPhotoPath } from '@/lib/domain/records/fields';
import { deleteHatch } from '@/lib/hatches/deleteHatch';
import {
  createDevice,
  createSecondDevice,
  PHOTO_BYTES,
  syncInOrder,
} from '@/tests/helpers/sync/createDevice';
import {
  createPhotoFields,
  SAMPLE_RECORDS,
} from '@/tests/helpers/sync/sampleRecords';

const ID = SAMPLE_RECORDS.identifications.id;
const HATCH = { ...SAMPLE_RECORDS.hatches, id: ID };
const IDENTIFICATION = {
  ...SAMPLE_RECORDS.identifications,
  ...createPhotoFields('photo-1'),
};

let device;
let secondDevice;
beforeEach(async () => {
  device = await createDevice();
  secondDevice = await createSecondDevice(device);
  await device.files.writeFile(getPhotoPath('photo-1'), PHOTO_BYTES);
  await device.records.getState().saveRecords([
    { collection: 'identifications', fields: IDENTIFICATION },
    { collection: 'hatches', fields: HATCH },
  ]);
  await syncInOrder(device, secondDevice);
  await deleteHatch(device.storage, device.records, HATCH);
});

const listIdentifications = () =>
  [device, secondDevice].flatMap(({ getPartition }) =>
    getPartition().listRecords('identifications')
  );

it('deleting a hatch removes its identification from both devices', async () => {
  await syncInOrder(device, secondDevice, device);

  expect(listIdentifications()).toEqual([]);
});

describe.each([
  ['deletion', () => [device, secondDevice, device]],
  ['edit', () => [secondDevice, device, secondDevice, device]],
])(
  'when a later edit restores the hatch and the %s syncs first',
  (_, getSyncOrder) => {
    beforeEach(async () => {
      secondDevice.clock.advanceTime(millisecondsInHour);
      await secondDevice.records
        .getState()
        .saveRecord('hatches', { ...HATCH, note: 'Edited' });
      await syncInOrder(...getSyncOrder());
    });

    it('both devices have the identification', () => {
      expect(listIdentifications()).toMatchObject([
        IDENTIFICATION,
        IDENTIFICATION,
      ]);
    });

    it('the server has the photo', async () => {
      expect(await device.mediaStore.get('photo-1')).toEqual(PHOTO_BYTES);
    });
  }
);

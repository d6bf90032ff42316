import { millisecondsInMinute } from 'date-fns/constants';

import { deleteHatch } from '@/lib/hatches/deleteHatch';
import { updateHatch } from '@/lib/hatches/updateHatch';
import { createHatchInputs } from '@/tests/helpers/factories/hatch';
import {
  createDevice,
  createSecondDevice,
  PHOTO_BYTES,
  syncInOrder,
} from '@/tests/helpers/sync/createDevice';
import { createPhotoFields } from '@/tests/helpers/sync/sampleRecords';

let first;
let second;
beforeEach(async () => {
  first = await createDevice();
  second = await createSecondDevice(first);
  await first.records.getState().saveRecords(createHatchInputs());
  await syncInOrder(first, second);
  second.clock.advanceTime(millisecondsInMinute);
});

function listRecords(device, collection) {
  return device.getPartition().listRecords(collection);
}

function editHatch(device, changes) {
  return updateHatch(
    device.records,
    listRecords(device, 'hatches')[0],
    changes
  );
}

test("a later note keeps another device's photo", async () => {
  const photo = createPhotoFields('photo-1');
  await first.files.writeFile(photo.photoUri, PHOTO_BYTES);
  await editHatch(first, { photo });
  await editHatch(second, { note: 'Later' });

  await syncInOrder(first, second, first);

  expect(listRecords(first, 'identifications')).toMatchObject([photo]);
});

test("a later size keeps another device's note", async () => {
  await editHatch(first, { note: 'Earlier' });
  await editHatch(second, { hookSize: 14 });

  await syncInOrder(first, second, first);

  expect(listRecords(first, 'hatches')).toMatchObject([{ note: 'Earlier' }]);
});

test('a note that is later than a deletion restores the hatch with its matches', async () => {
  await deleteHatch(
    first.storage,
    first.records,
    listRecords(first, 'hatches')[0]
  );
  await editHatch(second, { note: 'Later' });

  await syncInOrder(first, second, first);

  expect(listRecords(first, 'hatches')).toMatchObject([{ note: 'Later' }]);
  expect(listRecords(first, 'matches')).toHaveLength(1);
});

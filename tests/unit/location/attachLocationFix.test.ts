import { millisecondsInHour } from 'date-fns/constants';

import { NO_LOCATION } from '@/lib/domain/records/fields';
import { attachLocationFix } from '@/lib/location/attachLocationFix';
import { systemClock as clock } from '@/lib/services/clock';
import { createRecordStore } from '@/lib/store/recordStore';
import { createManualLocation } from '@/tests/helpers/manualLocation';
import { createMemoryFileStore } from '@/tests/helpers/memoryFileStore';
import { createMemoryStorage } from '@/tests/helpers/memoryStorage';
import { SAMPLE_RECORDS } from '@/tests/helpers/sync/sampleRecords';

const HATCH = { ...SAMPLE_RECORDS.hatches, ...NO_LOCATION };

let location;
let records;
let attachment;

beforeEach(async () => {
  location = createManualLocation();
  records = createRecordStore({
    clock,
    files: createMemoryFileStore(),
    storage: createMemoryStorage(),
  });
  await records.getState().saveRecord('hatches', HATCH);
  attachment = attachLocationFix({ clock, location }, records, {
    collection: 'hatches',
    id: HATCH.id,
  });
  await new Promise(setImmediate);
});

async function getHatchAfterFix(fixChanges) {
  location.emitFix(fixChanges);
  await attachment;
  return records.getState().partition.getRecord('hatches', HATCH.id);
}

test('a note that was saved during the wait is kept', async () => {
  await records.getState().saveRecord('hatches', { ...HATCH, note: 'Edited' });

  expect(await getHatchAfterFix()).toMatchObject({
    lat: 45.2331,
    note: 'Edited',
  });
});

test('a pin that was set during the wait is kept', async () => {
  await records
    .getState()
    .saveRecord('hatches', { ...HATCH, lat: 44, lon: -110 });

  expect(await getHatchAfterFix()).toMatchObject({ lat: 44, lon: -110 });
});

test('a record that was deleted during the wait stays deleted', async () => {
  await records.getState().deleteRecord('hatches', HATCH.id);

  expect(await getHatchAfterFix()).toBeUndefined();
});

test('a fix from an hour after the save is not used', async () => {
  expect(
    await getHatchAfterFix({ fixedAt: Date.now() + millisecondsInHour })
  ).toMatchObject(NO_LOCATION);
});

import { ZodError } from 'zod';

import { StorageWriteError } from '@/lib/storage/commitChanges';
import { getSaveErrorMessage } from '@/lib/storage/saveErrorMessage';
import {
  CATCH_ID,
  createDevice,
  USER_ID,
} from '@/tests/helpers/sync/createDevice';
import {
  createCatchInputs,
  SAMPLE_RECORDS,
  SAMPLE_TIME,
} from '@/tests/helpers/sync/sampleRecords';

let device;
beforeEach(async () => {
  device = await createDevice();
});

describe('saveRecord', () => {
  it('stamps the owner and time, and marks the record pending', async () => {
    await device.saveCatch();

    expect(device.getCatch()).toEqual({
      ...SAMPLE_RECORDS.catches,
      userId: USER_ID,
      updatedAt: SAMPLE_TIME,
      deletedAt: null,
      syncState: 'pending',
    });
  });

  it('keeps the record across a restart', async () => {
    await device.saveCatch();

    const restarted = await device.restartApp();

    expect(restarted.listCatches()).toEqual([device.getCatch()]);
  });

  it('writes one storage key, whatever the record count', async () => {
    await device.records.getState().saveRecords(createCatchInputs(100));
    const multiSet = jest.spyOn(device.storage, 'multiSet');

    await device.saveCatch({ note: 'Edited' });

    expect(multiSet.mock.calls).toEqual([
      [[[`users/${USER_ID}/records/catches/${CATCH_ID}`, expect.any(String)]]],
    ]);
  });

  it('increases updatedAt when the clock has been set back', async () => {
    await device.saveCatch();
    device.clock.advanceTime(-60_000);

    await device.saveCatch({ note: 'Edited' });

    expect(device.getCatch().updatedAt).toBeGreaterThan(SAMPLE_TIME);
  });

  it('keeps the array identity of other collections', async () => {
    await device.saveCatch();
    const catches = device.listCatches();

    await device.records
      .getState()
      .saveRecord('hatches', SAMPLE_RECORDS.hatches);

    expect(device.listCatches()).toBe(catches);
  });
});

describe('saveRecords', () => {
  it('saves nothing when one record is invalid', async () => {
    const invalidInput = {
      collection: 'hatches',
      fields: { ...SAMPLE_RECORDS.hatches, lat: 91 },
    };

    const save = device.records
      .getState()
      .saveRecords([...createCatchInputs(1), invalidInput]);

    await expect(save).rejects.toThrow(ZodError);
    expect(device.listCatches()).toEqual([]);
  });
});

describe('deleteRecord', () => {
  it('leaves a tombstone without the content of the record', async () => {
    await device.saveCatch();
    device.clock.advanceTime(5000);

    await device.deleteCatch();

    expect(device.listCatches()).toEqual([]);
    expect(device.listPendingItems()[0].record).toEqual({
      id: CATCH_ID,
      userId: USER_ID,
      updatedAt: SAMPLE_TIME + 5000,
      deletedAt: SAMPLE_TIME + 5000,
      syncState: 'pending',
    });
  });
});

describe('applyAutomaticWrite', () => {
  it('adds 1 to updatedAt, whatever the time', async () => {
    await device.saveCatch();
    device.clock.advanceTime(60_000);

    await device.fillCatch({ flowCfs: 900 });

    expect(device.getCatch()).toMatchObject({
      flowCfs: 900,
      updatedAt: SAMPLE_TIME + 1,
    });
  });

  it('does not restore a deleted record', async () => {
    await device.saveCatch();
    await device.deleteCatch();

    await device.fillCatch({ flowCfs: 900 });

    expect(device.listCatches()).toEqual([]);
  });

  it('keeps an edit that is still being written', async () => {
    await device.saveCatch();

    await Promise.all([
      device.saveCatch({ note: 'Edited' }),
      device.fillCatch({ flowCfs: 900 }),
    ]);

    expect(device.getCatch()).toMatchObject({ note: 'Edited', flowCfs: 900 });
  });
});

describe('a full disk', () => {
  let error;
  beforeEach(async () => {
    await device.saveCatch({ note: 'Original' });
    jest
      .spyOn(device.storage, 'multiSet')
      .mockRejectedValueOnce(new Error('database or disk is full'));
    error = await device
      .saveCatch({ note: 'Edited' })
      .catch((reason) => reason);
  });

  it('rejects with an error whose screen text names the cause', () => {
    expect(error).toBeInstanceOf(StorageWriteError);
    expect(getSaveErrorMessage(error)).toMatch(/out of storage/);
  });

  it('keeps the previous version', () => {
    expect(device.getCatch().note).toBe('Original');
  });

  it('accepts the save once there is space', async () => {
    await device.saveCatch({ note: 'Edited' });

    expect(device.getCatch().note).toBe('Edited');
  });
});

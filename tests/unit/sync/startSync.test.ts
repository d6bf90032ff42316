import { millisecondsInHour } from 'date-fns/constants';

import { systemClock } from '@/lib/services/clock';
import { LOCAL_OWNER_ID } from '@/lib/storage/storageKeys';
import { loadSessionStore } from '@/lib/store/sessionStore';
import { startSync } from '@/lib/sync/startSync';
import { createDevice, USER_ID } from '@/tests/helpers/sync/createDevice';

let device;
let session;
let stopSync;

beforeEach(async () => {
  jest.useFakeTimers();
  device = await createDevice({ ownerId: LOCAL_OWNER_ID, clock: systemClock });
  session = await loadSessionStore(device.storage);
  stopSync = startSync({ ...device, session });
});

afterEach(() => {
  stopSync();
  jest.useRealTimers();
});

async function signIn() {
  await session.saveState({
    account: { userId: USER_ID, displayName: null, email: null },
  });
  await jest.advanceTimersByTimeAsync(0);
}

it('syncs at sign-in', async () => {
  await device.saveCatch();

  await signIn();

  expect(device.getCatch().syncState).toBe('synced');
});

describe('while signed in', () => {
  beforeEach(signIn);

  it('syncs after a save', async () => {
    await device.saveCatch();
    await jest.advanceTimersByTimeAsync(1000);

    expect(device.getCatch().syncState).toBe('synced');
  });

  it('syncs on reconnect', async () => {
    device.setOnline(false);
    await device.saveCatchWithPhoto('photo-1');
    await jest.advanceTimersByTimeAsync(millisecondsInHour);

    device.setOnline(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(device.listPendingItems()).toEqual([]);
  });

  it('retries an unreachable server without a trigger', async () => {
    jest
      .spyOn(device.remoteRecords, 'writeRecords')
      .mockRejectedValueOnce(new Error('timeout'));

    await device.saveCatch();
    await jest.advanceTimersByTimeAsync(6000);

    expect(device.getCatch().syncState).toBe('synced');
  });

  it('sets no timer once everything is synced', async () => {
    await device.saveCatchWithPhoto('photo-1');
    await jest.advanceTimersByTimeAsync(1000);

    expect(jest.getTimerCount()).toBe(0);
  });

  describe('a photo that cannot be uploaded', () => {
    let attemptTimes;
    let put;
    beforeEach(async () => {
      attemptTimes = [];
      put = jest
        .spyOn(device.mediaStore, 'put')
        .mockImplementation(async () => {
          attemptTimes.push(Date.now());
          throw new Error('timeout');
        });
      await device.saveCatchWithPhoto('photo-1');
      await jest.advanceTimersByTimeAsync(millisecondsInHour);
    });

    it('is retried five times with exponential backoff', () => {
      const delaysMs = attemptTimes
        .slice(1)
        .map((time, index) => time - attemptTimes[index]);

      expect(delaysMs).toEqual([5000, 10_000, 20_000, 40_000, 80_000]);
    });

    it('is marked failed while its record is synced', () => {
      expect(device.listPendingItems()).toMatchObject([
        {
          hasFailed: true,
          record: { syncState: 'synced' },
          photoUpload: { failure: 'unreachable' },
        },
      ]);
    });

    it('is uploaded by a manual retry', async () => {
      put.mockRestore();

      await device.sync.getState().retryItems(device.listPendingItems());

      expect([...device.mediaStore.photos.keys()]).toEqual(['photo-1']);
      expect(device.listPendingItems()).toEqual([]);
    });
  });
});

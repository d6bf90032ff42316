import fc from 'fast-check';

import {
  applyDeviceTime,
  applyServerCount,
  applyServerTime,
  countIdentification,
  getUsedCount,
  usageSchema,
} from '@/lib/domain/subscription/usage';
import { DEFAULT_PROFILE } from '@/lib/domain/user';
import { loadUsageStore, updateUsage } from '@/lib/store/usageStore';
import { createMemoryStorage } from '@/tests/helpers/memoryStorage';

const APRIL = Date.parse('2027-04-15T12:00:00Z');
const MAY = Date.parse('2027-05-15T12:00:00Z');
const JUNE = Date.parse('2027-06-15T12:00:00Z');
const UNUSED_IN_MAY = usageSchema.parse({ trustedNow: MAY });
const SERVER_COUNT_OF_TWO = { freeIdsMonth: '2027-05', freeIdsUsedMonth: 2 };

const countOnDevice = (usage, ...ids) =>
  ids.reduce(
    (state, id) => countIdentification(state, DEFAULT_PROFILE, id),
    usage
  );
const getDeviceCount = (usage) => getUsedCount(usage, DEFAULT_PROFILE);

describe('counting', () => {
  test('an identification counts once', () => {
    expect(getDeviceCount(countOnDevice(UNUSED_IN_MAY, 'a', 'b', 'a'))).toBe(2);
  });

  test('an identification adds to a greater server count', () => {
    expect(
      getDeviceCount(
        countIdentification(UNUSED_IN_MAY, SERVER_COUNT_OF_TWO, 'a')
      )
    ).toBe(3);
  });

  test('the server count remains after sign-out resets the profile', () => {
    expect(
      getDeviceCount(applyServerCount(UNUSED_IN_MAY, SERVER_COUNT_OF_TWO))
    ).toBe(2);
  });
});

describe('device time', () => {
  test('the next month starts at zero', () => {
    expect(
      getDeviceCount(applyDeviceTime(countOnDevice(UNUSED_IN_MAY, 'a'), JUNE))
    ).toBe(0);
  });

  test('setting the clock back keeps the count', () => {
    expect(
      getDeviceCount(applyDeviceTime(countOnDevice(UNUSED_IN_MAY, 'a'), APRIL))
    ).toBe(1);
  });

  test('no device time decreases trustedNow', () => {
    const instant = fc.integer({ min: APRIL, max: JUNE });

    fc.assert(
      fc.property(instant, instant, (deviceTimeAtRequest, deviceNow) => {
        const usage = applyServerTime(UNUSED_IN_MAY, MAY, deviceTimeAtRequest);
        expect(
          applyDeviceTime(usage, deviceNow).trustedNow
        ).toBeGreaterThanOrEqual(MAY);
      }),
      { seed: 1 }
    );
  });
});

describe('server time, on a device whose clock is a month ahead', () => {
  const aheadUsage = countOnDevice(
    applyDeviceTime(countOnDevice(UNUSED_IN_MAY, 'a'), JUNE),
    'b'
  );
  const correctedUsage = applyServerTime(aheadUsage, MAY, JUNE);

  test('replaces trustedNow', () => {
    expect(correctedUsage.trustedNow).toBe(MAY);
  });

  test('moves the count of the later month to the current month', () => {
    expect(correctedUsage.countsByMonth).toEqual({ '2027-05': 2 });
  });

  test('still applies while the clock stays ahead', () => {
    expect(applyDeviceTime(correctedUsage, JUNE + 1000).trustedNow).toBe(
      MAY + 1000
    );
  });

  test('stops applying when the clock is set correctly', () => {
    expect(applyDeviceTime(correctedUsage, MAY + 1000)).toMatchObject({
      trustedNow: MAY + 1000,
      clockAheadMs: 0,
    });
  });
});

describe('the usage store', () => {
  const loadStoreAt = (storage, now) =>
    loadUsageStore({ storage, clock: { getNow: () => now } });

  test('keeps the latest time seen across launches', async () => {
    const storage = createMemoryStorage();
    await loadStoreAt(storage, MAY);

    const store = await loadStoreAt(storage, APRIL);

    expect(store.getState().trustedNow).toBe(MAY);
  });

  test('counts in memory when the write fails', async () => {
    const storage = {
      ...createMemoryStorage(),
      setItem: () => Promise.reject(new Error('Disk full')),
    };
    const store = await loadStoreAt(storage, MAY);

    await updateUsage(store, (usage) => countOnDevice(usage, 'a'));

    expect(getDeviceCount(store.getState())).toBe(1);
  });
});

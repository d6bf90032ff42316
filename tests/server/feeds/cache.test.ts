import { randomUUID } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';

import { adminFirestore } from '@/dev/server/emulatorAdmin';
import { CACHE_COLLECTION, getCachedValue } from '@/functions/src/feeds/cache';
import { FeedError } from '@/functions/src/feeds/feedError';

// The cache logs each upstream failure.
beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());

const MAX_AGE_MS = 600_000;

let key;

function getValue(loadedValue) {
  return getCachedValue(key, MAX_AGE_MS, async () => loadedValue);
}

async function cacheFailure(retryAfterMs) {
  const request = getCachedValue(key, MAX_AGE_MS, () =>
    Promise.reject(new FeedError('HTTP 429', retryAfterMs))
  );
  await expect(request).rejects.toThrow('HTTP 429');
}

function advanceClock(durationMs) {
  jest
    .spyOn(Timestamp, 'now')
    .mockImplementation(() => Timestamp.fromMillis(Date.now() + durationMs));
}

beforeEach(() => {
  key = randomUUID();
});
afterEach(() => jest.restoreAllMocks());
afterAll(() => adminFirestore.terminate());

test('returns a cached null without loading again', async () => {
  await getValue(null);

  expect(await getValue('second')).toBeNull();
});

test('loads again after the maximum age', async () => {
  await getValue('first');
  advanceClock(MAX_AGE_MS);

  expect(await getValue('second')).toBe('second');
});

test('concurrent requests for an expired entry load it once', async () => {
  await getValue('first');
  advanceClock(MAX_AGE_MS);
  const loadValue = jest.fn(async () => 'second');

  await Promise.all(
    Array.from({ length: 10 }, () => getCachedValue(key, MAX_AGE_MS, loadValue))
  );

  expect(loadValue).toHaveBeenCalledTimes(1);
});

test('takes over the expired lease of an instance that stopped', async () => {
  await adminFirestore
    .collection(CACHE_COLLECTION)
    .doc(key)
    .set({
      status: 'loading',
      expiresAt: Timestamp.fromMillis(Date.now() + 300),
    });

  expect(await getValue('loaded')).toBe('loaded');
});

test('does not load again within the Retry-After delay', async () => {
  await cacheFailure(120_000);
  advanceClock(60_000);

  await expect(getValue('loaded')).rejects.toThrow(FeedError);
});

test('loads again 10 seconds after a failure without Retry-After', async () => {
  await cacheFailure(0);
  advanceClock(10_000);

  expect(await getValue('loaded')).toBe('loaded');
});

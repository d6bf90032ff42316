import { setTimeout as delay } from 'node:timers/promises';
import { gunzipSync, gzipSync } from 'node:zlib';

import {
  millisecondsInHour,
  millisecondsInMinute,
  millisecondsInWeek,
} from 'date-fns/constants';
import {
  GrpcStatus,
  Timestamp,
  type DocumentReference,
  type DocumentSnapshot,
} from 'firebase-admin/firestore';

import { clamp } from '@/lib/domain/clamp';

import { firestore } from '../shared/firebase';
import { FeedError } from './feedError';

export const CACHE_COLLECTION = 'feedCache';
export const CURRENT_DATA_MAX_AGE_MS = 15 * millisecondsInMinute;

const LEASE_MS = 30_000;
const POLL_INTERVAL_MS = 200;
const MIN_RETRY_DELAY_MS = 10_000;
const MAX_RETRY_DELAY_MS = millisecondsInHour;
/** Stations can transmit a reading this long after they take it. */
const MAX_TRANSMISSION_DELAY_MS = 6 * millisecondsInHour;
const WRITE_CONFLICT_CODES = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ABORTED,
];

type CacheEntry = { expiresAt: Timestamp } & (
  { status: 'loading' | 'failed' } | { status: 'loaded'; gzippedJson: Buffer }
);

function getExpiry(durationMs: number): Timestamp {
  return Timestamp.fromMillis(Timestamp.now().toMillis() + durationMs);
}

/** Marks the entry as loading, unless another request has written it since `snapshot`. */
async function acquireLease({
  ref,
  updateTime,
}: DocumentSnapshot): Promise<boolean> {
  const lease: CacheEntry = {
    status: 'loading',
    expiresAt: getExpiry(LEASE_MS),
  };
  try {
    await (updateTime
      ? ref.update(lease, { lastUpdateTime: updateTime })
      : ref.create(lease));
    return true;
  } catch (error) {
    if (WRITE_CONFLICT_CODES.includes((error as { code: GrpcStatus }).code))
      return false;
    throw error;
  }
}

async function loadEntry<Value>(
  reference: DocumentReference,
  maxAgeMs: number,
  loadValue: () => Promise<Value>
): Promise<Value> {
  try {
    const value = await loadValue();
    const gzippedJson = gzipSync(JSON.stringify(value));
    await reference.set({
      status: 'loaded',
      gzippedJson,
      expiresAt: getExpiry(maxAgeMs),
    } satisfies CacheEntry);
    return value;
  } catch (error) {
    console.warn(`Cache entry ${reference.id} failed to load: ${error}`);
    const retryAfterMs = error instanceof FeedError ? error.retryAfterMs : 0;
    const retryDelayMs = clamp(
      retryAfterMs,
      MIN_RETRY_DELAY_MS,
      MAX_RETRY_DELAY_MS
    );
    await reference.set({
      status: 'failed',
      expiresAt: getExpiry(retryDelayMs),
    } satisfies CacheEntry);
    throw error;
  }
}

/**
 * Returns the JSON value cached under `key`. On a miss, one request across all
 * instances runs `loadValue` while the others poll for its result. After a
 * failure, requests throw `FeedError` until the retry delay ends.
 */
export async function getCachedValue<Value>(
  key: string,
  maxAgeMs: number,
  loadValue: () => Promise<Value>
): Promise<Value> {
  const reference = firestore.collection(CACHE_COLLECTION).doc(key);

  while (true) {
    const snapshot = await reference.get();
    const entry = snapshot.data() as CacheEntry | undefined;

    if (!entry || entry.expiresAt <= Timestamp.now()) {
      if (await acquireLease(snapshot))
        return loadEntry(reference, maxAgeMs, loadValue);
    } else if (entry.status === 'loaded') {
      return JSON.parse(gunzipSync(entry.gzippedJson).toString());
    } else if (entry.status === 'failed') {
      throw new FeedError(`Cache entry ${key} is within its retry delay`);
    }
    await delay(POLL_INTERVAL_MS);
  }
}

/** Returns how long to cache the readings of a period that ends at `endTime`. */
export function getPeriodMaxAgeMs(endTime: number, now: number): number {
  return endTime < now - MAX_TRANSMISSION_DELAY_MS
    ? millisecondsInWeek
    : CURRENT_DATA_MAX_AGE_MS;
}

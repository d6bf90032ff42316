import { z } from 'zod';

import { StorageWriteError } from '@/lib/storage/commitChanges';
import type { SyncFailure } from '@/lib/storage/storedValues';

const INITIAL_BACKOFF_MS = 5_000;
const MAX_BACKOFF_MS = 300_000;

const refusalSchema = z.object({
  code: z.enum([
    'invalid-argument',
    'permission-denied',
    'unauthenticated',
    'functions/invalid-argument',
    'functions/permission-denied',
    'functions/unauthenticated',
  ]),
});

export function classifyFailure(error: unknown): SyncFailure {
  if (error instanceof StorageWriteError) return 'storage';
  return refusalSchema.safeParse(error).success ? 'refused' : 'unreachable';
}

/** Returns the delay that follows `failureCount` consecutive failures. */
export function getBackoffMs(failureCount: number): number {
  return Math.min(INITIAL_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
}

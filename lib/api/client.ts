import { FirebaseError } from 'firebase/app';
import { httpsCallable, type Functions } from 'firebase/functions';
import pTimeout from 'p-timeout';
import type { z } from 'zod';

/** Long enough for a weak signal. */
const DEFAULT_TIMEOUT_MS = 20_000;

/** Rejects with `TimeoutError` after `timeoutMs`. The request itself can still complete. */
export function withTimeout<Result>(
  request: Promise<Result>,
  timeoutMs = DEFAULT_TIMEOUT_MS
): Promise<Result> {
  return pTimeout(request, { milliseconds: timeoutMs });
}

/** Calls the Cloud Function `name` with the user's ID token and validates its response. */
export async function callFunction<Response>(
  functions: Functions,
  name: string,
  request: unknown,
  responseSchema: z.ZodType<Response>,
  timeoutMs = DEFAULT_TIMEOUT_MS
): Promise<Response> {
  // The SDK's own timeout starts only after it has refreshed the ID token.
  const call = httpsCallable(functions, name, { timeout: timeoutMs });
  const { data } = await withTimeout(call(request), timeoutMs);
  return responseSchema.parse(data);
}

/** Returns a code such as `functions/not-found`, or null when `error` is not from Firebase. */
export function getErrorCode(error: unknown): string | null {
  return error instanceof FirebaseError ? error.code : null;
}

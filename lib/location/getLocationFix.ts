import pTimeout from 'p-timeout';

import type { LocationFix } from '@/lib/services/location';
import type { Services } from '@/lib/services/services';

const MAX_ACCURACY_M = 100;
const MAX_FIX_AGE_MS = 30_000;
const TIMEOUT_MS = 10_000;

export type LocationResult =
  | { status: 'accurate' | 'coarse'; fix: LocationFix }
  | { status: 'denied' | 'unavailable'; fix: null };

/**
 * Requests permission, then watches the position until a recent fix is within
 * `MAX_ACCURACY_M`, `TIMEOUT_MS` passes or `signal` aborts. Never rejects.
 */
export async function getLocationFix(
  { location, clock }: Pick<Services, 'location' | 'clock'>,
  signal?: AbortSignal
): Promise<LocationResult> {
  let result: LocationResult = { status: 'unavailable', fix: null };
  let finishWatch: () => void;
  const watchFinished = new Promise<void>((resolve) => {
    finishWatch = resolve;
    signal?.addEventListener('abort', () => resolve());
  });

  function handleFix(fix: LocationFix): void {
    if (clock.getNow() - fix.fixedAt > MAX_FIX_AGE_MS) return;
    const isAccurate =
      fix.accuracyM !== null && fix.accuracyM <= MAX_ACCURACY_M;
    result = { status: isAccurate ? 'accurate' : 'coarse', fix };
    if (isAccurate) finishWatch();
  }

  try {
    if (!(await location.requestPermission()))
      return { status: 'denied', fix: null };
    const unsubscribe = await location.watchPosition(handleFix);
    await pTimeout(watchFinished, { milliseconds: TIMEOUT_MS, message: false });
    unsubscribe();
    return result;
  } catch {
    return { status: 'unavailable', fix: null };
  }
}

import type {
  ConditionsRequest,
  FeedConditions,
} from '@/lib/domain/feeds/conditions';

import { catchFeedError } from './feedError';
import { FAILED } from './fieldResult';
import type { FeedSettings } from './settings';
import { getWaterConditions } from './waterConditions';
import { getWeatherConditions } from './weatherConditions';

const FAILED_CONDITIONS: FeedConditions = {
  weather: FAILED,
  airTempC: FAILED,
  pressureHpa: FAILED,
  pressureTrend: FAILED,
  flowCfs: FAILED,
  waterTempC: FAILED,
};

/** The weather and water feeds fail independently. */
export async function getConditions(
  settings: FeedSettings,
  request: ConditionsRequest,
  now: number
): Promise<FeedConditions> {
  // A device whose clock runs ahead sends a future instant for a current catch.
  const clampedRequest = {
    ...request,
    instant: Math.min(request.instant, now),
  };
  const [weather, water] = await Promise.all([
    catchFeedError(getWeatherConditions(settings, clampedRequest, now)),
    catchFeedError(getWaterConditions(settings.usgs, clampedRequest, now)),
  ]);
  return { ...FAILED_CONDITIONS, ...weather, ...water };
}

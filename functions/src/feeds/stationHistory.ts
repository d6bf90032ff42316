import { HttpsError } from 'firebase-functions/https';

import { getFlowTrend, type FlowHistory } from '@/lib/domain/feeds/flowHistory';

import { CURRENT_DATA_MAX_AGE_MS, getCachedValue } from './cache';
import { catchFeedError } from './feedError';
import { getPeriodAround } from './period';
import type { UsgsSettings } from './settings';
import { fetchPeriodReadings } from './usgs/readings';
import { buildFlowPoints } from './usgs/selectReadings';

const HISTORY_HOURS = 7 * 24;

export async function getFlowHistory(
  settings: UsgsSettings,
  stationId: string,
  now: number
): Promise<FlowHistory> {
  const period = getPeriodAround(now, HISTORY_HOURS, 0);
  const points = await catchFeedError(
    getCachedValue(`${stationId}:history`, CURRENT_DATA_MAX_AGE_MS, async () =>
      buildFlowPoints(
        await fetchPeriodReadings(settings, [stationId], period),
        period
      )
    )
  );
  if (!points)
    throw new HttpsError(
      'unavailable',
      `The USGS request for station ${stationId} failed`
    );
  return { points, trend: getFlowTrend(points, now) };
}

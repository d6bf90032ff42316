import type { CallableFunction } from 'firebase-functions/https';
import type { z } from 'zod';

import { conditionsRequestSchema } from '@/lib/domain/feeds/conditions';
import { flowHistoryRequestSchema } from '@/lib/domain/feeds/flowHistory';
import { flowStationsRequestSchema } from '@/lib/domain/feeds/flowStation';

import { defineCallable } from '../shared/callable';
import { enforceRateLimit } from '../shared/rateLimit';
import { fetchFlowStations } from './cellStations';
import { getConditions } from './getConditions';
import { parseFeedSettings, type FeedSettings } from './settings';
import { getFlowHistory } from './stationHistory';

function defineFeedCallable<Request, Response>(
  name: string,
  maxHourlyCount: number,
  requestSchema: z.ZodType<Request>,
  handleRequest: (
    settings: FeedSettings,
    request: Request,
    now: number
  ) => Promise<Response>
): CallableFunction<unknown, Promise<Response>> {
  return defineCallable(
    requestSchema,
    async (request, { userId }) => {
      await enforceRateLimit(userId, { name, maxHourlyCount });
      return handleRequest(parseFeedSettings(process.env), request, Date.now());
    },
    { secrets: ['USGS_API_KEY'], memory: '512MiB' }
  );
}

// The limit allows all the offline catches of a long trip to be filled on reconnect.
export const conditions = defineFeedCallable(
  'conditions',
  600,
  conditionsRequestSchema,
  getConditions
);

export const flowStations = defineFeedCallable(
  'flowStations',
  240,
  flowStationsRequestSchema,
  ({ usgs }, { cellIds }, now) => fetchFlowStations(usgs, cellIds, now)
);

export const flowHistory = defineFeedCallable(
  'flowHistory',
  120,
  flowHistoryRequestSchema,
  ({ usgs }, { stationId }, now) => getFlowHistory(usgs, stationId, now)
);

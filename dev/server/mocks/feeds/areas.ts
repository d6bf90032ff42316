// Failures and request counts are kept per grid cell, so concurrent tests do not affect each other.
import { json, Router, type Response } from 'express';

import {
  getCellBounds,
  getCellId,
  listCellIds,
} from '@/lib/domain/feeds/gridCell';
import type { Position } from '@/lib/domain/position';

import {
  clearCellCache,
  deleteCellReports,
  deleteCellStations,
  replaceCellStations,
} from './storedData';

export type FeedName = 'usgs' | 'metar' | 'ghcnh';

const REQUEST_FEEDS = {
  sites: 'usgs',
  series: 'usgs',
  latestReadings: 'usgs',
  periodReadings: 'usgs',
  metar: 'metar',
  ghcnh: 'ghcnh',
} as const;
type RequestKind = keyof typeof REQUEST_FEEDS;
export type RequestCounts = Partial<Record<RequestKind, number>>;

interface Area {
  failureStatuses: Partial<Record<FeedName, number | null>>;
  requestCounts: RequestCounts;
}

/** No two are adjacent, because a map or an archive request at the center of a cell also reads its neighbors. */
const TEST_CELL_IDS = listCellIds({
  south: 30,
  west: -104,
  north: 40,
  east: -82,
}).filter((cellId) => {
  const { south, west } = getCellBounds(cellId);
  return south % 2 === 0 && west % 2 === 0;
});

const areas = new Map<string, Area>();
let reservationCount = 0;

function getArea(cellId: string): Area {
  const area = areas.get(cellId) ?? { failureStatuses: {}, requestCounts: {} };
  areas.set(cellId, area);
  return area;
}

/** Counts a request for the cell of `position`, then sends that cell's failure or `body`. A null `body` is HTTP 204. */
export function sendFeedResponse(
  response: Response,
  kind: RequestKind,
  position: Position | undefined,
  body: object | null
): void {
  const { failureStatuses, requestCounts } = getArea(
    position ? getCellId(position) : 'unknown'
  );
  requestCounts[kind] = (requestCounts[kind] ?? 0) + 1;

  const failureStatus = failureStatuses[REQUEST_FEEDS[kind]];
  if (failureStatus === 429) {
    response
      .status(429)
      .set('Retry-After', '1800')
      .json({ error: { code: 'OVER_RATE_LIMIT' } });
  } else if (failureStatus) {
    response.sendStatus(failureStatus);
  } else if (body === null) {
    response.sendStatus(204);
  } else {
    response.json(body);
  }
}

export const areasRouter = Router()
  .use(json())
  .post('/', async (_, response) => {
    const cellId = TEST_CELL_IDS[reservationCount++ % TEST_CELL_IDS.length];
    areas.delete(cellId);
    await Promise.all([
      clearCellCache(cellId),
      deleteCellStations(cellId),
      deleteCellReports(cellId),
    ]);
    response.json({ cellId });
  })
  .post('/stations', async ({ body }, response) => {
    await Promise.all(body.map(replaceCellStations));
    response.end();
  })
  .post('/:cellId/failures', async ({ params, body }, response) => {
    Object.assign(getArea(params.cellId).failureStatuses, body);
    await clearCellCache(params.cellId);
    response.end();
  })
  .get('/:cellId/request-counts', ({ params }, response) => {
    response.json(getArea(params.cellId).requestCounts);
  });

import { postJson } from '@/dev/postJson';
import type { FeedName, RequestCounts } from '@/dev/server/mocks/feeds/areas';
import {
  FEEDS_MOCK_ENVIRONMENT,
  FEEDS_MOCK_URL,
} from '@/dev/server/mocks/feeds/environment';
import { parseFeedSettings } from '@/functions/src/feeds/settings';
import type { FlowStation } from '@/lib/domain/feeds/flowStation';
import { getCellBounds, getCellId } from '@/lib/domain/feeds/gridCell';
import type { Position } from '@/lib/domain/position';

export const MOCK_FEED_SETTINGS = parseFeedSettings(FEEDS_MOCK_ENVIRONMENT);

const AREAS_URL = `${FEEDS_MOCK_URL}/areas`;

/** Returns the center of a grid cell that has no stored data and that no other test uses. */
export async function reserveTestArea(): Promise<Position> {
  const response = await postJson(AREAS_URL);
  const { south, west } = getCellBounds((await response.json()).cellId);
  return { lat: south + 0.5, lon: west + 0.5 };
}

/** Makes a feed respond with `status` in the cell of `position`, and clears that cell's cache. Null ends the failure. */
export async function setFeedFailure(
  position: Position,
  feedName: FeedName,
  status: number | null
): Promise<void> {
  await postJson(`${AREAS_URL}/${getCellId(position)}/failures`, {
    [feedName]: status,
  });
}

export async function getRequestCounts(
  position: Position
): Promise<RequestCounts> {
  const response = await fetch(
    `${AREAS_URL}/${getCellId(position)}/request-counts`
  );
  return response.json();
}

/** Makes each station the only one in its cell. */
export async function storeFlowStations(
  stations: FlowStation[]
): Promise<void> {
  await postJson(`${AREAS_URL}/stations`, stations);
}

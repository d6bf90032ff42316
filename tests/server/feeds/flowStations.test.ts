import { millisecondsInDay } from 'date-fns/constants';

import { adminFirestore } from '@/dev/server/emulatorAdmin';
import { fetchFlowStations } from '@/functions/src/feeds/cellStations';
import { getFlowHistory } from '@/functions/src/feeds/stationHistory';
import { FLOW_STATIONS_COLLECTION } from '@/lib/domain/feeds/flowStation';
import { getCellId } from '@/lib/domain/feeds/gridCell';
import { createFlowStation } from '@/tests/helpers/factories/flowStation';
import {
  getRequestCounts,
  MOCK_FEED_SETTINGS,
  reserveTestArea,
  setFeedFailure,
} from '@/tests/helpers/feeds/mockFeeds';

// The cache logs each upstream failure.
beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());

const { usgs } = MOCK_FEED_SETTINGS;
const stationCollection = adminFirestore.collection(FLOW_STATIONS_COLLECTION);

let area;

function refreshAreas(...areas) {
  return fetchFlowStations(usgs, areas.map(getCellId), Date.now());
}

async function listStoredStations() {
  const { docs } = await stationCollection
    .where('cellId', '==', getCellId(area))
    .get();
  return docs.map((document) => document.data());
}

beforeEach(async () => {
  area = await reserveTestArea();
});
afterAll(() => adminFirestore.terminate());

test('stores the stations of a cell', async () => {
  await refreshAreas(area);

  expect(await listStoredStations()).toHaveLength(9);
});

test('50 concurrent requests for one cell cause one upstream fetch', async () => {
  const responses = await Promise.all(
    Array.from({ length: 50 }, () => refreshAreas(area))
  );

  expect(responses).toEqual(Array(50).fill({ staleCellIds: [] }));
  expect(await getRequestCounts(area)).toEqual({
    sites: 1,
    series: 1,
    latestReadings: 1,
  });
});

test.each([429, 503])('keeps the last readings on HTTP %d', async (status) => {
  await refreshAreas(area);
  const lastStations = await listStoredStations();
  await setFeedFailure(area, 'usgs', status);

  expect(await refreshAreas(area)).toEqual({ staleCellIds: [getCellId(area)] });
  expect(await listStoredStations()).toEqual(lastStations);
});

test('reports only the cell whose request failed', async () => {
  const failingArea = await reserveTestArea();
  await setFeedFailure(failingArea, 'usgs', 503);

  expect(await refreshAreas(area, failingArea)).toEqual({
    staleCellIds: [getCellId(failingArea)],
  });
});

test.each([
  ['keeps', 2, true],
  ['removes', 8, false],
])(
  '%s a station that last reported %d days ago',
  async (_, ageDays, isKept) => {
    const reference = stationCollection.doc(`inactive-${getCellId(area)}`);
    await reference.set(
      createFlowStation({
        ...area,
        id: reference.id,
        readAt: Date.now() - ageDays * millisecondsInDay,
      })
    );

    await refreshAreas(area);

    expect((await reference.get()).exists).toBe(isKept);
  }
);

test('a history request is unavailable during an outage', async () => {
  await refreshAreas(area);
  const [station] = await listStoredStations();
  await setFeedFailure(area, 'usgs', 503);

  await expect(
    getFlowHistory(usgs, station.id, Date.now())
  ).rejects.toMatchObject({ code: 'unavailable' });
});

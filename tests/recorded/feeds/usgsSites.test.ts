import { fetchGauges, fetchSite } from '@/functions/src/feeds/usgs/sites';
import { MOCK_FEED_SETTINGS } from '@/tests/helpers/feeds/mockFeeds';
import {
  readRecording,
  readRecordingText,
} from '@/tests/helpers/feeds/recordings';
import { stubFetch } from '@/tests/helpers/feeds/stubFetch';

const { usgs } = MOCK_FEED_SETTINGS;
const SEATTLE_BOUNDS = { south: 47.4, west: -122.5, north: 47.8, east: -122 };

function loadSeattleGauges(seriesRecordingName) {
  stubFetch(
    readRecording('usgs/monitoring-locations-bbox'),
    readRecording(`usgs/${seriesRecordingName}`)
  );
  return fetchGauges(usgs, SEATTLE_BOUNDS);
}

function stubError(status, name) {
  stubFetch(
    new Response(readRecordingText(`usgs/error-${status}-${name}.json`), {
      status,
    })
  );
}

afterEach(() => jest.restoreAllMocks());

test('keeps the 17 of 167 stream sites that ever had a series', async () => {
  expect(
    await loadSeattleGauges('latest-continuous-bbox-stale-series')
  ).toHaveLength(17);
});

test('lastReadAt separates stale series as the time filter of the service does', async () => {
  const gauges = await loadSeattleGauges('latest-continuous-bbox-stale-series');
  const activeGauges = await loadSeattleGauges(
    'latest-continuous-bbox-time-filter'
  );

  expect(activeGauges).toHaveLength(7);
  expect(
    gauges.filter(({ lastReadAt }) => lastReadAt > Date.parse('2026-11-04'))
  ).toEqual(activeGauges);
});

test('reads a single site, whose coordinates are longitude first', async () => {
  stubFetch(readRecording('usgs/monitoring-location-single'));

  expect(await fetchSite(usgs, 'USGS-01646500')).toEqual({
    id: 'USGS-01646500',
    name: 'Potomac River near Wash, DC Little Falls Pump Sta',
    lat: expect.closeTo(38.95),
    lon: expect.closeTo(-77.13),
  });
});

test('returns null for an unknown site', async () => {
  stubError(404, 'not-found');

  expect(await fetchSite(usgs, 'USGS-0')).toBeNull();
});

test.each([
  [400, 'invalid-parameter', 'InvalidParameterValue'],
  [403, 'invalid-api-key', 'API_KEY_INVALID'],
  [429, 'rate-limit', 'OVER_RATE_LIMIT'],
])(
  'HTTP %d throws a FeedError that names the cause',
  async (status, name, code) => {
    stubError(status, name);

    await expect(fetchSite(usgs, 'USGS-01646500')).rejects.toMatchObject({
      name: 'FeedError',
      message: expect.stringContaining(code),
    });
  }
);

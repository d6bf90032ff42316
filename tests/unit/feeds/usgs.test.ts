// The responses in this file are synthetic.
import { parseFeedSettings } from '@/functions/src/feeds/settings';
import {
  fetchLatestReadings,
  MAX_LATEST_AGE_MS,
} from '@/functions/src/feeds/usgs/readings';
import { buildFlowStations } from '@/functions/src/feeds/usgs/selectReadings';
import { fetchGauges } from '@/functions/src/feeds/usgs/sites';
import { MOCK_FEED_SETTINGS } from '@/tests/helpers/feeds/mockFeeds';
import { stubFetch } from '@/tests/helpers/feeds/stubFetch';

const { usgs } = MOCK_FEED_SETTINGS;
const BOUNDS = { south: 45, west: -112, north: 46, east: -111 };
const SITE = { id: 'USGS-1', name: 'Gauge', lat: 45.5, lon: -111.5 };
const NOW = Date.parse('2026-06-20T18:10Z');

function createResponse(...rows) {
  const defaults = {
    monitoring_location_id: SITE.id,
    time_series_id: 'a',
    parameter_code: '00060',
    statistic_id: '00011',
    time: '2026-06-20T18:00:00+00:00',
    value: '100',
    qualifier: null,
  };
  return {
    features: rows.map((row) => ({ properties: { ...defaults, ...row } })),
  };
}

async function loadStation(...rows) {
  stubFetch(createResponse(...rows));
  return buildFlowStations(
    [SITE],
    await fetchLatestReadings(usgs, BOUNDS),
    NOW,
    MAX_LATEST_AGE_MS
  )[0];
}

afterEach(() => jest.restoreAllMocks());

test('requests recent flow and temperature in a box with longitude first', async () => {
  const { requests } = stubFetch(createResponse());

  await fetchLatestReadings(usgs, BOUNDS);

  expect(requests[0].query).toMatchObject({
    f: 'json',
    bbox: '-112,45,-111,46',
    parameter_code: '00060,00010',
    time: 'PT6H',
    limit: '10000',
  });
});

test.each([
  ['abc', 'abc'],
  ['none', undefined],
])('the secret %p sends the API key %p', async (secret, expectedKey) => {
  const { requests } = stubFetch(createResponse());

  await fetchLatestReadings(
    parseFeedSettings({ USGS_BASE_URL: usgs.baseUrl, USGS_API_KEY: secret })
      .usgs,
    BOUNDS
  );

  expect(requests[0].headers['X-Api-Key']).toBe(expectedKey);
});

test('fails when the next links do not end', async () => {
  stubFetch(
    ...Array(20).fill({
      features: [],
      links: [{ rel: 'next', href: `${usgs.baseUrl}?cursor=a` }],
    })
  );

  await expect(fetchLatestReadings(usgs, BOUNDS)).rejects.toThrow(
    'more than 10 pages'
  );
});

test.each([
  [{ value: '-999999' }, 'unavailable'],
  [{ value: '' }, 'unavailable'],
  [{ value: null, qualifier: ['RATINGDEV'] }, 'unavailable'],
  [{ value: null, qualifier: ['OTHERAGENCY', 'EQUIP'] }, 'equipment'],
  [{ value: null, qualifier: ['EQUIP', 'DISCONTINUED'] }, 'discontinued'],
  [{ value: null, qualifier: ['LESSTHAN', 'SEASONAL'] }, 'seasonal'],
])('%j has no flow, with the reason %s', async (row, flowMissingReason) => {
  expect(await loadStation(row)).toMatchObject({
    flowCfs: null,
    flowMissingReason,
  });
});

test('accepts the negative discharge of a tidal site', async () => {
  expect(await loadStation({ value: '-412' })).toMatchObject({ flowCfs: -412 });
});

test('ZEROFLOW is not a temperature of 0 °C', async () => {
  expect(
    await loadStation({
      parameter_code: '00010',
      value: null,
      qualifier: ['ZEROFLOW'],
    })
  ).toMatchObject({ waterTempC: null });
});

test('an approved reading is not provisional', async () => {
  expect(await loadStation({ approval_status: 'Approved' })).toMatchObject({
    isProvisional: false,
  });
});

test('takes the newest series that has a value', async () => {
  const station = await loadStation(
    { time_series_id: 'a', time: '2026-06-20T17:00:00+00:00', value: '1' },
    { time_series_id: 'b', value: null, qualifier: ['EQUIP'] },
    { time_series_id: 'c', time: '2026-06-20T17:30:00+00:00', value: '3' }
  );

  expect(station).toMatchObject({ flowCfs: 3, flowMissingReason: null });
});

test('breaks a tie by series ID', async () => {
  expect(
    await loadStation(
      { time_series_id: 'b', value: '2' },
      { time_series_id: 'a', value: '1' }
    )
  ).toMatchObject({ flowCfs: 1 });
});

test.each([
  ['a stale series', { time: '2019-05-09T16:45:00+00:00' }],
  ['a daily mean', { statistic_id: '00003' }],
])('ignores %s', async (_, row) => {
  expect(await loadStation(row)).toBeUndefined();
});

test('omits a gauge without a position', async () => {
  stubFetch(
    {
      features: [
        {
          id: SITE.id,
          geometry: null,
          properties: { monitoring_location_name: 'ELK R' },
        },
      ],
    },
    createResponse({})
  );

  expect(await fetchGauges(usgs, BOUNDS)).toEqual([]);
});

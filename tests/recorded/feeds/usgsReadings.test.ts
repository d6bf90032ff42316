import { getPeriodAround } from '@/functions/src/feeds/period';
import {
  fetchPeriodReadings,
  MAX_LATEST_AGE_MS,
} from '@/functions/src/feeds/usgs/readings';
import {
  buildFlowPoints,
  buildFlowStations,
} from '@/functions/src/feeds/usgs/selectReadings';
import { flowStationSchema } from '@/lib/domain/feeds/flowStation';
import { MOCK_FEED_SETTINGS } from '@/tests/helpers/feeds/mockFeeds';
import { loadRecordedFlowStations } from '@/tests/helpers/feeds/recordedUsgs';
import { readRecording } from '@/tests/helpers/feeds/recordings';
import { stubFetch } from '@/tests/helpers/feeds/stubFetch';

const { usgs } = MOCK_FEED_SETTINGS;

async function loadStation(recordingName, siteId, time) {
  const instant = Date.parse(time);
  stubFetch(readRecording(`usgs/${recordingName}`));
  const readings = await fetchPeriodReadings(
    usgs,
    [siteId],
    getPeriodAround(instant, 2, 2)
  );
  return buildFlowStations(
    [{ id: siteId, name: 'Gauge', lat: 0, lon: 0 }],
    readings,
    instant,
    MAX_LATEST_AGE_MS
  )[0];
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['Sacramento River at Freeport, CA', 16_200, null],
  ['Prosser Creek below Prosser Creek Dam near Truckee, CA', 73.6, null],
  ['Tres Pinos Creek near Tres Pinos, CA', 0, null],
  ['Trinity River near Burnt Ranch, CA', null, 'discontinued'],
  ['New River at International Boundary at Calexico, CA', null, 'unavailable'],
  ['Yellowstone River at Billings, MT', null, 'ice'],
])(
  '%s is one station with flow %p and reason %p',
  async (name, flowCfs, flowMissingReason) => {
    const stations = await loadRecordedFlowStations();

    expect(stations.filter((station) => station.name === name)).toMatchObject([
      { flowCfs, flowMissingReason },
    ]);
  }
);

test('the recorded stations match the schema that the app reads', async () => {
  const stations = await loadRecordedFlowStations();

  expect(flowStationSchema.array().parse(stations)).toEqual(stations);
});

test.each([
  ['flow and temperature', 'USGS-01646500', 1940, 13.4],
  ['ZEROFLOW as 0 cfs', 'USGS-11176400', 0, null],
  ['a LESSTHAN value', 'USGS-08131400', 0, null],
  ['an OTHERAGENCY temperature without flow', 'USGS-09497830', null, 7.6],
  ['flow beside discontinued sensors', 'USGS-06819550', 0.81, null],
])(
  'reads %s from a response with several sites',
  async (_, siteId, flowCfs, waterTempC) => {
    const station = await loadStation(
      'continuous-multiple-sites-qualifiers',
      siteId,
      '2026-11-11T10:00Z'
    );

    expect(station).toMatchObject({
      flowCfs,
      waterTempC,
      flowMissingReason: null,
      waterTempMissingReason: null,
    });
  }
);

test('reads discharge, not gage height', async () => {
  const station = await loadStation(
    'latest-continuous-single-site',
    'USGS-06904500',
    '2026-10-29T14:00Z'
  );

  expect(station).toMatchObject({
    flowCfs: 75.4,
    readAt: Date.parse('2026-10-29T13:45Z'),
    isProvisional: true,
  });
});

test('combines two temperature series into one station', async () => {
  const station = await loadStation(
    'latest-continuous-two-temperature-series',
    'USGS-11447650',
    '2026-10-21T19:10Z'
  );

  expect(station).toMatchObject({ flowCfs: 10_700, waterTempC: 16.8 });
});

test('checks the age of each parameter separately', async () => {
  const station = await loadStation(
    'latest-continuous-two-temperature-series',
    'USGS-11447650',
    '2026-10-22T00:30Z'
  );

  expect(station).toMatchObject({
    flowCfs: null,
    waterTempC: 16.8,
    readAt: Date.parse('2026-10-21T19:00Z'),
  });
});

test('uses an estimated value', async () => {
  const station = await loadStation(
    'continuous-estimated',
    'USGS-06191500',
    '2024-01-15T01:00Z'
  );

  expect(station.flowCfs).toBe(858);
});

test.each([
  ['only gage height', 'continuous-two-gage-height-series', 'USGS-03612600'],
  ['no rows', 'continuous-empty', 'USGS-03606500'],
])('omits a site with %s', async (_, recordingName, siteId) => {
  expect(
    await loadStation(recordingName, siteId, '2024-06-01T00:15Z')
  ).toBeUndefined();
});

test('an iced gauge has no flow history', async () => {
  const period = getPeriodAround(Date.parse('2026-01-20T03:00Z'), 3, 0);
  stubFetch(readRecording('usgs/continuous-ice-null-values'));

  const readings = await fetchPeriodReadings(usgs, ['USGS-06214500'], period);

  expect(buildFlowPoints(readings, period)).toEqual([]);
});

describe('a response with three pages', () => {
  const period = getPeriodAround(Date.parse('2024-11-03T10:00Z'), 6, 0);
  const pages = [1, 2, 3].map((pageNumber) =>
    readRecording(`usgs/continuous-page-${pageNumber}`)
  );

  test('yields every row', async () => {
    stubFetch(...pages);

    expect(
      await fetchPeriodReadings(usgs, ['USGS-03606500'], period)
    ).toHaveLength(12);
  });

  test('is followed by cursor on the configured host', async () => {
    const { requests } = stubFetch(...pages);

    await fetchPeriodReadings(usgs, ['USGS-03606500'], period);

    expect(requests[1].url.href).toContain(
      `${usgs.baseUrl}/collections/continuous/items?cursor=NmZjY2U1`
    );
  });

  test('becomes hourly points despite irregular intervals', async () => {
    stubFetch(...pages);

    const points = buildFlowPoints(
      await fetchPeriodReadings(usgs, ['USGS-03606500'], period),
      period
    );

    expect(points.map(({ flowCfs }) => flowCfs)).toEqual([
      75.8, 75.1, 75.1, 75.1, 75.1, 75.8, 75.8,
    ]);
  });
});

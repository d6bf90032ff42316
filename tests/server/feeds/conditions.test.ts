import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
} from 'date-fns/constants';

import { adminFirestore } from '@/dev/server/emulatorAdmin';
import {
  MONTANA_AIRPORTS,
  MONTANA_GAUGES,
} from '@/dev/server/mocks/feeds/montanaSites';
import {
  getFlowCfs,
  getWeather,
} from '@/dev/server/mocks/feeds/syntheticValues';
import { getConditions } from '@/functions/src/feeds/getConditions';
import { getFieldValues } from '@/tests/helpers/feeds/fieldValues';
import {
  getRequestCounts,
  MOCK_FEED_SETTINGS,
  reserveTestArea,
  setFeedFailure,
} from '@/tests/helpers/feeds/mockFeeds';

// The cache logs each upstream failure.
beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());

const MADISON_RIVER = { lat: 45.2331, lon: -111.7516 };
const [CAMERON_GAUGE] = MONTANA_GAUGES;
const [ENNIS_AIRPORT] = MONTANA_AIRPORTS;
const JACK_CREEK_ID = 'USGS-06040300';
const ICED_GAUGE_ID = 'USGS-06043500';

function requestConditions(position, changes = {}) {
  return getConditions(
    MOCK_FEED_SETTINGS,
    { ...position, instant: Date.now(), flowStationId: null, ...changes },
    Date.now()
  );
}

/** Returns a whole hour, at which every mock station has a report. */
function getPastHour(ageDays) {
  return (
    Math.floor(Date.now() / millisecondsInHour) * millisecondsInHour -
    ageDays * millisecondsInDay
  );
}

afterEach(() => jest.restoreAllMocks());
afterAll(() => adminFirestore.terminate());

test.each([3, 400])(
  'a catch %d days old gets the conditions of its own time',
  async (ageDays) => {
    const instant = getPastHour(ageDays);
    const { airTempC, pressureHpa } = getWeather(ENNIS_AIRPORT, instant);

    const conditions = await requestConditions(MADISON_RIVER, { instant });

    expect(getFieldValues(conditions)).toMatchObject({
      airTempC,
      pressureHpa,
      flowCfs: getFlowCfs(CAMERON_GAUGE, instant),
    });
  }
);

test.each([
  ['a day ahead of the server clock', -24, { latestReadings: 1, metar: 1 }],
  ['30 minutes old', 0.5, { latestReadings: 1, metar: 1 }],
  ['2 hours old', 2, { periodReadings: 1, metar: 1 }],
  ['30 days old', 720, { periodReadings: 1, ghcnh: 1 }],
])('selects the feeds for a catch %s', async (_, ageHours, expectedCounts) => {
  const area = await reserveTestArea();

  await requestConditions(area, {
    instant: Date.now() - ageHours * millisecondsInHour,
  });

  expect(await getRequestCounts(area)).toEqual({
    sites: 1,
    series: 1,
    ...expectedCounts,
  });
});

test('a burst of catches from one hour shares its upstream requests', async () => {
  const area = await reserveTestArea();
  const hour = getPastHour(1);

  await Promise.all(
    [0, 15, 30, 59].map((minute) =>
      requestConditions(area, { instant: hour + minute * millisecondsInMinute })
    )
  );

  expect(await getRequestCounts(area)).toMatchObject({
    periodReadings: 1,
    metar: 1,
  });
});

test('upstream requests carry no coordinate finer than 0.1°', async () => {
  const { lat, lon } = await reserveTestArea();
  const fetchSpy = jest.spyOn(globalThis, 'fetch');

  await requestConditions({ lat: lat + 0.0123, lon: lon + 0.0123 });

  const boxes = fetchSpy.mock.calls.map(([url]) =>
    new URL(url).searchParams.get('bbox')
  );
  expect(boxes).toEqual(
    Array(4).fill(expect.stringMatching(/^(-?\d+(\.\d)?(,|$)){4}$/))
  );
});

test('reads the next archive station when the nearest has no report', async () => {
  const area = await reserveTestArea();
  const fetchFromMock = globalThis.fetch;
  const fetchReports = jest
    .fn(fetchFromMock)
    .mockResolvedValueOnce(new Response('[]'));
  jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation((url) =>
      url.includes('/access/') ? fetchReports(url) : fetchFromMock(url)
    );

  const { airTempC } = await requestConditions(area, {
    instant: getPastHour(60),
  });

  expect(airTempC.station.distanceKm).toBeGreaterThan(50);
});

test('every field is no_data where no station exists', async () => {
  const conditions = await requestConditions({ lat: -45, lon: 168 });

  expect(Object.values(conditions)).toEqual(
    Array(6).fill({ status: 'no_data', reason: null })
  );
});

test.each([
  ['usgs', 429, 0, ['flowCfs', 'waterTempC']],
  ['metar', 503, 0, ['weather', 'airTempC', 'pressureHpa', 'pressureTrend']],
  ['ghcnh', 503, 60, ['weather', 'airTempC', 'pressureHpa', 'pressureTrend']],
])(
  'when %s returns HTTP %d, only its fields fail',
  async (feedName, status, ageDays, expectedFields) => {
    const area = await reserveTestArea();
    await setFeedFailure(area, feedName, status);

    const conditions = await requestConditions(area, {
      instant: getPastHour(ageDays),
    });

    expect(
      Object.keys(conditions).filter(
        (field) => conditions[field].status === 'failed'
      )
    ).toEqual(expectedFields);
  }
);

test.each([0, 3])(
  'a chosen station without temperature supplies only the flow of a catch %d days old',
  async (ageDays) => {
    const conditions = await requestConditions(MADISON_RIVER, {
      flowStationId: JACK_CREEK_ID,
      instant: getPastHour(ageDays),
    });

    expect(conditions).toMatchObject({
      flowCfs: { station: { name: 'Jack Creek near Ennis, MT' } },
      waterTempC: { station: { name: 'Madison River near Cameron, MT' } },
    });
  }
);

test.each([
  ['iced', ICED_GAUGE_ID, 'ice'],
  ['unknown', 'USGS-0', null],
])(
  'an %s chosen station is not replaced by the nearest',
  async (_, flowStationId, reason) => {
    const { flowCfs } = await requestConditions(MADISON_RIVER, {
      flowStationId,
    });

    expect(flowCfs).toEqual({ status: 'no_data', reason });
  }
);

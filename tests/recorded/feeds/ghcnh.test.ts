import { parse as parseCsv } from 'csv-parse/sync';
import { stringify as formatCsv } from 'csv-stringify/sync';

import { getPeriodAround } from '@/functions/src/feeds/period';
import {
  fetchGhcnhReports,
  fetchGhcnhSites,
} from '@/functions/src/feeds/weather/ghcnh';
import { selectWeather } from '@/functions/src/feeds/weather/selectWeather';
import { listByDistance } from '@/lib/domain/feeds/nearest';
import { getFieldValues } from '@/tests/helpers/feeds/fieldValues';
import { MOCK_FEED_SETTINGS } from '@/tests/helpers/feeds/mockFeeds';
import {
  readRecording,
  readRecordingText,
} from '@/tests/helpers/feeds/recordings';
import { stubFetch } from '@/tests/helpers/feeds/stubFetch';

const { nceiBaseUrl } = MOCK_FEED_SETTINGS;

// The client requests JSON, so the delimited recordings are converted to that form.
const KJFK_ROWS = parseCsv(
  readRecordingText('ncei/ghcnh-kjfk-2025-sample.psv'),
  { columns: true, delimiter: '|', quote: false }
);
const MISSING_VALUE_ROWS = parseCsv(
  readRecordingText('ncei/ghcnh-access-api-missing-values.csv'),
  { columns: true }
);

function loadReports(rows) {
  stubFetch(rows);
  return fetchGhcnhReports(
    nceiBaseUrl,
    'USW00094789',
    getPeriodAround(0, 0, 0)
  );
}

async function loadWeatherValues(rows, time) {
  const station = {
    name: 'Airport',
    distanceKm: 0,
    reports: await loadReports(rows),
  };
  return getFieldValues(selectWeather([station], Date.parse(time)));
}

afterEach(() => jest.restoreAllMocks());

test('reads a response without pressure or sky columns', async () => {
  const values = await loadWeatherValues(
    readRecording('ncei/ghcnh-access-api-kjyo'),
    '2026-09-20T00:20Z'
  );

  expect(values).toEqual({
    weather: 'no_data',
    airTempC: 25,
    pressureHpa: 'no_data',
    pressureTrend: 'no_data',
  });
});

test('reads a thunderstorm with falling pressure across mixed report types', async () => {
  const values = await loadWeatherValues(KJFK_ROWS, '2025-01-01T03:00Z');

  expect(values).toEqual({
    weather: 'Thunderstorm',
    airTempC: 10,
    pressureHpa: 1001.2,
    pressureTrend: 'falling',
  });
});

test('reads light rain with rising pressure', async () => {
  const values = await loadWeatherValues(KJFK_ROWS, '2025-01-01T20:51Z');

  expect(values).toEqual({
    weather: 'Light rain',
    airTempC: 7.8,
    pressureHpa: 1002.9,
    pressureTrend: 'rising',
  });
});

test('describes the greatest of four cloud layers', async () => {
  const { weather } = await loadWeatherValues(KJFK_ROWS, '2025-01-01T01:51Z');

  expect(weather).toBe('Overcast');
});

test('reads a temperature of 0 °C from a row with empty cells', async () => {
  const { airTempC } = await loadWeatherValues(
    MISSING_VALUE_ROWS,
    '2013-01-01T03:50Z'
  );

  expect(airTempC).toBe(0);
});

test('finds the airport nearest to the Madison River among the US stations', async () => {
  const { stations } = readRecording('ncei/ghcnh-stations-us');
  stubFetch(
    new Response(
      formatCsv([
        ['GHCN_ID', 'ICAO', 'LATITUDE', 'LONGITUDE', 'NAME'],
        ...stations,
      ])
    )
  );

  const [nearestSite] = listByDistance(await fetchGhcnhSites(nceiBaseUrl), {
    lat: 45.23,
    lon: -111.75,
  });

  expect(nearestSite).toMatchObject({
    id: 'USI0000KEKS',
    name: 'Ennis Big Sky',
  });
});

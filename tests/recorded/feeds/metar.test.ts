import { getPeriodAround } from '@/functions/src/feeds/period';
import { fetchMetarStations } from '@/functions/src/feeds/weather/metar';
import { selectWeather } from '@/functions/src/feeds/weather/selectWeather';
import { listByDistance } from '@/lib/domain/feeds/nearest';
import { getFieldValues } from '@/tests/helpers/feeds/fieldValues';
import { MOCK_FEED_SETTINGS } from '@/tests/helpers/feeds/mockFeeds';
import { readRecording } from '@/tests/helpers/feeds/recordings';
import { stubFetch } from '@/tests/helpers/feeds/stubFetch';

const MOUNTAIN_TIME = '2026-10-24T07:00Z';

/** Returns the weather of a catch at the position of station `icaoId`. */
async function loadWeather(recordingName, icaoId, time) {
  const rows = readRecording(`aviationweather/metar-${recordingName}`);
  const position = rows.find((row) => row.icaoId === icaoId);
  const instant = Date.parse(time);
  stubFetch(rows);
  const stations = await fetchMetarStations(
    MOCK_FEED_SETTINGS.aviationWeatherBaseUrl,
    position,
    getPeriodAround(instant, 5, 0),
    instant
  );
  return selectWeather(listByDistance(stations, position), instant);
}

afterEach(() => jest.restoreAllMocks());

test('reads the report nearest to the catch, not the newest', async () => {
  const weather = await loadWeather(
    'kclt-6-hours',
    'KCLT',
    '2026-10-07T15:00Z'
  );

  expect(getFieldValues(weather)).toEqual({
    weather: 'Mostly clear',
    airTempC: 20,
    pressureHpa: 1020.5,
    pressureTrend: 'steady',
  });
});

test('names the station without its country', async () => {
  const { airTempC } = await loadWeather(
    'kclt-6-hours',
    'KCLT',
    '2026-10-07T15:00Z'
  );

  expect(airTempC.station).toEqual({
    name: 'Charlotte/Douglas Intl, NC',
    distanceKm: 0,
  });
});

test('takes sea-level pressure from a routine report when a nearer SPECI lacks it', async () => {
  const weather = await loadWeather(
    'two-stations-speci',
    'KTPA',
    '2026-10-07T15:06Z'
  );

  expect(getFieldValues(weather)).toEqual({
    weather: 'Mostly cloudy',
    airTempC: 26.1,
    pressureHpa: 1011.9,
    pressureTrend: 'rising',
  });
});

test('uses the altimeter setting at a station without sea-level pressure', async () => {
  const weather = await loadWeather(
    'two-stations-speci',
    'KMCO',
    '2026-10-07T15:53Z'
  );

  expect(getFieldValues(weather)).toEqual({
    weather: 'Heavy rain',
    airTempC: 25,
    pressureHpa: 1011.9,
    pressureTrend: 'steady',
  });
});

test('prefers sea-level pressure at Leadville, where the altimeter setting is 10.5 hPa higher', async () => {
  const { pressureHpa } = await loadWeather(
    'mountain-stations',
    'KLXV',
    MOUNTAIN_TIME
  );

  expect(pressureHpa.value).toBe(1015.3);
});

test('derives no trend from the single reports of different stations', async () => {
  const { pressureTrend } = await loadWeather(
    'mountain-stations',
    'KLXV',
    MOUNTAIN_TIME
  );

  expect(pressureTrend.status).toBe('no_data');
});

test('keeps a temperature of 0 °C', async () => {
  const { airTempC } = await loadWeather(
    'mountain-stations',
    'KMYP',
    MOUNTAIN_TIME
  );

  expect(airTempC).toMatchObject({
    value: 0,
    station: { name: 'Monarch Pass, CO' },
  });
});

test('skips the nearest station when its report is 13 days old', async () => {
  const { airTempC } = await loadWeather(
    'mountain-stations',
    'KC07',
    MOUNTAIN_TIME
  );

  expect(airTempC).toMatchObject({
    value: 2.4,
    station: { name: 'Steamboat Springs/Adams Fld, CO' },
  });
});

test('reports rain at Heathrow although the sky code is clear', async () => {
  const { weather } = await loadWeather(
    'international-and-us',
    'EGLL',
    '2026-10-24T06:30Z'
  );

  expect(weather.value).toBe('Light rain');
});

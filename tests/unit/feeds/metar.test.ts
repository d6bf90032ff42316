// The responses in this file are synthetic.
import { fetchMetarStations } from '@/functions/src/feeds/weather/metar';
import { MOCK_FEED_SETTINGS } from '@/tests/helpers/feeds/mockFeeds';
import { stubFetch } from '@/tests/helpers/feeds/stubFetch';

const POSITION = { lat: 45.2, lon: -111.8 };
const PERIOD = {
  startTime: Date.parse('2026-06-20T13:30Z'),
  endTime: Date.parse('2026-06-20T19:30Z'),
};
const ROW = {
  icaoId: 'KEKS',
  ...POSITION,
  obsTime: Date.parse('2026-06-20T17:55Z') / 1000,
};

function fetchStations({
  position = POSITION,
  now = Date.parse('2026-06-25'),
} = {}) {
  return fetchMetarStations(
    MOCK_FEED_SETTINGS.aviationWeatherBaseUrl,
    position,
    PERIOD,
    now
  );
}

function createNoContentResponse() {
  return new Response(null, { status: 204 });
}

afterEach(() => jest.restoreAllMocks());

test('requests the period in a box with latitude first', async () => {
  const { requests } = stubFetch([ROW]);

  await fetchStations();

  expect(requests[0].query).toEqual({
    format: 'json',
    bbox: '44.7,-112.3,45.7,-111.3',
    date: '2026-06-20T19:30:00Z',
    hours: '6',
  });
});

test('omits a date in the future', async () => {
  const { requests } = stubFetch([ROW]);

  await fetchStations({ now: PERIOD.endTime - 1 });

  expect(requests[0].query).not.toHaveProperty('date');
});

test('limits the box to valid coordinates', async () => {
  const { requests } = stubFetch([ROW]);

  await fetchStations({ position: { lat: 89.9, lon: -179.9 } });

  expect(requests[0].query.bbox).toBe('89.4,-180.0,90.0,-179.4');
});

test('widens the box after HTTP 204', async () => {
  const { requests } = stubFetch(createNoContentResponse(), [ROW]);

  await fetchStations();

  expect(requests[1].query.bbox).toBe('44.2,-112.8,46.2,-110.8');
});

test('returns no station when the wider box is empty too', async () => {
  stubFetch(createNoContentResponse(), createNoContentResponse());

  expect(await fetchStations()).toEqual([]);
});

test('requests the nearest stations by ID after a response truncated at 400 rows', async () => {
  const rows = Array.from({ length: 400 }, (_, index) => ({
    ...ROW,
    icaoId: `K${index}`,
    lat: ROW.lat + index / 1000,
  }));
  const { requests } = stubFetch(rows.reverse(), [ROW]);

  await fetchStations();

  expect(requests[1].query.ids).toBe('K0,K1,K2,K3,K4');
});

test('accepts null for optional fields', async () => {
  stubFetch([
    {
      ...ROW,
      name: null,
      temp: null,
      slp: null,
      altim: null,
      cover: null,
      clouds: null,
      wxString: null,
    },
  ]);

  expect(await fetchStations()).toMatchObject([
    {
      name: 'KEKS',
      reports: [{ weather: null, airTempC: null, altimeterHpa: null }],
    },
  ]);
});

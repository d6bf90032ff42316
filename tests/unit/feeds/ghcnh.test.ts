// The responses in this file are synthetic.
import { FeedError } from '@/functions/src/feeds/feedError';
import {
  fetchGhcnhReports,
  fetchGhcnhSites,
} from '@/functions/src/feeds/weather/ghcnh';
import { MOCK_FEED_SETTINGS } from '@/tests/helpers/feeds/mockFeeds';
import { stubFetch } from '@/tests/helpers/feeds/stubFetch';

const { nceiBaseUrl } = MOCK_FEED_SETTINGS;
const PERIOD = {
  startTime: Date.parse('2024-12-31T20:30Z'),
  endTime: Date.parse('2025-01-01T02:30Z'),
};

function fetchReports() {
  return fetchGhcnhReports(nceiBaseUrl, 'USW00024132', PERIOD);
}

async function parseRow(row) {
  stubFetch([{ DATE: '2025-01-01T00:51:00', ...row }]);
  return (await fetchReports())[0];
}

afterEach(() => jest.restoreAllMocks());

test('requests timestamps for both days of a period that crosses midnight', async () => {
  const { requests } = stubFetch([]);

  await fetchReports();

  expect(requests[0].query).toMatchObject({
    startDate: '2024-12-31',
    endDate: '2025-01-01',
    dataTypes: expect.stringMatching(/^DATE,/),
  });
});

test('accepts an empty body', async () => {
  stubFetch(new Response('\n'));

  expect(await fetchReports()).toEqual([]);
});

test('reads DATE as UTC', async () => {
  expect(await parseRow({})).toMatchObject({
    time: Date.parse('2025-01-01T00:51Z'),
  });
});

test.each(['2', '3', '6', '7', 'f'])(
  'discards a value with the quality code %s',
  async (qualityCode) => {
    expect(
      await parseRow({
        temperature: '9.4',
        temperature_Quality_Code: qualityCode,
      })
    ).toMatchObject({ airTempC: null });
  }
);

test.each(['', '-9999'])('reads the cell %p as missing', async (cell) => {
  expect(await parseRow({ sea_level_pressure: cell })).toMatchObject({
    seaLevelPressureHpa: null,
  });
});

test('reads the sky columns of older exports', async () => {
  expect(await parseRow({ sky_cover_1: 'BKN:07;' })).toMatchObject({
    weather: 'Mostly cloudy',
  });
});

test('lists only the airport stations that have a position', async () => {
  const lines = [
    'GHCN_ID,LATITUDE,LONGITUDE,ELEVATION,STATE,NAME,GSN,(US)HCN_(US)CRN,WMO_ID,ICAO,ISO_CODE',
    'USW00000001,45.25,-112.55,1585.0,MT,DILLON AP   ,,,,KDLN,US',
    'USC00000002,45.5,-111.5,1500.0,MT,RAIN "GAUGE",,,,,US',
    'USW00000003,,,,MT,NO POSITION,,,,KXXX,US',
    'USW00000004,45.5',
  ];
  stubFetch(new Response(lines.join('\r\n')));

  expect(await fetchGhcnhSites(nceiBaseUrl)).toEqual([
    { id: 'USW00000001', name: 'Dillon Airport', lat: 45.25, lon: -112.55 },
  ]);
});

test('treats an empty station list as a failure', async () => {
  stubFetch(new Response(''));

  await expect(fetchGhcnhSites(nceiBaseUrl)).rejects.toThrow(FeedError);
});

import { millisecondsInMinute } from 'date-fns/constants';

import { describeWeather } from '@/functions/src/feeds/weather/describeWeather';
import { selectWeather } from '@/functions/src/feeds/weather/selectWeather';

const INSTANT = Date.parse('2026-06-20T18:00Z');

function createReport(ageMinutes, values) {
  const time = INSTANT - ageMinutes * millisecondsInMinute;
  return {
    time,
    weather: null,
    airTempC: null,
    seaLevelPressureHpa: null,
    altimeterHpa: null,
    ...values,
  };
}

function selectWeatherFromReports(nearReports, farReports = []) {
  const stations = [
    { name: 'Near', distanceKm: 5, reports: nearReports },
    { name: 'Far', distanceKm: 40, reports: farReports },
  ];
  return selectWeather(stations, INSTANT);
}

test.each([
  [1023.4, 1024.5, 'rising'],
  [1023.4, 1024.4, 'steady'],
  [1024.4, 1023.4, 'steady'],
  [1024.4, 1023.3, 'falling'],
])('%d to %d hPa in 3 hours is %s', (earlierHpa, currentHpa, expectedTrend) => {
  const reports = [
    createReport(180, { seaLevelPressureHpa: earlierHpa }),
    createReport(0, { seaLevelPressureHpa: currentHpa }),
  ];

  expect(selectWeatherFromReports(reports).pressureTrend.value).toBe(
    expectedTrend
  );
});

test('compares altimeter settings when the earlier report lacks sea-level pressure', () => {
  const reports = [
    createReport(180, { altimeterHpa: 1025 }),
    createReport(0, { seaLevelPressureHpa: 1015, altimeterHpa: 1025 }),
  ];

  expect(selectWeatherFromReports(reports).pressureTrend.value).toBe('steady');
});

test('has no trend when the earlier report is only an hour old', () => {
  const reports = [
    createReport(60, { altimeterHpa: 1020 }),
    createReport(0, { altimeterHpa: 1025 }),
  ];

  expect(selectWeatherFromReports(reports).pressureTrend.status).toBe(
    'no_data'
  );
});

test.each([
  [90, 'available'],
  [91, 'no_data'],
])(
  'a report %d minutes from the catch gives the status %s',
  (ageMinutes, status) => {
    expect(
      selectWeatherFromReports([createReport(ageMinutes, { airTempC: 12 })])
        .airTempC.status
    ).toBe(status);
  }
);

test('takes only the missing field from a farther station', () => {
  const weather = selectWeatherFromReports(
    [createReport(0, { airTempC: 12 })],
    [createReport(0, { airTempC: 20, weather: 'Clear' })]
  );

  expect(weather).toMatchObject({
    airTempC: { station: { name: 'Near' } },
    weather: { station: { name: 'Far' } },
  });
});

test('skips a pressure that a catch would reject', () => {
  const weather = selectWeatherFromReports(
    [createReport(0, { altimeterHpa: 29.92 })],
    [createReport(0, { altimeterHpa: 1013 })]
  );

  expect(weather.pressureHpa.value).toBe(1013);
});

test.each([
  [['-RA', 'BR'], ['OVC'], 'Light rain'],
  [['+SHSN'], [], 'Heavy snow'],
  [['+TSRA'], [], 'Thunderstorm'],
  [['-FZDZ'], [], 'Light freezing drizzle'],
  [['RASN'], [], 'Rain and snow'],
  [['FZFG'], ['OVX'], 'Fog'],
  [['VCTS'], ['SCT'], 'Partly cloudy'],
  [['HZ'], ['CLR'], 'Clear'],
  [[], ['FEW', 'BKN', 'SCT'], 'Mostly cloudy'],
  [[], [], null],
])(
  'weather %j with sky %j is described as %p',
  (weatherGroups, skyCoverCodes, expectedText) => {
    expect(describeWeather(weatherGroups, skyCoverCodes)).toBe(expectedText);
  }
);

import fc from 'fast-check';

import {
  formatCoordinates,
  parseCoordinates,
} from '@/lib/domain/journal/coordinates';

describe('parseCoordinates', () => {
  test.each([
    '45.2331, -111.7516',
    '45.2331,-111.7516',
    '  45.2331   -111.7516\n',
    '+45.2331; -111.7516',
    '(45.2331, -111.7516)',
    '45.2331, −111.7516',
    '45.2331, -111.7516.',
    '\u200e45.2331, \u200e-111.7516',
    '45.2331 N., 111.7516 W.',
    '45 deg 13.986 N 111 deg 45.096 W',
    '45,2331 -111,7516',
    '45,2331, -111,7516',
    '45,2331,-111,7516',
    '45.2331° N, 111.7516° W',
    '45,2331° N, 111,7516° W',
    '45.2331n 111.7516w',
    '45.2331 north 111.7516 west',
    '45.2331, 111.7516 W',
    '45.2331 N, -111.7516 W',
    'N45.2331 W111.7516',
    '111.7516 W, 45.2331 N',
    'Lat: 45.2331 Long: -111.7516',
    'longitude=-111.7516, latitude=45.2331',
    "N 45° 13.986' W 111° 45.096'",
    '45 13.986, -111 45.096',
    `45°13'59.2"N 111°45'05.8"W`,
    '45°13’59.2”N 111°45’05.8”W',
    '45 13 59.2 N 111 45 5.8 W',
    'geo:45.2331,-111.7516',
    'geo:0,0?q=45.2331,-111.7516',
    'https://maps.apple.com/?ll=45.2331,-111.7516&q=Dropped%20Pin',
    'https://www.google.com/maps/search/?api=1&query=45.2331%2C-111.7516',
    'https://www.google.com/maps/@45.2331,-111.7516,15z',
    'https://www.google.com/maps/place/Varney/@45.3,-111.6,12z/data=!3d45.2331!4d-111.7516',
  ])('reads %j', (text) => {
    expect(parseCoordinates(text)).toEqual({
      position: {
        lat: expect.closeTo(45.2331, 4),
        lon: expect.closeTo(-111.7516, 4),
      },
    });
  });

  test.each(['-45.5, 168.25', '45.5 S 168.25 E', '-45 30, 168 15'])(
    'reads the southern and eastern position %j',
    (text) => {
      expect(parseCoordinates(text).position).toEqual({
        lat: -45.5,
        lon: 168.25,
      });
    }
  );

  test('keeps the sign of an angle under one degree', () => {
    expect(parseCoordinates('51 30, -0 30').position).toEqual({
      lat: 51.5,
      lon: -0.5,
    });
  });

  test.each([
    ['45.2331', /only one coordinate/],
    ['45,2331', /only one coordinate/],
    ["N 45° 13.986'", /only one coordinate/],
    ['-111.7516, 45.2331', /Latitude comes first/],
    ['45.2331, -211.7516', /Longitude runs/],
    ['45 73.9, -111 45.1', /under 60/],
    ['-45.2331 N, 111.7516 W', /minus sign/],
    ['https://maps.example/short-link', /no coordinates/],
    ['', /Enter latitude/],
    ['Varney Bridge', /Enter latitude/],
    ['45.2331abc, -111.7516', /Enter latitude/],
    ['45.2331 N, 11.7516 S', /Enter latitude/],
    ['45.2331 - 111.7516', /Enter latitude/],
    ['45,23 11.75', /Enter latitude/],
    ['45.2331, -111.7516, 1500', /Enter latitude/],
  ])('names the error in %j', (text, expectedError) => {
    expect(parseCoordinates(text)).toEqual({
      error: expect.stringMatching(expectedError),
    });
  });

  test('rejects oversized text', () => {
    expect(parseCoordinates('1 '.repeat(500_000)).error).toMatch(
      /Enter latitude/
    );
  });

  test('reads back any formatted position', () => {
    const positions = fc.record({
      lat: fc.double({ min: -90, max: 90, noNaN: true }),
      lon: fc.double({ min: -180, max: 180, noNaN: true }),
    });
    const property = fc.property(positions, ({ lat, lon }) => {
      expect(
        parseCoordinates(formatCoordinates({ lat, lon })).position
      ).toEqual({ lat: expect.closeTo(lat, 4), lon: expect.closeTo(lon, 4) });
    });

    fc.assert(property, { seed: 1 });
  });
});

test('formatCoordinates names the hemispheres', () => {
  expect(formatCoordinates({ lat: 45.2331, lon: -111.7516 })).toBe(
    '45.2331° N, 111.7516° W'
  );
});

import { formatAccuracy, formatDistance } from '@/lib/domain/journal/distance';

test.each([
  [0.008, 'metric', '8 m'],
  [0.9996, 'metric', '1 km'],
  [4.24, 'metric', '4.2 km'],
  [1234.5, 'metric', '1,235 km'],
  [0.008, 'imperial', '26 ft'],
  [0.8, 'imperial', '0.5 mi'],
  [100, 'imperial', '62 mi'],
])('%d km in %s units is %s', (distanceKm, units, expectedText) => {
  expect(formatDistance(distanceKm, units)).toBe(expectedText);
});

test('a pin that is not a GPS fix has no accuracy text', () => {
  expect(formatAccuracy(null, 'metric')).toBeUndefined();
});

import fc from 'fast-check';

import {
  cellIdSchema,
  getBoundsAround,
  getCellId,
  isAreaTooLarge,
  listCellIds,
} from '@/lib/domain/feeds/gridCell';

const positions = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lon: fc.double({ min: -180, max: 180, noNaN: true }),
});

function assertForAllPositions(predicate) {
  fc.assert(fc.property(positions, predicate), { seed: 1 });
}

test.each([
  [45.23, -111.75, '45_-112'],
  [-0.5, 0.5, '-1_0'],
  [90, 180, '89_-180'],
])('%d, %d is in cell %s', (lat, lon, cellId) => {
  expect(getCellId({ lat, lon })).toBe(cellId);
});

test('every position has a valid cell ID', () => {
  assertForAllPositions(
    (position) => cellIdSchema.safeParse(getCellId(position)).success
  );
});

test.each(['90_0', '0_180', '05_10', '-0_0', '45', '45_-112/x', 'NaN_NaN'])(
  'rejects the cell ID %s',
  (cellId) => {
    expect(cellIdSchema.safeParse(cellId).success).toBe(false);
  }
);

test('lists every cell that a viewport overlaps', () => {
  expect(
    listCellIds({ south: 44.9, west: -112.1, north: 45.1, east: -111.9 })
  ).toEqual(['44_-113', '44_-112', '45_-113', '45_-112']);
});

test.each([
  [179.5, -179.5],
  [179.5, 180.5],
  [-180.5, -179.5],
])('lists the cells across the antimeridian from %d to %d', (west, east) => {
  expect(listCellIds({ south: 51.2, west, north: 51.8, east })).toEqual([
    '51_179',
    '51_-180',
  ]);
});

test('an area of 20 cells is allowed', () => {
  expect(
    isAreaTooLarge({ south: 40.5, west: -110.5, north: 44.5, east: -107.5 })
  ).toBe(false);
});

test('an area of 21 cells is too large', () => {
  expect(
    isAreaTooLarge({ south: 40.5, west: -110.5, north: 46.5, east: -108.5 })
  ).toBe(true);
});

test('the area within 100 km of any position is allowed', () => {
  assertForAllPositions(
    (position) => !isAreaTooLarge(getBoundsAround(position, 100))
  );
});

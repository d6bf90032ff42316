import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { canUseCurrentPosition, movePin } from '@/lib/domain/journal/pin';
import { NO_LOCATION } from '@/lib/domain/records/fields';

const MADISON = {
  id: 'madison',
  name: 'Madison River',
  lat: 45.24,
  lon: -111.75,
};
const SPRING_CREEK = {
  id: 'spring-creek',
  name: 'Blaine Spring Creek',
  lat: 45.22,
  lon: -111.79,
};
const GALLATIN = {
  id: 'gallatin',
  name: 'Gallatin River',
  lat: 45.5,
  lon: -111.27,
};
const WATERS = [
  SPRING_CREEK,
  MADISON,
  GALLATIN,
  { id: 'pond', name: 'Pond', lat: null, lon: null },
];

const MADISON_FIX = { lat: 45.2331, lon: -111.7516, accuracyM: 8 };
const MADISON_LOCATION = { ...MADISON_FIX, waterBodyId: 'madison' };

describe('movePin', () => {
  test('proposes the nearest water', () => {
    expect(movePin(NO_LOCATION, MADISON_FIX, WATERS)).toEqual(MADISON_LOCATION);
  });

  test('proposes no distant water', () => {
    expect(
      movePin(NO_LOCATION, MADISON_FIX, [GALLATIN]).waterBodyId
    ).toBeNull();
  });

  test('replaces a proposed water', () => {
    expect(
      movePin(MADISON_LOCATION, { lat: 45.51, lon: -111.27 }, WATERS)
        .waterBodyId
    ).toBe('gallatin');
  });

  test('keeps a water that the angler chose', () => {
    expect(
      movePin({ ...NO_LOCATION, waterBodyId: 'pond' }, MADISON_FIX, WATERS)
        .waterBodyId
    ).toBe('pond');
  });

  test('replaces a deleted water', () => {
    expect(
      movePin({ ...NO_LOCATION, waterBodyId: 'deleted' }, MADISON_FIX, WATERS)
        .waterBodyId
    ).toBe('madison');
  });

  test('takes the water that supplied the pin', () => {
    const pin = { lat: 45.5, lon: -111.27, waterBodyId: 'gallatin' };

    expect(
      movePin({ ...NO_LOCATION, waterBodyId: 'pond' }, pin, WATERS).waterBodyId
    ).toBe('gallatin');
  });

  test('drops the GPS accuracy for a typed pin', () => {
    expect(
      movePin(MADISON_LOCATION, { lat: 45.23, lon: -111.75 }, WATERS).accuracyM
    ).toBeNull();
  });

  test('removes a proposed water with the pin', () => {
    expect(movePin(MADISON_LOCATION, null, WATERS)).toEqual(NO_LOCATION);
  });
});

describe('canUseCurrentPosition', () => {
  const now = Date.parse('2026-04-18T21:30Z');
  const createTime = (ageMs) => ({ instant: now - ageMs, utcOffsetMinutes: 0 });

  test.each([
    ['an in-app photo', true, null],
    [
      'a gallery photo from two minutes ago',
      true,
      { takenAt: createTime(2 * millisecondsInMinute), position: null },
    ],
    [
      'a gallery photo from an hour ago',
      false,
      { takenAt: createTime(millisecondsInHour), position: null },
    ],
    ['an undated gallery photo', false, { takenAt: null, position: null }],
    [
      'a gallery photo with a position',
      false,
      { takenAt: createTime(0), position: MADISON_FIX },
    ],
  ])('for %s is %s', (_, expected, metadata) => {
    expect(canUseCurrentPosition(metadata, now)).toBe(expected);
  });
});

import { moveCatchTime } from '@/lib/domain/catches/catchTime';

const WINTER_INSTANT = Date.UTC(2026, 11, 1, 19);
const SUMMER_INSTANT = Date.UTC(2026, 6, 1, 19);

// The device is in Mountain Time.
jest.spyOn(Date.prototype, 'getTimezoneOffset').mockImplementation(function () {
  return this.getUTCMonth() === 6 ? 360 : 420;
});

test('a catch moved from winter to summer stays at noon on the clock', () => {
  expect(
    moveCatchTime(
      { caughtAt: WINTER_INSTANT, utcOffsetMinutes: -420 },
      SUMMER_INSTANT
    )
  ).toEqual({ caughtAt: Date.UTC(2026, 6, 1, 18), utcOffsetMinutes: -360 });
});

test('a catch from another time zone keeps its offset', () => {
  expect(
    moveCatchTime(
      { caughtAt: WINTER_INSTANT, utcOffsetMinutes: 780 },
      SUMMER_INSTANT
    )
  ).toEqual({ caughtAt: SUMMER_INSTANT, utcOffsetMinutes: 780 });
});

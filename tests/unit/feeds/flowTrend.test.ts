import { millisecondsInHour } from 'date-fns/constants';

import { getFlowTrend } from '@/lib/domain/feeds/flowHistory';

const NOW = Date.parse('2026-06-20T18:00Z');

function createPoint(ageHours, flowCfs) {
  return { time: NOW - ageHours * millisecondsInHour, flowCfs };
}

test.each([
  [1000, 1051, 'rising'],
  [1000, 1050, 'steady'],
  [1000, 949, 'falling'],
  [0, 0, 'steady'],
  [0, 4, 'rising'],
  [-100, -102, 'steady'],
])('%d to %d cfs in 24 hours is %s', (earlierCfs, latestCfs, trend) => {
  expect(
    getFlowTrend([createPoint(24, earlierCfs), createPoint(0, latestCfs)], NOW)
  ).toBe(trend);
});

test('uses the last measured point when the newest hour has no value yet', () => {
  expect(
    getFlowTrend(
      [createPoint(25, 100), createPoint(1, 200), createPoint(0, null)],
      NOW
    )
  ).toBe('rising');
});

test('has no trend when the gauge stopped measuring days ago', () => {
  expect(
    getFlowTrend(
      [createPoint(72, 100), createPoint(48, 200), createPoint(0, null)],
      NOW
    )
  ).toBeNull();
});

test('has no trend without a measurement 24 hours earlier', () => {
  expect(
    getFlowTrend([createPoint(24, null), createPoint(0, 200)], NOW)
  ).toBeNull();
});

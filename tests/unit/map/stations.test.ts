import { millisecondsInDay } from 'date-fns/constants';

import { plotFlowChart } from '@/lib/domain/map/flowChart';
import { formatAge } from '@/lib/domain/map/formatAge';
import { listStationReadings } from '@/lib/domain/map/stationReadings';
import { createFlowStation } from '@/tests/helpers/factories/flowStation';

const NOW = Date.parse('2026-06-20T18:00:00Z');

const listReadingTexts = (changes) =>
  listStationReadings(createFlowStation(changes), 'metric').map(
    ({ text }) => text
  );

function plotFlows(flows) {
  const points = flows.map((flowCfs, index) => ({
    time: NOW + index * millisecondsInDay,
    flowCfs,
  }));
  return plotFlowChart(points, 700, 100);
}

test('a flow of 0 is a value', () => {
  expect(listReadingTexts({ flowCfs: 0 })).toEqual(['0 cfs', '11.5 °C']);
});

test('a missing value is replaced by its reason', () => {
  expect(
    listReadingTexts({ waterTempC: null, waterTempMissingReason: 'equipment' })
  ).toEqual(['1,240 cfs', 'Equipment failure']);
});

test('a station without a flow sensor lists its temperature first', () => {
  expect(listReadingTexts({ flowCfs: null })).toEqual(['11.5 °C']);
});

test('a reading that is ahead of the device clock is from "just now"', () => {
  expect(formatAge(NOW + millisecondsInDay, NOW)).toBe('just now');
});

test('a missing flow is a gap in the line', () => {
  expect(
    plotFlows([100, 110, null, 120, 130]).linePath.match(/M/g)
  ).toHaveLength(2);
});

test('a dry creek is a line along the bottom', () => {
  expect(plotFlows([0, 0]).linePath).toBe('M600,100L700,100');
});

test('the chart labels 7 days when the history is shorter', () => {
  expect(
    new Set(plotFlows([100]).dayTicks.map(({ label }) => label)).size
  ).toBe(7);
});

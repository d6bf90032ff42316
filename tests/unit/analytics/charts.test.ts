import { createCharts } from '@/lib/domain/analytics/charts';
import { createCatch, createCatchLog } from '@/tests/helpers/factories/catch';

function createChart(name, changeList, units = 'metric') {
  return createCharts(changeList.map(createCatch), units)[name];
}

function listCounts({ bars }) {
  return bars.map(({ label, catches }) => [label, catches.length]);
}

test.each(Object.entries(createCharts(createCatchLog(300), 'metric')))(
  'the %s chart counts each catch once',
  (name, { bars, missingCount }) => {
    const chartedIds = bars.flatMap(({ catches }) =>
      catches.map(({ id }) => id)
    );
    const expectedIds = createCatchLog(300)
      .filter(({ waterTempC }) => name !== 'waterTemp' || waterTempC !== null)
      .map(({ id }) => id);

    expect(chartedIds.sort()).toEqual(expectedIds.sort());
    expect(missingCount).toBe(300 - expectedIds.length);
  }
);

test('the sizes of a fly share a bar, and the most successful fly is first', () => {
  const chart = createChart('fly', [
    { flyName: 'Frenchie' },
    { flyHookSize: 16 },
    { flyHookSize: 20 },
  ]);

  expect(listCounts(chart)).toEqual([
    ['Sparkle Dun', 2],
    ['Frenchie', 1],
  ]);
});

test('temperature bands include their lower limit and leave no gap', () => {
  const chart = createChart(
    'waterTemp',
    [-0.1, 0, 1.99, 4].map((waterTempC) => ({ waterTempC }))
  );

  expect(listCounts(chart)).toEqual([
    ['-2 to 0 °C', 1],
    ['0–2 °C', 2],
    ['2–4 °C', 0],
    ['4–6 °C', 1],
  ]);
});

test('temperature bands are labeled in the displayed unit', () => {
  expect(
    listCounts(createChart('waterTemp', [{ waterTempC: 11 }], 'imperial'))
  ).toEqual([['50–54 °F', 1]]);
});

test.each([
  ['fly', 'flyName'],
  ['waterTemp', 'waterTempC'],
  ['pressureTrend', 'pressureTrend'],
  ['moonPhase', 'moonPhase'],
])('the %s chart counts a null value as missing', (name, field) => {
  expect(createChart(name, [{ [field]: null }])).toMatchObject({
    maxCount: 0,
    missingCount: 1,
  });
});

test('the hour is that at the offset of each catch', () => {
  const chart = createChart('hour', [
    { utcOffsetMinutes: -360 },
    { utcOffsetMinutes: 180 },
  ]);

  expect(listCounts(chart).filter(([, count]) => count > 0)).toEqual([
    ['12 AM', 1],
    ['3 PM', 1],
  ]);
});

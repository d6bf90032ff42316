import { createCharts } from '@/lib/domain/analytics/charts';
import { listFindings } from '@/lib/domain/analytics/findings';
import { createCatch } from '@/tests/helpers/factories/catch';

function listFindingTexts(...flyCounts) {
  const catches = flyCounts.flatMap(([flyName, count]) =>
    Array(count).fill(createCatch({ flyName, waterTempC: 11 }))
  );
  return listFindings(createCharts(catches, 'imperial')).map(
    ({ text }) => text
  );
}

test('each finding states its sample size', () => {
  expect(listFindingTexts(['Zebra Midge', 9], ['Frenchie', 5])).toEqual([
    '9 of your 14 fish at 50–54 °F took a Zebra Midge',
    '9 of your 14 fish on falling pressure took a Zebra Midge',
    '9 of your 14 fish between 3 PM and 4 PM took a Zebra Midge',
  ]);
});

test.each([
  ['too few catches', [['Zebra Midge', 7]]],
  [
    'a tie',
    [
      ['Zebra Midge', 5],
      ['Frenchie', 5],
    ],
  ],
  [
    'a small lead',
    [
      ['Zebra Midge', 3],
      ['Frenchie', 2],
      ['Scud', 2],
      ['RS2', 2],
    ],
  ],
  ['no recorded fly', [[null, 10]]],
])('there is none for %s', (_, flyCounts) => {
  expect(listFindingTexts(...flyCounts)).toEqual([]);
});

test.each([
  ['an', 'Elk Hair Caddis'],
  ['an', 'RS2'],
  ['an', 'X-Caddis'],
  ['a', 'WD-40'],
  ['a', 'Scud'],
])('writes "%s %s"', (article, flyName) => {
  expect(listFindingTexts([flyName, 8])[0]).toMatch(
    `took ${article} ${flyName}`
  );
});

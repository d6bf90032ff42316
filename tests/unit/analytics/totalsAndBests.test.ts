import { millisecondsInHour } from 'date-fns/constants';

import { listPersonalBests } from '@/lib/domain/analytics/personalBests';
import { computeTotals } from '@/lib/domain/analytics/totals';
import { createCatch } from '@/tests/helpers/factories/catch';
import { SAMPLE_TIME } from '@/tests/helpers/sync/sampleRecords';

const TROUT = createCatch();

test('totals count days by the local date', () => {
  const catches = [0, 5, 24].map((hourCount) =>
    createCatch({ caughtAt: SAMPLE_TIME + hourCount * millisecondsInHour })
  );

  expect(computeTotals(catches)).toEqual({
    catchCount: 3,
    dayCount: 2,
    bestDayCatchCount: 2,
    speciesCount: 1,
  });
});

test('each species has its own best', () => {
  const bluegill = createCatch({
    species: 'Bluegill',
    lengthMm: 150,
    weightG: null,
  });

  expect(listPersonalBests([TROUT, bluegill])).toEqual([
    { record: bluegill, category: 'length' },
    { record: TROUT, category: 'both' },
  ]);
});

test('the longest and the heaviest can be different fish', () => {
  const heavyTrout = createCatch({ lengthMm: 400, weightG: 2000 });

  expect(listPersonalBests([TROUT, heavyTrout])).toEqual([
    { record: TROUT, category: 'length' },
    { record: heavyTrout, category: 'weight' },
  ]);
});

test('the earlier fish wins a tie', () => {
  expect(
    listPersonalBests([createCatch({ caughtAt: SAMPLE_TIME + 1 }), TROUT])
  ).toEqual([{ record: TROUT, category: 'both' }]);
});

test('an unmeasured fish is not a best', () => {
  expect(
    listPersonalBests([createCatch({ lengthMm: null, weightG: null })])
  ).toEqual([]);
});

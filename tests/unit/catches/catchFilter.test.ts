import { EMPTY_FILTER, filterCatches } from '@/lib/domain/catches/catchFilter';
import {
  createCustomRange,
  getCatchDayIndex,
  listDateRanges,
} from '@/lib/domain/catches/dateRange';
import { NO_FLY } from '@/lib/domain/catches/newCatch';
import { createCatch } from '@/tests/helpers/factories/catch';
import { createWaterInput } from '@/tests/helpers/factories/waterBody';
import { SAMPLE_TIME } from '@/tests/helpers/sync/sampleRecords';

const TROUT = createCatch();
/** Caught on December 31, 2025 at its own offset. */
const CARP = createCatch({
  ...NO_FLY,
  id: 'catch-2',
  species: 'Carp',
  waterBodyId: null,
  note: '',
  caughtAt: Date.UTC(2026, 0, 1, 2),
});

function applyFilter(changes) {
  return filterCatches([TROUT, CARP], { ...EMPTY_FILTER, ...changes }, [
    createWaterInput().fields,
  ]);
}

test.each([
  ' BROWN ',
  'browns',
  'brown trout.',
  'sparkle #18',
  'madison',
  'willows',
  'madison, brown',
])('the search "%s" finds its catch', (query) => {
  expect(applyFilter({ query })).toEqual([TROUT]);
});

test.each(['brown carp', 'null', '.*'])(
  'the search "%s" finds nothing',
  (query) => {
    expect(applyFilter({ query })).toEqual([]);
  }
);

test('a blank search keeps every catch', () => {
  expect(applyFilter({ query: '  ' })).toHaveLength(2);
});

test.each([
  { species: 'Brown trout' },
  { flyName: 'Sparkle Dun' },
  { waterBodyId: 'water-1' },
])('filters by %j', (changes) => {
  expect(applyFilter(changes)).toEqual([TROUT]);
});

test('offers each season that has a catch', () => {
  expect(
    listDateRanges([CARP, TROUT], SAMPLE_TIME).map(({ label }) => label)
  ).toEqual(['Last 7 days', 'Last 30 days', '2026 season', '2025 season']);
});

test('a season uses the date at the offset of the catch', () => {
  const dateRange = listDateRanges([CARP], SAMPLE_TIME).at(-1);

  expect(applyFilter({ dateRange })).toEqual([CARP]);
});

test('a custom range includes both limits, in either order', () => {
  expect(
    applyFilter({
      dateRange: createCustomRange([TROUT, CARP].map(getCatchDayIndex)),
    })
  ).toHaveLength(2);
});

import {
  hasWaterNamed,
  searchWaters,
  sortWaters,
} from '@/lib/domain/journal/waters';

const WATERS = [
  { name: 'Madison River', lat: 45.24, lon: -111.75 },
  { name: 'Farm pond', lat: null, lon: null },
  { name: "Henry's Fork", lat: 44.37, lon: -111.4 },
];

function getNames(waters) {
  return waters.map(({ name }) => name);
}

test('waters sort by distance, with unpinned ones last', () => {
  expect(getNames(sortWaters(WATERS, { lat: 45.2, lon: -111.7 }))).toEqual([
    'Madison River',
    "Henry's Fork",
    'Farm pond',
  ]);
});

test('waters sort by name without an origin', () => {
  expect(getNames(sortWaters(WATERS, null))).toEqual([
    'Farm pond',
    "Henry's Fork",
    'Madison River',
  ]);
});

test.each(['henrys', ' HENRY’S  fork '])(
  'a search for %j ignores case, spaces and apostrophes',
  (query) => {
    expect(getNames(searchWaters(WATERS, query))).toEqual(["Henry's Fork"]);
  }
);

test.each([
  ['st joe', 'St. Joe River'],
  ['rio penasco', 'Río Peñasco'],
  ['snake south fork', 'South Fork of the Snake'],
])('a search for %j finds %s', (query, name) => {
  expect(getNames(searchWaters([...WATERS, { name }], query))).toEqual([name]);
});

test('part of an existing name is not a duplicate', () => {
  expect(hasWaterNamed(WATERS, 'Madison')).toBe(false);
});

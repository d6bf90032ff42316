import { bundledCatalog } from '@/lib/catalog/bundledCatalog';
import { searchFlies } from '@/lib/domain/flyBox/searchFlies';

import {
  createInventory,
  createInventoryWithCustomFly,
  createInventoryWithoutSparkleDun,
} from './inventoryFactories';

function searchFlyIds(query, inventory = createInventory()) {
  return searchFlies(bundledCatalog, inventory, query).map(({ id }) => id);
}

test('a blank query lists every fly', () => {
  expect(searchFlyIds(' ')).toHaveLength(200);
});

test.each(['griffiths 20', ' GRIFFITH’S gnat, #20', 'grif size 20'])(
  '"%s" finds one fly',
  (query) => {
    expect(searchFlyIds(query)).toEqual(['griffiths-gnat-black-20']);
  }
);

test('a number does not match the start of a size', () => {
  expect(searchFlyIds('gnat 2')).toEqual([]);
});

test('finds a fly by its insect and type', () => {
  expect(searchFlyIds('midge dry')).toContain('griffiths-gnat-black-20');
});

test('a fly that is out of stock comes last', () => {
  expect(
    searchFlyIds('sparkle dun', createInventoryWithoutSparkleDun()).at(-1)
  ).toBe('sparkle-dun-olive-18');
});

test.each([
  ['dries', 'dry'],
  ['mayflies', 'mayfly'],
  ['Midges', 'midge'],
])('the plural "%s" finds the same flies as "%s"', (plural, singular) => {
  expect(searchFlyIds(plural)).toEqual(searchFlyIds(singular));
});

test.each([
  ['dry fly', 'dry'],
  ['stone flies', 'stone'],
  ['wooly bugger', 'woolly bugger'],
  ['grey', 'gray'],
  ['RS-2', 'rs2'],
  ['adams16', 'adams 16'],
  ['Adams (sz. 16)', 'adams 16'],
  ['partridge & orange', 'partridge and orange'],
])('"%s" finds the same flies as "%s"', (query, catalogSpelling) => {
  const expectedIds = searchFlyIds(catalogSpelling);

  expect(expectedIds).not.toEqual([]);
  expect(new Set(searchFlyIds(query))).toEqual(new Set(expectedIds));
});

test.each(['blue winged olive', 'BWOs'])(
  'the hatch name "%s" finds an imitation that has another name',
  (query) => {
    expect(searchFlyIds(query)).toContain('sparkle-dun-olive-18');
  }
);

test('a size narrows the imitations of a hatch', () => {
  const flies = searchFlies(bundledCatalog, createInventory(), 'pmd 16');

  expect(new Set(flies.map(({ hookSize }) => hookSize))).toEqual(new Set([16]));
});

test('a match by name comes before a match by insect', () => {
  expect(searchFlyIds('caddis')[0]).toContain('caddis');
});

test('finds a custom fly', () => {
  expect(searchFlyIds('cdc olive 18', createInventoryWithCustomFly())[0]).toBe(
    'custom-fly'
  );
});

test('treats regular expression syntax as text', () => {
  expect(searchFlyIds('.* (')).toEqual([]);
});

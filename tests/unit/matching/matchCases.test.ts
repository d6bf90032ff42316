import { bundledCatalog } from '@/lib/catalog/bundledCatalog';
import { riseTypeSchema } from '@/lib/domain/angling';
import { matchFlies } from '@/lib/domain/matching/matchFlies';
import { ALL_SPECIMENS } from '@/lib/domain/specimen';

import { createInventory } from '../flyBox/inventoryFactories';
import matchCases from './match-cases.json';

const ALL_QUERIES = ALL_SPECIMENS.flatMap((specimen) =>
  riseTypeSchema.options.flatMap((riseType) =>
    [null, 2, 14, 26].map((hookSize) => ({
      specimen,
      riseType,
      hookSize,
      color: null,
    }))
  )
);

describe.each([
  ['with the kit', createInventory()],
  ['without a kit', createInventory({ kitId: null })],
])('matchFlies %s', (_description, inventory) => {
  function getFlyNames(query) {
    return matchFlies(bundledCatalog, inventory, query).flies.map(
      ({ fly }) => fly.name
    );
  }

  it.each(matchCases)(
    'satisfies the case $insectId $stage $riseType',
    (matchCase) => {
      const {
        insectId,
        stage,
        riseType,
        expectedPresentations,
        expectedAnyOfPatterns,
      } = matchCase;
      const query = {
        specimen: { insectId, stage },
        riseType,
        hookSize: null,
        color: null,
      };

      const { presentation, flies } = matchFlies(
        bundledCatalog,
        inventory,
        query
      );

      expect(expectedPresentations).toContain(presentation);
      expect(
        flies.filter(({ fly }) => expectedAnyOfPatterns.includes(fly.name))
      ).not.toEqual([]);
    }
  );

  it('never returns an empty result', () => {
    expect(
      ALL_QUERIES.filter((query) => getFlyNames(query).length === 0)
    ).toEqual([]);
  });

  it('never returns more than five flies', () => {
    expect(
      ALL_QUERIES.filter((query) => getFlyNames(query).length > 5)
    ).toEqual([]);
  });

  it('never repeats a pattern', () => {
    const nameLists = ALL_QUERIES.map(getFlyNames);

    expect(
      nameLists.filter((names) => new Set(names).size < names.length)
    ).toEqual([]);
  });
});

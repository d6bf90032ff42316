import { bundledCatalog } from '@/lib/catalog/bundledCatalog';
import { matchFlies } from '@/lib/domain/matching/matchFlies';

import {
  createCustomBox,
  createCustomFly,
  createInventory,
  createInventoryEntry,
  createInventoryWithCustomFly,
  createInventoryWithoutSparkleDun,
} from '../flyBox/inventoryFactories';

const OLIVE_DUN_QUERY = {
  specimen: { insectId: 'mayfly', stage: 'dun' },
  riseType: 'sipping',
  hookSize: 18,
  color: 'olive',
};

function getFlyIds(queryOverrides = {}, inventory = createInventory()) {
  const query = { ...OLIVE_DUN_QUERY, ...queryOverrides };
  return matchFlies(bundledCatalog, inventory, query).flies.map(
    ({ fly }) => fly.id
  );
}

describe('stock', () => {
  it('ranks an owned fly before a closer imitation that is not owned', () => {
    const inventory = createInventory({
      kitId: null,
      customBoxes: [createCustomBox()],
      inventoryEntries: [createInventoryEntry({ flyId: 'rs2-gray-22' })],
    });

    expect(getFlyIds({}, inventory)[0]).toBe('rs2-gray-22');
  });

  it('ranks the next fly first when the best one is out of stock', () => {
    expect(getFlyIds({}, createInventoryWithoutSparkleDun())[0]).toBe(
      'parachute-bwo-olive-18'
    );
  });

  it('returns the slot of an owned fly', () => {
    const { flies } = matchFlies(
      bundledCatalog,
      createInventory(),
      OLIVE_DUN_QUERY
    );

    expect(flies[0]).toMatchObject({
      fly: { id: 'sparkle-dun-olive-18' },
      slot: { boxId: 'kit-2', row: 'C', col: 4 },
    });
  });
});

describe('custom flies', () => {
  it('ranks a custom fly before a kit fly that ties with it', () => {
    expect(getFlyIds({}, createInventoryWithCustomFly())[0]).toBe('custom-fly');
  });

  it('ranks a custom fly after a kit fly of a closer size', () => {
    const inventory = createInventoryWithCustomFly({ hookSize: 20 });

    expect(getFlyIds({}, inventory)[0]).toBe('sparkle-dun-olive-18');
  });

  it('does not rank a custom fly without a slot as owned', () => {
    const inventory = createInventory({ customFlies: [createCustomFly()] });

    expect(getFlyIds({}, inventory)).not.toContain('custom-fly');
  });

  it('treats a custom fly with the name of a pattern as that pattern', () => {
    const inventory = createInventoryWithCustomFly({ name: 'sparkle dun' });

    expect(getFlyIds({}, inventory).slice(0, 2)).toEqual([
      'custom-fly',
      'parachute-bwo-olive-18',
    ]);
  });
});

describe('presentation, size and color', () => {
  it('ranks the recommended presentation before size', () => {
    expect(getFlyIds({ hookSize: 24, color: null }).slice(0, 4)).toEqual([
      'parachute-bwo-olive-24',
      'sparkle-dun-olive-20',
      'parachute-adams-gray-20',
      'rs2-gray-24',
    ]);
  });

  it('ranks size before color', () => {
    expect(getFlyIds({ hookSize: 22, color: 'gray' })[0]).toBe(
      'parachute-bwo-olive-22'
    );
  });

  it('ranks color before catalog order', () => {
    expect(getFlyIds({ color: 'gray' })[0]).toBe('parachute-adams-gray-18');
  });

  it('ranks a similar color before an unrelated color', () => {
    expect(getFlyIds({ color: 'brown' })[0]).toBe('comparadun-rust-18');
  });

  it('prefers the smaller of two equally distant sizes', () => {
    expect(getFlyIds({ hookSize: 17 })[0]).toBe('sparkle-dun-olive-18');
  });

  it('drops flies more than two even sizes away', () => {
    expect(getFlyIds({ hookSize: 4 })).toEqual([
      'hex-paradrake-yellow-6',
      'green-drake-cream-8',
      'quigley-cripple-yellow-8',
    ]);
  });

  it('keeps distant sizes when no other fly remains', () => {
    const query = {
      specimen: { insectId: 'scud', stage: 'any' },
      riseType: 'none',
      hookSize: 2,
    };

    expect(getFlyIds(query)).toEqual(['scud-olive-14', 'ray-charles-gray-16']);
  });

  it('ignores size and color when the advice imitates another insect', () => {
    const specimen = { insectId: 'stonefly', stage: 'nymph' };

    expect(getFlyIds({ specimen, hookSize: 6, color: 'yellow' })).toEqual(
      getFlyIds({ specimen, hookSize: null, color: null })
    );
  });
});

describe('catalog order', () => {
  it('uses the default variant without a size or color', () => {
    expect(getFlyIds({ hookSize: null, color: null })[0]).toBe(
      'sparkle-dun-olive-16'
    );
  });

  it.each([
    ['sipping', 'spent-partridge-caddis-olive-16'],
    ['splashy', 'elk-hair-caddis-tan-14'],
  ])(
    'starts with the preferred caddis pattern for %s rises',
    (riseType, expectedFlyId) => {
      const specimen = { insectId: 'caddis', stage: 'adult' };

      expect(
        getFlyIds({ specimen, riseType, hookSize: null, color: null })[0]
      ).toBe(expectedFlyId);
    }
  );
});

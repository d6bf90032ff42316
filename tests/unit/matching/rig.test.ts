import { bundledCatalog } from '@/lib/catalog/bundledCatalog';
import { matchFlies } from '@/lib/domain/matching/matchFlies';
import { getRig } from '@/lib/domain/matching/rig';

import { createInventory } from '../flyBox/inventoryFactories';

describe('getRig', () => {
  it.each([
    [6, '7.5 ft', '2X'],
    [12, '9 ft', '4X'],
    [14, '9 ft', '5X'],
    [18, '12 ft', '6X'],
    [24, '12 ft', '7X'],
  ])(
    'rigs a size %i dry fly with a %s leader and %s',
    (hookSize, leader, tippet) => {
      expect(getRig(bundledCatalog, 'dry', hookSize)).toMatchObject({
        leader,
        tippet,
      });
    }
  );

  it('limits a small streamer to 4X', () => {
    expect(getRig(bundledCatalog, 'streamer', 18).tippet).toBe('4X');
  });
});

describe('the rig of a match', () => {
  it.each([
    ['sipping', 'Fish it dry, dead drift'],
    ['leaping', 'Skitter it across the top'],
  ])('has the headline for %s rises', (riseType, expectedHeadline) => {
    const query = {
      specimen: { insectId: 'caddis', stage: 'adult' },
      riseType,
      hookSize: null,
      color: null,
    };

    const { rig } = matchFlies(bundledCatalog, createInventory(), query);

    expect(rig.headline).toBe(expectedHeadline);
  });
});

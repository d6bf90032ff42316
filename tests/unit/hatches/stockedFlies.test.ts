import { bundledCatalog } from '@/lib/catalog/bundledCatalog';
import { countStockedFlies } from '@/lib/domain/hatches/stockedFlies';

import {
  createInventory,
  createInventoryWithoutSparkleDun,
} from '../flyBox/inventoryFactories';

describe('countStockedFlies', () => {
  const { hatches } = bundledCatalog;
  const oliveHatch = hatches.find(({ id }) => id === 'blue-winged-olive');
  const kitInventory = createInventory();

  it('counts the flies that fit the stage, size and color', () => {
    expect(countStockedFlies(kitInventory, oliveHatch)).toBe(7);
  });

  it('excludes a fly that is out of stock', () => {
    expect(
      countStockedFlies(createInventoryWithoutSparkleDun(), oliveHatch)
    ).toBe(6);
  });

  it('finds a kit fly for every hatch', () => {
    expect(
      hatches.filter((hatch) => countStockedFlies(kitInventory, hatch) === 0)
    ).toEqual([]);
  });
});

import { listImitations } from '@/lib/domain/matching/imitations';
import { ALL_SPECIMENS } from '@/lib/domain/specimen';

import { createCustomFly, createInventory } from '../flyBox/inventoryFactories';

const DUN = { insectId: 'mayfly', stage: 'dun' };

describe('listImitations', () => {
  it.each(ALL_SPECIMENS)(
    'finds a fly that imitates $insectId $stage',
    (specimen) => {
      const [{ fly }] = listImitations(createInventory(), specimen, 1);

      expect(fly.matchesInsect).toContainEqual(specimen);
    }
  );

  it('lists each pattern once', () => {
    const imitations = listImitations(createInventory(), DUN, 5);

    expect(new Set(imitations.map(({ fly }) => fly.name)).size).toBe(5);
  });

  it('puts a fly that is not in stock last', () => {
    const customFly = createCustomFly({ matchesInsect: [DUN] });
    const inventory = createInventory({ customFlies: [customFly] });

    expect(listImitations(inventory, DUN, 100).at(-1).fly.id).toBe(
      customFly.id
    );
  });
});

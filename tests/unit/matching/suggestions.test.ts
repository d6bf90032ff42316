import { bundledCatalog } from '@/lib/catalog/bundledCatalog';
import { getNoTakeSuggestions } from '@/lib/domain/matching/suggestions';

import { createInventory } from '../flyBox/inventoryFactories';

const inventory = createInventory();

function getSuggestions(query) {
  return getNoTakeSuggestions(bundledCatalog, inventory, {
    hookSize: null,
    color: null,
    ...query,
  });
}

function getLinkedId(suggestion) {
  return suggestion.kind === 'fly' ? suggestion.fly.id : suggestion.tutorialId;
}

describe('getNoTakeSuggestions', () => {
  const oliveDunQuery = {
    specimen: { insectId: 'mayfly', stage: 'dun' },
    riseType: 'sipping',
    hookSize: 18,
    color: 'olive',
  };

  it('orders the dry fly steps as drift, size, emerger, pattern and dropper', () => {
    expect(getSuggestions(oliveDunQuery).map(getLinkedId)).toEqual([
      'rig-dry',
      'sparkle-dun-olive-20',
      'rs2-olive-18',
      'parachute-bwo-olive-18',
      'rig-dry-dropper',
    ]);
  });

  it('returns the slot of a suggested fly', () => {
    expect(getSuggestions(oliveDunQuery)[1].slot.id).toBe('kit-2_C_5');
  });

  it('omits a step that has no fly', () => {
    const query = {
      specimen: { insectId: 'damselfly', stage: 'adult' },
      riseType: 'leaping',
    };

    expect(getSuggestions(query).map(getLinkedId)).toEqual([
      'rig-dry',
      'rig-dry-dropper',
    ]);
  });

  it('never links a fly or tutorial twice', () => {
    const idLists = bundledCatalog.advice.map(({ specimen, riseType }) =>
      getSuggestions({ specimen, riseType }).map(getLinkedId)
    );

    expect(idLists.filter((ids) => new Set(ids).size < ids.length)).toEqual([]);
  });
});

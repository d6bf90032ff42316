import { bundledCatalog } from '@/lib/catalog/bundledCatalog';
import { RISEFORM_KIT_ID } from '@/lib/domain/catalog/kitLayout';
import { buildFlyInventory } from '@/lib/domain/flyBox/flyInventory';
import { getSlotId } from '@/lib/domain/flyBox/slot';
import { NO_PHOTO } from '@/lib/domain/records/fields';

const RECORD_FIELDS = { userId: 'user-1', updatedAt: 1, deletedAt: null };

export function createCustomFly(overrides = {}) {
  return {
    ...RECORD_FIELDS,
    ...NO_PHOTO,
    id: 'custom-fly',
    owner: 'user',
    name: 'CDC Olive',
    type: 'dry',
    hookSize: 18,
    color: 'olive',
    patternDescription: '',
    presentation: '',
    presentationTypes: ['dry'],
    conditions: '',
    rigging: '',
    matchesInsect: [{ insectId: 'mayfly', stage: 'dun' }],
    patternId: null,
    illustrationId: null,
    ...overrides,
  };
}

export function createCustomBox(overrides = {}) {
  return {
    ...RECORD_FIELDS,
    id: 'custom-box',
    name: 'Chest pack',
    rowCount: 2,
    columnCount: 3,
    createdAt: 1,
    ...overrides,
  };
}

export function createInventoryEntry(overrides = {}) {
  const entry = {
    ...RECORD_FIELDS,
    boxId: 'custom-box',
    row: 'A',
    col: 1,
    flyId: 'custom-fly',
    count: 1,
    ...overrides,
  };
  return { ...entry, id: getSlotId(entry) };
}

/** Returns an inventory with the kit linked, unless `overrides.kitId` is null. */
export function createInventory(overrides = {}) {
  return buildFlyInventory({
    catalog: bundledCatalog,
    kitId: RISEFORM_KIT_ID,
    customBoxes: [],
    customFlies: [],
    inventoryEntries: [],
    ...overrides,
  });
}

/** Returns an inventory with the kit and one custom fly in a custom box. */
export function createInventoryWithCustomFly(flyOverrides = {}) {
  return createInventory({
    customBoxes: [createCustomBox()],
    customFlies: [createCustomFly(flyOverrides)],
    inventoryEntries: [createInventoryEntry()],
  });
}

/** Returns a kit inventory whose olive Sparkle Dun #18 has a count of 0. */
export function createInventoryWithoutSparkleDun() {
  const entry = createInventoryEntry({
    boxId: 'kit-2',
    row: 'C',
    col: 4,
    flyId: 'sparkle-dun-olive-18',
    count: 0,
  });
  return createInventory({ inventoryEntries: [entry] });
}

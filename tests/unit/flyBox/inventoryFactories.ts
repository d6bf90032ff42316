import { bundledCatalog } from '@/lib/catalog/bundledCatalog';
import { RISEFORM_KIT_ID } from '@/lib/domain/catalog/kitLayout';
import { buildFlyInventory } from '@/lib/domain/flyBox/flyInventory';
import {
  createBoxInput,
  createEntryInput,
  createFlyInput,
  createSparkleDunInput,
} from '@/tests/helpers/factories/flyBox';

const RECORD_FIELDS = { userId: 'user-1', updatedAt: 1, deletedAt: null };

export function createCustomFly(overrides = {}) {
  return { ...RECORD_FIELDS, ...createFlyInput(overrides).fields };
}

export function createCustomBox(overrides = {}) {
  return { ...RECORD_FIELDS, ...createBoxInput(overrides).fields };
}

export function createInventoryEntry(overrides = {}) {
  return { ...RECORD_FIELDS, ...createEntryInput(overrides).fields };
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
  const entry = createInventoryEntry(createSparkleDunInput(0).fields);
  return createInventory({ inventoryEntries: [entry] });
}

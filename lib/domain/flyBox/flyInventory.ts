import type { Catalog } from '../catalog/catalog';
import { getKitFlies } from '../catalog/flyLookup';
import type {
  CustomBox,
  CustomFly,
  Fly,
  InventoryEntry,
} from '../records/flyBox';
import { buildBoxes, type FlyBox } from './boxes';
import type { Slot } from './slot';

export interface FlyInventory {
  boxes: FlyBox[];
  /** The custom flies, then every catalog fly whether or not the user owns it. */
  flies: Fly[];
  fliesById: ReadonlyMap<string, Fly>;
  /** The first slot of each fly whose count is greater than 0. */
  stockedSlotsByFlyId: ReadonlyMap<string, Slot>;
}

interface FlyInventorySources {
  catalog: Catalog;
  kitId: string | null;
  customBoxes: readonly CustomBox[];
  customFlies: readonly CustomFly[];
  inventoryEntries: readonly InventoryEntry[];
}

function getStockedSlotsByFlyId(boxes: readonly FlyBox[]): Map<string, Slot> {
  const slotsByFlyId = new Map<string, Slot>();
  for (const slot of boxes.flatMap((box) => box.slots)) {
    if (slot.fly && slot.count > 0 && !slotsByFlyId.has(slot.fly.id)) {
      slotsByFlyId.set(slot.fly.id, slot);
    }
  }
  return slotsByFlyId;
}

/** Combines the linked kit and the user's records into boxes and lookup maps. */
export function buildFlyInventory({
  catalog,
  kitId,
  customBoxes,
  customFlies,
  inventoryEntries,
}: FlyInventorySources): FlyInventory {
  const flies = [...customFlies, ...getKitFlies(catalog)];
  const fliesById = new Map(flies.map((fly) => [fly.id, fly]));
  const kitLayout =
    catalog.kitLayouts.find((layout) => layout.kitId === kitId) ?? null;
  const boxes = buildBoxes({
    kitLayout,
    customBoxes,
    inventoryEntries,
    fliesById,
  });
  return {
    boxes,
    flies,
    fliesById,
    stockedSlotsByFlyId: getStockedSlotsByFlyId(boxes),
  };
}
